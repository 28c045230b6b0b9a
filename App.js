// First, so that a browser fetches the fonts while the rest of this script runs.
import './src/core/fontFiles';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import './i18n';
import DoubleTapShield from './src/components/atoms/DoubleTapShield';
import RootNavigator from './src/navigation/RootNavigator';
import './src/stores';

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <RootNavigator />
      <DoubleTapShield />
    </SafeAreaProvider>
  );
}
