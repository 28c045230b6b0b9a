import { daysBetween } from '../../rules/days.js';
import { day, wholeNumber } from '../../rules/fields.js';
import { PAGE_MAX, RANGE_MAX_DAYS } from '../../rules/protocol.js';
import { invalidField, Refusal } from './refusal.js';

export const pageFields = { limit: wholeNumber(1, PAGE_MAX), offset: wholeNumber(0, 1e9) };
export const rangeFields = { from: day(), to: day() };

export const pageAskedFor = ({ limit, offset }) => ({
  limit: limit ?? PAGE_MAX,
  offset: offset ?? 0,
});

export function paged(rows, query) {
  const { limit, offset } = pageAskedFor(query);
  return rows.limit(limit).offset(offset).execute();
}

export function checkRange({ from, to }) {
  if (!from || !to) return;
  if (to < from) throw invalidField('to', 'on or after from');
  if (daysBetween(from, to) >= RANGE_MAX_DAYS) {
    throw new Refusal('range_too_long', { field: 'to', params: { max: RANGE_MAX_DAYS } });
  }
}
