const LOCALE_TAGS = { en: 'en-US', pt: 'pt-BR' };

const TIME = { hour: 'numeric', minute: '2-digit' };
const SHORT_DAY = { weekday: 'short', day: 'numeric', month: 'short' };

const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

// Building an Intl formatter is slow on a cheap phone, so each is built once.
const formatters = new Map();
function formatter(Format, language, options) {
  const key = JSON.stringify([language, options]);
  if (!formatters.has(key)) formatters.set(key, new Format(LOCALE_TAGS[language], options));
  return formatters.get(key);
}

/** Instants in the company's time zone and amounts in its currency, written in her language. */
export function createFormat(language, { timeZone, currency } = {}) {
  const ofInstant = (options) => (instant) =>
    formatter(Intl.DateTimeFormat, language, { ...options, timeZone }).format(new Date(instant));
  // A day has no zone, so it is read and written in the same one.
  const ofDay = (options) => (day) =>
    capitalised(
      formatter(Intl.DateTimeFormat, language, { ...options, timeZone: 'UTC' }).format(
        new Date(`${day}T12:00:00Z`),
      ),
    );
  const time = ofInstant(TIME);
  return {
    moment: ofInstant({ ...SHORT_DAY, ...TIME }),
    span: ({ start, end }) => `${time(start)} – ${time(end)}`,
    weekday: (day) => ofDay({ weekday: 'short' })(day).replace('.', ''),
    shortDay: ofDay(SHORT_DAY),
    longDay: ofDay({ weekday: 'long', day: 'numeric', month: 'long' }),
    date: ofDay({ day: 'numeric', month: 'short', year: 'numeric' }),
    month: ofDay({ month: 'long', year: 'numeric' }),
    money: (cents) =>
      formatter(Intl.NumberFormat, language, { style: 'currency', currency }).format(cents / 100),
  };
}
