import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Copy from '../components/atoms/Copy';
import CountBadge from '../components/atoms/CountBadge';
import Glyph from '../components/atoms/Glyph';
import Touch from '../components/atoms/Touch';
import { colors } from '../core/theme';
import useWords from '../hooks/view/useWords';
import { useUnansweredCount } from '../hooks/useCompanies';
import { TABS } from './screenTables';

const Tab = memo(function Tab({ tab: { name, key }, selected, count, navigation }) {
  const { t, withUnanswered } = useWords();
  const color = selected ? 'primary' : 'muted';
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      aria-label={withUnanswered(t(`tabs.${key}`), count)}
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
});

/** Each tab is as wide as its label needs, so five fit a narrow phone in Portuguese. */
export default function TabBar({ state, navigation, insets }) {
  const unanswered = useDeferredValue(useUnansweredCount());
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, at) => {
        const tab = TABS.find((it) => it.name === name);
        return (
          <Tab
            key={name}
            tab={tab}
            selected={at === state.index}
            count={tab.countsUnanswered && unanswered}
            navigation={navigation}
          />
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
