// A record is named by the start of its id or, where it has a name, by whole words of that.
import { ID } from '../../../rules/fields.js';
import { folded, hasWords, nearest } from './names.js';

const MATCHES_SHOWN = 10;
const NEAREST_SHOWN = 5;
/** Anything shorter, such as "bea" or "1204", is more likely a name that is missing. */
const ID_START_MIN = 6;

function listed(rows, most, describe) {
  const lines = rows.slice(0, most).map((it) => `\n  ${it.id}  ${describe(it)}`);
  return lines.join('') + (rows.length > most ? '\n  and more' : '');
}

function onlyOne(noun, typed, matches, describe, near = []) {
  if (matches.length === 1) return matches[0];
  const quoted = `"${typed.trim()}"`;
  if (matches.length > 1)
    throw new Error(
      `${quoted} matches more than one ${noun}:${listed(matches, MATCHES_SHOWN, describe)}`,
    );
  const hint = near.length > 0 ? ` The nearest:${listed(near, NEAREST_SHOWN, describe)}` : '';
  throw new Error(`No ${noun} matches ${quoted}.${hint}`);
}

const byName =
  (noun, path, { name, ids = ['id'], detail }) =>
  async (typed, office) => {
    const wanted = folded(typed);
    const rows = await office.list(path);
    const tests = [
      (row) => [row[name], row.email].some((it) => it && folded(it) === wanted),
      (row) => hasWords(row[name], typed),
      (row) => wanted.length >= ID_START_MIN && ids.some((id) => row[id].startsWith(wanted)),
    ];
    const matches = tests.map((fits) => rows.filter(fits)).find((found) => found.length > 0);
    const describe = (row) => `${row[name]}  ${row[detail]}`;
    const near = matches ? [] : nearest(rows, (row) => row[name], typed);
    return onlyOne(noun, typed, matches ?? [], describe, near);
  };

/** These lists are too long to fetch, so the server looks. */
const byId =
  (noun, ...collections) =>
  async (typed, office) => {
    // Our own ids are in lower case, but a client may choose others.
    const prefixes = [...new Set([typed.trim(), folded(typed)])].filter((it) => ID.test(it));
    const queries = collections.flatMap((collection) =>
      prefixes.map((prefix) => new URLSearchParams({ collection, prefix })),
    );
    const matches = await Promise.all(queries.map((it) => office.api.get(`/office/lookup?${it}`)));
    return onlyOne(noun, typed, matches.flat(), ({ at, label, status }) =>
      [office.showTime(at), label, status].filter(Boolean).join('  '),
    );
  };

export const FINDERS = {
  worker: byName('worker', '/office/workers', {
    name: 'displayName',
    ids: ['id', 'membershipId'],
    detail: 'email',
  }),
  property: byName('property', '/office/properties', { name: 'name', detail: 'address' }),
  item: byName('catalogue item', '/office/catalog-items', { name: 'name', detail: 'kind' }),
  job: byId('job', 'jobs'),
  extra: byId('extra', 'extras'),
  invoice: byId('invoice', 'invoices'),
  line: byId('supply line', 'supply-lines'),
  photo: byId('photo', 'photos'),
  ticket: byId('ticket', 'tickets'),
  incident: byId('incident', 'incidents'),
  parentId: byId('record', 'jobs', 'incidents', 'tickets', 'supply-lines', 'extras'),
};

/** The one of `rows` whose id starts as typed. */
export function findAmong(noun, typed, rows, describe) {
  const prefix = folded(typed);
  const matches = rows.filter(({ id }) => prefix && folded(id).startsWith(prefix));
  return onlyOne(noun, typed, matches, describe);
}
