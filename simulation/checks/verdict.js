import { isDeepStrictEqual } from 'node:util';
import { historyOf } from '../../server/test/support/company.js';
import { checkLists, checkNotices } from './lists.js';

// Longer than a late delivery, our timeout and the longest back-off together.
const SETTLE_MS = 130_000;

async function checkOffice({ model, officeOf, check }) {
  for (const job of model.jobs()) {
    const real = await officeOf(job).job(job);
    const herSteps = real.history.filter(({ userId }) => userId);
    const got = [
      real.status,
      real.declineReason,
      real.releaseReason,
      historyOf({ history: herSteps }),
    ];
    const expected = [job.status, job.reason ?? null, job.release ?? null, job.history];
    check(isDeepStrictEqual(got, expected), 'the office’s record is wrong', { got, expected });
  }
}

/** Stops the faults. With no help from her, the queues must then drain and every change arrive. */
export async function settle(world) {
  const { timeline, queues, phones, workers } = world;
  for (const phone of phones) {
    Object.assign(phone.disk, { space: 'free', failingReads: 0, killAt: null });
    [...Object.values(phone.network.faults), phone.device.uploadFaults].forEach((it) =>
      it.splice(0),
    );
    phone.setOnline(true);
    if (phone.isAsleep) world.setAsleep(phone, false);
  }
  await timeline.advance(SETTLE_MS);
  for (const phone of phones.filter((it) => it.engine())) {
    queues.judge(phone);
    checkNotices(world, phone);
  }
  for (const worker of workers) await checkLists(world, worker);
}

/** Ends a story, and notes the promises that were broken. */
export async function settleAndJudge(world) {
  const { timeline, answers, queues, phones, workers, offices, check } = world;
  await settle(world);

  // What was left by a worker who is signed out goes when she is back.
  for (const worker of workers) if (!world.isEmployed(worker)) await world.hire(offices[0], worker);
  await timeline.advance(1000);
  for (const phone of phones) {
    for (const worker of new Set([phone.worker, ...phone.users])) {
      if (phone.engine() && phone.state.user.id === worker.id) continue;
      await world.signInOn(phone, worker);
      await timeline.advance(SETTLE_MS / 4);
      queues.judge(phone);
    }
    check(phone.network.mostWritesOut <= 1, 'two senders ran at once', phone.name);
    check(phone.bugs.length === 0, 'the engine threw', phone.bugs[0]?.stack);
  }

  await checkOffice(world);
  answers.judge((name) => !phones[name].mayHaveLostCopies);
}
