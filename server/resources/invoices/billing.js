import { randomUUID } from 'node:crypto';
import { recordFor } from '../changes/journal.js';
import { companyJob } from '../jobs/queries.js';
import { proofHasArrived } from '../photos/named.js';

/** Puts a line on her draft, which is opened when needed. The caller holds her membership's lock. */
async function addLine(context, userId, line) {
  const { db, companyId, currency, now } = context;
  const draft = await db
    .selectFrom('invoices')
    .select('id')
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where('status', '=', 'draft')
    .executeTakeFirst();
  const invoiceId = draft?.id ?? randomUUID();
  if (!draft) {
    await db
      .insertInto('invoices')
      .values({ id: invoiceId, companyId, userId, currency, status: 'draft', createdAt: now })
      .execute();
  }
  await db
    .insertInto('invoice_lines')
    .values({ ...line, invoiceId })
    .execute();
  recordFor(context, userId, 'invoices', invoiceId);
  return invoiceId;
}

/** Bills a locked job once, when it is both completed and proven, whichever comes second. */
export async function billJob(context, job) {
  const { db } = context;
  if (job.status !== 'completed' || !job.payCents || !(await proofHasArrived(db, job.id))) return;
  const billed = await db
    .selectFrom('invoice_lines')
    .select('refId')
    .where('kind', '=', 'job')
    .where('refId', '=', job.id)
    .executeTakeFirst();
  if (billed) return;
  await addLine(context, job.assigneeId, {
    kind: 'job',
    refId: job.id,
    label: job.propertyName,
    day: job.day,
    amountCents: job.payCents,
  });
}

export async function billExtra(context, { id, jobId, userId, description, amountCents }) {
  const { day } = await companyJob(context.db, { companyId: context.companyId, id: jobId });
  return addLine(context, userId, {
    kind: 'extra',
    refId: id,
    label: description,
    day,
    amountCents,
  });
}
