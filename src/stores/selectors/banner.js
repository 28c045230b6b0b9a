import { hasTakenEffect, isStuck, isUnsent } from '../../services/sync/outbox/items.js';
import { noticesOf } from './notices.js';

const hasStopped = ({ uploadState }) => uploadState === 'failed' || uploadState === 'parked';

/** What the banner says of a snapshot of the store. A write that the office's copy shows is not queued. */
export function bannerOf(state) {
  const { items, photos, lists, problem, lastSyncAt } = state;
  const writes = items.filter((item) => isUnsent(item) && !hasTakenEffect(item, lists));
  const uploads = photos.filter((photo) => !hasStopped(photo));
  const stalled = photos.length - uploads.length;
  // While the server is out of reach, nothing gets through.
  const stuck = problem
    ? 0
    : writes.filter(isStuck).length + uploads.filter((it) => it.isStuck).length;
  const queued = writes.length + uploads.length - stuck;
  const notices = noticesOf(state).length;
  const look =
    (problem && 'cutOff') ||
    (stuck + stalled + notices > 0 && 'attention') ||
    (queued > 0 && 'sending') ||
    'idle';
  const opens = notices > 0 && stuck + queued + stalled === 0 ? 'Notices' : 'Outbox';
  return { look, problem, stuck, queued, stalled, notices, lastSyncAt, opens };
}

const SLOW_AFTER_MS = 1500;

/** Gives a listener for the store, which calls `onAllSent` when a queue that she has had time to notice was sent. */
export function followBacklog(now, onAllSent) {
  let backlog;
  return ({ items, photos, deliveredCount }) => {
    const size = items.length + photos.length;
    if (size === (backlog?.size ?? 0)) return;
    // The last of it may have gone by Undo, Discard or "Got it" instead.
    const wasSent = size === 0 && deliveredCount > backlog.deliveredCount;
    if (wasSent && now() - backlog.since > SLOW_AFTER_MS) onAllSent();
    backlog = size > 0 ? { since: backlog?.since ?? now(), size, deliveredCount } : undefined;
  };
}
