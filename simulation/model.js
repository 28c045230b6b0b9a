// What the office should end up with, worked out without the app's rules and without comparing
// versions. An offer is known by the name that the server gave it, and a tap names the offer that
// was on her screen.

const NEEDS = {
  accepted: 'pending',
  declined: 'pending',
  in_progress: 'accepted',
  completed: 'in_progress',
  release_requested: 'accepted',
};

const isCommitted = ({ status }) => status === 'accepted' || status === 'in_progress';

export const tookEffect = (outcome) => outcome === 'applied' || outcome === 'same';

export function createModel(now) {
  // All that a backup holds.
  let state = { jobs: new Map(), members: new Set(), outcomes: new Map() };
  // Each `offer status` that a job has ever had, and each span of time that a restore has undone.
  const reached = new Set();
  const undone = [];

  function setStatus(job, status, reason) {
    Object.assign(job, { status, reason, release: undefined });
    reached.add(`${job.id} ${job.offer} ${status}`);
  }

  /** After a restore, the server cannot always tell that her screen showed a version which it has lost. */
  function answersAnotherOffer(job, tap, code) {
    const sawLostVersion = undone.some(({ from, to }) => from < tap.version && tap.version <= to);
    return sawLostVersion ? code === 'job_changed' : job.offer !== tap.offer;
  }

  function decide(tap, code) {
    const job = state.jobs.get(tap.jobId);
    if (tap.reason?.length < 3) return 'reason_too_short';
    if (!job?.assignees.has(tap.userId)) return 'not_found';
    const isRelease = tap.status === 'release_requested';
    const isSame = isRelease
      ? job.release === tap.reason
      : job.status === tap.status && job.reason === tap.reason;
    const outcome =
      (job.assignee !== tap.userId && 'job_reassigned') ||
      (job.status === 'cancelled' && 'job_cancelled') ||
      (answersAnotherOffer(job, tap, code) && 'job_changed') ||
      (isSame && 'same') ||
      (job.status === NEEDS[tap.status] ? 'applied' : 'status_conflict');
    if (outcome !== 'same') job.history.push(`${tap.status} ${outcome}`);
    if (outcome !== 'applied') return outcome;
    if (job.status === 'pending') job.news.delete(tap.userId);
    if (isRelease) job.release = tap.reason;
    else setStatus(job, tap.status, tap.reason);
    return outcome;
  }

  return {
    jobs: () => [...state.jobs.values()],
    hasReached: ({ id, offeredAt, status }) => reached.has(`${id} ${offeredAt} ${status}`),
    outcomeOf: ({ number }) => state.outcomes.get(number),
    isMember: (userId, companyId) => state.members.has(userId + companyId),
    join: (userId, companyId) => state.members.add(userId + companyId),
    leave: (userId, companyId) => state.members.delete(userId + companyId),

    assign: ({ id, companyId, assigneeId, offeredAt }) =>
      state.jobs.set(id, {
        id,
        companyId,
        assignee: assigneeId,
        assignees: new Set([assigneeId]),
        offer: offeredAt,
        status: 'pending',
        history: [],
        // By worker, when the office last changed the job under her yes, until she has seen that.
        news: new Map(),
      }),

    /** A change of the office's, with the job's new `status` if it has one. Pending is a new `offer`. */
    change(job, { status, offer = job.offer, assignee = job.assignee }) {
      if (isCommitted(job)) job.news.set(job.assignee, now());
      Object.assign(job, { offer, assignee });
      job.assignees.add(assignee);
      if (status) setStatus(job, status, status === 'cancelled' ? job.reason : undefined);
    },

    /** Her "Got it" has arrived, for the notice as it stood at `version`. */
    see({ jobId, userId, version }) {
      const news = state.jobs.get(jobId)?.news;
      if (news?.get(userId) <= version) news.delete(userId);
    },

    /** The answer that this arrival of a tap should get. A tap is decided once. */
    receive(tap, code) {
      if (!state.members.has(tap.userId + tap.companyId)) return 'membership_revoked';
      if (!state.outcomes.has(tap.number)) state.outcomes.set(tap.number, decide(tap, code));
      return state.outcomes.get(tap.number);
    },

    /** Gives the function that puts the office back to how it is now. */
    backUp() {
      const [saved, from] = [structuredClone(state), now()];
      return () => {
        state = structuredClone(saved);
        undone.push({ from, to: now() });
      };
    },
  };
}
