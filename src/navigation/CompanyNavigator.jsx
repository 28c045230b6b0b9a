import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { navigationTheme } from '../core/theme';
import { useMembership } from '../hooks/useCompanies';
import { PAGES, TABS } from './screenTables';
import TabBar from './TabBar';

// On by default on a phone. In a browser it takes the other tabs out of the page.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const OWN_BARS = { headerShown: false };

function Tabs() {
  const membership = useMembership();
  return (
    <Tab.Navigator screenOptions={OWN_BARS} tabBar={(props) => <TabBar {...props} />}>
      {TABS.filter(({ needs }) => !needs || membership[needs]).map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}

export default function CompanyNavigator() {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={OWN_BARS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(PAGES).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} getComponent={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
