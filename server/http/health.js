import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from './refusal.js';
import { record, string } from './shapes.js';

// A load balancer soon stops waiting.
const ANSWER_WITHIN_MS = 3000;

/** Probes that arrive together share one transaction, so they cannot use up the connections. */
export function healthRoute() {
  let probing;
  const probe = (database) =>
    database
      .write((db) => db.selectFrom('format').select('version').execute())
      .then(
        () => true,
        () => false,
      )
      .finally(() => (probing = undefined));

  return {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the database can be used, and 503 while it cannot',
    reply: record({ status: string }),
    unmanaged: true,
    async handle({ database }) {
      probing ??= probe(database);
      const isUsable = await Promise.race([
        probing,
        sleep(ANSWER_WITHIN_MS, false, { ref: false }),
      ]);
      if (!isUsable) throw new Refusal('unavailable');
      return { status: 'ok' };
    },
  };
}
