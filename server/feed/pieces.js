// What a feed reply can hold, most needed first, as batches of pieces that the budget may cut anywhere.
// A piece names a `companyId` and may hold a feed `row`, a `record` or a `gone` id of a `collection`,
// a `day` that is now whole, or the `part` that it extends as far as `until`.
import { dayOf } from '../../rules/days.js';
import { COLLECTIONS } from '../../rules/feed.js';
import { statusIn } from '../sync/collections.js';
import { keysAfter, recordsById, recordsIn } from './records.js';

const BATCH = 100;
const PREVIEWED_OFFERS = 300;

function* inBatches(list) {
  for (let at = 0; at < list.length; at += BATCH) yield list.slice(at, at + BATCH);
}

const namesRecord = (row, viewers) => row.recordId !== null && viewers.has(row.companyId);

/** Each row, and with the first to name it, the record as she may now see it. */
export async function* changedPieces(viewers, rows) {
  const sent = new Set();
  for (const batch of inBatches(rows)) {
    const pieces = batch.map((row) => ({ row, companyId: row.companyId }));
    const lists = new Map();
    for (const piece of pieces) {
      const { companyId, collection, recordId } = piece.row;
      const list = `${companyId} ${collection}`;
      if (!namesRecord(piece.row, viewers) || sent.has(`${list} ${recordId}`)) continue;
      sent.add(`${list} ${recordId}`);
      lists.get(list)?.push(piece) ?? lists.set(list, [piece]);
    }
    await Promise.all(
      [...lists.values()].map(async (named) => {
        const { companyId, collection } = named[0].row;
        const ids = named.map(({ row }) => row.recordId);
        const records = await recordsById(viewers.get(companyId), collection, ids);
        named.forEach((piece, at) => {
          const record = records.get(ids[at]);
          Object.assign(piece, { collection }, record ? { record } : { gone: ids[at] });
        });
      }),
    );
    yield pieces;
  }
}

/** The lists that the phone asked for, each from where it had got to. */
export async function* partPieces(viewers, lists) {
  for (const part of lists) {
    const { companyId, collection, after } = part;
    const viewer = viewers.get(companyId);
    if (!viewer || !COLLECTIONS.includes(collection)) continue;
    const keys = await keysAfter(viewer, collection, after);
    if (keys.length === 0) yield [{ companyId, part }];
    for (const batch of inBatches(keys)) {
      const ids = batch.map(({ id }) => id);
      const records = await recordsById(viewer, collection, ids);
      yield batch.map((it) => ({
        companyId,
        part,
        record: records.get(it.id),
        until: it === keys.at(-1) ? undefined : it.key,
      }));
    }
  }
}

/** What she needs before anything else: today's jobs, her notices, and the offers to answer. */
export async function* previewPieces(viewers, now) {
  const sent = new Set();
  const once = (collection) => (record) =>
    record && !sent.has(record.id) && sent.add(record.id)
      ? { companyId: record.companyId, collection, record }
      : [];
  const properties = new Map();
  async function jobsOf(viewer, narrow) {
    const jobs = await recordsIn(viewer, 'jobs', { narrow });
    const ids = [...new Set(jobs.map(({ propertyId }) => propertyId))];
    for (const entry of await recordsById(viewer, 'properties', ids)) properties.set(...entry);
    return jobs;
  }
  const withProperty = (job) =>
    [once('jobs')(job), once('properties')(properties.get(job.propertyId))].flat();

  for (const viewer of viewers.values()) {
    const day = dayOf(now, viewer.timeZone);
    const today = await jobsOf(viewer, (jobs) =>
      jobs.where('jobs.day', '<=', day).where('jobs.lastDay', '>=', day),
    );
    yield [...today.flatMap(withProperty), { companyId: viewer.companyId, day }];
  }
  const offers = [];
  for (const viewer of viewers.values()) {
    yield (await recordsIn(viewer, 'notices')).flatMap(once('notices'));
    const soonest = (jobs) =>
      jobs
        .where(statusIn('jobs.status', ['pending']))
        .orderBy('jobs.day')
        .orderBy('jobs.start')
        .limit(PREVIEWED_OFFERS);
    offers.push(...(await jobsOf(viewer, soonest)));
  }
  offers.sort((one, other) => Date.parse(one.start) - Date.parse(other.start));
  yield* inBatches(offers.flatMap(withProperty));
}
