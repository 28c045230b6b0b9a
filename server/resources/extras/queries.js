import { EXTRA_STATUSES } from '../../../rules/extras.js';
import { choice, instant, integer, maybe, string } from '../../http/shapes.js';
import { jobsPropertyName, ofItsJob, recordList } from '../records/lists.js';

export const EXTRAS = recordList({
  collection: 'extras',
  parentType: 'extra',
  statuses: EXTRA_STATUSES,
  fields: {
    userId: string,
    propertyName: string,
    day: string,
    description: string,
    amountCents: integer,
    // What she asked for, whatever the office made of it. One that the office added has none.
    requestedCents: maybe(integer),
    currency: string,
    minutes: maybe(integer),
    status: choice(EXTRA_STATUSES),
    rejectionReason: maybe(string),
    invoiceId: maybe(string),
    decidedAt: maybe(instant),
  },
  columns: () => [jobsPropertyName('extras'), ofItsJob('extras', 'day')],
});
