// What the office should end up with, and what each worker should be told. It shares nothing with
// rules/, and compares no versions. Of an offer it takes only the id from the server, as a name.
import { currentOffer, newsOf } from './news.js';

/** The status that a job must have for each of her taps. */
const NEEDS = {
  accepted: 'pending',
  declined: 'pending',
  in_progress: 'accepted',
  completed: 'in_progress',
  release_requested: 'accepted',
  release_withdrawn: 'accepted',
};

const isAboutRelease = ({ status }) => status.startsWith('release_');

export const tookEffect = (outcome) => outcome === 'applied' || outcome === 'same';

export function createModel(now) {
  // All that a backup holds.
  let state = {
    jobs: new Map(),
    properties: new Map(),
    photos: new Map(),
    members: new Set(),
    outcomes: new Map(),
  };
  // Every offer and each `offer status` that there has ever been, whatever a restore has undone since.
  const everyOffer = new Map();
  const reached = new Set();

  const noteReached = (job) => reached.add(`${currentOffer(job).id} ${job.status}`);

  /** An offer that carries her yes over has the `question` of the one before. Any other asks a new one. */
  function addOffer(job, id, terms, { carriesOver }) {
    const { propertyId, type, start, end, payCents } = { ...currentOffer(job), ...terms };
    const { address } =
      carriesOver && !terms.address ? currentOffer(job) : state.properties.get(propertyId);
    const question = carriesOver ? currentOffer(job).question : id;
    const offer = { id, question, at: now(), propertyId, address, type, start, end, payCents };
    job.offers.push(offer);
    everyOffer.set(id, offer);
  }

  /** The office has this offer, and her yes to it counts for the job as it is now. */
  const counts = (job, offerId) =>
    job.offers.some(
      ({ id, question }) => id === offerId && question === currentOffer(job).question,
    );

  function isProof(photoId) {
    const { parentType, parentId, offerId } = state.photos.get(photoId) ?? {};
    if (parentType !== 'job') return false;
    // It shows the same visit even if a restore has lost the raise under which she took it.
    return everyOffer.get(offerId).question === currentOffer(state.jobs.get(parentId)).question;
  }

  const hasProof = (job, named) =>
    named.some((id) => !state.photos.has(id)) ||
    [...state.photos.values()].some(({ id, parentId }) => parentId === job.id && isProof(id));

  function verdictOn(job, tap) {
    if (job.assignee !== tap.userId) return 'job_reassigned';
    if (job.status === 'cancelled') return 'job_cancelled';
    const isOutdated = tap.status === 'declined' && tap.offerId !== currentOffer(job).id;
    if (isOutdated || !counts(job, tap.offerId)) return 'job_changed';
    const isSame = isAboutRelease(tap)
      ? job.release === tap.reason
      : job.status === tap.status && job.reason === tap.reason;
    if (isSame) return 'same';
    if (job.status !== NEEDS[tap.status]) return 'status_conflict';
    return tap.status === 'completed' && !hasProof(job, tap.photoIds)
      ? 'photo_required'
      : 'applied';
  }

  function forgetOldNews(job) {
    for (const [userId, known] of job.known)
      if (!newsOf({ ...known, offer: everyOffer.get(known.offerId) }, job, userId))
        job.known.delete(userId);
  }

  function apply(job, tap) {
    const { userId, status, reason, offerId } = tap;
    const wasPending = job.status === 'pending';
    if (isAboutRelease(tap)) job.release = reason;
    else Object.assign(job, { status, reason, release: undefined });
    noteReached(job);
    if (wasPending) job.known.set(userId, { offerId, changedAt: now() });
    // Her own step is no news to her, and it answers the office's refusal to release her.
    if (job.known.has(userId))
      Object.assign(job.known.get(userId), { status: job.status, refusal: undefined });
    forgetOldNews(job);
  }

  function decide(tap) {
    const job = state.jobs.get(tap.jobId);
    if (tap.reason?.length < 3) return 'reason_too_short';
    if (!job?.assignees.has(tap.userId)) return 'not_found';
    const outcome = verdictOn(job, tap);
    if (outcome !== 'same') job.history.push(`${tap.status} ${outcome}`);
    if (outcome === 'applied') apply(job, tap);
    return outcome;
  }

  return {
    jobs: () => [...state.jobs.values()],
    job: (id) => state.jobs.get(id),
    offer: (id) => everyOffer.get(id),
    property: (id) => state.properties.get(id),
    setProperty: ({ id, name, address }) => state.properties.set(id, { name, address }),
    addPhoto: (photo) => state.photos.has(photo.id) || state.photos.set(photo.id, photo),
    isProof,
    hasReached: ({ offerId, status }) => reached.has(`${offerId} ${status}`),
    outcomeOf: ({ number }) => state.outcomes.get(number),
    members: () => new Set(state.members),
    isMember: (userId, companyId) => state.members.has(userId + companyId),
    join: (userId, companyId) => state.members.add(userId + companyId),
    leave: (userId, companyId) => state.members.delete(userId + companyId),

    assign({ id, companyId, assigneeId, offerId, ...terms }) {
      const job = {
        id,
        companyId,
        assignee: assigneeId,
        assignees: new Set([assigneeId]),
        offers: [],
        status: 'pending',
        history: [],
        // By worker, the offer and status that she knows, while the job differs from them.
        known: new Map(),
      };
      addOffer(job, offerId, terms, {});
      noteReached(job);
      state.jobs.set(id, job);
    },

    /**
     * The office changes a job. New `terms` carry her yes over, unless it `asksAgain`.
     * `refusal` is its answer to her request to be released.
     */
    change(
      job,
      { status = job.status, asksAgain, terms, assignee = job.assignee, refusal },
      offerId,
    ) {
      const had = { offerId: currentOffer(job).id, status: job.status };
      const isStillHers = assignee === job.assignee;
      // She is owed nothing about an offer that she has not taken, unless it comes back or is completed.
      const isOwed = {
        pending: status === 'completed',
        declined: isStillHers && Boolean(asksAgain),
      }[job.status];
      if (!job.known.has(job.assignee) && isOwed !== false) job.known.set(job.assignee, had);
      for (const userId of new Set([job.assignee, assignee]))
        if (job.known.has(userId)) job.known.get(userId).changedAt = now();
      if (refusal) job.known.get(job.assignee).refusal = refusal;

      if (asksAgain || terms) addOffer(job, offerId, terms ?? {}, { carriesOver: !asksAgain });
      if (asksAgain) job.reason = undefined;
      if (status !== job.status || asksAgain || refusal) job.release = undefined;
      if (status !== job.status) job.isCompletedByOffice = status === 'completed';
      Object.assign(job, { status, assignee });
      job.assignees.add(assignee);
      noteReached(job);
      forgetOldNews(job);
    },

    /** Her "Got it" has arrived, for the notice as it stood at `version`. */
    see({ jobId, userId, version }) {
      const known = state.jobs.get(jobId)?.known;
      if (Math.floor(known?.get(userId)?.changedAt) <= version) known.delete(userId);
    },

    /** The answer that this arrival of a tap should get. A tap is decided once. */
    receive(tap) {
      if (!state.members.has(tap.userId + tap.companyId)) return 'membership_revoked';
      if (!state.outcomes.has(tap.number)) state.outcomes.set(tap.number, decide(tap));
      return state.outcomes.get(tap.number);
    },

    /** Gives the function that puts the office back to how it is now. */
    backUp() {
      const saved = structuredClone(state);
      return () => void (state = structuredClone(saved));
    },
  };
}
