import { readFile } from 'node:fs/promises';
import { TZDate } from '@date-fns/tz';
import { dayOf, isDay } from '../../../rules/days.js';
import { ERRORS } from '../../../rules/errors.js';
import { readAmount } from '../../../rules/money.js';
import { PAGE_MAX } from '../../../rules/protocol.js';
import { bodyOf, officeCaller } from '../../client/caller.js';
import { overNetwork } from '../../client/transport.js';

const LOCAL_TIME = /^(\d{4}-\d\d-\d\d)[ T]+(\d\d?)[:h](\d\d)$/i;
const sameWords = new Intl.Collator('en', { sensitivity: 'base' });
const optional =
  (read) =>
  (typed, ...rest) =>
    typed === undefined ? undefined : read(typed, ...rest);

function reaching(url) {
  if (!/^https?:/.test(url) || !URL.canParse(url))
    throw new Error(`--url must be an http or https address: ${url}`);
  const transport = overNetwork(url);
  return (request) =>
    transport(request).catch((error) => {
      throw new Error(`Cannot reach the server at ${url} (${error.cause?.code ?? error.message}).`);
    });
}

/** The API path of one record, from an id as typed. */
export const pathOf = (collection, id) => `/office/${collection}/${encodeURIComponent(id.trim())}`;

/** The office API, with the company's time zone and currency applied to what is typed and shown. */
export async function openDesk({ url, key }) {
  if (!key?.trim()) throw new Error('Give the office key with --key or OFFICE_KEY.');
  const api = officeCaller(reaching(url.trim()), encodeURIComponent(key.trim()));
  const company = await api.get('/office/company');
  const { timeZone, currency } = company;
  const money = new Intl.NumberFormat('en', { style: 'currency', currency });
  // Swedish writes a time as 2030-01-31 09:00.
  const times = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const showTime = (instant) => instant && times.format(new Date(instant));

  /** Fetches page after page, up to `filters.limit` rows if that is given. */
  async function list(path, { limit = Infinity, ...filters } = {}) {
    if (!(limit > 0)) throw new Error('--limit must be a number above 0.');
    const given = Object.entries(filters).filter(([, value]) => value !== undefined);
    const rows = [];
    for (let page; !page || (page.length === PAGE_MAX && rows.length < limit); rows.push(...page)) {
      const window = { offset: rows.length, limit: Math.min(PAGE_MAX, limit - rows.length) };
      page = await api.get(`${path}?${new URLSearchParams([...given, ...Object.entries(window)])}`);
    }
    return rows;
  }

  /** The one record whose id, or one of whose `fields`, is what was typed. */
  const finder = (noun, path, fields) =>
    optional(async (typed) => {
      const wanted = typed.trim().replace(/\s+/g, ' ');
      const matches = (await list(path)).filter((row) =>
        ['id', ...fields].some((name) => sameWords.compare(row[name], wanted) === 0),
      );
      if (matches.length === 1) return matches[0];
      if (matches.length === 0) throw new Error(`No ${noun} matches "${wanted}".`);
      throw new Error(
        `"${wanted}" matches several. Use an id: ${matches.map(({ id }) => id).join(', ')}`,
      );
    });

  return {
    api,
    company,
    list,
    today: dayOf(Date.now(), timeZone),
    worker: finder('worker', '/office/workers', ['membershipId', 'email', 'displayName']),
    property: finder('property', '/office/properties', ['name']),
    item: finder('catalogue item', '/office/catalog-items', ['name']),
    sendPicture: async (method, path, file) =>
      bodyOf(await api.upload(method, path, await readFile(file))),
    showTime,
    showMoney: (cents) => (cents == null ? '' : money.format(cents / 100)),
    readMoney: optional((typed) => {
      const { cents, code } = readAmount(typed, currency);
      if (code) throw new Error(`"${typed}": ${ERRORS[code][1]}`);
      return cents;
    }),
    /** A time with no zone is the company's; anything else goes to the server as typed. */
    readTime: optional((typed) => {
      const [, day, hours, minutes] = LOCAL_TIME.exec(typed.trim()) ?? [];
      if (!isDay(day)) return typed.trim();
      const [year, month, date] = day.split('-').map(Number);
      const instant = new Date(+new TZDate(year, month - 1, date, +hours, +minutes, timeZone));
      if (showTime(instant) === `${day} ${hours.padStart(2, '0')}:${minutes}`)
        return instant.toISOString();
      throw new Error(`There is no ${typed} in ${timeZone}.`);
    }),
  };
}
