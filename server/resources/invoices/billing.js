// What is on a worker's draft.
import { randomUUID } from 'node:crypto';
import { Refusal } from '../../http/refusal.js';
import { deleteRows, insertRow, updateRows } from '../../sync/rows.js';
import { hasProof } from '../proof/queries.js';

export const draftOf = ({ db, companyId }, userId) =>
  db
    .selectFrom('invoices')
    .select('id')
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where('status', '=', 'draft')
    .executeTakeFirst();

export function openDraft(context, userId) {
  const { companyId, currency, now: createdAt } = context;
  const draft = { id: randomUUID(), companyId, userId, currency, status: 'draft', createdAt };
  return insertRow(context, 'invoices', draft);
}

/** An empty draft stays only if it holds the record of a voided payment. */
export function deleteIfEmpty(context, id) {
  const rowsIn = (table) =>
    context.db.selectFrom(table).select('invoiceId').where('invoiceId', '=', id);
  const isEmptyIn = (it, table) => it.not(it.exists(rowsIn(table)));
  return deleteRows(context, 'invoices', (it) =>
    it.and([it('id', '=', id), isEmptyIn(it, 'invoice_lines'), isEmptyIn(it, 'payments')]),
  );
}

const billedLine = (db, { kind, refId }) =>
  db
    .selectFrom('invoice_lines')
    .where('kind', '=', kind)
    .where('refId', '=', refId)
    .innerJoin('invoices', 'invoices.id', 'invoice_lines.invoiceId')
    .select(['invoiceId', 'amountCents', 'status'])
    .executeTakeFirst();

/** Adds or corrects a line, or with no amount removes it. Gives the invoice that has or had it. */
export async function setLine(context, userId, line) {
  const { db } = context;
  const { kind, refId, amountCents } = line;
  const billed = await billedLine(db, line);
  if ((billed?.amountCents ?? 0) === amountCents) return billed?.invoiceId;
  if (billed && billed.status !== 'draft')
    throw new Refusal('invoice_issued', { params: { invoiceId: billed.invoiceId } });

  const invoiceId =
    billed?.invoiceId ??
    ((await draftOf(context, userId)) ?? (await openDraft(context, userId))).id;
  if (!billed) {
    await insertRow(context, 'invoice_lines', { ...line, invoiceId });
  } else if (amountCents > 0) {
    await updateRows(context, 'invoice_lines', { kind, refId }, { amountCents });
  } else {
    await deleteRows(context, 'invoice_lines', { kind, refId });
    await deleteIfEmpty(context, invoiceId);
  }
  return invoiceId;
}

/** Completed jobs that lack proof or pay are listed apart, so that finding them reads no others. */
const markSettled = (db, { id: jobId, companyId }, isSettled) =>
  (isSettled
    ? db.deleteFrom('unsettled_jobs').where('jobId', '=', jobId)
    : db
        .insertInto('unsettled_jobs')
        .values({ jobId, companyId })
        .onConflict((it) => it.doNothing())
  ).execute();

/**
 * Makes a job's line agree with the job. It has one, for its pay, while it is completed and is proven
 * or was already billed. Gives the invoice that has or had the line.
 */
export async function billJob(context, job) {
  const { db } = context;
  const line = { kind: 'job', refId: job.id, label: job.propertyName, day: job.day };
  const isCompleted = job.status === 'completed';
  const isDue = isCompleted && ((await hasProof(db, job.id)) || (await billedLine(db, line)));
  await markSettled(db, job, !isCompleted || (isDue && job.payCents != null));
  return setLine(context, job.assigneeId, { ...line, amountCents: (isDue && job.payCents) || 0 });
}
