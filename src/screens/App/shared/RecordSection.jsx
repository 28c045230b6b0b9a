import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import TitledSection from '../../../components/atoms/TitledSection';
import StatusLine from '../../../components/molecules/StatusLine';
import { useHasDraft } from '../../../hooks/useDraft';
import useI18n from '../../../hooks/view/useI18n';

/**
 * A section of rows, with why there are none, and the button that adds one. `name` keys its words and
 * icon, and `draft` names the draft that this button would open.
 */
export default function RecordSection({
  name,
  icon = name,
  state,
  isEmpty,
  draft,
  onAdd,
  children,
}) {
  const { t } = useI18n();
  const hasDraft = useHasDraft(draft);
  return (
    <TitledSection title={t(`${name}.title`)} icon={icon}>
      {children}
      {(isEmpty || state !== 'ready') && (
        <AppText color="muted">{t(state === 'ready' ? `${name}.empty` : `list.${state}`)}</AppText>
      )}
      {onAdd && hasDraft && (
        <StatusLine icon="waiting" color="secondary" text={t('form.unfinished')} />
      )}
      {onAdd && <AppButton mode="outlined" icon="add" label={t(`${name}.add`)} onPress={onAdd} />}
    </TitledSection>
  );
}
