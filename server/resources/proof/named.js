// A write can name photos that are still on her phone.
import { sql } from 'kysely';
import { whereMatching } from '../../db/queries.js';

/** Notes the photos that her write named, so that the office can tell which are still to come. */
export async function namePhotos({ db, userId }, parentType, parentId, photoIds) {
  if (!photoIds?.length) return;
  await db
    .insertInto('named_photos')
    .values([...new Set(photoIds)].map((photoId) => ({ parentType, parentId, photoId, userId })))
    .execute();
}

export const forgetNamedPhotos = (db, parentId) =>
  db.deleteFrom('named_photos').where('parentId', '=', parentId).execute();

/** Gives the record that had named the photo. The parent is asked for because it has the index. */
export const forgetNamedPhoto = ({ db, userId }, parentId, photoId) =>
  whereMatching(db.deleteFrom('named_photos'), { parentId, photoId, userId })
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
