import { StyleSheet, View } from 'react-native';
import Copy from '../components/atoms/Copy';
import CountBadge from '../components/atoms/CountBadge';
import Glyph from '../components/atoms/Glyph';
import Touch from '../components/atoms/Touch';
import { colors } from '../core/theme';
import useWords from '../helpers/useWords';
import { useUnansweredCount } from '../hooks/useCompanies';
import { TABS } from './screenTables';

/** Each tab is as wide as its label needs, so five fit a narrow phone in Portuguese. */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useWords();
  const unanswered = useUnansweredCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, at) => {
        const { key, countsUnanswered } = TABS.find((tab) => tab.name === name);
        const count = countsUnanswered ? unanswered : 0;
        const selected = at === state.index;
        const color = selected ? 'primary' : 'muted';
        const label = [t(`tabs.${key}`), count && t('schedule.unanswered', { count })];
        return (
          <Touch
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={label.filter(Boolean).join(', ')}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.icon, selected && styles.selected]}>
              <Glyph name={key} size={20} color={color} />
              <CountBadge count={count} />
            </View>
            <Copy
              kind={selected ? 'smallStrong' : 'small'}
              color={color}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {t(`tabs.${key}`)}
            </Copy>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: 4, gap: 2 },
  icon: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  selected: { backgroundColor: colors.primaryTint },
  label: { fontSize: 12 },
});
