// A membership's `utcOffsets` are its company's clock: `{from, minutes}` in order, the first from
// null. The app goes by them, since an old phone's zone rules are outdated or lack the zone.
export const MINUTE_MS = 60_000;

/** How many minutes the company's clock is ahead of UTC. */
export function offsetAt(instant, utcOffsets) {
  const at = new Date(instant).toISOString();
  return utcOffsets.findLast(({ from }) => from === null || from <= at).minutes;
}

/** The same for the clock of the phone itself. */
export const phoneOffsetAt = (instant) => -new Date(instant).getTimezoneOffset();

/** The instant moved so that it reads in UTC as it does on a clock that is `minutes` ahead. */
export const onClock = (instant, minutes) =>
  new Date(new Date(instant).getTime() + minutes * MINUTE_MS);

export const companyDayOf = (instant, { utcOffsets }) =>
  onClock(instant, offsetAt(instant, utcOffsets)).toISOString().slice(0, 10);
