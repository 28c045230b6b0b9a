import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import CompanyProvider from '../components/atoms/CompanyProvider';
import ListState from '../components/molecules/ListState';
import Toasts from '../components/organisms/Toasts';
import { FONT_FILES } from '../core/fontFiles';
import { PictureContext } from '../core/PictureContext';
import { paperTheme } from '../core/theme';
import { usePictureStore, useStartUp } from '../hooks/useAccount';
import { useActiveMembership } from '../hooks/useCompanies';
import { openLink, useMessagesOf } from '../hooks/useRecordLinks';
import useLoaded from '../hooks/view/useLoaded';
import { CannotStartScreen, SignInScreen } from '../screens/Auth';

// In a browser this is a second script, which arrives while she signs in.
const loadSignedInScreens = () => import('./SignedInScreens');

function screenFor({ phase, user, retry }, membership, { Component: SignedInScreens, loadAgain }) {
  if (phase === 'starting') return null;
  if (phase !== 'ready') return <CannotStartScreen reason={phase} onRetry={retry} />;
  if (!user) return <SignInScreen />;
  if (SignedInScreens) return <SignedInScreens membership={membership} />;
  if (loadAgain) return <CannotStartScreen reason="notFetched" onRetry={loadAgain} />;
  return <ListState state="loading" />;
}

export default function RootNavigator() {
  // The fonts, her storage and the screens' code load side by side.
  const hasFonts = useFonts(FONT_FILES).some(Boolean);
  const start = useStartUp();
  const membership = useActiveMembership();
  const code = useLoaded(loadSignedInScreens);
  const pictureStore = usePictureStore();
  useMessagesOf(start.user?.id);
  // Dialogs are drawn by Paper's provider, so these contexts must be outside it.
  return (
    <CompanyProvider membership={membership}>
      <StatusBar style={membership ? 'light' : 'dark'} />
      <PictureContext value={pictureStore}>
        <PaperProvider theme={paperTheme}>
          {hasFonts && screenFor(start, membership, code)}
        </PaperProvider>
      </PictureContext>
      {/* Outside PaperProvider, so that a failure shows above the dialog that caused it. */}
      <ThemeProvider theme={paperTheme}>
        <Toasts onOpen={openLink} />
      </ThemeProvider>
    </CompanyProvider>
  );
}
