// Format 1 kept each list as pages of days. Its outbox, photo queue and door codes need no change.
import { COPIES_PREFIX, membershipsKey } from './keys.js';
import { listRecords, shardOf } from './listRecords.js';
import { entriesUnder, jsonRecord, parsed } from './records.js';
import { offsetsByPhoneRules } from './upgradeOffsets.js';

const OLD_KEY = /^[^/]+\/(list\/|cursor$)/;

/** The fields that records have gained, as near as the phone can tell until it has synced. */
const NEW_FIELDS = {
  jobs: (job) => ({ lastDay: job.day, releaseReason: null }),
  notes: (_, job) => ({ propertyId: job?.propertyId, day: job?.day }),
  photos: (_, job) => ({ jobId: job?.id, propertyId: job?.propertyId }),
};

function listsIn(pages) {
  const lists = new Map();
  for (const { companyId, collection, rows, from, partial } of pages) {
    const name = `${companyId}/${collection}`;
    if (!lists.has(name))
      lists.set(name, { companyId, collection, records: new Map(), progress: { after: '' } });
    const { records, progress } = lists.get(name);
    if (!partial) progress.isKnown = true;
    if (from && !(progress.from < from)) progress.from = from;
    // A job could be in two pages just after a move.
    for (const row of rows)
      if (!(records.get(row.id)?.updatedAt > row.updatedAt)) records.set(row.id, row);
  }
  return lists;
}

async function saveAnew(storage, userId, pages) {
  const lists = listsIn(pages);
  const disk = listRecords(storage, userId);
  const jobsOf = (companyId) => lists.get(`${companyId}/jobs`)?.records ?? new Map();
  const withOffsets = (it) => ({
    ...it,
    utcOffsets: offsetsByPhoneRules(it.timeZone, [...jobsOf(it.companyId).values()]),
  });
  for (const list of lists.values()) {
    const { companyId, collection, records } = list;
    if (collection === 'memberships') {
      await jsonRecord(storage, membershipsKey(userId)).save(
        [...records.values()].map(withOffsets),
      );
      continue;
    }
    const jobs = jobsOf(companyId);
    for (const record of records.values())
      Object.assign(
        record,
        NEW_FIELDS[collection]?.(record, jobs.get(record.jobId ?? record.parentId)),
      );
    await disk.saveShards(
      list,
      new Set([...records.values()].map((it) => shardOf(collection, it))),
    );
    await disk.saveProgress(list);
  }
}

/** The old keys go last, so that an upgrade which is cut short starts over with nothing lost. */
export async function upgradeFromFormat1(storage, recordFormat) {
  const old = (await entriesUnder(storage, COPIES_PREFIX)).filter(([key]) => OLD_KEY.test(key));
  const removeOld = () => storage.multiRemove(old.map(([key]) => COPIES_PREFIX + key));
  const userIdIn = ([key]) => key.split('/')[0];

  async function saveAll() {
    for (const userId of new Set(old.map(userIdIn))) {
      const pages = old.filter((it) => userIdIn(it) === userId).map(([, text]) => parsed(text));
      await saveAnew(
        storage,
        userId,
        pages.filter((page) => Array.isArray(page?.rows)),
      );
    }
  }

  try {
    await saveAll();
    await recordFormat();
  } catch {
    // There is no room for both forms. What still does not fit is fetched again.
    await removeOld();
    await saveAll().catch(() => {});
    await recordFormat();
  }
  await removeOld();
}
