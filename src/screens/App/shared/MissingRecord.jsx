import ListState from '../../../components/molecules/ListState';
import { syncNow } from '../../../hooks/useList';
import useI18n from '../../../hooks/view/useI18n';
import ScreenLayout from './ScreenLayout';

/** A page whose record has not loaded, or is no longer hers. `name` keys its words. */
export default function MissingRecord({ name, state }) {
  const { t } = useI18n();
  return (
    <ScreenLayout title={t(`${name}.title`)}>
      <ListState state={state} icon="problem" empty={t(`${name}.gone`)} onRetry={syncNow} />
    </ScreenLayout>
  );
}
