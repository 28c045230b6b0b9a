// What the app assumes of the phone's own networking and folders.
import { gunzipSync } from 'node:zlib';
import { JPEG } from '../../server/test/support/company';
import { device } from './fakes/device';
import { connectBy } from './support/network';
import { eventually, kill, launch, launchHeadless, signedIn } from './support/phone';
import { runBackgroundTask } from './support/system';

const filesIn = (folder) => [...device.files.keys()].filter((uri) => uri.startsWith(`${folder}/`));

test('the background task sends a backlog in one compressed request', async () => {
  const jobs = [];
  const { office } = await signedIn(async ({ office: itsOffice, worker }) => {
    while (jobs.length < 3) jobs.push(await itsOffice.assignAt(worker, `Barn ${jobs.length}`));
  });
  connectBy('none');
  const { engine } = require('../../src/stores/sessionStore').currentServices();
  for (const { id: jobId, updatedAt } of jobs) {
    const payload = { jobId, updatedAt, status: 'accepted' };
    await engine.enqueue({ kind: 'step', companyId: office.id, payload });
  }

  await launchHeadless();
  device.requests.length = 0;
  connectBy('cellular');
  await runBackgroundTask();
  const writes = device.requests.filter(({ method }) => method !== 'GET');
  expect(writes).toMatchObject([
    { url: expect.stringMatching(/\/batch$/), headers: { 'content-encoding': 'gzip' } },
  ]);
  expect(JSON.parse(gunzipSync(writes[0].body)).writes).toHaveLength(3);
  for (const job of jobs) expect((await office.job(job)).status).toBe('accepted');
});

test('house pictures are kept in the cache folder, which is not backed up, and older ones move there', async () => {
  const [cache, documents] = ['file:///cache/pictures', `${device.documents}/pictures`];
  const { app } = await signedIn(({ office, job }) =>
    office.upload('POST', `/office/properties/${job.propertyId}/photos`, JPEG),
  );
  await app.tap('Accept');
  await eventually(() => expect(filesIn(cache).join()).toMatch(/thumb|full/));
  expect(filesIn(documents)).toEqual([]);

  await kill();
  connectBy('none');
  const kept = filesIn(cache).filter((uri) => !uri.endsWith('/part'));
  for (const uri of [cache, ...kept]) {
    device.files.set(uri.replace(cache, documents), device.files.get(uri));
    device.files.delete(uri);
  }
  await launch();
  await eventually(() => expect([filesIn(cache), filesIn(documents)]).toEqual([kept, []]));
});
