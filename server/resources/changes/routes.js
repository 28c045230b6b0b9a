import { form, wholeNumber } from '../../../rules/fields.js';
import { POLL_HOLD_MS } from '../../../rules/protocol.js';
import { prepared } from '../../db/queries.js';
import { integer, list, maybe, record, string } from '../../http/shapes.js';

const NEWEST_MESSAGES = 20;

const cursorOf = prepared((db, by) =>
  db.selectFrom('users').select('changeCount').where('id', '=', by.userId),
);

const messagesBetween = prepared((db, by) =>
  db
    .selectFrom('changes')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'changes.userId')
        .onRef('memberships.companyId', '=', 'changes.companyId'),
    )
    .select(['kind', 'changes.companyId', 'title'])
    .where('changes.userId', '=', by.userId)
    .where('position', '>', by.after)
    .where('position', '<=', by.cursor)
    .where('state', '=', 'active')
    .orderBy('position', 'desc')
    .limit(NEWEST_MESSAGES),
);

/** Resolves when she is woken, the hold runs out, or the phone hangs up. */
function waitForNews(wakeUps, userId, response, holdMs) {
  const wait = {};
  wait.ended = new Promise((resolve) => {
    wait.end = () => {
      clearTimeout(timer);
      wakeUps.off(userId, wait.end);
      resolve();
    };
    const timer = setTimeout(wait.end, holdMs);
    wakeUps.on(userId, wait.end);
    response.once('close', wait.end);
  });
  return wait;
}

export const user = [
  {
    method: 'GET',
    path: '/me/changes',
    summary: 'Wait for office changes after a cursor; without one, get the current cursor',
    query: form({ after: wholeNumber(0, 1e15), wait: wholeNumber(0, POLL_HOLD_MS / 1000) }),
    reply: record({
      cursor: integer,
      messages: list(record({ kind: string, companyId: string, title: maybe(string) })),
    }),
    unmanaged: true,
    async handle({ database, userId, query, reply }) {
      const currentCursor = async () => (await cursorOf(database.read, { userId }))[0].changeCount;
      const holdMs = query.wait == null ? POLL_HOLD_MS : query.wait * 1000;
      // Listening starts before the first look, so a commit between the two still wakes her.
      const news = waitForNews(database.wakeUps, userId, reply.raw, holdMs);
      try {
        let cursor = await currentCursor();
        if (cursor === query.after && holdMs > 0) cursor = await news.ended.then(currentCursor);
        const after = query.after ?? cursor;
        if (after >= cursor) return { cursor, messages: [] };
        const newest = await messagesBetween(database.read, { userId, after, cursor });
        return { cursor, messages: newest.reverse() };
      } finally {
        news.end();
      }
    },
  },
];
