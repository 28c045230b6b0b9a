export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const later = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();

/** A record's next `updatedAt`: strictly after its last, even if the clock has stepped back. */
export const nextVersion = ({ updatedAt }, now) => (now > updatedAt ? now : later(updatedAt, 1));
