import { textLength } from '../../rules/text.js';
import { passwordProblem } from '../resources/accounts/guesses.js';
import { readLink, redeemLink } from '../resources/accounts/links.js';
import { hashPassword } from '../resources/accounts/secrets.js';
import { changingMembership } from '../resources/memberships/change.js';
import { showDeadEnd, showPage, typed } from './render.js';
import { PASSWORD_LENGTH } from './words.js';

function inputsOf({ asksCurrent, asksNew }) {
  const current = { name: 'password', label: 'currentPassword' };
  const chosen = {
    name: asksCurrent ? 'newPassword' : 'password',
    label: 'newPassword',
    isNew: true,
  };
  return [asksCurrent && current, asksNew && chosen].filter(Boolean);
}

async function problemWith(request, link, chosenName) {
  const password = typed(request, 'password');
  if (chosenName) {
    const chosen = typed(request, chosenName).normalize('NFKC');
    const length = textLength(chosen);
    if (length < PASSWORD_LENGTH.min || length > PASSWORD_LENGTH.max) {
      return { name: chosenName, code: 'bad_length' };
    }
    if (link.asksCurrent && chosen === password.normalize('NFKC')) {
      return { name: chosenName, code: 'same_password' };
    }
  }
  if (!link.asksCurrent) return undefined;
  const guess = { user: link.user, password, address: request.ip, now: request.server.now() };
  const code = await passwordProblem(request.server.database, guess);
  return code && { name: 'password', code };
}

/** The page behind an invite or a reset link. Opening it uses nothing up, so a link preview is harmless. */
export const linkPage = (purpose) => async (request, reply) => {
  const { database, config } = request.server;
  const { token } = request.params;
  const now = request.server.now();
  const link = await readLink(database.read, { purpose, token, now });
  if (!link) return showDeadEnd(reply, 'deadLink');

  const view = {
    title: purpose,
    companyName: link.companyName,
    email: link.user.email,
    text: link.asksCurrent && link.asksNew && 'whyNew',
    inputs: inputsOf(link),
    button: 'save',
  };
  if (request.method !== 'POST') return showPage(reply, view);

  const chosenName = view.inputs.find(({ isNew }) => isNew)?.name;
  const problem = await problemWith(request, link, chosenName);
  if (problem) return showPage(reply, { ...view, problem });

  const passwordHash =
    chosenName && (await hashPassword(typed(request, chosenName), config.passwordCost));
  const redeemed = await database.write((db) => {
    const redeem = () => redeemLink(db, { link, token, passwordHash, now });
    const { companyId, userId } = link;
    return purpose === 'invite' ? changingMembership({ db, companyId }, userId, redeem) : redeem();
  });
  if (!redeemed) return showDeadEnd(reply, 'deadLink');
  return showPage(reply, { title: 'doneTitle', text: 'done' });
};
