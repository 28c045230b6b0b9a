import { sql } from 'kysely';
import { JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { prepared } from '../../db/queries.js';
import { found } from '../../http/refusal.js';
import { choice, instant, integer, maybe, record, string } from '../../http/shapes.js';
import { visibleRows } from '../../sync/collections.js';

export const jobShape = record({
  id: string,
  companyId: string,
  propertyId: string,
  propertyName: string,
  address: string,
  assigneeId: string,
  type: choice(JOB_TYPES),
  day: string,
  lastDay: string,
  start: instant,
  end: instant,
  payCents: maybe(integer),
  status: choice(JOB_STATUSES),
  declineReason: maybe(string),
  releaseReason: maybe(string),
  startedAt: maybe(instant),
  completedAt: maybe(instant),
  completedBy: maybe(choice(['worker', 'office'])),
  offerId: string,
  offeredAt: instant,
  updatedAt: instant,
});

const LOOKED_UP = {
  propertyName: sql`(select name from properties where properties.id = jobs."propertyId")`,
  address: sql`(select address from offers where offers.id = jobs."offerId")`,
};

export const jobColumns = Object.keys(jobShape.properties).map(
  (name) => LOOKED_UP[name]?.as(name) ?? `jobs.${name}`,
);

export const jobsOf = (db, companyId) =>
  db.selectFrom('jobs').select(jobColumns).where('jobs.companyId', '=', companyId);

export const inScheduleOrder = (jobs) =>
  jobs.orderBy('jobs.day').orderBy('jobs.start').orderBy('jobs.id');

export const workerJobs = ({ db, userId, companyId }) =>
  jobsOf(db, companyId).where('jobs.assigneeId', '=', userId);

const findJob = prepared((db, by) =>
  jobsOf(db, by.companyId).select('jobs.createdAt').where('jobs.id', '=', by.id),
);

export const companyJob = async (db, by) => found((await findJob(db, by))[0]);

/** Her own job. Anyone else's does not exist. */
export async function ownJob(db, { companyId, userId, id }) {
  const job = await companyJob(db, { companyId, id });
  return found(job.assigneeId === userId && job);
}

// OLD
export const herJobs = workerJobs;
export const jobsFeed = {
  table: 'jobs',
  shape: jobShape,
  queries: (context, { from }) => [visibleRows(context, 'jobs', { from }).select(jobColumns)],
};
export { nextVersion } from '../../time.js';
