import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isCommitted, JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { prepared } from '../../db/queries.js';
import { choice, instant, integer, maybe, record, shaped, string } from '../../http/shapes.js';
import { recordFor } from '../../sync/journal.js';
import { nextVersion } from '../jobs/queries.js';

const termsShape = record({
  status: choice(JOB_STATUSES),
  propertyName: string,
  type: choice(JOB_TYPES),
  day: string,
  start: instant,
  end: instant,
  payCents: maybe(integer),
});

export const noticeShape = record({
  id: string,
  companyId: string,
  jobId: string,
  kind: choice(['cancelled', 'reassigned', 'changed', 'reoffered', 'completed']),
  before: termsShape,
  after: maybe(termsShape),
  createdAt: instant,
  updatedAt: instant,
});

export const asNotice = (row) => ({
  ...row,
  before: JSON.parse(row.before),
  after: JSON.parse(row.after),
});

export const openNoticesOf = ({ db, userId, companyId }) =>
  db
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where('seenAt', 'is', null);

export const noticesFeed = {
  table: 'notices',
  shape: noticeShape,
  queries: (context) => [openNoticesOf(context)],
  present: (_, rows) => rows.map(asNotice),
};

/** A column for rows of `jobs`: its assignee's open notice, if any. */
export const openNoticeId = sql`(select id from notices
  where "jobId" = jobs.id and "userId" = jobs."assigneeId" and "seenAt" is null)`.as('noticeId');

const markSeen = prepared((db, { id, seenAt }) =>
  db.updateTable('notices').set({ seenAt }).where('id', '=', id),
);

/** The row stays, so that the office can tell that she saw it. */
export function endNotice(context, id) {
  recordFor(context, context.userId, 'notices', id);
  return markSeen(context.db, { id, seenAt: context.now });
}

const COMPARED = ['propertyId', 'type', 'start', 'end', 'payCents'];
const storedTerms = (job) => ({ ...shaped(termsShape, job), propertyId: job.propertyId });

function kindOf(agreed, job) {
  if (!job) return 'reassigned';
  if (job.status === 'cancelled' || job.status === 'completed') return job.status;
  const isSame = COMPARED.every((name) => agreed[name] === job[name]);
  return isSame && job.status === 'pending' ? 'reoffered' : 'changed';
}

/** She had said yes to it, or had said no and is now asked again. */
const callsForNotice = (had, has) =>
  had && (isCommitted(had) || (had.status === 'declined' && has?.status === 'pending'));

/**
 * Tells one worker of the office's change to a job. `had` and `has` are the job before and after it,
 * each only if it is then hers. The change folds into her open notice, if she has one. Gives whether
 * there is a notice.
 */
export async function giveNotice(context, { userId, had, has }) {
  const { db, companyId, now } = context;
  const jobId = (had ?? has).id;
  const last = await db
    .selectFrom('notices')
    .selectAll()
    .where('jobId', '=', jobId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  const open = last && !last.seenAt ? last : undefined;
  if (!open && !callsForNotice(had, has)) return false;

  const before = open?.before ?? JSON.stringify(storedTerms(had));
  const notice = {
    id: open?.id ?? randomUUID(),
    kind: kindOf(JSON.parse(before), has),
    before,
    after: has ? JSON.stringify(storedTerms(has)) : null,
    createdAt: open?.createdAt ?? now,
    updatedAt: open ? nextVersion(open, now) : now,
    seenAt: null,
  };
  await db
    .insertInto('notices')
    .values({ ...notice, companyId, jobId, userId })
    .onConflict((it) => it.columns(['jobId', 'userId']).doUpdateSet(notice))
    .execute();
  recordFor(context, userId, 'notices', notice.id, {
    keepPosition: (position) =>
      db.updateTable('notices').set({ position }).where('id', '=', notice.id).execute(),
  });
  return true;
}
