import { randomUUID } from 'node:crypto';
import { whereMatching } from '../../db/queries.js';
import { PICTURE, removeUnlessNamed, takeUpload } from '../../files/upload.js';
import { logFault } from '../../http/plumbing.js';
import { refuseUnknown } from '../../http/refusal.js';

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
      const { companyId } = context;
      await db
        .insertInto('pictures')
        .values({ id, companyId, propertyId, file, isClean: 1 })
        .execute();
      return attach({ ...context, db, droppedFiles }, id);
    }),
  );

export async function dropPictures({ db, droppedFiles }, where) {
  const rows = await whereMatching(db.deleteFrom('pictures'), where).returning('file').execute();
  droppedFiles.push(...rows.map(({ file }) => file));
}
