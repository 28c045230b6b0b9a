// Everything that an office and its crew can do, chosen at random, for tests of the change feed.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { shiftDay } from '../../../rules/days.js';
import { DAY, later } from '../../time.js';
import { HOUR, JPEG } from './company.js';

const NEXT_STEP = { pending: 'accepted', accepted: 'in_progress', in_progress: 'completed' };

/** Gives a function that picks from a list, the same way for the same seed. */
export function picker(seed) {
  let state = seed;
  return (list) => {
    state = (state * 48_271) % 2_147_483_647;
    return list[state % list.length];
  };
}

/** The moves by name. One may be refused or find nothing to act on, but none may meet a fault. */
export function movesOf({ office, crew, properties, pick, now, days = [0, 0, 1] }) {
  const word = () => randomUUID().slice(0, 8);
  const startOn = () => later(`${now().slice(0, 10)}T15:00:00.000Z`, pick(days) * DAY);
  const times = (start = startOn()) => ({ start, end: later(start, HOUR) });
  async function send(who, method, path, body) {
    const reply = await who.call(method, path, body);
    assert.ok(reply.status < 500, `${method} ${path}: ${reply.status}`);
    return reply.body;
  }
  const add = (who, path, fields) => send(who, 'POST', path, { id: randomUUID(), ...fields });
  const listed = async (who, path) => [await send(who, 'GET', path)].flat().filter(({ id }) => id);
  const ofOffice = (path, act) => async () => {
    const record = pick(await listed(office, `/office/${path}`));
    return record && act(record, `/office/${path.split('?')[0]}/${record.id}`);
  };
  const ofWorker = (path, act) => async () => {
    const worker = pick(crew);
    const record = pick(await listed(worker, `/${path}`));
    return record && act(worker, record, `/${path}/${record.id}`);
  };
  /** Usually by its assignee, and otherwise by someone who may once have had it. */
  const onJob = (act, status) =>
    ofOffice(status ? `jobs?status=${status}` : 'jobs', (job) => {
      const assignee = crew.find(({ id }) => id === job.assigneeId);
      return act(pick([assignee, assignee, pick(crew)]), job);
    });
  const stepping = (from, status = NEXT_STEP[from]) =>
    onJob((worker, { id, updatedAt }) => {
      const step = { status, updatedAt, declineReason: 'ill', photoIds: [randomUUID()] };
      return send(worker, 'PATCH', `/jobs/${id}/status`, step);
    }, from);
  const photo = (worker, parentType, { id: parentId }) =>
    parentId && worker.upload('POST', '/photos', JPEG, { id: randomUUID(), parentType, parentId });
  const reporting = (path, parentType, fields) =>
    onJob(async (worker, job) =>
      photo(worker, parentType, await add(worker, path, { jobId: job.id, ...(await fields()) })),
    );
  const editJob = (terms) => ofOffice('jobs', (_, path) => send(office, 'PATCH', path, terms()));
  const editProperty = (terms) => () =>
    send(office, 'PATCH', `/office/properties/${pick(properties).id}`, terms());
  const editMember = (terms) => () =>
    send(office, 'PATCH', `/office/memberships/${pick(crew).membershipId}`, terms());

  return {
    offer: () =>
      office.assign(pick(crew), { propertyId: pick(properties).id, payCents: 100, ...times() }),
    reassign: editJob(() => ({ assigneeId: pick(crew).id })),
    moveDay: editJob(times),
    moveProperty: editJob(() => ({ propertyId: pick(properties).id })),
    reprice: editJob(() => ({ payCents: pick([50, 100, 150]) })),
    cancel: ofOffice('jobs', (_, path) => send(office, 'POST', `${path}/cancel`)),
    reoffer: ofOffice('jobs', (_, path) => send(office, 'POST', `${path}/reoffer`)),
    officeComplete: ofOffice('jobs?status=in_progress', (_, path) =>
      send(office, 'POST', `${path}/complete`),
    ),
    officeNote: ofOffice('jobs', ({ id }) =>
      send(office, 'POST', '/office/notes', { jobId: id, text: word(), team: pick([true, false]) }),
    ),
    officeExtra: ofOffice('jobs', ({ id }) =>
      send(office, 'POST', '/office/extras', { jobId: id, description: word(), amountCents: 10 }),
    ),
    correctExtra: ofOffice('extras', (_, path) =>
      send(office, 'PATCH', path, { amountCents: pick([5, 15]) }),
    ),
    reopen: ofOffice('invoices', (_, path) => send(office, 'POST', `${path}/reopen`)),
    voidPayment: ofOffice(
      'invoices',
      ({ payments: [first] }, path) =>
        first && send(office, 'DELETE', `${path}/payments/${first.id}`),
    ),
    accept: stepping('pending'),
    decline: stepping('pending', 'declined'),
    start: stepping('accepted'),
    complete: stepping('in_progress'),
    release: onJob(
      (worker, { id, updatedAt }) =>
        send(worker, 'POST', `/jobs/${id}/release-request`, { reason: word(), updatedAt }),
      'accepted',
    ),
    withdrawRelease: onJob(
      (worker, { id, updatedAt }) =>
        send(worker, 'DELETE', `/jobs/${id}/release-request`, { updatedAt }),
      'accepted',
    ),
    refuseRelease: ofOffice('jobs?status=accepted', (_, path) =>
      send(office, 'POST', `${path}/release-refusal`, { message: word() }),
    ),
    completeOnWord: ofOffice('jobs', (_, path) =>
      send(office, 'POST', `${path}/complete`, { reason: word() }),
    ),
    seeNotice: ofWorker('notices', (worker, _, path) => send(worker, 'POST', `${path}/seen`)),
    note: onJob((worker, job) => add(worker, '/notes', { jobId: job.id, text: word() })),
    readNote: ofWorker('notes', (worker, _, path) => send(worker, 'POST', `${path}/read`)),
    editNote: ofWorker('notes', (worker, _, path) => send(worker, 'PATCH', path, { text: word() })),
    deleteNote: ofWorker('notes', (worker, _, path) => send(worker, 'DELETE', path)),
    photo: onJob((worker, job) => photo(worker, 'job', job)),
    incident: reporting('/incidents', 'incident', () => ({
      category: 'other',
      description: word(),
      photoIds: [randomUUID()],
    })),
    extra: reporting('/extras', 'extra', () => ({ description: word(), amountCents: 5 })),
    supply: reporting('/supply-lines', 'supply', async () => ({
      itemId: pick(await office.get('/office/catalog-items'))?.id,
      action: 'torn',
    })),
    decideExtra: ofOffice('extras', (_, path) =>
      send(office, 'POST', `${path}/${pick(['approve', 'reject'])}`),
    ),
    moveSupply: ofOffice('supply-lines', (_, path) =>
      send(office, 'PATCH', path, { status: pick(['open', 'fulfilled']) }),
    ),
    issue: ofOffice('invoices', (_, path) => send(office, 'POST', `${path}/issue`)),
    pay: ofOffice('invoices', (_, path) =>
      send(office, 'POST', `${path}/payments`, { amountCents: 5 }),
    ),
    ticket: () =>
      add(pick(crew), '/tickets', {
        propertyId: pick(properties).id,
        title: word(),
        description: word(),
        priority: 'low',
      }),
    ticketPhoto: ofWorker('tickets', (worker, ticket) => photo(worker, 'ticket', ticket)),
    comment: ofWorker('tickets', (worker, _, path) =>
      add(worker, `${path}/comments`, { text: word() }),
    ),
    markDone: ofWorker('tickets', (worker, _, path) =>
      send(worker, 'PATCH', path, { status: 'done' }),
    ),
    moveTicket: ofOffice('tickets', (_, path) =>
      send(office, 'PATCH', path, { status: pick(['open', 'closed']) }),
    ),
    block: () =>
      add(pick(crew), '/unavailability', { date: shiftDay(now().slice(0, 10), pick([0, 1])) }),
    unblock: ofWorker('unavailability', (worker, _, path) => send(worker, 'DELETE', path)),
    renameProperty: editProperty(() => ({ name: word() })),
    readdress: editProperty(() => ({ address: word() })),
    doorCode: editProperty(() => ({ accessCode: word() })),
    housePhoto: () =>
      office.upload('POST', `/office/properties/${pick(properties).id}/photos`, JPEG),
    logo: () => office.upload('PUT', '/office/logo', JPEG),
    addItem: () => office.post('/office/catalog-items', { name: word(), kind: 'linen' }),
    renameItem: ofOffice('catalog-items', (_, path) =>
      send(office, 'PATCH', path, { name: word() }),
    ),
    retireItem: ofOffice('catalog-items', (_, path) => send(office, 'DELETE', path)),
    renameWorker: editMember(() => ({ displayName: word() })),
    maintenance: editMember(() => ({ maintenanceEnabled: pick([true, true, false]) })),
  };
}
