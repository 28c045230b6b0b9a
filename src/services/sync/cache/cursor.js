import { CHECKED_CURSORS_MAX, cursorOf, positionOf } from '../../../../rules/feed.js';

const DAY_MS = 86_400_000;
const SYNC_TIME_STEP_MS = 60_000;

const decode = ({ cursor: position, marks: ahead = [], savedAt: syncedAt, ...rest } = {}) => ({
  ...rest,
  position,
  ahead,
  syncedAt,
});
const encode = ({ position, ahead, syncedAt, ...rest }) => ({
  ...rest,
  cursor: position,
  marks: ahead,
  savedAt: syncedAt,
});

/**
 * How far the phone has read her feed: a `position` and its `stamp`, given at `serverTime`. `ahead`
 * lists later cursors from which the phone already holds an outcome or records. The server checks
 * those too, and so notices a restore that lost them.
 */
export function createCursor(record, clock) {
  let state = decode();

  async function change(changes) {
    const next = { ...state, ...changes };
    if (JSON.stringify(next) === JSON.stringify(state)) return;
    await record.saveOrRemove(encode(next));
    state = next;
  }

  const isOlderThan = (time, ms) => Math.abs(clock.now() - time) >= ms;
  const isComparisonDue = () => isOlderThan(state.comparedAt, DAY_MS);
  const isAhead = (cursor) => positionOf(cursor) > (state.position ?? 0);

  return {
    load: async () => void (state = decode(await record.load())),
    current: () => state,
    isAhead,
    isComparisonDue,

    /** What to ask with when the lists are gone, as after a sign-out: the cursor is only to be checked. */
    withoutLists() {
      const { position, stamp, ahead } = state;
      const own = position === undefined ? [] : [cursorOf(position, stamp)];
      return { ahead: [...own, ...ahead].slice(-CHECKED_CURSORS_MAX) };
    },

    /** Call it before storing anything that one reply told at these cursors. Only the latest need be kept. */
    note(learnt) {
      const last = learnt
        .filter(isAhead)
        .sort((a, b) => positionOf(a) - positionOf(b))
        .slice(-1);
      const ahead = [...new Set([...state.ahead, ...last])];
      ahead.splice(CHECKED_CURSORS_MAX / 2, Math.max(ahead.length - CHECKED_CURSORS_MAX, 0));
      return change({ ahead });
    },

    /** Call it before storing a reset's records. A restore could make the old cursor valid again, but not for them. */
    forget: () => change({ position: undefined, stamp: undefined }),

    /** Call it after storing the reply's records. `asked` is what the request held. */
    advance({ cursor: position, stamp, reset, serverTime }, asked, { isCaughtUp }) {
      const isChecked = (cursor) =>
        cursor === cursorOf(position, stamp) ||
        (asked.ahead.includes(cursor) && (reset || positionOf(cursor) <= position));
      const wasCompared = reset || (asked.wantsDigests && isComparisonDue());
      const hasMoved = position !== state.position;
      const isTimeDue = hasMoved || isOlderThan(state.syncedAt ?? 0, SYNC_TIME_STEP_MS);
      return change({
        position,
        stamp,
        ahead: state.ahead.filter((cursor) => !isChecked(cursor)),
        ...(hasMoved && { serverTime }),
        ...(wasCompared && { comparedAt: clock.now() }),
        ...(isCaughtUp && isTimeDue && { syncedAt: clock.now() }),
      });
    },
  };
}
