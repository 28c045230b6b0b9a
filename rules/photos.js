import { form, id, instant, listOf, oneOf, required, text, uuid } from './fields.js';
import { offerCounts } from './offers.js';
import { AREA_MAX } from './properties.js';

export const PARENT_TYPES = ['job', 'incident', 'ticket', 'supply', 'extra'];
export const PHASES = ['proof', 'before', 'after'];
export const PHOTO_MAX_BYTES = 15 * 1024 * 1024;
export const RECORD_PHOTOS_MAX = 10;

export const photoForm = form({
  id: required(uuid()),
  parentType: required(oneOf(PARENT_TYPES)),
  parentId: required(id()),
  area: text({ max: AREA_MAX }),
  phase: oneOf(PHASES),
  takenAt: instant(),
  propertyId: id(),
  offerId: id(),
});

/** A photo or a job that an older release stored on the phone names no offer. */
const isOfCurrentOffer = (photo, job) =>
  photo.offerId === undefined || !job.offerId
    ? (photo.propertyId ?? job.propertyId) === job.propertyId
    : offerCounts(photo.offerId, job);

/** Proof is a photo that she took for this job under the offer that she accepted, or a raise of it. */
export const isProofOf = (photo, job) =>
  photo.parentType === 'job' &&
  photo.parentId === job.id &&
  photo.phase === 'proof' &&
  photo.userId === job.assigneeId &&
  isOfCurrentOffer(photo, job);

/** The photos that a new record names. They may still be on the phone. */
export const photoIds = () =>
  listOf(uuid(), RECORD_PHOTOS_MAX, 'too_many_photos').transform((ids) =>
    ids?.length === 0 ? null : ids,
  );
