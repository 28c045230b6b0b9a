import fc from 'fast-check';
import { HOUR, JPEG } from '../../server/test/support/company.js';
import { nth, pick, seat, seatOf } from './choices.js';

const ANSWERABLE = ['pending', 'accepted', 'declined'];

/** The office asks for a change to a job. `outcome` is what the model expects of it, or nothing if it must be refused. */
async function tryChange(world, job, outcome, method, path, body) {
  const { status, body: after } = await world
    .officeOf(job)
    .call(method, `/office/jobs/${job.id}${path}`, body);
  world.check(Boolean(outcome) === (status === 200), 'the office and the model differ', {
    status,
    path,
    body,
    job,
  });
  if (status !== 200 || !outcome) return;
  const isNewOffer = outcome.status === 'pending';
  world.check(isNewOffer === (after.offeredAt !== job.offer), 'a new offer was misjudged', {
    body,
    job,
  });
  world.model.change(job, { ...outcome, offer: after.offeredAt });
}

function offerAgain(world, job, terms) {
  const assignee = terms.assigneeId ?? job.assignee;
  const canBeHers = assignee === job.assignee || world.model.isMember(assignee, job.companyId);
  const isTakenOver =
    job.status === 'in_progress' &&
    assignee !== job.assignee &&
    !world.model.isMember(job.assignee, job.companyId);
  const outcome = (ANSWERABLE.includes(job.status) || isTakenOver) &&
    canBeHers && { status: 'pending', assignee };
  return tryChange(world, job, outcome, 'PATCH', '', terms);
}

const reassign = (world, job) =>
  offerAgain(world, job, { assigneeId: world.workers.find(({ id }) => id !== job.assignee).id });

/** A move on one of the jobs that have these statuses. */
const onJob = (weight, statuses, details, move) => [
  weight,
  { pick, ...details },
  (world, _, chosen) => {
    const job = nth(
      world.model.jobs().filter(({ status }) => statuses.includes(status)),
      chosen.pick,
    );
    return job && move(world, job, chosen);
  },
];

const UNFINISHED = [...ANSWERABLE, 'in_progress'];
const payOf = async (world, job) => (await world.officeOf(job).job(job)).payCents;

export const OFFICE_JOBS = {
  assign: [
    2,
    seat,
    (world, _, chosen) => {
      const [office, worker] = seatOf(world, chosen);
      return world.model.isMember(worker.id, office.id) && world.assign(office, worker);
    },
  ],
  cancel: onJob(2, [...UNFINISHED, 'completed'], {}, (world, job) =>
    tryChange(world, job, job.status !== 'completed' && { status: 'cancelled' }, 'POST', '/cancel'),
  ),
  // Seventy and 400 days back are before the phone's two windows, and 30 hours touch two days.
  move: onJob(
    3,
    UNFINISHED,
    { days: fc.constantFrom(0, 0, 1, 40, -70, -400), hours: fc.constantFrom(1, 30) },
    (world, job, { days, hours }) => {
      const start = world.timeline.now() + (days * 24 + 1) * HOUR;
      return offerAgain(world, job, {
        start: new Date(start),
        end: new Date(start + hours * HOUR),
      });
    },
  ),
  moveHouse: onJob(1, UNFINISHED, {}, async (world, job) => {
    const { id } = await world.officeOf(job).addProperty({ name: `House ${world.timeline.now()}` });
    return offerAgain(world, job, { propertyId: id });
  }),
  reassign: onJob(3, UNFINISHED, { andBack: fc.boolean() }, async (world, job, { andBack }) => {
    await reassign(world, job);
    if (andBack) await reassign(world, job);
  }),
  cutPay: onJob(1, ANSWERABLE, {}, async (world, job) =>
    offerAgain(world, job, { payCents: (await payOf(world, job)) - 1 }),
  ),
  raise: onJob(2, [...UNFINISHED, 'completed'], {}, async (world, job) => {
    const outcome = job.status === 'declined' ? { status: 'pending' } : {};
    const terms = { payCents: (await payOf(world, job)) + 1 };
    // Once its pay is on an issued invoice, a completed job is the only one that refuses.
    if (job.status === 'completed')
      return world.officeOf(job).call('PATCH', `/office/jobs/${job.id}`, terms);
    return tryChange(world, job, outcome, 'PATCH', '', terms);
  }),
  reoffer: onJob(1, ['declined', 'accepted', 'in_progress'], {}, (world, job) =>
    tryChange(
      world,
      job,
      world.model.isMember(job.assignee, job.companyId) && { status: 'pending' },
      'POST',
      '/reoffer',
    ),
  ),
  complete: onJob(2, ['in_progress'], {}, async (world, job) => {
    const worker = world.workers.find(({ id }) => id === job.assignee);
    if (!world.model.isMember(worker.id, job.companyId)) return;
    const office = world.officeOf(job);
    const { propertyId } = await office.job(job);
    await (await world.elsewhere(office, worker)).addPhoto(JPEG, 'job', job.id, { propertyId });
    await tryChange(world, job, { status: 'completed' }, 'POST', '/complete');
  }),
  revokeOrInvite: [
    2,
    seat,
    (world, _, chosen) => {
      const [office, worker] = seatOf(world, chosen);
      world.phones.forEach((it) => (it.mayHaveLostCopies = true));
      if (!world.model.leave(worker.id, office.id)) return world.hire(office, worker);
      return office.revoke(worker.seats.get(office));
    },
  ],
};
