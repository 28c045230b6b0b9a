// Who sees what. A worker's REST lists, her feed, and whom a write wakes all follow from this table.
import { sql } from 'kysely';
import { JOB_STATUSES, OPEN_STATUSES } from '../../rules/jobs.js';
import { UNFINISHED } from '../../rules/tickets.js';
import { whereGiven } from '../db/queries.js';

const SHOWS_TEAM_NOTES = ['accepted', 'in_progress', 'completed'];
const SHOWS_TICKETS = ['pending', ...SHOWS_TEAM_NOTES];

/** Written as `not in` the others, since with `in` SQLite would walk a company's jobs by status. */
export const statusIn = (column, statuses) => (it) =>
  it(
    column,
    'not in',
    JOB_STATUSES.filter((status) => !statuses.includes(status)).map((status) => sql.lit(status)),
  );

/** Pairs each row with the company's active workers as `viewerId`, or with the one that `user` names. */
function seenBy(db, rows, company, user) {
  const members = db
    .selectFrom('memberships')
    .select(['userId as viewerId', 'companyId as viewerCompanyId', 'maintenanceEnabled'])
    .where('state', '=', 'active');
  return rows
    .innerJoin(members.as('members'), 'viewerCompanyId', company)
    .$if(Boolean(user), (pairs) => pairs.whereRef('viewerId', '=', user));
}

/**
 * The rows that touch the days `from` to `to`. Their `day` column may have a `lastDay` beside it. With
 * no `to`, earlier rows are kept too if they are `stillOpen`.
 */
const onDays =
  ({ from, to }, { day, lastDay = day, stillOpen = () => [] }) =>
  (it) => {
    if (to) return it.and([it(day, '<=', to), it(lastDay, '>=', from ?? '')]);
    return from ? it.or([it(lastDay, '>=', from), ...stillOpen(it)]) : it.and([]);
  };

/** Pairs the job that `alias` names with the worker who holds it. */
const seenByHolder = (db, rows, days, alias = 'jobs') =>
  seenBy(db, rows, `${alias}.companyId`, `${alias}.assigneeId`).where(
    onDays(days, {
      day: `${alias}.day`,
      lastDay: `${alias}.lastDay`,
      stillOpen: (it) => [statusIn(`${alias}.status`, OPEN_STATUSES)(it)],
    }),
  );

const withJob = (db, table) => db.selectFrom(table).innerJoin('jobs', 'jobs.id', `${table}.jobId`);

const viewersJobsAt = (db, property) =>
  db
    .selectFrom('jobs as held')
    .select('held.id')
    .whereRef('held.assigneeId', '=', 'viewerId')
    .whereRef('held.companyId', '=', 'viewerCompanyId')
    .whereRef('held.propertyId', '=', property);

const ticketsSeen = (db, from) =>
  seenBy(db, db.selectFrom('tickets'), 'tickets.companyId')
    .where('maintenanceEnabled', '=', 1)
    .where(
      onDays(
        { from },
        { day: 'tickets.updatedAt', stillOpen: (it) => [it('tickets.status', 'in', UNFINISHED)] },
      ),
    )
    .where((it) =>
      it.or([
        it('openedBy', '=', it.ref('viewerId')),
        it.exists(
          viewersJobsAt(db, 'tickets.propertyId').where(statusIn('held.status', SHOWS_TICKETS)),
        ),
      ]),
    );

const ownRows = (db, table) =>
  seenBy(db, db.selectFrom(table), `${table}.companyId`, `${table}.userId`);

/** A row of `table` decides who sees the records that `match` it: `{their column: its column}`. */
const decidedBy = (table, match) => ({ table, match });

/** The records that `match` a row of `table` show these of its columns, or else any of them. */
const showing = (table, match, columns) => ({ table, match, columns, isShown: true });

/** The rule that shows a worker the property of each row of `table` that names her as its `user`. */
const propertiesOf = (table, user) => ({
  pairs(db) {
    const rows = db.selectFrom(table).innerJoin('properties', 'properties.id', 'propertyId');
    return seenBy(db, rows, `${table}.companyId`, user).distinct();
  },
  links: [decidedBy(table, { 'properties.id': 'propertyId', viewerId: user })],
});

const ITS_JOB = decidedBy('jobs', { 'jobs.id': 'id' });
const WORK_AT_TICKET = decidedBy('jobs', {
  'tickets.propertyId': 'propertyId',
  viewerId: 'assigneeId',
});
const JOBS_PLACE = showing('jobs', { 'jobs.id': 'id' }, ['propertyId', 'day']);
const NOTE_READS = showing('note_reads', { 'notes.id': 'noteId', viewerId: 'userId' });

/**
 * Each collection has its `table`, the `path` of its REST list, and one or more `rules`. A rule's
 * `pairs(db, {from, to, ticketsFrom})` joins each record to each worker who sees it, and `links`
 * names the other tables that the rule reads or that the record shows.
 * - `showsNamesFrom`: a rename in one of these tables has the whole crew fetch the list again.
 * - `window`: which of the phone's windows it is kept from, if not `from`.
 * - `isPersonal`: a worker's write here changes nothing that a colleague sees.
 * - `tracksDelivery`: the office can ask whether a record has reached her phone.
 */
export const COLLECTIONS = {
  jobs: {
    table: 'jobs',
    path: '/jobs',
    showsNamesFrom: ['properties'],
    isPersonal: true,
    tracksDelivery: true,
    rules: [
      {
        pairs: (db, days) => seenByHolder(db, db.selectFrom('jobs'), days),
      },
    ],
  },
  notices: {
    table: 'notices',
    path: '/notices',
    showsNamesFrom: ['properties'],
    isPersonal: true,
    tracksDelivery: true,
    rules: [
      {
        pairs: (db) => ownRows(db, 'notices').where('seenAt', 'is', null),
      },
    ],
  },
  properties: {
    table: 'properties',
    path: '/properties',
    rules: [propertiesOf('jobs', 'assigneeId'), propertiesOf('tickets', 'openedBy')],
  },
  blockedDays: {
    table: 'unavailability',
    path: '/unavailability',
    isPersonal: true,
    // Two workers may have chosen the same id.
    match: { 'unavailability.id': 'id', viewerId: 'userId', viewerCompanyId: 'companyId' },
    rules: [
      { pairs: (db, days) => ownRows(db, 'unavailability').where(onDays(days, { day: 'date' })) },
    ],
  },
  notes: {
    table: 'notes',
    path: '/notes',
    showsNamesFrom: ['memberships'],
    rules: [
      {
        pairs: (db, days) => seenByHolder(db, withJob(db, 'notes'), days),
        links: [ITS_JOB, JOBS_PLACE, NOTE_READS],
      },
      // The team is whoever has accepted a job at that property on that day.
      {
        pairs(db, days) {
          const beside = withJob(db, 'notes').innerJoin('jobs as held', (join) =>
            join
              .onRef('held.propertyId', '=', 'jobs.propertyId')
              .onRef('held.day', '=', 'jobs.day')
              .onRef('held.assigneeId', '!=', 'jobs.assigneeId'),
          );
          return seenByHolder(db, beside, days, 'held')
            .where(statusIn('held.status', SHOWS_TEAM_NOTES))
            .where('team', '=', 1);
        },
        links: [ITS_JOB, decidedBy('jobs', { 'held.id': 'id' }), JOBS_PLACE, NOTE_READS],
      },
    ],
  },
  catalog: {
    table: 'catalog_items',
    path: '/catalog-items',
    rules: [
      {
        pairs: (db) =>
          seenBy(db, db.selectFrom('catalog_items'), 'companyId').where('retired', '=', 0),
      },
    ],
  },
  supplyLines: {
    table: 'supply_lines',
    path: '/supply-lines',
    showsNamesFrom: ['catalog_items'],
    rules: [
      {
        pairs: (db, days) => seenByHolder(db, withJob(db, 'supply_lines'), days),
        links: [ITS_JOB],
      },
    ],
  },
  // Her own, even where the job has since gone to someone else, who never sees them.
  extras: {
    table: 'extras',
    path: '/extras',
    showsNamesFrom: ['properties'],
    window: 'yearFrom',
    rules: [
      {
        pairs: (db, days) =>
          seenBy(db, withJob(db, 'extras'), 'jobs.companyId', 'extras.userId').where(
            onDays(days, {
              day: 'jobs.day',
              stillOpen: (it) => [it('extras.status', '=', 'pending')],
            }),
          ),
        links: [JOBS_PLACE],
      },
    ],
  },
  incidents: {
    table: 'incidents',
    path: '/incidents',
    rules: [
      { pairs: (db, days) => seenByHolder(db, withJob(db, 'incidents'), days), links: [ITS_JOB] },
    ],
  },
  tickets: {
    table: 'tickets',
    path: '/tickets',
    showsNamesFrom: ['properties', 'memberships'],
    window: 'yearFrom',
    rules: [
      {
        pairs: (db, { from }) => ticketsSeen(db, from),
        links: [WORK_AT_TICKET, showing('ticket_events', { 'tickets.id': 'ticketId' })],
      },
    ],
  },
  invoices: {
    table: 'invoices',
    path: '/invoices',
    showsNamesFrom: ['memberships'],
    window: 'yearFrom',
    rules: [
      {
        pairs: (db, { from }) =>
          ownRows(db, 'invoices').where(
            onDays(
              { from },
              {
                day: 'createdAt',
                stillOpen: (it) => [
                  it('status', '!=', 'paid'),
                  it.exists(
                    db
                      .selectFrom('payments')
                      .select('payments.id')
                      .whereRef('invoiceId', '=', 'invoices.id')
                      .where('paidAt', '>=', from),
                  ),
                ],
              },
            ),
          ),
        links: ['invoice_lines', 'payments'].map((table) =>
          showing(table, { 'invoices.id': 'invoiceId' }),
        ),
      },
    ],
  },
  photos: {
    table: 'photos',
    path: '/photos',
    rules: [
      // The photo of a request for pay is private.
      {
        pairs: (db, days) =>
          seenByHolder(db, withJob(db, 'photos'), days).where((it) =>
            it.or([it('parentType', '!=', 'extra'), it('photos.userId', '=', it.ref('viewerId'))]),
          ),
        links: [ITS_JOB],
      },
      {
        pairs: (db, { from, ticketsFrom }) =>
          ticketsSeen(db, ticketsFrom ?? from)
            .innerJoin('photos', 'photos.parentId', 'tickets.id')
            .where('parentType', '=', 'ticket'),
        links: [WORK_AT_TICKET, decidedBy('tickets', { 'tickets.id': 'id' })],
      },
    ],
  },
};

/** The days that a phone keeps of a collection, given `windowsAt(now)`. */
export const keptDays = (collection, windows) => ({
  from: windows[COLLECTIONS[collection].window ?? 'from'],
  ticketsFrom: windows.yearFrom,
});

/** The collection that a route's path belongs to, if any. */
export const collectionAt = (path) =>
  Object.keys(COLLECTIONS).find((name) => `${path}/`.startsWith(`${COLLECTIONS[name].path}/`));

/**
 * A query, with no columns yet, for the rows that she sees. It may be narrowed to some days, to some
 * `ids`, and to the rows whose columns are `equal` to those given.
 */
export function visibleRows(
  { db, userId, companyId },
  collection,
  { ids, equal = {}, ...days } = {},
) {
  const { table, rules } = COLLECTIONS[collection];
  const id = `${table}.id`;
  const filters = Object.entries(equal).map(([name, value]) => [`${table}.${name}`, value]);
  const queries = rules.map(({ pairs }) =>
    whereGiven(pairs(db, days), Object.fromEntries(filters))
      .where('viewerId', '=', userId)
      .where('viewerCompanyId', '=', companyId)
      .$if(Boolean(ids), (rows) => rows.where(id, 'in', ids)),
  );
  if (queries.length === 1) return queries[0];
  const anyRule = queries.map((rows) => rows.select(id)).reduce((all, rows) => all.unionAll(rows));
  return db.selectFrom(table).where(id, 'in', anyRule);
}

export const canSee = async (context, collection, id) =>
  Boolean(
    await visibleRows(context, collection, { ids: [id] })
      .select(`${COLLECTIONS[collection].table}.id`)
      .executeTakeFirst(),
  );
