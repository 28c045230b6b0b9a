import { sql } from 'kysely';
import { createTable, integer, key, optional, refersTo, text } from '../tables.js';

export default async function pay(tx) {
  await createTable(
    tx,
    'invoices',
    {
      id: key(),
      companyId: refersTo('companies'),
      userId: refersTo('users'),
      currency: text,
      status: text,
      createdAt: text,
      issuedAt: optional(),
    },
    {
      indexes: [
        ['userId', 'companyId'],
        ['companyId', 'createdAt'],
      ],
    },
  );
  await tx.schema
    .createIndex('invoices_one_draft')
    .unique()
    .on('invoices')
    .columns(['userId', 'companyId'])
    .where(sql.ref('status'), '=', 'draft')
    .execute();
  await createTable(
    tx,
    'invoice_lines',
    {
      invoiceId: refersTo('invoices'),
      kind: text,
      refId: text,
      label: text,
      day: text,
      amountCents: integer,
    },
    { unique: [['kind', 'refId']], indexes: [['invoiceId']] },
  );
  await createTable(
    tx,
    'payments',
    { id: key(), invoiceId: refersTo('invoices'), amountCents: integer, paidAt: text },
    { indexes: [['invoiceId']] },
  );
}
