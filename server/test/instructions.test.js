// What the office tells a worker about a job or a property, and who else hears it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { mirrorOf } from './support/mirror.js';
import { testServer } from './support/server.js';

const server = await testServer();

/** Two workers who have each accepted a job at one house today, with their phones. */
async function team() {
  const office = await server.company();
  const crew = [await office.hire(), await office.hire()];
  const jobs = [];
  for (const worker of crew) jobs.push(await worker.step(await office.assign(worker), 'accepted'));
  const phones = crew.map((worker) => mirrorOf(worker));
  for (const phone of phones) await phone.catchUp();
  const write = (text, more) => office.post('/office/notes', { jobId: jobs[0].id, text, ...more });
  return { office, crew, jobs, phones, write };
}

const fieldOf = async (name, records) => (await records).map((it) => it[name]);

test('the office’s note goes to the job’s worker alone, unless it is for the team', async () => {
  const { crew, phones, write } = await team();
  const [ana, bia] = crew;
  const remark = await write('Your pay goes up');
  assert.deepEqual(await fieldOf('kind', phones[0].news()), ['note_added']);
  const { changes, messages } = await phones[1].poll();
  assert.deepEqual([changes, messages], [undefined, []]);
  await assertRefused(bia.call('POST', `/notes/${remark.id}/read`), 404, 'not_found');

  await write('Not before 16:00', { team: true });
  assert.deepEqual(await fieldOf('kind', phones[1].news()), ['note_added']);
  assert.deepEqual(await fieldOf('text', bia.get('/notes')), ['Not before 16:00']);
  assert.deepEqual(await fieldOf('team', ana.get('/notes')), [false, true]);
});

test('each worker reads a note for herself, and the office sees whether the job’s worker has', async () => {
  const { office, crew, jobs, phones, write } = await team();
  const { id } = await write('Not before 16:00', { team: true });
  const officeSees = async () => (await office.get('/office/notes'))[0].readAt;
  const phonesShow = () =>
    Promise.all(
      phones.map((it) => it.catchUp().then(() => it.records(office.id, 'notes')[0].readAt)),
    );

  const second = await crew[1].post(`/notes/${id}/read`);
  assert.deepEqual([await officeSees(), await phonesShow()], [null, [null, second.readAt]]);
  const { readAt } = await crew[0].post(`/notes/${id}/read`);
  assert.equal((await crew[0].post(`/notes/${id}/read`)).readAt, readAt);
  assert.deepEqual([await officeSees(), await phonesShow()], [readAt, [readAt, second.readAt]]);

  const successor = await office.hire();
  await office.change(jobs[0], { assigneeId: successor.id });
  assert.deepEqual(
    [await officeSees(), await fieldOf('readAt', successor.get('/notes'))],
    [null, [null]],
  );
});

test('a new door code is announced without the code, to those who may read it', async () => {
  const { office, crew, jobs, phones } = await team();
  await office.cancel(jobs[1]);
  await office.assign(crew[1]);
  await crew[0].step(await office.assign(crew[0], { startsIn: 3 * DAY }), 'accepted');
  await Promise.all(phones.map((phone) => phone.catchUp()));
  const { id: recordId, name: title } = office.property;
  const edit = (values) => office.patch(`/office/properties/${recordId}`, values);

  await edit({ accessCode: 'secret-4821' });
  const replies = await phones[0].catchUp();
  assert.doesNotMatch(JSON.stringify(replies), /secret-4821/);
  const about = { companyId: office.id, collection: 'properties', recordId, title };
  assert.deepEqual(replies[0].messages, [{ kind: 'access_changed', ...about, day: jobs[0].day }]);
  assert.deepEqual(await phones[1].news(), []);
  await edit({ accessCode: 'secret-4821', areas: ['Roof'] });
  assert.deepEqual(await phones[0].news(), []);
});

test('a new address gives her a notice with the old and the new, and her job stays accepted', async () => {
  const { office, crew } = await team();
  await office.patch(`/office/properties/${office.property.id}`, { address: '9 New Street' });
  const [{ before, after }] = await crew[0].get('/notices');
  assert.deepEqual(
    [before.address, after.address, after.status],
    [office.property.address, '9 New Street', 'accepted'],
  );
});
