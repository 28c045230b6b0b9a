import { dayOf } from '../../../rules/days.js';
import { day, form, id, required } from '../../../rules/fields.js';
import { blockForm, blockProblem } from '../../../rules/unavailability.js';
import { paged, pageFields, rangeFields, withinDays } from '../../http/lists.js';
import { Refusal } from '../../http/refusal.js';
import { extended, list, maybe, record, string } from '../../http/shapes.js';
import { herJobs } from '../jobs/queries.js';
import { workerName } from '../memberships/queries.js';
import { blocksOf } from './queries.js';

const blockShape = record({
  id: string,
  userId: string,
  companyId: string,
  date: string,
  reason: maybe(string),
});

const listing = (path, summary, shape, narrow) => ({
  method: 'GET',
  path,
  summary,
  query: form({ ...rangeFields, ...pageFields }),
  reply: list(shape),
  handle: (context) =>
    paged(
      withinDays(narrow(blocksOf(context), context), 'date', context.query)
        .orderBy('date')
        .orderBy('userId'),
      context.query,
    ),
});

export const worker = [
  listing('/unavailability', 'The days that she has blocked', blockShape, (blocks, { userId }) =>
    blocks.where('userId', '=', userId),
  ),
];

export const office = [
  listing(
    '/office/unavailability',
    'List blocked days',
    extended(blockShape, { workerName: string }),
    (blocks) => blocks.select(workerName('unavailability', 'userId').as('workerName')),
  ),
];

export const writes = [
  {
    method: 'POST',
    path: '/unavailability',
    summary: 'Block a day; blocking it again replaces the block',
    body: blockForm.shape({ id: required(id()), date: required(day()) }),
    status: 201,
    reply: blockShape,
    async apply({ db, userId, companyId, timeZone, now, body }) {
      const jobs = await herJobs(db, { userId, companyId, from: body.date, to: body.date });
      const problem = blockProblem(body.date, { today: dayOf(now, timeZone), jobs });
      if (problem) throw new Refusal(problem, { field: 'date' });
      const block = { reason: null, ...body, userId, companyId };
      await db
        .insertInto('unavailability')
        .values(block)
        .onConflict((it) => it.columns(['userId', 'companyId', 'date']).doUpdateSet(block))
        .execute();
      return block;
    },
  },
  {
    method: 'DELETE',
    path: '/unavailability/:id',
    summary: 'Unblock a day; one that is already free stays free',
    reply: record({}),
    async apply({ db, userId, companyId, params }) {
      await db
        .deleteFrom('unavailability')
        .where('userId', '=', userId)
        .where('companyId', '=', companyId)
        .where('id', '=', params.id)
        .execute();
      return {};
    },
  },
];
