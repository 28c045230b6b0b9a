import { statfsSync, statSync } from 'node:fs';
import { sqliteFile } from '../db/open.js';

const OUT_OF_SPACE = /^(ENOSPC|EFBIG|EDQUOT|SQLITE_(FULL|IOERR))/;

const megabytes = (bytes) => `${Math.ceil(bytes / 1e6)} MB`;

function freeSpaceIn(folder) {
  const { bavail, bsize } = statfsSync(folder);
  return `${folder} has ${megabytes(bavail * bsize)} free`;
}

/** Rethrows an error, naming the cause if it is a full disk, which SQLite calls "disk I/O error". */
export function rethrowNamingDisk(error, ...folders) {
  if (!OUT_OF_SPACE.test(error.code)) throw error;
  const space = folders.map(freeSpaceIn).join(', and ');
  throw new Error(`the disk is full, over a quota or failing (${error.code}). ${space}.`, {
    cause: error,
  });
}

/** Until an upgrade commits, both the old and the new form of what it changes are on the disk. */
function spaceForUpgrade({ databaseUrl, dataDir }) {
  if (databaseUrl) return 'free space of up to twice its size';
  const { size } = statSync(sqliteFile(dataDir));
  return `up to ${megabytes(2 * size)} of free space; ${freeSpaceIn(dataDir)}`;
}

/** An `onStep` for `openDatabase`, which gives `report` each line of an upgrade's progress. */
export const upgradeProgress = (config, report) => (number, count) => {
  if (number === 1) report(`Upgrading the database, which needs ${spaceForUpgrade(config)}.`);
  report(`Step ${number} of ${count}`);
};
