// The app and what surrounds it: the background, the network stack and Back.
import { historyOf, JPEG } from '../../server/test/support/company';
import { device, isIos } from './fakes/device';
import { connectBy } from './support/network';
import { eventually, launchHeadless, officeSees, signedIn } from './support/phone';
import { onStartedJob } from './support/startedJob';
import { pressBack, returnToApp, runBackgroundTask, shade, suspendApp } from './support/system';

describe('in the background', () => {
  test('the task drains the outbox with no screen, and tells of office news', async () => {
    const { app, office, worker, job } = await signedIn();
    await eventually(() =>
      expect([...device.tasks.values()]).toMatchObject([{ minimumInterval: 15 }]),
    );
    connectBy('none');
    await app.tap('Accept');
    await app.sees('Not sent yet');

    await launchHeadless();
    await office.assignAt(worker, 'Barn');
    connectBy('cellular');
    expect(await runBackgroundTask()).toBe(1);
    // The system may suspend the app as soon as the task has ended.
    expect(shade()).toMatchObject([{ title: 'New job', body: expect.stringMatching(/^Barn/) }]);
    expect((await office.job(job)).status).toBe('accepted');
  });

  test('an Accept that is held for its Undo leaves when she leaves the app', async () => {
    const { app, office, job } = await signedIn();
    await app.tap('Accept');
    await app.sees('Accepted');
    await suspendApp();
    await officeSees(office, job, { status: 'accepted' });
  });

  test('signal that came back during a suspension is used on her return', async () => {
    const { app, office, job } = await signedIn();
    connectBy('none');
    await app.tap('Accept');
    await app.sees('No connection · 1 queued');
    await suspendApp();
    connectBy('wifi');
    returnToApp();
    await officeSees(office, job, { status: 'accepted' });
    await app.misses(/No connection/);
  });
});

test('stalled door codes and pictures leave connections for her answer and the office’s news', async () => {
  device.stalledUrls = /\/access$|\/pictures\//;
  const stalled = () => device.requests.filter(({ url }) => device.stalledUrls.test(url));
  const { app, office, worker, job } = await signedIn(async (scene) => {
    for (const name of ['A', 'B', 'C', 'D', 'E', 'F']) {
      const accepted = await scene.office.assignAt(scene.worker, `Flat ${name}`);
      await scene.office.upload('POST', `/office/properties/${accepted.propertyId}/photos`, JPEG);
      await scene.worker.step(accepted, 'accepted');
    }
  });
  await eventually(() => expect(stalled().length).toBeGreaterThanOrEqual(2));

  await app.tap('Accept');
  await officeSees(office, job, { status: 'accepted' });
  await office.assignAt(worker, 'Barn');
  await app.sees('New job');
  // One door code and one picture, however often each was tried.
  expect(new Set(stalled().map(({ url }) => url)).size).toBe(2);
});

test('a backlog goes up compressed once, through this platform’s own networking', async () => {
  const jobs = [];
  const { app, office } = await signedIn(async (it) => {
    for (const name of ['Sótão', 'Barn', 'Loft'])
      jobs.push(await it.office.assignAt(it.worker, name));
  });
  connectBy('none');
  for (const name of ['Sótão', 'Barn', 'Loft']) {
    await app.tap('Decline', name);
    await app.type('Reason', `Não consigo ir a ${name} 😷`);
    await app.tap('Decline', 'Decline this job?');
    await app.sees('Not sent yet', name);
  }
  connectBy('cellular');
  await officeSees(office, jobs[2], { declineReason: 'Não consigo ir a Loft 😷' });
  expect(historyOf(await office.job(jobs[0]))).toEqual(['declined applied']);
  expect(device.requests.filter(({ method }) => method === 'PATCH')).toEqual([]);
  expect(device.requests.findLast(({ url }) => url.endsWith('/batch')).headers).toMatchObject({
    'content-encoding': 'gzip',
  });
});

if (!isIos()) {
  describe('Android’s Back', () => {
    test('closes a dialog, then the job, and only then leaves the app', async () => {
      const { app } = await signedIn();
      await app.tap(/Test House/);
      await app.tap('Decline', 'Job');
      await app.sees('Decline this job?');
      expect(await pressBack()).toBe('stayed');
      await app.misses('Decline this job?');
      await app.sees('Test House', 'Job');
      expect(await pressBack()).toBe('stayed');
      await app.misses('Directions');
      expect(await pressBack()).toBe('left');
    });

    test('does not lose a typed reason', async () => {
      const { app } = await signedIn();
      await app.tap('Decline');
      await app.type('Reason', 'My bus is not running');
      expect(await pressBack()).toBe('stayed');
      await app.sees('Decline this job?');
      expect(app.screen.getByLabelText('Reason').props.value).toBe('My bus is not running');
    });

    test('asks before a form is left', async () => {
      const { app } = await onStartedJob();
      await app.tap('Request extra pay');
      await app.type('Description', 'Windows');
      expect(await pressBack()).toBe('stayed');
      await app.sees('Leave without sending?');
    });
  });
}
