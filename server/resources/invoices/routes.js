import { randomUUID } from 'node:crypto';
import { day, form, id, instant, oneOf, required, wholeNumber } from '../../../rules/fields.js';
import { recordFor } from '../changes/journal.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields } from '../../http/lists.js';
import { Refusal, wrongState } from '../../http/refusal.js';
import { list } from '../../http/shapes.js';
import { lockWorkers } from '../memberships/queries.js';
import {
  herInvoices,
  INVOICE_STATUSES,
  invoiceShape,
  invoicesOf,
  oneInvoice,
  withLines,
} from './queries.js';

const listOf = async ({ db, query }, invoices) =>
  withLines(db, await paged(invoices.orderBy('createdAt', 'desc').orderBy('id'), query));

async function lockedInvoice(context) {
  const read = () => oneInvoice(context, invoicesOf(context));
  await lockWorkers(context, [(await read()).userId]);
  return read();
}

async function moveOn(context, invoice, values) {
  await context.db.updateTable('invoices').set(values).where('id', '=', invoice.id).execute();
  const message = { kind: `invoice_${values.status}`, day: invoice.periodEnd };
  recordFor(context, invoice.userId, 'invoices', invoice.id, { message });
  return oneInvoice(context, invoicesOf(context));
}

export const worker = [
  {
    method: 'GET',
    path: '/invoices',
    summary: 'Her invoices, newest first; with `from`, older ones only if not fully paid before it',
    query: form({ from: day(), ...pageFields }),
    reply: list(invoiceShape),
    handle: (context) => listOf(context, herInvoices(context, context.query.from)),
  },
  {
    method: 'GET',
    path: '/invoices/:id',
    summary: 'One of her invoices',
    reply: invoiceShape,
    handle: (context) => oneInvoice(context, herInvoices(context)),
  },
];

export const office = [
  {
    method: 'GET',
    path: '/office/invoices',
    summary: 'List invoices, newest first',
    query: form({ status: oneOf(INVOICE_STATUSES), userId: id(), ...pageFields }),
    reply: list(invoiceShape),
    handle(context) {
      const { status, userId } = context.query;
      return listOf(context, whereGiven(invoicesOf(context), { status, userId }));
    },
  },
  {
    method: 'GET',
    path: '/office/invoices/:id',
    summary: 'An invoice with its lines and payments',
    reply: invoiceShape,
    handle: (context) => oneInvoice(context, invoicesOf(context)),
  },
  {
    method: 'POST',
    path: '/office/invoices/:id/issue',
    summary: 'Issue a draft; later work opens a new one',
    reply: invoiceShape,
    async handle(context) {
      const invoice = await lockedInvoice(context);
      return invoice.status === 'draft'
        ? moveOn(context, invoice, { status: 'issued', issuedAt: context.now })
        : invoice;
    },
  },
  {
    method: 'POST',
    path: '/office/invoices/:id/payments',
    summary: 'Record a payment against an issued invoice',
    body: form({ amountCents: required(wholeNumber(1, 1e12)), paidAt: instant() }),
    status: 201,
    reply: invoiceShape,
    async handle(context) {
      const { amountCents, paidAt } = context.body;
      const invoice = await lockedInvoice(context);
      if (invoice.status === 'draft') throw wrongState(invoice);
      const owed = invoice.totalCents - invoice.paidCents;
      if (amountCents > owed)
        throw new Refusal('overpayment', { field: 'amountCents', params: { owed } });
      const payment = {
        id: randomUUID(),
        invoiceId: invoice.id,
        amountCents,
        paidAt: paidAt ?? context.now,
      };
      await context.db.insertInto('payments').values(payment).execute();
      return moveOn(context, invoice, { status: amountCents === owed ? 'paid' : 'partially_paid' });
    },
  },
];
