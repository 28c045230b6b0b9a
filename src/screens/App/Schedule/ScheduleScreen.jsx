import { memo, useCallback, useDeferredValue, useState } from 'react';
import DayStrip from '../../../components/organisms/DayStrip';
import JobCard from '../../../components/organisms/JobCard';
import JobDialog from '../../../components/organisms/JobDialog';
import OutboxDialog from '../../../components/organisms/OutboxDialog';
import useJobActions from '../../../hooks/useJobActions';
import { useAnswer, useSchedule, useUnansweredByDay } from '../../../hooks/useJobs';
import { useToday } from '../../../hooks/useNow';
import { useHasOwnNotices } from '../../../hooks/useOutbox';
import useOutboxActions from '../../../hooks/useOutboxActions';
import useI18n from '../../../hooks/view/useI18n';
import CardList from '../shared/CardList';
import ScreenLayout from '../shared/ScreenLayout';
import ScheduleNotices from './ScheduleNotices';

// The strip and each card follow the store themselves, so an answer does not redraw the screen.
// Its card is drawn first, and the counts a frame later.
function LiveDayStrip(props) {
  return <DayStrip {...props} unansweredByDay={useDeferredValue(useUnansweredByDay())} />;
}

const LiveJobCard = memo(function LiveJobCard({ jobId, ...props }) {
  const answer = useAnswer(jobId);
  return answer.job && <JobCard {...answer} {...props} />;
});

export default function ScheduleScreen({ navigation }) {
  const { t } = useI18n();
  const today = useToday();
  const [pickedDay, setPickedDay] = useState();
  const day = pickedDay ?? today;
  const { jobIds, state } = useSchedule(day);
  const jobs = useJobActions();
  const outbox = useOutboxActions();
  const hasNotices = useHasOwnNotices();
  const pick = useCallback((it) => setPickedDay(it === today ? undefined : it), [today]);
  const open = useCallback((job) => navigation.navigate('Job', { jobId: job.id }), [navigation]);

  return (
    <ScreenLayout isTab title={t('tabs.schedule')}>
      <LiveDayStrip day={day} today={today} onPick={pick} />
      <CardList
        data={jobIds}
        keyExtractor={String}
        renderItem={({ item }) => (
          <LiveJobCard
            jobId={item}
            jobActions={jobs.actions}
            outboxActions={outbox.actions}
            onOpen={open}
          />
        )}
        state={state}
        icon="schedule"
        empty={t('schedule.empty')}
        header={hasNotices && <ScheduleNotices actions={outbox.actions} />}
      />
      {jobs.dialog && <JobDialog {...jobs.dialog} />}
      {outbox.dialog && <OutboxDialog {...outbox.dialog} />}
    </ScreenLayout>
  );
}
