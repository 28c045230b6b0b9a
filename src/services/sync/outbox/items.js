// What can be said and done about an outbox item.
import { KINDS } from './kinds/index.js';

export const STUCK_AFTER = 3;

/** The kind of an item that only tells her that a company is gone. It is no write, and its name is stored. */
export const COMPANY_LOST = 'farewell';

export const isWaiting = (item) => !item.refusal;

/** The app queued it by itself, so it is neither listed nor counted, and she is not told of its refusal. */
export const isSilent = ({ kind }) => Boolean(KINDS[kind]?.isSilent);

/** What she queued, and the office has not acknowledged. */
export const isUnsent = (item) => isWaiting(item) && !isSilent(item);

/** Its payload, with the time of her tap. That is stored too, so every retry sends the same body. */
export const withTapTime = ({ payload, createdAt }) => ({
  ...payload,
  at: new Date(createdAt).toISOString(),
});

/** It left the phone, or may have, and no outcome of its own came back. */
export const mayHaveArrived = ({ handedOver, refusal }) =>
  refusal?.code === 'unreadable' || (Boolean(handedOver) && !refusal?.status);

/** The server's own copy, in `lists`, shows what the item was to do, whatever became of its reply. */
export function hasTakenEffect({ kind, companyId, payload }, lists) {
  const { collection, recordId, isShownBy } = KINDS[kind] ?? {};
  return Boolean(
    isShownBy?.(lists[companyId]?.[collection].confirmed.get(recordId(payload)), payload),
  );
}

export const canUndo = (item) => isWaiting(item) && !item.handedOver;

/** Refused for a cause that the office can remove, with nothing wrong in what she wrote. */
export const canSendAgain = (item) => item.refusal?.code === 'feature_disabled';

export const canEdit = (item) =>
  canUndo(item) || item.refusal?.status === 422 || canSendAgain(item);

/** It keeps failing while the server answers other requests, and so no longer holds up the queue. */
export const isStuck = (item) => isWaiting(item) && item.failures >= STUCK_AFTER;

/** Waiting, and neither stuck nor behind a stuck one. */
export const isInLine = (item) => isWaiting(item) && !isStuck(item) && !item.isBlocked;

export const isOfLostCompany = (item) => item.refusal?.code === 'membership_revoked';

export function isSameRecord(one, other) {
  const [a, b] = [KINDS[one.kind], KINDS[other.kind]];
  return (
    Boolean(a && b) &&
    one.companyId === other.companyId &&
    a.collection === b.collection &&
    a.recordId(one.payload) === b.recordId(other.payload)
  );
}
