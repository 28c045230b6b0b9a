import { recordFor } from '../../sync/journal.js';
import { giveNotice } from '../notices/queries.js';
import { keepAssignment } from './assignments.js';
import { recordDependents } from './dependents.js';

/** `had` and `has` are the job before and after, each only if it is then hers. */
function messageKind(had, has) {
  if (!had) return 'job_assigned';
  if (!has) return 'job_reassigned';
  if (has.status === 'cancelled') return 'job_cancelled';
  if (had.status === 'completed') return 'pay_changed';
  const isRaise = has.offeredAt === had.offeredAt && has.status === had.status;
  return isRaise ? 'job_raised' : 'job_changed';
}

async function tellWorker(context, userId, before, after) {
  const [had, has] = [before, after].map((job) => (job?.assigneeId === userId ? job : undefined));
  const hasNotice = Boolean(before) && (await giveNotice(context, { userId, had, has }));
  const { propertyName: title, day } = has ?? had;
  // Losing a job that she declined is no news to her.
  const isNews = hasNotice || had?.status !== 'declined';
  const isOffer = has && has.offeredAt !== had?.offeredAt;
  recordFor(context, userId, 'jobs', after.id, {
    message: isNews && {
      kind: messageKind(had, has),
      title,
      day,
      opens: hasNotice ? 'notices' : null,
    },
    keepPosition:
      isOffer &&
      ((offerPosition) =>
        context.db.updateTable('jobs').set({ offerPosition }).where('id', '=', after.id).execute()),
  });
}

/**
 * Follows any change that the office has saved to a job, from the whole job before and after it:
 * notices, messages and the feed. A new job has no `before`. The caller holds `lockedJob`'s locks.
 */
export async function recordOfficeChange(context, before, after) {
  if (before) await keepAssignment(context.db, before, after);
  const userIds = new Set([before?.assigneeId ?? after.assigneeId, after.assigneeId]);
  for (const userId of userIds) await tellWorker(context, userId, before, after);
  recordDependents(context, before, after);
}
