// What runs in each of the threads that readers.js starts.
import { parentPort, workerData as config } from 'node:worker_threads';
import { openReader } from '../db/open.js';
import { runTask } from './readers.js';
import { Refusal } from './refusal.js';

const { read: db, close } = openReader(config);

/** A message would lose an error's class and its code. */
function asData(error) {
  if (error instanceof Refusal) return { refusal: error.body };
  const { name, code, message, stack } = error;
  return { fault: { name, code, message, stack } };
}

parentPort.on('message', async ({ id, task, input, isClosing }) => {
  if (isClosing) return close().finally(() => process.exit());
  try {
    const result = await runTask(task, { db, config, ...input });
    // A reply's `bytes` are handed over, not copied.
    parentPort.postMessage({ id, result }, result?.bytes ? [result.bytes.buffer] : []);
  } catch (error) {
    parentPort.postMessage({ id, error: asData(error) });
  }
});
