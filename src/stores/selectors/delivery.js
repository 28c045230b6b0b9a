import { isWaiting } from '../../services/sync/outbox/items.js';
import { entryOf, isAnswerTo } from './entries.js';

const SENT = { standing: 'sent' };
const ANSWERED = ['accepted', 'declined', 'in_progress', 'completed'];

/**
 * Where her latest step on a job stands, or nothing if there is none to speak of. A refusal leaves
 * the card once the job has moved on past it, though its notice stays.
 */
export function deliveryOf(job, { items, lists }) {
  const steps = items.filter((item) => isAnswerTo(job.id, item));
  const last = steps.filter(isWaiting).at(-1) ?? steps.at(-1);
  const seen = last?.refusal && (last.refusal.seen ?? last.payload.updatedAt);
  if (last && !(job.updatedAt > seen)) return entryOf(last, lists);
  return ANSWERED.includes(job.status) ? SENT : undefined;
}
