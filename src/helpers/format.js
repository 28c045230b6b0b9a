import { offsetAt, onClock, phoneOffsetAt } from '../../rules/offsets.js';
import { once } from './once.js';

const LOCALE_TAGS = { en: 'en-US', pt: 'pt-BR' };

const TIME = { hour: 'numeric', minute: '2-digit' };
const SHORT_DAY = { weekday: 'short', day: 'numeric', month: 'short' };

const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

// Building an Intl formatter is slow, so each is built when it is first used.
function formatter(Format, language, options) {
  const key = JSON.stringify([language, options]);
  return (value) => once(key, () => new Format(LOCALE_TAGS[language], options)).format(value);
}

function nameOfOffset(minutes) {
  if (minutes === 0) return 'GMT';
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  return `GMT${minutes < 0 ? '-' : '+'}${hours}${rest ? `:${rest}` : ''}`;
}

function buildFormat(language, { utcOffsets, currency }) {
  // With no company, or one that she lost under the first release, there is only the phone's clock.
  const offsetOf = utcOffsets ? (instant) => offsetAt(instant, utcOffsets) : phoneOffsetAt;
  const onCompanyClock = (instant) => onClock(instant, offsetOf(instant));
  const dayOf = (instant) => onCompanyClock(instant).toISOString().slice(0, 10);

  const inUtc = (options) =>
    formatter(Intl.DateTimeFormat, language, { ...options, timeZone: 'UTC' });
  /** Adds the year to a date that is not in this one. */
  function withYear(options) {
    const [short, long] = [inUtc(options), inUtc({ ...options, year: 'numeric' })];
    const thisYear = () => onCompanyClock(Date.now()).getUTCFullYear();
    return (date) => (date.getUTCFullYear() === thisYear() ? short : long)(date);
  }
  const ofInstant = (write) => (instant) => write(onCompanyClock(instant));
  const ofDay = (write) => (day) => capitalised(write(new Date(`${day}T12:00:00Z`)));
  const withZone = (write) => (instant) => {
    const minutes = offsetOf(instant);
    const text = write(instant);
    return minutes === phoneOffsetAt(instant) ? text : `${text} ${nameOfOffset(minutes)}`;
  };

  const time = ofInstant(inUtc(TIME));
  const moment = ofInstant(withYear({ ...SHORT_DAY, ...TIME }));
  const [zonedTime, zonedMoment] = [withZone(time), withZone(moment)];
  const shortDay = ofDay(withYear(SHORT_DAY));
  const date = ofDay(inUtc({ day: 'numeric', month: 'short', year: 'numeric' }));
  const weekday = ofDay(inUtc({ weekday: 'short' }));
  const money = formatter(Intl.NumberFormat, language, { style: 'currency', currency });

  const endsThatDay = ({ start, end }) => dayOf(start) === dayOf(Date.parse(end) - 1);
  const acrossDays = ({ start, end }) => `${capitalised(moment(start))} – ${zonedMoment(end)}`;
  const hours = ({ start, end }) => `${time(start)} – ${zonedTime(end)}`;
  return {
    moment: zonedMoment,
    /** A moment, without its day while that is today. */
    recent: (instant) => (dayOf(instant) === dayOf(Date.now()) ? zonedTime : zonedMoment)(instant),
    /** A job's hours, with both its days where they differ. */
    span: (job) => (endsThatDay(job) ? hours(job) : acrossDays(job)),
    dayAndSpan: (job) =>
      endsThatDay(job) ? `${shortDay(dayOf(job.start))}, ${hours(job)}` : acrossDays(job),
    weekday: (day) => weekday(day).replace('.', ''),
    shortDay,
    longDay: ofDay(withYear({ weekday: 'long', day: 'numeric', month: 'long' })),
    date,
    dateOf: (instant) => date(dayOf(instant)),
    month: ofDay(inUtc({ month: 'long', year: 'numeric' })),
    // A company that she lost under the first release left no currency behind.
    money: (cents) => (currency ? money(cents / 100) : (cents / 100).toFixed(2)),
  };
}

/**
 * Instants on the company's clock and amounts in its currency, written in her language. A time
 * names its offset when the phone's own clock would read otherwise.
 */
export const createFormat = (language, { utcOffsets, currency }) =>
  once(JSON.stringify([language, currency, utcOffsets]), () =>
    buildFormat(language, { utcOffsets, currency }),
  );
