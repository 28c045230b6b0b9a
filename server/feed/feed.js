// One reply of the change feed, with records. docs/feed.md describes it.
import { COLLECTIONS, digestOf, packPart, windowsAt } from '../../rules/feed.js';
import { prepared } from '../db/queries.js';
import { activeMembershipsOf, shownMembership } from '../resources/memberships/queries.js';
import { jsonWithin } from './budget.js';
import { recordsIn } from './records.js';
import { messageOf } from './messages.js';
import { changedPieces, partPieces, previewPieces } from './pieces.js';

const ROWS_A_REPLY = 2000;

const rowsBetween = prepared((db, by) =>
  db
    .selectFrom('changes')
    .select(['position', 'stampBefore', 'companyId', 'collection', 'recordId'])
    .select(['kind', 'title', 'day', 'opens'])
    .where('userId', '=', by.userId)
    .where('position', '>', by.after)
    .where('position', '<=', by.until)
    .orderBy('position'),
);

/** The rows after her cursor, each with the `stamp` that follows it. Nothing if some have expired. */
async function rowsAfter(db, userId, after, end) {
  if (after === end.position) return [];
  // One row more than is sent, since each row's stamp is kept on the next.
  const until = Math.min(end.position, after + ROWS_A_REPLY + 1);
  const rows = await rowsBetween(db, { userId, after, until });
  if (rows.length !== until - after) return undefined;
  rows.forEach((row, at) => (row.stamp = rows[at + 1]?.stampBefore ?? end.stamp));
  return rows.slice(0, ROWS_A_REPLY);
}

async function digestsOf(viewers) {
  const digests = {};
  for (const [companyId, viewer] of viewers) {
    digests[companyId] = {};
    for (const collection of COLLECTIONS) {
      digests[companyId][collection] = digestOf(await recordsIn(viewer, collection));
    }
  }
  return digests;
}

/** The entry for `key`, which `make` makes the first time. */
const entryOf = (map, key, make) => map.get(key) ?? map.set(key, make()).get(key);

function addPiece({ changes, days, parts }, piece) {
  const { companyId, collection, record, gone, day, part, until } = piece;
  if (part) {
    const entry = entryOf(parts, part, () => ({ ...part, records: [] }));
    if (record) entry.records.push(record);
    entry.until = until;
  } else if (collection) {
    const entry = entryOf(changes, `${companyId} ${collection}`, () => ({ companyId, collection }));
    if (record) (entry.records ??= []).push(record);
    else (entry.gone ??= []).push(gone);
  } else if (day) {
    days.push({ companyId, day });
  }
}

const unlessEmpty = (entries) => {
  const list = [...entries.values()];
  return list.length > 0 ? list : undefined;
};

/** `opening` is the reply before any piece, and `memberships` goes into it when one has changed. */
function replyOf(opening, { viewers, memberships }, pieces) {
  const reply = { ...opening, messages: [] };
  const found = { changes: new Map(), days: [], parts: new Map() };
  const stale = new Map();
  for (const piece of pieces) {
    addPiece(found, piece);
    const { row } = piece;
    if (!row) continue;
    const { companyId, collection } = row;
    Object.assign(reply, { cursor: row.position, stamp: row.stamp });
    if (collection === 'memberships') reply.memberships = memberships;
    else if (!viewers.has(companyId)) continue;
    else if (!row.recordId) stale.set(`${companyId} ${collection}`, { companyId, collection });
    if (row.kind) reply.messages.push(messageOf(row));
  }
  return Object.assign(reply, {
    changes: unlessEmpty(found.changes),
    days: unlessEmpty(found.days),
    stale: unlessEmpty(stale),
    parts: unlessEmpty(found.parts)?.map(packPart),
  });
}

/** `feedJson` as a task for the readers. */
export const FEED_JSON = { module: import.meta.url, name: 'feedJson' };

/**
 * The reply's JSON. `end` is where her feed ended before this was called, so no record is older.
 * `cursor` is the phone's `{position, stamp}` if the server knows it; without one she starts again.
 */
export async function feedJson({ db, config, userId, now, end, cursor, ...asked }) {
  const { isRestored, fill, size, withDigests } = asked;
  const windows = windowsAt(now);
  const [active, rows] = await Promise.all([
    activeMembershipsOf(db, userId),
    cursor && rowsAfter(db, userId, cursor.position, end),
  ]);
  const viewers = new Map(active.map((it) => [it.companyId, { db, config, windows, ...it }]));
  const memberships = active.map((membership) => shownMembership(config, membership, now));
  const { position, stamp } = rows ? cursor : end;
  const opening = {
    cursor: position,
    stamp,
    head: end.cursor,
    from: windows.from,
    reset: rows ? undefined : true,
    restored: isRestored || undefined,
    memberships: !rows || withDigests ? memberships : undefined,
    digests: rows && withDigests ? await digestsOf(viewers) : undefined,
  };
  async function* batches() {
    if (!rows) return yield* previewPieces(viewers, now);
    yield* changedPieces(viewers, rows);
    yield* partPieces(viewers, fill);
  }
  return jsonWithin(size, batches(), (pieces) =>
    replyOf(opening, { viewers, memberships }, pieces),
  );
}
