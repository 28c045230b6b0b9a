import { form, oneOf, required, text } from './fields.js';
import { photoIds } from './photos.js';

export const INCIDENT_CATEGORIES = ['damage', 'missing', 'other'];

export const incidentForm = form({
  category: required(oneOf(INCIDENT_CATEGORIES)),
  description: required(text({ max: 1000 })),
  photoIds: required(photoIds(), 'photo_required'),
});
