import { blockForm } from '../../../../../rules/unavailability.js';
import { adding, removing, succeeded } from './shared.js';

const BLOCKS = { collection: 'blockedDays', path: '/unavailability' };

/** Blocking a day again replaces the block, which is how a reason is added. */
export const block = {
  ...adding({ ...BLOCKS, form: blockForm, text: 'reason' }),
  isRepeat: (shown, { reason }) => Boolean(shown) && (shown.reason ?? null) === (reason ?? null),
  replay: (_, payload) => payload,
  settle: (cached, outcome) => (succeeded(outcome) ? outcome.body : cached),
};

export const unblock = removing(BLOCKS);
