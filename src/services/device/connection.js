import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from '../../core/config';

// NetInfo's own probe goes to Google by default. It is off: the sync services probe our server.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });

// A browser cannot tell Wi-Fi from other links, so only a link known to be mobile data counts as one.
const connectionOf = ({ isConnected, type }) => ({
  online: isConnected !== false,
  mobileData: type === 'cellular',
});

export const currentConnection = () => NetInfo.fetch().then(connectionOf);

export const watchConnection = (listener) =>
  NetInfo.addEventListener((state) => listener(connectionOf(state)));

export function watchForeground(listener) {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  );
  return () => subscription.remove();
}
