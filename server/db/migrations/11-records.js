import { sql } from 'kysely';
import { createTable, integer, key, optional, refersTo, text } from '../tables.js';

const TRACKED = [
  ['jobs', 'assigneeId', 'offerPosition'],
  ['notices', 'userId', 'position'],
];

async function deliveries(tx) {
  await createTable(
    tx,
    'undelivered',
    { userId: text, companyId: text, collection: text, recordId: text, position: integer },
    { unique: [['userId', 'recordId', 'collection', 'companyId']] },
  );
  for (const [table, user, position] of TRACKED) {
    await tx
      .insertInto('undelivered')
      .columns(['userId', 'companyId', 'collection', 'recordId', 'position'])
      .expression(
        tx
          .selectFrom(table)
          .innerJoin('users', 'users.id', user)
          .select([user, 'companyId', sql.lit(table).as('collection'), `${table}.id`, position])
          .whereRef(position, '>', 'received'),
      )
      .execute();
    await tx.schema.alterTable(table).dropColumn(position).execute();
  }
  for (const column of ['awaited', 'received'])
    await tx.schema.alterTable('users').dropColumn(column).execute();
}

async function notes(tx) {
  // Every note stored so far was shown to the team.
  await tx.schema
    .alterTable('notes')
    .addColumn('team', 'bigint', (it) => it.notNull().defaultTo(1))
    .execute();
  await createTable(
    tx,
    'note_reads',
    { noteId: refersTo('notes'), userId: refersTo('users'), readAt: text },
    { unique: [['noteId', 'userId']] },
  );
}

export default async function records(tx) {
  await deliveries(tx);
  await notes(tx);
  await createTable(
    tx,
    'restore_reports',
    {
      id: key(),
      companyId: refersTo('companies'),
      userId: refersTo('users'),
      details: text,
      createdAt: text,
      acknowledgedAt: optional(),
    },
    { indexes: [['companyId']] },
  );
}
