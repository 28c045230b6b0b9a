// A record is named by its id, the start of its id, or, where it has a name, any part of that.
import { ID } from '../../../rules/fields.js';

const CANDIDATES_SHOWN = 10;

const folded = (text) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim().replace(/\s+/g, ' ');

function onlyOne(noun, typed, matches, describe) {
  if (matches.length === 1) return matches[0];
  if (matches.length === 0) throw new Error(`No ${noun} matches "${typed.trim()}".`);
  const lines = matches.slice(0, CANDIDATES_SHOWN).map((it) => `\n  ${it.id}  ${describe(it)}`);
  const rest = matches.length > CANDIDATES_SHOWN ? '\n  and more' : '';
  throw new Error(`"${typed.trim()}" matches more than one ${noun}:${lines.join('')}${rest}`);
}

/** A whole name wins over part of one, and both over the start of an id, which "bea" could be. */
const byName =
  (noun, path, { name, keys = [], detail }) =>
  async (typed, office) => {
    const wanted = folded(typed);
    const rows = wanted ? await office.list(path) : [];
    const codesOf = (row) => ['id', ...keys].map((field) => folded(row[field]));
    const tests = [
      (row) => [folded(row[name]), ...codesOf(row)].includes(wanted),
      (row) => folded(row[name]).includes(wanted),
      (row) => codesOf(row).some((code) => code.startsWith(wanted)),
    ];
    const matches = tests.map((fits) => rows.filter(fits)).find((found) => found.length > 0);
    return onlyOne(noun, typed, matches ?? [], (row) => `${row[name]}  ${row[detail]}`);
  };

/** These lists are too long to fetch, so the server looks. */
const byId = (noun, collection) => async (typed, office) => {
  const prefix = typed.trim();
  const query = new URLSearchParams({ collection, prefix });
  const matches = ID.test(prefix) ? await office.api.get(`/office/lookup?${query}`) : [];
  return onlyOne(noun, typed, matches, ({ at, label, status }) =>
    [office.showTime(at), label, status].filter(Boolean).join('  '),
  );
};

export const FINDERS = {
  worker: byName('worker', '/office/workers', {
    name: 'displayName',
    keys: ['membershipId', 'email'],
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
};

export function findPayment(typed, { payments }, office) {
  const prefix = folded(typed);
  return onlyOne(
    'payment',
    typed,
    payments.filter(({ id }) => prefix && id.startsWith(prefix)),
    ({ paidAt, amountCents }) => `${office.showTime(paidAt)}  ${office.showMoney(amountCents)}`,
  );
}
