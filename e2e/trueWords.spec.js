// What the app says of a write is true, and says which write it means.
import { HOUR } from '../server/test/support/company.js';
import { answering, expect, officeSees, SLOW_LINK, test } from './support/fixtures.js';
import { inspect } from './support/inspection.js';

const NAME = 'Test House';
const unavailable = answering(503, { code: 'unavailable' });

test.use(SLOW_LINK);

test('an Accept whose reply was lost is never called unsent, and Discard does not hide it', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await office.assign(worker);
  await app.signIn(worker);
  const card = app.group(NAME);
  await expect(card).toBeVisible();
  await page.route('**/me/changes?*', unavailable);
  await page.reload();
  await page.route('**/status', unavailable);
  await page.route('**/status', (route) => route.fetch().then(() => unavailable(route)), {
    times: 1,
  });
  await app.tap('answer.accept');
  await officeSees(office, job, { status: 'accepted' });
  await expect(card).toContainText(app.t('delivery.stuck') + app.t('delivery.mayHaveIt'), {
    timeout: 30_000,
  });
  await inspect(page, 'stuck');

  await app.banner().click();
  await app.tap('outbox.sendNow');
  await expect(app.text(app.t('outbox.serverFailing'))).toBeVisible();
  await app.tap('common.discard');
  await app.tap('common.discard', app.dialog());
  await expect(app.notice(NAME)).toContainText(app.t('delivery.unsure'));
  await page.unroute('**/me/changes?*');
  await app.tap('outbox.sendNow');
  await expect(app.text(app.t('delivery.sent'), app.notice(NAME))).toBeVisible();
  await app.tap('common.back');
  await expect(app.text(app.t('status.accepted'), card)).toBeVisible();
  await expect(app.text(app.t('delivery.sent'), card)).toBeVisible();
});

test('a Decline that lost to her other phone’s Accept is named as what failed', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await office.assign(worker);
  await app.signIn(worker);
  await expect(app.group(NAME)).toBeVisible();
  await app.goOffline();
  await app.decline(NAME, 'changed my mind');
  await worker.step(job, 'accepted');
  await app.setOffline(false);
  await expect(
    app.text(`${app.t('writes.declined')} · ${app.t('delivery.refused')}`, app.group(NAME)),
  ).toBeVisible();
  await expect(app.text(app.t('status.accepted'), app.group(NAME))).toBeVisible();
  await inspect(page, 'other-phone');
});

test('Send now says that there is no connection, and an Undo is not “All sent”', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.assign(worker);
  await app.signIn(worker);
  await expect(app.group(NAME)).toBeVisible();
  await app.goOffline();
  await app.tap('answer.accept');
  await app.banner().click();
  await app.tap('outbox.sendNow');
  await expect(app.text(app.t('outbox.noConnection'))).toBeVisible();
  await app.tap('common.undo');
  await expect(app.text(app.t('outbox.empty'))).toBeVisible();

  await app.banner().evaluate((banner) => {
    window.said = [];
    const note = () => window.said.push(banner.textContent);
    new MutationObserver(note).observe(banner, {
      subtree: true,
      characterData: true,
      childList: true,
    });
  });
  await app.setOffline(false);
  await expect(app.banner()).toContainText(app.t('banner.synced', { when: '' }));
  expect(await page.evaluate(() => window.said)).not.toContain(app.t('banner.allSent'));
});

test('outbox rows say what they are, and Undo says what goes with it', async ({
  app,
  page,
  office,
  addCompany,
}) => {
  const first = await office.hire();
  const worker = await (await addCompany({ name: 'Other Company' })).hireAlso(first);
  await office.post('/office/catalog-items', { name: 'Soap', kind: 'supply' });
  const job = await office.assign(first, { startsIn: HOUR });
  await app.signIn(worker);
  await app.choose('Test Company');
  await app.openJob(NAME);
  await expect(app.text(app.t('photos.empty'))).toBeVisible();
  await app.goOffline();
  await app.tap('answer.accept', app.group(app.t('job.title')));
  await app.tap('job.start');
  await app.tap('supplies.add');
  await app.button('Soap').click();
  await app.field('quantity').fill('3');
  await app.tap('common.submit');
  await app.tap('common.back');
  await app.tap('extras.add');
  await app.field('description').fill('Cleaned the oven');
  await page.getByRole('textbox', { name: 'BRL' }).fill('25');
  await app.attachPhoto();
  await app.tap('common.submit');
  await expect(app.group(app.t('extras.title'))).toContainText('Cleaned the oven');

  await app.restartOffline();
  await app.banner().click();
  const supply = `${app.t('writes.supply')} · 3 × Soap · ${app.t('supplyAction.request')}`;
  await expect(app.text(supply)).toBeVisible();
  await expect(
    page.getByText(new RegExp(`^${app.t('writes.extra')} · R\\$\\s?25.00$`)),
  ).toBeVisible();
  await expect(page.getByText(/^Test House · .* · Test Company$/)).toHaveCount(5);
  await app.text(app.t('outbox.photosOf.extra')).scrollIntoViewIfNeeded();
  await inspect(page, 'outbox');

  const undo = app.button(app.t('common.undo'));
  await undo.last().click();
  await expect(app.dialog()).toContainText(app.t('ask.photos', { count: 1 }));
  await app.tap('ask.undo.label', app.dialog());
  await expect(app.text(app.t('outbox.photosOf.extra'))).toHaveCount(0);
  await undo.first().click();
  await expect(app.dialog()).toContainText(app.t('writes.in_progress'));
  await inspect(page, 'undo');
  await app.tap('ask.undo.label', app.dialog());
  await expect(undo).toHaveCount(1);
  await app.restoreApi();
  await expect.poll(() => office.get(`/office/supply-lines?jobId=${job.id}`)).toHaveLength(1);
  expect((await office.job(job)).status).toBe('pending');
});
