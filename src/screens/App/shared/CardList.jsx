import { FlatList } from 'react-native';
import ListState from '../../../components/molecules/ListState';
import { syncNow, usePullToRefresh } from '../../../hooks/useList';
import { rearrangeLists } from '../../../hooks/view/useArrangement';
import { layout } from '../../../styles';

/**
 * A list of cards: virtualised, refreshed by a pull, and saying why when it has no rows. One that
 * has other rows than its own kind says itself whether it `isEmpty`.
 */
export default function CardList({
  data,
  isEmpty = data.length === 0,
  state,
  icon,
  empty,
  header,
  footer,
  ...props
}) {
  const { refreshing, onRefresh } = usePullToRefresh();
  const why = isEmpty && <ListState state={state} icon={icon} empty={empty} onRetry={syncNow} />;
  return (
    <FlatList
      refreshing={refreshing}
      onRefresh={() => onRefresh().then(rearrangeLists)}
      data={data}
      contentContainerStyle={layout.content}
      ListHeaderComponent={header || undefined}
      ListHeaderComponentStyle={layout.stack}
      ListFooterComponent={why || footer || undefined}
      ListFooterComponentStyle={[layout.stack, layout.grow]}
      {...props}
    />
  );
}
