import { sql } from 'kysely';
import { jsonList } from '../../db/queries.js';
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
  payments: list(record({ id: string, amountCents: integer, paidAt: instant })),
});

export const invoicesOf = ({ db, companyId }) =>
  db
    .selectFrom('invoices')
    .selectAll()
    .select(workerName('invoices', 'userId').as('workerName'))
    .where('companyId', '=', companyId);

const sum = (rows) => rows.reduce((total, { amountCents }) => total + amountCents, 0);

/** An invoice's list as one column of JSON, which is read several times faster than its rows. */
function partsOf(db, table, list, [first, second]) {
  const rows = db
    .selectFrom(table)
    .whereRef('invoiceId', '=', 'invoices.id')
    .orderBy(`${table}.${first}`)
    .orderBy(`${table}.${second}`);
  const names = Object.keys(invoiceShape.properties[list].items.properties);
  const fields = names.map((name) => ({ name, value: sql.ref(`${table}.${name}`) }));
  return jsonList(db, rows, fields).as(list);
}

/** Totals and periods are worked out from the lines on every read, so they cannot disagree with them. */
export async function withLines(db, invoices) {
  if (invoices.length === 0) return [];
  const parts = await db
    .selectFrom('invoices')
    .select('id')
    .select(partsOf(db, 'invoice_lines', 'lines', ['day', 'refId']))
    .select(partsOf(db, 'payments', 'payments', ['paidAt', 'id']))
    .where(
      'id',
      'in',
      invoices.map(({ id }) => id),
    )
    .execute();
  const partsById = new Map(parts.map((it) => [it.id, it]));
  return invoices.map((invoice) => {
    const own = partsById.get(invoice.id);
    const [lines, payments] = [JSON.parse(own.lines), JSON.parse(own.payments)];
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
