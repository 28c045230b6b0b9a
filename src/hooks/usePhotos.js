import { useMemo } from 'react';
import { byFields } from '../../rules/order';
import { covers } from '../services/sync/cache/view';
import { TooLate } from '../services/sync/outbox/corrections';
import { isOnlyEvidence, photosOf, proofStateOf } from '../stores/selectors/photos';
import { photoGroupsOf } from '../stores/selectors/queuedPhotos';
import { useSessionStore } from '../stores/sessionStore';
import { useSyncStore } from '../stores/syncStore';
import { attempt } from './attempt';
import { useMembership } from './useCompanies';
import { useList } from './useList';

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
  return state === 'ready' ? proofStateOf(job, photos) : undefined;
}

/** Her completed jobs whose pay waits for a photo, oldest first, each with its `proofState`. */
export function useJobsAwaitingProof() {
  const { userId } = useMembership();
  const { rows: jobs } = useList('jobs');
  const { rows: uploaded, windows } = useList('photos');
  const queued = useSyncStore((it) => it.photos);
  return useMemo(() => {
    const byParent = new Map(jobs.map(({ id }) => [id, []]));
    for (const photo of uploaded) byParent.get(photo.parentId)?.push(photo);
    const stateOf = (job) =>
      proofStateOf(job, photosOf(job.id, { uploaded: byParent.get(job.id), queued, userId }));
    return jobs
      .filter(
        ({ status, payCents, day }) =>
          status === 'completed' && payCents > 0 && covers({ windows }, day),
      )
      .map((job) => ({ ...job, proofState: stateOf(job) }))
      .filter(({ proofState }) => proofState)
      .sort(byFields('start'));
  }, [jobs, uploaded, windows, queued, userId]);
}

/** Queues a photo of a parent that exists already. */
export const queuePhoto = (id, details) => attempt(({ photos }) => photos.add([id], details));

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
