// Opens the database that the settings name, for the server and for the operator's commands.
import { openDatabase } from './db/open.js';
import { refuseEmptyPostgres, refuseMovedSqlite } from './files/dataFolder.js';
import { rethrowNamingDisk, upgradeProgress } from './files/disk.js';

/** Puts the setting to look at in front of a start-up error. */
export async function blaming(setting, work) {
  try {
    return await work();
  } catch (error) {
    throw new Error(`Check ${setting}: ${error.message || error.code}`, { cause: error });
  }
}

export const blamingDataDir = ({ dataDir }, work) =>
  blaming('DATA_DIR', () => work().catch((error) => rethrowNamingDisk(error, dataDir)));

/** `openDatabase`, refusing the one of the two databases that does not hold the server's data. */
export function openConfiguredDatabase(config, { mustExist, report } = {}) {
  const options = { mustExist, onStep: report && upgradeProgress(config, report) };
  if (!config.databaseUrl) {
    return blamingDataDir(config, async () => {
      refuseMovedSqlite(config.dataDir);
      return openDatabase(config, options);
    });
  }
  return blaming('DATABASE_URL', async () => {
    const database = await openDatabase(config, options);
    try {
      await refuseEmptyPostgres(database.read, config.dataDir);
      return database;
    } catch (error) {
      await database.close();
      throw error;
    }
  });
}
