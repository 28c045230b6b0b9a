// What the server and the phone must agree on for the change feed.
import CRC32 from 'crc-32';
import { monthStart, shiftDay } from './days.js';

/** The lists that the phone keeps for each company, most needed first. */
export const COLLECTIONS = [
  'jobs',
  'notices',
  'properties',
  'blockedDays',
  'notes',
  'catalog',
  'supplyLines',
  'extras',
  'incidents',
  'tickets',
  'invoices',
  'photos',
];

/** A write's reply carries her feed's cursor in this header. */
export const POSITION_HEADER = 'x-crew-position';

/** Compressed bytes in a reply or a batch. The largest takes 16 s at 20 kbit/s. */
export const MESSAGE_BYTES = { least: 2000, most: 40_000 };

export const CHECKED_CURSORS_MAX = 20;

/**
 * A cursor names one moment of her feed: its position, and the random stamp that the server gave it.
 * A restored server can reach the same position again, but not with the same stamp.
 */
export const cursorOf = (position, stamp) => `${position}.${stamp}`;
export const positionOf = (cursor) => (cursor ? Number(cursor.split('.')[0]) : 0);

/**
 * Jobs, their records and blocked days are kept `from` the start of last month; invoices, tickets
 * and extras from `yearFrom`. Yesterday in UTC is a day that every company has reached.
 */
export function windowsAt(now) {
  const day = shiftDay(now.slice(0, 10), -1);
  return { from: monthStart(day, -1), yearFrom: monthStart(day, -12) };
}

/** A list is sent in this order. A parent's photos lie together, where they compress best. */
export const sortKeyOf = (collection, { id, parentId }) =>
  collection === 'photos' ? `${parentId}/${id}` : id;

/**
 * A part travels as one list of values for each field, and without its photos' addresses, which
 * only repeat their ids. Gzipped, a first sync is then an eighth smaller.
 */
export function packPart({ records, ...part }) {
  const [{ remoteUrl, ...first } = {}] = records;
  const columns = Object.keys(first).map((name) => [name, records.map((record) => record[name])]);
  const urlStart = remoteUrl?.slice(0, -first.id.length);
  return { ...part, urlStart, columns: Object.fromEntries(columns) };
}

export function unpackPart({ urlStart, columns, ...part }) {
  const names = Object.keys(columns);
  const records = (columns.id ?? []).map((id, at) => {
    const record = {};
    for (const name of names) record[name] = columns[name][at];
    if (urlStart) record.remoteUrl = urlStart + id;
    return record;
  });
  return { ...part, records };
}

/** Of records as the feed sends them, in any order. It finds accidents, and is no signature. */
export const digestOf = (records) =>
  records.reduce((sum, record) => (sum + CRC32.str(JSON.stringify(record))) >>> 0, records.length);

/** The lists that a phone still has to fetch, each `{companyId, collection, after}`, as one text. */
export function writeFill(lists) {
  const byCompany = new Map();
  for (const { companyId, collection, after } of lists) {
    const name = after ? `${collection}~${after}` : collection;
    byCompany.set(companyId, [...(byCompany.get(companyId) ?? []), name]);
  }
  return [...byCompany].map(([companyId, names]) => `${companyId}:${names}`).join('!');
}

export const readFill = (text) =>
  text.split('!').flatMap((group) => {
    const [companyId, names = ''] = group.split(':');
    return names.split(',').map((name) => {
      const [collection, after = ''] = name.split('~');
      return { companyId, collection, after };
    });
  });
