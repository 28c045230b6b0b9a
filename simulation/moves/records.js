import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { shiftDay } from '../../rules/days.js';
import { JPEG } from '../../server/test/support/company.js';
import { nth, phone, pick, queue, rowsOn, signedIn } from './choices.js';

// The server refuses the last of these, and a firewall the one before.
const text = fc.constantFrom('First words', 'Other words', 'Third words', 'In ../shed', ' ');

/** A move on one of the records that her screen shows in `collection`. */
const onRecord = (weight, collection, details, move) => [
  weight,
  { phone, pick, ...details },
  signedIn((world, device, chosen) => {
    const record = nth(rowsOn(device, collection), chosen.pick);
    return record && move(device, record, chosen, world);
  }),
];

/** Queues a photo. `parentWrite(photoId)` is the write that adds its parent, if that is new. */
async function shoot(world, device, { companyId }, parent, parentWrite) {
  const id = randomUUID();
  device.device.files.set(id, JPEG);
  const { photos, engine } = device.services();
  const queueParent = parentWrite && (() => engine.enqueue({ ...parentWrite(id), companyId }));
  const { value } = await device.do(() =>
    photos.add([id], { ...parent, companyId, phase: 'proof' }, queueParent),
  );
  // She was never shown that her form was saved.
  if (value === 'died' && parentWrite) world.queues.giveUp([{ id }]);
}

function addWithPhoto(world, device, job, kind, fields) {
  const id = randomUUID();
  return shoot(world, device, job, { parentType: kind, parentId: id }, (photoId) => ({
    kind,
    payload: { id, ...fields, photoIds: [photoId] },
  }));
}

const REPORTS = {
  extra: (job, description) => ({ jobId: job.id, description, amountCents: 500 }),
  incident: (job, description) => ({
    jobId: job.id,
    description,
    category: 'other',
    propertyId: job.propertyId,
  }),
  ticket: ({ propertyId }, description) => ({
    propertyId,
    description,
    title: 'Tap',
    priority: 'low',
  }),
  supply: (job, _, device) => ({
    jobId: job.id,
    action: 'torn',
    itemId: rowsOn(device, 'catalog').find((it) => it.companyId === job.companyId)?.id ?? 'none',
  }),
};

const comment = (device, ticket, words) =>
  queue(device, ticket, 'ticketComment', { id: randomUUID(), ticketId: ticket.id, text: words });

export const RECORDS = {
  report: onRecord(
    8,
    'jobs',
    { text, kind: fc.constantFrom('ticket', ...Object.keys(REPORTS)) },
    (device, job, chosen, world) =>
      addWithPhoto(world, device, job, chosen.kind, REPORTS[chosen.kind](job, chosen.text, device)),
  ),
  proof: onRecord(4, 'jobs', {}, (device, job, _, world) =>
    shoot(world, device, job, {
      parentType: 'job',
      parentId: job.id,
      propertyId: job.propertyId,
      offerId: job.offerId,
    }),
  ),
  note: onRecord(4, 'jobs', { text }, (device, job, chosen) =>
    queue(device, job, 'note', { id: randomUUID(), jobId: job.id, text: chosen.text }),
  ),
  editNote: onRecord(4, 'notes', { text }, (device, note, chosen) =>
    queue(device, note, 'noteEdit', { id: note.id, jobId: note.jobId, text: chosen.text }),
  ),
  readNote: onRecord(1, 'notes', {}, (device, note) =>
    queue(device, note, 'noteRead', { id: note.id, jobId: note.jobId }),
  ),
  deleteNote: onRecord(1, 'notes', {}, (device, note) =>
    queue(device, note, 'noteDelete', { id: note.id, jobId: note.jobId }),
  ),
  comment: onRecord(4, 'tickets', { text, twice: fc.boolean() }, async (device, ticket, chosen) => {
    await comment(device, ticket, chosen.text);
    if (chosen.twice && device.engine()) await comment(device, ticket, 'And another thing');
  }),
  markDone: onRecord(2, 'tickets', {}, (device, ticket) =>
    queue(device, ticket, 'ticketDone', { ticketId: ticket.id, updatedAt: ticket.updatedAt }),
  ),
  afterPhoto: onRecord(1, 'tickets', {}, (device, ticket, _, world) =>
    shoot(world, device, ticket, { parentType: 'ticket', parentId: ticket.id }),
  ),
  block: onRecord(
    2,
    'jobs',
    { days: fc.nat(1), reason: fc.option(text) },
    (device, job, { days, reason }) => {
      const date = shiftDay(job.day, days);
      return queue(device, job, 'block', { id: date, date, reason });
    },
  ),
  unblock: onRecord(1, 'blockedDays', {}, (device, block) =>
    queue(device, block, 'unblock', { id: block.id }),
  ),
};
