import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysBetween, shiftDay } from '../../../rules/days';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import CountBadge from '../atoms/CountBadge';
import IconButton from '../atoms/IconButton';
import DayCell from '../molecules/DayCell';

const WEEK = 7;
const STEPS = { previous: -WEEK, next: WEEK };

const WeekArrow = memo(function WeekArrow({ way, from, count, onPick }) {
  const { t, withUnanswered } = useI18n();
  return (
    <IconButton
      repeatable
      icon={way}
      label={withUnanswered(t(`schedule.${way}Week`), count)}
      onPress={() => onPick(shiftDay(from, STEPS[way]))}
    >
      <CountBadge count={count} />
    </IconButton>
  );
});

const TodayButton = memo(function TodayButton({ today, onPick }) {
  const { t } = useI18n();
  return <AppButton mode="plain" label={t('schedule.today')} onPress={() => onPick(today)} />;
});

/** Seven days at a time, counted from today. The arrows count the unanswered jobs beyond them. */
function DayStrip({ day, today, unansweredByDay, onPick }) {
  const { format } = useI18n();
  const offset = Math.floor(daysBetween(today, day) / WEEK) * WEEK;
  const days = useMemo(
    () => Array.from({ length: WEEK }, (_, at) => shiftDay(today, offset + at)),
    [today, offset],
  );
  const [first] = days;

  const countOn = (isCounted) =>
    [...unansweredByDay].reduce((sum, [it, jobs]) => sum + (isCounted(it) ? jobs : 0), 0);

  return (
    <View style={styles.strip}>
      <View style={layout.row}>
        <WeekArrow
          way="previous"
          from={first}
          count={countOn((it) => it < first)}
          onPick={onPick}
        />
        <AppText variant="strong" style={[layout.fill, layout.centredText]}>
          {day === today ? format.longDay(day) : format.shortDay(day)}
        </AppText>
        {day !== today && <TodayButton today={today} onPick={onPick} />}
        <WeekArrow
          way="next"
          from={first}
          count={countOn((it) => it > days.at(-1))}
          onPick={onPick}
        />
      </View>
      <View role="tablist" style={styles.days}>
        {days.map((it) => (
          <DayCell
            key={it}
            day={it}
            selected={it === day}
            isToday={it === today}
            unanswered={unansweredByDay.get(it)}
            onPress={onPick}
          />
        ))}
      </View>
    </View>
  );
}

export default memo(DayStrip);

const styles = StyleSheet.create({
  strip: {
    padding: 4,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  days: { flexDirection: 'row', gap: 2 },
});
