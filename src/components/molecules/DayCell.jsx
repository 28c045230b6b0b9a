import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import AppText from '../atoms/AppText';
import CountBadge from '../atoms/CountBadge';
import Touchable from '../atoms/Touchable';

function DayCell({ day, selected, isToday, unanswered, onPress }) {
  const { format, withUnanswered } = useI18n();
  const color = selected ? 'onDark' : 'text';
  return (
    <Touchable
      repeatable
      onDark={selected}
      role="tab"
      aria-selected={selected}
      aria-label={withUnanswered(format.longDay(day), unanswered)}
      onPress={() => onPress(day)}
      style={[styles.cell, isToday && styles.today, selected && styles.selected]}
    >
      <AppText variant="small" color={color} maxFontSizeMultiplier={1.3}>
        {format.weekday(day)}
      </AppText>
      <AppText variant="title" color={color} maxFontSizeMultiplier={1.3}>
        {Number(day.slice(8))}
      </AppText>
      <CountBadge count={unanswered} />
    </Touchable>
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
