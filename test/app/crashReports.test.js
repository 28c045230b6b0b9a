import { once } from 'node:events';
import http from 'node:http';
import { device } from './fakes/device';
import { transport } from './support/network';
import { eventually, signedIn } from './support/phone';

test('a crash report names the user and the company, and holds no secret or token', async () => {
  const reports = [];
  const bugsnag = http.createServer(async (request, reply) => {
    reports.push(String(Buffer.concat(await request.toArray())));
    reply.end();
  });
  await once(bugsnag.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${bugsnag.address().port}/`;
  device.extra.bugsnag = { apiKey: '0'.repeat(32), endpoints: { notify: url, sessions: url } };
  globalThis.fetch = (address, request) =>
    transport({ url: address, ...request }).then(() => ({ ok: true, text() {} }));

  const { app, office, worker } = await signedIn(async (it) => {
    await it.office.patch(`/office/properties/${it.job.propertyId}`, { accessCode: '4821#door' });
    await it.worker.step(it.job, 'accepted');
  });
  await app.tap(/Test House/);
  await app.sees('4821#door');
  const { token } = JSON.parse(device.keychain.get('session').value);
  const Bugsnag = require('@bugsnag/expo');
  Bugsnag.notify(new Error('a test crash'), (event) =>
    event.addMetadata('state', { accessCode: '4821#door', token }),
  );

  const report = await eventually(() =>
    JSON.parse(reports.find((it) => it.includes('a test crash'))),
  );
  bugsnag.close();
  expect(report.events[0]).toMatchObject({
    user: { id: worker.id },
    metaData: { company: { id: office.id } },
  });
  for (const secret of ['4821#door', token, worker.email])
    expect(reports.join()).not.toContain(secret);
});
