import { randomUUID } from 'node:crypto';

/** A write of every kind, as `[kind, payload]`. */
export function oneOfEach({ id: jobId, propertyId, updatedAt }, { itemId, notice }) {
  const [kept, deleted, ticketId] = [randomUUID(), randomUUID(), randomUUID()];
  const fresh = (fields) => ({ id: randomUUID(), jobId, ...fields });
  return [
    ['step', { jobId, status: 'accepted', updatedAt }],
    ['release', { jobId, reason: 'No bus', updatedAt }],
    ['releaseWithdrawn', { jobId, updatedAt }],
    ['release', { jobId, reason: 'I am ill', updatedAt }],
    ['noticeSeen', { id: notice.id, updatedAt: notice.updatedAt }],
    ['photoDiscard', { id: randomUUID(), parentType: 'job', parentId: jobId }],
    ['note', { id: kept, jobId, text: 'first' }],
    ['note', { id: deleted, jobId, text: 'mistake' }],
    ['noteEdit', { id: kept, jobId, text: 'edited' }],
    ['noteRead', { id: kept, jobId }],
    ['restoreReport', { id: randomUUID(), jobs: [], missing: [] }],
    ['noteDelete', { id: deleted, jobId }],
    ['supply', fresh({ itemId, action: 'request', quantity: 2 })],
    ['extra', fresh({ description: 'Windows', amountCents: 2550 })],
    ['incident', fresh({ category: 'other', description: 'Vase', photoIds: [randomUUID()] })],
    ['ticket', { id: ticketId, propertyId, title: 'Tap', description: 'Drips', priority: 'low' }],
    ['ticketComment', { id: randomUUID(), ticketId, text: 'Fixed' }],
    ['ticketDone', { ticketId }],
    ['block', { id: '2030-02-14', date: '2030-02-14' }],
    ['block', { id: '2030-02-15', date: '2030-02-15' }],
    ['unblock', { id: '2030-02-14' }],
  ];
}

/** What those writes leave in each list: its office path, how a row is summed up, and the result. */
export const SUMMARIES = {
  jobs: ['jobs?status=accepted', ({ status }) => status, ['accepted']],
  notes: ['notes', ({ text }) => text, ['edited']],
  supplyLines: ['supply-lines', ({ quantity }) => quantity, [2]],
  extras: ['extras', ({ amountCents, status }) => `${amountCents} ${status}`, ['2550 pending']],
  incidents: ['incidents', ({ description }) => description, ['Vase']],
  tickets: [
    'tickets',
    ({ timeline }) => String(timeline.map((it) => it.status ?? it.text)),
    ['open,Fixed,done'],
  ],
  blockedDays: ['unavailability', ({ date }) => date, ['2030-02-15']],
};

/** Gives her a notice, about a job that then belongs to someone else, and the catalogue an item. */
export async function prepareOneOfEach(office, worker) {
  const item = await office.post('/office/catalog-items', { name: 'Towel', kind: 'linen' });
  const taken = await worker.step(await office.assign(worker), 'accepted');
  await office.change(taken, { assigneeId: (await office.invite()).id });
  const [notice] = await worker.get('/notices');
  return { itemId: item.id, notice };
}
