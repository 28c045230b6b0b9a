import { useState } from 'react';
import { View } from 'react-native';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import { ARRIVALS, currentRows, withNewRows } from '../../../helpers/steadyRows';
import useArrangement, {
  ArrangementContext,
  rearrangeLists,
} from '../../../hooks/view/useArrangement';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import CardList from './CardList';

function ArrivalsHeading() {
  const { t } = useI18n();
  return (
    <View style={layout.row}>
      <AppText variant="strong" color="warning" style={layout.fill}>
        {t('steady.arrived')}
      </AppText>
      <AppButton mode="plain" label={t('steady.putInOrder')} onPress={rearrangeLists} />
    </View>
  );
}

/**
 * A list with answers. Until it is next arranged, its rows keep their places: a new one goes to the
 * end, and one that has left `rows` is still drawn, with `isGone`. Each row must be a SteadyCard.
 */
export default function SteadyList({ rows, renderRow, isEmpty = rows.length === 0, ...props }) {
  const arrangement = useArrangement();
  const [last, setLast] = useState({ arrangement, placed: rows });
  const isSame = last.arrangement === arrangement;
  const placed = isSame ? withNewRows(last.placed, rows) : rows;
  if (!isSame || placed !== last.placed) setLast({ arrangement, placed });
  return (
    <ArrangementContext value={arrangement}>
      <CardList
        data={currentRows(placed, rows)}
        renderItem={({ item }) => (item === ARRIVALS ? <ArrivalsHeading /> : renderRow(item))}
        isEmpty={isEmpty}
        initialNumToRender={3}
        windowSize={5}
        {...props}
      />
    </ArrangementContext>
  );
}
