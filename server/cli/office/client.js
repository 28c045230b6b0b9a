import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { dayOf } from '../../../rules/days.js';
import { OWN_REPLY_HEADER, PAGE_MAX } from '../../../rules/protocol.js';
import { bodyOf, officeCaller } from '../../client/caller.js';
import { overNetwork } from '../../client/transport.js';
import { weekdayOf } from './phrases.js';

const RETRY_WAITS_MS = [200, 1000];

export class Unreachable extends Error {}

/** Every write carries one key through all its attempts, so a lost reply never makes it twice. */
function retrying(url) {
  if (!/^https?:/.test(url) || !URL.canParse(url))
    throw new Error(`--url must be an http or https address: ${url}`);
  const transport = overNetwork(url);
  return async ({ headers, ...request }) => {
    const isWrite = request.method !== 'GET';
    const key = isWrite && { 'idempotency-key': randomUUID() };
    for (const wait of [...RETRY_WAITS_MS, null]) {
      try {
        const reply = await transport({ ...request, headers: { ...headers, ...key } });
        if (reply.status < 502 || !wait) return reply;
      } catch (error) {
        const cause = `Cannot reach the server at ${url} (${error.cause?.code ?? error.message}).`;
        const doubt = isWrite ? ' The change may have been made: look before you repeat it.' : '';
        if (!wait) throw new Unreachable(cause + doubt);
      }
      await sleep(wait);
    }
  };
}

export const pathOf = (collection, { id }) => `/office/${collection}/${encodeURIComponent(id)}`;

/** The office API, with the company's time zone and currency applied to what is shown. */
export async function connect({ url, key }) {
  if (!key?.trim()) throw new Error('Give the office key with --key or OFFICE_KEY.');
  const api = officeCaller(retrying(url.trim()), encodeURIComponent(key.trim()));
  const greeting = await api.call('GET', '/office/company');
  const company = bodyOf(greeting);
  const { timeZone, currency } = company;
  // The server's clock decides what "today" is, as it does for the workers.
  const now = greeting.headers[OWN_REPLY_HEADER];
  const money = new Intl.NumberFormat('en', { style: 'currency', currency });
  // Swedish writes a time as 2030-01-31 09:00.
  const times = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const withWeekday = (day) => `${weekdayOf(day.slice(0, 10)).slice(0, 3)} ${day}`;

  /** Fetches page after page, up to `filters.limit` rows if that is given. */
  async function list(path, { limit = Infinity, ...filters } = {}) {
    const given = Object.entries(filters).filter(([, value]) => value !== undefined);
    const rows = [];
    for (let page; !page || (page.length === PAGE_MAX && rows.length < limit); rows.push(...page)) {
      const window = { offset: rows.length, limit: Math.min(PAGE_MAX, limit - rows.length) };
      page = await api.get(`${path}?${new URLSearchParams([...given, ...Object.entries(window)])}`);
    }
    return rows;
  }

  return {
    api,
    company,
    list,
    now,
    today: dayOf(now, timeZone),
    sendPicture: async (method, path, file) =>
      bodyOf(await api.upload(method, path, await readFile(file))),
    showTime: (instant) => instant && withWeekday(times.format(new Date(instant))),
    showDay: withWeekday,
    showMoney: (cents) => (cents == null ? '' : money.format(cents / 100)),
  };
}
