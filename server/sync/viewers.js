// Works out whose records a write changed, by asking collections.js before it and after it.
import { sql } from 'kysely';
import { windowsAt } from '../../rules/feed.js';
import { prepared } from '../db/queries.js';
import { memoized } from '../memoized.js';
import { COLLECTIONS, keptDays } from './collections.js';

/** Past this many changes to one collection, each worker is told to fetch her list again. */
const NAMED_ONE_BY_ONE = 300;

// A record's own row comes first, so that it reaches her ahead of what depends on it.
const LINKS = Object.entries(COLLECTIONS)
  .flatMap(([collection, { table, match = { [`${table}.id`]: 'id' }, rules }]) =>
    rules.flatMap(({ pairs, links = [] }) =>
      [{ table, match, isShown: true, isOwn: true }, ...links].map((link) => ({
        ...link,
        collection,
        pairs,
      })),
    ),
  )
  .sort((one, other) => Boolean(other.isOwn) - Boolean(one.isOwn));

export const LINKED_TABLES = LINKS.map(({ table }) => table);

/** The pairs of worker and record that match a row. `slots` hold its columns and the phone's windows. */
function pairsMatching(db, place, slots) {
  const link = LINKS[place];
  const { collection, match, isOwn } = link;
  // A change to a record itself is told however old the record is.
  const all = link.pairs(db, isOwn ? {} : keptDays(collection, slots));
  return Object.entries(match)
    .reduce((pairs, [theirs, its]) => pairs.where(theirs, '=', slots[its]), all)
    .select([
      sql.lit(place).as('link'),
      'viewerId as userId',
      `${COLLECTIONS[collection].table}.id as recordId`,
    ]);
}

/** One statement for the links at these places in `LINKS`. */
const statementFor = memoized((places) =>
  prepared((db, slots) =>
    places.map((at) => pairsMatching(db, at, slots)).reduce((all, one) => all.unionAll(one)),
  ),
);

/** The columns of each row that the links match on, with no repeats. */
function keysOf(links, rows) {
  const columns = links.flatMap(({ match }) => Object.values(match));
  const keys = rows.map((row) =>
    Object.fromEntries(columns.map((name) => [name, row[name] ?? null])),
  );
  return [...new Map(keys.map((key) => [JSON.stringify(key), key])).values()];
}

/** A record changed for her if it shows the row, or if she saw it on only one side of the write. */
function differences(before, after) {
  const records = new Map();
  for (const [side, pairs] of Object.entries({ before, after })) {
    for (const { link, userId, recordId } of pairs) {
      const { collection, isShown, isOwn } = LINKS[link];
      const key = `${userId} ${collection} ${recordId}`;
      if (!records.has(key)) records.set(key, { userId, collection, recordId, link, isOwn });
      records.get(key)[side] = true;
      records.get(key).isShown ||= isShown;
    }
  }
  return [...records.values()]
    .filter((it) => it.isShown || it.before !== it.after)
    .sort((one, other) => one.link - other.link);
}

function withoutLongLists(changes) {
  const counts = {};
  for (const { collection } of changes) counts[collection] = (counts[collection] ?? 0) + 1;
  return changes.map(({ userId, collection, recordId, isOwn }) => {
    const isNamed = isOwn || counts[collection] <= NAMED_ONE_BY_ONE;
    return { userId, collection, recordId: isNamed ? recordId : null };
  });
}

/**
 * Runs `write`, which turns each `[old row, new row]` of `versions` from the one into the other.
 * Gives its `result`, and its `changes` as `{userId, collection, recordId}`.
 */
export async function changesMadeBy(context, table, versions, write) {
  const differs = (name) => versions.some(([old, next]) => old[name] !== next[name]);
  const links = LINKS.filter(
    (link) => link.table === table && (link.columns?.some(differs) ?? true),
  );
  const keys = links.length > 0 ? keysOf(links, versions.flat()) : [];
  const windows = windowsAt(context.now);
  const statement = statementFor(links.map((link) => LINKS.indexOf(link)));
  const pairsFor = (key) => statement(context.db, { ...key, ...windows });
  const look = async () => (await Promise.all(keys.map(pairsFor))).flat();
  const before = await look();
  const result = await write();
  return { result, changes: withoutLongLists(differences(before, await look())) };
}
