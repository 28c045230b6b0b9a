import pg from 'pg';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A timeout of the database's own, a shutdown, or a former primary that now only reads.
const OUT_OF_SERVICE = /^(08|57|25006|25P03|55P03|0A000)/;

/** The code that the HTTP side answers with 503. */
const UNUSABLE = 'ECONNABORTED';

const unusable = (cause) =>
  Object.assign(new Error(`PostgreSQL cannot be used: ${cause.message || cause.code}`, { cause }), {
    code: UNUSABLE,
  });

const isAboutTheQuery = (error) =>
  error instanceof pg.DatabaseError ? !OUT_OF_SERVICE.test(error.code) : error instanceof TypeError;

/**
 * Up to `size` connections, none of which waits on a silent database for longer than `timeoutMs`
 * (0 is no limit). Queries made without waiting for one another are sent at once, and run in order.
 */
export function openPool({ databaseUrl, size, timeoutMs }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    max: size,
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: timeoutMs / 2,
    // In pipeline mode, pg closes the connection of a query that times out.
    query_timeout: timeoutMs,
    // Idle connections that went silent are gone by the time that the first busy one times out.
    idleTimeoutMillis: timeoutMs,
    // A silent database never answers a goodbye either.
    allowExitOnIdle: true,
  });
  // A broken connection fails its own query, and the pool replaces it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  /** Lends `work` a `query` function and its client. A connection that proves unusable is closed. */
  async function borrow(work) {
    const client = await pool.connect().catch((error) => Promise.reject(unusable(error)));
    let broken;
    const query = (statement) =>
      client.query(statement).catch((error) => {
        throw isAboutTheQuery(error) ? error : (broken ??= unusable(error));
      });
    try {
      return await work(query, client);
    } finally {
      client.release(broken);
    }
  }

  return {
    borrow,
    query: (statement) => borrow((query) => query(statement)),
    close: () => pool.end(),
  };
}
