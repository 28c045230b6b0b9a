import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/atoms/AppText';
import Picture from '../../../components/atoms/Picture';
import Touchable from '../../../components/atoms/Touchable';
import DraftLine from '../../../components/molecules/DraftLine';
import { useDraftNames } from '../../../hooks/useDraft';
import { useList } from '../../../hooks/useList';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import CardList from '../shared/CardList';
import ScreenLayout from '../shared/ScreenLayout';
import { SuppliesSection } from './sections';
import SupplyDialog from './SupplyDialog';
import { withJob } from './withJob';

const byKindThenName = (a, b) => a.kind.localeCompare(b.kind) || a.name.localeCompare(b.name);

function Supplies({ job }) {
  const { t } = useI18n();
  const { rows, state } = useList('catalog');
  const [chosen, setChosen] = useState();
  const drafts = useDraftNames();
  return (
    <ScreenLayout title={t('supplies.add')}>
      <CardList
        data={[...rows].sort(byKindThenName)}
        state={state}
        icon="supplies"
        empty={t('supplies.noCatalog')}
        numColumns={2}
        columnWrapperStyle={styles.pair}
        renderItem={({ item }) => (
          <Touchable onPress={() => setChosen(item)} style={[layout.tile, styles.item]}>
            <Picture url={item.imageUrl} icon="supplies" style={layout.picture} />
            <AppText variant="strong" style={layout.centredText}>
              {item.name}
            </AppText>
            {drafts.includes(`supply/${job.id}/${item.id}`) && <DraftLine />}
          </Touchable>
        )}
        footer={<SuppliesSection job={job} />}
      />
      {chosen && <SupplyDialog job={job} item={chosen} onClose={() => setChosen()} />}
    </ScreenLayout>
  );
}

export default withJob(Supplies);

const styles = StyleSheet.create({
  pair: { justifyContent: 'space-between' },
  item: { justifyContent: 'flex-start' },
});
