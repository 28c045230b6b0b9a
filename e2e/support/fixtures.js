import { test as base, expect } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import { overNetwork } from '../../server/client/transport.js';
import { readConfig } from '../../server/config.js';
import { addCompany } from '../../server/resources/companies/queries.js';
import { startServer } from '../../server/start.js';
import {
  CHEAP_PASSWORDS,
  MIDDAY_ZONE,
  staffOffice,
  TEST_COMPANY,
} from '../../server/test/support/company.js';
import { scratchSettings } from '../../server/test/support/database.js';
import { appIn, isApi } from './app.js';

export { expect };

export const SLOW_LINK = { latency: 400 };

/** The first reads start the server's threads, which on a busy machine outlasts a test's patience. */
async function warmUp(server) {
  const office = await addOffice(server);
  const worker = await office.hire();
  await Promise.all([office.get('/office/company'), worker.get('/me/memberships')]);
}

/** Runs `work` with a real server of its own. `prepare(config)` may fill it first. */
export async function withServer({ prepare, ...tuning }, work) {
  const { env, remove } = await scratchSettings();
  const config = { ...readConfig(env), passwordCost: CHEAP_PASSWORDS, ...tuning };
  const prepared = await prepare?.(config);
  const server = await startServer(config);
  try {
    await warmUp(server);
    await work({ ...server, prepared });
  } finally {
    await server.stop().then(remove);
  }
}

export async function addOffice({ database, url }, details) {
  const company = { ...TEST_COMPANY, timeZone: MIDDAY_ZONE, ...details };
  return staffOffice(overNetwork(url), await database.write((db) => addCompany(db, company)));
}

export const test = base.extend({
  timezoneId: MIDDAY_ZONE,
  /** Milliseconds that each request of the app takes to reach the server. */
  latency: [0, { option: true }],
  server: [({}, provide) => withServer({}, provide), { scope: 'worker' }],
  addCompany: ({ server }, provide) => provide((details) => addOffice(server, details)),
  office: async ({ addCompany }, provide) => provide(await addCompany()),
  worker: async ({ office }, provide) => provide(await office.hire()),
  async app({ page, server, locale, latency }, provide) {
    if (latency)
      await page.context().route(isApi, (route) => sleep(latency).then(() => route.continue()));
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error));
    await provide(appIn(page, server.url, locale.slice(0, 2)));
    expect(crashes).toEqual([]);
  },
});

/** Answers a request as our own server would. */
export const answering = (status, json) => (route) =>
  route.fulfill({ status, headers: { 'x-crew-field': new Date().toISOString() }, json });

/** Waits until the office's copy of a job holds these values. */
export const officeSees = (office, job, values) =>
  expect.poll(() => office.job(job)).toMatchObject(values);
