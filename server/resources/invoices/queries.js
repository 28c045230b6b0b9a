import { byFields } from '../../../rules/order.js';
import { groupedBy } from '../../db/queries.js';
import { choice, instant, integer, list, maybe, record, string } from '../../http/shapes.js';
import { NEWEST_FIRST } from '../lists.js';
import { workerName } from '../memberships/queries.js';

export const INVOICE_STATUSES = ['draft', 'issued', 'partially_paid', 'paid'];

export const invoiceShape = record({
  id: string,
  companyId: string,
  userId: string,
  workerName: string,
  periodStart: string,
  periodEnd: string,
  currency: string,
  status: choice(INVOICE_STATUSES),
  issuedAt: maybe(instant),
  totalCents: integer,
  paidCents: integer,
  lines: list(
    record({
      kind: choice(['job', 'extra']),
      refId: string,
      label: string,
      day: string,
      amountCents: integer,
    }),
  ),
  payments: list(
    record({ id: string, amountCents: integer, paidAt: instant, voidedAt: maybe(instant) }),
  ),
});

const sum = (rows) => rows.reduce((total, { amountCents }) => total + amountCents, 0);

/** Totals and periods are worked out from the lines on every read, so they cannot disagree with them. */
async function withLines({ db }, invoices) {
  const ids = invoices.map(({ id }) => id);
  const [linesOf, paymentsOf] = await Promise.all(
    ['invoice_lines', 'payments'].map((table) =>
      groupedBy(db.selectFrom(table).selectAll(), 'invoiceId', ids),
    ),
  );
  return invoices.map((invoice) => {
    const lines = linesOf(invoice.id).sort(byFields('day', 'refId'));
    const payments = paymentsOf(invoice.id).sort(byFields('paidAt', 'id'));
    // A draft that holds only voided payments has no lines.
    const days = lines.length > 0 ? lines.map(({ day }) => day) : [invoice.createdAt.slice(0, 10)];
    const period = { periodStart: days[0], periodEnd: days.at(-1) };
    return {
      ...invoice,
      ...period,
      lines,
      payments,
      totalCents: sum(lines),
      paidCents: sum(payments.filter(({ voidedAt }) => !voidedAt)),
    };
  });
}

export const INVOICES = {
  collection: 'invoices',
  shape: invoiceShape,
  columns: () => [workerName('invoices').as('workerName')],
  order: NEWEST_FIRST,
  present: withLines,
};
