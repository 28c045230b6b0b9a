import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dayOf, shiftDay } from '../../rules/days.js';
import { DAY, later, MINUTE } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { JPEG, TEST_COMPANY } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const worker = await office.hire();
const { id: jobId, propertyId } = await office.underWay(worker);

const post = (path, fields, by = worker) =>
  by.call('POST', path, { id: randomUUID(), jobId, ...fields });
const photos = (count) => Array.from({ length: count }, () => randomUUID());

test('a note has 1 to 1000 characters, and its id is used once', async () => {
  await assertRefused(post('/notes', { text: ' \n ' }), 422, 'field_required', 'text');
  await assertRefused(post('/notes', { text: 'é'.repeat(1001) }), 422, 'field_too_long', 'text');
  const { body: note } = await post('/notes', { text: '😀'.repeat(1000) });
  assert.deepEqual([note.authorId, note.authorName], [worker.id, 'Test Worker']);
  await assertRefused(post('/notes', { id: note.id, text: 'again' }), 422, 'id_taken', 'id');
});

test('a note’s 15 minutes run between the two taps, not the two syncs', async () => {
  const at = server.app.now();
  const { id } = await worker.add('/notes', { jobId, text: 'first', at });
  server.advance(DAY);
  const edited = await worker.patch(`/notes/${id}`, { text: 'second', at: later(at, 15 * MINUTE) });
  assert.deepEqual([edited.text, edited.editedAt], ['second', later(at, 15 * MINUTE)]);
  await assertRefused(
    worker.call('PATCH', `/notes/${id}`, { text: 'x', at: later(at, 15 * MINUTE + 1) }),
    422,
    'note_locked',
  );
  await assertRefused(worker.call('DELETE', `/notes/${id}`), 422, 'note_locked');
  await worker.delete(`/notes/${id}`, { at: later(at, MINUTE) });
  assert.ok(!(await office.get('/office/notes')).some((note) => note.id === id));
});

test('a supply request is 1 to 20, a report is 1 by default, and the office moves it on', async () => {
  const { id: itemId } = await office.post('/office/catalog-items', {
    name: 'Towel',
    kind: 'Linen',
  });
  const line = (fields) => post('/supply-lines', { itemId, action: 'request', ...fields });
  for (const quantity of [0, 21, 1.5])
    await assertRefused(line({ quantity }), 422, 'field_out_of_range', 'quantity');
  await assertRefused(line({}), 422, 'field_required', 'quantity');
  await office.delete(`/office/catalog-items/${itemId}`);
  const [torn, most] = [(await line({ action: 'torn' })).body, (await line({ quantity: 20 })).body];
  assert.deepEqual([torn.quantity, torn.itemName, most.quantity], [1, 'Towel', 20]);
  await office.patch(`/office/supply-lines/${torn.id}`, { status: 'fulfilled' });
  assert.equal(
    (await worker.get('/supply-lines')).find(({ id }) => id === torn.id).status,
    'fulfilled',
  );
  assert.deepEqual(await worker.get('/catalog-items'), []);
});

test('an incident needs 1 to 10 photos, and the office sees how many are to come', async () => {
  const report = (photoIds) =>
    post('/incidents', { category: 'damage', description: 'Vase', photoIds });
  for (const none of [undefined, []])
    await assertRefused(report(none), 422, 'photo_required', 'photoIds');
  await assertRefused(report(photos(11)), 422, 'too_many_photos', 'photoIds');
  const ids = photos(10);
  const { body } = await report(ids);
  await worker.addPhoto(JPEG, 'incident', body.id, { id: ids[0] });
  const [seen] = await office.get('/office/incidents');
  assert.deepEqual([seen.propertyId, seen.photosToCome], [propertyId, 9]);
});

test('extra pay is 1 to 100000 cents, for 5 to 500 characters', async () => {
  const ask = (fields) => post('/extras', { description: 'Oven!', amountCents: 100000, ...fields });
  for (const amountCents of [0, 100001, 25.5])
    await assertRefused(ask({ amountCents }), 422, 'amount_out_of_range', 'amountCents');
  await assertRefused(ask({ description: 'Oven ' }), 422, 'field_too_short', 'description');
  await assertRefused(ask({ description: 'x'.repeat(501) }), 422, 'field_too_long', 'description');
  const { body } = await ask({ minutes: 30 });
  assert.deepEqual([body.status, body.currency, body.minutes], ['pending', 'BRL', 30]);
});

test('an invoice equals its lines: approving twice adds one, and others never appear', async () => {
  const own = await office.hire();
  const job = await office.underWay(own, { payCents: 10001 });
  await own.addPhoto(JPEG, 'job', job.id);
  const ask = (amountCents) =>
    own.add('/extras', { jobId: job.id, description: 'Windows', amountCents });
  const [approved, rejected, late] = [await ask(2500), await ask(700), await ask(33)];
  const decide = ({ id }, verb) => office.call('POST', `/office/extras/${id}/${verb}`);
  await Promise.all([
    decide(approved, 'approve'),
    decide(approved, 'approve'),
    decide(rejected, 'reject'),
    own.step(job, 'completed'),
  ]);

  const [draft, ...others] = await own.get('/invoices');
  assert.deepEqual(draft.lines.map((it) => `${it.kind} ${it.amountCents}`).sort(), [
    'extra 2500',
    'job 10001',
  ]);
  assert.deepEqual(
    [draft.status, draft.totalCents, draft.periodStart, others],
    ['draft', 12501, job.day, []],
  );

  const pay = (amountCents) =>
    office.call('POST', `/office/invoices/${draft.id}/payments`, { amountCents });
  await assertRefused(pay(1), 409, 'wrong_state');
  await office.post(`/office/invoices/${draft.id}/issue`);
  assert.notEqual((await decide(late, 'approve')).body.invoiceId, draft.id);
  assert.equal((await pay(501)).body.status, 'partially_paid');
  await assertRefused(pay(12001), 422, 'overpayment', 'amountCents');
  const { status, paidCents, totalCents, payments } = (await pay(12000)).body;
  assert.deepEqual([status, paidCents, totalCents, payments.length], ['paid', 12501, 12501, 2]);
  const news = (await own.get('/me/changes?after=0')).messages.map(({ kind }) => kind);
  for (const kind of ['extra_approved', 'extra_rejected', 'invoice_issued', 'invoice_paid'])
    assert.ok(news.includes(kind), kind);
});

test('an invoice lists its lines by day, with her words as typed', async () => {
  const own = await office.hire();
  const description = 'Janelas "grandes" \\ não\n%s, 😀';
  const days = [];
  for (const ahead of [5, 1, 9, 3]) {
    const job = await office.underWay(own, { startsIn: ahead * DAY });
    const { id } = await own.add('/extras', { jobId: job.id, description, amountCents: ahead });
    await office.post(`/office/extras/${id}/approve`);
    days[ahead] = job.day;
  }
  const [{ lines, periodStart, periodEnd, payments }] = await own.get('/invoices');
  assert.deepEqual(
    lines.map(({ day, label, amountCents }) => [day, label, amountCents]),
    [1, 3, 5, 9].map((ahead) => [days[ahead], description, ahead]),
  );
  assert.deepEqual([periodStart, periodEnd, payments], [days[1], days[9], []]);
});

test('a day can be blocked unless it has passed or holds a job that she accepted', async () => {
  const own = await office.hire();
  const today = dayOf(server.clock(), TEST_COMPANY.timeZone);
  const block = (date) => post('/unavailability', { date, reason: 'Dentist' }, own);
  await assertRefused(block(shiftDay(today, -1)), 422, 'day_in_past', 'date');
  await own.delete(`/unavailability/${(await block(today)).body.id}`);

  const first = await office.assign(own, { startsIn: 3 * DAY });
  assert.equal((await block(first.day)).status, 201);
  const second = await office.assign(own, { start: first.start });
  assert.deepEqual(
    [first, second].map(({ warnings }) => warnings.some(({ code }) => code === 'day_blocked')),
    [false, true],
  );
  await own.step(second, 'accepted');
  const { message } = await assertRefused(block(first.day), 422, 'day_has_jobs');
  assert.deepEqual([message, await own.get('/unavailability')], ['You have jobs that day.', []]);
});

test('a ticket has a timeline, and cannot be marked done once the office closed it', async () => {
  const { id } = await worker.add('/tickets', {
    propertyId,
    title: 'Tap',
    description: 'Drips',
    priority: 'low',
  });
  await office.patch(`/office/tickets/${id}`, { status: 'in_progress' });
  await worker.add(`/tickets/${id}/comments`, { text: 'New washer' });
  await worker.addPhoto(JPEG, 'ticket', id, { phase: 'after' });
  const done = await worker.patch(`/tickets/${id}`, { status: 'done' });
  assert.deepEqual(
    done.timeline.map((it) => it.status ?? it.text),
    ['open', 'in_progress', 'New washer', 'done'],
  );
  assert.deepEqual([done.comments.length, await worker.get(`/tickets/${id}`)], [1, done]);
  assert.equal((await worker.get(`/photos?parentId=${id}`))[0].phase, 'after');
  await office.patch(`/office/tickets/${id}`, { status: 'closed' });
  await assertRefused(
    worker.call('PATCH', `/tickets/${id}`, { status: 'done' }),
    409,
    'ticket_closed',
  );
});

test('with maintenance off, the server refuses it too', async () => {
  const own = await office.hire();
  await office.assign(own);
  const fields = { propertyId, title: 'Tap', description: 'Drips', priority: 'low' };
  const { id } = await own.add('/tickets', fields);
  await office.patch(`/office/memberships/${own.membershipId}`, { maintenanceEnabled: false });
  const calls = [
    own.call('GET', '/tickets'),
    own.call('GET', `/tickets/${id}`),
    post('/tickets', fields, own),
    post(`/tickets/${id}/comments`, { text: 'x' }, own),
    own.call('PATCH', `/tickets/${id}`, { status: 'done' }),
    own.upload('POST', '/photos', JPEG, { id: randomUUID(), parentType: 'ticket', parentId: id }),
  ];
  for (const call of calls) await assertRefused(call, 404, 'feature_disabled');
});

test('a clock set back or forward does not reopen a note’s 15 minutes', async () => {
  const now = server.app.now();
  const edit = ({ id }, at) => worker.call('PATCH', `/notes/${id}`, { text: 'new', at });
  const [plain, ahead] = [
    await worker.add('/notes', { jobId, text: 'old', at: now }),
    await worker.add('/notes', { jobId, text: 'old', at: later(now, DAY) }),
  ];
  assert.equal((await edit(ahead, later(ahead.tappedAt, MINUTE))).status, 200);

  server.advance(120 * MINUTE);
  const refused = [
    edit(plain, later(now, -DAY)),
    edit(plain, later(now, -MINUTE)),
    edit(ahead, server.app.now()),
    edit(ahead, later(ahead.tappedAt, MINUTE)),
  ];
  for (const call of refused) await assertRefused(call, 422, 'note_locked');
});

test('a job that runs past midnight holds both of its days', async () => {
  const own = await office.hire();
  const block = (date) => post('/unavailability', { date }, own);
  await block('2031-05-02');
  const job = await office.assign(own, {
    start: '2031-05-01T22:00:00-03:00',
    end: '2031-05-02T06:00:00-03:00',
  });
  assert.deepEqual([job.day, job.lastDay], ['2031-05-01', '2031-05-02']);
  assert.ok(job.warnings.some(({ code }) => code === 'day_blocked'));
  await own.step(job, 'accepted');
  assert.deepEqual(await own.get('/unavailability'), []);
  await assertRefused(block('2031-05-02'), 422, 'day_has_jobs');
  assert.equal((await block('2031-05-03')).status, 201);
});

test('a photo that she discards is no longer to come', async () => {
  const [own, other] = [await office.hire(), await office.hire()];
  const job = await office.underWay(own);
  const photoIds = photos(2);
  await own.step(job, 'completed', { photoIds });
  await own.addPhoto(JPEG, 'job', job.id, { id: photoIds[0] });
  await other.delete(`/photos/${photoIds[1]}`, { parentId: job.id });
  assert.equal((await office.job(job)).photosToCome, 1);
  for (const id of photoIds) await own.delete(`/photos/${id}`, { parentId: job.id });
  assert.deepEqual(
    [(await office.job(job)).photosToCome, (await own.get(`/photos?jobId=${job.id}`)).length],
    [0, 1],
  );
});

const openTicket = () =>
  worker.add('/tickets', { propertyId, title: 'Tap', description: 'Drips', priority: 'low' });

test('"Mark done" loses to a status that the office set later, but not to its comment', async () => {
  const markDone = ({ id, updatedAt }) =>
    worker.call('PATCH', `/tickets/${id}`, { status: 'done', updatedAt });
  const seen = await openTicket();
  for (const status of ['done', 'open'])
    await office.patch(`/office/tickets/${seen.id}`, { status });
  const { ticket } = await assertRefused(markDone(seen), 409, 'ticket_changed');
  assert.deepEqual(ticket, await worker.get(`/tickets/${seen.id}`));
  await office.post(`/office/tickets/${seen.id}/comments`, { text: 'Still drips' });
  assert.equal((await markDone(ticket)).body.status, 'done');
});

test('a comment’s outcome does not grow with the timeline, and is replayed as it was', async () => {
  const { id } = await openTicket();
  const comments = Array.from({ length: 30 }, () => ({ id: randomUUID(), text: 'x'.repeat(200) }));
  const send = (comment) =>
    worker.post(`/tickets/${id}/comments`, comment, { 'idempotency-key': comment.id });
  const replies = [];
  for (const comment of comments) replies.push(await send(comment));
  assert.equal(JSON.stringify(await send(comments[3])), JSON.stringify(replies[3]));
  const { body } = await server.database.read
    .selectFrom('outcomes')
    .select('body')
    .where('id', '=', comments.at(-1).id)
    .executeTakeFirst();
  assert.ok(body.length < 1000, `${body.length} characters`);
});

test('an old invoice stays listed once it is paid, and a pending extra however old its job', async () => {
  const own = await office.hire();
  const job = await office.underWay(own);
  const ask = () => own.add('/extras', { jobId: job.id, description: 'Windows', amountCents: 5 });
  const [approved, pending] = [await ask(), await ask()];
  const { invoiceId } = await office.post(`/office/extras/${approved.id}/approve`);
  await office.post(`/office/invoices/${invoiceId}/issue`);
  server.advance(10 * DAY);
  await office.post(`/office/invoices/${invoiceId}/payments`, { amountCents: 5 });

  const since = async (path, days) =>
    (await own.get(`${path}?from=${shiftDay(job.day, days)}`)).map(({ id }) => id);
  assert.deepEqual(
    [await since('/invoices', 5), await since('/invoices', 15), await since('/extras', 5)],
    [[invoiceId], [], [pending.id]],
  );
});
