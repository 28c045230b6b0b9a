import { byFields } from '../../../rules/order.js';
import { photoRecords } from '../storage/photoRecords.js';
import { createLock } from '../tasks/lock.js';
import { createObservable } from '../sync/observable.js';
import { createUploader } from './uploader.js';
import { createPump } from '../tasks/retryingTask.js';

/**
 * The photos that wait to be uploaded, apart from the outbox so that Wi-Fi-only never holds up an
 * answer. A photo's file is already kept when it is added, and is deleted only once the server has
 * it or she discards it. Each photo in the snapshot has an `uploadState`.
 */
export async function openPhotoQueue({ engine, storage, files, clock, onBug, ...parts }) {
  const records = photoRecords(storage, engine.userId);
  const lock = createLock();
  const { publish, silence, ...observable } = createObservable({ photos: [] });
  const queue = new Map();
  const uris = new Map();
  const unqueuedParents = new Set();
  let waitingForWifi = false;

  function stateOf(photo) {
    if (photo.failure) return 'failed';
    if (uploader.isSending(photo)) return 'uploading';
    const parent = engine.snapshot().items.find(({ payload }) => payload?.id === photo.parentId);
    if (parent?.refusal) return 'parked';
    if (parent || unqueuedParents.has(photo.parentId)) return 'held';
    return waitingForWifi ? 'wifi' : 'queued';
  }

  const show = () =>
    publish({
      photos: [...queue.values()].map((photo) => ({
        ...photo,
        uri: uris.get(photo.id),
        uploadState: stateOf(photo),
      })),
    });

  const change = (work) => lock.run(work).finally(show);

  async function save(photo) {
    await engine.makingRoom(() => records.save(photo));
    if (!uris.has(photo.id)) uris.set(photo.id, await files.uriOf(photo.id));
    queue.set(photo.id, photo);
  }

  async function forget(photo) {
    await records.remove(photo);
    queue.delete(photo.id);
    uris.delete(photo.id);
  }

  const update = (id, changes) =>
    change(() => queue.has(id) && save({ ...queue.get(id), ...changes }));
  const remove = (id) => change(() => forget({ id }).then(() => files.remove(id)));
  const ready = () => [...queue.values()].filter((photo) => stateOf(photo) === 'queued');

  const uploader = createUploader({ ...parts, engine, files, clock, ready, update, remove, show });
  const pump = createPump(clock, uploader.uploadWhatIsDue, onBug);

  const stored = (await records.load()).sort(byFields('takenAt'));
  for (const photo of stored) {
    uris.set(photo.id, await files.uriOf(photo.id));
    queue.set(photo.id, photo);
  }
  // What remains of a form that was never sent, or of a kill just after an upload.
  await files.keepOnly(await records.everyId());
  show();

  let { items } = engine.snapshot();
  engine.subscribe((snapshot) => {
    const parentsMayHaveMoved = snapshot.items !== items && queue.size > 0;
    items = snapshot.items;
    if (!parentsMayHaveMoved) return;
    show();
    pump.nudge();
  });

  return {
    ...observable,

    /**
     * Queues photos of one parent, then runs `queueParent` if that is new too. The photos go first,
     * so that no write can name a photo that a kill has lost; if either fails, neither is queued.
     */
    async add(ids, details, queueParent) {
      const photos = ids.map((id) => ({
        ...details,
        id,
        takenAt: new Date(clock.now()).toISOString(),
        attempts: 0,
      }));
      await change(async () => {
        unqueuedParents.add(details.parentId);
        try {
          for (const photo of photos) await save(photo);
          await queueParent?.();
        } catch (error) {
          for (const photo of photos) await forget(photo);
          throw error;
        } finally {
          unqueuedParents.delete(details.parentId);
        }
      });
      pump.nudge();
    },

    retry: (id) => update(id, { attempts: 0, failure: undefined }).then(() => void pump.nudge()),
    discard: remove,

    waitForWifi(wait) {
      if (wait === waitingForWifi) return;
      waitingForWifi = wait;
      if (wait) uploader.interrupt();
      show();
      if (queue.size > 0) pump.nudge();
    },

    sync() {
      uploader.forgetWaits();
      return pump.hurry();
    },

    stop() {
      silence();
      pump.stop();
      return lock.close();
    },
  };
}
