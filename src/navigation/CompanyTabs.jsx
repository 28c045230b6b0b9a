import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMembership } from '../hooks/useCompanies';
import useLinkNavigation from '../hooks/useLinkNavigation';
import { TABS } from './screenTables';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const OWN_BARS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;

export default function CompanyTabs() {
  useLinkNavigation();
  const membership = useMembership();
  return (
    <Tab.Navigator screenOptions={OWN_BARS} tabBar={renderTabBar}>
      {TABS.filter(({ needs }) => !needs || membership[needs]).map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}
