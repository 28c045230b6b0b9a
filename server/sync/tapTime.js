/**
 * The time that the phone gave for a tap, held between the earliest it can have been, if known, and
 * now. The earliest wins if the server's clock has stepped back since, so events keep their order.
 */
export function tapTime(at, earliest, now) {
  const notAfter = at && at < now ? at : now;
  return notAfter < earliest ? earliest : notAfter;
}
