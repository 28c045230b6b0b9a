// Format 1 kept only the name of a company's zone. Until the server has sent its offsets, the
// phone's own rules are all there is to go by.
import { MINUTE_MS, phoneOffsetAt } from '../../../rules/offsets.js';

const DIGITS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

/** By Intl's plain numeric format, which Hermes has; the time-zone libraries need more of Intl. */
function offsetReader(timeZone) {
  let clock;
  try {
    clock = new Intl.DateTimeFormat('en-US', { ...DIGITS, timeZone });
  } catch {
    // The phone has never heard of the zone, and she most likely lives in it.
    return phoneOffsetAt;
  }
  return (instant) => {
    const [month, day, year, hour, minute] = clock.format(new Date(instant)).match(/\d+/g);
    const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
    return shown / MINUTE_MS - Math.floor(Date.parse(instant) / MINUTE_MS);
  };
}

/** `utcOffsets` that hold now, and at the start and end of each of `jobs`. */
export function offsetsByPhoneRules(timeZone, jobs) {
  const read = offsetReader(timeZone);
  return [new Date().toISOString(), ...jobs.flatMap(({ start, end }) => [start, end])]
    .sort()
    .map((instant, at) => ({ from: at === 0 ? null : instant, minutes: read(instant) }))
    .filter(({ minutes }, at, all) => minutes !== all[at - 1]?.minutes);
}
