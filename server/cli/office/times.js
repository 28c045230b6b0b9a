// A typed day or time, as an instant on the company's clocks.
import { tzOffset } from '@date-fns/tz';
import { dayOf, shiftDay } from '../../../rules/days.js';
import { DAY, MINUTE } from '../../time.js';
import { END_OF_DAY, meaningOf, twoDigits } from './phrases.js';

const JOB_DAYS_BEHIND_MAX = 31;

function offsetText(minutes) {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/** When the company's clocks show this: never in the hour that they skip, twice in the one repeated. */
function momentsAt(day, clock, timeZone) {
  const asUtc = Date.parse(`${day}T${clock}Z`);
  const offsetAt = (ms) => tzOffset(timeZone, new Date(ms));
  return [...new Set([offsetAt(asUtc - DAY), offsetAt(asUtc + DAY)])]
    .map((offset) => ({ offset, instant: new Date(asUtc - offset * MINUTE).toISOString() }))
    .filter(({ offset, instant }) => offsetAt(instant) === offset);
}

function onlyInstant(day, clock, timeZone) {
  const moments = momentsAt(day, clock, timeZone);
  if (moments.length === 1) return moments[0].instant;
  const time = clock.slice(0, 5);
  if (moments.length === 0)
    throw new Error(`There is no ${day} ${time} in ${timeZone}: the clocks go forward past it.`);
  const [before, after] = moments.map(({ offset }) => `${day}T${time}${offsetText(offset)}`);
  throw new Error(
    `${day} ${time} happens twice in ${timeZone}, since the clocks go back. Write ${before} for the first, or ${after} for the second.`,
  );
}

function clockOf(instant, timeZone) {
  const shifted = Date.parse(instant) + tzOffset(timeZone, new Date(instant)) * MINUTE;
  return new Date(shifted).toISOString().slice(11, 19);
}

const notATime = ({ now, timeZone }) =>
  new Error(
    `Write a day and a time of day in ${timeZone}, such as "${shiftDay(dayOf(now, timeZone), 1)} 14:00".`,
  );

/** Each reader takes `calendar`: the server's `now`, and the company's `timeZone` and `locale`. */
export function readDay(typed, calendar) {
  const { day, clock } = meaningOf(typed, calendar);
  if (day && !clock) return day;
  throw new Error(`Write a day with no time, such as ${dayOf(calendar.now, calendar.timeZone)}.`);
}

/** "25 jul", typed in January, is nearest to last July, and nobody books a job then. */
function meaningForJob(typed, calendar) {
  const meaning = meaningOf(typed, calendar);
  const earliest = shiftDay(dayOf(calendar.now, calendar.timeZone), -JOB_DAYS_BEHIND_MAX);
  if (meaning.isYearImplied && meaning.day < earliest)
    throw new Error(`The nearest such day is ${meaning.day}, over a month ago. Write the year.`);
  return meaning;
}

/** A day or a time alone keeps the other half of `current`. Without one, a time alone is today's. */
export function readStart(typed, calendar, current) {
  const { now, timeZone } = calendar;
  const { instant, day, clock, isComingWeekday } = meaningForJob(typed, calendar);
  if (instant) return instant;
  if (!clock && !(day && current)) throw notATime(calendar);
  if (clock === END_OF_DAY)
    throw new Error(
      'Midnight could begin a day or end it. Write 00:00 with the day that it begins.',
    );
  const on = (it) => onlyInstant(it, clock ?? clockOf(current, timeZone), timeZone);
  const start = on(day ?? dayOf(current ?? now, timeZone));
  return isComingWeekday && start < now ? on(shiftDay(day, 7)) : start;
}

/** A time alone, or a weekday, is the next one after `start`. */
export function readEnd(typed, calendar, start) {
  const { timeZone } = calendar;
  const startDay = dayOf(start, timeZone);
  const { instant, day, clock } = meaningForJob(typed, { ...calendar, from: startDay });
  if (instant) return instant;
  if (!clock) throw notATime(calendar);
  if (day) return onlyInstant(day, clock, timeZone);
  const sameDay = momentsAt(startDay, clock, timeZone).filter((it) => it.instant > start);
  if (sameDay.length === 1) return sameDay[0].instant;
  const isLaterThatDay = sameDay.length > 0 || clock > clockOf(start, timeZone);
  return onlyInstant(isLaterThatDay ? startDay : shiftDay(startDay, 1), clock, timeZone);
}

/** When something happened. A day alone is its noon, or now if it is today. */
export function readMoment(typed, calendar) {
  const { now, timeZone } = calendar;
  const today = dayOf(now, timeZone);
  const { instant, day, clock } = meaningOf(typed, calendar);
  if (instant) return instant;
  if (!day && !clock) throw notATime(calendar);
  return !clock && day === today ? now : onlyInstant(day ?? today, clock ?? '12:00:00', timeZone);
}
