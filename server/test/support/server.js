import { after } from 'node:test';
import { createCaller } from '../../client/caller.js';
import { inProcess } from '../../client/transport.js';
import { addCompany } from '../../resources/companies/queries.js';
import { readConfig } from '../../config.js';
import { startServer } from '../../start.js';
import { CHEAP_PASSWORDS, staffOffice, TEST_COMPANY } from './company.js';
import { scratchSettings } from './database.js';

/** A real server in this process, on a clock that the test can move. It stops with the test file. */
export async function testServer(settings = {}) {
  const { env, remove } = await scratchSettings();
  const log = [];
  const logger = { level: 'trace', stream: { write: (line) => log.push(line) } };
  const config = {
    ...readConfig({ ...env, ...settings }),
    webDir: null,
    logger,
    passwordCost: CHEAP_PASSWORDS,
  };
  let skew = 0;
  const clock = () => Date.now() + skew;
  const server = await startServer(config, { clock });
  after(() => server.stop().then(remove));

  const transport = inProcess(server.app);
  const company = async (more) => {
    const keys = await server.database.write((db) => addCompany(db, { ...TEST_COMPANY, ...more }));
    return staffOffice(transport, keys, clock);
  };
  const advance = (ms) => (skew += ms);
  return {
    ...server,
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
