import { useEffect, useState } from 'react';
import { SignInRefused } from '../services/api/auth';
import { Fault } from '../services/api/client';
import { useSessionStore } from '../stores/sessionStore';
import { signOut, startUp } from '../stores/account';
import { goLive } from '../stores/liveSync';
import { pictureStore } from '../stores/pictureStore';
import { finishSignInsFromLinks, signIn } from '../stores/signIn';
import { attempt } from './attempt';

/** Starts the app once, and keeps whoever is signed in live. */
export function useStartUp() {
  const { phase, user, services } = useSessionStore();
  useEffect(() => void startUp(), []);
  useEffect(() => services && goLive(services), [services]);
  return { phase, user, retry: startUp };
}

export const usePictureStore = () => pictureStore;

/** Why the last session ended by itself, if it did: its `reason`, and how many items it left `unsent`. */
export const useEndedSession = () => useSessionStore((state) => state.ended);

function problemOf(error) {
  if (error instanceof SignInRefused) return error.problem;
  if (error instanceof Fault)
    return { code: error.replyStatus >= 500 ? 'server_error' : 'no_connection' };
  return { code: error.code === 'ERR_WEB_BROWSER_BLOCKED' ? 'popup_blocked' : 'unknown' };
}

/** The server never tells that an email once had access. This phone knows, if she was its last user. */
function problemWithEmail(error, email) {
  const problem = problemOf(error);
  const hadAccess =
    problem.code === 'no_account' && useSessionStore.getState().ended?.email === email;
  return { ...problem, ...(hadAccess && { code: 'access_ended' }), field: 'email' };
}

/** A sign-in that comes back by its link, after she left the page or the system ended the app. */
export function useSignInFromLink() {
  const [state, setState] = useState({});
  useEffect(
    () =>
      finishSignInsFromLinks((outcome) => {
        setState({ busy: true });
        outcome.then(
          () => setState({}),
          (error) => setState({ problem: problemOf(error) }),
        );
      }),
    [],
  );
  return { ...state, forget: () => setState({}) };
}

export function useAccount() {
  return {
    user: useSessionStore((state) => state.user),
    /** Gives the problem to show under the email, if there is one. */
    signIn: ({ email }) => signIn(email).catch((error) => problemWithEmail(error, email)),
    signOut: () => attempt(signOut),
  };
}
