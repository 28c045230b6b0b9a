import { randomUUID } from 'node:crypto';
import { extraForm } from '../../../rules/extras.js';
import { form, id, required, text } from '../../../rules/fields.js';
import { Refusal } from '../../http/refusal.js';
import { sendMessage } from '../../sync/journal.js';
import { insertRow, updateRows } from '../../sync/rows.js';
import { setLine } from '../invoices/billing.js';
import { addPayHistory } from '../invoices/history.js';
import { wasEverAssigned } from '../jobs/assignments.js';
import { referencedJob } from '../jobs/queries.js';
import { companyRecord } from '../lists.js';
import { officeList } from '../records/lists.js';
import { EXTRAS } from './queries.js';

const MESSAGE_KINDS = { extra_corrected: 'pay_changed' };

const dueFor = ({ status, amountCents }) => (status === 'approved' ? amountCents : 0);

/** Saves `values`, makes her draft agree, keeps the `action` in the pay history, and tells her. */
async function save(context, before, action, values) {
  const extra = { ...before, ...values };
  const { id: refId, userId, description: label, day } = extra;
  const amountCents = dueFor(extra);
  const billedOn = await setLine(context, userId, {
    kind: 'extra',
    refId,
    label,
    day,
    amountCents,
  });
  const invoiceId = amountCents > 0 ? billedOn : null;
  await updateRows(context, 'extras', refId, { ...values, invoiceId });

  const amountIn = action === 'extra_corrected' ? (it) => it.amountCents : dueFor;
  await addPayHistory(context, {
    userId,
    action,
    invoiceId: billedOn,
    refId,
    label,
    beforeCents: amountIn(before),
    afterCents: amountIn(extra),
    reason: extra.rejectionReason,
  });
  sendMessage(context, 'extras', refId, {
    kind: MESSAGE_KINDS[action] ?? action,
    title: label,
    day,
  });
  return { ...extra, invoiceId };
}

const namedExtra = (context) => companyRecord(context, EXTRAS);

const approval = ({ now }) => ({ status: 'approved', rejectionReason: null, decidedAt: now });

async function addExtra(context) {
  const { db, companyId, currency, now, body } = context;
  const job = await referencedJob(context, body.jobId);
  const userId = body.userId ?? job.assigneeId;
  if (!(await wasEverAssigned(db, job, userId)))
    throw new Refusal('never_her_job', { field: 'userId' });
  const { id } = await insertRow(context, 'extras', {
    ...body,
    id: randomUUID(),
    companyId,
    userId,
    currency,
    status: 'pending',
    createdAt: now,
  });
  return save(context, await companyRecord(context, EXTRAS, id), 'extra_added', approval(context));
}

const { description, amountCents, minutes } = extraForm.fields;

export const office = [
  officeList(EXTRAS, 'List requests for extra pay, newest first'),
  {
    method: 'POST',
    path: '/office/extras',
    summary: 'Add approved extra pay to a job, for its worker or for a former one',
    body: form({ jobId: required(id()), userId: id(), description, amountCents, minutes }),
    status: 201,
    reply: EXTRAS.shape,
    handle: addExtra,
  },
  {
    method: 'PATCH',
    path: '/office/extras/:id',
    summary: 'Correct the amount, unless it is on an issued invoice',
    body: form({ amountCents }),
    reply: EXTRAS.shape,
    async handle(context) {
      const extra = await namedExtra(context);
      if (extra.amountCents === context.body.amountCents) return extra;
      return save(context, extra, 'extra_corrected', context.body);
    },
  },
  {
    method: 'POST',
    path: '/office/extras/:id/approve',
    summary: 'Approve a pending or rejected request; doing so twice changes nothing',
    reply: EXTRAS.shape,
    async handle(context) {
      const extra = await namedExtra(context);
      return extra.status === 'approved'
        ? extra
        : save(context, extra, 'extra_approved', approval(context));
    },
  },
  {
    method: 'POST',
    path: '/office/extras/:id/reject',
    summary: 'Reject a request, also an approved one that is still on a draft',
    body: form({ reason: text({ max: 300 }) }),
    isBodyOptional: true,
    reply: EXTRAS.shape,
    async handle(context) {
      const extra = await namedExtra(context);
      const rejectionReason = context.body.reason ?? extra.rejectionReason;
      if (extra.status === 'rejected' && rejectionReason === extra.rejectionReason) return extra;
      const rejection = { status: 'rejected', rejectionReason, decidedAt: context.now };
      return save(context, extra, 'extra_rejected', rejection);
    },
  },
];
