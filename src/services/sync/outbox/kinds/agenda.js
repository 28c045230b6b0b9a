import { blockForm } from '../../../../../rules/unavailability.js';
import { blockDay, unblockDay } from '../../../api/unavailability.js';
import { removing, succeeded } from './shared.js';

const replaces = ['block', 'unblock'];

/** Blocking a day again replaces the block, which is how a reason is added. */
export const block = {
  collection: 'blockedDays',
  recordId: ({ id }) => id,
  request: blockDay,
  textForm: () => blockForm,
  replacesText: true,
  replaces,
  isRepeat: (shown, { reason }) => Boolean(shown) && (shown.reason ?? null) === (reason ?? null),
  replay: (_, write) => write,
  settle: (cached, outcome) => (succeeded(outcome) ? outcome.body : cached),
};

export const unblock = {
  ...removing({ collection: 'blockedDays', request: unblockDay }),
  replaces,
};
