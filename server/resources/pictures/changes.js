import { randomUUID } from 'node:crypto';
import { PICTURE, removeUnlessNamed, takeUpload } from '../../files/upload.js';
import { logFault } from '../../http/plumbing.js';
import { found, refuseUnknown } from '../../http/refusal.js';

/** Gives `transact` the list that `dropPictures` fills, and removes those files after the commit. */
async function removingDropped(context, transact) {
  const droppedFiles = [];
  const result = await transact(droppedFiles);
  // The change is made whatever happens here, and `prune` finds a file that is left.
  for (const file of droppedFiles)
    await removeUnlessNamed(context, 'pictures', file).catch((error) =>
      logFault(context.request, error),
    );
  return result;
}

/** Runs `work` in a transaction that may drop pictures, for an `unmanaged` route. */
export const changePictures = (context, work) =>
  removingDropped(context, (droppedFiles) =>
    context.database.write((db) => work({ ...context, db, droppedFiles })),
  );

/** The same for an uploaded picture. `attach` also gets the new id, and gives the reply. */
export const takePicture = (context, attach, propertyId = null) =>
  removingDropped(context, (droppedFiles) =>
    takeUpload(context, { accepted: PICTURE, table: 'pictures' }, async (db, { file, fields }) => {
      refuseUnknown(undefined, fields);
      const id = randomUUID();
      await db
        .insertInto('pictures')
        .values({ id, companyId: context.companyId, propertyId, file, isClean: 1 })
        .execute();
      return attach({ ...context, db, droppedFiles }, id);
    }),
  );

export async function dropPictures({ db, droppedFiles }, column, value) {
  const rows = await db
    .deleteFrom('pictures')
    .where(column, '=', value)
    .returning('file')
    .execute();
  droppedFiles.push(...rows.map(({ file }) => file));
}

/** Drops the one picture of a record, which `query` selects as `pictureId`, before it gets another or none. */
export async function dropPictureOf(context, recordId, query) {
  const { pictureId } = found(await query.where('id', '=', recordId).executeTakeFirst());
  if (pictureId) await dropPictures(context, 'id', pictureId);
}
