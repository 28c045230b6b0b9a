import { monthEnd, monthStart } from '../../../rules/days.js';

const months = (day, first, last = first) => ({
  from: monthStart(day, first),
  to: monthEnd(day, last),
});

/** Adds the month that she is looking at, when the usual windows do not reach it. */
const withFocus = (windows, day) =>
  !day || windows.some(({ from, to }) => from <= day && day <= to)
    ? windows
    : [...windows, months(day, 0)];

/**
 * The lists that the phone keeps for each company, most needed first: that is the order in which
 * they are fetched, and the reverse of the order in which a full disk gives them up.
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
];
