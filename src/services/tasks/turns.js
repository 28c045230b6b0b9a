const PATIENCE_MS = 4000;

/**
 * Lets more urgent traffic go first: resolves when the promises in `ahead` have, or after a few
 * seconds, so that nothing starves.
 */
export async function after(clock, ahead) {
  if (!ahead.some(Boolean)) return;
  let timer;
  const patience = new Promise((resolve) => (timer = clock.setTimeout(resolve, PATIENCE_MS)));
  await Promise.race([Promise.all(ahead), patience]);
  clock.clearTimeout(timer);
}
