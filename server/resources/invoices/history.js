// The record of what the office decided and corrected about pay. It is only ever added to.
import { form, id } from '../../../rules/fields.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields } from '../../http/lists.js';
import { instant, integer, list, maybe, record, string } from '../../http/shapes.js';
import { workerName } from '../memberships/queries.js';

/** `entry` is `{userId, action, invoiceId?, refId?, label?, beforeCents?, afterCents?, reason?}`. */
export const addPayHistory = ({ db, companyId, now }, entry) =>
  db
    .insertInto('pay_history')
    .values({ ...entry, companyId, at: now })
    .execute();

export const payHistoryRoute = {
  method: 'GET',
  path: '/office/pay-history',
  summary: 'The office’s decisions and corrections about pay, newest first',
  query: form({ userId: id(), invoiceId: id(), ...pageFields }),
  reply: list(
    record({
      at: instant,
      userId: string,
      workerName: string,
      action: string,
      invoiceId: maybe(string),
      refId: maybe(string),
      label: maybe(string),
      beforeCents: maybe(integer),
      afterCents: maybe(integer),
      reason: maybe(string),
    }),
  ),
  handle({ db, companyId, query }) {
    const { userId, invoiceId } = query;
    const entries = whereGiven(db.selectFrom('pay_history'), { companyId, userId, invoiceId })
      .selectAll()
      .select(workerName('pay_history').as('workerName'));
    return paged(entries.orderBy('position', 'desc'), query);
  },
};
