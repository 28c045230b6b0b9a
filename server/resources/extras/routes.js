import { EXTRA_STATUSES, extraForm } from '../../../rules/extras.js';
import { announce } from '../changes/announce.js';
import { withinDays } from '../../http/lists.js';
import { found, wrongState } from '../../http/refusal.js';
import { choice, instant, integer, maybe, string } from '../../http/shapes.js';
import { billExtra } from '../invoices/billing.js';
import { addingTo } from '../records/adding.js';
import { officeList, recordShape, recordsOf, workerList } from '../records/lists.js';

const EXTRAS = {
  table: 'extras',
  path: '/extras',
  parentType: 'extra',
  statuses: EXTRA_STATUSES,
  shape: recordShape({
    userId: string,
    description: string,
    amountCents: integer,
    currency: string,
    minutes: maybe(integer),
    status: choice(EXTRA_STATUSES),
    invoiceId: maybe(string),
    decidedAt: maybe(instant),
  }),
};

/** Her own, even where the job has since gone to someone else, who never sees them. */
const herOwn = (extras, { userId, companyId, query }) =>
  withinDays(
    extras
      .innerJoin('jobs', 'jobs.id', 'extras.jobId')
      .where('userId', '=', userId)
      .where('extras.companyId', '=', companyId),
    'day',
    query,
  );

const deciding = (verb, status) => ({
  method: 'POST',
  path: `/office/extras/:id/${verb}`,
  summary: `Mark a pending request ${status}; doing so twice changes nothing`,
  reply: EXTRAS.shape,
  async handle(context) {
    const { db, params, now } = context;
    const extra = found(
      await recordsOf(context, EXTRAS).where('id', '=', params.id).forUpdate().executeTakeFirst(),
    );
    if (extra.status === status) return extra;
    if (extra.status !== 'pending') throw wrongState(extra);
    const invoiceId = status === 'approved' ? await billExtra(context, extra) : null;
    const decision = { status, invoiceId, decidedAt: now };
    await db.updateTable('extras').set(decision).where('id', '=', extra.id).execute();
    await announce(context, [extra.userId], `extra_${status}`, extra.description);
    return { ...extra, ...decision };
  },
});

export const worker = [workerList(EXTRAS, 'Her requests for extra pay', herOwn)];

export const writes = [
  addingTo(EXTRAS, {
    summary: 'Ask for extra pay',
    form: extraForm,
    more: ({ currency }) => ({ currency, status: 'pending' }),
  }),
];

export const office = [
  officeList(EXTRAS, 'List requests for extra pay, newest first'),
  deciding('approve', 'approved'),
  deciding('reject', 'rejected'),
];
