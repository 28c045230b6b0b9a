import Copy from '../../../components/atoms/Copy';
import TapButton from '../../../components/atoms/TapButton';
import TitledSection from '../../../components/atoms/TitledSection';
import useWords from '../../../hooks/view/useWords';

/** A section of rows, with why there are none, and the button that adds one. `name` keys its words and icon. */
export default function RecordSection({ name, icon = name, state, isEmpty, onAdd, children }) {
  const { t } = useWords();
  return (
    <TitledSection title={t(`${name}.title`)} icon={icon}>
      {children}
      {(isEmpty || state !== 'ready') && (
        <Copy color="muted">{t(state === 'ready' ? `${name}.empty` : `list.${state}`)}</Copy>
      )}
      {onAdd && <TapButton mode="outlined" icon="add" label={t(`${name}.add`)} onPress={onAdd} />}
    </TitledSection>
  );
}
