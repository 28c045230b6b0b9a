// The only way to write to a table that workers see. Each write enters itself in the journal.
// `where` is as for `whereMatching`.
import { findRows, whereMatching } from '../db/queries.js';
import { Refusal } from '../http/refusal.js';
import { record } from './journal.js';
import { lockCompany, staleLists } from './members.js';
import { changesMadeBy, LINKED_TABLES } from './viewers.js';

const RECORDED_TABLES = new Set([...LINKED_TABLES, 'memberships']);
const WRITTEN_TABLE = /\b(?:insert into|update|delete from)\s+"?(\w+)/gi;

/** Fails a statement that writes to one of those tables in any other way. */
export function refuseUnrecorded(statement) {
  if (statement.startsWith('select')) return;
  for (const [, table] of statement.matchAll(WRITTEN_TABLE)) {
    if (RECORDED_TABLES.has(table))
      throw new Error(`Write to ${table} through sync/rows.js, or no phone will hear of it.`);
  }
}

async function recorded(context, table, versions, write) {
  const { result, changes } = await changesMadeBy(context, table, versions, () =>
    write(context.db.unchecked),
  );
  record(context, changes);
  for (const [old, next] of versions) record(context, await staleLists(context, table, old, next));
  return result;
}

async function lockedRows({ db, companyId }, table, where) {
  await lockCompany(db, companyId);
  return findRows(db, table, where);
}

/** Gives the stored row. */
export async function insertRow(context, table, values) {
  await lockCompany(context.db, context.companyId);
  return recorded(context, table, [[values, values]], async (db) => {
    const row = await db
      .insertInto(table)
      .values(values)
      .onConflict((it) => it.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) throw new Refusal('id_taken', { field: 'id' });
    return row;
  });
}

/** Gives the rows as they are afterwards. `values` are plain, and an undefined one is left alone. */
export async function updateRows(context, table, where, values) {
  const given = Object.fromEntries(Object.entries(values).filter(([, it]) => it !== undefined));
  const rows = await lockedRows(context, table, where);
  if (rows.length === 0 || Object.keys(given).length === 0) return rows;
  const versions = rows.map((row) => [row, { ...row, ...given }]);
  return recorded(context, table, versions, (db) =>
    whereMatching(db.updateTable(table), where).set(given).returningAll().execute(),
  );
}

/** Gives the rows that it deleted. */
export async function deleteRows(context, table, where) {
  const rows = await lockedRows(context, table, where);
  if (rows.length === 0) return rows;
  const versions = rows.map((row) => [row, row]);
  return recorded(context, table, versions, (db) =>
    whereMatching(db.deleteFrom(table), where).returningAll().execute(),
  );
}
