// Pictures are decoded one at a time, in a process of their own. In the server's, each of Node's
// threads would keep the memory of the largest picture that it had met, and a decoder's crash would
// take the server with it.
import { fork } from 'node:child_process';
import path from 'node:path';
import pLimit from 'p-limit';
import { Refusal } from '../http/refusal.js';
import { SIDES } from './formats.js';

// Many cameras write files that draw a warning and are whole.
const UPLOADED = { failOn: 'error', decodedMegabytes: 104 };
// What was stored before uploads were decoded cannot be refused, so whatever can be read is shown.
const STORED = { failOn: 'none', decodedMegabytes: 320 };

const inTurn = pLimit(1);
let decoder;

/** It ends by itself when this process does. */
const startDecoder = () =>
  fork(path.join(import.meta.dirname, 'decoder.js'), {
    // With one arena and a fixed threshold, glibc hands freed memory back to the system.
    env: { ...process.env, MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '131072' },
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });

function decode(job) {
  if (!decoder?.connected) decoder = startDecoder();
  const child = decoder;
  return new Promise((resolve, reject) => {
    child.once('message', resolve).once('error', reject);
    child.once('exit', (code, signal) => reject(new Error(`The decoder ended: ${signal ?? code}`)));
    child.ref();
    child.send(job);
  }).finally(() => {
    for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
    // While it is idle, it does not keep this process alive.
    child.unref();
    child.channel?.unref();
  });
}

const shrink = (location, size, { failOn, decodedMegabytes }) =>
  inTurn(decode, { location, side: SIDES[size], failOn, decodedMegabytes });

/** Gives the smaller picture's bytes, or refuses a file that is damaged or too large. */
export async function shrinkUpload(location, size) {
  const { bytes, problem } = await shrink(location, size, UPLOADED);
  if (problem) throw new Refusal(problem.code, { field: 'file', params: problem.params });
  return bytes;
}

/** Gives the smaller picture's bytes, or nothing if the file cannot be shown. */
export const shrinkStored = async (location, size) => (await shrink(location, size, STORED)).bytes;
