import { sql } from 'kysely';

/** Notes the photos that her write named, so that the office can tell which are still to come. */
export async function namePhotos({ db, userId }, parentType, parentId, photoIds) {
  if (!photoIds?.length) return;
  await db
    .insertInto('named_photos')
    .values([...new Set(photoIds)].map((photoId) => ({ parentType, parentId, photoId, userId })))
    .execute();
}

/** Gives the record that had named it. It goes by the parent, since an index of random photo ids makes each Complete slow to commit. */
export const forgetNamedPhoto = ({ db, userId }, parentId, photoId) =>
  db
    .deleteFrom('named_photos')
    .where('parentId', '=', parentId)
    .where('photoId', '=', photoId)
    .where('userId', '=', userId)
    .returning(['parentType', 'parentId'])
    .execute();

/** The column `photosToCome` for the rows of `table`. */
export const photosToCome = (table, parentType) =>
  sql`(select count(*) from named_photos as named
    where named."parentId" = ${sql.ref(`${table}.id`)} and named."parentType" = ${sql.lit(parentType)}
    and not exists (select 1 from photos
      where photos.id = named."photoId" and photos."parentId" = named."parentId"))`.as(
    'photosToCome',
  );

/** `isProofOf` in SQL, for rows of `jobs`. */
export const jobHasProof = sql`exists (select 1 from photos as proof
  where proof."parentId" = jobs.id and proof."parentType" = 'job' and proof.phase = 'proof'
  and proof."userId" = jobs."assigneeId" and proof."propertyId" = jobs."propertyId")`;

export const proofHasArrived = async (db, jobId) =>
  Boolean(
    await db
      .selectFrom('jobs')
      .select('id')
      .where('id', '=', jobId)
      .where(jobHasProof)
      .executeTakeFirst(),
  );

/** A photo still on her phone lets her complete the job. One that has arrived counts only as proof. */
export async function hasProofOrToCome(db, job, photoIds) {
  if (await proofHasArrived(db, job.id)) return true;
  if (!photoIds?.length) return false;
  const arrived = await db.selectFrom('photos').select('id').where('id', 'in', photoIds).execute();
  return arrived.length < new Set(photoIds).size;
}
