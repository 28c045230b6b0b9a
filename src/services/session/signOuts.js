import { isRetryable } from '../../../rules/protocol.js';
import { signOutRequest } from '../api/auth.js';
import { Fault } from '../api/client.js';
import { parsed } from '../storage/records.js';
import { createLock } from '../tasks/lock.js';
import { createRetryingTask } from '../tasks/retryingTask.js';

const SIGN_OUTS = 'sign-outs';
// A keychain entry should stay under 2 kB. The oldest tokens are left to run out on the server.
const KEPT_MAX = 20;

/** Ends sessions on the server. A token waits in the keychain until the server has heard of its end. */
export function createSignOuts({ keychain, call, clock, onBug }) {
  const lock = createLock();
  const waiting = async () => parsed(await keychain.get(SIGN_OUTS)) ?? [];

  const change = (edit) =>
    lock.run(async () => {
      const tokens = edit(await waiting()).slice(-KEPT_MAX);
      await (tokens.length > 0
        ? keychain.set(SIGN_OUTS, JSON.stringify(tokens))
        : keychain.remove(SIGN_OUTS));
    });

  async function tellServer() {
    for (const token of await waiting()) {
      const { status } = await call(signOutRequest(token));
      if (isRetryable(status)) throw new Fault('server fault', { status });
      await change((tokens) => tokens.filter((it) => it !== token));
    }
  }

  const task = createRetryingTask(clock, tellServer, onBug);
  return {
    sendNow: () => void task.runNow(),
    async add(token) {
      await change((tokens) => [...tokens, token]);
      task.runNow();
    },
  };
}
