import { emailForm } from '../../rules/accounts.js';
import { issueLink } from '../resources/accounts/links.js';
import { endPassword, userByEmail } from '../resources/accounts/users.js';
import { addCompany, allCompanies, replaceOfficeKey } from '../resources/companies/queries.js';
import { readConfig } from '../config.js';
import { findUnnamed, restoreUnclaimed } from '../files/leftovers.js';
import { pathOfFile, removeFile } from '../files/store.js';
import { valid } from '../http/refusal.js';
import { openConfiguredDatabase } from '../opening.js';
import { backUp } from './backup.js';
import { moveToPostgres } from './move.js';
import { plain } from './output.js';

/** Only `company add` may make a database. For any other command, a missing one means a wrong setting. */
async function withDatabase(work, { mustExist = true } = {}) {
  const config = readConfig(process.env);
  const database = await openConfiguredDatabase(config, { mustExist, report: console.error });
  return work(database, config).finally(database.close);
}

const inTransaction = (work, options) =>
  withDatabase(
    (database, config) =>
      database.write((db) => work({ db, config, now: new Date().toISOString() })),
    options,
  );

export async function serve() {
  // No other command needs the HTTP side, which takes as long to load as all the rest.
  const { serveUntilStopped } = await import('../start.js');
  const { url } = await serveUntilStopped(readConfig(process.env));
  console.log(`Serving at ${url}`);
}

export const createCompany = (options) =>
  inTransaction(({ db }) => addCompany(db, options), { mustExist: false });

export const listCompanies = () =>
  inTransaction(({ db }) => allCompanies(db).orderBy('name').execute());

export async function newOfficeKey({ id }) {
  const company = await inTransaction(({ db }) => replaceOfficeKey(db, id.trim()));
  if (!company) throw new Error(`No company has the id ${id}. See "company list".`);
  return company;
}

/** The password and sessions end at once, so that an intruder cannot go on until the link is opened. */
export async function resetAccount(options) {
  const { email } = valid(emailForm, options);
  return inTransaction(async (context) => {
    const user = await userByEmail(context.db, email);
    if (!user) throw new Error(`No account has the email ${email}.`);
    await endPassword(context.db, user.id);
    return { resetUrl: await issueLink(context, { purpose: 'reset', userId: user.id }) };
  });
}

export async function backup({ to }) {
  const stopper = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.once(signal, () =>
      stopper.abort(new Error('The backup was interrupted, and removed.')),
    );
  const { folder, files, missing } = await backUp(readConfig(process.env), to, stopper.signal);
  for (const file of missing)
    console.error(`error: The backup lacks ${plain(file)}, which is missing or unreadable.`);
  if (missing.length > 0) process.exitCode = 1;
  return { folder, files };
}

export const prune = ({ yes }) =>
  withDatabase(async (database, { dataDir }) => {
    await restoreUnclaimed(dataDir);
    const { unnamed, others } = await findUnnamed(database.read, dataDir);
    if (yes) for (const { file } of unnamed) await removeFile(dataDir, file);
    const files = unnamed.map(({ file, ...about }) => ({
      path: pathOfFile(dataDir, file),
      ...about,
    }));
    return { files, kept: others, deleted: Boolean(yes) };
  });

export const move = ({ to }) => moveToPostgres(readConfig(process.env), to.trim(), console.error);
