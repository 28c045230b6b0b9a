import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { termsOf } from '../../rules/offers.js';
import { nth, phone, pick, queue, rowsOn, signedIn } from './choices.js';

const NEXT_STEP = { accepted: 'in_progress', in_progress: 'completed' };

async function tapOn(world, device, job, status, reason) {
  const { id: jobId, companyId, updatedAt, offerId } = job;
  const who = { phoneName: device.name, userId: device.state.user.id };
  const own = device
    .photos()
    .filter(({ parentId }) => parentId === jobId)
    .map(({ id }) => id);
  const photoIds = status === 'completed' ? (own.length > 0 ? own : [randomUUID()]) : undefined;
  const seen = { jobId, companyId, offerId, shownStatus: job.status, at: world.timeline.now() };
  const tap = world.answers.addTap({ ...who, ...seen, status, reason, photoIds });
  // The server ignores `tap`, which lets the checks tell each arrival's tap.
  const common = { jobId, offerId, updatedAt, tap: tap.number };
  const [kind, fields] = {
    release_requested: ['release', { reason }],
    release_withdrawn: ['releaseWithdrawn', {}],
  }[status] ?? ['step', { status, declineReason: reason, photoIds }];
  const label = [job.propertyName, job.start, termsOf(job)];
  const { error } = await queue(device, job, kind, { ...common, ...fields }, label);
  if (error) tap.takenBack = true;
}

export const ANSWERS = {
  tap: [
    22,
    { phone, pick, answer: fc.constantFrom('yes', 'yes', 'yes', 'yes', 'no', 'no, badly') },
    signedIn((world, device, { pick: at, answer }) => {
      const open = rowsOn(device, 'jobs').filter(
        ({ status }) => status === 'pending' || NEXT_STEP[status],
      );
      const job = nth(open, at);
      if (!job) return undefined;
      const status = NEXT_STEP[job.status] ?? (answer === 'yes' ? 'accepted' : 'declined');
      const reason = status === 'declined' ? (answer === 'no' ? `ill ${at % 2}` : 'x') : undefined;
      return tapOn(world, device, job, status, reason);
    }),
  ],
  cannotMakeIt: [
    2,
    { phone, pick, reason: fc.constantFrom('fell ill', 'no bus', 'see ../', 'x') },
    signedIn((world, device, { pick: at, reason }) => {
      const job = nth(
        rowsOn(device, 'jobs').filter(({ status }) => status === 'accepted'),
        at,
      );
      return job && tapOn(world, device, job, 'release_requested', reason);
    }),
  ],
  canMakeIt: [
    2,
    { phone, pick },
    signedIn((world, device, { pick: at }) => {
      const job = nth(
        rowsOn(device, 'jobs').filter(({ releaseReason }) => releaseReason),
        at,
      );
      return job && tapOn(world, device, job, 'release_withdrawn');
    }),
  ],
  gotIt: [
    3,
    { phone, pick },
    signedIn(async (world, device, { pick: at }) => {
      const notice = nth(rowsOn(device, 'notices'), at);
      if (!notice) return;
      const { id, jobId, updatedAt } = notice;
      const seen = { jobId, userId: device.state.user.id, version: Date.parse(updatedAt) };
      world.acknowledgements.set(`/notices/${id}/seen${updatedAt}`, seen);
      await queue(device, notice, 'noticeSeen', { id, updatedAt });
    }),
  ],
};
