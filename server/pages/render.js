import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Eta } from 'eta';
import { LOCALES } from '../../rules/accounts.js';
import { WORDS } from './words.js';

const views = path.join(import.meta.dirname, 'views');
const eta = new Eta({ views, cache: true });

export const PAGE_SCRIPT = readFileSync(path.join(views, 'showPassword.js'), 'utf8');

const PROBLEM_STATUS = { too_many_guesses: 429 };

/** Sends the one page. Its language is the one asked for, else `view.locale`, else the browser's. */
export function showPage(reply, view) {
  const { query, headers } = reply.request;
  const browser = /^pt\b/i.test(headers['accept-language']) ? 'pt' : 'en';
  const words = WORDS[LOCALES.includes(query.lang) ? query.lang : (view.locale ?? browser)];
  if (view.problem) reply.code(PROBLEM_STATUS[view.problem.code] ?? 422);
  const html = eta.render('page', { ...view, words, script: PAGE_SCRIPT });
  return reply.type('text/html; charset=utf-8').send(html);
}

export const showDeadEnd = (reply, text) => showPage(reply.code(410), { title: 'deadTitle', text });

export const typed = ({ body }, name) => (typeof body?.[name] === 'string' ? body[name] : '');
