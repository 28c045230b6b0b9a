import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { shiftDay } from '../../rules/days.js';
import { signIn, submitPage, workerCaller } from '../client/worker.js';
import { DAY } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { JPEG, PASSWORD } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const { transport } = server;

const newEmail = () => `${randomUUID()}@test.example`;
const idsOf = (records) => records.map(({ id }) => id);
const setEmail = (office, { membershipId }, email) =>
  office.call('PATCH', `/office/memberships/${membershipId}`, { email });

test('a mistyped email is corrected: the old link dies, and her offers wait behind the new one', async () => {
  const office = await server.company();
  const mistyped = await office.invite();
  const job = await office.assign(mistyped);
  const email = newEmail();
  const { body: corrected } = await setEmail(office, mistyped, ` ${email.toUpperCase()} `);
  assert.deepEqual([corrected.email, corrected.membershipId], [email, mistyped.membershipId]);

  await submitPage(transport, mistyped.inviteUrl, { password: PASSWORD });
  assert.equal((await office.get('/office/workers'))[0].state, 'invited');
  await submitPage(transport, corrected.inviteUrl, { password: PASSWORD });
  const worker = workerCaller(
    transport,
    (await signIn(transport, email, PASSWORD)).token,
    office.id,
  );
  assert.equal((await worker.step(job, 'accepted')).status, 'accepted');
  assert.deepEqual(await worker.get('/notices'), []);
});

test('changing an email takes over no account', async () => {
  const [office, rival] = [await server.company(), await server.company()];
  const [active, elsewhere] = [await office.hire(), await rival.hire()];
  await assertRefused(setEmail(office, active, newEmail()), 409, 'wrong_state');
  await office.revoke(active);
  await assertRefused(
    setEmail(office, await office.invite({ email: active.email }), newEmail()),
    409,
    'wrong_state',
  );
  await assertRefused(setEmail(office, await office.invite(), active.email), 409, 'already_member');

  // An invite that leaves another company's worker takes nothing of her account with it.
  const rivalsJob = await rival.assign(elsewhere);
  const invited = await office.invite({ email: elsewhere.email });
  assert.notEqual((await setEmail(office, invited, newEmail())).body.id, elsewhere.id);
  // One that comes to her still asks for her password.
  const { inviteUrl } = (await setEmail(office, invited, elsewhere.email)).body;
  await submitPage(transport, inviteUrl, {
    password: 'a guess of ours',
    newPassword: 'ours from now',
  });
  assert.ok((await signIn(transport, elsewhere.email, PASSWORD)).token);
  assert.equal((await elsewhere.step(rivalsJob, 'accepted')).status, 'accepted');
});

test('a revocation lists the properties whose access details she was given', async () => {
  const office = await server.company();
  const [worker, colleague] = [await office.hire(), await office.hire()];
  async function jobAt(name, access = { accessCode: '1234' }) {
    const { id: propertyId } = await office.addProperty({ name, ...access });
    return office.assign(worker, { propertyId });
  }
  const accepted = async (job) => worker.step(await job, 'accepted');
  await accepted(jobAt('Accepted'));
  await accepted(jobAt('No code', {}));
  await jobAt('Only offered');
  await office.change(await accepted(jobAt('Reassigned')), { assigneeId: colleague.id });
  const { id: propertyId } = await office.addProperty({ name: 'Moved to', keyLocation: 'Mat' });
  await office.change(await accepted(jobAt('Moved from')), { propertyId });
  const { properties } = await office.revoke(worker);
  assert.deepEqual(
    properties.map(({ name }) => name),
    ['Accepted', 'Moved from', 'Reassigned'],
  );
});

test('a property cannot be added twice, nor edited into another', async () => {
  const office = await server.company();
  const first = await office.addProperty({ name: 'Casa São João', address: 'Rua A, 10' });
  const twin = { name: 'casa  sao joao', address: 'RUA A 10' };
  await assertRefused(office.call('POST', '/office/properties', twin), 409, 'property_exists');
  const other = await office.addProperty({ name: first.name, address: 'Rua A, 101' });
  const edit = ({ id }) => office.call('PATCH', `/office/properties/${id}`, twin);
  await assertRefused(edit(other), 409, 'property_exists');
  assert.equal((await edit(first)).status, 200);
  assert.ok(await (await server.company()).addProperty(twin));
});

test('issuing an invoice names her work that it leaves out', async () => {
  const office = await server.company();
  const [worker, colleague] = [await office.hire(), await office.hire()];
  async function completed(terms, hasProof) {
    const job = await office.underWay(worker, terms);
    if (hasProof) await worker.addPhoto(JPEG, 'job', job.id);
    return worker.step(job, 'completed', { photoIds: [randomUUID()] });
  }
  const billed = await completed({ payCents: 100 }, true);
  const left = [
    await office.assign(worker, { startsIn: -2 * DAY }),
    await office.underWay(worker, { startsIn: -DAY }),
    await completed({ payCents: 100 }, false),
    await completed({}, true),
  ];
  await completed({ payCents: 0 }, true);
  await office.cancel(await office.assign(worker));
  await worker.step(await office.assign(worker), 'declined', { declineReason: 'Too far' });
  const next = await office.assign(worker, { startsIn: 2 * DAY });
  const colleagues = await office.assign(colleague);
  const extra = await worker.add('/extras', {
    jobId: billed.id,
    description: 'Oven clean',
    amountCents: 5,
  });

  const [draft] = await office.get('/office/invoices');
  const { unsettled } = await office.post(`/office/invoices/${draft.id}/issue`);
  assert.deepEqual([idsOf(unsettled.jobs), idsOf(unsettled.extras)], [idsOf(left), [extra.id]]);
  const { jobs } = await office.get(`/office/unsettled?lastDay=${shiftDay(billed.day, 2)}`);
  assert.deepEqual(idsOf(jobs), idsOf([...left, colleagues, next]));
});
