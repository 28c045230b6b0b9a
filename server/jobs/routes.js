import { day, form, required } from '../../rules/fields.js';
import { prepared } from '../db/queries.js';
import { checkRange } from '../http/lists.js';
import { list } from '../http/shapes.js';
import { inScheduleOrder, jobShape, jobsOf, ownJob } from './queries.js';
import { stepKind } from './step.js';

export { office } from './office.js';

const herJobs = prepared((db, by) =>
  inScheduleOrder(
    jobsOf(db, by.companyId)
      .where('assigneeId', '=', by.userId)
      .where('day', '>=', by.from)
      .where('day', '<=', by.to),
  ),
);

export const worker = [
  {
    method: 'GET',
    path: '/jobs',
    summary: 'Her jobs on these days, both included',
    query: form({ from: required(day()), to: required(day()) }),
    reply: list(jobShape),
    handle({ db, userId, companyId, query }) {
      checkRange(query);
      return herJobs(db, { userId, companyId, ...query });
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

export const writes = [stepKind];
