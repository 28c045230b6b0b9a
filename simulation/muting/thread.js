// Plays one story at a time, on a server that leaves out the `muted` recording.
import { register } from 'node:module';
import { parentPort, workerData } from 'node:worker_threads';
import { COLLECTIONS } from '../../rules/feed.js';

let muted, reached;

globalThis.recordingAt =
  (site, recorder) =>
  (context, ...rest) => {
    // One call can serve several lists, and each is a recording of its own.
    const recording = [site, ...rest.filter((it) => COLLECTIONS.includes(it))].join(' ');
    reached.add(recording);
    if (recording !== muted) return recorder(context, ...rest);
    // These two must give rows, and the server drops those for someone who is no member.
    return / rows?For$/.test(site) ? recorder(context, 'nobody', ...rest.slice(1)) : undefined;
  };

register('./hooks.js', import.meta.url, { data: workerData });
const { play } = await import('../play.js');
const { openServer } = await import('../server.js');
const server = await openServer();

parentPort.on('message', async (task) => {
  if (!task) return server.close().then(() => parentPort.close());
  [muted, reached] = [task.muted, new Set()];
  const { broken } = await play(server, task.story);
  parentPort.postMessage({ failure: broken[0], reached });
});
