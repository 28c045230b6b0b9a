// A long list takes far longer to query, build and serialise than an Accept may wait. So reads run
// in threads with connections of their own, and the main thread is left to write.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from './refusal.js';

const ENTRY = new URL('./readerThread.js', import.meta.url);

/** Calls a task, `{module, name}`: the URL of a module, and the name of a function that it exports. */
export const runTask = async ({ module, name }, context) => (await import(module))[name](context);

const errorFrom = ({ refusal, fault }) =>
  refusal ? new Refusal(refusal.code, refusal) : Object.assign(new Error(), fault);

/** A thread that starts with its first task, and again if it has died. */
function openThread(config) {
  const waiting = new Map();
  let thread;
  let lastId = 0;
  let isClosed = false;

  function start() {
    const { logger, ...plainConfig } = config;
    let cause;
    return new Worker(ENTRY, { workerData: plainConfig })
      .on('message', ({ id, result, error }) => {
        const { resolve, reject } = waiting.get(id);
        waiting.delete(id);
        if (error) reject(errorFrom(error));
        else resolve(result);
      })
      .on('error', (error) => (cause = error))
      .on('exit', () => {
        thread = undefined;
        cause ??= isClosed ? new Refusal('unavailable') : new Error('A reading thread stopped.');
        waiting.forEach(({ reject }) => reject(cause));
        waiting.clear();
      });
  }

  return {
    run: (task, input) =>
      new Promise((resolve, reject) => {
        // A request whose phone has hung up can outlast the server.
        if (isClosed) throw new Refusal('unavailable');
        thread ??= start();
        lastId += 1;
        thread.postMessage({ id: lastId, task, input });
        waiting.set(lastId, { resolve, reject });
      }),
    async close() {
      isClosed = true;
      if (!thread) return;
      thread.postMessage({ isClosing: true });
      await once(thread, 'exit');
    },
  };
}

/**
 * `run(task, input)` calls the task with `{db, config, ...input}`. Its input and its result must be
 * plain data. The office has a thread to itself, so that no phone waits behind its reports.
 */
export function threadedReaders(config) {
  const [forWorkers, forOffices] = [openThread(config), openThread(config)];
  return {
    run: (task, input) => (input.userId ? forWorkers : forOffices).run(task, input),
    close: () => Promise.all([forWorkers.close(), forOffices.close()]),
  };
}

/** The same on this thread, for an app that one program calls in turn. */
export const inlineReaders = (database, config) => ({
  run: (task, input) => runTask(task, { db: database.read, config, ...input }),
});
