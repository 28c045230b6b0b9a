// When a notice begins and ends. A worker has at most one about a job.
import { randomUUID } from 'node:crypto';
import { describeNotice } from '../../../rules/notices.js';
import { findRow } from '../../db/queries.js';
import { deleteRows, insertRow, updateRows } from '../../sync/rows.js';
import { nextVersion } from '../../time.js';
import { termsOfOffer } from './queries.js';

const openNotice = (db, jobId, userId) => findRow(db, 'notices', { jobId, userId, seenAt: null });

/** Whether a notice that holds this offer and status would tell her anything about `job`. */
async function hasNews(db, { offerId, status, releaseRefusal }, job) {
  const known = { ...(await termsOfOffer(db, offerId)), status };
  return Boolean(describeNotice({ known, job, releaseRefusal }));
}

/** Replaces her last notice about the job with this one, if it has news. Gives whether it has. */
async function replaceNotice(context, { jobId, userId }, notice, job) {
  const { db, companyId, now } = context;
  await deleteRows(context, 'notices', { jobId, userId });
  if (!notice || !(await hasNews(db, notice, job))) return false;
  const row = { ...notice, id: randomUUID(), companyId, jobId, userId };
  await insertRow(context, 'notices', { ...row, createdAt: now, updatedAt: now });
  return true;
}

/** The row stays, so that the office can tell that she saw it. */
export const endNotice = (context, where) =>
  updateRows(context, 'notices', where, { seenAt: context.now });

/** An offer that she has not taken can change or go without a notice, unless it comes back or is completed. */
function callsForNotice(had, has) {
  if (had?.status === 'pending') return has?.status === 'completed';
  if (had?.status === 'declined') return has?.status === 'pending';
  return Boolean(had);
}

/**
 * Follows the office's change to a job for one worker. `had` and `has` are the job before and after,
 * each null unless it is then hers. Gives whether she now has a notice.
 */
export async function noticeOfficeChange(context, { userId, had, has, releaseRefusal }) {
  const { db, now } = context;
  const jobId = (had ?? has).id;
  const open = await openNotice(db, jobId, userId);
  const values = { releaseRefusal: releaseRefusal ?? open?.releaseRefusal ?? null };
  if (open && (await hasNews(db, { ...open, ...values }, has))) {
    await updateRows(context, 'notices', open.id, { ...values, updatedAt: nextVersion(open, now) });
    return true;
  }
  const notice = !open &&
    callsForNotice(had, has) && { ...values, offerId: had.offerId, status: had.status };
  return replaceNotice(context, { jobId, userId }, notice, has);
}

/** Her Accept or Decline ends her notice. */
export const noticeAnswer = (context, job) =>
  endNotice(context, { jobId: job.id, userId: context.userId, seenAt: null });

/** If she answered an earlier offer than the job's own, she has not seen what has changed since. */
export async function noticeNewerOffer(context, job, offerId) {
  const about = { jobId: job.id, userId: context.userId };
  if (offerId !== job.offerId)
    await replaceNotice(context, about, { offerId, status: job.status }, job);
}

/** Her later steps leave an unread change in front of her, and answer a refused release. */
export async function noticeStep(context, job) {
  const { db, userId } = context;
  const open = await openNotice(db, job.id, userId);
  if (!open) return;
  const values = { status: job.status, releaseRefusal: null };
  if (await hasNews(db, { ...open, ...values }, job))
    await updateRows(context, 'notices', open.id, values);
  else await endNotice(context, open.id);
}
