import { PARENT_TYPES, PHASES } from '../../../rules/photos.js';
import { choice, instant, maybe, record, string } from '../../http/shapes.js';

export const photoShape = record({
  id: string,
  companyId: string,
  userId: string,
  parentType: choice(PARENT_TYPES),
  parentId: string,
  jobId: maybe(string),
  // Where a job's own photo was taken, and under which offer.
  propertyId: maybe(string),
  offerId: maybe(string),
  area: maybe(string),
  phase: choice(PHASES),
  takenAt: instant,
  remoteUrl: string,
});

export const withUrl = ({ config }, photo) => ({
  remoteUrl: `${config.publicUrl}/photos/${photo.id}`,
  ...photo,
});

export const PHOTOS = {
  collection: 'photos',
  shape: photoShape,
  order: ['photos.takenAt', 'photos.id'],
  present: (context, rows) => rows.map((row) => withUrl(context, row)),
};
