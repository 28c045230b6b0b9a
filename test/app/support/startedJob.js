import { device } from '../fakes/device';
import { signedIn } from './phone';

export const SECRETS = { accessCode: '4821#door', wifiPassword: 'sênha-do-wifi' };
export const filesIn = (folder) =>
  [...device.files.keys()].filter((uri) => uri.includes(folder) && uri.endsWith('.jpg'));

export async function onStartedJob({ wifiOnly = false } = {}) {
  const scene = await signedIn(async ({ office, worker, job }) => {
    await office.patch(`/office/properties/${job.propertyId}`, {
      ...SECRETS,
      lat: -23.5,
      lng: -46.6,
    });
    await worker.step(await worker.step(job, 'accepted'), 'in_progress');
  });
  const { app } = scene;
  if (wifiOnly) {
    await app.openTab('Profile');
    await app.flip(/Wi-Fi/);
    await app.openTab(/^Schedule/);
  }
  await app.tap(/Test House/);
  return scene;
}

export async function takePhoto(app) {
  await app.tap('Take photos');
  await app.choose('Other');
  await app.type('Which area?', ' Sótão ');
  await app.tap('Take photo');
  await app.sees('1 photo on this job');
}
