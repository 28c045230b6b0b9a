import { day, required } from '../../../rules/fields.js';
import { listRoute, recordRoute } from '../lists.js';
import { JOBS } from './queries.js';

export { office } from './office.js';
export { writes } from './step.js';

export const worker = [
  listRoute(JOBS, {
    summary: 'Her jobs that touch these days; with no `to`, also older ones that are unfinished',
    query: { from: required(day()), to: day() },
  }),
  recordRoute(JOBS, 'One of her jobs'),
];
