import { setTimeout as sleep } from 'node:timers/promises';
import { PostgresAdapter, PostgresQueryCompiler, sql } from 'kysely';
import pg from 'pg';
import { queriesOver } from './queries.js';

const WAKE_CHANNEL = 'crew_wake';
const SCHEMA_LOCK = 7_001;
const ATTEMPTS = 4;
// A deadlock, or two transactions inserting one key: the next attempt sees the winner's row.
const LOST_RACE = new Set(['40P01', '23505']);

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map();
function statementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `crew${statementNames.size}`);
  return statementNames.get(text);
}

const asJson = {
  quoted: (value) => sql`coalesce(to_json(${value}), 'null')`,
  finished: (text) => text,
};

/** Queries that are made without waiting for one another leave in one packet, and run in order. */
function pipelined(client) {
  const { stream } = client.connection;
  return {
    query(...query) {
      stream.cork();
      process.nextTick(() => stream.uncork());
      return client.query(...query);
    },
  };
}

const queriesOn = (client) =>
  queriesOver(
    { Adapter: PostgresAdapter, Compiler: PostgresQueryCompiler, asJson },
    async ({ sql: text, parameters: values, hot }) => {
      const { rows, rowCount } = await client.query({
        text,
        values,
        name: hot && statementName(text),
      });
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
    },
  );

/** Hears every process's wake-ups. After a lost connection it wakes everyone, in case it missed one. */
async function listen(settings, onWake) {
  let client;
  let closed = false;
  async function connect() {
    client = new pg.Client(settings);
    client.on('error', () => {});
    client.on('notification', ({ payload }) => onWake(payload));
    client.once('end', reconnect);
    await client.connect();
    await client.query(`LISTEN ${WAKE_CHANNEL}`);
  }
  async function reconnect() {
    await sleep(500, undefined, { ref: false });
    if (!closed) connect().then(onWake, () => {});
  }
  const stop = () => {
    closed = true;
    return client.end();
  };
  await connect().catch(async (error) => {
    await stop();
    throw error;
  });
  return stop;
}

/** PostgreSQL, which several server processes can share. A write is one transaction. */
export async function openPostgres(connectionString, onWake) {
  const settings = { connectionString, types, keepAlive: true, connectionTimeoutMillis: 10_000 };
  const stopListening = await listen(settings, onWake);
  const pool = new pg.Pool({ ...settings, pipeline: true });
  // A broken connection fails its own query, and the pool replaces it.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', () => {});
    client.pipe = pipelined(client);
    client.tx = Object.assign(queriesOn(client.pipe), {
      wake: (userId) => client.query('SELECT pg_notify($1, $2)', [WAKE_CHANNEL, userId]),
      /** Holds a name until the transaction ends. */
      lock(name, { shared } = {}) {
        const text = `SELECT pg_advisory_xact_lock${shared ? '_shared' : ''}(hashtextextended($1, 0))`;
        return client.pipe.query({ text, values: [name], name: statementName(text) });
      },
    });
  });

  async function write(work, attempt = 1) {
    const client = await pool.connect();
    try {
      // If BEGIN fails the connection is cut, so that nothing sent after it can run on its own.
      client.pipe.query('BEGIN').catch(() => client.connection.stream.destroy());
      const result = await work(client.tx);
      const { command } = await client.query('COMMIT');
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
      client.release();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').then(
        () => client.release(),
        (broken) => client.release(broken),
      );
      if (!LOST_RACE.has(error.code) || attempt === ATTEMPTS) throw error;
      return write(work, attempt + 1);
    }
  }

  return {
    read: queriesOn(pool),
    write,
    serialType: 'bigserial',
    lockSchema: (tx) => sql`select pg_advisory_xact_lock(${sql.lit(SCHEMA_LOCK)})`.execute(tx),
    close: () => Promise.all([stopListening(), pool.end()]),
  };
}
