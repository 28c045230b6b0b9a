// The phone in her pocket: the system's list of notifications, with the app closed and the clock moved.
import { HOUR } from '../../server/test/support/company';
import { device, isIos } from './fakes/device';
import { connectBy } from './support/network';
import { eventually, kill, launch, launchHeadless, officeSees, signedIn } from './support/phone';
import {
  leaveApp,
  moveClockTo,
  returnToApp,
  runBackgroundTask,
  shade,
  suspendApp,
  swipeAway,
  tapNotification,
} from './support/system';

const WAITING = 'The office is waiting for your answer';
const IN_TWO_DAYS = { startsIn: 48 * HOUR, payCents: 12000 };

afterEach(() => jest.isMockFunction(Date.now) && Date.now.mockRestore());

const titles = () => shade().map(({ title }) => title);
const scheduled = () => [...device.notifications.scheduled.values()];
const shows = (expected) => eventually(() => expect(titles()).toEqual(expected));
const hasScheduled = (count) => eventually(() => expect(scheduled()).toHaveLength(count));

/** She has signed in, and what loaded then is stored as told. */
async function settledIn(prepare) {
  const scene = await signedIn(prepare);
  await eventually(() => expect(device.storage.told).toContain('"hasBegun":true'));
  return scene;
}

async function taskRuns() {
  await launchHeadless();
  expect(await runBackgroundTask()).toBe(1);
}

/** With the app closed, the office offers her the Barn and the background task hears of it. */
async function offeredInPocket() {
  const scene = await settledIn();
  await kill();
  const barn = await scene.office.assignAt(scene.worker, 'Barn', IN_TWO_DAYS);
  await taskRuns();
  return { ...scene, barn };
}

describe('with the app closed', () => {
  test('an offer rings once, is replaced as it changes, and goes when she answers elsewhere', async () => {
    const { office, worker, barn } = await offeredInPocket();
    expect(shade()).toMatchObject([
      {
        title: 'New job',
        body: expect.stringMatching(/^Barn · .*R\$120\.00$/),
        buttons: ['Accept', 'Decline'],
        channel: isIos() ? undefined : 'office',
      },
    ]);
    await taskRuns();
    const changed = await office.change(barn, { payCents: 9000 });
    await taskRuns();
    expect(titles()).toEqual(['Job changed']);
    expect(device.notifications.alerts).toEqual(['New job', 'Job changed']);

    await worker.step(changed, 'declined', { declineReason: 'Too far' });
    await taskRuns();
    expect([shade(), scheduled()]).toEqual([[], []]);
  });

  test('one that she swiped away does not come back, but its reminders do', async () => {
    const { office, worker, barn } = await offeredInPocket();
    swipeAway(shade()[0]);
    await office.assignAt(worker, 'Loft');
    await taskRuns();
    expect(shade()).toMatchObject([{ body: expect.stringMatching(/^Loft/) }]);
    swipeAway(shade()[0]);

    await kill();
    await moveClockTo(Date.parse(barn.start) - HOUR);
    expect(titles()).toEqual([WAITING, WAITING]);
    expect(shade()[1].body).toMatch(/^Barn.*\nLast heard from the office: /);
    await taskRuns();
    expect(titles()).toEqual([WAITING]);
  });

  test('a rota rings once, and shrinks without a sound', async () => {
    const { office, worker } = await settledIn();
    await kill();
    const jobs = [];
    for (let days = 1; days <= 40; days += 1)
      jobs.push(await office.assign(worker, { startsIn: days * 24 * HOUR }));
    await taskRuns();
    expect(scheduled()).toHaveLength(60);
    await worker.step(jobs[0], 'accepted');
    await taskRuns();
    expect(titles()).toEqual(['39 new jobs']);
    expect(device.notifications.alerts).toEqual(['40 new jobs']);

    tapNotification(shade()[0]);
    await (await launch()).sees('To answer');
  });

  test('an answer that is still on the phone after 15 minutes rings, until it arrives', async () => {
    const { app } = await settledIn();
    connectBy('none');
    await app.tap('Accept');
    await app.sees('Not sent yet');
    await suspendApp();
    await kill();
    await moveClockTo(Date.now() + HOUR / 4);
    expect(device.notifications.alerts).toEqual(['Your answer has not reached the office']);
    connectBy('cellular');
    await taskRuns();
    expect(shade()).toEqual([]);
  });

  test('a 401 leaves one notification, which says so until she signs in', async () => {
    const { worker } = await offeredInPocket();
    const { token } = JSON.parse(device.keychain.get('session').value);
    await worker.post('/auth/sign-out', undefined, { authorization: `Bearer ${token}` });
    await taskRuns();
    expect([titles(), scheduled()]).toEqual([['You have been signed out'], []]);
    await taskRuns();
    expect(device.notifications.alerts).toEqual(['New job', 'You have been signed out']);
    await (await launch()).signIn(worker);
    await shows([]);
  });

  if (!isIos())
    test('alarms that a forced stop dropped are set again, and one that was missed rings', async () => {
      await offeredInPocket();
      await kill();
      scheduled().forEach((it) => (it.hasAlarm = false));
      await moveClockTo(scheduled()[0].trigger.date + 1000);
      connectBy('none');
      await launch();
      await shows([WAITING]);
      expect(device.notifications.alerts).toEqual(['New job', WAITING]);
      expect(scheduled()).toMatchObject([{ hasAlarm: true }]);
    });
});

describe('a notification’s', () => {
  test('body opens its job, only that once, and answers nothing', async () => {
    await offeredInPocket();
    await kill();
    connectBy('none');
    tapNotification(shade()[0]);
    const app = await launch();
    await app.sees('Barn', 'Job');
    await app.sees('Pending', 'Job');
    expect(device.notifications.lastTap).toBeNull();
  });

  test('Accept opens a closed app, and takes the usual path with Undo', async () => {
    const { office, barn } = await offeredInPocket();
    await kill();
    tapNotification(shade()[0], 'Accept');
    const app = await launch();
    await app.sees('Undo', 'Job');
    await officeSees(office, barn, { status: 'accepted' });
    await shows([]);
  });

  test('Accept sends nothing if the offer changed while the app was closed', async () => {
    const { office, barn } = await offeredInPocket();
    await kill();
    await office.change(barn, { payCents: 9000 });
    tapNotification(shade()[0], 'Accept');
    const app = await launch();
    await app.sees(/nothing was sent/);
    expect(app.screen.queryAllByText(/R\$90\.00/)).not.toEqual([]);
    expect(await office.job(barn)).toMatchObject({
      status: 'pending',
      history: [expect.anything()],
    });
  });

  test('Accept is not lost if she pockets the phone before the office has answered', async () => {
    const { office, barn } = await offeredInPocket();
    await kill();
    tapNotification(shade()[0], 'Accept');
    device.stalledUrls = /changes/;
    await (await launch()).sees('Barn', 'Job');
    leaveApp();
    await eventually(() => expect(Object.keys(device.storage).join()).toContain('outbox/'));
    device.stalledUrls = undefined;
    await taskRuns();
    expect(await office.job(barn)).toMatchObject({ status: 'accepted' });
  });

  test('Decline asks for her reason in a suspended app, and Accept works offline in a running one', async () => {
    const { app, office, worker } = await settledIn();
    const barn = await office.assignAt(worker, 'Barn');
    await shows(['New job']);
    await suspendApp();
    tapNotification(shade()[0], 'Decline');
    await app.type('Reason', 'Too far');
    await app.tap('Decline', 'Decline this job?');
    await officeSees(office, barn, { declineReason: 'Too far' });
    await shows([]);

    await office.assignAt(worker, 'Loft');
    await shows(['New job']);
    connectBy('none');
    tapNotification(shade()[0], 'Accept');
    await app.sees('No connection · 1 queued');
  });
});

describe('with the app open', () => {
  test('news is a toast and joins the list in silence, and rings if she leaves before its turn ends', async () => {
    const { app, office, worker } = await settledIn();
    await office.assignAt(worker, 'Barn');
    await app.sees('New job');
    await shows(['New job']);
    expect(device.notifications.alerts).toEqual([]);
    leaveApp();
    await eventually(() => expect(device.notifications.alerts).toEqual(['New job']));
  });

  test('a reminder rings, and the switch in Profile and signing out each end them', async () => {
    const { app } = await settledIn(({ office, worker }) =>
      office.assignAt(worker, 'Barn', IN_TWO_DAYS),
    );
    await hasScheduled(2);
    await moveClockTo(scheduled()[0].trigger.date);
    expect(device.notifications.alerts).toEqual([WAITING]);

    await app.openTab(/^Profile/);
    await app.flip('Remind me of offers and jobs');
    await hasScheduled(0);
    await app.flip('Remind me of offers and jobs');
    await hasScheduled(1);
    await app.choose('Português');
    await eventually(() => expect(scheduled()[0].content.title).toMatch(/^O escritório aguarda/));
    expect(device.notifications.categories.get('offer')[0].buttonTitle).toBe('Aceitar');

    await require('../../src/stores/account').signOut();
    await hasScheduled(0);
    expect(shade()).toEqual([]);
  });

  test('she is asked at sign-in, on a phone that has never asked', async () => {
    device.permissions.notifications = 'unasked';
    await signedIn();
    await eventually(() => expect(device.permissions.notifications).toBe('granted'));
  });

  test('Profile says what she will miss, and what came meanwhile is a toast at her return', async () => {
    device.notifications.isSwitchedOff = true;
    const { office, worker } = await settledIn();
    await kill();
    await office.assignAt(worker, 'Barn');
    await taskRuns();
    const app = await launch();
    await app.sees('New job');
    await app.openTab(/^Profile/);
    await app.sees(/^Notifications are off/);
    await app.tap('Open settings');
    expect([device.opened, shade()]).toEqual([['settings'], []]);

    leaveApp();
    device.notifications.isSwitchedOff = false;
    if (!isIos()) device.notifications.channels.get('reminders').importance = 2;
    returnToApp();
    await app.misses(/^Notifications are off/);
    if (!isIos()) await app.sees(/^“Reminders” is muted/);
  });

  test('a test message on the local PushChannel is shown', async () => {
    const { app } = await settledIn();
    const { localChannel } = require('../../src/stores/account');
    localChannel.emit({ kind: 'job_assigned', title: 'a test' });
    await app.sees(/a test$/);
  });
});
