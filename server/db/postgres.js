import { PostgresAdapter, PostgresQueryCompiler, sql } from 'kysely';
import { memoized } from '../memoized.js';
import { openPool } from './postgresPool.js';
import { shareWakeUps } from './postgresWakeUps.js';
import { queriesOver } from './queries.js';

const CONNECTIONS = 10;
const READER_CONNECTIONS = 2;
const SCHEMA_LOCK = 7_001;
const ATTEMPTS = 4;
// A deadlock, or two transactions inserting one key: the next attempt sees the winner's row.
const LOST_RACE = new Set(['40P01', '23505']);

let statementCount = 0;
const statementName = memoized(() => `crew${statementCount++}`);

const queriesOn = (query) =>
  queriesOver(
    { Adapter: PostgresAdapter, Compiler: PostgresQueryCompiler },
    async ({ sql: text, parameters: values, hot }) => {
      const { rows, rowCount } = await query({ text, values, name: hot && statementName(text) });
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
    },
  );

// The database must give up too, or a transaction whose server is cut off would keep its locks.
const beginWithin = (timeoutMs) =>
  `BEGIN READ WRITE; SET LOCAL statement_timeout = ${Math.round(timeoutMs * 0.8)};
  SET LOCAL idle_in_transaction_session_timeout = ${timeoutMs}`;

/** Runs `work` between `begin` and a commit. Gives its result, and the names that it woke. */
async function transact(query, begin, work) {
  const begun = query(begin);
  begun.catch(() => {});
  let gate;
  let hasEnded = false;
  async function inside(statement) {
    // Reads go out with BEGIN, which saves a round trip. A change must never run without it.
    if (!statement.text.startsWith('select')) gate = begun;
    await gate;
    // After one branch of `work` has failed, another must not reach the connection's next borrower.
    if (hasEnded) throw new Error('The transaction has ended.');
    return query(statement);
  }

  const woken = new Set();
  const tx = Object.assign(queriesOn(inside), {
    wake: async (name) => void woken.add(name),
    /** Holds a name until the transaction ends. */
    lock(name, { shared } = {}) {
      const text = `select pg_advisory_xact_lock${shared ? '_shared' : ''}(hashtextextended($1, 0))`;
      return inside({ text, values: [name], name: statementName(text) });
    },
  });

  try {
    const result = await work(tx);
    await begun;
    hasEnded = true;
    const { command } = await query('COMMIT');
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
    return { result, woken };
  } catch (error) {
    hasEnded = true;
    await query('ROLLBACK').catch(() => {});
    await begun;
    throw error;
  }
}

/** Connections that only read. */
export function openPostgresReader({ databaseUrl, databaseTimeoutMs: timeoutMs }) {
  const pool = openPool({ databaseUrl, size: READER_CONNECTIONS, timeoutMs });
  return { read: queriesOn(pool.query), close: pool.close };
}

/** PostgreSQL, which several server processes can share. A write is one transaction. */
export function openPostgres({ databaseUrl, databaseTimeoutMs: timeoutMs }, onWake) {
  const pool = openPool({ databaseUrl, size: CONNECTIONS, timeoutMs });
  const wakeUps = shareWakeUps({ pool, databaseUrl, timeoutMs, onWake });
  const begin = beginWithin(timeoutMs);

  async function write(work, attempt = 1) {
    try {
      const { result, woken } = await pool.borrow((query) => transact(query, begin, work));
      woken.forEach(wakeUps.wake);
      return result;
    } catch (error) {
      if (!LOST_RACE.has(error.code) || attempt === ATTEMPTS) throw error;
      return write(work, attempt + 1);
    }
  }

  /** A write that may take as long as it needs, in one process at a time. */
  async function changeSchema(work) {
    // A database that is silent from the start is still reported in time.
    await pool.query('select 1');
    const unhurried = openPool({ databaseUrl, size: 1, timeoutMs: 0 });
    const locked = async (tx) => {
      await sql`select pg_advisory_xact_lock(${sql.lit(SCHEMA_LOCK)})`.execute(tx);
      return work(tx);
    };
    await unhurried.borrow((query) => transact(query, 'BEGIN', locked)).finally(unhurried.close);
  }

  return {
    read: queriesOn(pool.query),
    write,
    changeSchema,
    serialType: 'bigserial',
    close: () => wakeUps.close().then(pool.close),
  };
}
