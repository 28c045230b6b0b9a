import { sql } from 'kysely';
import { form, id, oneOf, required } from '../../../rules/fields.js';
import { lookedUp, rowsWhere } from '../../db/queries.js';
import { Refusal } from '../../http/refusal.js';
import { instant, integer, list, maybe, record, string } from '../../http/shapes.js';
import { workerName } from '../memberships/queries.js';

/** Ids are shared by all companies, so a short prefix could otherwise walk a whole table. */
const IDS_SEARCHED = 1000;
const MATCHES_MAX = 20;

const named = (table) => workerName(table).as('label');
const PLACE = lookedUp('properties', 'name', 'jobs.propertyId');

/** For each kind of record: the columns that tell two apart, and those that a command can change. */
const COLUMNS = {
  jobs: [
    sql`${PLACE} || ', ' || ${workerName('jobs', 'assigneeId')}`.as('label'),
    'start as at',
    ...['status', 'start', 'end', 'updatedAt'],
  ],
  extras: ['description as label', 'createdAt as at', 'status', 'amountCents', 'rejectionReason'],
  incidents: ['description as label', 'createdAt as at', 'acknowledgedAt'],
  invoices: [named('invoices'), 'createdAt as at', 'status'],
  photos: [named('photos'), 'takenAt as at'],
  'supply-lines': [named('supply_lines'), 'createdAt as at', 'status'],
  tickets: ['title as label', 'createdAt as at', 'status'],
};

async function idsStartingWith({ db, companyId }, table, prefix) {
  const near = await db
    .selectFrom(table)
    .select(['id', 'companyId'])
    .where('id', '>=', prefix)
    .where('id', '<', `${prefix}zz`)
    .orderBy('id')
    .limit(IDS_SEARCHED)
    .execute();
  const ids = near.filter((row) => row.companyId === companyId).map((row) => row.id);
  if (ids.includes(prefix)) return [prefix];
  if (near.length === IDS_SEARCHED) throw new Refusal('prefix_too_short', { field: 'prefix' });
  return ids.filter((it) => it.startsWith(prefix)).slice(0, MATCHES_MAX);
}

export const office = [
  {
    method: 'GET',
    path: '/office/lookup',
    summary: `Up to ${MATCHES_MAX} records whose id starts with this`,
    query: form({ collection: required(oneOf(Object.keys(COLUMNS))), prefix: required(id()) }),
    reply: list(
      record({
        id: string,
        label: string,
        at: instant,
        status: string,
        start: instant,
        end: instant,
        updatedAt: instant,
        amountCents: integer,
        rejectionReason: maybe(string),
        acknowledgedAt: maybe(instant),
      }),
    ),
    async handle(context) {
      const { collection, prefix } = context.query;
      const table = collection.replace('-', '_');
      const ids = await idsStartingWith(context, table, prefix);
      if (ids.length === 0) return [];
      const rows = rowsWhere(context.db, table, { id: ids });
      return rows
        .select(['id', ...COLUMNS[collection]])
        .orderBy('id')
        .execute();
    },
  },
];
