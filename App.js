import { useFonts } from 'expo-font';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import './i18n';
import DoubleTapShield from './src/components/atoms/DoubleTapShield';
import { Roboto_400Regular, Roboto_700Bold } from './src/core/fontFiles';
import RootNavigator from './src/navigation/RootNavigator';
import './src/stores/crashReports';
import './src/stores/liveSync';

export default function App() {
  const [fontsLoaded, fontError] = useFonts({ Roboto_400Regular, Roboto_700Bold });
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {(fontsLoaded || fontError) && <RootNavigator />}
      <DoubleTapShield />
    </SafeAreaProvider>
  );
}
