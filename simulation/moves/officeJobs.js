import fc from 'fast-check';
import { HOUR, JPEG } from '../../server/test/support/company.js';
import { currentOffer } from '../news.js';
import { nth, pick, seat, seatOf } from './choices.js';

const ANSWERABLE = ['pending', 'accepted', 'declined'];
const UNFINISHED = [...ANSWERABLE, 'in_progress'];
const OPEN = ['pending', 'accepted', 'in_progress'];

const ASKS_AGAIN = { status: 'pending', asksAgain: true };

/** Has the model follow a change that the server has made to a job. */
function follow({ model, check }, job, outcome, { offerId }) {
  const isNewOffer = Boolean(outcome.asksAgain || outcome.terms);
  check(isNewOffer === (offerId !== currentOffer(job).id), 'a new offer was misjudged', {
    outcome,
    job,
  });
  model.change(job, outcome, offerId);
}

/** The office asks for a change to a job. `outcome` is what the model expects of it, or nothing if it must be refused. */
async function tryChange(world, job, outcome, method, path, body) {
  const { status, body: reply } = await world
    .officeOf(job)
    .call(method, `/office/jobs/${job.id}${path}`, body);
  // The model knows nothing of invoices.
  if (job.status === 'completed' && reply.code === 'invoice_issued') return;
  const agrees = Boolean(outcome) === (status === 200);
  world.check(agrees, 'the office and the model differ', { status, path, body, job });
  if (agrees && outcome) follow(world, job, outcome, reply);
}

function offerAgain(world, job, terms) {
  const assignee = terms.assigneeId ?? job.assignee;
  const canBeHers = assignee === job.assignee || world.model.isMember(assignee, job.companyId);
  const isTakenOver =
    job.status === 'in_progress' &&
    assignee !== job.assignee &&
    !world.model.isMember(job.assignee, job.companyId);
  const outcome = (ANSWERABLE.includes(job.status) || isTakenOver) &&
    canBeHers && { ...ASKS_AGAIN, assignee, terms };
  return tryChange(world, job, outcome, 'PATCH', '', terms);
}

const reassign = (world, job) =>
  offerAgain(world, job, { assigneeId: world.workers.find(({ id }) => id !== job.assignee).id });

/** A raise, and any correction to a completed job, carries her yes over. */
function changePay(world, job, by) {
  const terms = { payCents: currentOffer(job).payCents + by };
  const carriesOver = job.status === 'completed' || (by > 0 && job.status !== 'declined');
  return carriesOver
    ? tryChange(world, job, { terms }, 'PATCH', '', terms)
    : offerAgain(world, job, terms);
}

async function editProperty(world, job, fields) {
  const [office, { propertyId }] = [world.officeOf(job), currentOffer(job)];
  await office.patch(`/office/properties/${propertyId}`, fields);
  world.model.setProperty({ ...world.model.property(propertyId), ...fields, id: propertyId });
  if (!fields.address) return;
  for (const other of world.model.jobs())
    if (currentOffer(other).propertyId === propertyId && OPEN.includes(other.status))
      follow(world, other, { terms: fields }, await office.job(other));
}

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
  cancelTogether: onJob(1, OPEN, {}, async (world, job) => {
    const jobs = world.model
      .jobs()
      .filter(
        (it) =>
          it.companyId === job.companyId &&
          it.assignee === job.assignee &&
          OPEN.includes(it.status),
      );
    const replies = await world
      .officeOf(job)
      .post('/office/jobs/cancel', { jobIds: jobs.map(({ id }) => id) });
    for (const one of jobs)
      follow(
        world,
        one,
        { status: 'cancelled' },
        replies.find(({ id }) => id === one.id),
      );
  }),
  // Seventy and 400 days back are before the phone's two windows, and 30 hours touch two days.
  move: onJob(
    3,
    UNFINISHED,
    { days: fc.constantFrom(0, 0, 1, 40, -70, -400), hours: fc.constantFrom(1, 30) },
    (world, job, { days, hours }) => {
      const start = world.timeline.now() + (days * 24 + 1) * HOUR;
      return offerAgain(world, job, {
        start: new Date(start).toISOString(),
        end: new Date(start + hours * HOUR).toISOString(),
      });
    },
  ),
  moveHouse: onJob(1, UNFINISHED, {}, async (world, job) => {
    const property = await world
      .officeOf(job)
      .addProperty({ name: `House ${world.timeline.now()}` });
    world.model.setProperty(property);
    return offerAgain(world, job, { propertyId: property.id });
  }),
  changeType: onJob(1, UNFINISHED, {}, (world, job) =>
    offerAgain(world, job, {
      type: currentOffer(job).type === 'cleaning' ? 'maintenance' : 'cleaning',
    }),
  ),
  editHouse: onJob(
    2,
    UNFINISHED,
    { field: fc.constantFrom('name', 'address') },
    (world, job, { field }) =>
      editProperty(world, job, { [field]: `The ${field} of ${world.timeline.now()}` }),
  ),
  reassign: onJob(3, UNFINISHED, { andBack: fc.boolean() }, async (world, job, { andBack }) => {
    await reassign(world, job);
    if (andBack) await reassign(world, job);
  }),
  cutPay: onJob(2, [...ANSWERABLE, 'completed'], {}, (world, job) => changePay(world, job, -1)),
  raise: onJob(2, [...UNFINISHED, 'completed'], {}, (world, job) => changePay(world, job, 1)),
  reoffer: onJob(
    2,
    ['declined', 'accepted', 'in_progress', 'completed', 'cancelled'],
    {},
    (world, job) =>
      tryChange(
        world,
        job,
        world.model.isMember(job.assignee, job.companyId) && ASKS_AGAIN,
        'POST',
        '/reoffer',
      ),
  ),
  refuseRelease: onJob(2, ['accepted'], {}, (world, job) => {
    const message = 'Nobody else is free';
    return tryChange(world, job, job.release && { refusal: message }, 'POST', '/release-refusal', {
      message,
    });
  }),
  complete: onJob(2, ['in_progress'], {}, async (world, job) => {
    const worker = world.workers.find(({ id }) => id === job.assignee);
    if (!world.model.isMember(worker.id, job.companyId)) return;
    const elsewhere = await world.elsewhere(world.officeOf(job), worker);
    const offerId = currentOffer(job).id;
    const { id } = await elsewhere.addPhoto(JPEG, 'job', job.id, { offerId });
    world.model.addPhoto({ id, parentType: 'job', parentId: job.id, offerId });
    await tryChange(world, job, { status: 'completed' }, 'POST', '/complete');
  }),
  completeOnItsWord: onJob(1, OPEN, {}, (world, job) =>
    tryChange(world, job, { status: 'completed' }, 'POST', '/complete', { reason: 'She rang' }),
  ),
  revokeOrInvite: [
    2,
    seat,
    (world, _, chosen) => {
      const [office, worker] = seatOf(world, chosen);
      world.phones.forEach((it) => (it.mayHaveLostCopies = true));
      if (!world.model.leave(worker.id, office.id)) return world.hire(office, worker);
      world.restores.onRevoke(worker.id, office.id);
      return office.revoke(worker.seats.get(office));
    },
  ],
};
