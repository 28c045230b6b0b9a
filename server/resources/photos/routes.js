import { sql } from 'kysely';
import { POSITION_HEADER } from '../../../rules/feed.js';
import { day, form, id, oneOf, required } from '../../../rules/fields.js';
import { PARENT_TYPES, photoForm } from '../../../rules/photos.js';
import { findRow } from '../../db/queries.js';
import { JPEG, takeUpload, uploading } from '../../files/upload.js';
import { rangeFields } from '../../http/lists.js';
import { boolean, record, string } from '../../http/shapes.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { forOffice, listRoute, NEWEST_FIRST, officeListRoute } from '../lists.js';
import { workerName } from '../memberships/queries.js';
import { forgetNamedPhoto } from '../proof/named.js';
import { isProof } from '../proof/queries.js';
import { PHOTOS, photoShape, withUrl } from './queries.js';
import { savePhoto } from './saving.js';

export { viewer } from './viewing.js';

const filters = { parentType: oneOf(PARENT_TYPES), parentId: id(), jobId: id() };

const placeOfPhoto =
  sql`(select name from properties where properties.id = coalesce(photos."propertyId",
  (select "propertyId" from incidents where incidents.id = photos."parentId" and photos."parentType" = 'incident'),
  (select "propertyId" from jobs where jobs.id = photos."jobId"),
  (select "propertyId" from tickets where tickets.id = photos."parentId")))`.as('propertyName');

const OFFICE_PHOTOS = forOffice(PHOTOS, {
  fields: { workerName: string, propertyName: string, isProof: boolean },
  columns: [
    workerName('photos').as('workerName'),
    placeOfPhoto,
    sql`exists (select 1 from jobs where ${isProof('photos')})`.as('isProof'),
  ],
  order: NEWEST_FIRST,
});

export const worker = [
  {
    method: 'POST',
    path: '/photos',
    summary: 'Upload a JPEG; the same id again gives the same answer',
    ...uploading(photoForm),
    status: 201,
    reply: photoShape,
    async handle(context) {
      const save = (db, upload) => savePhoto({ ...context, db }, upload);
      const { photo, cursor } = await takeUpload(
        context,
        { accepted: JPEG, table: 'photos' },
        save,
      );
      context.reply.header(POSITION_HEADER, cursor);
      return withUrl(context, photo);
    },
  },
  listRoute(PHOTOS, {
    summary: 'The photos of her jobs on these days, and of her tickets',
    query: { ...filters, ...rangeFields, ticketsFrom: day() },
  }),
];

export const writes = [
  {
    method: 'DELETE',
    path: '/photos/:id',
    summary: 'Say that a photo which she named will not come; one that has arrived stays',
    body: form({ parentId: required(id()) }),
    reply: record({ id: string }),
    async apply(context) {
      const { id } = context.params;
      const [parent] = await forgetNamedPhoto(context, context.body.parentId, id);
      if (parent && !(await findRow(context.db, 'photos', id))) {
        const jobId = parent.parentType === 'job' ? parent.parentId : null;
        await tellOffice(context, 'photo_discarded', { id, ...parent, jobId });
      }
      return { id };
    },
  },
];

export const office = [
  officeListRoute(OFFICE_PHOTOS, { summary: 'List photos, newest first', query: filters }),
];
