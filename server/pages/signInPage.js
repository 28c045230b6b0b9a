import { passwordProblem } from '../resources/accounts/guesses.js';
import { issueSignIn, readSignIn } from '../resources/accounts/signIns.js';
import { chooseLocale, passwordUnchanged, userById } from '../resources/accounts/users.js';
import { pickedLocale, showDeadEnd, showPage, typed } from './render.js';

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
  const reader = { user, appLocale: signIn.locale };
  const view = {
    ...reader,
    title: 'signIn',
    email: user.email,
    inputs: [{ name: 'password', label: 'password' }],
    button: 'signIn',
    forgotten: user.passwordHash && 'askCompany',
  };
  if (request.method !== 'POST') return showPage(reply, view);

  const guess = { user, password: typed(request, 'password'), address: request.ip, now };
  const problem = user.passwordHash ? await passwordProblem(database, guess) : 'password_reset';
  if (problem) return showPage(reply, { ...view, problem: { name: 'password', code: problem } });

  const code = await database.write(async (db) => {
    if (!(await passwordUnchanged(db, user))) return undefined;
    if (pickedLocale(request)) await chooseLocale(db, user.id, pickedLocale(request));
    return issueSignIn(db, 'code', signIn, now);
  });
  if (!code) return showDeadEnd(reply, 'deadSignIn', reader);
  const answer = new URLSearchParams({ code, state: signIn.state });
  return reply.redirect(`${signIn.redirectUri}?${answer}`, 303);
}
