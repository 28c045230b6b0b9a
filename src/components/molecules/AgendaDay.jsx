import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useWords from '../../hooks/view/useWords';
import { paint } from '../../styles';
import Copy from '../atoms/Copy';
import Glyph from '../atoms/Glyph';
import Touch from '../atoms/Touch';

const MOST_DOTS = 3;

function AgendaDay({ day, today, jobs = [], blocked, onPress }) {
  const { t, format } = useWords();
  const label = [
    format.longDay(day),
    jobs.length > 0 && t('agenda.jobs', { count: jobs.length }),
    blocked && t('agenda.blocked'),
  ];
  return (
    <Touch
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(day)}
      style={[styles.day, day === today && styles.today, blocked && styles.blocked]}
    >
      <Copy
        kind={day < today ? 'body' : 'strong'}
        color={day < today ? 'muted' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {Number(day.slice(8))}
      </Copy>
      <View style={styles.marks}>
        {blocked && <Glyph name="blocked" size={11} color="secondary" />}
        {jobs.slice(0, MOST_DOTS).map(({ id, status }) => (
          <View key={id} style={[styles.dot, paint.chip[status]]} />
        ))}
      </View>
    </Touch>
  );
}

export default memo(AgendaDay);

const styles = StyleSheet.create({
  day: { minWidth: 0, width: '96%', alignItems: 'center', borderRadius: 8 },
  today: { borderWidth: 2, borderColor: colors.primary },
  blocked: { backgroundColor: colors.shade },
  marks: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
