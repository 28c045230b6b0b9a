import { POSITION_HEADER } from '../../../rules/feed.js';
import { Fault } from '../api/client.js';
import { uploadPhoto } from '../api/photos.js';
import { PHOTO_BACKOFF, retryDelay } from '../tasks/backoff.js';

const ATTEMPTS = 10;

/** Uploads the queue's `ready` photos one at a time. Each has its own back-off, which outlives the app. */
export function createUploader({
  engine,
  connection,
  files,
  baseUrl,
  clock,
  waitForTurn,
  ready,
  update,
  remove,
  show,
}) {
  let sending;

  function waitOf({ wait: { from = 0, to = 0 } = {} }) {
    const now = clock.now();
    // A clock that was set back must not stretch the wait.
    return now < from ? 0 : Math.max(to - now, 0);
  }

  function countFailure({ id, attempts: before }, fault) {
    const attempts = before + 1;
    if (attempts >= ATTEMPTS) return update(id, { attempts, failure: { code: 'upload_failed' } });
    const from = clock.now();
    const to = from + retryDelay(PHOTO_BACKOFF, attempts, { ...fault, random: clock.random() });
    return update(id, { attempts, wait: { from, to } });
  }

  async function storeOutcome(photo, { status, headers, body }) {
    if (status < 300) await engine.cachePhoto(body, headers[POSITION_HEADER]);
    // A kill can come between a new parent and its photos, in adding them or in giving them up.
    const isOrphan = body.code === 'not_found' && photo.hasNewParent;
    if (status < 300 || isOrphan) return remove(photo.id);
    return update(photo.id, { failure: { code: body.code, params: body.params } });
  }

  async function send(photo) {
    const request = new AbortController();
    sending = { id: photo.id, request };
    show();
    try {
      const reply = await connection.exchange(
        (own) => uploadPhoto({ files, clock, baseUrl }, photo, own),
        request,
      );
      if (reply.status === 403) throw new Fault('company refused');
      await storeOutcome(photo, reply);
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      if (request.signal.aborted) return;
      // Time offline costs no attempt, so one counts only if the server can be reached without it.
      if (!error.status && !(await engine.feed.check())) throw error;
      await countFailure(photo, error);
    } finally {
      sending = undefined;
      show();
    }
  }

  const nextDue = () => ready().find((photo) => waitOf(photo) === 0);

  return {
    isSending: ({ id }) => sending?.id === id,
    /** Stops the upload of this photo, or of any. */
    interrupt: (id = sending?.id) => sending?.id === id && sending?.request.abort(),

    /** Gives the time until the next photo is due, if any is left. */
    async uploadWhatIsDue() {
      while (nextDue()) {
        if (!connection.isReachable()) return void engine.feed.probe();
        await waitForTurn();
        const photo = nextDue();
        if (!photo) break;
        await ((await files.has(photo.id))
          ? send(photo)
          : update(photo.id, { failure: { code: 'photo_missing' } }));
      }
      return ready().length > 0 ? Math.min(...ready().map(waitOf)) : undefined;
    },
  };
}
