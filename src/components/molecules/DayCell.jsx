import { StyleSheet } from 'react-native';
import { colors } from '../../core/theme';
import useWords from '../../helpers/useWords';
import Copy from '../atoms/Copy';
import CountBadge from '../atoms/CountBadge';
import Touch from '../atoms/Touch';

export default function DayCell({ day, selected, isToday, unanswered, onPress }) {
  const { t, format } = useWords();
  const ink = selected ? 'onDark' : 'text';
  const label = [
    format.longDay(day),
    unanswered && t('schedule.unanswered', { count: unanswered }),
  ];
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(day)}
      style={[styles.cell, isToday && styles.today, selected && styles.selected]}
    >
      <Copy kind="small" color={ink} maxFontSizeMultiplier={1.3}>
        {format.weekday(day)}
      </Copy>
      <Copy kind="title" color={ink} maxFontSizeMultiplier={1.3}>
        {Number(day.slice(8))}
      </Copy>
      <CountBadge count={unanswered} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingTop: 14,
    paddingBottom: 6,
    borderRadius: 8,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
});
