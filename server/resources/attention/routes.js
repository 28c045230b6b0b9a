import { sql } from 'kysely';
import { form } from '../../../rules/fields.js';
import { paged, pageFields } from '../../http/lists.js';
import {
  boolean,
  choice,
  instant,
  integer,
  list,
  maybe,
  record,
  string,
} from '../../http/shapes.js';
import { DAY, later } from '../../time.js';
import { noticeReceived, offerReceived } from '../../sync/positions.js';
import { jobsOf } from '../jobs/queries.js';
import { workerName } from '../memberships/queries.js';
import { jobHasProof, photosToCome } from '../photos/named.js';

const NO_TEXT = sql`cast(null as text)`;
const NO_NUMBER = sql`cast(null as bigint)`;

const withStatus = ({ db, companyId }, ...statuses) =>
  db
    .selectFrom('jobs')
    .where('jobs.companyId', '=', companyId)
    .where('jobs.status', 'in', statuses);

const crewIn = ({ db, companyId }, state) =>
  db
    .selectFrom('memberships')
    .select('memberships.userId')
    .where('memberships.companyId', '=', companyId)
    .where('state', '=', state);

const unsettled = ({ db, companyId }) =>
  db
    .selectFrom('unsettled_jobs')
    .innerJoin('jobs', 'jobs.id', 'unsettled_jobs.jobId')
    .where('unsettled_jobs.companyId', '=', companyId);

const herBlocks = ({ db }) =>
  db
    .selectFrom('unavailability as block')
    .select('block.reason')
    .whereRef('block.userId', '=', 'jobs.assigneeId')
    .whereRef('block.companyId', '=', 'jobs.companyId')
    .whereRef('block.date', '>=', 'jobs.day')
    .whereRef('block.date', '<=', 'jobs.lastDay');

/** Each cause is a query over `jobs`, and what its rows add. Nothing is stored, so a row goes with its cause. */
const CAUSES = {
  declined: (it) => ({ jobs: withStatus(it, 'declined'), reason: sql.ref('declineReason') }),
  release_requested: (it) => ({
    jobs: withStatus(it, 'accepted').where('releaseReason', 'is not', null),
    reason: sql.ref('releaseReason'),
  }),
  overdue: (it) => ({
    jobs: withStatus(it, 'pending').where('start', '<=', it.now),
    delivered: offerReceived,
  }),
  unanswered: (it) => ({
    jobs: withStatus(it, 'pending')
      .where('start', '>', it.now)
      .where('start', '<=', later(it.now, DAY)),
    delivered: offerReceived,
  }),
  change_unseen: (it) => ({
    jobs: it.db
      .selectFrom('notices')
      .innerJoin('jobs', 'jobs.id', 'notices.jobId')
      .where('notices.companyId', '=', it.companyId)
      .where('seenAt', 'is', null)
      .where('notices.userId', 'in', crewIn(it, 'active')),
    userId: 'notices.userId',
    delivered: noticeReceived,
    noticeKind: sql.ref('notices.kind'),
  }),
  left_in_progress: (it) => ({ jobs: withStatus(it, 'in_progress').where('end', '<', it.now) }),
  no_proof: (it) => ({ jobs: unsettled(it).where(sql`not ${jobHasProof}`) }),
  no_pay: (it) => ({ jobs: unsettled(it).where('payCents', 'is', null) }),
  worker_revoked: (it) => ({
    jobs: withStatus(it, 'pending', 'accepted', 'in_progress').where(
      'assigneeId',
      'in',
      crewIn(it, 'revoked'),
    ),
  }),
  day_blocked: (it) => ({
    jobs: withStatus(it, 'pending').where((row) => row.exists(herBlocks(it))),
    reason: herBlocks(it).orderBy('block.date').limit(1),
  }),
};

function rowsOf(context, cause) {
  const { jobs, userId = 'jobs.assigneeId', ...more } = CAUSES[cause](context);
  const { reason = NO_TEXT, noticeKind = NO_TEXT, delivered = NO_NUMBER } = more;
  return jobs.select([
    sql.lit(cause).as('cause'),
    'jobs.id as jobId',
    'jobs.companyId',
    'jobs.start',
    `${userId} as userId`,
    reason.as('reason'),
    noticeKind.as('noticeKind'),
    delivered.as('delivered'),
  ]);
}

async function needingAttention(context) {
  const { db, companyId, query } = context;
  const all = Object.keys(CAUSES)
    .map((cause) => rowsOf(context, cause))
    .reduce((union, rows) => union.unionAll(rows));
  const soonest = db
    .selectFrom(all.as('causes'))
    .selectAll()
    .select(workerName('causes', 'userId').as('workerName'));
  const rows = await paged(
    soonest.orderBy('start').orderBy('jobId').orderBy('cause').orderBy('userId'),
    query,
  );
  if (rows.length === 0) return [];
  const jobs = await jobsOf(db, companyId)
    .select(photosToCome('jobs', 'job'))
    .where(
      'jobs.id',
      'in',
      rows.map(({ jobId }) => jobId),
    )
    .execute();
  const byId = new Map(jobs.map((job) => [job.id, job]));
  return rows.map((row) => ({ ...byId.get(row.jobId), ...row }));
}

export const office = [
  {
    method: 'GET',
    path: '/office/attention',
    summary: 'What needs a decision now, soonest first; a job has a row for each cause',
    query: form(pageFields),
    reply: list(
      record({
        cause: choice(Object.keys(CAUSES)),
        jobId: string,
        start: instant,
        end: instant,
        status: string,
        propertyName: string,
        userId: string,
        workerName: string,
        reason: maybe(string),
        noticeKind: maybe(string),
        delivered: maybe(boolean),
        photosToCome: integer,
      }),
    ),
    handle: needingAttention,
  },
];
