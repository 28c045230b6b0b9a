import { day, form, required } from '../../../rules/fields.js';
import { checkRange } from '../../http/lists.js';
import { list } from '../../http/shapes.js';
import { herJobsAsJson, jobShape, ownJob } from './queries.js';
import { stepKind } from './step.js';

export { office } from './office.js';

export const worker = [
  {
    method: 'GET',
    path: '/jobs',
    summary: 'Her jobs on these days, both included',
    query: form({ from: required(day()), to: required(day()) }),
    reply: list(jobShape),
    async handle({ db, userId, companyId, query }) {
      checkRange(query);
      return (await herJobsAsJson(db, { userId, companyId, ...query }))[0].json;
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
