import { id, instant, required } from '../../../rules/fields.js';
import { Refusal } from '../../http/refusal.js';
import { shaped } from '../../http/shapes.js';
import { requireOnceHers } from '../jobs/assignments.js';
import { companyJob } from '../jobs/queries.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { namePhotos } from '../photos/named.js';
import { tapTime } from '../../sync/tapTime.js';
import { shownRecord } from './lists.js';

/** What every new record brings besides its form: its own id, and the time of the tap. */
export const newRecordFields = { id: required(id()), at: instant() };

export async function insertNew(db, table, values) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto(table)
    .values(values)
    .onConflict((it) => it.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) throw new Refusal('id_taken', { field: 'id' });
}

/**
 * The kind of write that adds a record to a job. It is taken even if the office has since cancelled
 * or reassigned the job, since she may have made it before she knew. `more` gives further columns,
 * `event` is what the office hears, and `recordChange(context, record, job)` tells the feed.
 */
export const addingTo = (type, { summary, form, more, event, recordChange }) => ({
  method: 'POST',
  path: type.path,
  summary,
  body: form.shape({ ...newRecordFields, jobId: required(id()) }),
  status: 201,
  reply: type.shape,
  async apply(context) {
    const { db, userId, companyId, now } = context;
    const { at, photoIds, ...fields } = context.body;
    const job = await companyJob(db, { companyId, id: fields.jobId });
    await requireOnceHers(db, job, userId);
    const createdAt = tapTime(at, job.createdAt, now);
    await insertNew(db, type.table, {
      ...fields,
      ...(await more(context, job, createdAt)),
      companyId,
      userId,
      createdAt,
    });
    await namePhotos(context, type.parentType, fields.id, photoIds);
    const added = await shownRecord(context, type, fields.id);
    recordChange(context, added, job);
    await tellOffice(context, event, shaped(type.shape, added));
    return added;
  },
});
