const built = new Map();

/** What `build` gave the first time for this `key`. For things that are slow to make on a cheap phone. */
export function once(key, build) {
  if (!built.has(key)) built.set(key, build());
  return built.get(key);
}
