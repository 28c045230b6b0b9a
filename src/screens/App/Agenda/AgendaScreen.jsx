import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthStart } from '../../../../rules/days';
import { blockForm } from '../../../../rules/unavailability';
import Copy from '../../../components/atoms/Copy';
import Scroller from '../../../components/atoms/Scroller';
import TapButton from '../../../components/atoms/TapButton';
import RecordRow from '../../../components/molecules/RecordRow';
import Remark from '../../../components/molecules/Remark';
import MonthGrid from '../../../components/organisms/MonthGrid';
import TextPrompt from '../../../components/organisms/TextPrompt';
import useWords from '../../../hooks/view/useWords';
import useAgenda from '../../../hooks/useAgenda';
import { useToday } from '../../../hooks/useNow';
import Frame from '../shared/Frame';
import RecordSection from '../shared/RecordSection';

export default function AgendaScreen() {
  const { t, format, explain } = useWords();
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
    <Frame isTab title={t('tabs.agenda')}>
      <Scroller>
        <View style={styles.message}>
          {problem ? (
            <Remark text={explain({ code: problem })} />
          ) : (
            <Copy kind="small">{t('agenda.hint')}</Copy>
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
                <TapButton
                  mode="plain"
                  label={t(it.reason ? 'common.edit' : 'agenda.addReason')}
                  onPress={() => setExplaining(it)}
                />
              )}
            </RecordRow>
          ))}
        </RecordSection>
      </Scroller>
      {explaining && (
        <TextPrompt
          title={format.longDay(explaining.date)}
          schema={blockForm}
          initialText={explaining.reason ?? ''}
          confirm={{ label: t('common.save') }}
          onSave={({ reason }) => block(explaining, reason, format.date(explaining.date))}
          onClose={() => setExplaining()}
        />
      )}
    </Frame>
  );
}

// Tall enough for either text, so that the days do not move under her thumb.
const styles = StyleSheet.create({ message: { minHeight: 32, justifyContent: 'center' } });
