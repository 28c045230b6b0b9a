import { StyleSheet, View } from 'react-native';
import { daysBetween, shiftDay } from '../../../rules/days';
import { colors } from '../../core/theme';
import useWords from '../../helpers/useWords';
import { layout } from '../../styles';
import Copy from '../atoms/Copy';
import CountBadge from '../atoms/CountBadge';
import GlyphButton from '../atoms/GlyphButton';
import TapButton from '../atoms/TapButton';
import DayCell from '../molecules/DayCell';

const WEEK = 7;

/** Seven days at a time, counted from today. The arrows count the unanswered jobs beyond them. */
export default function DayStrip({ day, today, unansweredByDay, onPick }) {
  const { t, format } = useWords();
  const first = shiftDay(today, Math.floor(daysBetween(today, day) / WEEK) * WEEK);
  const days = Array.from({ length: WEEK }, (_, at) => shiftDay(first, at));

  const arrow = (icon, step, isBeyond) => {
    const count = [...unansweredByDay].reduce(
      (sum, [it, jobs]) => sum + (isBeyond(it) ? jobs : 0),
      0,
    );
    const label = [t(`schedule.${icon}Week`), count && t('schedule.unanswered', { count })];
    return (
      <GlyphButton
        icon={icon}
        label={label.filter(Boolean).join(', ')}
        onPress={() => onPick(shiftDay(first, step))}
      >
        <CountBadge count={count} />
      </GlyphButton>
    );
  };

  return (
    <View style={styles.strip}>
      <View style={layout.row}>
        {arrow('previous', -WEEK, (it) => it < first)}
        <Copy kind="strong" style={[layout.fill, layout.centredText]}>
          {day === today ? format.longDay(day) : format.shortDay(day)}
        </Copy>
        {day !== today && (
          <TapButton mode="plain" label={t('schedule.today')} onPress={() => onPick(today)} />
        )}
        {arrow('next', WEEK, (it) => it > days.at(-1))}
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

const styles = StyleSheet.create({
  strip: {
    padding: 4,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  days: { flexDirection: 'row', gap: 2 },
});
