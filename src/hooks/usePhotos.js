import { useMemo } from 'react';
import { TooLate } from '../services/sync/outbox/corrections';
import { billedIdsOf, proofStateOf } from '../stores/selectors/pay';
import { isOnlyEvidence, photosOf } from '../stores/selectors/photos';
import { photoGroupsOf } from '../stores/selectors/queuedPhotos';
import { currentServices, useSessionStore } from '../stores/sessionStore';
import { useSyncStore } from '../stores/syncStore';
import { attempt } from './attempt';
import { useMembership } from './useCompanies';
import { useFromList, useList } from './useList';

/** A parent's photos, oldest first: those that the server has, and those still in the queue. */
export function usePhotos(parentId, day) {
  const { userId } = useMembership();
  const { rows: uploaded, state } = useList('photos', day);
  const queued = useSyncStore((it) => it.photos);
  const photos = useMemo(
    () => photosOf(parentId, { uploaded, queued, userId }),
    [parentId, uploaded, queued, userId],
  );
  return { photos, state };
}

/** `coming` or `missing` while a completed job's pay waits for a photo. */
export function useProofState(job) {
  const { photos, state } = usePhotos(job.id, job.day);
  const isBilled = useFromList('invoices', ({ rows }) => billedIdsOf(rows).has(job.id));
  return state === 'ready' && !isBilled ? proofStateOf(job, photos) : undefined;
}

/** Queues a photo of a parent that exists already. It rejects if the phone cannot store it. */
export const queuePhoto = (id, details) => currentServices().photos.add([id], details);

export const retryPhoto = ({ id }) => attempt(({ photos }) => photos.retry(id));

/** How to `discard` a queued photo of any of her companies, and the `risk` to warn her of first. */
export function planDiscard(photo) {
  const state = useSyncStore.getState();
  const { title, when } = photoGroupsOf(state).find((it) => it.parentId === photo.parentId) ?? {};
  const label = [title, when].filter(Boolean);
  return {
    risk: isOnlyEvidence(photo, state, useSessionStore.getState().user.id) && photo.parentType,
    discard: () =>
      attempt(({ photos, snapshot }) => {
        // It can be uploaded while she reads the question.
        if (!snapshot().photos.some(({ id }) => id === photo.id)) throw new TooLate();
        return photos.discard(photo.id, label);
      }),
  };
}
