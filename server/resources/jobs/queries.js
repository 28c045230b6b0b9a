import { JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { lookedUp, prepared } from '../../db/queries.js';
import { found, Refusal } from '../../http/refusal.js';
import { choice, instant, integer, maybe, record, string } from '../../http/shapes.js';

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
  propertyName: lookedUp('properties', 'name', 'jobs.propertyId').as('propertyName'),
  address: lookedUp('offers', 'address', 'jobs.offerId').as('address'),
};
const jobColumns = Object.keys(jobShape.properties).map((it) => LOOKED_UP[it] ?? `jobs.${it}`);

export const JOBS = {
  collection: 'jobs',
  shape: jobShape,
  columns: () => Object.values(LOOKED_UP),
  order: ['jobs.day', 'jobs.start', 'jobs.id'],
};

export const jobsOf = (db, companyId) =>
  db.selectFrom('jobs').select(jobColumns).where('jobs.companyId', '=', companyId);

const findJob = prepared((db, by) =>
  jobsOf(db, by.companyId).select('jobs.createdAt').where('jobs.id', '=', by.id),
);

export const companyJob = async (db, by) => found((await findJob(db, by))[0]);

/** The job that the `jobId` in an office's request names. */
export async function referencedJob({ db, companyId }, id) {
  const [job] = await findJob(db, { companyId, id });
  if (!job) throw new Refusal('unknown_reference', { field: 'jobId' });
  return job;
}
