import { CHECKED_MARKS_MAX, markOf, positionOf } from '../../../../rules/feed.js';

const DAY_MS = 86_400_000;

/**
 * How far the phone has read her feed. `marks` are later moments from which it already holds
 * something: an outcome, or records. The server checks them too, which is how a restore that lost
 * them comes to light.
 */
export function createCursor(record, clock) {
  let state = { marks: [] };

  async function change(changes) {
    const next = { ...state, ...changes };
    if (JSON.stringify(next) === JSON.stringify(state)) return;
    await record.saveOrRemove({ ...next, savedAt: clock.now() });
    state = next;
  }

  const isComparisonDue = () => Math.abs(clock.now() - state.comparedAt) >= DAY_MS;
  const isAhead = (mark) => positionOf(mark) > (state.cursor ?? 0);

  return {
    /** Gives the time at which the cursor last moved. */
    async load() {
      const { savedAt, ...stored } = (await record.load()) ?? {};
      state = { marks: [], ...stored };
      return savedAt;
    },
    current: () => state,
    isAhead,
    isComparisonDue,

    /** To be stored before anything that one reply told at these marks. Its last vouches for the others. */
    note(learnt) {
      const last = learnt
        .filter(isAhead)
        .sort((a, b) => positionOf(a) - positionOf(b))
        .slice(-1);
      const marks = [...new Set([...state.marks, ...last])];
      marks.splice(CHECKED_MARKS_MAX / 2, Math.max(marks.length - CHECKED_MARKS_MAX, 0));
      return change({ marks });
    },

    /** To be stored before a reset's records, which the old cursor cannot vouch for even if a restore revives it. */
    forget: () => change({ cursor: undefined, stamp: undefined }),

    /** To be stored after the reply's records. `asked` is what the request held. */
    advance({ cursor, stamp, reset }, asked) {
      const isSettled = (mark) =>
        mark === markOf(cursor, stamp) ||
        (asked.marks.includes(mark) && (reset || positionOf(mark) <= cursor));
      return change({
        cursor,
        stamp,
        marks: state.marks.filter((mark) => !isSettled(mark)),
        ...((reset || (asked.wantsDigests && isComparisonDue())) && { comparedAt: clock.now() }),
      });
    },
  };
}
