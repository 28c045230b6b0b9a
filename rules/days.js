import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is the text YYYY-MM-DD in the company's time zone. It is never an instant.
const asDay = (date) => lightFormat(date, 'yyyy-MM-dd');

export function isDay(value) {
  const parts = typeof value === 'string' && /^([12]\d{3})-(\d\d)-(\d\d)$/.exec(value);
  return Boolean(parts) && isExists(Number(parts[1]), parts[2] - 1, Number(parts[3]));
}

const calendars = new Map();

/** By this machine's zone rules, so not for the app, which has `companyDayOf`. */
export function dayOf(instant, timeZone) {
  const digits = { year: 'numeric', month: '2-digit', day: '2-digit' };
  if (!calendars.has(timeZone))
    calendars.set(timeZone, new Intl.DateTimeFormat('en-US', { ...digits, timeZone }));
  const [month, day, year] = calendars.get(timeZone).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

export const shiftDay = (day, days) => asDay(addDays(parseISO(day), days));

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / 86_400_000;

/** The first day of the month that lies `months` after the month of `day`. */
export const monthStart = (day, months = 0) =>
  asDay(addMonths(parseISO(`${day.slice(0, 7)}-01`), months));

export const monthEnd = (day, months = 0) => shiftDay(monthStart(day, months + 1), -1);
