// The notifications that should exist, from what a phone holds after syncing with the real server.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import i18next from 'i18next';
import { WORDS } from '../../locales/index.js';
import { termsOf } from '../../rules/offers.js';
import { OLDEST_PROTOCOL, PROTOCOL_HEADER } from '../../rules/protocol.js';
import { workerCaller } from '../../server/client/worker.js';
import { HOUR } from '../../server/test/support/company.js';
import { openServer } from '../../simulation/server.js';
import { createStage } from '../../simulation/stage.js';
import { createFormat } from '../../src/helpers/format.js';
import { bannerOf } from '../../src/stores/selectors/banner.js';
import { isPassing } from '../../src/stores/selectors/notifications/news.js';
import { notificationsOf, toastOf } from '../../src/stores/selectors/notifications/index.js';

process.env.TZ = 'America/Sao_Paulo';
await i18next.init({
  resources: { en: { translation: WORDS.en }, pt: { translation: WORDS.pt } },
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});
const server = await openServer();
after(server.close);

const SECRET = 'SECRET';
const MINUTE = 60_000;
/** The story begins on Tuesday 29 January 2030, at 08:00 in São Paulo. */
const at = (day, time) => new Date(`2030-${day}T${time}-03:00`).toISOString();
const plain = (text) => text?.replace(/[^\S\n]/g, ' ');
const keysOf = (notifications) => new Set(notifications.flatMap(({ keys }) => keys));
const rowsOf = (notifications) =>
  notifications.map((it) => [it.at && new Date(it.at).toISOString(), it.title]);

async function openScene(zone) {
  const stage = createStage(server);
  const { timeline } = stage;
  const office = await stage.addCompany('Brilho');
  let account = await office.hire();
  const offices = [{ office, worker: account }];
  if (zone) {
    const other = await stage.addCompany('Faraway', zone);
    account = await other.hireAlso(account);
    offices.push({ office: other, worker: account });
    // Her new password has ended her first session.
    Object.assign(offices[0].worker, workerCaller(stage.transport, account.token, office.id));
  }
  const phone = await stage.addPhone();
  await stage.signIn(phone, account);
  const settle = () => timeline.advance(10_000);
  const factsIn = (language) => ({
    state: phone.services().snapshot(),
    messages: phone.messages
      .filter(isPassing)
      .map((message, index) => ({ ...message, key: `message ${index}` })),
    told: new Set(),
    listed: new Set(),
    t: i18next.getFixedT(language),
    formatFor: (company) => createFormat(language, company),
  });
  return {
    ...offices[0],
    offices,
    phone,
    timeline,
    settle,
    async offer(name, start, { office: from, worker } = offices[0]) {
      const { id } = await from.addProperty({ name, accessCode: SECRET, wifiPassword: SECRET });
      const job = await from.assign(worker, { propertyId: id, start, payCents: 12000 });
      await settle();
      return job;
    },
    async answer({ id }, status, declineReason = SECRET) {
      const job = phone.jobs().find((it) => it.id === id);
      const { companyId, offerId, updatedAt, propertyName, start } = job;
      const payload = { jobId: id, status, offerId, updatedAt, declineReason };
      const label = [propertyName, start, termsOf(job)];
      await phone.do(() => phone.engine().enqueue({ kind: 'step', companyId, payload, label }));
      await settle();
    },
    plan: ({ language = 'en', now = timeline.now(), ...facts } = {}) =>
      notificationsOf({ ...factsIn(language), ...facts }, new Date(now).getTime()),
    toast: (facts) => toastOf({ ...factsIn('en'), ...facts }),
  };
}

test('an offer is told now, the evening before and two hours before, in her language', async () => {
  const { offer, plan } = await openScene();
  const job = await offer('Solar', at('01-31', '09:00'));
  const heardAt = Date.parse(at('01-29', '08:00'));
  const [now, evening] = plan({ heardAt });
  assert.deepEqual(rowsOf(plan()), [
    [undefined, 'New job'],
    [at('01-30', '18:00'), 'The office is waiting for your answer'],
    [at('01-31', '07:00'), 'The office is waiting for your answer'],
  ]);
  assert.match(plain(now.body), /^Solar · Thu, Jan 31.*9:00 AM – 10:00 AM · R\$120\.00$/);
  assert.match(plain(evening.body), /\nLast heard from the office: Tue, Jan 29.*8:00 AM$/);
  assert.deepEqual([now.channel, evening.channel], ['office', 'reminders']);
  for (const { offer: buttons } of plan()) assert.equal(buttons.offerId, job.offerId);

  const [portuguese] = plan({ language: 'pt' });
  assert.equal(portuguese.title, 'Novo serviço');
  assert.match(plain(portuguese.body), /31 de jan.*9:00 – 10:00 · R\$ 120,00$/);
  assert.deepEqual(portuguese.keys, now.keys);
});

test('she is told to update an app that is too old, until the server takes it again', async () => {
  const { phone, plan, timeline } = await openScene();
  phone.network.headers = { [PROTOCOL_HEADER]: `${OLDEST_PROTOCOL - 1}` };
  await timeline.advance(MINUTE);
  assert.deepEqual(
    plan().map(({ title, body }) => [title, body]),
    [['Update the app', 'Until you do, nothing is sent or received.']],
  );
  phone.network.headers = {};
  await timeline.advance(2 * MINUTE);
  assert.deepEqual(plan(), []);
});

test('a changed offer replaces its notification, and one that she swiped away stays away', async () => {
  const { office, offer, plan, settle } = await openScene();
  const job = await offer('Solar', at('01-29', '09:00'));
  const first = plan();
  const told = keysOf(first);
  assert.equal(plan({ told, listed: told })[0].isNew, false);
  assert.deepEqual(plan({ told }), []);

  await office.change(job, { payCents: 9000 });
  await settle();
  const [{ id, title, isNew, body }] = plan({ told });
  assert.deepEqual([id, title, isNew], [first[0].id, 'Job changed', true]);
  assert.match(body, /R\$90\.00$/);
});

test('a withdrawn offer leaves no notification, and only a toast says why', async () => {
  const { office, offer, plan, toast, settle } = await openScene();
  const job = await offer('Solar', at('01-31', '09:00'));
  const listed = keysOf(plan());
  await office.cancel(job);
  await settle();
  assert.deepEqual(plan({ listed }), []);
  assert.equal(toast().title, 'Offer withdrawn');
});

test('tomorrow and the first job span her companies, each on its own clock', async () => {
  const { offices, offer, answer, plan } = await openScene('Europe/Lisbon');
  const first = await offer('Alfama', '2030-01-31T09:00:00Z', offices[1]);
  await answer(first, 'accepted');
  await answer(await offer('Solar', at('01-31', '14:00')), 'accepted');
  assert.deepEqual(rowsOf(plan()), [
    ['2030-01-30T18:00:00.000Z', 'Tomorrow: 2 jobs'],
    ['2030-01-31T08:00:00.000Z', 'Your first job of the day · Faraway'],
  ]);
  assert.equal(plain(plan()[0].body), '9:00 AM – 10:00 AM GMT · Alfama\n2:00 PM – 3:00 PM · Solar');
  assert.deepEqual(plan({ remindersOff: true }), []);

  const later = { listed: keysOf(plan()), now: '2030-01-31T08:30:00Z' };
  assert.deepEqual(rowsOf(plan(later)), rowsOf(plan().slice(1)));
  await answer(first, 'in_progress');
  assert.deepEqual(plan(later), []);
});

test('the evening is 18:00 on the night that the clocks change', async () => {
  const { offices, offer, plan } = await openScene('Australia/Sydney');
  await offer('Bondi', '2030-04-07T02:00:00Z', offices[1]);
  assert.equal(plan()[1].at, Date.parse('2030-04-06T18:00:00+11:00'));
});

test('a reminder that has fired takes the place of its offer, until there is news of the job', async () => {
  const { office, offer, plan, settle } = await openScene();
  const job = await offer('Solar', at('01-31', '09:00'));
  const listed = keysOf(plan());
  const later = { listed, told: listed, now: at('01-31', '07:30') };
  assert.deepEqual(rowsOf(plan(later)), rowsOf(plan().slice(2)));
  await office.change(job, { payCents: 15000 });
  await settle();
  assert.deepEqual(rowsOf(plan(later)), [[undefined, 'Job changed']]);
});

test('a notice is in the card’s words, and is a plain offer once dismissed unanswered', async () => {
  const { office, worker, offer, answer, plan, settle } = await openScene();
  const job = await offer('Solar', at('01-29', '09:00'));
  await answer(job, 'accepted');
  await office.change(job, { payCents: 9000 });
  await settle();
  const [notice, ...others] = plan();
  assert.deepEqual([notice.title, others], [WORDS.en.notice.changed, []]);
  assert.match(notice.body, /R\$120\.00.*R\$90\.00/);
  assert.equal(notice.offer.jobId, job.id);

  const [{ id, updatedAt }] = await worker.get('/notices');
  await worker.post(`/notices/${id}/seen`, { updatedAt });
  await settle();
  const told = keysOf([notice]);
  const [offered] = plan({ told, listed: told });
  assert.deepEqual([offered.id, offered.isNew], [notice.id, false]);
});

test('an answer that has not arrived is a warning, even with reminders off', async () => {
  const { phone, timeline, offer, answer, plan, settle } = await openScene();
  const job = await offer('Solar', at('01-31', '09:00'));
  phone.setOnline(false);
  const tappedAt = timeline.now();
  await answer(job, 'declined');
  const [soon, beforeJob] = plan({ remindersOff: true });
  assert.equal(Math.round((soon.at - tappedAt) / MINUTE), 15);
  assert.deepEqual(rowsOf([beforeJob]), [
    [at('01-31', '07:00'), 'Your answer has not reached the office'],
  ]);
  assert.match(soon.body, /^Your Decline · Solar/);
  assert.equal(soon.channel, 'office');

  phone.setOnline(true);
  await settle();
  assert.deepEqual(plan({ listed: keysOf([soon]), now: soon.at }), []);
});

test('an office note shows without its text until it is read, and a door code without the code', async () => {
  const { office, worker, offer, answer, plan, settle } = await openScene();
  const job = await offer('Solar', at('01-29', '09:00'));
  await answer(job, 'accepted');
  const note = await office.post('/office/notes', { jobId: job.id, text: SECRET });
  await office.patch(`/office/properties/${job.propertyId}`, { accessCode: `${SECRET} 2` });
  await settle();
  const titles = () => plan().map(({ title }) => title);
  assert.deepEqual(titles(), ['Access details changed', 'A note from the office']);
  assert.doesNotMatch(JSON.stringify(plan()), /SECRET/);
  await worker.post(`/notes/${note.id}/read`);
  await settle();
  assert.deepEqual(titles(), ['Access details changed']);
});

test('a ticket and an extra are named by their property, not by what was typed', async () => {
  const { office, worker, offer, answer, plan, settle } = await openScene();
  const job = await offer('Solar', at('01-29', '09:00'));
  await answer(job, 'accepted');
  const description = `Code ${SECRET}`;
  const { propertyId, id: jobId } = job;
  const extra = await worker.add('/extras', { jobId, description, amountCents: 500 });
  const ticket = await worker.add('/tickets', {
    propertyId,
    title: SECRET,
    description,
    priority: 'low',
  });
  await office.post(`/office/extras/${extra.id}/approve`);
  await office.patch(`/office/tickets/${ticket.id}`, { status: 'closed' });
  await settle();
  assert.deepEqual(
    plan().map(({ body }) => body.slice(0, 5)),
    ['Solar', 'Solar'],
  );
  assert.doesNotMatch(JSON.stringify(plan()), /SECRET/);
});

test('a write that cannot get through is told, and the banner counts it apart', async () => {
  const { phone, timeline, offer, answer, plan } = await openScene();
  const job = await offer('Solar', at('01-31', '09:00'));
  phone.network.proxy = 'firewall';
  await answer(job, 'declined', '../ is all that I can say');
  await timeline.advance(MINUTE);
  const [{ title, link }] = plan();
  assert.deepEqual(
    [title, link],
    ['Something you sent could not get through', { screen: 'Outbox' }],
  );
  const { stuck, queued, look } = bannerOf(phone.services().snapshot());
  assert.deepEqual({ stuck, queued, look }, { stuck: 1, queued: 0, look: 'attention' });
});

test('a rota is one summary, its reminders fit the system’s limit, and the next offer stands alone', async () => {
  const { offer, plan, toast } = await openScene();
  for (let days = 1; days <= 40; days += 1)
    await offer(
      `Flat ${days}`,
      new Date(Date.parse(at('01-29', '09:00')) + days * 24 * HOUR).toJSON(),
    );
  const [summary, ...reminders] = plan();
  assert.deepEqual([summary.title, summary.link.screen], ['40 new jobs', 'ToAnswer']);
  assert.deepEqual([toast().title, toast().link.screen], ['40 new jobs', 'ToAnswer']);
  assert.equal(reminders.length, 60);
  assert.equal(reminders[0].at, Date.parse(at('01-29', '18:00')));

  await offer('Solar', at('01-29', '09:30'));
  const told = keysOf([summary]);
  assert.equal(plan({ told, listed: told })[0].title, '41 new jobs');
  assert.match(plan({ told })[0].body, /^Solar/);
});

const later = (instant) => new Date(Date.parse(instant) + HOUR).toISOString();
/** Each is given the scene, a job, and the office that made it. The office may refuse any of them. */
const MOVES = {
  accept: ({ answer }, job) => job.shown === 'pending' && answer(job, 'accepted'),
  decline: ({ answer }, job) => job.shown === 'pending' && answer(job, 'declined'),
  acceptElsewhere: (_scene, job, { worker }) => worker.step(job, 'accepted'),
  cancel: (_scene, job, { office }) => office.cancel(job),
  move: (_scene, job, { office }) =>
    office.change(job, { start: later(job.start), end: later(job.end) }),
  raise: (_scene, job, { office }) => office.change(job, { payCents: job.payCents + 100 }),
  note: (_scene, job, { office }) => office.post('/office/notes', { jobId: job.id, text: SECRET }),
  reassign: async (_scene, job, { office }) =>
    office.change(job, { assigneeId: (await office.invite()).id }),
  loseSignal: ({ phone }) => phone.setOnline(false),
  findSignal: ({ phone }) => phone.setOnline(true),
};

/** A job is known in a notification by its property's name, which is its own. */
function check(statusOf, jobs, notifications) {
  const mentions = ({ propertyName }) =>
    notifications.filter(({ body }) => body.includes(propertyName));
  assert.doesNotMatch(JSON.stringify(notifications), /SECRET/);
  assert.ok(notifications.filter((it) => it.at).length <= 64);
  assert.equal(new Set(notifications.map(({ id }) => id)).size, notifications.length);
  for (const job of jobs) {
    const status = statusOf(job);
    const times = mentions(job).map((it) => it.at);
    assert.equal(new Set(times).size, times.length, 'two for one job at one time');
    if (status !== 'pending')
      assert.ok(!notifications.some(({ offer }) => offer?.jobId === job.id), 'an answered offer');
    else assert.ok(notifications.some((it) => it.isNew && it.keys.join().includes(job.id)));
    if (!['pending', 'accepted'].includes(status))
      assert.ok(!mentions(job).some((it) => it.channel === 'reminders'), 'a job that she has lost');
  }
}

test('whatever happens: no answered offer, no lost job, one for a job at a time, no secret', async () => {
  const starts = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 8 });
  const moves = fc.array(fc.tuple(fc.constantFrom(...Object.keys(MOVES)), fc.nat()), {
    minLength: 10,
  });
  const story = fc.asyncProperty(starts, moves, async (hours, steps) => {
    const scene = await openScene('Asia/Kolkata');
    const { offices, phone, plan, settle } = scene;
    const jobs = [];
    for (const [index, hour] of hours.entries()) {
      const start = new Date(Date.parse(at('01-29', '08:00')) + hour * HOUR).toISOString();
      jobs.push(await scene.offer(`<Flat ${index}>`, start, offices[index % 2]));
    }
    const onPhone = ({ id }) => phone.jobs().find((it) => it.id === id)?.status;
    const atOffice = (index) => offices[index % 2].office.job(jobs[index]);

    for (const [name, pick] of steps) {
      const index = pick % jobs.length;
      const job = { ...(await atOffice(index)), shown: onPhone(jobs[index]) };
      await Promise.resolve(MOVES[name](scene, job, offices[index % 2])).catch((error) => {
        if (error.status !== 409) throw error;
      });
      await settle();
      check(onPhone, jobs, plan());
    }

    // Once in step with the office, the office's own records decide.
    phone.setOnline(true);
    await settle();
    const truth = await Promise.all(jobs.map((_job, index) => atOffice(index)));
    const statusOf = (job) => (job.assigneeId === scene.worker.id ? job.status : 'reassigned');
    check(statusOf, truth, plan());
  });
  await fc.assert(story, { seed: 23, numRuns: 15 });
});
