import { dayOf } from '../../../rules/days.js';
import { day, form, id, required } from '../../../rules/fields.js';
import { blockForm, blockProblem } from '../../../rules/unavailability.js';
import { paged, pageFields, rangeFields, withinDays } from '../../http/lists.js';
import { Refusal } from '../../http/refusal.js';
import { extended, list, maybe, record, string } from '../../http/shapes.js';
import { recordFor, restate } from '../../sync/journal.js';
import { herJobs } from '../jobs/queries.js';
import { workerName } from '../memberships/queries.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { blocksOf, herBlocks, removeBlocks } from './queries.js';

const blockShape = record({
  id: string,
  userId: string,
  companyId: string,
  date: string,
  reason: maybe(string),
});

export const blockedDaysFeed = {
  table: 'unavailability',
  shape: blockShape,
  queries: (context, { from }) => [herBlocks(context).where('date', '>=', from)],
};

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
    async apply(context) {
      const { db, userId, companyId, timeZone, now, body } = context;
      const { date } = body;
      const jobs = await herJobs(context)
        .where('day', '<=', date)
        .where('lastDay', '>=', date)
        .execute();
      const problem = blockProblem(date, { today: dayOf(now, timeZone), jobs });
      if (problem) throw new Refusal(problem, { field: 'date' });
      const namesake = herBlocks(context).where('id', '=', body.id).where('date', '!=', date);
      if (await namesake.executeTakeFirst()) throw new Refusal('id_taken', { field: 'id' });

      const block = { reason: null, ...body, userId, companyId };
      await removeBlocks(context, (it) => it('date', '=', date));
      await db.insertInto('unavailability').values(block).execute();
      recordFor(context, userId, 'blockedDays', block.id);
      await tellOffice(context, 'day_blocked', block);
      return block;
    },
  },
  {
    method: 'DELETE',
    path: '/unavailability/:id',
    summary: 'Unblock a day; one that is already free stays free',
    reply: record({}),
    async apply(context) {
      const [block] = await removeBlocks(context, (it) => it('id', '=', context.params.id));
      if (block) await tellOffice(context, 'day_unblocked', block);
      restate(context, 'blockedDays', context.params.id);
      return {};
    },
  },
];
