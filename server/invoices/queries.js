import { groupedBy } from '../db/queries.js';
import { found } from '../http/refusal.js';
import { choice, instant, integer, list, maybe, record, string } from '../http/shapes.js';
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
  payments: list(record({ id: string, amountCents: integer, paidAt: instant })),
});

export const invoicesOf = ({ db, companyId }) =>
  db
    .selectFrom('invoices')
    .selectAll()
    .select(workerName('invoices', 'userId').as('workerName'))
    .where('companyId', '=', companyId);

const sum = (rows) => rows.reduce((total, { amountCents }) => total + amountCents, 0);

/** Totals and periods are worked out from the lines on every read, so they cannot disagree with them. */
export async function withLines(db, invoices) {
  const ids = invoices.map(({ id }) => id);
  const linesOf = await groupedBy(
    db.selectFrom('invoice_lines').selectAll().orderBy('day').orderBy('refId'),
    'invoiceId',
    ids,
  );
  const paymentsOf = await groupedBy(
    db.selectFrom('payments').selectAll().orderBy('paidAt').orderBy('id'),
    'invoiceId',
    ids,
  );
  return invoices.map((invoice) => {
    const [lines, payments] = [linesOf(invoice.id), paymentsOf(invoice.id)];
    const period = { periodStart: lines[0].day, periodEnd: lines.at(-1).day };
    return {
      ...invoice,
      ...period,
      lines,
      payments,
      totalCents: sum(lines),
      paidCents: sum(payments),
    };
  });
}

export async function oneInvoice({ db, params }, invoices) {
  const invoice = found(await invoices.where('id', '=', params.id).executeTakeFirst());
  return (await withLines(db, [invoice]))[0];
}
