import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { navigationTheme } from '../core/theme';
import ActionsProvider from '../screens/App/shared/ActionsProvider';
import CompanyTabs from './CompanyTabs';
import { PAGES } from './screenTables';

// On by default on a phone. In a browser it takes the other tabs out of the page.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const OWN_BARS = { headerShown: false };

export default function CompanyNavigator() {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ActionsProvider>
        <Stack.Navigator screenOptions={OWN_BARS}>
          <Stack.Screen name="Tabs" component={CompanyTabs} />
          {Object.entries(PAGES).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} getComponent={screen} />
          ))}
        </Stack.Navigator>
      </ActionsProvider>
    </NavigationContainer>
  );
}
