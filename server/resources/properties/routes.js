import { opensProperty } from '../../../rules/jobs.js';
import { Refusal } from '../../http/refusal.js';
import { integer, list, record, string } from '../../http/shapes.js';
import { ownJob } from '../jobs/queries.js';
import {
  accessProperties,
  asProperty,
  companyProperty,
  herProperties,
  propertyShape,
} from './queries.js';

export { office } from './office.js';

export const worker = [
  {
    method: 'GET',
    path: '/properties',
    summary: 'The properties of her jobs and tickets, without their access details',
    reply: list(propertyShape),
    handle: async (context) =>
      (await herProperties(context).orderBy('name').orderBy('id').execute()).map((row) =>
        asProperty(context, row),
      ),
  },
  {
    method: 'GET',
    path: '/jobs/:id/access',
    summary:
      'The door code, key and Wi-Fi, while her job is accepted or in progress, until a week after its end',
    reply: record({ propertyId: string, accessVersion: integer, ...accessProperties }),
    async handle(context) {
      const { db, userId, companyId, params, now } = context;
      const job = await ownJob(db, { companyId, userId, ...params }).catch((error) => {
        throw error instanceof Refusal ? new Refusal('access_hidden') : error;
      });
      if (!opensProperty(job, Date.parse(now))) throw new Refusal('access_hidden');
      return { ...(await companyProperty(context, job.propertyId)), propertyId: job.propertyId };
    },
  },
];
