import { JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { prepared } from '../../db/queries.js';
import { found } from '../../http/refusal.js';
import { choice, instant, integer, maybe, record, string } from '../../http/shapes.js';
import { later } from '../../time.js';
import { lockWorkers } from '../memberships/queries.js';

export const jobShape = record({
  id: string,
  companyId: string,
  propertyId: string,
  propertyName: string,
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
  offeredAt: instant,
  updatedAt: instant,
});

const jobColumns = Object.keys(jobShape.properties).map((name) =>
  name === 'propertyName'
    ? (it) =>
        it
          .selectFrom('properties')
          .select('name')
          .whereRef('properties.id', '=', 'jobs.propertyId')
          .as(name)
    : `jobs.${name}`,
);

export const jobsOf = (db, companyId) =>
  db.selectFrom('jobs').select(jobColumns).where('jobs.companyId', '=', companyId);

export const inScheduleOrder = (jobs) =>
  jobs.orderBy('jobs.day').orderBy('jobs.start').orderBy('jobs.id');

export const herJobs = ({ db, userId, companyId }) =>
  jobsOf(db, companyId).where('jobs.assigneeId', '=', userId);

export const herJobsBetween = prepared((db, { userId, companyId, from, to }) =>
  inScheduleOrder(
    herJobs({ db, userId, companyId }).where('day', '>=', from).where('day', '<=', to),
  ),
);

export const jobsFeed = {
  table: 'jobs',
  shape: jobShape,
  queries: (context, { from }) => [herJobs(context).where('jobs.day', '>=', from)],
};

export const jobById = (db, by) =>
  jobsOf(db, by.companyId).select('jobs.createdAt').where('jobs.id', '=', by.id);

const findJob = prepared(jobById);
export const companyJob = async (db, by) => found((await findJob(db, by))[0]);

/**
 * A job, for the office to change. Its assignee's membership is what locks it, as in her own writes.
 * Office edits queue first, so that the assignee is still the same once that lock is held.
 */
export async function lockedJob(context, id, nextAssigneeId) {
  const { db, companyId } = context;
  const [, { assigneeId }] = await Promise.all([
    db.lock(`edit:${companyId}:${id}`),
    companyJob(db, { companyId, id }),
  ]);
  await lockWorkers(context, [assigneeId, nextAssigneeId ?? assigneeId]);
  return companyJob(db, { companyId, id });
}

/** Her own job. Anyone else's does not exist. */
export async function ownJob(db, { companyId, userId, id }) {
  const job = await companyJob(db, { companyId, id });
  return found(job.assigneeId === userId && job);
}

/** Strictly after the record's version, even if the server's clock has stepped back. */
export const nextVersion = (job, now) => (now > job.updatedAt ? now : later(job.updatedAt, 1));

export const saveStatus = prepared(
  (db, { id, status, declineReason, releaseReason, startedAt, completedAt, updatedAt }) =>
    db
      .updateTable('jobs')
      .set({ status, declineReason, releaseReason, startedAt, completedAt, updatedAt })
      .where('id', '=', id),
);

export const addHistory = prepared(
  (db, { jobId, userId, status, outcome, declineReason, at, arrivedAt }) =>
    db
      .insertInto('job_history')
      .values({ jobId, userId, status, outcome, declineReason, at, arrivedAt }),
);
