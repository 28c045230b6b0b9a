// Days and times as people type them, in English or Portuguese. Nothing is guessed: what has two
// meanings is refused with both.
import { tzOffset } from '@date-fns/tz';
import * as english from 'chrono-node/en';
import * as portuguese from 'chrono-node/pt';
import { dayOf, shiftDay } from '../../../rules/days.js';
import { DAY, MINUTE } from '../../time.js';

const TYPED_MAX = 100;
const twoDigits = (number) => String(number).padStart(2, '0');
const distinct = (values) => [...new Set(values)];

// chrono reads "14h" as "in 14 hours", and loses a Portuguese weekday that has no "às" after it.
const withColon = (text) =>
  text.replace(/(?<![\d:])(\d\d?) ?h(\d\d)?\b/g, (_, hour, minute = '00') => `${hour}:${minute}`);
const withAt = (text) => text.replace(/(?: [àa]s)? (?=\d\d?:)/, ' às ');

/** Month first, day first, and Portuguese. */
const spellings = (text) => [
  [english.casual, text],
  [english.GB, text],
  [portuguese.casual, text],
  [portuguese.casual, withAt(text)],
];

function parseWhole(parser, text, reference) {
  const parse = (options) => parser.parse(text, reference, options)[0];
  const nearest = parse();
  if (nearest?.text !== text || nearest.end) return [];
  // A weekday is the coming one, while a date with no year is the nearest.
  return [(nearest.start.isOnlyWeekdayComponent() ? parse({ forwardDate: true }) : nearest).start];
}

/** The one meaning of what was typed: an `instant` if it fixes its zone, else its `day` and `clock`. */
function meaningOf(typed, { now, timeZone }) {
  const text = withColon(typed.slice(0, TYPED_MAX).normalize('NFC').toLowerCase())
    .replace(/\s+/g, ' ')
    .trim();
  const reference = { instant: new Date(now), timezone: tzOffset(timeZone, new Date(now)) };
  const parsed = spellings(text).flatMap(([parser, it]) => parseWhole(parser, it, reference));
  if (parsed.length === 0 || typed.length > TYPED_MAX) return {};

  // "Dec 31" also parses as December 2031, which names no day.
  const dated = parsed.filter((it) => it.isCertain('day') || it.isCertain('weekday'));
  const [first] = [...dated, ...parsed];
  const dateOf = (it) =>
    `${it.get('year')}-${twoDigits(it.get('month'))}-${twoDigits(it.get('day'))}`;
  const days = distinct(dated.map(dateOf)).sort();
  if (days.length > 1)
    throw new Error(`That could mean ${days.join(' or ')}. Write the day in that form.`);
  if (first.isCertain('weekday') && !first.isCertain('day') && /next|pr[óo]xim/.test(text))
    throw new Error('That could mean this week or the next. Write the date.');

  const [day] = days;
  if (!first.isCertain('hour')) return { day };
  if (first.isCertain('timezoneOffset')) {
    // "EST" in July, or "BST", would quietly book another hour than the one meant.
    if (!/(\dz|utc|[+-]\d\d:?\d\d|now|hours?|min(ute)?s?)$/.test(text))
      throw new Error(`Leave the zone out, and the time is read in ${timeZone}.`);
    return { instant: first.date().toISOString() };
  }
  const hour = first.get('hour');
  if (hour < 12 && !first.isCertain('meridiem') && !/\d[:.]\d\d$|:|midnight/.test(text))
    throw new Error(`That could mean ${twoDigits(hour)}:00 or ${hour + 12}:00. Write one of them.`);
  const parts = ['hour', 'minute', 'second'].map((part) => twoDigits(first.get(part)));
  return { day, clock: parts.join(':') };
}

function offsetText(minutes) {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/** When the company's clocks show this: never in the hour that they skip, twice in the one repeated. */
function momentsAt(day, clock, timeZone) {
  const asUtc = Date.parse(`${day}T${clock}Z`);
  const offsetAt = (ms) => tzOffset(timeZone, new Date(ms));
  return distinct([offsetAt(asUtc - DAY), offsetAt(asUtc + DAY)])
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

/** Each reader takes `calendar`: the server's `now` and the company's `timeZone`. */
export function readDay(typed, calendar) {
  const { day } = meaningOf(typed, calendar);
  if (day) return day;
  throw new Error(`Write a day, such as ${dayOf(calendar.now, calendar.timeZone)}.`);
}

/** A day or a time alone keeps the other half of `current`. Without one, a time alone is today's. */
export function readStart(typed, calendar, current) {
  const { now, timeZone } = calendar;
  const { instant, day, clock } = meaningOf(typed, calendar);
  if (instant) return instant;
  if (!clock && !(day && current)) throw notATime(calendar);
  return onlyInstant(
    day ?? dayOf(current ?? now, timeZone),
    clock ?? clockOf(current, timeZone),
    timeZone,
  );
}

/** A time alone is the next one after `start`. */
export function readEnd(typed, calendar, start) {
  const { timeZone } = calendar;
  const { instant, day, clock } = meaningOf(typed, calendar);
  if (instant) return instant;
  if (!clock) throw notATime(calendar);
  if (day) return onlyInstant(day, clock, timeZone);
  const startDay = dayOf(start, timeZone);
  const sameDay = momentsAt(startDay, clock, timeZone).filter((it) => it.instant > start);
  if (sameDay.length === 1) return sameDay[0].instant;
  const isLaterThatDay = sameDay.length > 0 || clock > clockOf(start, timeZone);
  return onlyInstant(isLaterThatDay ? startDay : shiftDay(startDay, 1), clock, timeZone);
}

/** When something happened. A day alone is its noon, or now if it is today. */
export function readMoment(typed, calendar) {
  const { day, clock } = meaningOf(typed, calendar);
  if (!day || clock) return readStart(typed, calendar);
  const { now, timeZone } = calendar;
  return day === dayOf(now, timeZone) ? now : onlyInstant(day, '12:00:00', timeZone);
}
