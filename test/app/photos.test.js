import { device, isIos } from './fakes/device';
import { connectBy } from './support/network';
import { eventually, launchHeadless, officeSees } from './support/phone';
import { filesIn, onStartedJob, takePhoto } from './support/startedJob';
import { returnToApp, runBackgroundTask, suspendApp } from './support/system';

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
  connectBy('cellular');
  const { app, office, job } = await onStartedJob({ wifiOnly: true });
  await app.tap('Complete');
  await app.sees('Add at least one photo.');
  await takePhoto(app);
  await app.tap('Back');
  await app.tap('Complete');
  await app.tap('Complete', 'Complete this job?');
  await officeSees(office, job, { status: 'completed', photosToCome: 1 });
  await app.sees('Waiting for Wi-Fi');
  connectBy('wifi');
  await app.sees('Uploaded');
  await officeSees(office, job, { photosToCome: 0 });
});

test('with rotation lock on, a shot taken sideways is saved upright', async () => {
  const { app } = await onStartedJob();
  device.heldSideways = true;
  await takePhoto(app);
  await eventually(() => expect(device.uploaded).toMatchObject([{ width: 2048, height: 1536 }]));
});

/** Three shots are queued, and the first is on its way. `finish` lets the uploads end. */
async function uploadingThree(settings) {
  const scene = await onStartedJob(settings);
  let finish;
  device.slowUploads = new Promise((resolve) => (finish = resolve));
  await takePhoto(scene.app);
  for (const count of [2, 3]) {
    await scene.app.tap('Take photo');
    await scene.app.sees(`${count} photos on this job`);
  }
  await eventually(() => expect(device.uploads).toHaveLength(1));
  return { ...scene, finish };
}

const officeHas = (office, count) =>
  eventually(async () => expect(await office.get('/office/photos')).toHaveLength(count));

test('iOS uploads every photo while the app is suspended, and Android sends them when it next may', async () => {
  const { office, finish } = await uploadingThree();
  await suspendApp();
  finish();
  await officeHas(office, isIos() ? 3 : 0);
  await runBackgroundTask();
  await officeHas(office, 3);
  await eventually(() => expect(filesIn('documents/photos')).toEqual([]));
  expect(device.uploaded).toHaveLength(3);
});

test('with Wi-Fi only, leaving the Wi-Fi while the app is suspended sends no photo over mobile data', async () => {
  const { app, office, finish } = await uploadingThree({ wifiOnly: true });
  await suspendApp();
  connectBy('cellular');
  finish();
  returnToApp();
  await app.tap('Back');
  await eventually(() => expect(app.screen.getAllByText('Waiting for Wi-Fi')).toHaveLength(3));
  connectBy('wifi');
  await officeHas(office, 3);
  expect(device.uploaded.map(({ over }) => over)).toEqual(['wifi', 'wifi', 'wifi']);
});
