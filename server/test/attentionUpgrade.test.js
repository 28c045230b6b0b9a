import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recorded, RECORDED_RELEASES, restoring } from '../../test/node/recorded.js';
import { scratchSettings } from './support/database.js';
import { officeCommands } from './support/officeCommand.js';
import { testServer } from './support/server.js';

for (const release of RECORDED_RELEASES) {
  test(`a company of ${release} can set its locale, and acknowledge its old incidents`, async (t) => {
    const { env, remove } = await scratchSettings();
    await restoring(release)(env);
    const server = await testServer(env);
    t.after(() => server.stop().then(remove));
    const { other: company } = recorded(release, 'expected.json');
    const { json } = officeCommands(server, company);
    const incidents = async () =>
      (await json`attention`).filter((it) => it.cause === 'incident').map((it) => it.recordId);

    assert.equal((await json`company show`).locale, null);
    assert.equal((await json`company edit --locale pt-BR`).locale, 'pt-BR');
    assert.deepEqual(await incidents(), [company.records.incidents]);
    await json`incidents acknowledge --all`;
    assert.deepEqual(await incidents(), []);
  });
}
