import { updateRows } from '../../sync/rows.js';

/** After a job has moved, the lines of its extras take its new day, unless they have been issued. */
export function followJobDay(context, { id, day }) {
  const { db } = context;
  const onDrafts = db
    .selectFrom('extras')
    .innerJoin('invoices', 'invoices.id', 'extras.invoiceId')
    .select('extras.id')
    .where('jobId', '=', id)
    .where('invoices.status', '=', 'draft');
  const stale = (it) =>
    it.and([it('kind', '=', 'extra'), it('refId', 'in', onDrafts), it('day', '!=', day)]);
  return updateRows(context, 'invoice_lines', stale, { day });
}
