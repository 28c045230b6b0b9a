/** `make`, run only once for the same arguments, which are compared as text. */
export function memoized(make) {
  const made = new Map();
  return (...args) => {
    const key = args.join(' ');
    if (!made.has(key)) made.set(key, make(...args));
    return made.get(key);
  };
}
