import { offsetAt, onClock, phoneOffsetAt } from '../../rules/offsets.js';

const LOCALE_TAGS = { en: 'en-US', pt: 'pt-BR' };

const TIME = { hour: 'numeric', minute: '2-digit' };
const SHORT_DAY = { weekday: 'short', day: 'numeric', month: 'short' };

const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

// Building an Intl formatter is slow on a cheap phone, so each is built once, when it is first used.
const formatters = new Map();
function formatter(Format, language, options) {
  const key = JSON.stringify([language, options]);
  return (value) => {
    if (!formatters.has(key)) formatters.set(key, new Format(LOCALE_TAGS[language], options));
    return formatters.get(key).format(value);
  };
}

function nameOfOffset(minutes) {
  if (minutes === 0) return 'GMT';
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  return `GMT${minutes < 0 ? '-' : '+'}${hours}${rest ? `:${rest}` : ''}`;
}

/**
 * Instants on the company's clock and amounts in its currency, written in her language. A time
 * names its offset when the phone's own clock would read otherwise.
 */
export function createFormat(language, { utcOffsets, currency }) {
  // With no company, or one that she lost under the first release, there is only the phone's clock.
  const offsetOf = utcOffsets ? (instant) => offsetAt(instant, utcOffsets) : phoneOffsetAt;
  const inUtc = (options) =>
    formatter(Intl.DateTimeFormat, language, { ...options, timeZone: 'UTC' });
  function ofInstant(options) {
    const write = inUtc(options);
    return (instant) => write(onClock(instant, offsetOf(instant)));
  }
  function ofDay(options) {
    const write = inUtc(options);
    return (day) => capitalised(write(new Date(`${day}T12:00:00Z`)));
  }
  const time = ofInstant(TIME);
  const date = ofInstant(SHORT_DAY);
  const moment = ofInstant({ ...SHORT_DAY, ...TIME });
  const withZone = (write) => (instant) => {
    const minutes = offsetOf(instant);
    const text = write(instant);
    return minutes === phoneOffsetAt(instant) ? text : `${text} ${nameOfOffset(minutes)}`;
  };
  const [zonedTime, zonedMoment] = [withZone(time), withZone(moment)];

  const endsThatDay = ({ start, end }) => date(start) === date(Date.parse(end) - 1);
  const acrossDays = ({ start, end }) => `${capitalised(moment(start))} – ${zonedMoment(end)}`;
  const hours = ({ start, end }) => `${time(start)} – ${zonedTime(end)}`;
  const weekday = ofDay({ weekday: 'short' });
  const money = formatter(Intl.NumberFormat, language, { style: 'currency', currency });
  return {
    moment: zonedMoment,
    /** A moment, without its day while that is today. */
    recent: (instant) => (date(instant) === date(Date.now()) ? zonedTime : zonedMoment)(instant),
    /** A job's hours, with both its days where they differ. */
    span: (job) => (endsThatDay(job) ? hours(job) : acrossDays(job)),
    dayAndSpan: (job) =>
      endsThatDay(job) ? `${capitalised(date(job.start))}, ${hours(job)}` : acrossDays(job),
    weekday: (day) => weekday(day).replace('.', ''),
    shortDay: ofDay(SHORT_DAY),
    longDay: ofDay({ weekday: 'long', day: 'numeric', month: 'long' }),
    date: ofDay({ day: 'numeric', month: 'short', year: 'numeric' }),
    month: ofDay({ month: 'long', year: 'numeric' }),
    // A company that she lost under the first release left no currency behind.
    money: (cents) => (currency ? money(cents / 100) : (cents / 100).toFixed(2)),
  };
}
