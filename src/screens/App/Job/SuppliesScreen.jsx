import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Copy from '../../../components/atoms/Copy';
import Picture from '../../../components/atoms/Picture';
import Touch from '../../../components/atoms/Touch';
import useWords from '../../../hooks/view/useWords';
import { useList } from '../../../hooks/useList';
import { layout } from '../../../styles';
import CardList from '../shared/CardList';
import Frame from '../shared/Frame';
import aboutJob from './aboutJob';
import { SuppliesSection } from './sections';
import SupplyDialog from './SupplyDialog';

function Supplies({ job }) {
  const { t } = useWords();
  const { rows, state } = useList('catalog');
  const [chosen, setChosen] = useState();
  return (
    <Frame title={t('supplies.add')}>
      <CardList
        data={rows}
        state={state}
        icon="supplies"
        empty={t('supplies.noCatalog')}
        numColumns={2}
        columnWrapperStyle={styles.pair}
        renderItem={({ item }) => (
          <Touch onPress={() => setChosen(item)} style={[layout.tile, styles.item]}>
            <Picture url={item.imageUrl} icon="supplies" style={layout.picture} />
            <Copy kind="strong" style={layout.centredText}>
              {item.name}
            </Copy>
          </Touch>
        )}
        ListFooterComponent={<SuppliesSection job={job} />}
      />
      {chosen && <SupplyDialog job={job} item={chosen} onClose={() => setChosen()} />}
    </Frame>
  );
}

export default aboutJob(Supplies);

const styles = StyleSheet.create({
  pair: { justifyContent: 'space-between' },
  item: { justifyContent: 'flex-start' },
});
