import { isDeepStrictEqual } from 'node:util';
import { historyOf } from '../../server/test/support/company.js';
import { isWaiting } from '../../src/services/sync/outbox/items.js';
import { checkLists } from './lists.js';
import { checkNotices } from './notices.js';

// Longer than a photo's longest back-off.
const SETTLE_MS = 700_000;
const QUIET_MS = 2000;

const isOnItsWay = ({ uploadState }) => !['failed', 'parked'].includes(uploadState);

/** The phone has nothing to send, and the server is holding its poll. */
function isCalm(phone, { silentChangeAt }) {
  if (!phone.account || phone.network.inTransit > 0) return false;
  if (!phone.engine()) return true;
  const isSending = phone.items().some(isWaiting) || phone.photos().some(isOnItsWay);
  return !isSending && phone.network.pollAskedAt > silentChangeAt;
}

/** It stops before the polls run out, so a change that woke nobody is missed, and the checks say so. */
async function runUntilCalm(world) {
  const { timeline, phones } = world;
  const end = timeline.now() + SETTLE_MS;
  const isOver = () => timeline.isQuietFor(QUIET_MS) && phones.every((it) => isCalm(it, world));
  do await timeline.advance(QUIET_MS / 4);
  while (!isOver() && timeline.now() < end);
}

async function checkProof({ model, offices, check }) {
  for (const office of offices)
    for (const photo of await office.get('/office/photos'))
      check(photo.isProof === model.isProof(photo.id), 'a photo was misjudged as proof', photo);
}

async function checkOffice({ model, officeOf, check }) {
  for (const job of model.jobs()) {
    const real = await officeOf(job).job(job);
    const steps = real.history.filter(({ userId }) => userId);
    const got = [
      real.status,
      real.declineReason,
      real.releaseReason,
      historyOf({ history: steps }),
    ];
    const expected = [job.status, job.reason ?? null, job.release ?? null, job.history];
    check(isDeepStrictEqual(got, expected), 'the office’s record is wrong', { got, expected });
  }
}

/** Stops the faults. With no help from her, the queues must then drain and every change arrive. */
export async function settle(world) {
  const { queues, phones, workers } = world;
  for (const phone of phones) {
    Object.assign(phone.disk, { space: 'free', failingReads: 0, killAt: null });
    [...Object.values(phone.network.faults), phone.device.uploadFaults].forEach((it) =>
      it.splice(0),
    );
    phone.network.proxy = 'none';
    phone.setOnline(true);
    if (phone.isAsleep) world.setAsleep(phone, false);
  }
  await runUntilCalm(world);
  for (const phone of phones.filter((it) => it.engine())) {
    queues.judge(phone);
    checkNotices(world, phone);
  }
  for (const worker of workers) await checkLists(world, worker);
}

/** Ends a story, and notes the promises that were broken. */
export async function settleAndJudge(world) {
  const { answers, queues, phones, workers, offices, check } = world;
  await settle(world);

  // What was left by a worker who is signed out goes when she is back.
  for (const worker of workers) if (!world.isEmployed(worker)) await world.hire(offices[0], worker);
  await runUntilCalm(world);
  for (const phone of phones) {
    for (const worker of new Set([phone.worker, ...phone.users])) {
      if (phone.engine() && phone.state.user.id === worker.id) continue;
      await world.signInOn(phone, worker);
      await runUntilCalm(world);
      queues.judge(phone);
      if (phone.engine()) checkNotices(world, phone);
    }
    check(phone.network.mostWritesOut <= 1, 'two senders ran at once', phone.name);
    check(phone.bugs.length === 0, 'the engine threw', phone.bugs[0]?.stack);
  }

  await checkOffice(world);
  await checkProof(world);
  await world.restores.judge(world);
  answers.judge((name) => !phones[name].mayHaveLostCopies);
}
