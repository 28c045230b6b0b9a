import { extraForm } from '../../../rules/extras.js';
import { addingTo } from '../records/adding.js';
import { workerList } from '../records/lists.js';
import { EXTRAS } from './queries.js';

export { office } from './office.js';

export const worker = [workerList(EXTRAS, 'Her requests for extra pay')];

export const writes = [
  addingTo(EXTRAS, {
    summary: 'Ask for extra pay',
    form: extraForm,
    event: 'extra_requested',
    more: ({ currency, body }) => ({
      currency,
      status: 'pending',
      requestedCents: body.amountCents,
    }),
  }),
];
