import useI18n from '../../../hooks/view/useI18n';
import CardList from '../shared/CardList';
import LiveJobCard from '../shared/LiveJobCard';
import ScreenLayout from '../shared/ScreenLayout';

/** A page of jobs from several days. `name` keys its words. */
export default function JobListPage({ name, jobIds, state }) {
  const { t } = useI18n();
  return (
    <ScreenLayout title={t(`${name}.title`)}>
      <CardList
        data={jobIds}
        keyExtractor={String}
        renderItem={({ item }) => <LiveJobCard jobId={item} showsDay />}
        state={state}
        icon="sent"
        empty={t(`${name}.empty`)}
      />
    </ScreenLayout>
  );
}
