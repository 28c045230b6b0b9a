import { sql } from 'kysely';

/** Keeps the amount that she asked for, and moves extras on drafts to the day that their job now has. */
export default async function extras(tx) {
  await tx.schema.alterTable('extras').addColumn('requestedCents', 'bigint').execute();
  // Its first correction holds the amount that she asked for. One that the office added has none.
  await sql`update extras set "requestedCents" = correction."beforeCents"
    from pay_history as correction
    where correction."refId" = extras.id and correction.position in (
      select min(position) from pay_history where action = 'extra_corrected' group by "refId")`.execute(
    tx,
  );
  await sql`update extras set "requestedCents" = case
    when id in (select "refId" from pay_history where action = 'extra_added') then null
    else coalesce("requestedCents", "amountCents") end`.execute(tx);
  await sql`update invoice_lines set day = jobs.day
    from extras join jobs on jobs.id = extras."jobId"
    where kind = 'extra' and "refId" = extras.id
    and invoice_lines."invoiceId" in (select id from invoices where status = 'draft')`.execute(tx);
}
