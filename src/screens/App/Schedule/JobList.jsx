import GoneCard from '../../../components/molecules/GoneCard';
import SteadyCard from '../../../components/organisms/SteadyCard';
import useI18n from '../../../hooks/view/useI18n';
import LiveJobCard from '../shared/LiveJobCard';
import LiveNoticeCard from '../shared/LiveNoticeCard';
import SteadyList from '../shared/SteadyList';

/** Job cards, under the rows in `alerts`. `showsDay` is for a list that runs across days. */
export default function JobList({ alerts = [], jobIds, showsDay, ...props }) {
  const { t } = useI18n();
  function renderRow({ jobId, notice, alert, isGone }) {
    // A job that has left one day's list has moved to another, which its card then names.
    if (jobId) return <LiveJobCard jobId={jobId} showsDay={showsDay || isGone} />;
    if (notice) return <LiveNoticeCard notice={notice} isGone={isGone} />;
    return <SteadyCard>{isGone ? <GoneCard text={t('steady.done')} /> : alert}</SteadyCard>;
  }
  return (
    <SteadyList
      rows={[...alerts, ...jobIds.map((jobId) => ({ key: jobId, jobId }))]}
      renderRow={renderRow}
      isEmpty={jobIds.length === 0}
      {...props}
    />
  );
}
