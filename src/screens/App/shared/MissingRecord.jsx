import ListState from '../../../components/molecules/ListState';
import useWords from '../../../hooks/view/useWords';
import { syncNow } from '../../../hooks/useList';
import Frame from './Frame';

/** A page whose record has not loaded, or is no longer hers. `name` keys its words. */
export default function MissingRecord({ name, state }) {
  const { t } = useWords();
  return (
    <Frame title={t(`${name}.title`)}>
      <ListState state={state} icon="problem" empty={t(`${name}.gone`)} onRetry={syncNow} />
    </Frame>
  );
}
