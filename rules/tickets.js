import { form, id, oneOf, required, text } from './fields.js';
import { photoIds } from './photos.js';

export const PRIORITIES = ['low', 'normal', 'urgent'];
export const TICKET_STATUSES = ['open', 'in_progress', 'done', 'closed'];
export const UNFINISHED = ['open', 'in_progress'];

export const ticketForm = form({
  propertyId: required(id()),
  title: required(text({ max: 120 })),
  description: required(text({ max: 1000 })),
  priority: required(oneOf(PRIORITIES)),
  photoIds: photoIds(),
});
