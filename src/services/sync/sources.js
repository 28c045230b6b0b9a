import { monthEnd, monthStart, shiftDay } from '../../../rules/days.js';
import { covers } from './cache/view.js';

const months = (day, first, last = first) => ({
  from: monthStart(day, first),
  to: monthEnd(day, last),
});

/** Adds the month that she is looking at, when the usual windows do not reach it. */
const withFocus = (windows, day) =>
  covers({ windows }, day) ? windows : [...windows, months(day, 0)];

// Windows begin on the first of a month, so that their ETags last.
const recent = (today) => ({ from: monthStart(shiftDay(today, -7)) });
const whole = () => [{}];
const ofRecentJobs = ({ today, focusDay }) => withFocus([recent(today)], focusDay);

/**
 * The lists that the phone keeps for each company, most needed first: the first is fetched ahead of
 * the rest, and a full disk gives them up from the last.
 */
export const SOURCES = [
  {
    collection: 'jobs',
    path: '/jobs',
    // A month to a page, so that an answer rewrites and fetches again only its own month.
    windows: ({ today, focusDay }) =>
      withFocus(
        [months(today, 0), months(today, 1), months(today, -1), months(today, 2, 13)],
        focusDay,
      ),
  },
  { collection: 'properties', path: '/properties', windows: whole },
  {
    collection: 'blockedDays',
    path: '/unavailability',
    windows: ({ today }) => [{ from: monthStart(today) }],
  },
  { collection: 'notes', path: '/notes', windows: ofRecentJobs },
  { collection: 'catalog', path: '/catalog-items', windows: whole },
  { collection: 'supplyLines', path: '/supply-lines', windows: ofRecentJobs },
  { collection: 'extras', path: '/extras', windows: ofRecentJobs },
  { collection: 'incidents', path: '/incidents', windows: ofRecentJobs },
  {
    collection: 'tickets',
    path: '/tickets',
    windows: ({ today, membership }) => (membership.maintenanceEnabled ? [recent(today)] : []),
  },
  { collection: 'photos', path: '/photos', windows: ofRecentJobs },
  {
    collection: 'invoices',
    path: '/invoices',
    windows: ({ today }) => [{ from: monthStart(today, -12) }],
  },
];
