// The office's other writes. The model says nothing of them: the phones must end equal to the server.
import fc from 'fast-check';
import { JPEG } from '../../server/test/support/company.js';
import { inOrder, nth, pick, seat, seatOf } from './choices.js';

const post = (verb, body) => (office, path, _, word) =>
  office.call('POST', `${path}/${verb}`, body?.(word));
const patch = (body) => (office, path, record, word) =>
  office.call('PATCH', path, body(word, record));

const addExtra = (office, _, { id }) =>
  office.call('POST', '/office/extras', { jobId: id, description: 'A bonus', amountCents: 700 });

/** By list, what the office can do to one of its records. A refusal is as good as a change. */
const CHANGES = {
  properties: {
    newCode: patch((accessCode) => ({ accessCode })),
    addPhoto: (office, path) => office.upload('POST', `${path}/photos`, JPEG),
    clearPhotos: (office, path) => office.call('DELETE', `${path}/photos`),
  },
  'catalog-items': {
    add: (office, _, __, name) =>
      office.call('POST', '/office/catalog-items', { name, kind: 'supply' }),
    rename: patch((name) => ({ name })),
    picture: (office, path) => office.upload('PUT', `${path}/picture`, JPEG),
    remove: (office, path) => office.call('DELETE', path),
  },
  jobs: {
    addNote: (office, _, { id }, text) => office.call('POST', '/office/notes', { jobId: id, text }),
    addTeamNote: (office, _, { id }, text) =>
      office.call('POST', '/office/notes', { jobId: id, text, team: true }),
    addExtra,
  },
  'supply-lines': { fulfil: patch(() => ({ status: 'fulfilled' })) },
  extras: {
    approve: post('approve'),
    reject: post('reject', (reason) => ({ reason })),
    correct: patch((_, { amountCents }) => ({ amountCents: amountCents + 1 })),
  },
  tickets: {
    comment: post('comments', (text) => ({ text })),
    moveOn: patch((_, { status }) => ({ status: status === 'closed' ? 'open' : 'closed' })),
  },
};

const changingRecord = ([list, changes]) => [
  `office ${list}`,
  [
    Object.keys(changes).length,
    { office: seat.office, pick, change: fc.constantFrom(...Object.keys(changes)) },
    async (world, _, chosen) => {
      const office = world.offices[chosen.office];
      const record = nth(inOrder(await office.get(`/office/${list}`)), chosen.pick);
      const word = `Words of ${world.timeline.now()}`;
      if (record)
        await changes[chosen.change](office, `/office/${list}/${record.id}`, record, word);
    },
  ],
];

const INVOICE_LIFE = [
  (office, path, { periodStart }) => office.call('POST', `${path}/issue`, { lastDay: periodStart }),
  post('payments', () => ({ amountCents: 100 })),
  (office, path, { payments }) => office.call('DELETE', `${path}/payments/${payments.at(-1)?.id}`),
  // This one goes on a new draft, which the reopened invoice then takes in.
  (office, _, __, job) => addExtra(office, _, job),
  post('reopen'),
];

export const OFFICE_RECORDS = {
  ...Object.fromEntries(Object.entries(CHANGES).map(changingRecord)),

  // Few stories get as far as an invoice by themselves, so this one starts with a bonus.
  invoice: [
    3,
    { pick, steps: fc.integer({ min: 1, max: INVOICE_LIFE.length }) },
    async (world, _, { pick: at, steps }) => {
      const job = nth(world.model.jobs(), at);
      const office = world.officeOf(job);
      const { invoiceId } = (await addExtra(office, _, job)).body;
      if (!invoiceId) return;
      const path = `/office/invoices/${invoiceId}`;
      for (const step of INVOICE_LIFE.slice(0, steps)) {
        await world.timeline.advance(200);
        await step(office, path, await office.get(path), job);
      }
    },
  ],
  editWorker: [
    2,
    { ...seat, maintenanceEnabled: fc.constantFrom(true, false, undefined) },
    (world, _, chosen) => {
      const [office, worker] = seatOf(world, chosen);
      const { maintenanceEnabled } = chosen;
      const terms =
        maintenanceEnabled === undefined
          ? { displayName: `Name ${world.timeline.now()}` }
          : { maintenanceEnabled };
      const { membershipId } = worker.seats.get(office) ?? {};
      return membershipId && office.call('PATCH', `/office/memberships/${membershipId}`, terms);
    },
  ],
  newLogo: [
    1,
    { office: seat.office },
    (world, _, { office }) => world.offices[office].upload('PUT', '/office/logo', JPEG),
  ],
};
