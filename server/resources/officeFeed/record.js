import { prepared } from '../../db/queries.js';

const addEvent = prepared((db, { companyId, userId, kind, jobId, record, refusal, at }) =>
  db.insertInto('office_events').values({ companyId, userId, kind, jobId, record, refusal, at }),
);

/**
 * Tells the office what a worker did, if her transaction commits. `record` is what she made or
 * changed, as it then stood. A step that was refused has its `refusal`: `{step, code}`.
 */
export function tellOffice({ db, companyId, userId, now }, kind, record, more) {
  return addEvent(db, {
    companyId,
    userId,
    kind,
    jobId: more?.jobId ?? record.jobId ?? null,
    record: JSON.stringify(record),
    refusal: more?.refusal ? JSON.stringify(more.refusal) : null,
    at: now,
  });
}
