import { useCallback, useDeferredValue, useState } from 'react';
import ToAnswerButton from '../../../components/molecules/ToAnswerButton';
import DayStrip from '../../../components/organisms/DayStrip';
import { useUnansweredCount } from '../../../hooks/useCompanies';
import { useSchedule, useUnansweredByDay } from '../../../hooks/useJobs';
import { useToday } from '../../../hooks/useNow';
import useI18n from '../../../hooks/view/useI18n';
import ScreenLayout from '../shared/ScreenLayout';
import { useNoticeRows, useOtherCompanyRows, useUnfinishedRows } from './alerts';
import JobList from './JobList';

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

function DayList({ day, today }) {
  const { t } = useI18n();
  const alerts = [...useNoticeRows(), ...useOtherCompanyRows(), ...useUnfinishedRows(day, today)];
  return (
    <JobList {...useSchedule(day)} alerts={alerts} icon="schedule" empty={t('schedule.empty')} />
  );
}

function Days({ params }) {
  const today = useToday();
  const [day, pick] = useDay(today, params);
  return (
    <>
      <LiveDayStrip day={day} today={today} onPick={pick} />
      {/* Each day has its own list, which starts at the top. */}
      <DayList key={day} day={day} today={today} />
    </>
  );
}

export default function ScheduleScreen({ navigation, route }) {
  const { t } = useI18n();
  return (
    <ScreenLayout
      isTab
      title={t('tabs.schedule')}
      action={<LiveToAnswerButton onPress={() => navigation.navigate('ToAnswer')} />}
    >
      <Days params={route.params} />
    </ScreenLayout>
  );
}
