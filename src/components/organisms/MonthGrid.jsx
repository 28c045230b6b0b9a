import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { monthStart, shiftDay } from '../../../rules/days';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import IconButton from '../atoms/IconButton';
import AgendaDay from '../molecules/AgendaDay';

const A_SUNDAY = '2023-01-01';
const CALENDAR_THEME = { calendarBackground: colors.surface, weekVerticalMargin: 1 };

// The calendar redraws a day only for its own props, so ours reach the days by context.
const Month = createContext();

function Day({ date: { dateString: day } }) {
  const { today, jobsByDay, blocks, onPick } = useContext(Month);
  return (
    <AgendaDay
      day={day}
      today={today}
      jobs={jobsByDay.get(day)}
      blocked={blocks.some(({ date }) => date === day)}
      onPress={onPick}
    />
  );
}

/** In place of the calendar's own header, whose names and arrows' labels are English. */
function Heading() {
  const { t, format } = useI18n();
  const { month, onTurn } = useContext(Month);
  return (
    <>
      <View style={layout.row}>
        <IconButton
          repeatable
          icon="previous"
          label={t('agenda.previousMonth')}
          onPress={() => onTurn(monthStart(month, -1))}
        />
        <AppText variant="title" role="heading" style={[layout.fill, layout.centredText]}>
          {format.month(month)}
        </AppText>
        <IconButton
          repeatable
          icon="next"
          label={t('agenda.nextMonth')}
          onPress={() => onTurn(monthStart(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: 7 }, (_, at) => (
          <AppText
            key={at}
            variant="small"
            maxFontSizeMultiplier={1.3}
            style={[layout.fill, layout.centredText]}
          >
            {format.weekday(shiftDay(A_SUNDAY, at))}
          </AppText>
        ))}
      </View>
    </>
  );
}

export default function MonthGrid(props) {
  return (
    <Month value={props}>
      <Calendar
        initialDate={props.month}
        hideExtraDays
        customHeader={Heading}
        dayComponent={Day}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Month>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 2, paddingRight: 2, paddingBottom: 4, borderRadius: 8 },
  weekdays: { flexDirection: 'row', paddingBottom: 4 },
});
