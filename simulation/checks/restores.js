import { isWaiting } from '../../src/services/sync/outbox/items.js';
import { tookEffect } from '../model.js';

/** Holds that a restore revives no voided answer, and that both sides hear of what it lost. */
export function watchRestores(model, answers, check, now) {
  // By phone and user: the office's jobs as she last saw them, and what she must still be told.
  const views = new Map();
  const debts = new Map();
  let membersSinceRestore;
  let feedExpiredAt = -Infinity;

  /** Whether the office's `job`, as the phone has it, leaves this tap without force. */
  function isVoid(tap, job) {
    if (!job || job.status === 'cancelled') return true;
    if (tap.status === 'declined') return job.offerId !== tap.offerId;
    if (model.offer(job.offerId)?.question !== model.offer(tap.offerId).question) return true;
    return tap.status.startsWith('release_') && (job.releaseReason ?? undefined) !== tap.reason;
  }

  function watchTap(tap, { items, lists }) {
    const item = items.find((it) => answers.tapOf(it) === tap);
    if (item)
      return check(!(tap.isVoid && isWaiting(item)), 'a restore revived a voided answer', tap);
    const jobs = lists[tap.companyId]?.jobs;
    const job = jobs?.confirmed.get(tap.jobId);
    if (!jobs || !tap.arrived || !isVoid(tap, job)) return undefined;
    // A job can also be missing because its list is still being fetched.
    tap.seemedVoid = true;
    tap.isVoid ||= Boolean(job) && tookEffect(model.outcomeOf(tap));
    return undefined;
  }

  function watchNotice(debt, { id, jobs }) {
    check(membersSinceRestore, 'she was told of a restore that never was', id);
    for (const { now: terms } of jobs)
      check(!terms || model.hasReached(terms), 'a restore’s notice invented a job', terms);
    if (debt && id !== debt.earlierNotice) debt.named ??= jobs.map(({ jobId }) => jobId);
  }

  return {
    hasHappened: () => Boolean(membersSinceRestore),
    /** The server keeps a week of her feed. After that it cannot tell a lost cursor from an old one. */
    onFeedExpired: () => (feedExpiredAt = now()),
    /** A phone reports only to the companies that she still works for. */
    onRevoke: (userId, companyId) => membersSinceRestore?.delete(userId + companyId),
    mayGoUnnoticed: (phone, time) => feedExpiredAt >= time || phone.hadFullDisk,

    onScreen(phone, user, screen) {
      const key = phone.name + user.id;
      views.set(key, { phone, userId: user.id, screen });
      for (const tap of answers.taps)
        if (tap.phoneName === phone.name && tap.userId === user.id) watchTap(tap, screen);
      if (screen.restore) watchNotice(debts.get(key), screen.restore);
    },

    /** A phone knew more than the backup if it had seen a job that was changed after it. */
    onRestore(backedUpAt) {
      membersSinceRestore = model.members();
      debts.clear();
      for (const [key, { phone, userId, screen }] of views) {
        const jobs = Object.values(screen.lists).flatMap((it) => [...it.jobs.confirmed.values()]);
        const lost = jobs.filter(({ updatedAt }) => Date.parse(updatedAt) > backedUpAt + 5);
        if (lost.length > 0)
          debts.set(key, { phone, userId, lost, backedUpAt, earlierNotice: screen.restore?.id });
      }
    },

    /** Once every worker has been back on each of her phones. */
    async judge({ offices }) {
      for (const { phone, userId, lost, backedUpAt, named } of debts.values()) {
        if (feedExpiredAt >= backedUpAt || phone.hadFullDisk) continue;
        const detail = { phone: phone.name, lost, named };
        if (!check(named, 'she was not told of a restore', detail)) continue;
        for (const office of offices.filter(({ id }) => membersSinceRestore.has(userId + id))) {
          const rows = await office.get('/office/attention');
          const isTold = rows.some((row) => row.cause === 'restored' && row.userId === userId);
          check(isTold, 'the office was not told of a restore', detail);
        }
      }
    },
  };
}
