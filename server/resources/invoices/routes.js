import { day, form, id, instant, oneOf, required, wholeNumber } from '../../../rules/fields.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields } from '../../http/lists.js';
import { list } from '../../http/shapes.js';
import { addPayment, issueInvoice, officeInvoice, reopenInvoice, voidPayment } from './changes.js';
import { payHistoryRoute } from './history.js';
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

const changing = { reply: invoiceShape, reread: officeInvoice };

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
    handle: officeInvoice,
  },
  {
    method: 'POST',
    path: '/office/invoices/:id/issue',
    summary: 'Issue a draft; work after its last day, or done later, goes on a new one',
    body: form({ lastDay: day() }),
    isBodyOptional: true,
    ...changing,
    handle: issueInvoice,
  },
  {
    method: 'POST',
    path: '/office/invoices/:id/reopen',
    summary:
      'Make an invoice with no standing payment her draft again, joined with the present one',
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
];
