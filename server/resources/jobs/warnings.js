import { shiftDay } from '../../../rules/days.js';
import { isOpen } from '../../../rules/jobs.js';
import { rowsWhere } from '../../db/queries.js';
import { DAY } from '../../time.js';
import { workerName } from '../memberships/queries.js';
import { jobsOf } from './queries.js';

const OVERLAPS_NAMED = 5;
/** Jobs that began longer ago are not searched for overlaps. One so long has its own warning. */
const LOOK_BACK_DAYS = 92;

/** The company's other jobs that take up some of the same time. */
export const jobsDuring = ({ db, companyId }, job) =>
  jobsOf(db, companyId)
    .select(workerName('jobs', 'assigneeId').as('assigneeName'))
    .where('jobs.day', '>=', shiftDay(job.day, -LOOK_BACK_DAYS))
    .where('jobs.day', '<=', job.lastDay)
    .where('jobs.start', '<', job.end)
    .where('jobs.end', '>', job.start)
    .where('jobs.status', 'not in', ['declined', 'cancelled'])
    .where('jobs.id', '!=', job.id)
    .orderBy('jobs.day')
    .orderBy('jobs.start')
    .orderBy('jobs.id');

/** A warning, with its worker's `userId`, for each block on a day that the job touches. */
export async function blocksDuring({ db, companyId }, job) {
  const blocks = await rowsWhere(db, 'unavailability', { companyId })
    .selectAll()
    .where((it) => it.between('date', job.day, job.lastDay))
    .orderBy('date')
    .execute();
  return blocks.map(({ userId, date, reason }) => ({
    userId,
    code: 'day_blocked',
    message: `She has blocked ${date}${reason ? `: ${reason}` : '.'}`,
  }));
}

export const clashWarning = ({ id, status, propertyName }) => ({
  code: 'overlap',
  message: `It overlaps her ${status.replace('_', ' ')} job at ${propertyName} (${id}).`,
});

const sharedPropertyWarning = ({ id, assigneeName, propertyName }) => ({
  code: 'property_overlap',
  message: `${assigneeName} is also booked at ${propertyName} at that time (${id}).`,
});

async function bookingWarnings(context, job) {
  const others = jobsDuring(context, job).limit(OVERLAPS_NAMED);
  const own = await others.where('jobs.assigneeId', '=', job.assigneeId).execute();
  const colleagues = await others
    .where('jobs.propertyId', '=', job.propertyId)
    .where('jobs.assigneeId', '!=', job.assigneeId)
    .execute();
  return [
    ...(await blocksDuring(context, job)).filter(({ userId }) => userId === job.assigneeId),
    ...own.map(clashWarning),
    ...colleagues.map(sharedPropertyWarning),
  ];
}

/** What looks like a slip in a job that the office has just offered or changed. It is saved all the same. */
export async function warningsFor(context, job) {
  const slips = [
    job.status === 'pending' && job.start < context.now && ['in_past', 'It starts in the past.'],
    isOpen(job) &&
      Date.parse(job.end) - Date.parse(job.start) > DAY && ['over_a_day', 'It lasts over a day.'],
    job.payCents == null && ['no_pay', 'It has no pay.'],
  ];
  return [
    ...(isOpen(job) ? await bookingWarnings(context, job) : []),
    ...slips.filter(Boolean).map(([code, message]) => ({ code, message })),
  ];
}
