import { Fault } from '../api/client.js';
import { probe } from '../api/reads.js';
import { uploadPhoto } from '../api/uploads.js';
import { PHOTO_BACKOFF, retryDelay } from '../tasks/backoff.js';

const ATTEMPTS = 10;

/** Uploads the queue's `ready` photos one at a time, each on its own back-off. */
export function createUploader({ engine, files, clock, baseUrl, ready, update, remove, show }) {
  const { link } = engine;
  const dueAt = new Map();
  let sending;

  function waitOf({ id }) {
    const { from = 0, to = 0 } = dueAt.get(id) ?? {};
    const now = clock.now();
    // A clock that was set back must not stretch the wait.
    return now < from ? 0 : Math.max(to - now, 0);
  }

  async function countFailure(photo, fault) {
    const attempts = photo.attempts + 1;
    if (attempts >= ATTEMPTS)
      return update(photo.id, { attempts, failure: { code: 'upload_failed' } });
    const from = clock.now();
    dueAt.set(photo.id, {
      from,
      to: from + retryDelay(PHOTO_BACKOFF, attempts, { ...fault, random: clock.random() }),
    });
    return update(photo.id, { attempts });
  }

  async function send(photo) {
    const request = new AbortController();
    sending = { id: photo.id, request };
    show();
    try {
      const { status, body } = await link.exchange(
        (own) => uploadPhoto({ files, clock, baseUrl }, photo, own),
        request,
      );
      if (status >= 300)
        return await update(photo.id, { failure: { code: body.code, params: body.params } });
      await engine.confirm(photo.companyId, 'photos', body);
      await remove(photo.id);
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      if (request.signal.aborted) return;
      // Time offline costs no attempt, so one counts only if the server can be reached without it.
      if (!error.status) await probe(link.request);
      await countFailure(photo, error);
    } finally {
      sending = undefined;
      show();
    }
  }

  return {
    isSending: ({ id }) => sending?.id === id,
    interrupt: () => sending?.request.abort(),
    forgetWaits: () => dueAt.clear(),

    /** Gives the time until the next photo is due, if any is left. */
    async uploadWhatIsDue() {
      for (let photo; (photo = ready().find((it) => waitOf(it) === 0));) {
        if (!link.proven) await probe(link.request);
        // The probe took time, in which the photo may have been discarded or the link changed.
        if (!ready().includes(photo)) continue;
        await ((await files.has(photo.id))
          ? send(photo)
          : update(photo.id, { failure: { code: 'photo_missing' } }));
      }
      return ready().length > 0 ? Math.min(...ready().map(waitOf)) : undefined;
    },
  };
}
