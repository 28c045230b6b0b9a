import { MESSAGE_BYTES, writeFill } from '../../../rules/feed.js';
import { POLL_HOLD_MS } from '../../../rules/protocol.js';

/**
 * What changed after the phone's cursor, and the next part of the lists in `fill`. `isStored` tells the
 * office that all up to the cursor is on this phone.
 */
export const readChanges = ({
  position,
  stamp,
  ahead,
  fill,
  bytes,
  wantsDigests,
  hold,
  isStored,
}) => ({
  path: '/me/changes',
  query: {
    records: 1,
    after: position,
    stamp,
    check: ahead.join() || undefined,
    fill: writeFill(fill) || undefined,
    size: bytes < MESSAGE_BYTES.most ? bytes : undefined,
    digests: wantsDigests ? 1 : undefined,
    stored: isStored ? 1 : undefined,
    wait: hold ? undefined : 0,
  },
  holdMs: hold ? POLL_HOLD_MS : 0,
  // A reply holds at least one whole record, and a long ticket can be too large for any timeout.
  whileMoving: bytes === MESSAGE_BYTES.least,
});
