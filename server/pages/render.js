import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Eta } from 'eta';
import { LOCALES } from '../../rules/accounts.js';
import { WORDS } from './words.js';

const views = path.join(import.meta.dirname, 'views');
const eta = new Eta({ views, cache: true });

export const PAGE_SCRIPT = readFileSync(path.join(views, 'showPassword.js'), 'utf8');

const PROBLEM_STATUS = { too_many_guesses: 429 };

/** The language that she picked, by the page's link or on the app's sign-in screen. */
export const pickedLocale = ({ query }) => LOCALES.find((locale) => locale === query.lang);

/** Sends the page in the language that she picked, else her account's, the app's or the browser's. */
export function showPage(reply, { user, appLocale, ...view }) {
  const { request } = reply;
  const browser = /^pt\b/i.test(request.headers['accept-language']) ? 'pt' : 'en';
  const stored = user?.isLocaleChosen ? user.locale : undefined;
  const words = WORDS[pickedLocale(request) ?? stored ?? appLocale ?? browser];
  if (view.problem) reply.code(PROBLEM_STATUS[view.problem.code] ?? 422);
  const html = eta.render('page', { ...view, words, script: PAGE_SCRIPT });
  return reply.type('text/html; charset=utf-8').send(html);
}

export const showDeadEnd = (reply, text, view) =>
  showPage(reply.code(410), { title: 'deadTitle', text, ...view });

export const typed = ({ body }, name) => (typeof body?.[name] === 'string' ? body[name] : '');
