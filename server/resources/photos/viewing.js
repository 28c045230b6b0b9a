import { imageQuery, sendPhoto } from '../../files/send.js';
import { found } from '../../http/refusal.js';
import { image } from '../../http/shapes.js';
import { viewerIn } from '../audiences.js';
import { companyJob } from '../jobs/queries.js';
import { herTicket } from '../tickets/queries.js';
import { photoById } from './queries.js';

/** She sees her own photos, and those of a job or a ticket that she sees. Extra pay is private. */
async function requireSight(context, photo) {
  if (photo.userId === context.userId) return;
  if (photo.parentType === 'ticket') return void (await herTicket(context, photo.parentId));
  const job = await companyJob(context.db, { companyId: photo.companyId, id: photo.jobId });
  found(photo.parentType !== 'extra' && job.assigneeId === context.userId);
}

export const viewer = [
  {
    method: 'GET',
    path: '/photos/:id',
    summary: 'A photo, for its office and for workers who can see its parent',
    query: imageQuery,
    reply: image,
    unmanaged: true,
    async handle(context) {
      const photo = found(await photoById(context.database.read, context.params.id));
      const member = await viewerIn(context, photo.companyId);
      if (member) await requireSight(member, photo);
      return sendPhoto(context, photo.file);
    },
  },
];
