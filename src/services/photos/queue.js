import { byFields } from '../../../rules/order.js';
import { everyDraftPhotoId } from '../storage/draftRecords.js';
import { photoRecords } from '../storage/photoRecords.js';
import { isParentOf } from '../sync/outbox/dependents.js';
import { hasTakenEffect, isWaiting, STUCK_AFTER } from '../sync/outbox/items.js';
import { createLock } from '../tasks/lock.js';
import { createRetryingTask } from '../tasks/retryingTask.js';
import { createTransfers } from './transfers.js';
import { createUploader } from './uploader.js';

/**
 * The photos that wait to be uploaded, in `store` as `photos`, each with an `uploadState`. They are
 * apart from the outbox so that Wi-Fi-only never holds up an answer. A photo's file is already kept
 * when it is added, and is deleted only once the server has it, or she gives it or its parent up.
 */
export async function openPhotoQueue({
  userId,
  engine,
  connection,
  store,
  storage,
  files,
  baseUrl,
  clock,
  waitForTurn,
  onBug,
}) {
  const records = photoRecords(storage, userId);
  const lock = createLock();
  const queue = new Map();
  const uris = new Map();
  const unqueuedParents = new Set();
  // A kill can come between a new parent and its photos, in adding them or in giving them up.
  const possibleOrphans = new Set();
  const transfers = createTransfers({ connection, files, baseUrl, clock });
  let waitingForWifi = false;

  const parentOf = (photo) => store.getState().items.find((item) => isParentOf(item, photo));

  function stateOf(photo) {
    const { memberships, lists } = store.getState();
    if (photo.failure) return 'failed';
    if (transfers.has(photo.id)) return 'uploading';
    if (memberships?.every(({ companyId }) => companyId !== photo.companyId)) return 'parked';
    const parent = parentOf(photo);
    if (parent && !hasTakenEffect(parent, lists)) return isWaiting(parent) ? 'held' : 'parked';
    if (unqueuedParents.has(photo.parentId)) return 'held';
    return waitingForWifi ? 'wifi' : 'queued';
  }

  const show = () =>
    store.setState({
      photos: [...queue.values()].map((photo) => ({
        ...photo,
        uri: uris.get(photo.id),
        uploadState: stateOf(photo),
        isStuck: !photo.failure && photo.attempts >= STUCK_AFTER,
      })),
    });

  const change = (work) => lock.run(work).finally(show);

  async function remember(photo) {
    if (!uris.has(photo.id)) uris.set(photo.id, await files.uriOf(photo.id));
    queue.set(photo.id, photo);
  }

  async function save(photo) {
    await engine.makingRoom(() => records.save(photo));
    await remember(photo);
  }

  async function forget({ id }) {
    await records.remove({ id });
    queue.delete(id);
    uris.delete(id);
  }

  /** She may have queued it anew under another record since, and this outcome is then not its own. */
  const ifStillQueued = ({ id, parentId }, work) =>
    change(() => queue.get(id)?.parentId === parentId && work());

  const update = (photo, changes) =>
    ifStillQueued(photo, () => save({ ...queue.get(photo.id), ...changes }));
  const erase = (photo) => forget(photo).then(() => files.remove(photo.id));
  const remove = (id) => change(() => erase({ id }));

  /** An orphan's file is left to the next start, since the draft of a form may still hold it. */
  const refuse = (photo, failure) =>
    failure.code === 'not_found' && possibleOrphans.has(photo.id)
      ? ifStillQueued(photo, () => forget(photo))
      : update(photo, { failure });

  const ready = () => [...queue.values()].filter((photo) => stateOf(photo) === 'queued');

  const uploader = createUploader({
    engine,
    connection,
    transfers,
    files,
    clock,
    waitForTurn,
    ready,
    hasArrived: ({ companyId, id, parentId }) =>
      store.getState().lists[companyId]?.photos?.byId.get(id)?.parentId === parentId,
    update,
    refuse,
    finish: (photo) => ifStillQueued(photo, () => erase(photo)),
    show,
  });
  const uploading = createRetryingTask(clock, uploader.uploadWhatIsDue, onBug);

  async function retry(photos) {
    for (const photo of photos)
      await update(photo, { attempts: 0, failure: undefined, wait: undefined });
    uploading.runNow();
  }

  /** The office counts on the photos that a record or a Complete has named. */
  const isExpectedByOffice = ({ companyId, parentType, parentId }) => {
    const jobs = store.getState().lists[companyId]?.jobs;
    return jobs && (parentType !== 'job' || jobs.byId.get(parentId)?.status === 'completed');
  };

  for (const photo of (await records.load()).sort(byFields('takenAt'))) {
    if (photo.hasNewParent && !parentOf(photo)) possibleOrphans.add(photo.id);
    await remember(photo);
  }
  // What remains of a form that was given up, or of a kill just after an upload.
  await files.keepOnly([...(await records.everyId()), ...(await everyDraftPhotoId(storage))]);
  show();

  store.subscribe((now, before) => {
    const mayHaveMoved = ['items', 'lists', 'reachable', 'problem'].some(
      (name) => now[name] !== before[name],
    );
    if (!mayHaveMoved || queue.size === 0) return;
    if (now.photos.some((it) => !queue.has(it.id) || stateOf(queue.get(it.id)) !== it.uploadState))
      show();
    if (connection.isWorking()) uploading.run();
  });

  return {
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
        hasNewParent: Boolean(queueParent || parentOf(details)),
      }));
      await change(async () => {
        ids.forEach((id) => possibleOrphans.delete(id));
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
      uploading.run();
    },

    retry: (id) => retry(queue.has(id) ? [queue.get(id)] : []),
    /** Send now: every photo is tried at once, failed ones too. */
    retryAll: () => retry([...queue.values()].filter((it) => it.failure || it.wait)),

    /** Removes a photo, and tells the office if it is waiting for it. `label` names that write. */
    async discard(id, label) {
      const photo = queue.get(id);
      if (!photo) return;
      const { companyId, parentType, parentId } = photo;
      if (isExpectedByOffice(photo) && stateOf(photo) !== 'parked')
        await engine.enqueue({
          kind: 'photoDiscard',
          companyId,
          payload: { id, parentType, parentId },
          label,
        });
      await remove(id);
      transfers.interrupt(id);
    },

    /** For photos whose parent she has just given up. They leave the queue at once, so that none is uploaded. */
    drop(photos) {
      for (const { id } of photos) {
        queue.delete(id);
        remove(id).catch(() => {});
      }
    },

    waitForWifi(wait) {
      if (wait === waitingForWifi) return;
      waitingForWifi = wait;
      if (wait) transfers.interruptAll();
      show();
      if (queue.size > 0) uploading.run();
    },

    setWifiOnly: transfers.setWifiOnly,

    /** An app that stops being active may be suspended at any moment. */
    setAppActive(isActive) {
      transfers.setAppActive(isActive);
      if (!isActive && queue.size > 0) uploader.handOver().then(uploading.run);
    },

    sync: uploading.runNow,

    stop() {
      uploading.stop();
      return lock.close();
    },
  };
}
