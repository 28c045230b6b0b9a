const addText = (tx, table, name) => tx.schema.alterTable(table).addColumn(name, 'text').execute();

export default async function attention(tx) {
  await addText(tx, 'companies', 'locale');
  await addText(tx, 'incidents', 'acknowledgedAt');

  // So that the few records which wait for the office are found without reading the rest.
  const waiting = { incidents: 'acknowledgedAt', extras: 'status', tickets: 'status' };
  for (const [table, column] of Object.entries(waiting)) {
    await tx.schema
      .createIndex(`${table}_companyId_${column}`)
      .on(table)
      .columns(['companyId', column, 'createdAt desc', 'id'])
      .execute();
  }
}
