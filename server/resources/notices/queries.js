// A notice stores only the offer that she knew. What it says follows from that and from its job.
import { JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { describeNotice } from '../../../rules/notices.js';
import { findRows, groupedBy, rowsWhere } from '../../db/queries.js';
import {
  boolean,
  choice,
  extended,
  instant,
  integer,
  maybe,
  record,
  string,
} from '../../http/shapes.js';
import { isOnPhone } from '../../sync/delivery.js';
import { workerName } from '../memberships/queries.js';

const termsShape = record({
  offerId: string,
  status: choice(JOB_STATUSES),
  propertyId: string,
  propertyName: string,
  address: string,
  type: choice(JOB_TYPES),
  day: string,
  start: instant,
  end: instant,
  payCents: maybe(integer),
});

/** The API's `kind` for each headline. It is `changed` for any other. */
const KINDS = {
  cancelled: 'cancelled',
  reassigned: 'reassigned',
  completed: 'completed',
  reoffered: 'reoffered',
  reopened: 'reoffered',
  releaseRefused: 'release_refused',
};

const noticeShape = record({
  id: string,
  companyId: string,
  jobId: string,
  kind: choice([...new Set(Object.values(KINDS)), 'changed']),
  before: extended(termsShape, { offeredAt: instant }),
  after: maybe(extended(termsShape, { releaseReason: maybe(string), completedBy: maybe(string) })),
  releaseRefusal: maybe(string),
  createdAt: instant,
  updatedAt: instant,
});

const offerTerms = (db) =>
  db
    .selectFrom('offers')
    .innerJoin('properties', 'properties.id', 'offers.propertyId')
    .selectAll('offers')
    .select(['offers.id as offerId', 'offers.createdAt as offeredAt', 'name as propertyName']);

export const termsOfOffer = (db, id) =>
  offerTerms(db).where('offers.id', '=', id).executeTakeFirst();

function kindOf({ before, after, releaseRefusal }) {
  // Only a notice that has ended can be left with no difference: she accepted the same terms again.
  const { kind = releaseRefusal ? 'releaseRefused' : 'reoffered' } =
    describeNotice({ known: before, job: after, releaseRefusal }) ?? {};
  return KINDS[kind] ?? 'changed';
}

/** Gives rows of `notices` their `before`, `after` and `kind`. */
async function presentNotices({ db }, rows) {
  const jobIds = [...new Set(rows.map(({ jobId }) => jobId))];
  const offersOf = await groupedBy(offerTerms(db), 'jobId', jobIds);
  const jobWithId = await groupedBy(db.selectFrom('jobs').selectAll(), 'id', jobIds);
  return rows.map((row) => {
    const [job] = jobWithId(row.jobId);
    const termsOf = ({ offerId }) => offersOf(job.id).find(({ id }) => id === offerId);
    const notice = {
      ...row,
      before: { ...termsOf(row), status: row.status },
      after: job.assigneeId === row.userId ? { ...termsOf(job), ...job } : null,
    };
    return { ...notice, kind: kindOf(notice) };
  });
}

export const NOTICES = {
  collection: 'notices',
  shape: noticeShape,
  order: ['notices.createdAt', 'notices.id'],
  present: presentNotices,
};

/** The notices of these jobs, as a function from a job's id and a worker's to the notice's kind. */
export async function noticeKindsOf(db, jobIds) {
  const notices = await presentNotices({ db }, await findRows(db, 'notices', { jobId: jobIds }));
  return (jobId, userId) => notices.find((it) => it.jobId === jobId && it.userId === userId)?.kind;
}

export const noticeStateShape = record({
  userId: string,
  workerName: string,
  kind: string,
  updatedAt: instant,
  delivered: boolean,
  seenAt: maybe(instant),
});

/** Each worker's latest notice about a job, for the office. */
export async function noticesAbout(context, jobId) {
  const rows = await rowsWhere(context.db, 'notices', { jobId })
    .selectAll()
    .select(workerName('notices').as('workerName'))
    .select(isOnPhone('notices', 'notices.userId').as('delivered'))
    .orderBy('updatedAt')
    .execute();
  return presentNotices(context, rows);
}
