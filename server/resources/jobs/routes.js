import { day, form, required } from '../../../rules/fields.js';
import { checkRange } from '../../http/lists.js';
import { list } from '../../http/shapes.js';
import { inScheduleOrder, jobShape, ownJob, workerJobs } from './queries.js';
import { releaseKind, stepKind, withdrawalKind } from './step.js';

export { office } from './office.js';

export const worker = [
  {
    method: 'GET',
    path: '/jobs',
    summary: 'Her jobs on these days, both included',
    query: form({ from: required(day()), to: required(day()) }),
    reply: list(jobShape),
    handle({ query, ...context }) {
      checkRange(query);
      return inScheduleOrder(
        workerJobs(context).where('lastDay', '>=', query.from).where('day', '<=', query.to),
      ).execute();
    },
  },
  {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'One of her jobs',
    reply: jobShape,
    handle: ({ db, userId, companyId, params }) => ownJob(db, { companyId, userId, ...params }),
  },
];

export const writes = [stepKind, releaseKind, withdrawalKind];
