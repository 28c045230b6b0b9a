import { EXTRA_STATUSES } from '../../../rules/extras.js';
import { checkRange } from '../../http/lists.js';
import { choice, instant, integer, maybe, string } from '../../http/shapes.js';
import { feedOf, recordShape } from '../records/lists.js';

/**
 * Her own, even where the job has since gone to someone else, who never sees them. A list with no
 * last day holds every pending one, however old its job.
 */
function herOwn(extras, { userId, companyId }, { from, to }) {
  checkRange({ from, to });
  return extras
    .innerJoin('jobs', 'jobs.id', 'extras.jobId')
    .where('userId', '=', userId)
    .where('extras.companyId', '=', companyId)
    .where((it) =>
      to
        ? it.between('day', from ?? '', to)
        : it.or([it('day', '>=', from ?? ''), it('extras.status', '=', 'pending')]),
    );
}

export const EXTRAS = {
  table: 'extras',
  path: '/extras',
  parentType: 'extra',
  statuses: EXTRA_STATUSES,
  shape: recordShape({
    userId: string,
    description: string,
    amountCents: integer,
    currency: string,
    minutes: maybe(integer),
    status: choice(EXTRA_STATUSES),
    rejectionReason: maybe(string),
    invoiceId: maybe(string),
    decidedAt: maybe(instant),
  }),
  hers: herOwn,
};

export const extrasFeed = feedOf(EXTRAS, 'yearFrom');
