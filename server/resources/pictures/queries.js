import { randomUUID } from 'node:crypto';
import { JPEG_OR_PNG, takeUpload } from '../../files/upload.js';

// Pictures are the office's: the logo, house photos and the catalogue.

export const pictureUrl = ({ publicUrl }, id) => id && `${publicUrl}/pictures/${id}`;

/** Takes an uploaded picture. `attach` gets the transaction and the new id, and gives the reply. */
export const takePicture = (context, attach, propertyId = null) =>
  takeUpload(context, { accepted: JPEG_OR_PNG, table: 'pictures' }, async (db, { file }) => {
    const id = randomUUID();
    await db
      .insertInto('pictures')
      .values({ id, companyId: context.companyId, propertyId, file })
      .execute();
    return attach({ ...context, db }, id);
  });
