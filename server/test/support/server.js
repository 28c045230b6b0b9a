import { after } from 'node:test';
import { createCaller } from '../../client/caller.js';
import { inProcess } from '../../client/transport.js';
import { addCompany } from '../../resources/companies/queries.js';
import { readConfig } from '../../config.js';
import { startServer } from '../../start.js';
import { CHEAP_PASSWORDS, staffOffice, TEST_COMPANY } from './company.js';
import { scratchSettings } from './database.js';

/** A Tuesday at 11:00 in the test company's zone, so that no result depends on when the tests run. */
export const START = '2026-10-13T14:00:00.000Z';

/**
 * A real server in this process, on a clock that the test can move. It stops with the test, or at
 * `stop`. `settings` are its environment, and `tuning` overrides what no setting reaches.
 */
export async function testServer(settings = {}, tuning = {}) {
  const { env, remove } = await scratchSettings();
  const log = [];
  const logger = { level: 'trace', stream: { write: (line) => log.push(line) } };
  const config = {
    ...readConfig({ ...env, ...settings }),
    webDir: null,
    logger,
    passwordCost: CHEAP_PASSWORDS,
    ...tuning,
  };
  let skew = Date.parse(START) - Date.now();
  const clock = () => Date.now() + skew;
  const server = await startServer(config, { clock });
  let stopping;
  const stop = () => (stopping ??= server.stop());
  after(() => stop().then(remove));

  const transport = inProcess(server.app);
  const company = async (more) => {
    const keys = await server.database.write((db) => addCompany(db, { ...TEST_COMPANY, ...more }));
    return staffOffice(transport, keys, clock);
  };
  const advance = (ms) => (skew += ms);
  return {
    ...server,
    stop,
    env,
    config,
    log,
    transport,
    anyone: createCaller(transport),
    company,
    clock,
    advance,
  };
}
