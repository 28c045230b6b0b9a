import { positionOf } from '../../rules/feed.js';

const isAboutRecord = ({ path, status, answer }) =>
  path !== '/restore-reports' && (status < 300 || status === 409 || answer.code === 'note_locked');

/** The feed must have the last word on a write's record, so it names it to her even if nothing changed. */
export function watchOutcomes(check) {
  const answered = new Set();

  return {
    /** `feedRows` are those that her feed gained with the request. */
    onArrival(arrival, feedRows) {
      const { id, path, body, cursor } = arrival;
      // A repeated write gets its first position, but a repeated upload gets a new one.
      if (!isAboutRecord(arrival) || (answered.has(id) && path !== '/photos')) return;
      answered.add(id);
      const recordId = path.split('/')[2] ?? body.id;
      const isNamed = feedRows.some(
        (row) => row.recordId === recordId && row.position <= positionOf(cursor),
      );
      check(isNamed, 'the feed did not name her write’s record', arrival);
    },
  };
}
