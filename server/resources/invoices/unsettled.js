// Work that an invoice leaves out, because it has not been billed yet.
import { dayOf } from '../../../rules/days.js';
import { day, form, id } from '../../../rules/fields.js';
import { JOB_STATUSES, OPEN_STATUSES } from '../../../rules/jobs.js';
import { rowsWhere, whereGiven } from '../../db/queries.js';
import { paged, pageFields } from '../../http/lists.js';
import { choice, instant, integer, list, record, string } from '../../http/shapes.js';
import { workerName } from '../memberships/queries.js';

const about = { id: string, userId: string, workerName: string, day: string, propertyName: string };

export const unsettledShape = record({
  jobs: list(record({ ...about, start: instant, status: choice(JOB_STATUSES) })),
  extras: list(record({ ...about, jobId: string, description: string, amountCents: integer })),
});

/** A query, with no columns yet, for the jobs that are neither billed, declined nor cancelled. */
function unbilledJobs({ db, companyId }) {
  const open = rowsWhere(db, 'jobs', { companyId, status: OPEN_STATUSES }).select('id');
  const completed = rowsWhere(db, 'unsettled_jobs', { companyId }).select('jobId as id');
  return db.selectFrom('jobs').where('jobs.id', 'in', open.unionAll(completed));
}

const described = (rows, table, user) =>
  rows
    .innerJoin('properties', 'properties.id', 'jobs.propertyId')
    .selectAll(table)
    .select([`${table}.${user} as userId`, 'jobs.day', 'properties.name as propertyName'])
    .select(workerName(table, user).as('workerName'))
    .orderBy('jobs.start')
    .orderBy(`${table}.id`);

/** The unbilled jobs up to `lastDay` or else today, and the pending extras, of one worker or of all. */
export async function unsettledWork(context, { userId, lastDay, ...page }) {
  const { db, companyId, timeZone, now } = context;
  const until = lastDay ?? dayOf(now, timeZone);
  const jobs = whereGiven(unbilledJobs(context), { assigneeId: userId }).where('day', '<=', until);
  const extras = whereGiven(db.selectFrom('extras').innerJoin('jobs', 'jobs.id', 'jobId'), {
    'extras.companyId': companyId,
    'extras.status': 'pending',
    'extras.userId': userId,
  });
  return {
    jobs: await paged(described(jobs, 'jobs', 'assigneeId'), page),
    extras: await paged(described(extras, 'extras', 'userId'), page),
  };
}

export const unsettledRoute = {
  method: 'GET',
  path: '/office/unsettled',
  summary: 'The jobs up to a day that are not billed yet, and the pending extras',
  query: form({ lastDay: day(), userId: id(), ...pageFields }),
  reply: unsettledShape,
  handle: (context) => unsettledWork(context, context.query),
};
