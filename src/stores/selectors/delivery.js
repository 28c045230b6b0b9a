import { hasTakenEffect, isWaiting } from '../../services/sync/outbox/items.js';
import { entryOf, isAnswerTo } from './entries.js';

const SENT = { standing: 'sent' };
const ANSWERED = ['accepted', 'declined', 'in_progress', 'completed'];

/** While the card is ahead of the office's copy, a step that the office has cannot speak for it. */
function lastWaiting(job, waiting, lists) {
  const confirmed = lists[job.companyId].jobs.confirmed.get(job.id);
  const isAhead = job.status !== confirmed?.status || job.releaseReason !== confirmed.releaseReason;
  return waiting.filter((item) => !(isAhead && hasTakenEffect(item, lists))).at(-1);
}

/**
 * Where her latest step on a job stands, or nothing if there is none to speak of. A refusal leaves
 * the card once the job has moved on past it, though its notice stays.
 */
export function deliveryOf(job, { items, lists }) {
  const steps = items.filter((item) => isAnswerTo(job.id, item));
  const last = lastWaiting(job, steps.filter(isWaiting), lists) ?? steps.at(-1);
  const seen = last?.refusal && (last.refusal.seen ?? last.payload.updatedAt);
  if (last && !(job.updatedAt > seen)) return entryOf(last, lists);
  return ANSWERED.includes(job.status) ? SENT : undefined;
}
