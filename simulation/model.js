// What the office should end up with, worked out without the app's rules and without versions.
// Each offer of a job has its own number, which travels as the job's pay; a tap names the offer
// that was on her screen.

const NEEDS = {
  accepted: 'pending',
  declined: 'pending',
  in_progress: 'accepted',
  completed: 'in_progress',
};

export function createModel() {
  const jobs = new Map();
  const members = new Set();

  function decide(tap) {
    const job = jobs.get(tap.jobId);
    if (tap.status === 'declined' && tap.reason.length < 3) return 'reason_too_short';
    const outcome =
      (job.assignee !== tap.userId && 'job_reassigned') ||
      (job.status === 'cancelled' && 'job_cancelled') ||
      (job.offer !== tap.offer && 'job_changed') ||
      (job.status === tap.status && job.reason === tap.reason && 'same') ||
      (job.status === NEEDS[tap.status] ? 'applied' : 'status_conflict');
    if (outcome !== 'same') job.history.push(`${tap.status} ${outcome}`);
    if (outcome === 'applied') {
      Object.assign(job, { status: tap.status, reason: tap.reason });
      job.reached.add(`${job.offer} ${tap.status}`);
    }
    return outcome;
  }

  return {
    jobs,
    isMember: (userId, companyId) => members.has(userId + companyId),
    join: (userId, companyId) => members.add(userId + companyId),
    leave: (userId, companyId) => members.delete(userId + companyId),

    assign: (id, companyId, assignee) =>
      jobs.set(id, {
        id,
        companyId,
        assignee,
        offer: 1,
        status: 'pending',
        history: [],
        reached: new Set(),
      }),

    /** Each office change tells whether it should be allowed. */
    offerAgain(job, assignee) {
      if (!['pending', 'accepted', 'declined'].includes(job.status)) return false;
      if (assignee !== job.assignee && !members.has(assignee + job.companyId)) return false;
      Object.assign(job, { assignee, offer: job.offer + 1, status: 'pending', reason: undefined });
      job.history.push('pending applied');
      return true;
    },
    cancel(job) {
      if (job.status === 'completed') return false;
      if (job.status !== 'cancelled') job.history.push('cancelled applied');
      job.status = 'cancelled';
      return true;
    },

    /** The answer that this arrival of a tap should get. A tap is decided once. */
    receive(tap) {
      if (!members.has(tap.userId + tap.companyId)) return 'membership_revoked';
      return (tap.outcome ??= decide(tap));
    },
  };
}

export const tookEffect = ({ outcome }) => outcome === 'applied' || outcome === 'same';
