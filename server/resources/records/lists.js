// Notes, supply lines, extras and incidents are each a record that a worker adds to a job.
// A record type is `{table, path, shape, parentType?, statuses?, columns?}`.
import { sql } from 'kysely';
import { form, id, oneOf } from '../../../rules/fields.js';
import { byFields } from '../../../rules/order.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields, rangeFields, withinDays } from '../../http/lists.js';
import { found } from '../../http/refusal.js';
import { extended, instant, integer, list, record, string } from '../../http/shapes.js';
import { workerName } from '../memberships/queries.js';
import { photosToCome } from '../photos/named.js';

export const recordShape = (properties) =>
  record({ id: string, jobId: string, createdAt: instant, ...properties });

const anyCompanys = (db, { table, columns = [] }) =>
  db.selectFrom(table).selectAll(table).select(columns);

export function recordsOf({ db, companyId }, type) {
  return anyCompanys(db, type).where(`${type.table}.companyId`, '=', companyId);
}

/** Narrows rows to those of the jobs that are hers now, on the days that the query names. */
export function onHerJobs(rows, table, { db, userId, companyId, query }) {
  const hers = db
    .selectFrom('jobs')
    .select('jobs.id')
    .where('assigneeId', '=', userId)
    .where('jobs.companyId', '=', companyId);
  return rows.where(`${table}.jobId`, 'in', withinDays(hers, 'day', query));
}

/** Only the fields of the record's shape, since a write's reply is stored and sent as it is. */
export async function shownRecord(context, type, recordId) {
  const row = found(
    await recordsOf(context, type).where(`${type.table}.id`, '=', recordId).executeTakeFirst(),
  );
  return Object.fromEntries(Object.keys(type.shape.properties).map((name) => [name, row[name]]));
}

export const workerList = (
  type,
  summary,
  narrow = (rows, context) => onHerJobs(rows, type.table, context),
) => ({
  method: 'GET',
  path: type.path,
  summary,
  query: form({ jobId: id(), ...rangeFields }),
  reply: list(type.shape),
  async handle(context) {
    // `narrow` keeps to her company. Filtered or sorted by it here too, SQLite would walk all of the company's rows.
    const all = whereGiven(anyCompanys(context.db, type), { jobId: context.query.jobId });
    const rows = await narrow(all, context).execute();
    return rows.sort(byFields('createdAt', 'id'));
  },
});

const placeOf = (table) =>
  sql`(select "propertyName" from jobs where jobs.id = ${sql.ref(`${table}.jobId`)})`;

export function officeList(type, summary) {
  const { table, parentType, statuses } = type;
  return {
    method: 'GET',
    path: `/office${type.path}`,
    summary,
    query: form({ jobId: id(), ...(statuses && { status: oneOf(statuses) }), ...pageFields }),
    reply: list(
      extended(type.shape, {
        workerName: string,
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
