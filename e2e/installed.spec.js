// The browser build as she keeps it on her phone: closed and opened again, often with no signal.
import { chromium } from '@playwright/test';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeServiceWorker } from '../scripts/serviceWorker.js';
import { JPEG } from '../server/test/support/company.js';
import { appIn, isApi } from './support/app.js';
import { LAUNCH_OPTIONS, SMALL_PHONE } from './support/chromium.js';
import { addOffice, test as base, expect, officeSees, withServer } from './support/fixtures.js';
import { keptPictures } from './support/keptPictures.js';
import { drawnSize } from './support/working.js';

const test = base.extend({
  /** A server with its own copy of the build, so that a test can release another. */
  async site({}, provide, testInfo) {
    const webDir = testInfo.outputPath('web');
    await cp('dist/web', webDir, { recursive: true });
    await withServer({ webDir }, (server) => provide({ ...server, webDir }));
  },
  office: async ({ site }, provide) => provide(await addOffice(site)),
  /** Closes the browser if it is open, and starts it on the same profile. Gives the app, not yet opened. */
  async startBrowser({ site }, provide, testInfo) {
    let browser;
    await provide(async (options) => {
      await browser?.close();
      browser = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...LAUNCH_OPTIONS,
        ...SMALL_PHONE,
        serviceWorkers: 'allow',
        ...options,
      });
      return appIn(browser.pages()[0], site.url, SMALL_PHONE.locale.slice(0, 2));
    });
    await browser?.close();
  },
});

const untilInstalled = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('with the browser closed and no signal, it starts, shows the way in, and keeps her answer', async ({
  startBrowser,
  office,
  worker,
}) => {
  const house = `/office/properties/${office.property.id}`;
  await office.patch(house, { accessCode: '4411#' });
  await office.upload('POST', `${house}/photos`, JPEG);
  await office.underWay(worker);
  const offer = await office.assignAt(worker, 'Loft');
  const expectWayIn = async (app) => {
    await app.openJob('Test House');
    await expect(app.text('4411#')).toBeVisible();
    const photo = app.page.getByAltText(app.t('access.housePhoto', { number: 1 }));
    await expect(photo).toHaveAttribute('src', /^blob:/);
    await expect.poll(async () => (await drawnSize(photo))[0]).toBeGreaterThan(0);
    await app.tap('common.back');
  };

  let app = await startBrowser();
  await app.signIn(worker);
  await expect.poll(() => keptPictures(app.page)).toBe(2);
  await expectWayIn(app);
  await untilInstalled(app);

  app = await startBrowser({ offline: true });
  await (await app.page.context().newCDPSession(app.page)).send('Network.clearBrowserCache');
  const missing = [];
  app.page.on('requestfailed', (request) => missing.push(new URL(request.url())));
  await app.open();
  await expectWayIn(app);
  expect(missing.filter((url) => !isApi(url)).map(String)).toEqual([]);
  await app.decline('Loft', 'No transport');
  await expect(app.group('Loft')).toContainText(app.t('delivery.unsent'));

  app = await startBrowser({ offline: true });
  await app.open();
  await expect(app.group('Loft')).toContainText(app.t('delivery.unsent'));
  expect(await office.job(offer)).toMatchObject({ status: 'pending' });
  await app.setOffline(false);
  await officeSees(office, offer, { status: 'declined', declineReason: 'No transport' });
});

test('it can be installed, asks to keep its storage, and caches only its own files', async ({
  site,
  startBrowser,
  office,
  worker,
}) => {
  await office.assign(worker);
  let app = await startBrowser();
  await app.page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await app.open();
  await untilInstalled(app);
  expect(await app.page.evaluate(() => window.askedToPersist)).toBeUndefined();
  const devtools = await app.page.context().newCDPSession(app.page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons, ...manifest } = JSON.parse(data);
  expect(manifest).toMatchObject({ name: 'Cleaning Crew Field', display: 'standalone' });
  expect(icons.map(({ sizes }) => sizes)).toEqual(['192x192', '512x512']);
  for (const { src } of icons) await expect(await app.page.request.get(site.url + src)).toBeOK();

  const fromCache = [];
  app.page.context().on('response', (reply) => {
    if (reply.fromServiceWorker()) fromCache.push(new URL(reply.url()));
  });
  await app.signIn(worker);
  await app.group('Test House').waitFor();
  expect(await app.page.evaluate(() => window.askedToPersist)).toBe(true);
  expect(fromCache.filter(isApi)).toEqual([]);

  app = await startBrowser();
  // A link that carries nothing: no request fails, and none is answered.
  await app.page.context().route('**', () => {});
  await app.open();
  await expect(app.group('Test House')).toBeVisible();
});

test('a new release waits for the next start, which loses nothing queued', async ({
  site,
  startBrowser,
  office,
  worker,
}) => {
  const [queued] = [await office.assignAt(worker, 'Loft'), await office.assignAt(worker, 'Barn')];
  const app = await startBrowser();
  const { page } = app;
  await app.signIn(worker);
  await app.group('Loft').waitFor();
  await untilInstalled(app);
  await app.setOffline(true);
  await app.cutApi();
  // Playwright's routes can miss a request of a page with a service worker, so the server holds writes too.
  const releaseWrites = await new Promise((isHeld) =>
    site.database.write(() => new Promise(isHeld)),
  );
  await app.decline('Loft', 'No transport');
  await app.tap('answer.decline', app.group('Barn'));
  await app.field('declineReason').fill('Half a reas');

  const index = path.join(site.webDir, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace('<body', '<body id="next"'));
  await writeServiceWorker(site.webDir);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const isWaiting = async () => Boolean((await navigator.serviceWorker.getRegistration()).waiting);
  await expect.poll(() => page.evaluate(isWaiting)).toBe(true);
  // Another tab must not take it up under her form either.
  const other = appIn(await page.context().newPage(), site.url, SMALL_PHONE.locale.slice(0, 2));
  await other.open();
  await other.text(app.t('cannotStart.otherTab')).waitFor();
  await other.page.close();
  await expect(app.field('declineReason')).toHaveValue('Half a reas');
  await expect(page.locator('#next')).toHaveCount(0);

  await page.reload();
  await expect(page.locator('#next')).toContainText('No transport');
  await expect(app.banner()).toContainText(app.t('banner.queued', { count: 1 }));
  releaseWrites();
  await app.restoreApi();
  await officeSees(office, queued, { status: 'declined' });
});
