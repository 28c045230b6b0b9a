import { form, text } from './fields.js';
import { isCommitted, touchesDay } from './jobs.js';

export const blockForm = form({ reason: text({ max: 300 }) });

/** Why she cannot block this day, as an error code. A job that she has not answered does not stop her. */
export function blockProblem(date, { today, jobs }) {
  if (date < today) return 'day_in_past';
  return jobs.some((job) => touchesDay(job, date) && isCommitted(job)) ? 'day_has_jobs' : undefined;
}
