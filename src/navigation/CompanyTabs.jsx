import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/atoms/AppText';
import Icon from '../components/atoms/Icon';
import { colors, fonts, TAB_BAR_HEIGHT } from '../core/theme';
import { useMembership, useUnansweredCount } from '../hooks/useCompanies';
import useLinkNavigation from '../hooks/useLinkNavigation';
import useI18n from '../hooks/view/useI18n';
import { TABS } from './screenTables';

const Tab = createBottomTabNavigator();

const renderLabel = ({ focused, children }) => (
  <AppText
    variant={focused ? 'smallStrong' : 'small'}
    color={focused ? 'primary' : 'muted'}
    maxFontSizeMultiplier={1.15}
    style={styles.label}
  >
    {children}
  </AppText>
);

const renderIcon = (name, { focused }) => (
  <View style={[styles.icon, focused && styles.focused]}>
    <Icon name={name} size={20} color={focused ? 'primary' : 'muted'} />
  </View>
);

const Tabs = memo(function Tabs({ unanswered }) {
  const { t, withUnanswered } = useI18n();
  const membership = useMembership();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarItemStyle: styles.tab,
        tabBarLabel: renderLabel,
        tabBarLabelPosition: 'below-icon',
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {TABS.filter(({ needs }) => !needs || membership[needs]).map(
        ({ name, key, screen, countsUnanswered }) => {
          const count = (countsUnanswered && unanswered) || undefined;
          const title = t(`tabs.${key}`);
          const options = {
            title,
            tabBarAccessibilityLabel: withUnanswered(title, count),
            tabBarBadge: count,
            tabBarIcon: (state) => renderIcon(key, state),
          };
          return <Tab.Screen key={name} name={name} getComponent={screen} options={options} />;
        },
      )}
    </Tab.Navigator>
  );
});

/** The badge follows a frame after the card that she answered. */
export default function CompanyTabs() {
  useLinkNavigation();
  return <Tabs unanswered={useDeferredValue(useUnansweredCount())} />;
}

const styles = StyleSheet.create({
  // Each tab is as wide as its label needs, so five fit a narrow phone in Portuguese.
  tab: { flex: undefined, flexGrow: 1, flexBasis: 'auto' },
  icon: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  focused: { backgroundColor: colors.primaryTint },
  label: { marginTop: 3, marginHorizontal: -4, fontSize: 12 },
  badge: { end: -11, top: -2, fontFamily: fonts.bold, fontSize: 12 },
});
