import fc from 'fast-check';
import { HOUR } from '../../server/test/support/company.js';
import { settle } from '../checks/verdict.js';
import { tookEffect } from '../model.js';
import { FAULTS, PROXIES } from '../network.js';
import { phone } from './choices.js';

async function backUp(world) {
  const [server, model] = [await world.backUp(), world.model.backUp()];
  const backedUpAt = world.timeline.now();
  const accounts = world.workers.map(({ password, seats }) => ({
    password,
    seats: new Map(seats),
  }));
  world.restore = async () => {
    await server();
    world.answers.onRestore(model);
    world.restores.onRestore(backedUpAt);
    accounts.forEach(({ password, seats }, at) =>
      Object.assign(world.workers[at], { password, seats: new Map(seats) }),
    );
    for (const device of world.phones) device.hasMissedARestore = true;
    world.queues.onRestore();
    // It may also have undone a revocation.
    for (const tap of world.answers.taps) tap.wasRehired ||= tap.told === 'membership_revoked';
  };
}

export const MISHAPS = {
  wait: [
    18,
    { ms: fc.constantFrom(1, 45, 90, 200, 500, 2000, 4100, 8000, 21_000) },
    (world, _, { ms }) => world.timeline.advance(ms),
  ],
  // The caches are checked here too, since a later catching up would hide a change that was missed.
  calm: [3, {}, settle],
  // Past the feed's week of memory, the end of the month, or the first jobs' place in the window.
  daysPass: [
    1,
    { days: fc.constantFrom(4, 8, 35) },
    (world, _, { days }) => {
      world.phones.forEach((it) => (it.mayHaveLostCopies = true));
      if (days > 7) world.restores.onFeedExpired();
      world.timeline.skip(days * 24 * HOUR);
      world.silentChangeAt = world.timeline.now();
      return world.tidyServer();
    },
  ],
  badNetwork: [
    10,
    {
      phone,
      traffic: fc.constantFrom('write', 'write', 'write', 'feed', 'feed'),
      fault: fc.constantFrom(...Object.keys(FAULTS)),
      times: fc.integer({ min: 1, max: 6 }),
    },
    (world, { network }, { traffic, fault, times }) =>
      network.faults[traffic].push(...Array(times).fill(fault)),
  ],
  // It stays until the story is next calm.
  proxy: [
    4,
    { phone, rule: fc.constantFrom('firewall', ...Object.keys(PROXIES)) },
    (world, { network }, { rule }) => (network.proxy = rule),
  ],
  // Never drawn. An opening uses it to hold that only what a proxy refuses is still waiting.
  answersArrived: [
    0,
    { phone },
    ({ check }, device) =>
      check(
        !device.items().some(({ kind }) => kind === 'step'),
        'an answer was held up',
        device.items(),
      ),
  ],
  // Never drawn. An opening uses it to hold that the office took none of this phone's answers.
  noAnswerTaken: [
    0,
    { phone },
    ({ check, answers, model }, device) => {
      for (const tap of answers.taps.filter(({ phoneName }) => phoneName === device.name))
        check(!tookEffect(model.outcomeOf(tap)), 'a restore revived a voided answer', tap);
    },
  ],
  badUpload: [
    2,
    { phone, fault: fc.constantFrom('fail', 'lostReply', 'duplicate') },
    (world, { device }, { fault }) =>
      device.uploadFaults.length < 2 && device.uploadFaults.push(fault),
  ],
  // The feed's next reply is read now and arrives late, so that an outcome can overtake it.
  slowFeed: [
    4,
    { phone },
    (world, device) => {
      device.network.faults.feed.push('slowReply');
      device.engine()?.feed.check();
      return world.timeline.advance(45);
    },
  ],
  serverDown: [
    2,
    { phone, fault: fc.constantFrom('serverError', 'errorAfterCommit') },
    (world, { network }, { fault }) => {
      network.faults.write.push(...Array(8).fill(fault));
      return world.timeline.advance(12_000);
    },
  ],
  signal: [
    6,
    { phone },
    (world, device, { online = !device.network.online }) => device.setOnline(online),
  ],
  leaveOrReturn: [3, { phone }, (world, device) => world.setAsleep(device, !device.isAsleep)],
  backgroundTask: [1, { phone }, (world, device) => void device.services()?.catchUp()],
  kill: [1, { phone }, (world, device) => device.run.kill()],
  killAtWrite: [
    5,
    { phone, writes: fc.nat(8), before: fc.boolean() },
    (world, { disk }, { writes, before }) =>
      (disk.killAt = { write: disk.writes + writes, before }),
  ],
  disk: [
    2,
    { phone, space: fc.constantFrom('free', 'tight', 'full') },
    (world, device, { space }) => {
      device.disk.space = space;
      device.hadFullDisk ||= space !== 'free';
      device.mayHaveLostCopies = true;
    },
  ],
  failedRead: [
    1,
    { phone, nth: fc.integer({ min: 1, max: 16 }) },
    (world, { disk }, { nth }) => (disk.failingReads = nth),
  ],
  clockJump: [
    1,
    { phone, hours: fc.constantFrom(-9000, -1, 1, 9000) },
    (world, device, { hours }) => (device.skew = hours * HOUR),
  ],
  signOut: [
    1,
    { phone },
    (world, device) => {
      device.mayHaveLostCopies = true;
      return device.account && device.do(device.account.signOut);
    },
  ],
  signIn: [
    1,
    { phone, worker: fc.nat(1) },
    (world, device, { worker }) => world.signInOn(device, world.workers[worker]),
  ],
  expireSession: [
    1,
    { worker: fc.nat(1) },
    (world, _, { worker }) => {
      world.silentChangeAt = world.timeline.now();
      return world.expireSessions(world.workers[worker]);
    },
  ],
  restartServer: [1, {}, (world) => world.restartServer()],
  // The first backs the server up, and any later one restores it.
  backUpOrRestore: [3, {}, (world) => (world.restore ? world.restore() : backUp(world))],
};
