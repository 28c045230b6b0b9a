export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const later = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();

/** A record's next `updatedAt`: strictly after its last, even if the clock has stepped back. */
export const nextVersion = ({ updatedAt }, now) => (now > updatedAt ? now : later(updatedAt, 1));

/**
 * The time that the phone gave for a tap, held between the earliest it can have been, if known, and
 * now. The earliest wins if the server's clock has stepped back since, so events keep their order.
 */
export function tapTime(at, earliest, now) {
  const notAfter = at && at < now ? at : now;
  return notAfter < earliest ? earliest : notAfter;
}
