import { id, instant, required } from '../../../rules/fields.js';
import { found } from '../../http/refusal.js';
import { shaped } from '../../http/shapes.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { insertRow } from '../../sync/rows.js';
import { tapTime } from '../../time.js';
import { wasEverAssigned } from '../jobs/assignments.js';
import { companyJob } from '../jobs/queries.js';
import { companyRecord, pathOf, tableOf } from '../lists.js';
import { namePhotos } from '../proof/named.js';

/** What every new record brings besides its form: its own id, and the time of the tap. */
export const newRecordFields = { id: required(id()), at: instant() };

/**
 * The kind of write that adds a record to a job. It is taken even if the office has since cancelled
 * or reassigned the job, since she may have made it before she knew. `more` gives further columns,
 * `event` is what the office hears, and `announce(context, record, job)` may send a message.
 */
export const addingTo = (type, { summary, form, more, event, announce }) => ({
  method: 'POST',
  path: pathOf(type),
  summary,
  body: form.shape({ ...newRecordFields, jobId: required(id()) }),
  status: 201,
  reply: type.shape,
  async apply(context) {
    const { db, userId, companyId, now } = context;
    const { at, photoIds, ...fields } = context.body;
    const job = await companyJob(db, { companyId, id: fields.jobId });
    found(await wasEverAssigned(db, job, userId));
    const createdAt = tapTime(at, job.createdAt, now);
    await insertRow(context, tableOf(type), {
      ...fields,
      ...(await more(context, job, createdAt)),
      companyId,
      userId,
      createdAt,
    });
    await namePhotos(context, type.parentType, fields.id, photoIds);
    const added = await companyRecord(context, type, fields.id);
    announce?.(context, added, job);
    await tellOffice(context, event, shaped(type.shape, added));
    return added;
  },
});
