import { sql } from 'kysely';

/** Notes the photos that a write named, so that the office can tell which are still to come. */
export async function namePhotos(db, parentType, parentId, photoIds) {
  if (!photoIds?.length) return;
  await db
    .insertInto('named_photos')
    .values([...new Set(photoIds)].map((photoId) => ({ parentType, parentId, photoId })))
    .execute();
}

/** The column `photosToCome` for the rows of `table`. */
export const photosToCome = (table, parentType) =>
  sql`(select count(*) from named_photos as named
    where named."parentId" = ${sql.ref(`${table}.id`)} and named."parentType" = ${sql.lit(parentType)}
    and not exists (select 1 from photos
      where photos.id = named."photoId" and photos."parentId" = named."parentId"))`.as(
    'photosToCome',
  );

export const proofHasArrived = async (db, jobId) =>
  Boolean(
    await db
      .selectFrom('photos')
      .select('id')
      .where('parentId', '=', jobId)
      .where('parentType', '=', 'job')
      .where('phase', '=', 'proof')
      .limit(1)
      .executeTakeFirst(),
  );
