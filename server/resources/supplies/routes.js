import { form, oneOf, required } from '../../../rules/fields.js';
import { SUPPLY_ACTIONS, SUPPLY_STATUSES, supplyForm } from '../../../rules/supplies.js';
import { lookedUp } from '../../db/queries.js';
import { choice, integer, string } from '../../http/shapes.js';
import { sendMessage } from '../../sync/journal.js';
import { updateRows } from '../../sync/rows.js';
import { companyRecord } from '../lists.js';
import { addingTo } from '../records/adding.js';
import { officeList, ofItsJob, recordList, workerList } from '../records/lists.js';
import * as catalog from './catalog.js';

const LINES = recordList({
  collection: 'supplyLines',
  parentType: 'supply',
  statuses: SUPPLY_STATUSES,
  fields: {
    itemId: string,
    itemName: string,
    action: choice(SUPPLY_ACTIONS),
    quantity: integer,
    status: choice(SUPPLY_STATUSES),
  },
  columns: () => [
    lookedUp('catalog_items', 'name', 'itemId').as('itemName'),
    ofItsJob('supply_lines', 'day'),
  ],
});

export const worker = [...catalog.worker, workerList(LINES, 'The supply lines on her jobs')];

export const writes = [
  addingTo(LINES, {
    summary: 'Request an item, or report it stained, torn or missing',
    event: 'supply_line_added',
    form: supplyForm,
    // A retired item is still taken: her catalogue may be a day old.
    async more(context) {
      await companyRecord(context, catalog.ITEMS, context.body.itemId);
      return { status: 'open' };
    },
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
      const { body } = context;
      const line = await companyRecord(context, LINES);
      if (line.status === body.status) return line;
      await updateRows(context, 'supply_lines', line.id, body);
      const message = { kind: `supply_${body.status}`, title: line.itemName, day: line.day };
      if (body.status !== 'open') sendMessage(context, 'supplyLines', line.id, message);
      return { ...line, ...body };
    },
  },
];
