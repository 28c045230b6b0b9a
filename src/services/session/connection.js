import { isRetryable } from '../../../rules/protocol.js';
import { Fault, retryAfterOf } from '../api/client.js';
import { Stopped } from '../tasks/lock.js';

/** One session's requests, and what they have shown about the connection. */
export function createLink({ call, session, onChange, onUnauthenticated }) {
  const inFlight = new Set();
  let closed = false;
  let hint = true;
  const link = { offline: false, proven: false };

  function learn(reachable) {
    link.proven = reachable;
    if (link.offline === !reachable) return;
    link.offline = !reachable;
    onChange();
  }

  const abortAll = () => inFlight.forEach((request) => request.abort());

  /** Gives a reply that settles something, and throws on anything else. */
  async function exchange(send, request = new AbortController()) {
    if (closed) throw new Stopped();
    inFlight.add(request);
    const hintBefore = hint;
    const reply = await send({ token: session.token, signal: request.signal })
      .catch((error) => {
        if (!request.signal.aborted && error instanceof Fault) learn(false);
        throw error;
      })
      .finally(() => inFlight.delete(request));
    if (closed) throw new Stopped();
    // A reply that was already on its way does not disprove the news that the signal has gone.
    if (hint || !hintBefore) learn(true);
    const { status, headers } = reply;
    if (isRetryable(status))
      throw new Fault('server fault', { status, retryAfterMs: retryAfterOf(headers) });
    if (status !== 401) return reply;
    onUnauthenticated();
    throw new Stopped();
  }

  return Object.assign(link, {
    exchange,
    request: (request, controller) => exchange((own) => call({ ...request, ...own }), controller),
    /** The system's word is a hint, which any reply overrules. Tells whether it is news. */
    hintOnline(online) {
      if (online === hint) return false;
      hint = online;
      if (!online) learn(false);
      else {
        // What is still out was sent over the old connection, and would only run out its timer.
        abortAll();
        link.proven = true;
      }
      return true;
    },
    close() {
      closed = true;
      abortAll();
    },
  });
}
