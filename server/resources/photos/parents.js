import { found } from '../../http/refusal.js';
import { companyJob, lockedJob, requireOnceHers } from '../jobs/queries.js';
import { herTicket } from '../tickets/queries.js';

const RECORD_TABLES = { incident: 'incidents', supply: 'supply_lines', extra: 'extras' };

/** The `job` or `jobId` of a parent that she may add photos to. Any other parent does not exist. */
export async function ownParent(context, { parentType, parentId: id }) {
  const { db, userId, companyId } = context;
  if (parentType === 'ticket') return herTicket(context, id).then(() => ({ jobId: null }));
  if (parentType === 'job') {
    // Locked, so that the photo and Complete cannot each miss the other and leave the job unpaid.
    const job = await lockedJob(db, { companyId, id });
    await requireOnceHers(db, job, userId);
    return { job, jobId: id };
  }
  return found(
    await db
      .selectFrom(RECORD_TABLES[parentType])
      .select('jobId')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .where('companyId', '=', companyId)
      .executeTakeFirst(),
  );
}

/** She sees her own photos, and those of a job or a ticket that she sees. Extra pay is private. */
export async function requireSight(context, photo) {
  if (photo.userId === context.userId) return;
  if (photo.parentType === 'ticket') return void (await herTicket(context, photo.parentId));
  const job = await companyJob(context.db, { companyId: photo.companyId, id: photo.jobId });
  found(photo.parentType !== 'extra' && job.assigneeId === context.userId);
}
