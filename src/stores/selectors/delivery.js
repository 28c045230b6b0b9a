import { hasTakenEffect, isWaiting } from '../../services/sync/outbox/items.js';
import { entryOf, isAnswerTo } from './entries.js';

const SENT = { state: 'sent' };

/** The job has the status that one of her own steps gave it. */
export const isAnswered = ({ status, completedBy }) =>
  ['accepted', 'declined', 'in_progress', 'completed'].includes(status) && completedBy !== 'office';

/** While the card shows more than the office has, the steps that the office does have are skipped. */
function lastWaiting(job, waiting, lists) {
  const confirmed = lists[job.companyId].jobs.confirmed.get(job.id);
  const isAhead = job.status !== confirmed?.status || job.releaseReason !== confirmed.releaseReason;
  return waiting.filter((item) => !(isAhead && hasTakenEffect(item, lists))).at(-1);
}

/**
 * Whether the office has her latest step on a job, or nothing if she has taken none. A refusal
 * leaves the card once the job has changed again, though its notice stays.
 */
export function deliveryOf(job, { items, lists }) {
  const steps = items.filter((item) => isAnswerTo(job.id, item));
  const last = lastWaiting(job, steps.filter(isWaiting), lists) ?? steps.at(-1);
  const refusedVersion = last?.refusal && (last.refusal.seen ?? last.payload.updatedAt);
  if (last && !(job.updatedAt > refusedVersion)) return entryOf(last, lists);
  return isAnswered(job) ? SENT : undefined;
}

/** The reason that she gave with a refused `action` on this job, so that she need not type it again. */
export const refusedReasonOf = (job, action, { items }) =>
  items
    .filter((item) => !isWaiting(item) && isAnswerTo(job.id, item))
    .map((item) => entryOf(item))
    .findLast((entry) => entry.action === action)?.text;
