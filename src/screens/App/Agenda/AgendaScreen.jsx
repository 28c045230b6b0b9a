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
import { useToday } from '../../../hooks/useNow';
import useI18n from '../../../hooks/view/useI18n';
import RecordSection from '../shared/RecordSection';
import ScreenLayout from '../shared/ScreenLayout';
import PickedDay from './PickedDay';

export default function AgendaScreen({ navigation }) {
  const { t, format } = useI18n();
  const today = useToday();
  const [month, setMonth] = useState(monthStart(today));
  const { jobsByDay, blocks, state, toggle, block } = useAgenda(month);
  const [picked, setPicked] = useState();
  const [explaining, setExplaining] = useState();

  function turn(to) {
    setPicked();
    setMonth(to);
  }

  const jobCount = jobsByDay.get(picked?.day)?.length ?? 0;
  const footer = (picked?.problem || jobCount > 0) && (
    <PickedDay
      {...picked}
      jobCount={jobCount}
      onOpen={() => navigation.navigate('Schedule', { day: picked.day })}
    />
  );

  return (
    <ScreenLayout isTab title={t('tabs.agenda')}>
      <PageScrollView footer={footer}>
        <AppText variant="small">{t('agenda.hint')}</AppText>
        <MonthGrid
          month={month}
          today={today}
          jobsByDay={jobsByDay}
          blocks={blocks}
          onTurn={turn}
          onPick={(day) => setPicked({ day, problem: toggle(day, format.date(day)) })}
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
              standing={it.standing}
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
          onSave={({ reason }) => block(explaining, reason, format.date(explaining.date))}
          onClose={() => setExplaining()}
        />
      )}
    </ScreenLayout>
  );
}
