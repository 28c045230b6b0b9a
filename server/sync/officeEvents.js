import { prepared } from '../db/queries.js';

export const addEvent = prepared((db, { companyId, userId, kind, jobId, record, refusal, at }) =>
  db.insertInto('office_events').values({ companyId, userId, kind, jobId, record, refusal, at }),
);

/**
 * `record` is what a worker made or changed, as it then stood. A step that was refused has its
 * `refusal`: `{step, code}`.
 */
export const eventOf = ({ companyId, userId, now }, kind, record, more) => ({
  companyId,
  userId,
  kind,
  jobId: more?.jobId ?? record.jobId ?? null,
  record: JSON.stringify(record),
  refusal: more?.refusal ? JSON.stringify(more.refusal) : null,
  at: now,
});

/** Tells the office what a worker did, if her transaction commits. */
export const tellOffice = (context, kind, record, more) =>
  addEvent(context.db, eventOf(context, kind, record, more));
