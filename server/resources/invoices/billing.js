// What is on a worker's draft.
import { randomUUID } from 'node:crypto';
import { findRow, rowsWhere } from '../../db/queries.js';
import { Refusal } from '../../http/refusal.js';
import { deleteRows, insertRow, updateRows } from '../../sync/rows.js';
import { hasProof } from '../proof/queries.js';

export const draftOf = ({ db, companyId }, userId) =>
  findRow(db, 'invoices', { userId, companyId, status: 'draft' });

export function openDraft(context, userId) {
  const { companyId, currency, now: createdAt } = context;
  const draft = { id: randomUUID(), companyId, userId, currency, status: 'draft', createdAt };
  return insertRow(context, 'invoices', draft);
}

/** An empty draft stays only if it holds the record of a voided payment. */
export async function deleteIfEmpty(context, invoiceId) {
  for (const table of ['invoice_lines', 'payments'])
    if (await findRow(context.db, table, { invoiceId })) return;
  await deleteRows(context, 'invoices', invoiceId);
}

const billedLine = (db, { kind, refId }) =>
  rowsWhere(db, 'invoice_lines', { kind, refId })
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
const noteWhetherSettled = (db, { id: jobId, companyId }, isSettled) =>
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
  await noteWhetherSettled(db, job, !isCompleted || (isDue && job.payCents != null));
  return setLine(context, job.assigneeId, { ...line, amountCents: (isDue && job.payCents) || 0 });
}

/** After a job has moved, the lines of its extras take its new day, unless they have been issued. */
export function followJobDay(context, { id: jobId, day }) {
  const onDrafts = rowsWhere(context.db, 'extras', { jobId, 'invoices.status': 'draft' })
    .innerJoin('invoices', 'invoices.id', 'extras.invoiceId')
    .select('extras.id');
  const stale = (it) =>
    it.and([it('kind', '=', 'extra'), it('refId', 'in', onDrafts), it('day', '!=', day)]);
  return updateRows(context, 'invoice_lines', stale, { day });
}
