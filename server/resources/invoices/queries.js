import { byFields } from '../../../rules/order.js';
import { groupedBy } from '../../db/queries.js';
import { found } from '../../http/refusal.js';
import { choice, instant, integer, list, maybe, record, string } from '../../http/shapes.js';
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

export const invoicesOf = ({ db, companyId }) =>
  db
    .selectFrom('invoices')
    .selectAll()
    .select(workerName('invoices', 'userId').as('workerName'))
    .where('companyId', '=', companyId);

const sum = (rows) => rows.reduce((total, { amountCents }) => total + amountCents, 0);

/** Hers. With `from`, an older one only if it is not fully paid, or had a payment since. */
export function herInvoices(context, from) {
  const hers = invoicesOf(context).where('userId', '=', context.userId);
  if (!from) return hers;
  const paidSince = context.db
    .selectFrom('payments')
    .select('payments.id')
    .whereRef('invoiceId', '=', 'invoices.id')
    .where('paidAt', '>=', from);
  return hers.where((it) =>
    it.or([it('createdAt', '>=', from), it('status', '!=', 'paid'), it.exists(paidSince)]),
  );
}

export const invoicesFeed = {
  table: 'invoices',
  shape: invoiceShape,
  queries: (context, { yearFrom }) => [herInvoices(context, yearFrom)],
  present: ({ db }, rows) => withLines(db, rows),
};

/** Totals and periods are worked out from the lines on every read, so they cannot disagree with them. */
export async function withLines(db, invoices) {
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

export async function oneInvoice({ db, params }, invoices) {
  const invoice = found(await invoices.where('id', '=', params.id).executeTakeFirst());
  return (await withLines(db, [invoice]))[0];
}
