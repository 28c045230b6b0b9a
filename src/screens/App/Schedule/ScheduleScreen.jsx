import { useCallback, useDeferredValue, useState } from 'react';
import ToAnswerButton from '../../../components/molecules/ToAnswerButton';
import DayStrip from '../../../components/organisms/DayStrip';
import { useUnansweredCount } from '../../../hooks/useCompanies';
import { useSchedule, useUnansweredByDay, useUnfinishedJobs } from '../../../hooks/useJobs';
import { useHasNotices } from '../../../hooks/useNotices';
import { useToday } from '../../../hooks/useNow';
import useI18n from '../../../hooks/view/useI18n';
import CardList from '../shared/CardList';
import LiveJobCard from '../shared/LiveJobCard';
import ScreenLayout from '../shared/ScreenLayout';
import ScheduleAlerts from './ScheduleAlerts';

// The counts follow the store themselves, and a frame after the card that she answered.
function LiveDayStrip(props) {
  return <DayStrip {...props} unansweredByDay={useDeferredValue(useUnansweredByDay())} />;
}

function LiveToAnswerButton(props) {
  return <ToAnswerButton {...props} count={useDeferredValue(useUnansweredCount())} />;
}

/** The day that she picked, or that another screen asked for in `params`. Otherwise it follows today. */
function useDay(today, params) {
  const [picked, setPicked] = useState({});
  const pick = useCallback(
    (day) => setPicked({ params, day: day === today ? undefined : day }),
    [params, today],
  );
  return [(picked.params === params ? picked.day : params?.day) ?? today, pick];
}

export default function ScheduleScreen({ navigation, route }) {
  const { t } = useI18n();
  const today = useToday();
  const [day, pick] = useDay(today, route.params);
  const { jobIds, state } = useSchedule(day);
  const earlier = useUnfinishedJobs(today);
  const unfinished = day === today ? earlier : [];
  const hasAlerts = useHasNotices() || unfinished.length > 0;

  return (
    <ScreenLayout
      isTab
      title={t('tabs.schedule')}
      action={<LiveToAnswerButton onPress={() => navigation.navigate('ToAnswer')} />}
    >
      <LiveDayStrip day={day} today={today} onPick={pick} />
      <CardList
        // Each day has its own list, which starts at the top.
        key={day}
        data={jobIds}
        keyExtractor={String}
        renderItem={({ item }) => <LiveJobCard jobId={item} />}
        state={state}
        icon="schedule"
        empty={t('schedule.empty')}
        header={hasAlerts && <ScheduleAlerts unfinished={unfinished} />}
      />
    </ScreenLayout>
  );
}
