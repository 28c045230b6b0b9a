/** The time that the phone gave for a tap, held between the earliest it can have been, if known, and now. */
export function tapTime(at, earliest, now) {
  const notBefore = at && at < earliest ? earliest : at;
  return notBefore && notBefore < now ? notBefore : now;
}
