import { isDeepStrictEqual } from 'node:util';
import { historyOf, HOUR } from '../server/test/support/company.js';
import { isWaiting } from '../src/services/sync/outbox/items.js';
import { createModel } from './model.js';
import { createReferee } from './referee.js';
import { createStage } from './stage.js';

// Longer than a late delivery, our timeout and the longest back-off together.
const SETTLE_MS = 130_000;

/** Two companies; one worker in both with two phones, and one in the first with her own. */
export async function createWorld(realServer) {
  const model = createModel();
  const referee = createReferee(model);
  const stage = createStage(realServer, referee.watchArrival);
  const offices = [await stage.addCompany('A'), await stage.addCompany('B')];
  const workers = [{ seats: new Map() }, { seats: new Map() }];
  const world = { ...stage, model, referee, offices, workers, phones: [] };

  world.officeOf = (job) => offices.find(({ id }) => id === job.companyId);
  world.isEmployed = (worker) => offices.some(({ id }) => model.isMember(worker.id, id));

  world.hire = async (office, worker) => {
    const elsewhere = [...worker.seats.keys()].some((other) => other !== office);
    const again = () => office.hire({ email: worker.email }, { password: worker.password });
    const seat = await (!worker.id ? office.hire() : elsewhere ? office.hireAlso(worker) : again());
    Object.assign(worker, { id: seat.id, email: seat.email, password: seat.password });
    worker.seats.set(office, seat);
    model.join(worker.id, office.id);
  };

  world.assign = async (office, worker) => {
    const job = await office.assign(worker, {
      startsIn: (model.jobs.size + 1) * HOUR,
      payCents: 1,
    });
    model.assign(job.id, office.id, worker.id);
  };

  world.signInOn = async (phone, worker) => {
    if (!phone.account || !world.isEmployed(worker)) return;
    phone.worker = worker;
    phone.users.add(worker);
    await stage.signIn(phone, worker);
    await stage.timeline.advance(200);
  };

  const seats = [
    [0, 0],
    [1, 0],
    [0, 1],
  ].map(([office, worker]) => [offices[office], workers[worker]]);
  for (const seat of seats) await world.hire(...seat);
  for (const seat of [...seats, seats[0]]) await world.assign(...seat);
  for (const [name, worker] of [workers[0], workers[0], workers[1]].entries()) {
    const phone = await stage.addPhone({ watch: referee.watchScreen });
    world.phones.push(Object.assign(phone, { name, users: new Set() }));
    await world.signInOn(phone, worker);
  }
  return world;
}

function checkAgreement({ model, referee }, phone, pick) {
  const worker = phone.state.user;
  const hers = [...model.jobs.values()].filter(
    (job) => job.assignee === worker.id && model.isMember(worker.id, job.companyId),
  );
  const expected = hers
    .map((job) => pick([job.id, job.offer, job.status === 'cancelled', job.status]))
    .sort();
  const shown = phone
    .jobs()
    .map((job) => pick([job.id, job.payCents, job.status === 'cancelled', job.status]))
    .sort();
  referee.check(isDeepStrictEqual(shown, expected), 'a phone disagrees with the office', {
    shown,
    expected,
  });
}

const checkDrained = ({ referee }, phone) =>
  referee.check(!phone.items().some(isWaiting), 'the queue did not empty', phone.items());

/** Stops the faults, lets everything settle, and gives the promises that were broken. */
export async function settleAndJudge(world) {
  const { timeline, referee, model, phones, workers, offices } = world;
  for (const phone of phones) {
    Object.assign(phone.disk, { space: 'free', failingReads: 0, killAt: null });
    Object.values(phone.network.faults).forEach((faults) => faults.splice(0));
    phone.setOnline(true);
  }
  await timeline.advance(SETTLE_MS);
  // With no help from her, the queue has drained and every office change has arrived.
  for (const phone of phones.filter((it) => it.engine())) {
    checkDrained(world, phone);
    checkAgreement(world, phone, (facts) => facts.slice(0, 3));
  }

  for (const worker of workers) if (!world.isEmployed(worker)) await world.hire(offices[0], worker);
  await timeline.advance(1000);
  for (const phone of phones) {
    for (const worker of new Set([phone.worker, ...phone.users])) {
      if (phone.state.user?.id !== worker.id) await world.signInOn(phone, worker);
      await timeline.advance(1000);
      checkDrained(world, phone);
    }
  }
  for (const phone of phones) {
    await phone.do(phone.state.services.sync);
    checkAgreement(world, phone, (facts) => facts);
    referee.check(phone.network.mostWritesOut <= 1, 'two senders ran at once', phone.name);
    referee.check(phone.bugs.length === 0, 'the engine threw', phone.bugs[0]?.stack);
  }

  for (const job of model.jobs.values()) {
    const real = await world.officeOf(job).job(job);
    const got = [real.status, real.declineReason ?? undefined, historyOf(real)];
    const expected = [job.status, job.reason, job.history];
    referee.check(isDeepStrictEqual(got, expected), 'the office’s record is wrong', {
      got,
      expected,
    });
  }
  referee.judgeTaps();
  return referee.broken;
}
