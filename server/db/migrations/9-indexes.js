// So that no call walks a whole table, or all of a company's rows, for the few that it needs.
const EXPIRING = ['links', 'sign_ins', 'sessions', 'guesses', 'outcomes', 'changes'];
const ON_JOBS = ['photos', 'notes', 'supply_lines', 'extras', 'incidents'];
const NEWEST_FIRST = ['createdAt desc', 'id'];

const nameOf = (table, columns) => [table, ...columns].join('_').replace(' desc', '');

const addIndex = (tx, table, columns) =>
  tx.schema.createIndex(nameOf(table, columns)).on(table).columns(columns).execute();

async function replaceIndex(tx, table, columns, wider) {
  await tx.schema.dropIndex(nameOf(table, columns)).execute();
  await addIndex(tx, table, wider);
}

export default async function indexes(tx) {
  for (const table of EXPIRING) await addIndex(tx, table, ['expiresAt']);
  await addIndex(tx, 'sign_ins', ['userId']);
  await addIndex(tx, 'pictures', ['propertyId']);

  // With a list's whole order in an index, the rows before a page are skipped unread.
  for (const table of ON_JOBS)
    await replaceIndex(tx, table, ['companyId', 'createdAt'], ['companyId', ...NEWEST_FIRST]);
  await addIndex(tx, 'photos', ['companyId', 'parentType', ...NEWEST_FIRST]);

  // SQLite prefers an index that gives a list's order to one that finds its few rows. These do both.
  for (const table of ON_JOBS)
    await replaceIndex(tx, table, ['jobId'], ['jobId', 'companyId', ...NEWEST_FIRST]);
  await replaceIndex(tx, 'photos', ['parentId'], ['parentId', 'companyId', ...NEWEST_FIRST]);
}
