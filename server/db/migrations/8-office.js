import { sql } from 'kysely';
import { createTable, integer, key, optional, refersTo, text } from '../tables.js';

const addText = (tx, table, name) => tx.schema.alterTable(table).addColumn(name, 'text').execute();

async function hearing(tx, serialType) {
  // No foreign keys: they would lock the company's row in every worker's write.
  await createTable(
    tx,
    'office_events',
    {
      serial: key(serialType),
      companyId: text,
      cursor: optional('bigint'),
      userId: text,
      kind: text,
      jobId: optional(),
      record: text,
      refusal: optional(),
      at: text,
    },
    { indexes: [['companyId', 'cursor', 'serial']] },
  );
  await createTable(tx, 'office_feeds', { companyId: key(), expiredThrough: integer });

  await createTable(
    tx,
    'unsettled_jobs',
    { jobId: key(), companyId: text },
    { indexes: [['companyId']] },
  );
  await sql`insert into unsettled_jobs ("jobId", "companyId")
    select id, "companyId" from jobs
    where status = 'completed'
    and not exists (select 1 from invoice_lines where kind = 'job' and "refId" = jobs.id)`.execute(
    tx,
  );
}

async function correcting(tx, serialType) {
  await addText(tx, 'job_history', 'changes');
  await addText(tx, 'extras', 'rejectionReason');
  await addText(tx, 'payments', 'voidedAt');
  await createTable(
    tx,
    'pay_history',
    {
      position: key(serialType),
      companyId: refersTo('companies'),
      userId: refersTo('users'),
      action: text,
      invoiceId: optional(),
      refId: optional(),
      label: optional(),
      beforeCents: optional('bigint'),
      afterCents: optional('bigint'),
      reason: optional(),
      at: text,
    },
    { indexes: [['companyId', 'position'], ['userId', 'companyId', 'position'], ['invoiceId']] },
  );
  await createTable(
    tx,
    'office_outcomes',
    { id: key(), fingerprint: text, sealed: text, expiresAt: text },
    { indexes: [['expiresAt']] },
  );
}

export default async function office(tx, { serialType }) {
  await hearing(tx, serialType);
  await correcting(tx, serialType);
}
