import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import TitledSection from '../../../components/atoms/TitledSection';
import DraftLine from '../../../components/molecules/DraftLine';
import { useDraftNames } from '../../../hooks/useDraft';
import useI18n from '../../../hooks/view/useI18n';

/**
 * A section of rows, with why there are none, and the button that adds one. `name` keys its words and
 * icon, and `drafts` names the drafts that this button leads to.
 */
export default function RecordSection({
  name,
  icon = name,
  state,
  isEmpty,
  drafts = [],
  onAdd,
  children,
}) {
  const { t } = useI18n();
  const hasDraft = useDraftNames().some((it) => drafts.includes(it));
  return (
    <TitledSection title={t(`${name}.title`)} icon={icon}>
      {children}
      {(isEmpty || state !== 'ready') && (
        <AppText color="muted">{t(state === 'ready' ? `${name}.empty` : `list.${state}`)}</AppText>
      )}
      {onAdd && hasDraft && <DraftLine />}
      {onAdd && <AppButton mode="outlined" icon="add" label={t(`${name}.add`)} onPress={onAdd} />}
    </TitledSection>
  );
}
