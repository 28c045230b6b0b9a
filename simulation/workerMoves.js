import fc from 'fast-check';
import { canEdit, canUndo, isStuck, isWaiting } from '../src/services/sync/outbox/items.js';

const phone = fc.constantFrom(0, 0, 0, 1, 1, 2);
const pick = fc.nat(3);
const nth = (list, at) => list[at % list.length];

const NEXT_STEP = { accepted: 'in_progress', in_progress: 'completed' };

/** In the order of assignment, which unlike the ids is the same in every replay. */
const openJobs = (world, device) =>
  [...world.model.jobs.keys()]
    .map((id) => device.jobs().find((job) => job.id === id))
    .filter((job) => job?.status === 'pending' || NEXT_STEP[job?.status]);

const stepsOn = (device, allowed) =>
  device.items().filter((item) => item.kind === 'step' && allowed(item));

/** Runs a change that may take these items away, and may move their job's chip back. */
async function changing({ referee }, device, items, work) {
  const taps = items.map(({ payload }) => referee.taps[payload.tap]);
  taps.forEach((tap) => (tap.mayGo = true));
  referee.forgetChip(taps[0]);
  device.changingJobId = taps[0].jobId;
  const { value, error } = await device.do(work);
  device.changingJobId = undefined;
  if (value === 'died' || !device.engine()) return undefined;
  const left = device.items().map(({ payload }) => payload.tap);
  for (const tap of taps) tap.mayGo = !left.includes(tap.number);
  return error ? undefined : taps;
}

const withLaterSteps = (device, item) =>
  stepsOn(
    device,
    (it) => isWaiting(it) && it.seq >= item.seq && it.payload.jobId === item.payload.jobId,
  );

/** What she can do. Each move is `[weight, its random arguments, what it does]`. */
export const WORKER_MOVES = {
  tap: [
    12,
    { phone, pick, answer: fc.constantFrom('yes', 'yes', 'yes', 'no', 'no, badly') },
    async (world, device, { pick: at, answer }) => {
      if (!device.engine()) await world.signInOn(device, device.worker);
      const job = nth(openJobs(world, device), at);
      if (!job) return;
      const { id: jobId, companyId, updatedAt, payCents: offer } = job;
      const status = NEXT_STEP[job.status] ?? (answer === 'yes' ? 'accepted' : 'declined');
      const reason = status === 'declined' ? (answer === 'no' ? `ill ${at % 2}` : 'x') : undefined;
      const who = { phoneName: device.name, userId: device.state.user.id };
      const tap = world.referee.addTap({ ...who, jobId, companyId, offer, status, reason });
      const photoIds = status === 'completed' ? [crypto.randomUUID()] : undefined;
      const payload = {
        jobId,
        status,
        updatedAt,
        declineReason: reason,
        photoIds,
        tap: tap.number,
      };
      const { error } = await device.do(() =>
        device.engine().enqueue({ kind: 'step', companyId, payload }),
      );
      if (error) tap.takenBack = true;
    },
  ],
  undo: [
    2,
    { phone, pick },
    async (world, device, { pick: at }) => {
      const item = nth(stepsOn(device, canUndo), at);
      if (!item) return;
      const taps = await changing(world, device, withLaterSteps(device, item), () =>
        device.engine().undo(item.slot),
      );
      for (const tap of taps ?? []) tap.takenBack = tap.mayGo;
    },
  ],
  discard: [
    2,
    { phone },
    async (world, device) => {
      const [item] = stepsOn(device, isStuck);
      if (item)
        await changing(world, device, withLaterSteps(device, item), () =>
          device.engine().discard(item.slot),
        );
    },
  ],
  edit: [
    2,
    { phone, pick },
    async (world, device, { pick: at }) => {
      const item = nth(
        stepsOn(device, (it) => canEdit(it) && it.payload.status === 'declined'),
        at,
      );
      if (!item) return;
      const { phoneName, userId, jobId, companyId, offer, status, place } =
        world.referee.taps[item.payload.tap];
      const same = { phoneName, userId, jobId, companyId, offer, status };
      const tap = world.referee.addTap({
        ...same,
        reason: 'edited',
        place: item.refusal ? undefined : place,
      });
      const changes = { declineReason: tap.reason, tap: tap.number };
      const taps = await changing(world, device, [item], () =>
        device.engine().edit(item.slot, changes),
      );
      if (taps && !item.refusal) taps[0].takenBack = true;
    },
  ],
  dismiss: [
    1,
    { phone, pick },
    async (world, device, { pick: at }) => {
      const item = nth(
        stepsOn(device, (it) => !isWaiting(it)),
        at,
      );
      if (item) await changing(world, device, [item], () => device.engine().dismiss([item.slot]));
    },
  ],
  foreground: [3, { phone }, (world, device) => void device.state.services?.wake()],
  signOut: [1, { phone }, (world, device) => device.account && device.do(device.account.signOut)],
  signIn: [
    1,
    { phone, worker: fc.nat(1) },
    (world, device, { worker }) => world.signInOn(device, world.workers[worker]),
  ],
};

export { nth, phone, pick };
