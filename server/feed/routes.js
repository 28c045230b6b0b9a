import { CHECKED_CURSORS_MAX, cursorOf, MESSAGE_BYTES, readFill } from '../../rules/feed.js';
import { form, matching, wholeNumber } from '../../rules/fields.js';
import { POLL_HOLD_MS } from '../../rules/protocol.js';
import { bearer, JSON_TYPE } from '../http/routes.js';
import { anything, boolean, integer, list, maybe, record, string } from '../http/shapes.js';
import { confirmSession } from '../resources/accounts/sessions.js';
import { ZLIB_OPTIONS } from './budget.js';
import { FEED_JSON } from './feed.js';
import { newestMessages } from './messages.js';
import { confirmDelivery } from '../sync/delivery.js';
import { feedEndOf, judgeCursor } from '../sync/positions.js';

// Each byte of a change delays it on a slow link.
const COMPRESSED_FROM_BYTES = 200;

const CURSOR = String.raw`\d{1,15}\.\w{0,16}`;
const CURSORS = new RegExp(`^(${CURSOR}(,${CURSOR}){0,${CHECKED_CURSORS_MAX - 1}})?$`);

const feedQuery = form({
  after: wholeNumber(0, 1e15),
  wait: wholeNumber(0, POLL_HOLD_MS / 1000),
  records: wholeNumber(0, 1),
  stamp: matching(/^\w{0,16}$/, 'the stamp that came with the cursor'),
  check: matching(CURSORS, `up to ${CHECKED_CURSORS_MAX} cursors, with commas between`),
  fill: matching(/^[\w:,~!/-]{0,8000}$/, 'lists, as in company:jobs,notes~key'),
  size: wholeNumber(MESSAGE_BYTES.least, MESSAGE_BYTES.most),
  digests: wholeNumber(0, 1),
  stored: wholeNumber(0, 1),
});

const aboutList = { companyId: string, collection: string };

const feedShape = record({
  cursor: integer,
  stamp: string,
  head: string,
  from: string,
  reset: boolean,
  restored: boolean,
  memberships: list(anything),
  digests: anything,
  messages: list(
    record({ kind: string, ...aboutList, title: maybe(string), day: string, recordId: string }),
  ),
  changes: list(record({ ...aboutList, records: list(anything), gone: list(string) })),
  days: list(record({ companyId: string, day: string })),
  stale: list(record(aboutList)),
  parts: list(
    record({
      ...aboutList,
      after: string,
      until: string,
      urlStart: string,
      columns: anything,
    }),
  ),
});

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

// `afterNews(end)` gives the end of her feed, after holding the request if she is already there.
async function withoutRecords({ database, userId, query: { after } }, end, afterNews) {
  if (after == null) return { cursor: end.position, messages: [] };
  const { position } = await afterNews(end);
  return {
    cursor: position,
    messages: await newestMessages(database.read, { userId, after, until: position }),
  };
}

/** Each list once, however often it was named. */
const listsToFill = (fill) => [
  ...new Map(
    (fill ? readFill(fill) : []).map((it) => [`${it.companyId} ${it.collection}`, it]),
  ).values(),
];

async function withRecords({ database, userId, query, request, reply }, end, afterNews) {
  const { after: position, stamp = '' } = query;
  const cursors = [
    ...(position == null ? [] : [cursorOf(position, stamp)]),
    ...(query.check?.match(/[^,]+/g) ?? []),
  ];
  const verdicts = await Promise.all(
    cursors.map((it) => judgeCursor(database.read, userId, end, it)),
  );
  const isKnown = position != null && verdicts.every((verdict) => verdict === 'known');
  if (isKnown && query.stored) await confirmDelivery(database, { userId, position });

  const fill = listsToFill(query.fill);
  const withDigests = Boolean(query.digests);
  const json = await request.read(FEED_JSON, {
    userId,
    end: isKnown && fill.length === 0 && !withDigests ? await afterNews(end) : end,
    now: request.server.now(),
    cursor: isKnown ? { position, stamp } : undefined,
    isRestored: verdicts.includes('lost'),
    fill,
    size: query.size ?? MESSAGE_BYTES.most,
    withDigests,
  });
  return reply.type(JSON_TYPE).send(json);
}

export const changesRoute = {
  method: 'GET',
  path: '/me/changes',
  summary: 'Wait for changes after a cursor, and with `records=1` get the changed records too',
  query: feedQuery,
  reply: feedShape,
  compress: { threshold: COMPRESSED_FROM_BYTES, zlibOptions: ZLIB_OPTIONS },
  unmanaged: true,
  async handle(context) {
    const { database, userId, query, request, reply } = context;
    const holdMs = query.wait == null ? POLL_HOLD_MS : query.wait * 1000;
    // Listening starts before the first look, so a commit between the two still wakes her.
    const news = waitForNews(database.wakeUps, userId, reply.raw, holdMs);
    const currentEnd = () => feedEndOf(database.read, userId);
    async function afterNews(end) {
      if (end.position !== query.after || holdMs === 0) return end;
      await news.ended;
      const [newEnd] = await Promise.all([
        currentEnd(),
        confirmSession(database.read, bearer(request)),
      ]);
      return newEnd;
    }
    try {
      const answer = query.records ? withRecords : withoutRecords;
      return await answer(context, await currentEnd(), afterNews);
    } finally {
      news.end();
    }
  },
};
