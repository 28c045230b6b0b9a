import { FlatList, View } from 'react-native';
import ListState from '../../../components/molecules/ListState';
import { syncNow, usePullToRefresh } from '../../../hooks/useList';
import useMovedRows from '../../../hooks/view/useMovedRows';
import { layout } from '../../../styles';

const HEADER = 'header';
const ownKey = (item) => item.key ?? item.id;

/**
 * A list of cards: virtualised, refreshed by a pull, and saying why when it has no rows. A row that
 * has just moved takes no taps, since they were aimed at what was there before.
 */
export default function CardList({
  data,
  keyExtractor = ownKey,
  renderItem,
  state,
  icon,
  empty,
  header,
  ...props
}) {
  const rows = useMovedRows([...(header ? [HEADER] : []), ...data.map(keyExtractor)]);
  const asRow = (key, content) => (
    <View
      pointerEvents={rows.hasMoved(key) ? 'none' : undefined}
      onLayout={({ nativeEvent }) => rows.onRowLayout(key, nativeEvent.layout)}
      style={layout.stack}
    >
      {content}
    </View>
  );
  // A grid's tiles size themselves, and a tap on one only opens it.
  const renderRow = (row) => asRow(keyExtractor(row.item), renderItem(row));
  return (
    <FlatList
      {...usePullToRefresh()}
      data={data}
      keyExtractor={keyExtractor}
      renderItem={props.numColumns ? renderItem : renderRow}
      contentContainerStyle={layout.content}
      ListHeaderComponent={header ? asRow(HEADER, header) : undefined}
      ListEmptyComponent={<ListState state={state} icon={icon} empty={empty} onRetry={syncNow} />}
      {...props}
    />
  );
}
