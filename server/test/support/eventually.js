import { setTimeout as sleep } from 'node:timers/promises';

/** Tries `check` until it stops throwing, and throws its last error if it never does. */
export async function eventually(check, withinMs = 30_000) {
  const deadline = Date.now() + withinMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(25);
    }
  }
}
