import Database from 'better-sqlite3';

/**
 * Locks a file, and gives the function that unlocks it, or nothing if another holds it. Node has no
 * file locks and SQLite does; the system lifts them when a process dies, so none is ever stale.
 */
export function lockFile(file) {
  const handle = new Database(file, { timeout: 0 });
  try {
    handle.pragma('journal_mode = MEMORY');
    handle.exec('BEGIN EXCLUSIVE');
    return () => void handle.close();
  } catch (error) {
    handle.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
  }
}
