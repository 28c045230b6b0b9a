export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const later = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();
