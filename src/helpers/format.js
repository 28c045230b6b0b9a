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

/** An instant moved so that its time in UTC is the one on the phone's own clock. */
const onPhoneClock = (instant) =>
  new Date(instant).getTime() - new Date(instant).getTimezoneOffset() * 60_000;

/**
 * Instants in the company's time zone and amounts in its currency, written in her language. A time
 * names its zone when the phone's own clock would read otherwise.
 */
export function createFormat(language, { timeZone, currency }) {
  function ofInstant(options) {
    const write = formatter(Intl.DateTimeFormat, language, { timeZone, ...options });
    return (instant) => write(new Date(instant));
  }
  // A day has no zone, so it is read and written in the same one.
  function ofDay(options) {
    const write = ofInstant({ ...options, timeZone: 'UTC' });
    return (day) => capitalised(write(`${day}T12:00:00Z`));
  }
  const time = ofInstant(TIME);
  const date = ofInstant(SHORT_DAY);
  const moment = ofInstant({ ...SHORT_DAY, ...TIME });
  const momentInUtc = ofInstant({ ...SHORT_DAY, ...TIME, timeZone: 'UTC' });
  function withZone(options) {
    const [plain, named] = [ofInstant(options), ofInstant({ ...options, timeZoneName: 'short' })];
    return (instant) =>
      (moment(instant) === momentInUtc(onPhoneClock(instant)) ? plain : named)(instant);
  }
  const [zonedTime, zonedMoment] = [withZone(TIME), withZone({ ...SHORT_DAY, ...TIME })];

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
