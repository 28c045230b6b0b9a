import { isWaiting } from './items.js';

const ANSWERED = ['accepted', 'declined', 'in_progress', 'completed'];

/** Her steps by the job that they are for. */
export function stepsByJob(items) {
  const steps = new Map();
  for (const item of items) {
    if (item.kind === 'step')
      steps.set(item.payload.jobId, [...(steps.get(item.payload.jobId) ?? []), item]);
  }
  return steps;
}

/**
 * Where her latest step on a job stands: `waiting` or `refused` with its `item`, `sent`, or nothing
 * if there is none to speak of. A refusal leaves the card once the job has moved on past it, though
 * its notice stays.
 */
export function deliveryOf(job, steps = []) {
  const waiting = steps.filter(isWaiting);
  if (waiting.length > 0) return { state: 'waiting', item: waiting.at(-1) };
  const refused = steps.at(-1);
  if (refused && job.updatedAt <= (refused.refusal.seen ?? refused.payload.updatedAt)) {
    return { state: 'refused', item: refused };
  }
  return ANSWERED.includes(job.status) ? { state: 'sent' } : undefined;
}
