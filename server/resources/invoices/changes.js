// What the office does to a whole invoice.
import { randomUUID } from 'node:crypto';
import { found, invalidField, Refusal, wrongState } from '../../http/refusal.js';
import { sendMessage } from '../../sync/journal.js';
import { insertRow, updateRows } from '../../sync/rows.js';
import { later, MINUTE } from '../../time.js';
import { companyRecord } from '../lists.js';
import { deleteIfEmpty, draftOf, openDraft } from './billing.js';
import { addPayHistory } from './history.js';
import { INVOICES } from './queries.js';

/** The caller's clock may run a little ahead of ours. */
const CLOCK_ALLOWANCE_MS = 5 * MINUTE;

export const officeInvoice = (context) => companyRecord(context, INVOICES);

/** Saves `values`, keeps the `entry` in the pay history, and tells her with a message of this `kind`. */
async function save(context, before, { values, kind, entry }) {
  const { id: invoiceId, userId } = before;
  await updateRows(context, 'invoices', invoiceId, values);
  const after = await officeInvoice(context);
  const label = `${after.periodStart} to ${after.periodEnd}`;
  await addPayHistory(context, { userId, invoiceId, label, ...entry });
  sendMessage(context, 'invoices', invoiceId, { kind });
  return after;
}

/** Moves the lines of the days after `day` to another of her invoices. Extras name their invoice. */
async function moveLines(context, { from, to, day = '' }) {
  const isLater = (it) => it.and([it('invoiceId', '=', from), it('day', '>', day)]);
  const moved = await updateRows(context, 'invoice_lines', isLater, { invoiceId: to });
  for (const { refId } of moved.filter(({ kind }) => kind === 'extra'))
    await updateRows(context, 'extras', refId, { invoiceId: to });
}

export async function issueInvoice(context) {
  const invoice = await officeInvoice(context);
  if (invoice.status !== 'draft') return invoice;
  const { id, userId, lines, periodEnd } = invoice;
  const lastDay = context.body.lastDay ?? periodEnd;
  const issued = lines.filter(({ day }) => day <= lastDay);
  if (issued.length === 0) throw new Refusal('nothing_to_issue', { params: { lastDay } });

  const values = { status: 'issued', issuedAt: context.now };
  if (issued.length < lines.length) {
    // She may have only one draft at a time.
    await updateRows(context, 'invoices', id, values);
    const { id: to } = await openDraft(context, userId);
    await moveLines(context, { from: id, to, day: lastDay });
  }
  const afterCents = issued.reduce((total, { amountCents }) => total + amountCents, 0);
  return save(context, invoice, {
    values,
    kind: 'invoice_issued',
    entry: { action: 'invoice_issued', afterCents },
  });
}

/** The invoice keeps its id, and takes in whatever her draft holds by now. */
export async function reopenInvoice(context) {
  const invoice = await officeInvoice(context);
  if (invoice.status === 'draft') return invoice;
  if (invoice.paidCents > 0) throw new Refusal('invoice_has_payments');
  const { id: invoiceId, userId } = invoice;
  const draft = await draftOf(context, userId);
  if (draft) {
    await moveLines(context, { from: draft.id, to: invoiceId });
    for (const table of ['payments', 'pay_history'])
      await updateRows(context, table, { invoiceId: draft.id }, { invoiceId });
    await deleteIfEmpty(context, draft.id);
  }
  return save(context, invoice, {
    values: { status: 'draft', issuedAt: null },
    kind: 'invoice_reopened',
    entry: { action: 'invoice_reopened', beforeCents: invoice.totalCents },
  });
}

function statusWith({ totalCents }, paidCents) {
  if (paidCents === 0) return 'issued';
  return paidCents === totalCents ? 'paid' : 'partially_paid';
}

export async function addPayment(context) {
  const { now, body } = context;
  const { amountCents } = body;
  const paidAt = body.paidAt ?? now;
  if (paidAt > later(now, CLOCK_ALLOWANCE_MS))
    throw invalidField('paidAt', 'now or earlier, not in the future');
  const invoice = await officeInvoice(context);
  if (invoice.status === 'draft') throw wrongState(invoice);
  const owed = invoice.totalCents - invoice.paidCents;
  if (amountCents > owed)
    throw new Refusal('overpayment', { field: 'amountCents', params: { owed } });

  const id = randomUUID();
  await insertRow(context, 'payments', { id, invoiceId: invoice.id, amountCents, paidAt });
  const status = statusWith(invoice, invoice.paidCents + amountCents);
  return save(context, invoice, {
    values: { status },
    kind: `invoice_${status}`,
    entry: { action: 'payment_recorded', refId: id, afterCents: amountCents },
  });
}

export async function voidPayment(context) {
  const { now, params } = context;
  const invoice = await officeInvoice(context);
  const { id, amountCents, voidedAt } = found(
    invoice.payments.find((it) => it.id === params.paymentId),
  );
  if (voidedAt) return invoice;
  await updateRows(context, 'payments', id, { voidedAt: now });
  return save(context, invoice, {
    values: { status: statusWith(invoice, invoice.paidCents - amountCents) },
    kind: 'payment_voided',
    entry: { action: 'payment_voided', refId: id, beforeCents: amountCents },
  });
}
