import { JPEG } from '../server/test/support/company.js';
import { answering, expect, officeSees, test } from './support/fixtures.js';
import { keptPictures } from './support/keptPictures.js';
import { look } from './support/inspection.js';
import {
  drawnSize,
  isUpload,
  openOutbox,
  openStartedJob,
  pickFromLibrary,
  picture,
  testOnJob,
} from './support/working.js';

const refusing = answering(422, { code: 'photo_not_jpeg' });

const addHousePhoto = async (office) =>
  office.upload(
    'POST',
    `/office/properties/${office.property.id}/photos`,
    await picture(900, 1600),
  );

test('pictures are kept from the Accept, shown whole with no signal, and purged', async ({
  app,
  page,
  office,
  worker,
}) => {
  await addHousePhoto(office);
  const item = await office.post('/office/catalog-items', { name: 'Towel', kind: 'linen' });
  await office.upload('PUT', `/office/catalog-items/${item.id}/picture`, JPEG);
  const job = await office.assign(worker);
  await app.signIn(worker);
  await app.tap('answer.accept');
  await officeSees(office, job, { status: 'accepted' });
  await expect.poll(() => keptPictures(page)).toBe(3);

  await app.restartOffline();
  await app.openJob('Test House');
  const label = app.t('access.housePhoto', { number: 1 });
  const house = page.getByAltText(label);
  await expect.poll(() => drawnSize(house)).toEqual([900, 1600]);
  await expect(house).toHaveCSS('object-fit', 'contain');
  await look(page, 'house', app.button(app.t('photos.enlarge', { label })));
  await house.click({ force: true });
  await expect.poll(() => drawnSize(app.dialog().getByAltText(label))).toEqual([900, 1600]);
  await look(page, 'viewer');
  await app.tap('common.back', app.dialog());
  await app.tap('supplies.add');
  await expect
    .poll(async () => (await drawnSize(app.button('Towel').locator('img')))[0])
    .toBeGreaterThan(0);
  await app.button('Towel').click();
  await app.button(app.t('photos.enlarge', { label: 'Towel' })).click({ trial: true });
  await look(page, 'supply');

  await app.restoreApi();
  await office.cancel(job);
  await expect.poll(() => keptPictures(page)).toBe(1);
  await app.open();
  await app.tab('profile').click();
  await app.tap('profile.signOut');
  await expect.poll(() => keptPictures(page)).toBe(0);
});

test('a picture that failed loads when the signal returns', async ({
  app,
  page,
  office,
  worker,
}) => {
  await addHousePhoto(office);
  await office.assign(worker);
  await app.signIn(worker);
  await app.openJob('Test House');
  await expect(app.text(office.property.address)).toBeVisible();
  await app.restartOffline();
  const failed = page.waitForEvent('requestfailed', (it) => it.url().includes('/pictures/'));
  await app.openJob('Test House');
  await failed;
  await app.restoreApi();
  await expect
    .poll(() => drawnSize(page.getByAltText(app.t('access.housePhoto', { number: 1 }))))
    .toEqual([900, 1600]);
});

test('a grid fetches thumbnails and a tap the whole photo, and with no signal both say so', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await office.underWay(worker);
  await worker.addPhoto(await picture(2000, 1000), 'job', job.id, { area: 'Attic' });
  await app.signIn(worker);
  await app.openJob('Test House');
  await expect.poll(() => drawnSize(page.getByAltText('Attic'))).toEqual([400, 200]);
  await app.button(app.t('photos.enlarge', { label: 'Attic' })).click();
  await expect.poll(() => drawnSize(app.dialog().getByAltText('Attic'))).toEqual([2000, 1000]);

  await app.restartOffline();
  await app.openJob('Test House');
  const why = app.t('picture.offline');
  await expect(app.text(why)).toBeVisible();
  await look(page, 'grid', app.text(why));
  await app.button(app.t('photos.enlarge', { label: 'Attic' })).click();
  await expect(app.text(why, app.dialog())).toBeVisible();
  await look(page, 'viewer');
});

testOnJob('a wrong shot is discarded while it is queued', async ({ app, page, office }) => {
  await app.setOffline(true);
  await app.takeProof(2);
  const discard = app.button(app.t('common.discard'));
  await look(page, 'queued', discard.first());
  await discard.first().click();
  await app.tap('common.discard', app.dialog());
  await expect(app.text(app.t('upload.queued'))).toHaveCount(1);

  await app.tap('common.discard');
  await app.setOffline(false);
  await expect(app.text(app.t('upload.uploaded'))).toBeVisible();
  await app.tap('common.discard', app.dialog());
  await expect(app.text(app.t('errors.too_late'))).toBeVisible();
  expect(await office.get('/office/photos')).toHaveLength(1);
});

test('discarding a completed job’s only photo warns her, and its pay shows as waiting', async ({
  app,
  page,
  office,
  worker,
}) => {
  await page.route(isUpload, refusing);
  const job = await openStartedJob({ app, office, worker }, { payCents: 9000 });
  await app.takeProof(1);
  await app.tap('job.complete');
  await officeSees(office, job, { status: 'completed', photosToCome: 1 });
  await app.tap('common.discard');
  await expect(app.dialog()).toContainText(app.t('confirm.discardProof.text'));
  await look(page, 'warning');
  await app.tap('common.discard', app.dialog());
  await officeSees(office, job, { photosToCome: 0 });
  const waits = app.text(app.t('proof.payWaits'));
  await look(page, 'job', waits);

  await app.tap('common.back');
  await app.tab('invoices').click();
  await expect(waits).toBeVisible();
  await look(page, 'invoices');
  await waits.click();
  await page.unroute(isUpload);
  await app.takeProof(1);
  await expect(waits).toHaveCount(0);
  expect(await office.get('/office/invoices')).toMatchObject([{ totalCents: 9000 }]);
});

test('discarding an incident’s only photo warns her, and it asks for another', async ({
  app,
  page,
  office,
  worker,
}) => {
  await page.route(isUpload, refusing);
  await openStartedJob({ app, office, worker });
  await app.tap('incidents.add');
  await app.field('description').fill('Broken vase');
  await app.attachPhoto();
  await app.tap('common.submit');
  await expect(app.text(app.t('upload.failed'))).toBeVisible();
  await app.tap('common.discard');
  await expect(app.dialog()).toContainText(app.t('confirm.discardEvidence.text'));
  await app.tap('common.discard', app.dialog());
  await expect.poll(() => office.get('/office/incidents')).toMatchObject([{ photosToCome: 0 }]);
  await expect(app.text(app.t('incidents.noPhoto'))).toBeVisible();
  await look(page, 'incident', app.button(app.t('camera.library')));
  await page.unroute(isUpload);
  await app.attachPhoto();
  await expect.poll(() => office.get('/office/photos')).toMatchObject([{ parentType: 'incident' }]);
});

testOnJob(
  'Submit waits for a picture that is being prepared, and an unreadable file says so',
  async ({ app, page, office }) => {
    await app.tap('extras.add');
    await app.field('description').fill('Whole attic');
    await page.getByLabel('BRL').fill('25');
    // Encoding is held, as a large picture holds it on a slow phone.
    await page.evaluate(() => {
      const { toBlob } = HTMLCanvasElement.prototype;
      const released = new Promise((resolve) => (window.release = resolve));
      HTMLCanvasElement.prototype.toBlob = function held(...input) {
        released.then(() => toBlob.apply(this, input));
      };
    });
    await pickFromLibrary(app, Buffer.from('not a picture'));
    await expect(app.text(app.t('errors.picture_unreadable'))).toBeVisible();

    await pickFromLibrary(app, await picture(3000, 2000));
    await expect(app.button(app.t('common.submit'))).toBeDisabled();
    await page.screenshot({ path: test.info().outputPath('preparing.png') });
    await page.evaluate(() => window.release());
    await app.tap('common.submit');
    await expect.poll(() => office.get('/office/photos')).toMatchObject([{ parentType: 'extra' }]);
  },
);

test('each area is offered once, the shutter stays in view, and her area is remembered', async ({
  app,
  page,
  office,
  worker,
}) => {
  const rooms = Array.from({ length: 12 }, (_, at) => `Suíte ${at + 1}`);
  const areas = ['Cozinha', 'sala', 'AREA EXTERNA', ...rooms];
  await office.patch(`/office/properties/${office.property.id}`, { areas });
  await openStartedJob({ app, office, worker });
  await app.tap('photos.add');
  await expect(page.getByRole('radio')).toHaveCount(6 + rooms.length);
  await expect(app.button(app.t('camera.shoot'))).toBeInViewport({ ratio: 1 });
  await app.tap('common.back');
  await app.takeProof(1, app.t('areas.Living'));
  await expect.poll(() => office.get('/office/photos')).toMatchObject([{ area: 'Living' }]);
  await app.tap('photos.add');
  await expect(page.getByRole('radio', { name: app.t('areas.Living') })).toBeChecked();
  await expect(app.button(app.t('camera.shoot'))).toBeEnabled();
  await look(page, 'camera');
  await app.choose(app.t('areas.Other'));
  await expect(app.field('otherArea')).toBeInViewport();
  await app.field('otherArea').fill('Varanda'.repeat(20));
  await look(page, 'long');
});

testOnJob(
  'a photo that could not be saved says so beside the shutter until the next one',
  async ({ app, page }) => {
    await app.tap('photos.add');
    await page.clock.install();
    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = () => {
        IDBObjectStore.prototype.put = put;
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await app.tap('camera.shoot');
    const failure = app.text(app.t('errors.photo_not_saved'));
    await expect(failure).toBeVisible();
    await page.clock.runFor(10_000);
    await expect(failure).toBeInViewport({ ratio: 1 });
    await look(page, 'failed');
    await app.tap('camera.shoot');
    await expect(app.text(app.t('photos.taken', { count: 1 }))).toBeVisible();
    await expect(failure).toHaveCount(0);
  },
);

test('she is not asked for a photo of her predecessor’s incident', async ({
  app,
  office,
  worker,
}) => {
  const predecessor = await office.hire();
  const job = await predecessor.step(await office.assign(predecessor), 'accepted');
  await predecessor.add('/incidents', {
    jobId: job.id,
    category: 'damage',
    description: 'Broken vase',
    photoIds: [crypto.randomUUID()],
  });
  await worker.step(await office.change(job, { assigneeId: worker.id }), 'accepted');
  await app.signIn(worker);
  await app.openJob('Test House');
  await expect(app.text(app.t('incidents.noPhoto'))).toBeVisible();
  await expect(app.button(app.t('camera.library'))).toHaveCount(0);
});

test('a photo that keeps failing says so, and a refused one says why and goes with Send now', async ({
  app,
  page,
  office,
  worker,
}) => {
  await page.route(isUpload, answering(500, {}));
  await openStartedJob({ app, office, worker });
  await app.takeProof(1);
  await expect(app.text(app.t('upload.retrying'))).toBeVisible();
  await look(page, 'retrying', app.button(app.t('common.discard')));

  await page.route(isUpload, refusing);
  await app.tap('common.retry');
  await expect(app.text(app.t('errors.photo_not_jpeg'))).toBeVisible();
  await look(page, 'refused', app.button(app.t('common.discard')));
  await page.unroute(isUpload);
  await app.tap('common.back');
  await openOutbox(app);
  await app.tap('outbox.sendNow');
  await expect.poll(() => office.get('/office/photos')).toHaveLength(1);
});

test('a door code that cannot be fetched says so, and an old one carries a warning', async ({
  app,
  page,
  office,
  worker,
}) => {
  const setCode = (accessCode) =>
    office.patch(`/office/properties/${office.property.id}`, { accessCode });
  const isAccess = ({ pathname }) => pathname.endsWith('/access');
  await setCode('1111');
  await page.route(isAccess, answering(500, {}));
  await openStartedJob({ app, office, worker });
  await expect(app.text(app.t('list.failed'), app.group(app.t('access.title')))).toBeVisible();
  await page.unroute(isAccess);
  await expect(app.text('1111')).toBeVisible({ timeout: 30_000 });

  await page.route(isAccess, answering(500, {}));
  await setCode('2222');
  const warning = app.text(app.t('access.outdated'));
  await expect(warning).toBeVisible();
  await look(page, 'outdated', app.text('1111'));
  await page.unroute(isAccess);
  await expect(app.text('2222')).toBeVisible({ timeout: 30_000 });
  await expect(warning).toHaveCount(0);
});
