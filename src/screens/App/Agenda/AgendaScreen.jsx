import { useState } from 'react';
import { monthStart } from '../../../../rules/days';
import { blockForm } from '../../../../rules/unavailability';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import PageScrollView from '../../../components/atoms/PageScrollView';
import RecordRow from '../../../components/molecules/RecordRow';
import MonthGrid from '../../../components/organisms/MonthGrid';
import TextDialog from '../../../components/organisms/TextDialog';
import useAgenda from '../../../hooks/useAgenda';
import { useCompanyOf, useMembership } from '../../../hooks/useCompanies';
import { useToday } from '../../../hooks/useNow';
import useI18n from '../../../hooks/view/useI18n';
import RecordSection from '../shared/RecordSection';
import ScreenLayout from '../shared/ScreenLayout';
import PickedDay from './PickedDay';

function Agenda({ navigation }) {
  const { t, format } = useI18n();
  const { companyName, isOneOfSeveral } = useCompanyOf(useMembership()) ?? {};
  const today = useToday();
  const [month, setMonth] = useState(monthStart(today));
  const { jobsByDay, blocks, state, problemWith, block, unblock } = useAgenda(month);
  const [picked, setPicked] = useState();
  const [explaining, setExplaining] = useState();

  function turn(to) {
    setPicked();
    setMonth(to);
  }

  const jobsOn = (day) => jobsByDay.get(day) ?? [];
  const blockOn = (day) => blocks.find(({ date }) => date === day);

  /** Blocking the day that she has just freed brings its reason back. */
  function toggle(day) {
    const blocked = blockOn(day);
    if (blocked) unblock(blocked);
    else block((picked?.day === day && picked.freed) || { date: day });
    setPicked({ day, freed: blocked });
  }

  // She taps a day with jobs to look at them, so only its button blocks or frees it.
  const pick = (day) =>
    jobsOn(day).length > 0 || problemWith(day) ? setPicked({ day }) : toggle(day);

  function footerFor({ day, freed }) {
    const [jobs, problem] = [jobsOn(day), problemWith(day)];
    const canUndo = Boolean(freed?.reason) && !blockOn(day);
    if (jobs.length === 0 && !problem && !canUndo) return undefined;
    return (
      <PickedDay
        {...{ day, jobs, problem, canUndo }}
        isBlocked={Boolean(blockOn(day))}
        onToggle={() => toggle(day)}
        onOpen={() => navigation.navigate('Schedule', { day })}
      />
    );
  }

  return (
    <>
      <PageScrollView footer={picked && footerFor(picked)}>
        <AppText variant="small">{t('agenda.hint')}</AppText>
        {isOneOfSeveral && (
          <AppText variant="smallStrong">{t('agenda.forCompany', { name: companyName })}</AppText>
        )}
        <MonthGrid
          month={month}
          today={today}
          jobsByDay={jobsByDay}
          blocks={blocks}
          onTurn={turn}
          onPick={pick}
        />
        <RecordSection
          name="blockedDays"
          icon="blocked"
          state={state}
          isEmpty={blocks.length === 0}
        >
          {blocks.map((it) => (
            <RecordRow
              key={it.date}
              title={format.longDay(it.date)}
              text={it.reason}
              delivery={it.delivery}
            >
              {it.date >= today && (
                <AppButton
                  mode="plain"
                  label={t(it.reason ? 'common.edit' : 'agenda.addReason')}
                  onPress={() => setExplaining(it)}
                />
              )}
            </RecordRow>
          ))}
        </RecordSection>
      </PageScrollView>
      {explaining && (
        <TextDialog
          title={format.longDay(explaining.date)}
          schema={blockForm}
          initialText={explaining.reason ?? ''}
          confirm={{ label: t('common.save') }}
          onSave={({ reason }) => block({ ...explaining, reason })}
          onClose={() => setExplaining()}
        />
      )}
    </>
  );
}

export default function AgendaScreen({ navigation }) {
  const { t } = useI18n();
  return (
    <ScreenLayout isTab title={t('tabs.agenda')}>
      <Agenda navigation={navigation} />
    </ScreenLayout>
  );
}
