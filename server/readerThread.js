// What runs in each of the threads that readers.js starts.
import Piscina from 'piscina';
import { openReader } from './db/open.js';
import { Refusal } from './http/refusal.js';
import { runTask } from './readers.js';
// Loads every route as the thread starts, so that no read has to wait for that.
import './readRoute.js';

const config = Piscina.workerData;
const { read: db } = openReader(config);

/** Errors are returned as data, since a thrown one would arrive without its class and its code. */
export default async function read({ task, input }) {
  try {
    return { result: await runTask(task, { db, config, ...input }) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.body };
    const { name, code, message, stack } = error;
    return { fault: { name, code, message, stack } };
  }
}
