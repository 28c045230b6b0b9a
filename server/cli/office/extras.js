import { EXTRA_STATUSES } from '../../../rules/extras.js';
import { pathOf } from './client.js';
import { BY_JOB, byStatus, moneyIn, newest, TO_COME, whoAndWhere, WORKER } from './listing.js';

const amount = { '--amount <amount>': 'such as 25.50 or 25,50' };

export default {
  name: 'extras',
  about: 'extra pay; name a request by the start of its id',
  columns: (office) => ({
    ...whoAndWhere(office),
    For: 'description',
    Amount: moneyIn(office, 'amountCents'),
    Minutes: 'minutes',
    Status: 'status',
    Reason: 'rejectionReason',
    ...TO_COME,
  }),
  commands: {
    list: newest('extras', { ...BY_JOB, ...byStatus(EXTRA_STATUSES) }),
    add: {
      about: 'put extra pay on her draft invoice, also for a cancelled job',
      needs: { '--job <job>': 'the job', ...amount, '--description <text>': 'what it is for' },
      takes: { '--minutes <minutes>': 'the time that it took', ...WORKER },
      run: ({ api }, input) =>
        api.post('/office/extras', {
          jobId: input.job.id,
          userId: input.worker?.id,
          amountCents: input.amount,
          description: input.description,
          minutes: input.minutes,
        }),
    },
    'approve <extra>': {
      about: 'approve a request, also a rejected one, which puts it on her draft invoice',
      edits: 'extra',
      run: ({ api }, { extra }) => api.post(`${pathOf('extras', extra)}/approve`),
    },
    'reject <extra>': {
      about: 'reject a request, also an approved one that is still on a draft',
      takes: { '--reason <text>': 'she sees it' },
      edits: 'extra',
      run: ({ api }, { extra, reason }) =>
        api.post(`${pathOf('extras', extra)}/reject`, { reason }),
    },
    'edit <extra>': {
      about: 'correct the amount, unless it is on an issued invoice',
      needs: amount,
      edits: 'extra',
      run: ({ api }, input) =>
        api.patch(pathOf('extras', input.extra), { amountCents: input.amount }),
    },
  },
};
