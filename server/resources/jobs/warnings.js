import { shiftDay } from '../../../rules/days.js';
import { isCommitted } from '../../../rules/jobs.js';
import { DAY } from '../../time.js';
import { blockWarnings } from '../unavailability/queries.js';
import { herJobs, inScheduleOrder } from './queries.js';

const OVERLAPS_NAMED = 5;
/** A job that began longer ago than this was warned about for its own length. */
const LOOK_BACK_DAYS = 92;

async function overlapWarnings({ db, companyId }, job) {
  const others = herJobs({ db, companyId, userId: job.assigneeId })
    .where('day', '>=', shiftDay(job.day, -LOOK_BACK_DAYS))
    .where('day', '<=', job.lastDay)
    .where('start', '<', job.end)
    .where('end', '>', job.start)
    .where('status', 'not in', ['declined', 'cancelled'])
    .where('jobs.id', '!=', job.id);
  return (await inScheduleOrder(others).limit(OVERLAPS_NAMED).execute()).map((other) => ({
    code: 'overlap',
    message: `It overlaps her ${other.status.replace('_', ' ')} job at ${other.propertyName} (${other.id}).`,
  }));
}

/** What looks like a slip in a job that the office has just offered or changed. It is saved all the same. */
export async function warningsFor(context, job) {
  const isOpen = job.status === 'pending' || isCommitted(job);
  const slips = [
    job.status === 'pending' && job.start < context.now && ['in_past', 'It starts in the past.'],
    isOpen &&
      Date.parse(job.end) - Date.parse(job.start) > DAY && ['over_a_day', 'It lasts over a day.'],
    job.payCents == null && ['no_pay', 'It has no pay.'],
  ];
  return [
    ...(isOpen ? await blockWarnings(context, job) : []),
    ...(isOpen ? await overlapWarnings(context, job) : []),
    ...slips.filter(Boolean).map(([code, message]) => ({ code, message })),
  ];
}
