import { parentPort } from 'node:worker_threads';
import { openServer } from './server.js';
import { simulate } from './simulate.js';

// Each share has a new server, since a database that has grown is slow to back up.
parentPort.on('message', async (share) => {
  const server = await openServer();
  const result = await simulate(server, share).then(
    (fates) => ({ fates }),
    (error) => ({ failure: error.message }),
  );
  await server.close();
  parentPort.postMessage(result);
});
