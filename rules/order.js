/** Compares records by each of these fields in turn, rising. Days and instants sort as their text. */
export const byFields =
  (...names) =>
  (a, b) => {
    const name = names.find((it) => a[it] !== b[it]);
    return name === undefined ? 0 : a[name] < b[name] ? -1 : 1;
  };
