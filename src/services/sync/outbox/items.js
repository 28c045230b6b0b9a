// What can be said and done about an outbox item.

export const isWaiting = (item) => !item.refusal;

/** It left the phone, or may have, and no outcome of its own came back. */
export const mayHaveArrived = ({ handedOver, refusal }) =>
  refusal?.code === 'unreadable' || (Boolean(handedOver) && !refusal?.status);

export const canUndo = (item) => isWaiting(item) && !item.handedOver;

export const canEdit = (item) => canUndo(item) || item.refusal?.status === 422;

const STUCK_AFTER = 3;
export const isStuck = (item) => isWaiting(item) && item.serverFaults >= STUCK_AFTER;

/** A notice that a company is gone. It was never a write. */
export const FAREWELL = 'farewell';
