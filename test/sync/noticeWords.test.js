// What a notice says on her phone, from the real server through the selector to the English words.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import i18next from 'i18next';
import { WORDS } from '../../locales/index.js';
import { termsOf } from '../../rules/offers.js';
import { HOUR } from '../../server/test/support/company.js';
import { createFormat } from '../../src/helpers/format.js';
import { lineWords, noticeWords, subjectName } from '../../src/helpers/wording.js';
import { entryOf } from '../../src/stores/selectors/entries.js';
import { noticesOf } from '../../src/stores/selectors/notices.js';
import { ACCEPT_MS, scene } from './scene.js';

const t = await i18next.init({
  lng: 'en',
  resources: { en: { translation: WORDS.en } },
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});

/** One job that pays 100, and ways to answer it as the app does and to read her notices. */
async function story() {
  const stage = await scene({ jobs: 0 });
  const { office, worker, phone, services, wait } = stage;
  const job = await office.assign(worker, { payCents: 10000 });
  const i18n = { t, format: createFormat('en', services().snapshot().memberships[0]) };
  async function notices() {
    phone.setOnline(true);
    await wait(ACCEPT_MS);
    await phone.do(() => services().sync());
    return noticesOf(services().snapshot());
  }
  await notices();
  return {
    ...stage,
    job,
    i18n,
    notices,
    later: (hours) => ({
      start: new Date(Date.parse(job.start) + hours * HOUR),
      end: new Date(Date.parse(job.end) + hours * HOUR),
    }),
    async acceptOffline() {
      const { id: jobId, companyId, offerId, updatedAt, propertyName, start } = job;
      const payload = { jobId, status: 'accepted', offerId, updatedAt };
      const label = [propertyName, start, termsOf(job)];
      phone.setOnline(false);
      await phone.do(() => phone.engine().enqueue({ kind: 'step', companyId, payload, label }));
    },
    /** Her one notice: its headline, subject and lines. */
    async words() {
      const [notice, ...others] = await notices();
      assert.deepEqual(others, []);
      return Object.values(noticeWords(notice, i18n)).flat();
    },
    subject: `Test House · ${i18n.format.dayAndSpan(job)}`,
  };
}

const REFUSED = 'Your Accept · Not delivered';

test('a job that was moved and then cancelled is named as she accepted it', async () => {
  const { office, worker, job, later, words, subject } = await story();
  await worker.step(job, 'accepted');
  const { id: propertyId } = await office.addProperty({ name: 'Barn' });
  await office.cancel(await office.change(job, { propertyId, ...later(48) }));
  assert.deepEqual(await words(), ['The office cancelled this job.', subject]);
});

test('the notice of a refused Accept follows the job through a move, a reassignment and its return', async () => {
  const { office, worker, job, later, acceptOffline, words, subject } = await story();
  await acceptOffline();
  await office.change(job, later(5));
  assert.equal((await words())[0], 'The office changed this job.');
  await office.change(job, { assigneeId: (await office.invite()).id });
  assert.deepEqual(await words(), ['The office gave this job to someone else.', subject, REFUSED]);
  await office.change(job, { assigneeId: worker.id, ...later(0) });
  assert.deepEqual(await words(), [
    'The office offers this job again.',
    subject,
    'It waits for your answer.',
    REFUSED,
  ]);
  await office.cancel(job);
  assert.deepEqual(await words(), ['The office cancelled this job.', subject, REFUSED]);
});

test('an Accept that lost to her other phone says which status the office has', async () => {
  const { worker, job, acceptOffline, words } = await story();
  await acceptOffline();
  await worker.step(job, 'declined', { declineReason: 'no bus' });
  assert.equal((await words()).at(-1), `${REFUSED} · The office already has it as “Declined”.`);
});

test('it names no status once the job has gone to someone else', async () => {
  const { office, worker, job, acceptOffline, words } = await story();
  await acceptOffline();
  await worker.step(job, 'declined', { declineReason: 'no bus' });
  await words();
  await office.change(job, { assigneeId: (await office.invite()).id });
  assert.equal((await words()).at(-1), REFUSED);
});

test('a new address shows both, and the job stays hers', async () => {
  const { office, worker, job, words, subject } = await story();
  await worker.step(job, 'accepted');
  await office.patch(`/office/properties/${job.propertyId}`, { address: '2 New Road' });
  assert.deepEqual(await words(), [
    'The office changed the address.',
    subject,
    'Address: was 1 Test Street, now 2 New Road',
    'The job is still yours.',
  ]);
});

test('a completed job says when its pay is cut, and when it is offered again', async () => {
  const { office, job, words, notices, write } = await story();
  await office.post(`/office/jobs/${job.id}/complete`, { reason: 'Her phone died' });
  assert.equal((await words())[0], 'The office marked this job completed.');
  const [{ change }] = await notices();
  await write('noticeSeen', { id: change.id, updatedAt: change.updatedAt });
  assert.deepEqual(await notices(), []);
  await office.change(job, { payCents: 6000 });
  const [headline, , line] = await words();
  assert.deepEqual(
    [headline, line],
    ['The office corrected the pay.', 'Pay: was R$100.00, now R$60.00'],
  );
  await office.post(`/office/jobs/${job.id}/reoffer`);
  assert.match((await words())[0], /^The office offers this completed job again/);
});

test('a refusal from before she lost its company joins that company’s notice', async () => {
  const { office, worker, job, acceptOffline, notices, addCompany, signIn, phone } = await story();
  await signIn(phone, await (await addCompany('Other Company')).hireAlso(worker));
  await acceptOffline();
  await office.cancel(job);
  await notices();
  await office.revoke(worker);
  const [{ kind, title, company, entries }, ...others] = await notices();
  assert.deepEqual(
    [kind, title, company.currency, entries.map(({ when }) => when), others],
    ['companyLost', 'Test Company', 'BRL', [job.start], []],
  );
});

test('after a restore she is told what her phone knew and the office has lost', async () => {
  const { office, job, i18n, notices, words, backUp, phone } = await story();
  const restore = await backUp();
  await office.cancel(job);
  await office.assignAt({ id: job.assigneeId }, 'Barn');
  await notices();
  await restore();
  assert.deepEqual(await words(), [
    'The office’s records went back to an earlier copy.',
    'Check your answers',
  ]);
  const [notice] = await notices();
  const told = notice.restore.jobs.map(({ terms, lines }) => [
    terms.propertyName,
    ...lines.map((line) => lineWords(line, i18n)),
  ]);
  assert.deepEqual(told.sort(), [
    ['Barn', 'The office no longer has this job for you.'],
    ['Test House', 'Status: was Cancelled, now Pending', 'It waits for your answer.'],
  ]);
  await phone.do(() => phone.engine().dismissRestore());
  assert.deepEqual(await notices(), []);
});

test('a job that a restore gave back leaves its notice when the office takes it away again', async () => {
  const { office, job, notices, backUp } = await story();
  const { id: assigneeId } = await office.invite();
  const restore = await backUp();
  await office.change(job, { assigneeId });
  await notices();
  await restore();
  assert.equal((await notices())[0].restore.jobs[0].lines[0].type, 'returned');
  await office.change(job, { assigneeId });
  assert.deepEqual((await notices())[0].restore.jobs, []);
});

test('the jobs of a company that she has lost leave the notice of a restore', async () => {
  const { office, worker, job, notices, backUp, addCompany, signIn, phone } = await story();
  await signIn(phone, await (await addCompany('Other Company')).hireAlso(worker));
  const restore = await backUp();
  await office.cancel(job);
  await notices();
  await restore();
  assert.equal((await notices())[0].restore.jobs.length, 1);
  await office.revoke(worker);
  const [{ restore: told, companyId }] = await notices();
  assert.deepEqual([told.jobs, companyId === office.id], [[], false]);
});

test('a cancelled job that has left her lists is not said to be someone else’s', async () => {
  const { phone, office, job, write, words, notices, timeline } = await story();
  phone.setOnline(false);
  // The first release kept no terms with an answer.
  const payload = { jobId: job.id, status: 'accepted', updatedAt: job.updatedAt };
  await write('step', payload, [job.propertyName, job.start]);
  await office.cancel(job);
  await notices();
  timeline.skip(70 * 24 * HOUR);
  await notices();
  assert.deepEqual([(await words())[0], phone.jobs()], ['The office cancelled this job.', []]);
});

test('a completion by the office shows from a cache that has no `completedBy`', async () => {
  const { office, job, notices, services } = await story();
  await office.post(`/office/jobs/${job.id}/complete`, { reason: 'Her phone died' });
  await notices();
  const state = structuredClone(services().snapshot());
  const lists = state.lists[office.id];
  delete lists.jobs.byId.get(job.id).completedBy;
  delete lists.notices.rows[0].after.completedBy;
  assert.deepEqual(
    noticesOf(state).map(({ kind }) => kind),
    ['completed'],
  );
});

test('a blocked day is worded from its date, whatever words an older release stored', () => {
  const entry = entryOf({
    kind: 'block',
    payload: { date: '2027-01-28' },
    label: ['Jan 28, 2027'],
  });
  assert.equal(subjectName(entry, { format: createFormat('pt', {}) }), '28 de jan. de 2027');
});
