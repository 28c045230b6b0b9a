import { passwordProblem } from '../resources/accounts/guesses.js';
import { readLink, redeemLink } from '../resources/accounts/links.js';
import { hashPassword, readPassword } from '../resources/accounts/secrets.js';
import { lockCompany } from '../sync/members.js';
import { showDeadEnd, showPage, typed } from './render.js';

const inputsOf = ({ asksCurrent }) =>
  asksCurrent
    ? [
        { name: 'password', label: 'currentPassword' },
        { name: 'newPassword', label: 'newPassword', isNew: true },
      ]
    : [{ name: 'password', label: 'newPassword', isNew: true }];

const newPasswordName = (link) => inputsOf(link).at(-1).name;

const guessProblem = (request, { user }, name) =>
  passwordProblem(request.server.database, {
    user,
    password: typed(request, name),
    address: request.ip,
    now: request.server.now(),
  });

async function problemWith(request, link) {
  const name = newPasswordName(link);
  const chosen = readPassword(typed(request, name));
  if (!chosen) return { name, code: 'bad_length' };
  if (!link.asksCurrent) return undefined;
  if (chosen === readPassword(typed(request, 'password'))) return { name, code: 'same_password' };
  const code = await guessProblem(request, link, 'password');
  return code && { name: 'password', code };
}

async function savePassword(request, link, token) {
  const { database, config } = request.server;
  const chosen = readPassword(typed(request, newPasswordName(link)));
  const passwordHash = await hashPassword(chosen, config.passwordCost);
  const now = request.server.now();
  return database.write(async (db) => {
    if (link.companyId) await lockCompany(db, link.companyId);
    return redeemLink(db, { link, token, passwordHash, now });
  });
}

const showForm = (reply, link, problem) =>
  showPage(reply, {
    user: link.user,
    title: link.purpose,
    companyName: link.companyName,
    email: link.user.email,
    text: link.asksCurrent && 'whyNew',
    inputs: inputsOf(link),
    button: 'save',
    forgotten: 'askOperator',
    problem,
  });

const showDone = (reply, { user, leadsToWork }) =>
  showPage(reply, { user, title: 'doneTitle', text: leadsToWork ? 'done' : 'doneUninvited' });

/** The page behind an invite or a reset link. Opening it uses nothing up, so a link preview is harmless. */
export const linkPage = (purpose) => async (request, reply, token) => {
  const { database, now } = request.server;
  const read = () => readLink(database.read, { purpose, token, now: now() });
  const link = await read();
  const isOpen = link && !link.usedAt;
  if (request.method !== 'POST')
    return isOpen ? showForm(reply, link) : showDeadEnd(reply, 'deadLink');

  const problem = isOpen && (await problemWith(request, link));
  if (isOpen && !problem && (await savePassword(request, link, token)))
    return showDone(reply, link);

  // After a double tap she sees only the second reply, and the first tap may have finished meanwhile.
  const latest = await read();
  if (latest && !latest.usedAt) return showForm(reply, latest, problem);
  const isSaved = latest && !(await guessProblem(request, latest, newPasswordName(latest)));
  return isSaved ? showDone(reply, latest) : showDeadEnd(reply, 'deadLink');
};
