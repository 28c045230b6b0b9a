// Each cause is a query, so nothing is stored and a row goes when its cause does.
import { sql } from 'kysely';
import { dayOf, shiftDay } from '../../../rules/days.js';
import { OPEN_STATUSES } from '../../../rules/jobs.js';
import { isOnPhone } from '../../sync/delivery.js';
import { DAY, later, MINUTE } from '../../time.js';
import { jobHasProof } from '../proof/queries.js';
import { blocksOnJob } from '../unavailability/queries.js';

/** Rows are listed in this order: threats to a job that is still to be done, and then the rest. */
export const GROUPS = ['cover', 'report', 'bookkeeping'];
const [COVER, REPORT, BOOKKEEPING] = GROUPS.map((_, rank) => sql.lit(rank));

const START_ALLOWANCE = 15 * MINUTE;
/** Nobody did such a job and nothing is owed for it, but the office may want to book it anew. */
const PAST_DECLINE_DAYS = 7;

const NO_TEXT = sql`cast(null as text)`;
const NO_NUMBER = sql`cast(null as bigint)`;

const rowsIn = ({ db, companyId }, table) =>
  db.selectFrom(table).where(`${table}.companyId`, '=', companyId);

const withJobs = (context, table) =>
  rowsIn(context, table).innerJoin('jobs', 'jobs.id', `${table}.jobId`);

const withStatus = (context, ...statuses) =>
  rowsIn(context, 'jobs').where('jobs.status', 'in', statuses);

const crewIn = (context, state) =>
  rowsIn(context, 'memberships').select('memberships.userId').where('state', '=', state);

/** The databases do not know the company's time zone, so the days are compared here. */
async function doneTooEarly(context) {
  const { today, timeZone } = context;
  const begun = withStatus(context, 'in_progress', 'completed').where('day', '>=', today);
  const jobs = await begun.select(['id', 'day', 'startedAt', 'completedAt']).execute();
  const early = jobs.filter((job) => dayOf(job.startedAt ?? job.completedAt, timeZone) < job.day);
  return begun.where('id', 'in', ['', ...early.map(({ id }) => id)]);
}

/** The columns of a row about a record that a worker sent. */
const sentRecord = (table, rank) => ({
  rank,
  recordId: `${table}.id`,
  userId: `${table}.userId`,
  at: `${table}.createdAt`,
  reason: `${table}.description`,
});

/** Each gives its `rows`, and the columns that differ from those of a row about a job. */
export const CAUSES = {
  restored: (it) => ({
    rows: rowsIn(it, 'restore_reports').where('acknowledgedAt', 'is', null),
    ...sentRecord('restore_reports', COVER),
    reason: NO_TEXT,
    jobId: NO_TEXT,
    propertyId: NO_TEXT,
    lost: 'details',
  }),
  declined: (it) => ({
    rows: withStatus(it, 'declined').where('day', '>=', shiftDay(it.today, -PAST_DECLINE_DAYS)),
    reason: 'declineReason',
  }),
  release_requested: (it) => ({
    rows: withStatus(it, 'accepted')
      .where('releaseReason', 'is not', null)
      .where('lastDay', '>=', it.today),
    reason: 'releaseReason',
  }),
  overdue: (it) => ({
    rows: withStatus(it, 'pending').where('start', '<=', it.now),
    delivered: isOnPhone('jobs', 'jobs.assigneeId'),
  }),
  unanswered: (it) => ({
    rows: withStatus(it, 'pending')
      .where('start', '>', it.now)
      .where('start', '<=', later(it.now, DAY)),
    delivered: isOnPhone('jobs', 'jobs.assigneeId'),
  }),
  not_started: (it) => ({
    rows: withStatus(it, 'accepted').where('start', '<=', later(it.now, -START_ALLOWANCE)),
  }),
  wrong_day: async (it) => ({ rows: await doneTooEarly(it) }),
  change_unseen: (it) => ({
    rows: withJobs(it, 'notices')
      .innerJoin('offers as known', 'known.id', 'notices.offerId')
      .where('seenAt', 'is', null)
      // A corrected pay asks nothing of her.
      .where((row) => row('notices.status', '!=', 'completed').or('jobs.status', '!=', 'completed'))
      .where('notices.userId', 'in', crewIn(it, 'active'))
      .where((row) => row('jobs.end', '>', it.now).or('known.end', '>', it.now)),
    rank: COVER,
    userId: 'notices.userId',
    delivered: isOnPhone('notices', 'notices.userId'),
  }),
  worker_revoked: (it) => ({
    rows: withStatus(it, ...OPEN_STATUSES).where('assigneeId', 'in', crewIn(it, 'revoked')),
  }),
  day_blocked: (it) => ({
    rows: withStatus(it, 'pending')
      .where('lastDay', '>=', it.today)
      .where((row) => row.exists(blocksOnJob(it.db))),
    reason: blocksOnJob(it.db).orderBy('block.date').limit(1),
  }),
  incident: (it) => ({
    rows: rowsIn(it, 'incidents').where('acknowledgedAt', 'is', null),
    ...sentRecord('incidents', REPORT),
    jobId: 'jobId',
    propertyId: 'propertyId',
  }),
  urgent_ticket: (it) => ({
    rows: rowsIn(it, 'tickets').where('status', '=', 'open').where('priority', '=', 'urgent'),
    ...sentRecord('tickets', REPORT),
    userId: 'openedBy',
    reason: 'title',
    jobId: NO_TEXT,
    propertyId: 'propertyId',
  }),
  left_in_progress: (it) => ({
    rows: withStatus(it, 'in_progress').where('end', '<', it.now),
    rank: BOOKKEEPING,
  }),
  no_proof: (it) => ({
    rows: withJobs(it, 'unsettled_jobs').where(sql`not ${jobHasProof}`),
    rank: BOOKKEEPING,
  }),
  no_pay: (it) => ({
    rows: withJobs(it, 'unsettled_jobs').where('payCents', 'is', null),
    rank: BOOKKEEPING,
  }),
  extra_pending: (it) => ({
    rows: withJobs(it, 'extras').where('extras.status', '=', 'pending'),
    ...sentRecord('extras', BOOKKEEPING),
    amountCents: 'extras.amountCents',
  }),
};

/** A cause's rows, with the same columns as every other's. Once its day is over, a job is bookkeeping. */
export async function rowsOf(context, cause) {
  const { rows, ...own } = await CAUSES[cause](context);
  const columns = {
    cause: sql.lit(cause),
    rank: sql`case when jobs."lastDay" < ${context.today} then ${BOOKKEEPING} else ${COVER} end`,
    at: 'jobs.start',
    recordId: 'jobs.id',
    jobId: 'jobs.id',
    propertyId: 'jobs.propertyId',
    companyId: sql`cast(${context.companyId} as text)`,
    userId: 'jobs.assigneeId',
    reason: NO_TEXT,
    amountCents: NO_NUMBER,
    delivered: NO_NUMBER,
    lost: NO_TEXT,
    ...own,
  };
  const named = ([name, column]) =>
    (typeof column === 'string' ? sql.ref(column) : column).as(name);
  return rows.select(Object.entries(columns).map(named));
}
