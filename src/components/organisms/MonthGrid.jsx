import { createContext, memo, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { monthStart, shiftDay } from '../../../rules/days';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import useStableCallback from '../../hooks/view/useStableCallback';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import IconButton from '../atoms/IconButton';
import AgendaDay from '../molecules/AgendaDay';

const A_SUNDAY = '2023-01-01';
const STEPS = { previous: -1, next: 1 };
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

const Weekdays = memo(function Weekdays() {
  const { format } = useI18n();
  return (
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
  );
});

const MonthArrow = memo(function MonthArrow({ way, onPress }) {
  const { t } = useI18n();
  return (
    <IconButton
      repeatable
      icon={way}
      label={t(`agenda.${way}Month`)}
      onPress={() => onPress(STEPS[way])}
    />
  );
});

/** In place of the calendar's own header, whose names and arrows' labels are English. */
function Heading({ addMonth }) {
  const { format } = useI18n();
  const { month, onTurn } = useContext(Month);
  const turn = useStableCallback((months) => {
    addMonth(months);
    onTurn(monthStart(month, months));
  });
  return (
    <>
      <View style={layout.row}>
        <MonthArrow way="previous" onPress={turn} />
        <AppText variant="title" role="heading" style={[layout.fill, layout.centredText]}>
          {format.month(month)}
        </AppText>
        <MonthArrow way="next" onPress={turn} />
      </View>
      <Weekdays />
    </>
  );
}

const Grid = memo(Calendar);

/**
 * `month` may change only by `onTurn`. The calendar turns itself at the same moment: told of a month
 * by `initialDate`, it would draw all its days twice.
 */
export default function MonthGrid({ onPick, ...props }) {
  const [firstMonth] = useState(props.month);
  return (
    <Month value={{ ...props, onPick: useStableCallback(onPick) }}>
      <Grid
        current={firstMonth}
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
