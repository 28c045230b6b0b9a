import { test as base, expect } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import { overNetwork } from '../../server/client/transport.js';
import { middayZone, staffOffice } from '../../server/test/support/company.js';
import { scratchSettings } from '../../server/test/support/database.js';
import { addCompanyByCli, spawnServer } from '../../server/test/support/process.js';
import { appIn, isApi } from './app.js';

export { expect };

export const SLOW_LINK = { latency: 400 };

export const test = base.extend({
  timezoneId: middayZone(),
  /** Milliseconds that each request of the app takes to reach the server. */
  latency: [0, { option: true }],
  server: [
    async ({}, provide) => {
      const { env, remove } = await scratchSettings();
      const server = await spawnServer(env);
      await provide({ ...server, env });
      await server.stop().then(remove);
    },
    { scope: 'worker' },
  ],
  addCompany: ({ server }, provide) =>
    provide(async (details) => {
      const keys = await addCompanyByCli(server.env, { timeZone: middayZone(), ...details });
      return staffOffice(overNetwork(server.url), keys);
    }),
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

export function inBothLanguages(defineTests) {
  for (const locale of ['en-US', 'pt-BR']) {
    test.describe(locale, () => {
      test.use({ locale });
      defineTests();
    });
  }
}

/** Answers a request as our own server would. */
export const answering = (status, json) => (route) =>
  route.fulfill({ status, headers: { 'x-crew-field': new Date().toISOString() }, json });

/** Waits until the office's copy of a job holds these values. */
export const officeSees = (office, job, values) =>
  expect.poll(() => office.job(job)).toMatchObject(values);
