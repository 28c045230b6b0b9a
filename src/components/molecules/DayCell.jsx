import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../core/theme';
import useWords from '../../hooks/view/useWords';
import Copy from '../atoms/Copy';
import CountBadge from '../atoms/CountBadge';
import Touch from '../atoms/Touch';

function DayCell({ day, selected, isToday, unanswered, onPress }) {
  const { format, withUnanswered } = useWords();
  const ink = selected ? 'onDark' : 'text';
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      aria-label={withUnanswered(format.longDay(day), unanswered)}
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

export default memo(DayCell);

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
