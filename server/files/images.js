// Pictures are decoded one at a time, in a process of their own. In threads of the server's, each
// would keep the memory of the largest picture that it had met, a decoder that hung could not be
// stopped, and one that crashed would take the server with it.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fairQueue } from '../http/fairness.js';
import { Refusal } from '../http/refusal.js';
import { SIDES } from './formats.js';

// Many cameras write files that draw a warning and are whole.
const UPLOADED = { failOn: 'error', decodedMegabytes: 104 };
// What was stored before uploads were decoded cannot be refused, so whatever can be read is shown.
const STORED = { failOn: 'none', decodedMegabytes: 320 };

const inTurn = fairQueue(1);
let decoder;

/** The decoder does not keep this process alive, and ends by itself when this process does. */
function startDecoder() {
  const child = fork(path.join(import.meta.dirname, 'decoder.js'), {
    // With one arena and a fixed threshold, glibc hands freed memory back to the system.
    env: { ...process.env, MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '131072' },
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  child.unref();
  child.channel?.unref();
  return child.on('error', () => {}).on('exit', (code, signal) => fail(child, signal ?? code));
}

const fail = (child, cause) => child.emit('error', new Error(`The decoder stopped: ${cause}`));

/** Gives `{bytes}` or `{problem}`. A decoder that fails, or passes the time limit, is replaced. */
async function decode(job, { taskTimeoutMs }) {
  if (!decoder?.connected) decoder = startDecoder();
  const limit = setTimeout(fail, taskTimeoutMs, decoder, `no answer in ${taskTimeoutMs} ms`);
  try {
    decoder.send(job);
    const [answer] = await once(decoder, 'message');
    if (answer.fault) throw new Error(`The decoder failed: ${answer.fault}`);
    decoder.hasAnswered = true;
    return answer;
  } catch (error) {
    decoder.kill('SIGKILL');
    decoder = undefined;
    throw error;
  } finally {
    clearTimeout(limit);
  }
}

const shrink = (context, location, size, strictness) =>
  inTurn(context, () => decode({ location, side: SIDES[size], ...strictness }, context.config));

/** Gives the smaller picture's bytes, or refuses a file that is damaged or too large. */
export async function shrinkUpload(context, location, size) {
  const { bytes, problem } = await shrink(context, location, size, UPLOADED);
  if (problem) throw new Refusal(problem.code, { field: 'file', params: problem.params });
  return bytes;
}

/** Gives the smaller picture's bytes, or nothing if the file cannot be shown. */
export const shrinkStored = async (context, location, size) =>
  (await shrink(context, location, size, STORED)).bytes;

/** Fails unless the decoder answers. One that has answered before passes while it is only busy. */
export async function checkDecoder(config) {
  const isBusy = decoder?.hasAnswered && decoder.listenerCount('message') > 0;
  if (!isBusy) await inTurn({}, () => decode({ isProbe: true }, config));
}
