import { sql } from 'kysely';
import { findRows, rowsWhere } from '../../db/queries.js';

/** `isProofOf` in SQL, for rows of `jobs` and of `photos` under this name. */
export const isProof = (photos) => {
  const photo = sql.table(photos);
  return sql`(${photo}."parentId" = jobs.id and ${photo}."parentType" = 'job'
    and ${photo}.phase = 'proof' and jobs."offerId" like ${photo}."offerId" || '%')`;
};

/** For rows of `jobs`: a proof photo has arrived, or the office has given its word. */
export const jobHasProof = sql`(jobs."completionReason" is not null
  or exists (select 1 from photos as proof where ${isProof('proof')}))`;

export const hasProof = async (db, jobId) =>
  Boolean(await rowsWhere(db, 'jobs', jobId).select('id').where(jobHasProof).executeTakeFirst());

/** A photo still on her phone lets her complete the job. One that has arrived counts only as proof. */
export async function hasProofOrToCome(db, job, photoIds) {
  if (await hasProof(db, job.id)) return true;
  if (!photoIds?.length) return false;
  const arrived = await findRows(db, 'photos', { id: photoIds });
  return arrived.length < new Set(photoIds).size;
}
