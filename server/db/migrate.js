import accounts from './migrations/1-accounts.js';
import jobs from './migrations/2-jobs.js';
import work from './migrations/3-work.js';
import reports from './migrations/4-reports.js';
import pay from './migrations/5-pay.js';
import feed from './migrations/6-feed.js';
import pictures from './migrations/7-pictures.js';
import office from './migrations/8-office.js';
import indexes from './migrations/9-indexes.js';
import offers from './migrations/10-offers.js';
import records from './migrations/11-records.js';
import attention from './migrations/12-attention.js';
import access from './migrations/13-access.js';

// The format version is the number of migrations applied. A released migration never changes.
export const MIGRATIONS = [
  accounts,
  jobs,
  work,
  reports,
  pay,
  feed,
  pictures,
  office,
  indexes,
  offers,
  records,
  attention,
  access,
];

/** `migrate` inside a transaction of `db.changeSchema`. */
export async function applyMigrations(tx, db, migrations = MIGRATIONS, { mustExist, onStep } = {}) {
  await tx.schema.createTable('format').ifNotExists().addColumn('version', 'integer').execute();
  const { version = 0 } = (await tx.selectFrom('format').selectAll().executeTakeFirst()) ?? {};
  if (version === 0 && mustExist) throw new Error('no server has used this database.');
  if (version > migrations.length) {
    throw new Error(
      `The database has format ${version}, and this release reads up to ${migrations.length}. Install a newer release.`,
    );
  }
  const steps = migrations.slice(version);
  if (steps.length === 0) return;
  for (const [at, step] of steps.entries()) {
    if (version > 0) onStep?.(at + 1, steps.length);
    await step(tx, db);
  }
  await tx.deleteFrom('format').execute();
  await tx.insertInto('format').values({ version: migrations.length }).execute();
}

/**
 * Brings the database to this release's format in one transaction, or leaves it untouched. With
 * `mustExist`, an empty one is refused. An upgrade calls `onStep(number, count)` before each step.
 */
export const migrate = (db, migrations, options) =>
  db.changeSchema((tx) => applyMigrations(tx, db, migrations, options));
