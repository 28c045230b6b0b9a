// Notes, supply lines, extras and incidents are each a record that a worker adds to a job.
// A record type is `{table, path, shape, parentType?, statuses?, columns?, hers?}`.
// `hers(rows, context, days)` narrows to what she sees, where that is not just what is on her jobs.
import { sql } from 'kysely';
import { form, id, oneOf } from '../../../rules/fields.js';
import { byFields } from '../../../rules/order.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields, rangeFields, withinDays } from '../../http/lists.js';
import { found } from '../../http/refusal.js';
import { extended, instant, integer, list, maybe, record, string } from '../../http/shapes.js';
import { workerName } from '../memberships/queries.js';
import { photosToCome } from '../photos/named.js';
import { herJobIds } from '../sight.js';

export const recordShape = (properties) =>
  record({ id: string, jobId: string, createdAt: instant, ...properties });

const anyCompanys = (db, { table, columns = [] }) =>
  db.selectFrom(table).selectAll(table).select(columns);

export function recordsOf({ db, companyId }, type) {
  return anyCompanys(db, type).where(`${type.table}.companyId`, '=', companyId);
}

/** Narrows rows to those of the jobs that are hers now, on these days. */
export const onHerJobs = (rows, table, context, days) =>
  rows.where(
    `${table}.jobId`,
    'in',
    herJobIds(context, (jobs) => withinDays(jobs, 'granting.day', days)),
  );

// Her grants keep to her company. Filtered or sorted by it here too, SQLite would walk all of its rows.
function herRecords(context, type, days) {
  const all = anyCompanys(context.db, type);
  return type.hers?.(all, context, days) ?? onHerJobs(all, type.table, context, days);
}

/** The type's list in the change feed, from the start of one of the phone's windows. */
export const feedOf = (type, window = 'from') => ({
  table: type.table,
  shape: type.shape,
  queries: (context, windows) => [herRecords(context, type, { from: windows[window] })],
});

export const shownRecord = async (context, type, recordId) =>
  found(await recordsOf(context, type).where(`${type.table}.id`, '=', recordId).executeTakeFirst());

export const workerList = (type, summary) => ({
  method: 'GET',
  path: type.path,
  summary,
  query: form({ jobId: id(), ...rangeFields }),
  reply: list(type.shape),
  async handle(context) {
    const { jobId, from, to } = context.query;
    const rows = await whereGiven(herRecords(context, type, { from, to }), { jobId }).execute();
    return rows.sort(byFields('createdAt', 'id'));
  },
});

const placeOf = (table) =>
  table === 'incidents'
    ? sql`(select name from properties where properties.id = incidents."propertyId")`
    : sql`(select name from jobs join properties on properties.id = jobs."propertyId"
        where jobs.id = ${sql.ref(`${table}.jobId`)})`;

export function officeList(type, summary) {
  const { table, parentType, statuses } = type;
  return {
    method: 'GET',
    path: `/office${type.path}`,
    summary,
    query: form({ jobId: id(), ...(statuses && { status: oneOf(statuses) }), ...pageFields }),
    reply: list(
      extended(type.shape, {
        workerName: maybe(string),
        propertyName: string,
        ...(parentType && { photosToCome: integer }),
      }),
    ),
    handle({ query, ...context }) {
      const rows = whereGiven(recordsOf(context, type), {
        jobId: query.jobId,
        status: query.status,
      })
        .select([workerName(table, 'userId').as('workerName'), placeOf(table).as('propertyName')])
        .select(parentType ? [photosToCome(table, parentType)] : []);
      return paged(rows.orderBy('createdAt', 'desc').orderBy('id'), query);
    },
  };
}
