import { dayOf } from '../../../rules/days.js';
import { day, id, required } from '../../../rules/fields.js';
import { blockForm, blockProblem } from '../../../rules/unavailability.js';
import { rangeFields } from '../../http/lists.js';
import { Refusal } from '../../http/refusal.js';
import { maybe, record, string } from '../../http/shapes.js';
import { canSee, visibleRows } from '../../sync/collections.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { insertRow } from '../../sync/rows.js';
import { forOffice, listRoute, officeListRoute } from '../lists.js';
import { workerName } from '../memberships/queries.js';
import { removeBlocks } from './queries.js';

const blockShape = record({
  id: string,
  userId: string,
  companyId: string,
  date: string,
  reason: maybe(string),
});

const BLOCKS = { collection: 'blockedDays', shape: blockShape, order: ['date', 'userId'] };
const OFFICE_BLOCKS = forOffice(BLOCKS, {
  fields: { workerName: string },
  columns: [workerName('unavailability').as('workerName')],
});

export const worker = [
  listRoute(BLOCKS, { summary: 'The days that she has blocked', query: rangeFields }),
];

export const office = [
  officeListRoute(OFFICE_BLOCKS, {
    summary: 'List blocked days',
    query: rangeFields,
    dayColumn: 'date',
  }),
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
      const { userId, companyId, timeZone, now, body } = context;
      const { date } = body;
      const jobs = await visibleRows(context, 'jobs')
        .selectAll('jobs')
        .where('day', '<=', date)
        .where('lastDay', '>=', date)
        .execute();
      const problem = blockProblem(date, { today: dayOf(now, timeZone), jobs });
      if (problem) throw new Refusal(problem, { field: 'date' });

      await removeBlocks(context, (it) => it('date', '=', date));
      if (await canSee(context, 'blockedDays', body.id))
        throw new Refusal('id_taken', { field: 'id' });
      const block = await insertRow(context, 'unavailability', { ...body, userId, companyId });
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
      return {};
    },
  },
];
