// Notes, supply lines, extras and incidents are each a record that a worker adds to a job. The list
// of one may also have its photos' `parentType`, and its `statuses`.
import { sql } from 'kysely';
import { form, id, oneOf } from '../../../rules/fields.js';
import { whereGiven } from '../../db/queries.js';
import { pageFields, rangeFields } from '../../http/lists.js';
import { extended, instant, integer, list, maybe, record, string } from '../../http/shapes.js';
import { COLLECTIONS } from '../../sync/collections.js';
import { companyRows, listRoute, pageOf } from '../lists.js';
import { workerName } from '../memberships/queries.js';
import { photosToCome } from '../proof/named.js';

/** `fields` and `columns(context)` are what this kind of record adds. */
export function recordList({ fields, columns, ...more }) {
  const { table } = COLLECTIONS[more.collection];
  return {
    shape: record({ id: string, jobId: string, createdAt: instant, ...fields }),
    select: (rows, context) => rows.selectAll(table).select(columns?.(context) ?? []),
    order: [`${table}.createdAt`, `${table}.id`],
    ...more,
  };
}

/** Columns for the rows of `table`: one of its job's own, and the name of its job's property. */
export const ofItsJob = (table, column) =>
  sql`(select ${sql.ref(column)} from jobs where jobs.id = ${sql.ref(`${table}.jobId`)})`.as(
    column,
  );
export const jobsPropertyName = (table) =>
  sql`(select name from jobs join properties on properties.id = jobs."propertyId"
    where jobs.id = ${sql.ref(`${table}.jobId`)})`.as('propertyName');

export const workerList = (type, summary) =>
  listRoute(type, { summary, query: { jobId: id(), ...rangeFields } });

/** `place` is the column `propertyName`, and `fields` are more of the table's columns for the office. */
export function officeList(type, summary, { place, fields } = {}) {
  const { collection, parentType, statuses } = type;
  const { table, path } = COLLECTIONS[collection];
  return {
    method: 'GET',
    path: `/office${path}`,
    summary,
    query: form({ jobId: id(), ...(statuses && { status: oneOf(statuses) }), ...pageFields }),
    reply: list(
      extended(type.shape, {
        workerName: maybe(string),
        propertyName: string,
        ...(parentType && { photosToCome: integer }),
        ...fields,
      }),
    ),
    handle(context) {
      const { jobId, status } = context.query;
      const rows = whereGiven(companyRows(context, type), { jobId, status })
        .select([workerName(table, 'userId').as('workerName'), place ?? jobsPropertyName(table)])
        .select(parentType ? [photosToCome(table, parentType)] : []);
      return pageOf(context, type, rows, [['createdAt', 'desc'], 'id']);
    },
  };
}
