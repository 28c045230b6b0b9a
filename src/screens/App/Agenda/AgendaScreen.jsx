import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthStart } from '../../../../rules/days';
import { blockForm } from '../../../../rules/unavailability';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import PageScrollView from '../../../components/atoms/PageScrollView';
import ErrorLine from '../../../components/molecules/ErrorLine';
import RecordRow from '../../../components/molecules/RecordRow';
import MonthGrid from '../../../components/organisms/MonthGrid';
import TextDialog from '../../../components/organisms/TextDialog';
import useAgenda from '../../../hooks/useAgenda';
import { useToday } from '../../../hooks/useNow';
import useI18n from '../../../hooks/view/useI18n';
import RecordSection from '../shared/RecordSection';
import ScreenLayout from '../shared/ScreenLayout';

export default function AgendaScreen() {
  const { t, format, explain } = useI18n();
  const today = useToday();
  const [month, setMonth] = useState(monthStart(today));
  const { jobsByDay, blocks, state, toggle, block } = useAgenda(month);
  const [problem, setProblem] = useState();
  const [explaining, setExplaining] = useState();

  function turn(to) {
    setProblem();
    setMonth(to);
  }

  return (
    <ScreenLayout isTab title={t('tabs.agenda')}>
      <PageScrollView>
        <View style={styles.message}>
          {problem ? (
            <ErrorLine text={explain({ code: problem })} />
          ) : (
            <AppText variant="small">{t('agenda.hint')}</AppText>
          )}
        </View>
        <MonthGrid
          month={month}
          today={today}
          jobsByDay={jobsByDay}
          blocks={blocks}
          onTurn={turn}
          onPick={(day) => setProblem(toggle(day, format.date(day)))}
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

// Tall enough for either text, so that the days do not move under her thumb.
const styles = StyleSheet.create({ message: { minHeight: 32, justifyContent: 'center' } });
