import { EXTRA_STATUSES, extraForm } from '../../../rules/extras.js';
import { recordPrivate } from '../changes/record.js';
import { checkRange } from '../../http/lists.js';
import { wrongState } from '../../http/refusal.js';
import { choice, instant, integer, maybe, string } from '../../http/shapes.js';
import { billExtra } from '../invoices/billing.js';
import { companyJob } from '../jobs/queries.js';
import { lockWorkers } from '../memberships/queries.js';
import { addingTo } from '../records/adding.js';
import { feedOf, officeList, recordShape, shownRecord, workerList } from '../records/lists.js';

/**
 * Her own, even where the job has since gone to someone else, who never sees them. A list with no
 * last day holds every pending one, however old its job.
 */
function herOwn(extras, { userId, companyId }, { from, to }) {
  checkRange({ from, to });
  return extras
    .innerJoin('jobs', 'jobs.id', 'extras.jobId')
    .where('userId', '=', userId)
    .where('extras.companyId', '=', companyId)
    .where((it) =>
      to
        ? it.between('day', from ?? '', to)
        : it.or([it('day', '>=', from ?? ''), it('extras.status', '=', 'pending')]),
    );
}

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
  hers: herOwn,
};

export const extrasFeed = feedOf(EXTRAS, 'yearFrom');

async function lockedExtra(context) {
  const read = () => shownRecord(context, EXTRAS, context.params.id);
  await lockWorkers(context, [(await read()).userId]);
  return read();
}

const deciding = (verb, status) => ({
  method: 'POST',
  path: `/office/extras/:id/${verb}`,
  summary: `Mark a pending request ${status}; doing so twice changes nothing`,
  reply: EXTRAS.shape,
  async handle(context) {
    const { db, companyId, now } = context;
    const extra = await lockedExtra(context);
    if (extra.status === status) return extra;
    if (extra.status !== 'pending') throw wrongState(extra);
    const invoiceId = status === 'approved' ? await billExtra(context, extra) : null;
    const decision = { status, invoiceId, decidedAt: now };
    await db.updateTable('extras').set(decision).where('id', '=', extra.id).execute();
    const { day } = await companyJob(db, { companyId, id: extra.jobId });
    recordPrivate(context, 'extras', extra, {
      kind: `extra_${status}`,
      title: extra.description,
      day,
    });
    return { ...extra, ...decision };
  },
});

export const worker = [workerList(EXTRAS, 'Her requests for extra pay')];

export const writes = [
  addingTo(EXTRAS, {
    summary: 'Ask for extra pay',
    form: extraForm,
    more: ({ currency }) => ({ currency, status: 'pending' }),
    recordChange: (context, extra) => recordPrivate(context, 'extras', extra),
  }),
];

export const office = [
  officeList(EXTRAS, 'List requests for extra pay, newest first'),
  deciding('approve', 'approved'),
  deciding('reject', 'rejected'),
];
