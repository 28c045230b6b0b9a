import { setTimeout as sleep } from 'node:timers/promises';
import { logFault } from './plumbing.js';
import { Refusal } from './refusal.js';
import { record, string } from './shapes.js';

// A load balancer soon stops waiting.
const ANSWER_WITHIN_MS = 3000;

const tooSlow = () =>
  sleep(ANSWER_WITHIN_MS, undefined, { ref: false }).then(() => {
    throw new Error(`No answer in ${ANSWER_WITHIN_MS} ms`);
  });

/** `checks` maps each part of the server to a function that tries it. A 503 names those that fail. */
export function healthRoute(checks) {
  // Requests that arrive together share each check, so they cannot use up the connections.
  const running = {};

  async function failureOf(name, request) {
    running[name] ??= checks[name]().finally(() => delete running[name]);
    try {
      await Promise.race([running[name], tooSlow()]);
      return [];
    } catch (error) {
      logFault(request, { message: `${name}: ${error.message}`, code: error.code });
      return [name];
    }
  }

  return {
    method: 'GET',
    path: '/health',
    summary:
      'Answers 200 while the server can do its work, or 503 with the parts that are `failing`',
    reply: record({ status: string }),
    unmanaged: true,
    async handle({ request }) {
      const failures = await Promise.all(Object.keys(checks).map((it) => failureOf(it, request)));
      const failing = failures.flat();
      if (failing.length > 0) throw new Refusal('unavailable', { failing });
      return { status: 'ok' };
    },
  };
}
