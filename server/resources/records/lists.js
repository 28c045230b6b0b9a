// Notes, supply lines, extras and incidents are each a record that a worker adds to a job. The list
// of one may also have its photos' `parentType`, and its `statuses`.
import { sql } from 'kysely';
import { id, oneOf } from '../../../rules/fields.js';
import { lookedUp } from '../../db/queries.js';
import { rangeFields } from '../../http/lists.js';
import { instant, integer, maybe, record, string } from '../../http/shapes.js';
import { forOffice, listRoute, NEWEST_FIRST, officeListRoute, tableOf } from '../lists.js';
import { workerName } from '../memberships/queries.js';
import { photosToCome } from '../proof/named.js';

/** `fields` are what this kind of record adds. */
export const recordList = ({ fields, ...list }) => ({
  shape: record({ id: string, jobId: string, createdAt: instant, ...fields }),
  order: [`${tableOf(list)}.createdAt`, `${tableOf(list)}.id`],
  ...list,
});

/** Columns for the rows of `table`: one of its job's own, and the name of its job's property. */
export const ofItsJob = (table, column) => lookedUp('jobs', column, `${table}.jobId`).as(column);
export const jobsPropertyName = (table) =>
  sql`(select name from jobs join properties on properties.id = jobs."propertyId"
    where jobs.id = ${sql.ref(`${table}.jobId`)})`.as('propertyName');

export const workerList = (type, summary) =>
  listRoute(type, { summary, query: { jobId: id(), ...rangeFields } });

/** `place` is the column `propertyName`, and `fields` are more of the table's columns for the office. */
export function officeList(type, summary, { place, fields } = {}) {
  const { parentType, statuses } = type;
  const table = tableOf(type);
  const shown = forOffice(type, {
    fields: {
      workerName: maybe(string),
      propertyName: string,
      ...(parentType && { photosToCome: integer }),
      ...fields,
    },
    columns: [
      workerName(table).as('workerName'),
      place ?? jobsPropertyName(table),
      ...(parentType ? [photosToCome(table, parentType)] : []),
    ],
    order: NEWEST_FIRST,
  });
  const query = { jobId: id(), ...(statuses && { status: oneOf(statuses) }) };
  return officeListRoute(shown, { summary, query });
}
