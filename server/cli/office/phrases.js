// The one meaning of a typed day or time. What has two meanings, contradicts itself, or holds a
// word that was not used, is refused.
import { dayOf, isDay, shiftDay } from '../../../rules/days.js';
import { partsOf, respelled, statedBy } from './dateParts.js';

const TYPED_MAX = 100;
export const END_OF_DAY = '24:00:00';

/** Words that only link the others. */
const LINK = /^(at|on|in|the|of|this|coming|day|a|ao|d[aeo]|n[ao]|em|pela|dia|n?es[st][ae]|-|)$/;
const PAST = /\b(last|passad[ao]|ultim[ao])\b/;
const NEXT = /\b(next|proxim[ao]|que vem)\b/;
const PARTS_OF_DAY = [
  { words: /\b(morning|manha|madrugada)\b/, from: 0, to: 11 },
  { words: /\b(afternoon|tarde)\b/, from: 12, to: 19 },
  { words: /\b(evening|night|noite)\b/, from: 17, to: 23 },
];
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const twoDigits = (number) => String(number).padStart(2, '0');
export const weekdayOf = (day) => WEEKDAYS[new Date(day).getUTCDay()];

const notUnderstood = (words, { now, timeZone }) =>
  new Error(
    `"${words}" was not understood. Write one day and one time of day in ${timeZone}, such as "${shiftDay(dayOf(now, timeZone), 1)} 14:00".`,
  );

/** What a country writes first in 08/01, whatever language the company speaks. */
function writtenFirstIn(locale) {
  const { region } = new Intl.Locale(locale);
  const { language } = new Intl.Locale('und', { region }).maximize();
  const parts = new Intl.DateTimeFormat(`${language}-${region}`, {
    day: '2-digit',
    month: '2-digit',
  });
  return parts.formatToParts().find(({ type }) => type !== 'literal').type;
}

/** The parts that state the `day`, the `weekday` and the `hour`, and the `words` around them. */
function partsByRole(text, first, calendar) {
  const roles = {};
  let words = text;
  for (const part of partsOf(text, first, calendar)) {
    const stated = statedBy(part);
    if (stated.some((role) => roles[role])) continue;
    for (const role of stated) roles[role] = part;
    const { index, text: used } = part;
    words = words.slice(0, index) + ' '.repeat(used.length) + words.slice(index + used.length);
  }
  return { ...roles, words };
}

/** The first day that `fits`, counting from `from` by `step` days. */
function firstDay(from, fits, step = 1) {
  return fits(from) ? from : firstDay(shiftDay(from, step), fits, step);
}

function dateOf({ start }, from) {
  const day = twoDigits(start.get('day'));
  if (!start.isCertain('month')) return firstDay(from, (it) => it.endsWith(day));
  return `${start.get('year')}-${twoDigits(start.get('month'))}-${day}`;
}

/** A date in figures is in the order of the company's country. With none set, it must be plain. */
function checkOrder(date, text, calendar) {
  const figure = /^(\d\d?)[/.-]\d/.exec(date.text)?.[1];
  if (!figure) return;
  const { locale } = calendar;
  if (locale && date.start.get(writtenFirstIn(locale)) !== Number(figure))
    throw new Error(`The company (${locale}) writes the ${writtenFirstIn(locale)} first.`);
  const days = [date, partsByRole(text, 'month', calendar).day].map(dateOf).sort();
  if (!locale && days[0] !== days[1])
    throw new Error(
      `That could mean ${days.join(' or ')}. Write the day in that form, or say once how the company writes dates: office company edit --locale pt-BR`,
    );
}

function dayMeant({ day: date, weekday }, text, calendar) {
  const { from = dayOf(calendar.now, calendar.timeZone) } = calendar;
  const named = weekday && WEEKDAYS[weekday.start.get('weekday')];
  if (!date) {
    if (named && NEXT.test(text))
      throw new Error('That could mean this week or the next. Write the date.');
    const fits = (it) => weekdayOf(it) === named;
    return (
      named && (PAST.test(text) ? firstDay(shiftDay(from, -1), fits, -1) : firstDay(from, fits))
    );
  }
  checkOrder(date, text, calendar);
  const day = dateOf(date, from);
  if (!isDay(day)) throw new Error(`There is no ${day}.`);
  if (named && named !== weekdayOf(day))
    throw new Error(`${day} is a ${weekdayOf(day)}, not a ${named}.`);
  return day;
}

function clockMeant({ start, text }, partOfDay) {
  const [written, minute, second] = ['hour', 'minute', 'second'].map((it) => start.get(it));
  if (written > 24 - Math.sign(minute) || minute > 59) throw new Error('There is no such time.');
  if (written === 24) return END_OF_DAY;
  const isFixed = start.isCertain('meridiem') || written >= 12 || (!partOfDay && /:/.test(text));
  const { from, to } = partOfDay ?? { from: 0, to: 23 };
  const hours = (isFixed ? [written] : [written, written + 12])
    .filter((hour) => hour >= from && hour <= to)
    .map((hour) => [hour, minute, second].map(twoDigits).join(':'));
  if (hours.length === 1) return hours[0];
  if (hours.length === 0) throw new Error('That hour is not in that part of the day.');
  const choices = hours.map((it) => it.slice(0, 5)).join(' or ');
  throw new Error(`That could mean ${choices}. Write one of them.`);
}

/**
 * Gives an `instant` if what was typed fixes its zone, else its `day` and `clock`, if it has them.
 * `calendar` has the server's `now`, the company's `timeZone` and `locale`, and perhaps the day
 * `from` which a weekday is counted.
 */
export function meaningOf(typed, calendar) {
  if (typed.length > TYPED_MAX) throw new Error(`Write at most ${TYPED_MAX} characters.`);
  const text = respelled(typed);
  const first = calendar.locale ? writtenFirstIn(calendar.locale) : 'day';
  const partOfDay = PARTS_OF_DAY.find(({ words }) => words.test(text));
  const parts = partsByRole(partOfDay ? text.replace(partOfDay.words, '') : text, first, calendar);
  const { day: date, weekday, hour, words } = parts;

  const isWeekdayAlone = Boolean(weekday && !date);
  const rest = isWeekdayAlone ? words.replace(PAST, '').replace(NEXT, '') : words;
  const unused = [
    ...rest.split(' ').filter((word) => !LINK.test(word)),
    // A number alone could be a day or an hour.
    /^\d+$/.test(date?.text) && !weekday && !/\b(dia|day|the) \d/.test(text) && date.text,
    !hour && partOfDay?.words.exec(text)[0],
  ].filter(Boolean);
  if (unused.length > 0) throw notUnderstood(unused.join(' '), calendar);

  const day = dayMeant(parts, text, calendar);
  const clock = hour && clockMeant(hour, partOfDay);
  if (hour?.start.isCertain('timezoneOffset')) return { instant: hour.date().toISOString() };
  return {
    day,
    clock,
    isComingWeekday: isWeekdayAlone && !PAST.test(text),
    isYearImplied: Boolean(date?.start.isCertain('month') && !date.start.isCertain('year')),
  };
}
