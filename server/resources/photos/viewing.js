import { findRow } from '../../db/queries.js';
import { imageQuery, sendPhoto, sendPicture } from '../../files/send.js';
import { found } from '../../http/refusal.js';
import { image } from '../../http/shapes.js';
import { canSee } from '../../sync/collections.js';
import { activeMembershipsOf } from '../memberships/queries.js';

/**
 * Serves a file of a company to its office, and to those of its workers whom `allows(member, row)`.
 * Anyone else gets 404, since a 403 would make the app drop a company.
 */
const fileRoute = (table, { summary, allows, send }) => ({
  method: 'GET',
  path: `/${table}/:id`,
  summary,
  query: imageQuery,
  reply: image,
  unmanaged: true,
  async handle(context) {
    const { database, userId, params } = context;
    const db = database.read;
    const row = found(await findRow(db, table, params.id));
    const callers = userId ? await activeMembershipsOf(db, userId) : [context];
    const { companyId } = found(callers.find((it) => it.companyId === row.companyId));
    if (userId) found(await allows({ db, userId, companyId }, row));
    return send(context, row);
  },
});

export const viewer = [
  fileRoute('photos', {
    summary: 'A photo, for its office and for workers who can see its parent',
    allows: (member, photo) => photo.userId === member.userId || canSee(member, 'photos', photo.id),
    send: (context, photo) => sendPhoto(context, photo.file),
  }),
  fileRoute('pictures', {
    summary: 'A logo, a catalogue picture, or a house photo of one of her properties',
    allows: (member, { propertyId }) => !propertyId || canSee(member, 'properties', propertyId),
    send: sendPicture,
  }),
];
