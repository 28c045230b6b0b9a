import { dayOf } from '../../../rules/days.js';
import { form } from '../../../rules/fields.js';
import { findRow, groupedBy } from '../../db/queries.js';
import { paged, pageFields } from '../../http/lists.js';
import { found } from '../../http/refusal.js';
import * as shape from '../../http/shapes.js';
import { updateRows } from '../../sync/rows.js';
import { workerName } from '../memberships/queries.js';
import { noticeKindsOf } from '../notices/queries.js';
import { photosToCome } from '../proof/named.js';
import { candidatesRoute } from './candidates.js';
import { CAUSES, GROUPS, rowsOf } from './causes.js';

const { boolean, choice, instant, integer, list, maybe, record, string } = shape;

const rowShape = record({
  cause: choice(Object.keys(CAUSES)),
  group: choice(GROUPS),
  at: instant,
  recordId: string,
  jobId: maybe(string),
  start: instant,
  end: instant,
  status: string,
  propertyName: maybe(string),
  userId: string,
  workerName: string,
  reason: maybe(string),
  amountCents: maybe(integer),
  noticeKind: maybe(string),
  delivered: maybe(boolean),
  photosToCome: integer,
  // For `restored`: the `jobs` and `missing` of her phone's report.
  lost: shape.anything,
});

async function pageOfRows(context) {
  const { db, query, now, timeZone } = context;
  const dated = { ...context, today: dayOf(now, timeZone) };
  const causes = await Promise.all(Object.keys(CAUSES).map((cause) => rowsOf(dated, cause)));
  const rows = db
    .selectFrom(causes.reduce((union, rows) => union.unionAll(rows)).as('causes'))
    .leftJoin('properties', 'properties.id', 'causes.propertyId')
    .selectAll('causes')
    .select(['properties.name as propertyName', workerName('causes').as('workerName')]);
  const order = ['rank', 'at', 'recordId', 'cause', 'userId'];
  const sorted = order.reduce((all, column) => all.orderBy(`causes.${column}`), rows);
  return paged(sorted, query);
}

async function needingAttention(context) {
  const { db } = context;
  const rows = await pageOfRows(context);
  if (rows.length === 0) return [];
  const jobIds = rows.map(({ jobId }) => jobId);
  const jobs = db.selectFrom('jobs').select(['id', 'start', 'end', 'status']);
  const jobWithId = await groupedBy(jobs.select(photosToCome('jobs', 'job')), 'id', jobIds);
  const noticeKind = await noticeKindsOf(db, jobIds);
  return rows.map((row) => ({
    ...jobWithId(row.jobId)[0],
    ...row,
    lost: JSON.parse(row.lost),
    group: GROUPS[row.rank],
    noticeKind: row.cause === 'change_unseen' ? noticeKind(row.jobId, row.userId) : null,
  }));
}

async function acknowledgeIncident(context) {
  const { db, companyId, params, now } = context;
  const incident = found(await findRow(db, 'incidents', { id: params.id, companyId }));
  if (incident.acknowledgedAt) return incident;
  return (await updateRows(context, 'incidents', incident.id, { acknowledgedAt: now }))[0];
}

export const office = [
  {
    method: 'GET',
    path: '/office/attention',
    summary: 'What needs a decision: jobs to cover, then reports, then bookkeeping',
    query: form(pageFields),
    reply: list(rowShape),
    handle: needingAttention,
  },
  candidatesRoute,
  {
    method: 'POST',
    path: '/office/incidents/:id/acknowledge',
    summary: 'Take an incident off the attention list',
    reply: record({ id: string, jobId: string, description: string, acknowledgedAt: instant }),
    handle: acknowledgeIncident,
  },
];
