import { StatusBar } from 'expo-status-bar';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import CompanyProvider from '../components/atoms/CompanyProvider';
import ListState from '../components/molecules/ListState';
import Toasts from '../components/organisms/Toasts';
import { PictureContext } from '../core/PictureContext';
import { paperTheme } from '../core/theme';
import { usePictureStore, useStartUp } from '../hooks/useAccount';
import { useActiveMembership } from '../hooks/useCompanies';
import { openLink, useMessagesOf } from '../hooks/useRecordLinks';
import { CannotStartScreen, CompanyPickerScreen, SignInScreen } from '../screens/Auth';
import useCompanyNavigator from './useCompanyNavigator';

function screenFor({ phase, user, retry }, membership, { CompanyNavigator, loadAgain }) {
  if (phase === 'starting') return null;
  if (phase !== 'ready') return <CannotStartScreen reason={phase} onRetry={retry} />;
  if (!user) return <SignInScreen />;
  if (!membership) return <CompanyPickerScreen />;
  if (!CompanyNavigator)
    return <ListState state={loadAgain ? 'offline' : 'loading'} onRetry={loadAgain} />;
  // The key throws away every screen of the company that she leaves.
  return <CompanyNavigator key={membership.id} />;
}

export default function RootNavigator() {
  const start = useStartUp();
  const membership = useActiveMembership();
  const code = useCompanyNavigator();
  const pictureStore = usePictureStore();
  useMessagesOf(start.user?.id);
  // Dialogs are drawn by Paper's provider, so these contexts must be outside it.
  return (
    <CompanyProvider membership={membership}>
      <StatusBar style={membership ? 'light' : 'dark'} />
      <PictureContext value={pictureStore}>
        <PaperProvider theme={paperTheme}>{screenFor(start, membership, code)}</PaperProvider>
      </PictureContext>
      {/* Outside PaperProvider, so that a failure shows above the dialog that caused it. */}
      <ThemeProvider theme={paperTheme}>
        <Toasts onOpen={openLink} />
      </ThemeProvider>
    </CompanyProvider>
  );
}
