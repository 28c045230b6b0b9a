import { form, id, oneOf } from '../../../rules/fields.js';
import { byFields } from '../../../rules/order.js';
import { PARENT_TYPES, PHASES, photoForm } from '../../../rules/photos.js';
import { whereGiven } from '../../db/queries.js';
import { sendFile } from '../../files/store.js';
import { JPEG, takeUpload, uploading } from '../../files/upload.js';
import { viewerIn } from '../audiences.js';
import { paged, pageFields, rangeFields } from '../../http/lists.js';
import { found, Refusal, valid } from '../../http/refusal.js';
import { choice, image, instant, list, maybe, record, string } from '../../http/shapes.js';
import { billJob } from '../invoices/billing.js';
import { lockedMembership } from '../memberships/queries.js';
import { onHerJobs } from '../records/lists.js';
import { herTickets } from '../tickets/queries.js';
import { tapTime } from '../writes/tapTime.js';
import { ownParent, requireSight } from './parents.js';

const photoShape = record({
  id: string,
  companyId: string,
  userId: string,
  parentType: choice(PARENT_TYPES),
  parentId: string,
  area: maybe(string),
  phase: choice(PHASES),
  takenAt: instant,
  remoteUrl: string,
});

const photos = (db) => db.selectFrom('photos').selectAll('photos');
const photoById = (db, photoId) => photos(db).where('id', '=', photoId).executeTakeFirst();
const withUrl = ({ config }, photo) => ({
  ...photo,
  remoteUrl: `${config.publicUrl}/photos/${photo.id}`,
});

const filters = { parentType: oneOf(PARENT_TYPES), parentId: id(), jobId: id() };
const matching = (db, { parentType, parentId, jobId }) =>
  whereGiven(photos(db), { parentType, parentId, jobId });

async function savePhoto(context, { file, fields }) {
  const { db, userId, companyId, now } = context;
  const member = await lockedMembership(db, context);
  const sent = valid(photoForm, fields);
  const first = await photoById(db, sent.id);
  if (first?.userId === userId && first.companyId === companyId) return first;
  const { job, jobId } = await ownParent(context, sent);
  if (first) throw new Refusal('id_taken', { field: 'id' });

  const takenAt = tapTime(sent.takenAt, job?.createdAt, now);
  const photo = {
    ...sent,
    phase: sent.phase ?? 'proof',
    takenAt,
    companyId,
    userId,
    jobId,
    file,
    createdAt: now,
  };
  await db.insertInto('photos').values(photo).execute();
  if (job) await billJob({ ...context, ...member }, job);
  return { area: null, ...photo };
}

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
      return withUrl(context, await takeUpload(context, { accepted: JPEG, table: 'photos' }, save));
    },
  },
  {
    method: 'GET',
    path: '/photos',
    summary: 'The photos of her jobs on these days, and of her tickets',
    query: form({ ...filters, ...rangeFields }),
    reply: list(photoShape),
    async handle(context) {
      const { db, userId, query, maintenanceEnabled } = context;
      const rows = await onHerJobs(matching(db, query), 'photos', context)
        .where((it) => it.or([it('parentType', '!=', 'extra'), it('photos.userId', '=', userId)]))
        .execute();
      if (maintenanceEnabled) {
        const ticketIds = herTickets(context, query).select('tickets.id');
        rows.push(
          ...(await matching(db, query)
            .where('parentType', '=', 'ticket')
            .where('parentId', 'in', ticketIds)
            .execute()),
        );
      }
      return rows.sort(byFields('takenAt', 'id')).map((it) => withUrl(context, it));
    },
  },
];

export const viewer = [
  {
    method: 'GET',
    path: '/photos/:id',
    summary: 'A photo, for its office and for workers who can see its parent',
    reply: image,
    unmanaged: true,
    async handle(context) {
      const photo = found(await photoById(context.database.read, context.params.id));
      const member = await viewerIn(context, photo.companyId);
      if (member) await requireSight(member, photo);
      return sendFile(context, photo.file);
    },
  },
];

export const office = [
  {
    method: 'GET',
    path: '/office/photos',
    summary: 'List photos, newest first',
    query: form({ ...filters, ...pageFields }),
    reply: list(photoShape),
    async handle(context) {
      const { db, companyId, query } = context;
      const newest = matching(db, query)
        .where('companyId', '=', companyId)
        .orderBy('createdAt', 'desc')
        .orderBy('id');
      return (await paged(newest, query)).map((photo) => withUrl(context, photo));
    },
  },
];
