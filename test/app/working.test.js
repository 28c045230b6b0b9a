import { Platform } from 'react-native';
import { JPEG } from '../../server/test/support/company';
import { device } from './fakes/device';
import { connectBy } from './support/network';
import { eventually, launch, signedIn } from './support/phone';
import { onStartedJob, SECRETS } from './support/startedJob';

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

test('an accepted job’s house photo is kept as a whole file, until she signs out', async () => {
  const { app } = await signedIn(async ({ office, worker, job }) => {
    await office.upload('POST', `/office/properties/${job.propertyId}/photos`, JPEG);
    await worker.step(job, 'accepted');
  });
  const kept = () => [...device.files].filter(([uri]) => uri.includes('/pictures/'));
  const [, bytes] = await eventually(() => {
    const full = kept().find(([uri]) => uri.endsWith('-full'));
    expect(full).toBeDefined();
    return full;
  });
  expect(Buffer.from(bytes).toString('hex')).toMatch(/^ffd8.*ffd9$/);

  await app.openTab('Profile');
  await app.tap('Sign out');
  await eventually(() => expect(kept()).toEqual([]));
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
  await app.sees('Extra pay approved');

  await app.tap('New ticket');
  await app.type('Title', 'Leaking tap');
  await app.type('Description', 'In the kitchen');
  await app.tap('Submit');
  await app.tap(/Leaking tap/);
  await app.tap('Mark done');
  await app.tap('Yes, it is done');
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
