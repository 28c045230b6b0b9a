import { checkDecoder } from './files/images.js';
import { withIncoming } from './files/store.js';

// More than a nearly full disk may still have room for.
const DISK_PROBE = Buffer.alloc(128 * 1024);

export const readFormat = ({ db }) => db.selectFrom('format').select('version').execute();

const READ_FORMAT = { module: import.meta.url, name: 'readFormat' };

/** What `GET /health` tries: each thing that a worker's request needs. */
export const healthChecks = ({ database, readers, config }) => ({
  database: () => database.write((db) => readFormat({ db })),
  readers: () => readers.run(READ_FORMAT, { userId: 'health' }),
  disk: () => withIncoming(config.dataDir, DISK_PROBE, () => {}),
  decoder: () => checkDecoder(config),
});
