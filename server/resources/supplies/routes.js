import { sql } from 'kysely';
import { form, oneOf, required } from '../../../rules/fields.js';
import { SUPPLY_ACTIONS, SUPPLY_STATUSES, supplyForm } from '../../../rules/supplies.js';
import { recordOnJob } from '../changes/record.js';
import { found } from '../../http/refusal.js';
import { choice, integer, string } from '../../http/shapes.js';
import { companyJob } from '../jobs/queries.js';
import { addingTo } from '../records/adding.js';
import { feedOf, officeList, recordShape, shownRecord, workerList } from '../records/lists.js';
import * as catalog from './catalog.js';

const LINES = {
  table: 'supply_lines',
  path: '/supply-lines',
  parentType: 'supply',
  statuses: SUPPLY_STATUSES,
  columns: [sql`(select name from catalog_items where catalog_items.id = "itemId")`.as('itemName')],
  shape: recordShape({
    itemId: string,
    itemName: string,
    action: choice(SUPPLY_ACTIONS),
    quantity: integer,
    status: choice(SUPPLY_STATUSES),
  }),
};

export const supplyLinesFeed = feedOf(LINES);

export const worker = [...catalog.worker, workerList(LINES, 'The supply lines on her jobs')];

export const writes = [
  addingTo(LINES, {
    summary: 'Request an item, or report it stained, torn or missing',
    event: 'supply_line_added',
    form: supplyForm,
    // A retired item is still taken: her catalogue may be a day old.
    async more({ db, companyId, body }) {
      found(
        await db
          .selectFrom('catalog_items')
          .select('id')
          .where('id', '=', body.itemId)
          .where('companyId', '=', companyId)
          .executeTakeFirst(),
      );
      return { status: 'open' };
    },
    recordChange: (context, line) => recordOnJob(context, 'supplyLines', line),
  }),
];

export const office = [
  ...catalog.office,
  officeList(LINES, 'List supply lines, newest first'),
  {
    method: 'PATCH',
    path: '/office/supply-lines/:id',
    summary: 'Move a supply line on',
    body: form({ status: required(oneOf(SUPPLY_STATUSES)) }),
    reply: LINES.shape,
    async handle(context) {
      const { db, companyId, params, body } = context;
      const line = await shownRecord(context, LINES, params.id);
      if (line.status === body.status) return line;
      await db.updateTable('supply_lines').set(body).where('id', '=', line.id).execute();
      const { day } = await companyJob(db, { companyId, id: line.jobId });
      const message = { kind: `supply_${body.status}`, title: line.itemName, day };
      recordOnJob(context, 'supplyLines', line, body.status === 'open' ? undefined : message);
      return { ...line, ...body };
    },
  },
];
