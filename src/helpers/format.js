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

/** Instants in the company's time zone and amounts in its currency, written in her language. */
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
  const weekday = ofDay({ weekday: 'short' });
  const money = formatter(Intl.NumberFormat, language, { style: 'currency', currency });
  return {
    moment: ofInstant({ ...SHORT_DAY, ...TIME }),
    span: ({ start, end }) => `${time(start)} – ${time(end)}`,
    weekday: (day) => weekday(day).replace('.', ''),
    shortDay: ofDay(SHORT_DAY),
    longDay: ofDay({ weekday: 'long', day: 'numeric', month: 'long' }),
    date: ofDay({ day: 'numeric', month: 'short', year: 'numeric' }),
    month: ofDay({ month: 'long', year: 'numeric' }),
    money: (cents) => money(cents / 100),
  };
}
