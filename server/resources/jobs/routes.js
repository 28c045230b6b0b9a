import { day, required } from '../../../rules/fields.js';
import { listRoute, workerRecord } from '../lists.js';
import { JOBS } from './queries.js';

export { office } from './office.js';
export { writes } from './step.js';

export const lists = [JOBS];

export const worker = [
  listRoute(JOBS, {
    summary: 'Her jobs that touch these days; with no `to`, also older ones that are unfinished',
    query: { from: required(day()), to: day() },
  }),
  {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'One of her jobs',
    reply: JOBS.shape,
    handle: (context) => workerRecord(context, JOBS, context.params.id),
  },
];
