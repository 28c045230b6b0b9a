import { tzOffset, tzScan } from '@date-fns/tz';
import { MINUTE_MS } from '../../../rules/offsets.js';
import { memoized } from '../../memoized.js';

const YEARS_EACH_WAY = 5;

const scan = memoized((timeZone, year) => {
  const start = new Date(Date.UTC(year - YEARS_EACH_WAY, 0));
  const end = new Date(Date.UTC(year + YEARS_EACH_WAY + 1, 0));
  const changes = tzScan(timeZone, { start, end }).map(({ date, offset }) => ({
    // tzScan gives the next whole hour of UTC, but Adelaide and St. John's change between two.
    from: [45, 30, 15, 0]
      .map((minutes) => new Date(date - minutes * MINUTE_MS))
      .find((it) => tzOffset(timeZone, it) === offset)
      .toISOString(),
    minutes: offset,
  }));
  return [{ from: null, minutes: tzOffset(timeZone, start) }, ...changes];
});

/** The zone's offsets over whole years around `now`, so that they stay the same all year. */
export const utcOffsetsOf = (timeZone, now) => scan(timeZone, new Date(now).getUTCFullYear());
