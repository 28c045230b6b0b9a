import { FlatList } from 'react-native';
import ListState from '../../../components/molecules/ListState';
import { syncNow, usePullToRefresh } from '../../../hooks/useList';
import { layout } from '../../../styles';

/** A tab's list: virtualised, refreshed by a pull, and saying why when it has no rows. */
export default function CardList({ state, icon, empty, header, ...props }) {
  return (
    <FlatList
      {...usePullToRefresh()}
      contentContainerStyle={layout.content}
      ListHeaderComponent={header && <>{header}</>}
      ListHeaderComponentStyle={layout.stack}
      ListEmptyComponent={<ListState state={state} icon={icon} empty={empty} onRetry={syncNow} />}
      {...props}
    />
  );
}
