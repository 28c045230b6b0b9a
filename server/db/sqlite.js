import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteQueryCompiler } from 'kysely';
import { queriesOver } from './queries.js';

const CACHED_STATEMENTS = 500;
// Every commit empties the readers' caches, so only the writer's is worth much memory.
const CACHE_KIB = { writer: 48_000, reader: 8000 };
const BUSY_RETRY_MS = 2;
const LOG_KEPT_BYTES = 64 * 1024 * 1024;

class Compiler extends SqliteQueryCompiler {
  // There is one writer at a time, so `FOR UPDATE` and `FOR SHARE` have nothing to lock.
  visitSelectModifier(node) {
    if (!['ForUpdate', 'ForShare'].includes(node.modifier)) super.visitSelectModifier(node);
  }
}

const DIALECT = { Adapter: SqliteAdapter, Compiler };

function connect(file, { writes } = {}) {
  const handle = new Database(file);
  handle.pragma(`cache_size = -${writes ? CACHE_KIB.writer : CACHE_KIB.reader}`);
  // Sorts would otherwise go through temporary files.
  handle.pragma('temp_store = MEMORY');
  const statements = new Map();
  function statement(text) {
    if (!statements.has(text)) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      statements.set(text, handle.prepare(text));
    }
    return statements.get(text);
  }
  const queries = queriesOver(DIALECT, ({ sql: text, parameters }) => {
    // After a full disk has rolled a transaction back, what is left of it must not run on its own.
    if (writes && !handle.inTransaction) throw new Error('The transaction has ended.');
    const query = statement(text);
    if (query.reader) return { rows: query.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(query.run(parameters).changes) };
  });
  return { handle, queries, run: (text) => statement(text).run() };
}

/** A connection that only reads, and so never sees an uncommitted row. */
export function openSqliteReader(file) {
  const { handle, queries } = connect(file);
  handle.pragma('query_only = ON');
  return { read: queries, close: async () => void handle.close() };
}

/**
 * SQLite with group commit: the writes that arrive together share one fsync, and none resolves
 * before that COMMIT returns. A write must wait on nothing but its own queries.
 */
export function openSqlite(file, timeoutMs, onWake) {
  const writer = connect(file, { writes: true });
  writer.handle.pragma('journal_mode = WAL');
  // A reopened WAL file falls back to NORMAL, which can lose a commit in a power cut.
  writer.handle.pragma('synchronous = FULL');
  writer.handle.pragma('foreign_keys = ON');
  // SQLite's own wait for another process's lock would stop the whole server.
  writer.handle.pragma('busy_timeout = 0');
  // An upgrade can leave a log as large as the database.
  writer.handle.pragma(`journal_size_limit = ${LOG_KEPT_BYTES}`);
  const reader = openSqliteReader(file);

  let waiting = [];
  let committing = null;
  const woken = new Set();
  const tx = Object.assign(writer.queries, {
    wake: async (name) => void woken.add(name),
    lock: async () => {},
  });

  async function begin() {
    const deadline = performance.now() + timeoutMs / 2;
    for (;;) {
      try {
        return writer.run('BEGIN IMMEDIATE');
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
        await sleep(BUSY_RETRY_MS);
      }
    }
  }

  /** A write that throws is undone alone. Gives the function that settles it after the commit. */
  async function runOne({ work, resolve, reject }) {
    writer.run('SAVEPOINT unit');
    try {
      const result = await work(tx);
      writer.run('RELEASE unit');
      return () => resolve(result);
    } catch (error) {
      // A full disk may have rolled the whole group back already.
      if (!writer.handle.inTransaction) throw error;
      writer.run('ROLLBACK TO unit');
      writer.run('RELEASE unit');
      return () => reject(error);
    }
  }

  async function commitGroup(group) {
    try {
      await begin();
      const settlers = [];
      for (const unit of group) settlers.push(await runOne(unit));
      writer.run('COMMIT');
      settlers.forEach((settle) => settle());
      woken.forEach((name) => onWake(name));
    } catch (error) {
      if (writer.handle.inTransaction) writer.run('ROLLBACK');
      group.forEach(({ reject }) => reject(error));
    }
    woken.clear();
  }

  async function commitWaiting() {
    while (waiting.length > 0) {
      // The requests that arrived in this turn of the event loop join the group.
      await new Promise(setImmediate);
      const group = waiting;
      waiting = [];
      await commitGroup(group);
    }
    committing = null;
  }

  const write = (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      committing ??= commitWaiting();
    });

  return {
    read: reader.read,
    write,
    changeSchema: write,
    serialType: 'integer',
    async close() {
      await committing;
      await reader.close();
      writer.handle.close();
    },
  };
}
