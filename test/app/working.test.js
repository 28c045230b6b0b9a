import { Platform } from 'react-native';
import { device } from './fakes/device';
import { connectBy } from './support/network';
import { eventually, launch, launchHeadless, officeSees, signedIn } from './support/phone';
import { runBackgroundTask } from './support/system';

const SECRETS = { accessCode: '4821#door', wifiPassword: 'sênha-do-wifi' };
const filesIn = (folder) =>
  [...device.files.keys()].filter((uri) => uri.includes(folder) && uri.endsWith('.jpg'));

async function onStartedJob() {
  const scene = await signedIn(async ({ office, worker, job }) => {
    await office.patch(`/office/properties/${job.propertyId}`, {
      ...SECRETS,
      lat: -23.5,
      lng: -46.6,
    });
    await worker.step(await worker.step(job, 'accepted'), 'in_progress');
  });
  await scene.app.tap(/Test House/);
  return scene;
}

async function takePhoto(app) {
  await app.tap('Take photos');
  await app.choose('Other');
  await app.type('Which area?', ' Sótão ');
  await app.tap('Take photo');
  await app.sees('1 photo on this job');
}

test('a shot is shrunk, outlives an emptied cache and a moved documents folder, and uploads in the background', async () => {
  const { app, office } = await onStartedJob();
  connectBy('none');
  await takePhoto(app);
  expect([filesIn('cache'), filesIn('documents').length]).toEqual([[], 1]);

  // An iOS update moves the app's folders.
  device.files = new Map(
    [...device.files]
      .filter(([uri]) => !uri.includes('cache'))
      .map(([uri, file]) => [uri.replace('first', 'second'), file]),
  );
  device.documents = 'file:///second/documents';
  await launchHeadless();
  connectBy('wifi');
  await runBackgroundTask();
  expect(await office.get('/office/photos')).toMatchObject([{ area: 'Sótão', phase: 'proof' }]);
  expect(device.uploaded).toMatchObject([
    { width: 1536, height: 2048, format: 'jpeg', compress: 0.7 },
  ]);
  expect(filesIn('documents')).toEqual([]);
});

test('with Wi-Fi only, Complete goes over mobile data and the photo follows on Wi-Fi', async () => {
  device.storage.settings = '{"wifiOnly":true}';
  connectBy('cellular');
  const { app, office, job } = await onStartedJob();
  await app.tap('Complete');
  await app.sees('Add at least one photo.');
  await takePhoto(app);
  await app.tap('Back');
  await app.tap('Complete');
  await officeSees(office, job, { status: 'completed', photosToCome: 1 });
  await app.sees('Waiting for Wi-Fi');
  connectBy('wifi');
  await app.sees('Uploaded');
  await officeSees(office, job, { photosToCome: 0 });
});

test('secrets are encrypted with a key in the keychain, and open offline after a restart', async () => {
  const { app } = await onStartedJob();
  await app.sees(SECRETS.accessCode);
  await eventually(() => expect(Object.keys(device.storage).join()).toContain('/access'));
  const dump = JSON.stringify([device.storage, [...device.files], [...device.keychain]]);
  const decoded = Object.values(device.storage)
    .map((it) => Buffer.from(it, 'base64'))
    .join();
  for (const secret of Object.values(SECRETS)) expect(dump + decoded).not.toContain(secret);
  expect(device.keychain.get('cipher-key').keychainAccessible).toBe('after first unlock');

  connectBy('none');
  const again = await launch();
  await again.tap(/Test House/);
  await again.tap('Copy: Wi-Fi password');
  expect(device.clipboard).toBe(SECRETS.wifiPassword);
});

test('Directions open by position, or from the address when location is denied; a map needs its key', async () => {
  device.extra.hasMapKey = true;
  const { app } = await onStartedJob();
  const prefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  await app.tap('Directions');
  await eventually(() => expect(device.opened).toEqual([`${prefix}-23.5%2C-46.6`]));
  device.permissions.location = 'denied';
  await app.tap('Directions');
  await eventually(() => expect(device.opened[1]).toBe(`${prefix}1%20Test%20Street`));
  const maps = ({ screen }) => screen.queryAllByTestId('Map', { includeHiddenElements: true });
  expect(maps(app)).toHaveLength(1);

  device.extra.hasMapKey = false;
  const again = await launch();
  await again.tap(/Test House/);
  await again.sees('Directions');
  expect(maps(again)).toHaveLength(0);
});

test('with the camera denied she gets an explainer and Open settings, and the library still works', async () => {
  device.permissions.camera = 'denied';
  const { app, office } = await onStartedJob();
  await app.tap('Take photos');
  await app.sees(/The app needs the camera/);
  await app.tap('Open settings');
  expect(device.opened).toEqual(['settings']);
  await app.tap('Back');

  await app.tap('Report an incident');
  await app.type('Description', 'Broken vase');
  await app.tap('Library');
  await app.sees('Remove');
  await app.tap('Submit');
  await eventually(async () =>
    expect(await office.get('/office/incidents')).toMatchObject([{ photosToCome: 0 }]),
  );
  expect(device.uploaded).toMatchObject([{ width: 600, height: 800 }]);
});

test('the agenda, extras, invoices and tickets work on this platform', async () => {
  const { app, office } = await onStartedJob();
  await app.tap('Request extra pay');
  await app.type('Description', 'Windows');
  await app.type('Amount (BRL)', '25,50');
  await app.tap('Submit');
  const { id } = await eventually(async () => {
    const [extra] = await office.get('/office/extras');
    expect(extra.amountCents).toBe(2550);
    return extra;
  });
  await office.post(`/office/extras/${id}/approve`);
  await eventually(() =>
    expect(device.notifications.at(-1).body).toBe('Extra pay approved: Windows'),
  );

  await app.tap('New ticket');
  await app.type('Title', 'Leaking tap');
  await app.type('Description', 'In the kitchen');
  await app.tap('Submit');
  await app.tap(/Leaking tap/);
  await app.tap('Mark done');
  await eventually(async () =>
    expect(await office.get('/office/tickets')).toMatchObject([{ status: 'done' }]),
  );
  await app.tap('Back');
  await app.tap('Back');

  await app.openTab('Agenda');
  await app.tap(/, 1 job$/);
  await app.sees('You have jobs that day.');
  await app.openTab('Invoices');
  await app.tap(/25\.50/);
  await app.sees(/Windows$/, 'Approved extras');
});
