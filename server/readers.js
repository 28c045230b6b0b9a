// A long list takes far longer to query, build and serialise than an Accept may wait. So reads run
// in threads with connections of their own, and the main thread is left to write.
import Piscina from 'piscina';
import { fairQueue } from './http/fairness.js';
import { Refusal } from './http/refusal.js';

/** Calls a task, `{module, name}`: the URL of a module, and the name of a function that it exports. */
export const runTask = async ({ module, name }, context) => (await import(module))[name](context);

const startThreads = ({ logger, ...config }, threads) =>
  new Piscina({
    filename: new URL('readerThread.js', import.meta.url).href,
    workerData: config,
    minThreads: threads,
    maxThreads: threads,
    // V8 would let each thread keep 48 MB for short-lived objects.
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
    // An idle thread must still tend its connections to PostgreSQL.
    atomics: 'disabled',
  }).on('error', console.error);

/** Threads that start with the first read. One that dies or passes the time limit is replaced. */
function openPool(config, threads) {
  let pool;
  // Reads wait here and not in the pool, so that the time limit counts only the read itself.
  const inTurn = fairQueue(threads);
  let isClosed = false;

  async function run(task, input, isAbandoned) {
    // An abandoned read is dropped only before it starts: aborting it would cost its thread.
    if (isClosed || isAbandoned?.()) throw new Refusal('unavailable');
    pool ??= startThreads(config, threads);
    const signal = AbortSignal.timeout(config.taskTimeoutMs);
    const { result, refusal, fault } = await pool
      .run({ task, input }, { signal })
      .catch((error) => {
        throw signal.aborted ? new Error(`A read took over ${config.taskTimeoutMs} ms.`) : error;
      });
    if (refusal) throw new Refusal(refusal.code, refusal);
    if (fault) throw Object.assign(new Error(), fault);
    return result;
  }

  return {
    run: (task, input, isAbandoned) => inTurn(input, () => run(task, input, isAbandoned)),
    close() {
      isClosed = true;
      return pool?.close();
    },
  };
}

/**
 * `run(task, input, isAbandoned)` calls the task with `{db, config, ...input}`. Its input and its
 * result must be plain data. One worker can occupy only one of the workers' two threads, and offices
 * have their own, so that no phone waits behind a neighbour's reads.
 */
export function threadedReaders(config) {
  const [forWorkers, forOffices] = [openPool(config, 2), openPool(config, 1)];
  return {
    run: (task, input, isAbandoned) =>
      (input.userId ? forWorkers : forOffices).run(task, input, isAbandoned),
    close: () => Promise.all([forWorkers.close(), forOffices.close()]),
  };
}

/** The same on this thread, for an app that one program calls in turn. */
export const inlineReaders = (database, config) => ({
  run: (task, input) => runTask(task, { db: database.read, config, ...input }),
});
