import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { statusFills } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';
import Touchable from '../atoms/Touchable';

const MOST_DOTS = 3;
const MARKS_HEIGHT = 12;

function AgendaDay({ day, today, jobs = [], blocked, onPress }) {
  const { t, format } = useI18n();
  const label = [
    format.longDay(day),
    jobs.length > 0 && t('agenda.jobs', { count: jobs.length }),
    blocked && t('agenda.blocked'),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(day)}
      style={[styles.day, day === today && styles.today, blocked && styles.blocked]}
    >
      <AppText
        variant={day < today ? 'body' : 'strong'}
        color={day < today ? 'muted' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={styles.number}
      >
        {Number(day.slice(8))}
      </AppText>
      {(blocked || jobs.length > 0) && (
        <View style={styles.marks}>
          {blocked && <Icon name="blocked" size={11} color="secondary" />}
          {jobs.slice(0, MOST_DOTS).map(({ status }, at) => (
            <View key={at} style={[styles.dot, statusFills[status]]} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

/** Each change of any job makes every day's list anew, mostly of the same jobs. */
const isSame = ({ jobs: before, ...was }, { jobs, ...now }) =>
  shallow(before, jobs) && shallow(was, now);

export default memo(AgendaDay, isSame);

const styles = StyleSheet.create({
  day: { minWidth: 0, width: '96%', alignItems: 'center', borderRadius: 8 },
  today: { borderWidth: 2, borderColor: colors.primary },
  blocked: { backgroundColor: colors.shade },
  number: { marginBottom: MARKS_HEIGHT },
  marks: {
    height: MARKS_HEIGHT,
    marginTop: -MARKS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
