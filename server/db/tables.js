// Column kinds for migrations. Instants, days and JSON are text and flags are integers, so that
// both databases take and give the same values.
const column = (type, build) => ({ type, build });

export const key = (type = 'text') => column(type, (it) => it.primaryKey().notNull());
export const text = column('text', (it) => it.notNull());
export const integer = column('bigint', (it) => it.notNull());
export const optional = (type = 'text') => column(type);
export const refersTo = (table) => column('text', (it) => it.notNull().references(`${table}.id`));

/** Creates a table with its indexes. Each index or `unique` entry is a list of columns. */
export async function createTable(tx, name, columns, { unique = [], indexes = [] } = {}) {
  await Object.entries(columns)
    .reduce(
      (table, [title, { type, build }]) => table.addColumn(title, type, build),
      tx.schema.createTable(name),
    )
    .execute();
  for (const on of [...unique, ...indexes]) {
    const index = tx.schema
      .createIndex([name, ...on].join('_'))
      .on(name)
      .columns(on);
    await (unique.includes(on) ? index.unique() : index).execute();
  }
}
