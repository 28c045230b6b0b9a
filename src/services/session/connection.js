import { isRetryable } from '../../../rules/protocol.js';
import { Fault, retryAfterOf } from '../api/client.js';
import { Stopped } from '../tasks/lock.js';

const TOO_OLD = 426;

function problemOf({ status, replyStatus }) {
  if (status === TOO_OLD) return 'appTooOld';
  return replyStatus ? 'noServer' : 'noReply';
}

/**
 * One session's requests, and what they have shown, kept in `store`. `reachable` holds from a reply
 * of our own server until anything puts that in doubt. `problem` is what she is told while the feed
 * fails: `noSignal`, `noReply`, `noServer` or `appTooOld`.
 */
export function createConnection({ call, token, store, onUnauthenticated }) {
  const inFlight = new Set();
  let closed = false;
  let systemSaysOnline = true;

  function learn(news) {
    const state = store.getState();
    if (Object.keys(news).some((name) => news[name] !== state[name])) store.setState(news);
  }

  const abortAll = () => inFlight.forEach((request) => request.abort());

  /** Gives a reply that settles something, and throws on anything else. */
  async function exchange(send, request = new AbortController()) {
    if (closed) throw new Stopped();
    inFlight.add(request);
    const saidOnlineBefore = systemSaysOnline;
    const reply = await send({ token, signal: request.signal })
      .catch((error) => {
        if (!request.signal.aborted && error instanceof Fault && !error.replyStatus)
          learn({ reachable: false });
        throw error;
      })
      .finally(() => inFlight.delete(request));
    if (closed) throw new Stopped();
    const { status, headers } = reply;
    if (status === TOO_OLD) {
      learn({ reachable: false });
      throw new Fault('app too old', { status });
    }
    // A reply that was already on its way does not disprove the news that the signal has gone.
    if (systemSaysOnline || !saidOnlineBefore) learn({ reachable: true });
    if (isRetryable(status))
      throw new Fault('server fault', { status, retryAfterMs: retryAfterOf(headers) });
    if (status !== 401) return reply;
    onUnauthenticated();
    throw new Stopped();
  }

  return {
    exchange,
    request: (request, controller) => exchange((own) => call({ ...request, ...own }), controller),
    isReachable: () => store.getState().reachable,
    isWorking: () => store.getState().reachable && !store.getState().problem,
    doubt: () => learn({ reachable: false }),

    /** Only the feed speaks for the link as a whole: any other request can fail for a cause of its own. */
    noteFeed(fault) {
      if (fault && !fault.status) learn({ reachable: false });
      const hasSignal = systemSaysOnline || store.getState().reachable;
      learn({ problem: hasSignal ? fault && problemOf(fault) : 'noSignal' });
    },

    /** The system's word that the phone is online proves nothing. Tells whether the word is news. */
    hintOnline(online) {
      if (online === systemSaysOnline) return false;
      systemSaysOnline = online;
      // What is still out was sent over the old connection, and would only run out its timer.
      if (online) abortAll();
      else learn({ problem: 'noSignal', reachable: false });
      return true;
    },
    close() {
      closed = true;
      abortAll();
    },
  };
}
