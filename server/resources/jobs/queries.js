import { sql } from 'kysely';
import { JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { later } from '../../time.js';
import { jsonList, prepared } from '../../db/queries.js';
import { found } from '../../http/refusal.js';
import { choice, instant, integer, maybe, record, string } from '../../http/shapes.js';
import { dayIsBlocked } from '../unavailability/queries.js';

export const jobShape = record({
  id: string,
  companyId: string,
  propertyId: string,
  propertyName: string,
  assigneeId: string,
  type: choice(JOB_TYPES),
  day: string,
  start: instant,
  end: instant,
  payCents: maybe(integer),
  status: choice(JOB_STATUSES),
  declineReason: maybe(string),
  startedAt: maybe(instant),
  completedAt: maybe(instant),
  offeredAt: instant,
  updatedAt: instant,
});

const FREE_TEXT = ['propertyName', 'declineReason'];

const jobFields = Object.entries(jobShape.properties).map(([name, { type, nullable }]) => ({
  name,
  value: sql.ref(`jobs.${name}`),
  isPlain: type === 'string' && !nullable && !FREE_TEXT.includes(name),
}));
const jobColumns = jobFields.map(({ name, value }) => value.as(name));

export const jobsOf = (db, companyId) =>
  db.selectFrom('jobs').select(jobColumns).where('jobs.companyId', '=', companyId);

export const inScheduleOrder = (jobs) =>
  jobs.orderBy('jobs.day').orderBy('jobs.start').orderBy('jobs.id');

const onDays = (db, by) =>
  jobsOf(db, by.companyId)
    .where('assigneeId', '=', by.userId)
    .where('day', '>=', by.from)
    .where('day', '<=', by.to);

export const herJobs = prepared(onDays);

/** The list that every phone asks for most. The database writes its JSON several times faster than we can. */
export const herJobsAsJson = prepared((db, by) =>
  jsonList(db, inScheduleOrder(onDays(db, by)), jobFields),
);

const byId = (db, by) => jobsOf(db, by.companyId).select('createdAt').where('jobs.id', '=', by.id);
const orNotFound = (query) => async (db, by) => found((await query(db, by))[0]);

export const companyJob = orNotFound(prepared(byId));

/** Also tells if its day is blocked, which saves most Accepts a statement. */
export const lockedForStep = orNotFound(
  prepared((db, by) => byId(db, by).select(dayIsBlocked).forUpdate()),
);
export const lockedJob = orNotFound(prepared((db, by) => byId(db, by).forUpdate()));

/** Her own job. Anyone else's does not exist. */
export async function ownJob(db, { companyId, userId, id }) {
  const job = await companyJob(db, { companyId, id });
  return found(job.assigneeId === userId && job);
}

/** A job that is or once was hers. What she sends about it is still heard. */
export async function requireOnceHers(db, job, userId) {
  if (job.assigneeId === userId) return;
  found(
    await db
      .selectFrom('former_assignees')
      .select('jobId')
      .where('jobId', '=', job.id)
      .where('userId', '=', userId)
      .executeTakeFirst(),
  );
}

/** Strictly after the job's version, even if the server's clock has stepped back. */
export const nextVersion = (job, now) => (now > job.updatedAt ? now : later(job.updatedAt, 1));

export const saveStatus = prepared(
  (db, { id, status, declineReason, startedAt, completedAt, updatedAt }) =>
    db
      .updateTable('jobs')
      .set({ status, declineReason, startedAt, completedAt, updatedAt })
      .where('id', '=', id),
);

export const addHistory = prepared(
  (db, { jobId, userId, status, outcome, declineReason, at, arrivedAt }) =>
    db
      .insertInto('job_history')
      .values({ jobId, userId, status, outcome, declineReason, at, arrivedAt }),
);

export const historyOf = (db, jobId) =>
  db.selectFrom('job_history').selectAll().where('jobId', '=', jobId).orderBy('position').execute();
