import { parentPort } from 'node:worker_threads';
import { openServer } from './server.js';
import { simulate } from './simulate.js';

const server = await openServer();

parentPort.on('message', async (share) => {
  if (!share) return server.close().then(() => parentPort.close());
  const result = await simulate(server, share).then(
    (fates) => ({ fates }),
    (error) => ({ failure: error.message }),
  );
  parentPort.postMessage(result);
});
