import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import './i18n';
import DoubleTapShield from './src/components/atoms/DoubleTapShield';
import RootNavigator from './src/navigation/RootNavigator';
import './src/stores/crashReports';
import './src/stores/liveSync';
import { layout } from './src/styles';

export default function App() {
  const [fontsLoaded, fontError] = useFonts({ Roboto_400Regular, Roboto_700Bold });
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {(fontsLoaded || fontError) && <RootNavigator />}
        <DoubleTapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
