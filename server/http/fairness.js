// What keeps one caller from taking the server away from the others.
import pLimit from 'p-limit';
import { Refusal } from './refusal.js';

// A phone has about six calls open, and a browser may ask for all of a job's thumbnails at once.
export const IN_FLIGHT_MAX = { calls: 40, pictures: 250 };

/**
 * Gives `inTurn(caller, work)`, which runs up to `slots` pieces of work at once. Each user or office
 * has one piece in the queue at a time, so however much it sends, the others wait for only one.
 */
export function fairQueue(slots) {
  const shared = pLimit(slots);
  const queues = new Map();
  return ({ userId, companyId }, work) => {
    const caller = userId ?? companyId;
    const own = queues.get(caller) ?? { limit: pLimit(1), size: 0 };
    queues.set(caller, own);
    own.size += 1;
    return own.limit(shared, work).finally(() => (own.size -= 1) || queues.delete(caller));
  };
}

/** Refuses a user's request while too many of hers are unanswered. It runs after the route's guard. */
export function limitInFlight(app) {
  const inFlight = new Map();
  app.addHook('preParsing', async (request, reply) => {
    if (!request.caller?.userId) return;
    const kind = request.routeOptions.config.isPicture ? 'pictures' : 'calls';
    const key = `${kind} ${request.caller.userId}`;
    const open = inFlight.get(key) ?? new Set();
    // No `close` comes for a request whose connection ended before this hook, or before its turn.
    for (const other of open) if (other.socket.destroyed) open.delete(other);
    if (open.size >= IN_FLIGHT_MAX[kind]) {
      reply.header('retry-after', 1);
      throw new Refusal('too_many_requests');
    }
    inFlight.set(key, open.add(request));
    reply.raw.once('close', () => open.delete(request));
  });
}
