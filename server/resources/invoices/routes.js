import { day, form, id, instant, oneOf, required, wholeNumber } from '../../../rules/fields.js';
import { extended } from '../../http/shapes.js';
import { listRoute, officeListRoute, officeRecordRoute, recordRoute } from '../lists.js';
import { addPayment, issueInvoice, officeInvoice, reopenInvoice, voidPayment } from './changes.js';
import { payHistoryRoute } from './history.js';
import { INVOICE_STATUSES, INVOICES, invoiceShape } from './queries.js';
import { unsettledRoute, unsettledShape, unsettledWork } from './unsettled.js';

const changing = { reply: invoiceShape, reread: officeInvoice };

async function withUnsettled(context, invoice) {
  const { lastDay } = context.body;
  const unsettled = await unsettledWork(context, { userId: invoice.userId, lastDay });
  return { ...invoice, unsettled };
}

export const worker = [
  listRoute(INVOICES, {
    summary: 'Her invoices, newest first; with `from`, older ones only if not fully paid before it',
    query: { from: day() },
  }),
  recordRoute(INVOICES, 'One of her invoices'),
];

export const office = [
  officeListRoute(INVOICES, {
    summary: 'List invoices, newest first',
    query: { status: oneOf(INVOICE_STATUSES), userId: id() },
  }),
  officeRecordRoute(INVOICES, 'An invoice with its lines and payments'),
  {
    method: 'POST',
    path: '/office/invoices/:id/issue',
    summary: 'Issue a draft; work after its last day, or done later, goes on a new one',
    body: form({ lastDay: day() }),
    isBodyOptional: true,
    reply: extended(invoiceShape, { unsettled: unsettledShape }),
    reread: async (context) => withUnsettled(context, await officeInvoice(context)),
    handle: async (context) => withUnsettled(context, await issueInvoice(context)),
  },
  {
    method: 'POST',
    path: '/office/invoices/:id/reopen',
    summary: 'Make an unpaid invoice her draft again, joined with the present one',
    ...changing,
    handle: reopenInvoice,
  },
  {
    method: 'POST',
    path: '/office/invoices/:id/payments',
    summary: 'Record a payment against an issued invoice',
    body: form({ amountCents: required(wholeNumber(1, 1e12)), paidAt: instant() }),
    status: 201,
    ...changing,
    handle: addPayment,
  },
  {
    method: 'DELETE',
    path: '/office/invoices/:id/payments/:paymentId',
    summary: 'Void a payment, which stays on record',
    ...changing,
    handle: voidPayment,
  },
  payHistoryRoute,
  unsettledRoute,
];
