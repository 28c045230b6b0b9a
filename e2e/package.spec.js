import { execSync } from 'node:child_process';
import { symlinkSync } from 'node:fs';
import path from 'node:path';
import { overNetwork } from '../server/client/transport.js';
import { staffOffice } from '../server/test/support/company.js';
import { scratchSettings } from '../server/test/support/database.js';
import { addCompanyByCli, spawnServer } from '../server/test/support/process.js';
import { appIn } from './support/app.js';
import { officeSees, test } from './support/fixtures.js';

test('the packed files alone serve the app, where a worker joins and accepts a job', async ({
  page,
}) => {
  const { env, remove } = await scratchSettings();
  execSync(`npm pack --silent --pack-destination "${env.DATA_DIR}"`);
  execSync('tar xzf *.tgz', { cwd: env.DATA_DIR });
  symlinkSync(path.resolve('node_modules'), path.join(env.DATA_DIR, 'node_modules'));
  const cli = path.join(env.DATA_DIR, 'package/server/cli/main.js');
  const server = await spawnServer(env, cli);
  try {
    const office = await staffOffice(overNetwork(server.url), await addCompanyByCli(env, {}, cli));
    const worker = await office.invite();
    const job = await office.assign(worker);
    await page.goto(worker.inviteUrl);
    await page.getByLabel('New password').fill('her own password');
    await page.getByRole('button').click();
    await page.getByRole('link', { name: 'Open in this browser' }).click();
    const app = appIn(page, server.url);
    await app.signIn({ ...worker, password: 'her own password' });
    await app.button('Accept').click();
    await officeSees(office, job, { status: 'accepted' });
  } finally {
    await server.stop().then(remove);
  }
});
