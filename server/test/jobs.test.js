import assert from 'node:assert/strict';
import { test } from 'node:test';
import { later } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { HOUR } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const rival = await server.company();
const idsOf = (rows) => rows.map(({ id }) => id);

test('her list holds her own jobs, by the company’s days, both included', async () => {
  const [worker, colleague] = [await office.hire(), await office.hire()];
  const at = (start, who = worker) => office.assign(who, { start });
  await at('2031-03-10T02:00:00Z');
  const last = await at('2031-03-12T02:59:00Z');
  const first = await at('2031-03-10T00:00:00-03:00');
  await at('2031-03-12T03:00:00Z');
  await at('2031-03-10T12:00:00Z', colleague);
  const jobs = await worker.get('/jobs?from=2031-03-10&to=2031-03-11');
  assert.deepEqual(idsOf(jobs), idsOf([first, last]));
  assert.deepEqual(jobs[0], await worker.get(`/jobs/${first.id}`));
  assert.equal(jobs[0].start, '2031-03-10T03:00:00.000Z');
});

test('a list keeps names and reasons as they were typed', async () => {
  const worker = await office.hire();
  const typed = 'a "quoted" \\ %s \n ção 😀';
  const job = await worker.step(await office.assignAt(worker, typed), 'declined', {
    declineReason: typed,
  });
  assert.deepEqual(await worker.get(`/jobs?from=${job.day}&to=${job.day}`), [job]);
  assert.deepEqual([job.propertyName, job.declineReason], [typed, typed]);
  assert.deepEqual(await worker.get('/jobs?from=2001-01-01&to=2001-01-01'), []);
});

test('renaming a property renames it on its jobs, and is no new offer', async () => {
  const worker = await office.hire();
  const job = await worker.step(await office.assignAt(worker, 'Old name'), 'accepted');
  await rival.call('PATCH', `/office/properties/${job.propertyId}`, { name: 'Not theirs' });
  assert.deepEqual(await worker.get(`/jobs/${job.id}`), job);
  await office.patch(`/office/properties/${job.propertyId}`, { name: 'New name' });
  assert.deepEqual(await worker.get(`/jobs/${job.id}`), { ...job, propertyName: 'New name' });
  assert.equal(
    (await office.change(job, { propertyId: office.property.id })).propertyName,
    'Test House',
  );
});

test('a date range is checked and limited', async () => {
  const worker = await office.hire();
  const list = (range) => worker.call('GET', `/jobs?${range}`);
  await assertRefused(list('to=2031-01-01'), 422, 'field_required', 'from');
  await assertRefused(list('from=2031-02-30&to=2031-03-01'), 422, 'field_invalid', 'from');
  await assertRefused(list('from=2031-03-02&to=2031-03-01'), 422, 'field_invalid', 'to');
  await assertRefused(list('from=2031-01-01&to=2033-01-01'), 422, 'range_too_long', 'to');
  assert.equal((await list('from=2031-01-01&to=2032-12-31')).status, 200);
});

test('a change of time, property, assignee or type, or a cut in pay, is a new offer', async () => {
  const [worker, colleague] = [await office.hire(), await office.hire()];
  const accepted = async () =>
    worker.step(await office.assign(worker, { payCents: 100 }), 'accepted');
  const changes = [
    { end: later(server.app.now(), 5 * HOUR) },
    { propertyId: (await office.addProperty()).id },
    { assigneeId: colleague.id },
    { type: 'maintenance' },
    { payCents: 99 },
    { payCents: null },
  ];
  for (const change of changes) {
    const offer = await office.change(await accepted(), change);
    assert.deepEqual([offer.status, offer.offeredAt], ['pending', offer.updatedAt]);
  }
  const job = await accepted();
  assert.equal((await office.change(job, { start: job.start })).updatedAt, job.updatedAt);
});

test('a raise keeps her Accept, sent or queued, and offers a declined job again', async () => {
  const worker = await office.hire();
  const offer = () => office.assign(worker, { payCents: 100 });
  const raise = (job) => office.change(job, { payCents: 110 });

  const sent = await raise(await worker.step(await offer(), 'accepted'));
  assert.equal(sent.status, 'accepted');
  assert.equal((await worker.call('GET', `/jobs/${sent.id}/access`)).status, 200);

  const seen = await offer();
  await raise(seen);
  const queued = await worker.step(seen, 'accepted');
  assert.deepEqual([queued.status, queued.payCents], ['accepted', 110]);

  const again = await raise(await worker.step(await offer(), 'declined', { declineReason: 'pay' }));
  assert.deepEqual(
    [again.status, again.declineReason, again.offeredAt],
    ['pending', null, again.updatedAt],
  );
});

test('a started job cannot be offered again, nor a completed one cancelled', async () => {
  const worker = await office.hire();
  const job = await office.underWay(worker);
  await assertRefused(
    office.call('PATCH', `/office/jobs/${job.id}`, { type: 'maintenance' }),
    409,
    'wrong_state',
  );
  await worker.step(job, 'completed', { photoIds: [crypto.randomUUID()] });
  await assertRefused(office.call('POST', `/office/jobs/${job.id}/cancel`), 409, 'wrong_state');
});

test('the office lists who declined and why, and who has not answered', async () => {
  const own = await server.company();
  const worker = await own.hire({ displayName: 'Zoë' });
  const [silent, refused] = [await own.assign(worker), await own.assign(worker)];
  await worker.step(refused, 'declined', { declineReason: '<b>sick</b> & "tired"' });
  const [declined] = await own.get('/office/jobs?status=declined');
  assert.deepEqual(
    [declined.assigneeName, declined.declineReason],
    ['Zoë', '<b>sick</b> & "tired"'],
  );
  assert.deepEqual(idsOf(await own.get('/office/jobs?status=pending')), [silent.id]);
  assert.equal((await own.get('/office/jobs?limit=1&offset=1')).length, 1);
});

test('a job’s terms must be whole, and of this company', async () => {
  const [worker, stranger] = [await office.hire(), await rival.hire()];
  const job = await office.assign(worker);
  const { propertyId, assigneeId, type, start, end } = job;
  const refused = {
    assigneeId: [stranger.id, 'unknown_reference'],
    propertyId: [rival.property.id, 'unknown_reference'],
    end: [job.start, 'field_invalid'],
    start: [null, 'field_required'],
    payCents: [1.5, 'field_out_of_range'],
  };
  for (const [field, [value, code]] of Object.entries(refused)) {
    await assertRefused(
      office.call('POST', '/office/jobs', {
        propertyId,
        assigneeId,
        type,
        start,
        end,
        [field]: value,
      }),
      422,
      code,
      field,
    );
    await assertRefused(
      office.call('PATCH', `/office/jobs/${job.id}`, { [field]: value }),
      422,
      code,
      field,
    );
  }
  assert.equal((await office.job(job)).updatedAt, job.updatedAt);
});

test('an office change wakes her waiting phone, and is not missed between two polls', async () => {
  const worker = await office.hire();
  const { cursor } = await worker.get('/me/changes');
  const waiting = worker.get(`/me/changes?after=${cursor}`);
  const job = await office.assign(worker);
  const news = await waiting;
  const about = {
    companyId: office.id,
    title: 'Test House',
    day: job.day,
    collection: 'jobs',
    recordId: job.id,
  };
  assert.deepEqual(news.messages, [{ kind: 'job_assigned', ...about }]);

  await office.cancel(job);
  const next = await worker.get(`/me/changes?after=${news.cursor}`);
  assert.deepEqual(
    next.messages.map(({ kind }) => kind),
    ['job_withdrawn'],
  );
  assert.deepEqual(await worker.get(`/me/changes?after=${next.cursor}&wait=0`), {
    ...next,
    messages: [],
  });
});
