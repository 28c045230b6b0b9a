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

/** Asks the system, since NetInfo's own copy misses what changed while the app was suspended. */
export const currentConnection = () => NetInfo.refresh().then(connectionOf);

export const isInForeground = () => AppState.currentState !== 'background';

/** Gives true on a return to the foreground, and false on leaving it. iOS's `inactive` is neither. */
export function watchAppState(listener) {
  let inForeground = isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== (inForeground ? 'background' : 'active')) return;
    inForeground = !inForeground;
    listener(inForeground);
  });
  return () => subscription.remove();
}

export const isAppActive = () => AppState.currentState === 'active';

/** Also tells of iOS's `inactive`: an upload started any later is put off as the system sees fit. */
export function watchAppActivity(listener) {
  const subscription = AppState.addEventListener('change', () => listener(isAppActive()));
  return () => subscription.remove();
}

export function watchConnection(listener) {
  const stops = [
    NetInfo.addEventListener((state) => listener(connectionOf(state))),
    // A refresh tells every listener of its result.
    watchAppState((inForeground) => inForeground && NetInfo.refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}
