// A phone that finds the server restored from a backup reports what it knew and the server has lost.
import {
  check,
  field,
  form,
  id,
  instant,
  listOf,
  matching,
  oneOf,
  required,
  text,
  wholeNumber,
} from '../../../rules/fields.js';
import { JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { RESTORED_JOBS_MAX, RESTORED_LISTS } from '../../../rules/restores.js';
import { found } from '../../http/refusal.js';
import { record, shapeOf, string } from '../../http/shapes.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { updateRows } from '../../sync/rows.js';

/** A field that holds an object with these fields. */
function nested(fields) {
  const inner = form(fields);
  return field(shapeOf(inner), {
    read: (value) => check(inner, value).value ?? value,
    fault: (value) => check(inner, value).problems?.[0],
  });
}

const jobState = nested({
  status: required(oneOf(JOB_STATUSES)),
  propertyName: required(text({ max: 300 })),
  start: required(instant()),
  end: required(instant()),
  type: required(oneOf(JOB_TYPES)),
  payCents: wholeNumber(0, Number.MAX_SAFE_INTEGER),
  releaseReason: text({ max: 300 }),
});

const lostJob = nested({ jobId: required(id()), had: jobState, now: jobState });

const lostRecords = nested({
  // `oneOf` would lower its case.
  collection: required(matching(RegExp(`^(${RESTORED_LISTS.join('|')})$`), 'the name of a list')),
  count: required(wholeNumber(1, Number.MAX_SAFE_INTEGER)),
});

export const writes = [
  {
    method: 'POST',
    path: '/restore-reports',
    summary: 'Report that the server has gone back to a backup, and what this phone knew',
    body: form({
      id: required(id()),
      jobs: required(listOf(lostJob, RESTORED_JOBS_MAX)),
      missing: required(listOf(lostRecords, RESTORED_LISTS.length)),
    }),
    status: 201,
    reply: record({ id: string }),
    async apply(context) {
      const { db, companyId, userId, now, body } = context;
      const details = JSON.stringify({ jobs: body.jobs, missing: body.missing });
      const added = await db
        .insertInto('restore_reports')
        .values({ id: body.id, companyId, userId, details, createdAt: now })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (added) await tellOffice(context, 'restored', body);
      return body;
    },
  },
];

export const office = [
  {
    method: 'POST',
    path: '/office/restore-reports/:id/acknowledge',
    summary: 'Take a phone’s report of a restore off the attention list',
    reply: record({ id: string }),
    async handle(context) {
      const { companyId, params, now } = context;
      const where = { id: params.id, companyId };
      return found(
        (await updateRows(context, 'restore_reports', where, { acknowledgedAt: now }))[0],
      );
    },
  },
];
