// What is on a worker's draft. The caller holds her membership's lock, which guards all her pay.
import { randomUUID } from 'node:crypto';
import { Refusal } from '../../http/refusal.js';
import { recordFor } from '../../sync/journal.js';
import { proofHasArrived } from '../photos/named.js';

export const draftOf = ({ db, companyId }, userId) =>
  db
    .selectFrom('invoices')
    .select('id')
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where('status', '=', 'draft')
    .executeTakeFirst();

export async function openDraft({ db, companyId, currency, now }, userId) {
  const id = randomUUID();
  await db
    .insertInto('invoices')
    .values({ id, companyId, userId, currency, status: 'draft', createdAt: now })
    .execute();
  return { id };
}

/** An empty draft stays only if it holds the record of a voided payment. */
export function deleteIfEmpty(db, id) {
  const rowsIn = (table) => db.selectFrom(table).select('invoiceId').where('invoiceId', '=', id);
  return db
    .deleteFrom('invoices')
    .where('id', '=', id)
    .where((it) =>
      it.not(it.or(['invoice_lines', 'payments'].map((table) => it.exists(rowsIn(table))))),
    )
    .execute();
}

const only = (query, { kind, refId }) => query.where('kind', '=', kind).where('refId', '=', refId);

const billedLine = (db, line) =>
  only(db.selectFrom('invoice_lines'), line)
    .innerJoin('invoices', 'invoices.id', 'invoice_lines.invoiceId')
    .select(['invoiceId', 'amountCents', 'status'])
    .executeTakeFirst();

/** Adds or corrects a line, or with no amount removes it. Gives the invoice that has or had it. */
export async function setLine(context, userId, line) {
  const { db } = context;
  const { amountCents } = line;
  const billed = await billedLine(db, line);
  if ((billed?.amountCents ?? 0) === amountCents) return billed?.invoiceId;
  if (billed && billed.status !== 'draft')
    throw new Refusal('invoice_issued', { params: { invoiceId: billed.invoiceId } });

  const invoiceId =
    billed?.invoiceId ??
    ((await draftOf(context, userId)) ?? (await openDraft(context, userId))).id;
  if (!billed) {
    await db
      .insertInto('invoice_lines')
      .values({ ...line, invoiceId })
      .execute();
  } else if (amountCents > 0) {
    await only(db.updateTable('invoice_lines'), line).set({ amountCents }).execute();
  } else {
    await only(db.deleteFrom('invoice_lines'), line).execute();
    await deleteIfEmpty(db, invoiceId);
  }
  recordFor(context, userId, 'invoices', invoiceId);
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

/** Makes a job's line agree with its pay, once it is both completed and proven, whichever comes second. */
export async function billJob(context, job) {
  if (job.status !== 'completed') return undefined;
  const { db } = context;
  const line = { kind: 'job', refId: job.id, label: job.propertyName, day: job.day };
  const isDue = (await proofHasArrived(db, job.id)) || Boolean(await billedLine(db, line));
  await markSettled(db, job, isDue && job.payCents != null);
  if (!isDue) return undefined;
  return setLine(context, job.assigneeId, { ...line, amountCents: job.payCents ?? 0 });
}
