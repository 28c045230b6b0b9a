// What runs in the thread that checkpoints.js starts. A fault ends it, and the next copy starts another.
import { parentPort, workerData as file } from 'node:worker_threads';
import Database from 'better-sqlite3';

const handle = new Database(file, { fileMustExist: true });
handle.pragma('synchronous = FULL');

parentPort.on('message', (request) => {
  if (request === 'copy')
    return parentPort.postMessage(handle.pragma('wal_checkpoint(PASSIVE)')[0]);
  handle.close();
  parentPort.close();
});
