import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import TabButton from '../components/molecules/TabButton';
import { colors, TAB_BAR_HEIGHT } from '../core/theme';
import { useUnansweredCount } from '../hooks/useCompanies';
import useStableCallback from '../hooks/view/useStableCallback';
import { TABS } from './screenTables';

/** React Navigation's own bar draws each icon twice and animates a badge for every tab. */
export default function TabBar({ state, navigation, insets }) {
  // The badge follows a frame after the card that she answered.
  const unanswered = useDeferredValue(useUnansweredCount());
  // A tab is given its params again, since without them it would forget the day that it shows.
  const open = useStableCallback((name) =>
    navigation.navigate(name, state.routes.find((it) => it.name === name).params),
  );
  const size = {
    height: TAB_BAR_HEIGHT + insets.bottom,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View role="tablist" style={[styles.bar, size]}>
      {state.routes.map(({ key, name }, at) => {
        const tab = TABS.find((it) => it.name === name);
        return (
          <TabButton
            key={key}
            tab={tab}
            selected={at === state.index}
            unanswered={tab.countsUnanswered && unanswered}
            onPress={open}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
