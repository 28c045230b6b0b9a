import { byFields } from '../../../rules/order.js';
import { isProofOf } from '../../../rules/photos.js';

/** A parent's photos, oldest first: those that the server has, and those still in her queue. */
export function photosOf(parentId, { uploaded, queued, userId }) {
  const own = (photo) => photo.parentId === parentId;
  const all = [
    ...queued.filter(own).map((photo) => ({ ...photo, userId })),
    ...uploaded.filter(own).map((it) => ({ ...it, uri: it.remoteUrl, uploadState: 'uploaded' })),
  ];
  return [...new Map(all.map((photo) => [photo.id, photo])).values()].sort(byFields('takenAt'));
}

/** Whether a queued photo is the only one of an incident or a completed job, which must have one. */
export function isOnlyEvidence({ id, companyId, parentId }, { lists, photos: queued }, userId) {
  if (!lists[companyId]) return false;
  const { jobs, incidents, photos } = lists[companyId];
  const others = photosOf(parentId, { uploaded: photos.rows, queued, userId }).filter(
    (it) => it.id !== id,
  );
  if (incidents.byId.has(parentId)) return others.length === 0;
  const job = jobs.byId.get(parentId);
  return (
    job?.status === 'completed' &&
    job.completedBy !== 'office' &&
    !others.some((it) => isProofOf(it, job))
  );
}
