import { MESSAGE_BYTES, positionOf } from '../../../../rules/feed.js';
import { readChanges } from '../../api/changes.js';
import { Fault } from '../../api/client.js';
import { createRetryingTask } from '../../tasks/retryingTask.js';
import { createMessageSize } from '../messageSize.js';

const endsMidList = ({ parts = [] }) => parts.some(({ until }) => until);
export const hasMoreChanges = (reply) => reply.cursor < positionOf(reply.head);

/** The office is told that her phone has an offer or a notice only once these lists are whole. */
const isAnswerList = ({ collection }) => collection === 'jobs' || collection === 'notices';

/**
 * Reads her change feed, one request at a time: until the cache has caught up, and then as a long
 * poll while `listen` is on. Its request is also how the phone learns that the server is in reach.
 */
export function createFeed({
  connection,
  clock,
  cursor,
  cache,
  hasWrites,
  isSenderWaiting,
  afterWrites,
  storeReply,
  onTried,
  onBug,
}) {
  const size = createMessageSize(clock);
  let isListening = false;
  let isBehind = false;
  let wantsDigests = false;
  let heldPoll;
  let checks = [];
  let rest;
  let isStopped = false;

  function nextRequest(isCheck) {
    // Her answers wait for this reply, so it is kept short.
    const isProbe = !connection.isReachable() && hasWrites();
    const fill = isProbe ? [] : cache.toFill();
    const request = {
      ...(cache.memberships() ? cursor.current() : cursor.withoutLists()),
      fill,
      isStored: Boolean(cache.memberships()) && !cache.toFill().some(isAnswerList),
      bytes: isProbe ? MESSAGE_BYTES.least : size.bytes(),
      wantsDigests: !isProbe && fill.length === 0 && (wantsDigests || cursor.isComparisonDue()),
    };
    const isUrgent = isCheck || isBehind || fill.length > 0 || request.wantsDigests;
    return { ...request, isProbe, hold: isListening && connection.isReachable() && !isUrgent };
  }

  async function exchange(asked, controller) {
    const request = readChanges(asked);
    const { status, body, serverTime } = await size.learningFrom(
      () => connection.request(request, controller),
      {
        holdMs: request.holdMs,
        wasFull: (it) => !asked.isProbe && (hasMoreChanges(it.body) || endsMidList(it.body)),
      },
    );
    heldPoll = undefined;
    if (status !== 200) throw new Fault('feed refused', { status });
    await storeReply({ ...body, serverTime }, asked);
    isBehind = hasMoreChanges(body);
    if (asked.wantsDigests) wantsDigests = false;
  }

  const hasMoreToFetch = () => isBehind || wantsDigests || cache.toFill().length > 0;
  const isNeeded = () => isListening || checks.length > 0 || hasMoreToFetch() || isSenderWaiting();

  /** Less urgent traffic waits until the feed has nothing more to fetch, or has failed. */
  function awaitRest() {
    if (rest) return;
    rest = {};
    rest.reached = new Promise((resolve) => {
      rest.reach = () => resolve((rest = undefined));
    });
  }

  async function readOnce() {
    if (checks.length === 0) await afterWrites();
    if (!isNeeded()) return;
    const answering = checks;
    checks = [];
    const asked = nextRequest(answering.length > 0);
    if (!asked.hold) awaitRest();
    const controller = new AbortController();
    const exchanged = exchange(asked, controller);
    const failure = exchanged.catch((error) => error);
    if (asked.hold) heldPoll = controller;

    const error = await failure;
    const didWork = !error;
    heldPoll = undefined;
    if (!didWork || !hasMoreToFetch()) rest?.reach();
    if (controller.signal.aborted) checks.push(...answering);
    else {
      if (didWork || error instanceof Fault) connection.noteFeed(error);
      onTried();
      answering.forEach((answer) => answer(didWork));
      await exchanged;
    }
    if (isNeeded()) task.run();
  }

  const task = createRetryingTask(clock, readOnce, onBug);

  function ask(start) {
    if (isStopped) return Promise.resolve(false);
    heldPoll?.abort();
    start();
    return new Promise((answer) => checks.push(answer));
  }

  return {
    /** Asks the server now, and tells whether it answered. `compare` also checks each list's checksum. */
    check({ compare } = {}) {
      wantsDigests ||= Boolean(compare);
      return ask(task.runNow);
    },

    /** As `check`, for when another request has failed. It keeps to the back-off and to `Retry-After`. */
    recheck: async () => !task.isPaused() && ask(task.run),

    /** The connection is in doubt. A held poll proves nothing, so it makes way for a short request. */
    probe() {
      heldPoll?.abort();
      if (!task.idle()) task.run();
    },

    listen(on) {
      isListening = on;
      if (!on) heldPoll?.abort();
    },

    catchingUp: () => rest?.reached,
    /** While the feed is being read, a promise of its end. A poll never ends, so it does not count. */
    busy: () => (isListening ? undefined : task.idle()),

    stop() {
      task.stop();
      checks.forEach((answer) => answer(false));
      isStopped = true;
    },
  };
}
