import { device } from './fakes/device';
import { connectBy } from './support/network';
import { eventually, launchHeadless, officeSees } from './support/phone';
import { filesIn, onStartedJob, takePhoto } from './support/startedJob';
import { runBackgroundTask } from './support/system';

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

test('with rotation lock on, a shot taken sideways is saved upright', async () => {
  const { app } = await onStartedJob();
  device.heldSideways = true;
  await takePhoto(app);
  await eventually(() => expect(device.uploaded).toMatchObject([{ width: 2048, height: 1536 }]));
});
