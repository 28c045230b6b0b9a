/**
 * Lets more urgent traffic go first: resolves when the promises in `ahead` have, or after
 * `patienceMs`, so that nothing starves.
 */
export async function after(clock, ahead, patienceMs = 10_000) {
  if (!ahead.some(Boolean)) return;
  let timer;
  const patience = new Promise((resolve) => (timer = clock.setTimeout(resolve, patienceMs)));
  await Promise.race([Promise.all(ahead), patience]);
  clock.clearTimeout(timer);
}

/** Waits for each promise that `busy` gives, until it gives none. */
export async function whileBusy(busy) {
  while (busy()) await busy();
}
