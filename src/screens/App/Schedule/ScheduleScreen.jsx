import { useCallback, useState } from 'react';
import AnswerDialogs from '../../../components/organisms/AnswerDialogs';
import DayStrip from '../../../components/organisms/DayStrip';
import JobCard from '../../../components/organisms/JobCard';
import NoticeCard from '../../../components/organisms/NoticeCard';
import useWords from '../../../helpers/useWords';
import useAnswering from '../../../hooks/useAnswering';
import { useMembership } from '../../../hooks/useCompanies';
import { useSchedule } from '../../../hooks/useJobs';
import { useToday } from '../../../hooks/useNow';
import { useNotices } from '../../../hooks/useOutbox';
import CardList from '../shared/CardList';
import Frame from '../shared/Frame';

// The banner counts every notice, and opens the list of them all.
const NOTICES_SHOWN = 3;

export default function ScheduleScreen({ navigation }) {
  const { t } = useWords();
  const { companyId } = useMembership();
  const today = useToday();
  const [pickedDay, setPickedDay] = useState();
  const day = pickedDay ?? today;
  const { answers, unansweredByDay, state } = useSchedule(day);
  const { actions, dialog } = useAnswering();
  const notices = useNotices().filter((it) => !it.membership || it.companyId === companyId);
  const open = useCallback((job) => navigation.navigate('Job', { jobId: job.id }), [navigation]);

  return (
    <Frame isTab title={t('tabs.schedule')}>
      <DayStrip
        day={day}
        today={today}
        unansweredByDay={unansweredByDay}
        onPick={(it) => setPickedDay(it === today ? undefined : it)}
      />
      <CardList
        data={answers}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => <JobCard {...item} actions={actions} onOpen={open} />}
        state={state}
        icon="schedule"
        empty={t('schedule.empty')}
        header={
          notices.length > 0 &&
          notices
            .slice(-NOTICES_SHOWN)
            .map((notice) => (
              <NoticeCard
                key={notice.key}
                notice={notice}
                actions={actions}
                onDismiss={actions.dismiss}
              />
            ))
        }
      />
      <AnswerDialogs {...dialog} />
    </Frame>
  );
}
