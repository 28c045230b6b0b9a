import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { lastDayOf } from '../../../rules/jobs.js';
import { createTable, integer, key, optional, refersTo, text } from '../tables.js';

const JOBS_AT_ONCE = 5000;

const addColumn = (tx, table, name, type, build) =>
  tx.schema.alterTable(table).addColumn(name, type, build).execute();
const startingAt = (value) => (column) => column.notNull().defaultTo(value);

const addIndex = (tx, table, columns) =>
  tx.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();

/** SQLite cannot lift a NOT NULL, so the table is made again. Its `kept` columns are copied. */
async function remake(tx, table, { kept, added, options }) {
  await tx.schema.createTable('copy').as(tx.selectFrom(table).selectAll()).execute();
  await tx.schema.dropTable(table).execute();
  await createTable(tx, table, { ...kept, ...added }, options);
  const names = Object.keys(kept);
  await tx
    .insertInto(table)
    .columns(names)
    .expression(tx.selectFrom('copy').select(names))
    .execute();
  await tx.schema.dropTable('copy').execute();
}

async function positions(tx) {
  await addColumn(tx, 'users', 'stamp', 'text', startingAt(''));
  await addColumn(tx, 'users', 'stampBefore', 'text');
  await addColumn(tx, 'users', 'awaited', 'bigint', startingAt(0));
  await addColumn(tx, 'users', 'received', 'bigint', startingAt(0));
  await tx
    .updateTable('users')
    .set({ stamp: randomBytes(4).toString('hex'), awaited: sql.ref('changeCount') })
    .execute();
  await addColumn(tx, 'outcomes', 'mark', 'text');
  await remake(tx, 'changes', {
    kept: {
      userId: refersTo('users'),
      position: integer,
      companyId: text,
      kind: optional(),
      title: optional(),
      expiresAt: text,
    },
    added: {
      stampBefore: optional(),
      collection: optional(),
      recordId: optional(),
      day: optional(),
      opens: optional(),
    },
    options: { unique: [['userId', 'position']] },
  });
}

async function lastDays(tx) {
  await sql`update jobs set "lastDay" = day`.execute(tx);
  for (let after = ''; after !== undefined;) {
    const jobs = await tx
      .selectFrom('jobs')
      .innerJoin('companies', 'companies.id', 'jobs.companyId')
      .select(['jobs.id', 'day', 'end', 'timeZone'])
      .where('jobs.id', '>', after)
      .orderBy('jobs.id')
      .limit(JOBS_AT_ONCE)
      .execute();
    for (const job of jobs) {
      const lastDay = lastDayOf(job, job.timeZone);
      if (lastDay !== job.day)
        await tx.updateTable('jobs').set({ lastDay }).where('id', '=', job.id).execute();
    }
    after = jobs.at(-1)?.id;
  }
}

async function jobs(tx) {
  await tx.schema.alterTable('jobs').dropColumn('propertyName').execute();
  await addColumn(tx, 'jobs', 'lastDay', 'text');
  await addColumn(tx, 'jobs', 'releaseReason', 'text');
  await addColumn(tx, 'jobs', 'offerPosition', 'bigint');
  await lastDays(tx);
  await sql`update jobs set "offerPosition" = (select "changeCount" from users
      join memberships on memberships."userId" = users.id and state = 'active'
      where users.id = jobs."assigneeId" and memberships."companyId" = jobs."companyId")
    where status = 'pending'`.execute(tx);
  await addIndex(tx, 'jobs', ['propertyId', 'day']);

  await createTable(
    tx,
    'past_assignments',
    {
      jobId: refersTo('jobs'),
      userId: refersTo('users'),
      propertyId: refersTo('properties'),
      endedAt: text,
    },
    { indexes: [['jobId'], ['userId', 'propertyId']] },
  );
  // Where the job was, and when she lost it, were not kept: its present offer is the nearest known.
  await sql`insert into past_assignments ("jobId", "userId", "propertyId", "endedAt")
    select "jobId", "userId", "propertyId", "offeredAt"
    from former_assignees join jobs on jobs.id = "jobId"`.execute(tx);
  await tx.schema.dropTable('former_assignees').execute();

  await createTable(
    tx,
    'notices',
    {
      id: key(),
      companyId: refersTo('companies'),
      jobId: refersTo('jobs'),
      userId: refersTo('users'),
      kind: text,
      before: text,
      after: optional(),
      position: optional('bigint'),
      createdAt: text,
      updatedAt: text,
      seenAt: optional(),
    },
    {
      unique: [['jobId', 'userId']],
      indexes: [
        ['userId', 'companyId', 'seenAt'],
        ['companyId', 'seenAt'],
      ],
    },
  );
}

const PHOTO_PARENTS = [
  ['job', 'jobs', 'assigneeId'],
  ['incident', 'incidents', 'userId'],
  ['supply', 'supply_lines', 'userId'],
  ['extra', 'extras', 'userId'],
  ['ticket', 'tickets', 'openedBy'],
];

async function work(tx) {
  await addColumn(tx, 'photos', 'propertyId', 'text');
  await sql`update photos set "propertyId" = (select "propertyId" from jobs where id = photos."jobId")
    where "parentType" = 'job'`.execute(tx);

  await addColumn(tx, 'named_photos', 'userId', 'text');
  for (const [parentType, table, owner] of PHOTO_PARENTS) {
    await tx
      .updateTable('named_photos')
      .set({ userId: tx.selectFrom(table).select(owner).whereRef('id', '=', 'parentId') })
      .where('parentType', '=', parentType)
      .execute();
  }

  await addColumn(tx, 'tickets', 'officeStatusAt', 'text');
  await sql`update tickets set "officeStatusAt" = (select max(at) from ticket_events
    where "ticketId" = tickets.id and "authorId" is null and status is not null)`.execute(tx);

  await remake(tx, 'notes', {
    kept: {
      id: key(),
      companyId: refersTo('companies'),
      jobId: refersTo('jobs'),
      userId: { type: 'text', build: (column) => column.references('users.id') },
      text,
      tappedAt: text,
      createdAt: text,
      editedAt: optional(),
    },
    options: { indexes: [['jobId'], ['companyId', 'createdAt']] },
  });
}

export default async function feed(tx) {
  await positions(tx);
  await jobs(tx);
  await work(tx);
}
