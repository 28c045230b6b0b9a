import { randomUUID } from 'node:crypto';
import { shiftDay } from '../rules/days.js';

/** One record of each kind on a job, so that even a short story has something to move, hide or rename. */
export async function addFirstRecords(office, worker, { id: jobId, propertyId, day }) {
  const { id: itemId } = await office.post('/office/catalog-items', {
    name: 'Towel',
    kind: 'linen',
  });
  const description = 'From before';
  await worker.add('/notes', { jobId, text: description });
  await worker.add('/supply-lines', { jobId, itemId, action: 'torn' });
  await worker.add('/incidents', {
    jobId,
    description,
    category: 'other',
    photoIds: [randomUUID()],
  });
  await worker.add('/tickets', { propertyId, description, title: 'Door', priority: 'low' });
  await office.post('/office/extras', { jobId, description, amountCents: 300 });
  await worker.add('/unavailability', { id: shiftDay(day, 1), date: shiftDay(day, 1) });
}
