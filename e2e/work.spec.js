import { HOUR, JPEG } from '../server/test/support/company.js';
import { expect, officeSees, test } from './support/fixtures.js';
import { look } from './support/inspection.js';
import {
  isUpload,
  openOutbox,
  openStartedJob,
  openTab,
  restartOnJob,
  testOnJob,
  write,
} from './support/working.js';

const SECRETS = {
  accessCode: '4821#door',
  keyLocation: 'Under the blue pot',
  wifiName: 'LoftNet',
  wifiPassword: 'hunter22wifi',
};

testOnJob('queued photos outlive a restart', async ({ app, office, job }) => {
  await app.setOffline(true);
  await app.takeProof(3, 'Kitchen');
  await app.restartOffline();
  await expect(app.banner()).toContainText(app.t('banner.queued', { count: 3 }));
  await app.openJob('Test House');
  await expect(app.text('Queued')).toHaveCount(3);
  await app.restoreApi();
  await expect(app.text('Uploaded')).toHaveCount(3);
  await expect(app.text('Kitchen')).toHaveCount(3);
  expect(await office.get(`/office/photos?jobId=${job.id}`)).toHaveLength(3);

  // The fake camera films a green field. A tile holds two pictures while it changes to the server's.
  const areGreen = (pictures) =>
    pictures.map((picture) => {
      const canvas = new OffscreenCanvas(1, 1).getContext('2d');
      canvas.drawImage(picture, 0, 0, 1, 1);
      return canvas.getImageData(0, 0, 1, 1).data[1] > 100;
    });
  await expect
    .poll(() => app.page.getByAltText('Kitchen').evaluateAll(areGreen))
    .toEqual([true, true, true]);
});

test('a whole job done offline reaches the office in order over mobile data, and its photo on Wi-Fi', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await office.assign(worker);
  await page.addInitScript(() => {
    const type = () => (navigator.onLine ? (window.linkType ?? 'cellular') : 'none');
    Object.defineProperty(NetworkInformation.prototype, 'type', { get: type });
  });
  await openTab(app, worker, 'profile');
  await page.getByRole('switch').click();
  await app.tab('schedule').click();
  await app.openJob('Test House');
  await app.setOffline(true);
  await app.button('Accept').click();
  await expect(app.text('The access details come once your answer is sent.')).toBeVisible();
  await app.button('Start').click();
  await app.takeProof(1);
  await write(app, 'notes.add', 'All done');
  await app.button('Complete').click();
  await expect(app.banner()).toContainText(app.t('banner.queued', { count: 5 }));

  const reconnectedAt = new Date().toISOString();
  await app.setOffline(false);
  await officeSees(office, job, { status: 'completed', photosToCome: 1 });
  const [{ history }, [note]] = [await office.job(job), await office.get('/office/notes')];
  expect(history.map(({ status }) => status)).toEqual(['accepted', 'in_progress', 'completed']);
  const times = [
    history[0].at,
    history[1].at,
    note.createdAt,
    history[2].at,
    reconnectedAt,
    history[0].arrivedAt,
  ];
  expect(times).toEqual([...new Set(times)].sort());
  await expect(app.text('Waiting for Wi-Fi')).toBeVisible();
  await app.tap('common.back');
  await openOutbox(app);
  await app.tap('outbox.sendNow');
  await expect(app.text(app.t('upload.wifiOnly', { count: 1 }))).toBeVisible();

  await page.evaluate(() => {
    window.linkType = 'wifi';
    navigator.connection.dispatchEvent(new Event('change'));
  });
  await officeSees(office, job, { photosToCome: 0 });
});

test('door codes are there offline, are not stored in the clear, and go when the job is cancelled', async ({
  app,
  page,
  context,
  office,
  worker,
}) => {
  const property = await office.addProperty({ name: 'Loft', ...SECRETS });
  for (let count = 0; count < 2; count += 1)
    await office.upload('POST', `/office/properties/${property.id}/photos`, JPEG);
  const job = await office.assign(worker, { propertyId: property.id });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.signIn(worker);
  await app.openJob('Loft');
  await expect(app.text(app.t('errors.access_hidden'))).toBeVisible();
  await app.button('Accept').click();
  await expect(app.text(SECRETS.wifiPassword)).toBeVisible();

  const photo = page.getByAltText('House photo 1');
  await photo.scrollIntoViewIfNeeded();
  const { x, y } = await photo.boundingBox();
  await page.mouse.move(x + 250, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 50, y + 60, { steps: 10 });
  await page.mouse.up();
  await expect(app.text('2 / 2')).toBeVisible();

  await app.restartOffline();
  await app.openJob('Loft');
  await app.button('Copy: Door code').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(SECRETS.accessCode);
  const dump = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await dump()).toContain('/access');
  for (const secret of Object.values(SECRETS)) expect(await dump()).not.toContain(secret);

  await app.restoreApi();
  await office.cancel(job);
  await expect(app.text(app.t('errors.access_hidden'))).toBeVisible();
  await expect.poll(dump).not.toContain('/access');
  await expect(page.getByRole('button', { name: /Add|Take|Request|Report|New|Start/ })).toHaveCount(
    0,
  );
});

test('her own note can be edited and deleted for 15 minutes', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.underWay(worker);
  await page.clock.install();
  await app.signIn(worker);
  await app.openJob('Test House');
  await write(app, 'notes.add', 'mistake');
  await app.button('Delete').click();
  await app.button('Delete', app.dialog()).click();
  await write(app, 'notes.add', 'first');
  await write(app, 'common.edit', 'second');
  await expect.poll(() => office.get('/office/notes')).toMatchObject([{ text: 'second' }]);
  await page.clock.fastForward(HOUR / 4 + 1000);
  await expect(app.button('Edit')).toHaveCount(0);
});

testOnJob('sign-out warns while a photo is queued', async ({ app, office, worker }) => {
  await app.setOffline(true);
  await app.takeProof(1);
  await app.button('Back').click();
  await app.tab('profile').click();
  await app.button('Sign out').click();
  await expect(app.dialog()).toContainText('1 item is not sent yet.');
  await app.button('Sign out', app.dialog()).click();
  await app.setOffline(false);
  await app.signIn(worker);
  await expect.poll(() => office.get('/office/photos')).toHaveLength(1);
});

test('Complete shows the key’s place before it hides it, and a missing photo has its camera', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.patch(`/office/properties/${office.property.id}`, SECRETS);
  const job = await openStartedJob({ app, office, worker });
  await expect(app.text(SECRETS.keyLocation)).toBeVisible();
  await app.tap('job.complete');
  await expect(app.button(app.t('camera.open'))).toBeInViewport({ ratio: 1 });
  await look(page, 'no-photo');
  await app.tap('camera.open');
  await app.tap('camera.shoot');
  await app.text(app.t('photos.taken', { count: 1 })).waitFor();
  await app.tap('common.back');

  await app.tap('job.complete');
  await expect(app.dialog()).toContainText(SECRETS.keyLocation);
  await look(page, 'complete');
  await app.tap('common.cancel');
  await expect(app.text(SECRETS.keyLocation)).toBeVisible();
  await app.tap('job.complete');
  await app.tap('confirm.complete.label', app.dialog());
  await officeSees(office, job, { status: 'completed' });
});

test('a photo of an earlier offer is marked and does not complete the job, but a raise keeps one', async ({
  app,
  page,
  office,
  worker,
}) => {
  const first = await worker.step(await office.assign(worker, { payCents: 9000 }), 'accepted');
  await app.signIn(worker);
  await app.openJob('Test House');
  await page.route(isUpload, (route) => route.abort());
  await app.takeProof(1);
  const end = new Date(Date.parse(first.end) + HOUR).toISOString();
  await worker.step(
    await worker.step(await office.change(first, { end }), 'accepted'),
    'in_progress',
  );
  await page.unroute(isUpload);
  await expect(app.text(app.t('upload.uploaded'))).toBeVisible({ timeout: 30_000 });
  await expect(app.text(app.t('proof.notProof'))).toHaveCount(1);
  await look(page, 'marked', app.text(app.t('proof.notProof')));
  await app.tap('job.complete');
  await expect(app.text(app.t('proof.noneCounts'))).toBeVisible();
  await look(page, 'refused');

  await app.takeProof(1);
  await office.change(first, { payCents: 9500 });
  await expect(app.group(app.t('job.title'))).toContainText(/95[.,]00/);
  await app.tap('job.complete');
  await expect.poll(() => office.get('/office/invoices')).toMatchObject([{ totalCents: 9500 }]);
  await expect(app.text(app.t('proof.notProof'))).toHaveCount(1);
});

test('an office note is in view when she opens the job, and the office sees that she has read it', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await worker.step(await office.assign(worker), 'accepted');
  const tell = (text) => office.post('/office/notes', { jobId: job.id, text });
  const unread = async () =>
    (await office.get('/office/notes')).filter((it) => !it.readAt).map((it) => it.text);
  const shown = app.group(app.t('notes.fromOffice'));
  await app.signIn(worker);
  await app.group('Test House').waitFor();
  await tell('Do not enter before 16:00');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('before 16:00'));
  await app.openJob('Test House');
  await expect(app.text('Do not enter before 16:00', shown)).toBeInViewport({ ratio: 1 });
  await expect.poll(unread).toEqual([]);

  // She may not be looking at a page that was already open.
  await tell('Guests at three');
  await expect(shown).toContainText(/16:00.*Guests at three/);
  await look(page, 'notes');
  expect(await unread()).toEqual(['Guests at three']);
  await app.tap('notice.gotIt', shown);
  await expect.poll(unread).toEqual([]);
  await restartOnJob(app);
  await expect(app.group(app.t('notes.title'))).toContainText('Guests at three');
  await expect(shown).toHaveCount(0);
});
