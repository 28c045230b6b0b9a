import fc from 'fast-check';
import { HOUR } from '../server/test/support/company.js';
import { FAULTS } from './network.js';
import { nth, phone, pick } from './workerMoves.js';

const seat = { office: fc.nat(1), worker: fc.nat(1) };
const seatOf = (world, { office, worker }) => [world.offices[office], world.workers[worker]];
const jobOf = ({ model }, at) => nth([...model.jobs.values()], at);

async function officeTries(world, job, allowed, ...request) {
  const { status } = await world.officeOf(job).call(...request);
  world.referee.check(allowed === (status === 200), 'the office and the model differ', {
    status,
    request,
  });
}

async function offerAgain(world, job, assigneeId, terms) {
  const payCents = job.offer + 1;
  const allowed = world.model.offerAgain(job, assigneeId);
  await officeTries(world, job, allowed, 'PATCH', `/office/jobs/${job.id}`, {
    ...terms,
    assigneeId,
    payCents,
  });
}

const reassign = (world, job) =>
  offerAgain(world, job, world.workers.find(({ id }) => id !== job.assignee).id);

export const OFFICE_MOVES = {
  cancel: [
    1,
    { pick },
    (world, _, { pick: at }) => {
      const job = jobOf(world, at);
      return officeTries(
        world,
        job,
        world.model.cancel(job),
        'POST',
        `/office/jobs/${job.id}/cancel`,
      );
    },
  ],
  move: [
    2,
    { pick, days: fc.constantFrom(0, 1, 5, 40) },
    (world, _, { pick: at, days }) => {
      const job = jobOf(world, at);
      const [start, end] = [1, 2].map(
        (hours) => new Date(world.timeline.now() + (days * 24 + hours) * HOUR),
      );
      return offerAgain(world, job, job.assignee, { start, end });
    },
  ],
  reassign: [
    2,
    { pick, andBack: fc.boolean() },
    async (world, _, { pick: at, andBack }) => {
      await reassign(world, jobOf(world, at));
      if (andBack) await reassign(world, jobOf(world, at));
    },
  ],
  assign: [
    1,
    seat,
    (world, _, move) => {
      const [office, worker] = seatOf(world, move);
      return world.model.isMember(worker.id, office.id) && world.assign(office, worker);
    },
  ],
  revokeOrInvite: [
    2,
    seat,
    (world, _, move) => {
      const [office, worker] = seatOf(world, move);
      if (!world.model.leave(worker.id, office.id)) return world.hire(office, worker);
      return office.revoke(worker.seats.get(office));
    },
  ],
};

const fault = fc.constantFrom(...Object.keys(FAULTS));

export const MISHAPS = {
  wait: [
    8,
    { ms: fc.constantFrom(1, 45, 90, 200, 2000, 8000, 21_000) },
    (world, _, { ms }) => world.timeline.advance(ms),
  ],
  badNetwork: [
    8,
    {
      phone,
      traffic: fc.constantFrom('write', 'write', 'write', 'read', 'poll'),
      fault,
      times: fc.integer({ min: 1, max: 6 }),
    },
    (world, device, { traffic, fault: name, times }) =>
      device.network.faults[traffic].push(...Array(times).fill(name)),
  ],
  // A change that is no new offer prompts a refresh, whose reply is then overtaken.
  slowRefresh: [
    3,
    { phone, pick },
    async (world, device, { pick: at }) => {
      const job = jobOf(world, at);
      job.type = job.type === 'maintenance' ? 'cleaning' : 'maintenance';
      device.network.faults.read.push('none', 'slowReply');
      await world.officeOf(job).call('PATCH', `/office/jobs/${job.id}`, { type: job.type });
      await world.timeline.advance(200);
    },
  ],
  serverDown: [
    1,
    { phone },
    (world, device) => {
      device.network.faults.write.push(...Array(8).fill('serverError'));
      return world.timeline.advance(8000);
    },
  ],
  signal: [4, { phone }, (world, device) => device.setOnline(!device.network.online)],
  kill: [1, { phone }, (world, device) => device.run.kill()],
  killAtWrite: [
    4,
    { phone, writes: fc.nat(5), before: fc.boolean() },
    (world, { disk }, { writes, before }) =>
      (disk.killAt = { write: disk.writes + writes, before }),
  ],
  disk: [
    2,
    { phone, space: fc.constantFrom('free', 'tight', 'full') },
    (world, { disk }, { space }) => (disk.space = space),
  ],
  failedRead: [
    1,
    { phone, nth: fc.integer({ min: 1, max: 6 }) },
    (world, { disk }, move) => (disk.failingReads = move.nth),
  ],
  clockJump: [
    1,
    { phone, hours: fc.constantFrom(-9000, -1, 1, 9000) },
    (world, device, { hours }) => (device.skew = hours * HOUR),
  ],
  expireSession: [
    1,
    { worker: fc.nat(1) },
    (world, _, { worker }) => world.expireSessions(world.workers[worker]),
  ],
  restartServer: [1, {}, (world) => world.restartServer()],
};
