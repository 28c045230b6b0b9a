import { passwordProblem } from '../resources/accounts/guesses.js';
import { issueSignIn, readSignIn } from '../resources/accounts/signIns.js';
import { passwordUnchanged, userById } from '../resources/accounts/users.js';
import { showDeadEnd, showPage, typed } from './render.js';

/**
 * Asks for her password, then sends her back to the app with a one-use code. The page is not used
 * up: after a double tap the browser follows only the second reply.
 */
export async function signInPage(request, reply, token) {
  const { database } = request.server;
  const now = request.server.now();
  const signIn = await readSignIn(database.read, 'page', token, now);
  if (!signIn) return showDeadEnd(reply, 'deadSignIn');

  const user = await userById(database.read, signIn.userId);
  const view = {
    locale: signIn.locale ?? user.locale,
    title: 'signIn',
    email: user.email,
    inputs: [{ name: 'password', label: 'password' }],
    button: 'signIn',
    forgotten: 'askCompany',
  };
  if (request.method !== 'POST') return showPage(reply, view);

  const guess = { user, password: typed(request, 'password'), address: request.ip, now };
  const problem = await passwordProblem(database, guess);
  if (problem) return showPage(reply, { ...view, problem: { name: 'password', code: problem } });

  const code = await database.write(
    async (db) => (await passwordUnchanged(db, user)) && issueSignIn(db, 'code', signIn, now),
  );
  if (!code) return showDeadEnd(reply, 'deadSignIn');
  const answer = new URLSearchParams({ code, state: signIn.state });
  return reply.redirect(`${signIn.redirectUri}?${answer}`, 303);
}
