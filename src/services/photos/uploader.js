import { POSITION_HEADER } from '../../../rules/feed.js';
import { Fault } from '../api/client.js';
import { PHOTO_BACKOFF, retryDelay } from '../tasks/backoff.js';

const ATTEMPTS = 10;

/**
 * Uploads the queue's `ready` photos: one at a time, or all at once where the system goes on with
 * them while the app is suspended. Each has its own back-off, which outlives the app.
 */
export function createUploader({
  engine,
  connection,
  transfers,
  files,
  clock,
  waitForTurn,
  ready,
  hasArrived,
  update,
  refuse,
  finish,
  show,
}) {
  function waitOf({ wait: { from = 0, to = 0 } = {} }) {
    const now = clock.now();
    // A clock that was set back must not stretch the wait.
    return now < from ? 0 : Math.max(to - now, 0);
  }

  function countFailure(photo, fault) {
    const attempts = photo.attempts + 1;
    if (attempts >= ATTEMPTS)
      return update(photo, { attempts, failure: { code: 'upload_failed' } });
    const from = clock.now();
    const to = from + retryDelay(PHOTO_BACKOFF, attempts, { ...fault, random: clock.random() });
    return update(photo, { attempts, wait: { from, to } });
  }

  async function storeOutcome(photo, { status, headers, body }) {
    if (status >= 300) return refuse(photo, { code: body.code, params: body.params });
    await engine.cachePhoto(body, headers[POSITION_HEADER]);
    return finish(photo);
  }

  async function send(photo) {
    // The system finishes an upload even after the app has ended, and its reply is then lost.
    if (hasArrived(photo)) return finish(photo);
    const transfer = transfers.begin(photo);
    show();
    try {
      if (!(await files.has(photo.id))) return await refuse(photo, { code: 'photo_missing' });
      const reply = await transfer.upload();
      if (reply.status === 403) throw new Fault('company refused', reply);
      await storeOutcome(photo, reply);
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      if (transfer.request.signal.aborted) return;
      // An attempt counts only if the feed is answered. Otherwise the link or the server is at fault.
      if (!(await engine.feed.recheck())) throw error;
      if (transfer.maySpanSuspension && !error.replyStatus) return;
      await countFailure(photo, error);
    } finally {
      transfer.end();
      show();
    }
  }

  const due = () => ready().filter((photo) => waitOf(photo) === 0);
  const sendNext = () =>
    due()
      .slice(0, transfers.canHandOver() ? undefined : 1)
      .map(send);

  return {
    /** Gives the time until the next photo is due, if any is left. */
    async uploadWhatIsDue() {
      while (due().length > 0) {
        if (!connection.isWorking()) return void engine.feed.probe();
        await waitForTurn();
        await Promise.all(sendNext());
      }
      return ready().length > 0 ? Math.min(...ready().map(waitOf)) : undefined;
    },

    /** Starts those that wait behind an upload under way. One that fails stays for `uploadWhatIsDue`. */
    async handOver() {
      await waitForTurn();
      if (transfers.canHandOver() && connection.isWorking()) await Promise.allSettled(sendNext());
    },
  };
}
