import { memo, useCallback, useDeferredValue, useState } from 'react';
import AnswerDialogs from '../../../components/organisms/AnswerDialogs';
import DayStrip from '../../../components/organisms/DayStrip';
import JobCard from '../../../components/organisms/JobCard';
import useWords from '../../../hooks/view/useWords';
import useAnswering from '../../../hooks/useAnswering';
import { useAnswer, useSchedule, useUnansweredByDay } from '../../../hooks/useJobs';
import { useToday } from '../../../hooks/useNow';
import { useHasOwnNotices } from '../../../hooks/useOutbox';
import CardList from '../shared/CardList';
import Frame from '../shared/Frame';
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
  const { t } = useWords();
  const today = useToday();
  const [pickedDay, setPickedDay] = useState();
  const day = pickedDay ?? today;
  const { jobIds, state } = useSchedule(day);
  const { actions, dialog } = useAnswering();
  const hasNotices = useHasOwnNotices();
  const pick = useCallback((it) => setPickedDay(it === today ? undefined : it), [today]);
  const open = useCallback((job) => navigation.navigate('Job', { jobId: job.id }), [navigation]);

  return (
    <Frame isTab title={t('tabs.schedule')}>
      <LiveDayStrip day={day} today={today} onPick={pick} />
      <CardList
        data={jobIds}
        keyExtractor={String}
        renderItem={({ item }) => <LiveJobCard jobId={item} actions={actions} onOpen={open} />}
        state={state}
        icon="schedule"
        empty={t('schedule.empty')}
        header={hasNotices && <ScheduleNotices actions={actions} />}
      />
      <AnswerDialogs {...dialog} />
    </Frame>
  );
}
