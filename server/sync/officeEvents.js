import { prepared } from '../db/queries.js';

const addEvent = prepared((db, event) => db.insertInto('office_events').values(event));

/**
 * Tells the office what a worker did, if her write commits. `record` is what she made or changed, as
 * it then stood. A step that was refused has its `refusal`: `{step, code}`.
 */
export const tellOffice = ({ db, companyId, userId, now }, kind, record, { jobId, refusal } = {}) =>
  addEvent(db, {
    companyId,
    userId,
    kind,
    jobId: jobId ?? record.jobId ?? null,
    record: JSON.stringify(record),
    refusal: refusal ? JSON.stringify(refusal) : null,
    at: now,
  });
