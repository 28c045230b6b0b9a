import ListState from '../../../components/molecules/ListState';
import { syncNow } from '../../../hooks/useList';
import ScreenLayout from './ScreenLayout';

/** A page whose record has not loaded, or else, for the given `reason`, is no longer open to her. */
export default function MissingRecord({ title, reason, state = 'ready' }) {
  return (
    <ScreenLayout title={title}>
      <ListState state={state} icon="problem" empty={reason} onRetry={syncNow} />
    </ScreenLayout>
  );
}
