import { HOUR } from '../server/test/support/company.js';
import { expect, test } from './support/fixtures.js';
import { inspect } from './support/inspection.js';

const toastIn = (page) => page.getByTestId('toast');

/** Runs in the page, and names the controls that lie under the toast. */
function coveredControls(toast) {
  const box = toast.getBoundingClientRect();
  const isCovered = (control) => {
    const { top, bottom } = control.getBoundingClientRect();
    const isLive = control.checkVisibility() && !control.closest('[inert], [data-testid=toast]');
    return isLive && top < box.bottom - 1 && bottom > box.top + 1;
  };
  const controls = document.querySelectorAll('button, input, [role=radio], [role=tab]');
  return [...controls].filter(isCovered).map((it) => it.ariaLabel ?? it.textContent);
}

const coversNothing = (page) =>
  expect.poll(() => toastIn(page).evaluate(coveredControls)).toEqual([]);

test.beforeEach(async ({ app, office, worker }) => {
  await office.underWay(worker);
  await app.signIn(worker);
  await app.openJob('Test House');
  await expect(app.text(app.t('photos.empty'))).toBeVisible();
});

test('a rota is one toast, which covers no control and opens To answer', async ({
  app,
  page,
  office,
  worker,
}) => {
  await app.tap('photos.add');
  const offer = (_, days) => office.assign(worker, { startsIn: (days + 1) * 24 * HOUR });
  await Promise.all(Array.from({ length: 25 }, offer));
  await expect(toastIn(page)).toHaveText(app.t('notifications.many.offers', { count: 25 }));
  await coversNothing(page);
  await toastIn(page).click();
  await expect(page.getByRole('heading', { name: app.t('toAnswer.title') })).toBeVisible();
  await expect(toastIn(page)).toHaveCount(0);
  // Last, since a toast can end by itself while it is inspected.
  await app.tap('common.back');
  await offer(undefined, 30);
  await expect(toastIn(page)).toBeVisible();
  await inspect(page, 'camera');
});

test('news that waited behind a dialog is told as it now stands', async ({
  app,
  page,
  office,
  worker,
}) => {
  await app.tap('common.back');
  await office.assignAt(worker, 'Barn', { payCents: 12000 });
  await expect(toastIn(page)).toContainText(`${app.t('messages.job_assigned')} Barn`);
  await coversNothing(page);
  await inspect(page, 'offer');
  await app.tap('answer.decline', app.group('Barn'));
  await expect(toastIn(page)).toHaveCount(0);

  const answered = await office.assignAt(worker, 'Loft');
  const cancelled = await office.assignAt(worker, 'Mill');
  await expect(app.group('Mill')).toBeAttached();
  await worker.step(answered, 'accepted');
  await office.cancel(await worker.step(cancelled, 'accepted'));
  await expect(app.banner()).toContainText(app.t('banner.notices', { count: 1 }));
  await app.field('declineReason').fill('Too far');
  await app.tap('answer.decline', app.dialog());

  await expect(toastIn(page)).toContainText(`${app.t('notice.cancelled')} Mill`);
  await toastIn(page).click();
  await expect(page.getByRole('heading', { name: app.t('notice.title') })).toBeVisible();
  await expect(toastIn(page)).toHaveCount(0);
});

test('the longest result of a tap covers no control', async ({ app, page }) => {
  await app.goOffline();
  await app.banner().click();
  await app.tap('outbox.sendNow');
  await expect(toastIn(page)).toHaveText(app.t('outbox.noConnection'));
  await coversNothing(page);
  await toastIn(page).click();
  await expect(toastIn(page)).toHaveCount(0);
  // Last, since a toast can end by itself while it is inspected.
  await app.tap('outbox.sendNow');
  await expect(toastIn(page)).toBeVisible();
  await inspect(page, 'failure');
});
