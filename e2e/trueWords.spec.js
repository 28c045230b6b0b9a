// What the app says of a write is true, and says which write it means.
import { HOUR } from '../server/test/support/company.js';
import { HOUSE, test } from './support/crew.js';
import { answering, expect, officeSees, SLOW_LINK } from './support/fixtures.js';
import { inspect } from './support/inspection.js';

const isWrite = ({ pathname }) => /\/(status|batch)$/.test(pathname);
const unavailable = answering(503, { code: 'unavailable' });

test.use(SLOW_LINK);

test('an Accept whose reply was lost is never called unsent', async ({ app, office, crew }) => {
  const job = await crew.signInToOffer();
  await app.page.route('**/me/changes?*', unavailable);
  await app.page.reload();
  await app.page.route(isWrite, (route) => route.fetch().then(() => unavailable(route)));
  await app.tap('answer.accept');
  await officeSees(office, job, { status: 'accepted' });
  await expect(app.group(HOUSE)).toContainText(
    app.t('delivery.unconfirmed') + app.t('delivery.mayHaveIt'),
  );
  await app.banner().click();
  await app.tap('outbox.sendNow');
  await expect(app.text(app.t('outbox.serverFailing'))).toBeVisible();
  await app.page.unroute('**/me/changes?*');
  await app.tap('outbox.sendNow');
  await app.tap('common.back');
  await expect(app.text(app.t('delivery.sent'), app.group(HOUSE))).toBeVisible();
});

test('an answer that cannot get through can be retried or discarded', async ({ app, crew }) => {
  await crew.offer('Barn', { startsIn: 3 * HOUR });
  await crew.signInToOffer();
  await app.page.route(isWrite, (route) => route.fulfill({ status: 403, body: 'Blocked' }));
  for (const name of [HOUSE, 'Barn']) await app.decline(name, 'See ../rota');
  await expect(app.group('Barn')).toContainText(app.t('delivery.stuck'), { timeout: 60_000 });
  await inspect(app.page, 'stuck-cards');

  await app.banner().click();
  await inspect(app.page, 'stuck-outbox');
  await app.button(app.t('common.discard')).first().click();
  await app.tap('common.discard', app.dialog());
  await expect(app.notice(HOUSE)).toContainText(app.t('delivery.unsure'));
  await app.tap('common.back');
  await app.page.unroute(isWrite);
  await app.tap('common.retry', app.group('Barn'));
  await expect(app.text(app.t('delivery.sent'), app.group('Barn'))).toBeVisible();
});

test('a Decline that lost to her other phone’s Accept is named as what failed', async ({
  app,
  crew,
}) => {
  const job = await crew.signInToOffer();
  await app.goOffline();
  await app.decline(HOUSE, 'changed my mind');
  await crew.worker.step(job, 'accepted');
  await app.setOffline(false);
  await expect(
    app.text(`${app.t('writes.declined')} · ${app.t('delivery.refused')}`, app.group(HOUSE)),
  ).toBeVisible();
  await expect(app.text(app.t('status.accepted'), app.group(HOUSE))).toBeVisible();
  await inspect(app.page, 'other-phone');
});

test('Send now says that there is no connection, and an Undo is not “All sent”', async ({
  app,
  crew,
}) => {
  await crew.signInToOffer();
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
  await expect(app.banner()).toHaveText(new RegExp(`^${app.t('banner.nothingQueued')}`));
  expect(await app.page.evaluate(() => window.said)).not.toContain(app.t('banner.allSent'));
});

test('outbox rows say what they are, and Undo says what goes with it', async ({
  app,
  office,
  crew,
  addCompany,
}) => {
  await office.post('/office/catalog-items', { name: 'Soap', kind: 'supply' });
  const job = await crew.offer();
  await crew.signInToBoth(await addCompany({ name: 'Other Company' }));
  await app.openJob(HOUSE);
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
  await app.page.getByRole('textbox', { name: 'BRL' }).fill('25');
  await app.attachPhoto();
  await app.tap('common.submit');
  await expect(app.group(app.t('extras.title'))).toContainText('Cleaned the oven');

  await app.restartOffline();
  await app.banner().click();
  const supply = `${app.t('writes.supply')} · 3 × Soap · ${app.t('supplyAction.request')}`;
  await expect(app.text(supply)).toBeVisible();
  await expect(
    app.page.getByText(new RegExp(`^${app.t('writes.extra')} · R\\$\\s?25.00$`)),
  ).toBeVisible();
  await expect(app.page.getByText(/^Test House · .* · Test Company$/)).toHaveCount(5);
  await app.text(app.t('outbox.photosOf.extra')).scrollIntoViewIfNeeded();
  await inspect(app.page, 'outbox');

  const undo = app.button(app.t('common.undo'));
  await undo.last().click();
  await expect(app.dialog()).toContainText(app.t('ask.photos', { count: 1 }));
  await app.tap('ask.undo.label', app.dialog());
  await expect(app.text(app.t('outbox.photosOf.extra'))).toHaveCount(0);
  await undo.first().click();
  await expect(app.dialog()).toContainText(app.t('writes.in_progress'));
  await inspect(app.page, 'undo');
  await app.tap('ask.undo.label', app.dialog());
  await expect(undo).toHaveCount(1);
  await app.restoreApi();
  await expect.poll(() => office.get(`/office/supply-lines?jobId=${job.id}`)).toHaveLength(1);
  expect((await office.job(job)).status).toBe('pending');
});
