import { opensProperty } from '../../../rules/jobs.js';
import { Refusal } from '../../http/refusal.js';
import { integer, record, string } from '../../http/shapes.js';
import { visibleRows } from '../../sync/collections.js';
import { companyRecord, listRoute } from '../lists.js';
import { accessProperties, PROPERTIES } from './queries.js';

export { office } from './office.js';

export const worker = [
  listRoute(PROPERTIES, {
    summary: 'The properties of her jobs and tickets, without their access details',
  }),
  {
    method: 'GET',
    path: '/jobs/:id/access',
    summary:
      'The door code, key and Wi-Fi, while her job is accepted or in progress, until a week after its end',
    reply: record({ propertyId: string, accessVersion: integer, ...accessProperties }),
    async handle(context) {
      const job = await visibleRows(context, 'jobs', { ids: [context.params.id] })
        .selectAll('jobs')
        .executeTakeFirst();
      if (!job || !opensProperty(job, Date.parse(context.now))) throw new Refusal('access_hidden');
      const { propertyId } = job;
      return { ...(await companyRecord(context, PROPERTIES, propertyId)), propertyId };
    },
  },
];
