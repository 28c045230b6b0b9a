// chrono, set up to find the parts of a typed day or time in English or Portuguese: a weekday, a
// date, an hour. Its own refiners are left out, since they join parts by dropping what does not fit.
import { tzOffset } from '@date-fns/tz';
import * as english from 'chrono-node/en';
import * as portuguese from 'chrono-node/pt';
import { folded } from './names.js';

const FEIRAS = ['segunda', 'terça', 'quarta', 'quinta', 'sexta'];
const UNITS = { minuto: 'minutes', hora: 'hours', dia: 'days', semana: 'weeks' };

/** Spellings that chrono lacks or misreads, each with one that it knows. They apply in order. */
const SPELLINGS = [
  [/\b([2-6])a[- ]feira\b/, (_, number) => FEIRAS[number - 2]],
  [/[,()@]|(?<=\p{L}{3})\.|[- ]feira\b/gu, ' '],
  [/ +/g, ' '],
  [/\bterca\b/, 'terça'],
  [/\bmarco\b/, 'março'],
  [/\btues\b/, 'tuesday'],
  [/\b(1o|primeiro)\b/, '1'],
  [/\bdepois de amanha\b|\bday after tomorrow\b/, 'overmorrow'],
  [/\banteontem\b|\bday before yesterday\b/, '2 days ago'],
  [/\bhj\b|\b(this|n?es[st]a)(?= (morning|afternoon|evening|manha|tarde|noite))/, 'today'],
  [/\btonight\b/, 'today night'],
  [/\b(?:daqui a|em) (\d+) (minuto|hora|dia|semana)s?\b/, (_, n, unit) => `in ${n} ${UNITS[unit]}`],
  [/\bmeio[- ]dia\b|\b(?:12 ?)?(?:noon|midday)\b/, '12:00'],
  [/\bmeia[- ]noite\b|\bmidnight\b/, '24:00'],
  // "10.02" is left alone, since it could be a date.
  [/(?<![\d.:/])(\d\d?)\.(00|1[3-9]|[2-5]\d)(?![\d./])/g, '$1:$2'],
  // "2 horas" could be in the afternoon, as "at 2" could.
  [/(?<![\d:])([1-6]) horas?\b/, 'at $1'],
  [/(?<![\d:]|in )(\d\d?) ?h(?:r?s?|oras?)(\d\d)?(?:min)?\b/g, (_, h, m = '00') => `${h}:${m}`],
  [/(?<=:\d\d) ?h(?:r?s?|oras?)\b/g, ''],
  [/(?<![\d:])(\d\d?):00 e meia\b/, '$1:30'],
  [/(?<![\d:])(\d\d?) e meia(?= da )/, '$1:30'],
  // After "at", an hour cannot be taken for a year or a day of the month.
  [/(?<=^| )(?=\d\d?(:| ?[ap]\.?m| o.?clock| da | in the | at night))|\bas (?=\d)/g, 'at '],
  [/\b(a[st] )*at /g, 'at '],
];

export const respelled = (typed) =>
  SPELLINGS.reduce((text, spelling) => text.replace(...spelling), folded(typed)).trim();

/** The number in "dia 25", "the 25th" or "monday 21". */
const dayOfMonth = {
  pattern: () => /\b(\d\d?)(st|nd|rd|th)?\b/,
  extract: (_, [, day]) => (day >= 1 && day <= 31 ? { day: Number(day) } : null),
};

/** chrono would pick a day for each of these, and turn 2027-13-01 round. */
const GUESSED =
  /week(end|day)|^(next|last|this) (week|month)|few|several|couple|^(for|within) |^\d{4}\D(1[3-9]|[23]\d)/;
/** The 14 of "25 jan 14" is more likely an hour. */
const hasShortYear = ({ start, text }) => start.isCertain('year') && / \d{1,3}$/.test(text);

/** Which of `day`, `weekday` and `hour` a part states. None, for a range or a guess. */
export function statedBy(part) {
  if (part.end || GUESSED.test(part.text) || hasShortYear(part)) return [];
  const isHour = /:|^at \d\d?\b|[ap]\.?m/.test(part.text) || part.start.isCertain('day');
  return ['day', 'weekday', isHour && 'hour'].filter((it) => part.start.isCertain(it));
}

/** Of parts that overlap, keeps the first to begin, then the longest, then the first parser's. */
const withoutOverlaps = {
  refine({ text }, parts) {
    const kept = [];
    let end = 0;
    for (const part of parts.sort((a, b) => a.index - b.index || b.text.length - a.text.length)) {
      const isInsideWord = /^\w\w/.test(text.slice(part.index - 1));
      if (part.index < end || isInsideWord || statedBy(part).length === 0) continue;
      kept.push(part);
      end = part.index + part.text.length;
    }
    return kept;
  },
};

const chronoOf = (...languages) =>
  new english.Chrono({
    parsers: [dayOfMonth, ...languages.flatMap(({ casual }) => casual.parsers)],
    refiners: [withoutOverlaps],
  });
const CHRONO = { month: chronoOf(english, portuguese), day: chronoOf(portuguese, english) };

/** `first` says what the 08 of 08/01 is: the `day` or the `month`. */
export function partsOf(text, first, { now, timeZone }) {
  const instant = new Date(now);
  return CHRONO[first].parse(text, { instant, timezone: tzOffset(timeZone, instant) });
}
