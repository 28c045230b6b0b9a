import { Refusal } from '../../http/refusal.js';
import { jobsOf } from './queries.js';

/** The job that the `jobId` in an office's request names. */
export async function referencedJob({ db, companyId }, id) {
  const job = await jobsOf(db, companyId).where('jobs.id', '=', id).executeTakeFirst();
  if (!job) throw new Refusal('unknown_reference', { field: 'jobId' });
  return job;
}
