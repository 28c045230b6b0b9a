// How the processes that share a PostgreSQL tell one another whom their commits woke.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { openPool } from './postgresPool.js';

const CHANNEL = 'crew_wake';
const GATHER_MS = 10;
const RETRY_MS = 500;

/**
 * Sends names after their commit, many in one statement. A NOTIFY inside each transaction would
 * make PostgreSQL commit them one at a time.
 */
function openSender(pool, senderId, closing) {
  const unsent = new Set();
  let sending;

  async function sendUnsent() {
    const names = [...unsent];
    unsent.clear();
    const payloads = names.map((name) => `${senderId} ${name}`);
    try {
      const text = 'select pg_notify($1, payload) from unnest($2::text[]) payload';
      await pool.query({ text, values: [CHANNEL, payloads] });
    } catch {
      if (closing.aborted) return;
      names.forEach((name) => unsent.add(name));
      await sleep(RETRY_MS);
    }
  }

  async function keepSending() {
    while (unsent.size > 0) await sleep(GATHER_MS).then(sendUnsent);
    sending = undefined;
  }

  return {
    send(name) {
      unsent.add(name);
      sending ??= keepSending();
    },
    flush: () => sending,
  };
}

/**
 * Listens until `closing`, on a connection of its own. Each time that it connects it wakes
 * everyone, in case it missed a name.
 */
async function keepListening({ databaseUrl, timeoutMs, closing, onPayload, onConnected }) {
  const pool = openPool({ databaseUrl, size: 1, timeoutMs });

  async function listen(query, client) {
    client.on('notification', ({ payload }) => onPayload(payload));
    await query(`LISTEN ${CHANNEL}`);
    onConnected();
    const ended = once(client, 'end', { signal: closing }).catch(() => {});
    // A connection that only listens cannot tell silence from no news, so it keeps asking.
    const asking = setInterval(() => query(`LISTEN ${CHANNEL}`).catch(() => {}), timeoutMs / 2);
    await ended;
    clearInterval(asking);
  }

  while (!closing.aborted) {
    await pool.borrow(listen).catch(() => {});
    await sleep(RETRY_MS, undefined, { signal: closing }).catch(() => {});
  }
  await pool.close();
}

/** `wake(name)` calls `onWake(name)` here at once, and soon after in every other process. */
export function shareWakeUps({ pool, databaseUrl, timeoutMs, onWake }) {
  const ownId = randomUUID();
  const closer = new AbortController();
  const sender = openSender(pool, ownId, closer.signal);
  const listening = keepListening({
    databaseUrl,
    timeoutMs,
    closing: closer.signal,
    onConnected: () => onWake(),
    onPayload(payload) {
      const [senderId, name] = payload.split(' ');
      if (senderId !== ownId) onWake(name);
    },
  });

  return {
    wake(name) {
      onWake(name);
      sender.send(name);
    },
    /** Sends what is left, so that an operator's command wakes phones before it exits. */
    async close() {
      closer.abort();
      await Promise.all([sender.flush(), listening]);
    },
  };
}
