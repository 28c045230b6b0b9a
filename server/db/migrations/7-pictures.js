export default async function pictures(tx) {
  // The pictures stored so far are as the office sent them, and are cleaned when served.
  await tx.schema
    .alterTable('pictures')
    .addColumn('isClean', 'bigint', (it) => it.notNull().defaultTo(0))
    .execute();

  await tx.updateTable('catalog_items').set({ imageId: null }).where('retired', '=', 1).execute();
  const namedBy = (table, column) =>
    tx.selectFrom(table).select(column).where(column, 'is not', null);
  await tx
    .deleteFrom('pictures')
    .where('propertyId', 'is', null)
    .where('id', 'not in', namedBy('companies', 'logoId'))
    .where('id', 'not in', namedBy('catalog_items', 'imageId'))
    .execute();

  await tx.schema.alterTable('links').addColumn('usedAt', 'text').execute();

  await tx.schema
    .alterTable('users')
    .addColumn('isLocaleChosen', 'bigint', (it) => it.notNull().defaultTo(0))
    .execute();
  // A sign-in may now have no language. SQLite cannot drop a column's NOT NULL in place.
  await tx.schema.alterTable('sign_ins').dropColumn('locale').execute();
  await tx.schema.alterTable('sign_ins').addColumn('locale', 'text').execute();
}
