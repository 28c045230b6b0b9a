// A double tap acts once, and a quick tap elsewhere still counts.
import { HOUR, historyOf } from '../server/test/support/company.js';
import { HOUSE, test } from './support/crew.js';
import { expect, officeSees, SLOW_LINK } from './support/fixtures.js';

const NAMES = ['Loft', 'Barn', 'Mill', 'Shed'];

async function assignAll(crew, startsIn = HOUR, suffix = '') {
  const jobs = [];
  for (const [at, name] of NAMES.entries())
    jobs.push(await crew.offer(name + suffix, { startsIn: startsIn + 2 * at * HOUR }));
  return jobs;
}

/** Time enough for a stray tap to have been stored and drawn. */
const settle = (page) => page.waitForTimeout(700);

/** Scrolls the day's list until `control` lies at the height of `spot`. */
const slideUnder = (control, [, y]) =>
  control.evaluate((element, wanted) => {
    const { top, height } = element.getBoundingClientRect();
    let list = element;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    list.scrollTop += top + height / 2 - wanted;
  }, y);

test.use(SLOW_LINK);

for (const key of ['common.cancel', 'answer.decline']) {
  test(`a double tap on the dialog’s ${key} does not accept the job beneath`, async ({
    app,
    crew,
  }) => {
    await assignAll(crew);
    await crew.signIn();
    await app.tap('answer.decline', app.group('Loft'));
    if (key === 'answer.decline') await app.choose(app.t('answer.ill'));
    const button = app.button(app.t(key), app.dialog());
    const spot = await app.centreOf(button);
    await slideUnder(app.button(app.t('answer.accept'), app.group('Mill')), spot);
    await app.doubleTap(button);
    await settle(app.page);
    await expect(app.dialog()).toHaveCount(0);
    await expect(app.text(app.t('status.pending'), app.group('Mill'))).toBeVisible();
  });
}

test('a double tap undoes one answer, dismisses one notice and sends no supplies', async ({
  app,
  office,
  crew,
}) => {
  const [first, second] = await assignAll(crew, 24 * HOUR);
  for (const job of [first, second]) await office.cancel(await crew.worker.step(job, 'accepted'));
  for (const name of ['Soap', 'Towel', 'Sheet', 'Paper'])
    await office.post('/office/catalog-items', { name, kind: 'supply' });
  await office.underWay(crew.worker);
  await crew.signIn();
  await app
    .banner()
    .filter({ hasText: app.t('banner.notices', { count: 2 }) })
    .click();
  await app.doubleTap(app.button(app.t('notice.gotIt'), app.notice('Loft')));
  await settle(app.page);
  await expect(app.notice('Loft')).toHaveCount(0);
  await app.tap('notice.gotIt', app.notice('Barn'));
  await app.tap('common.back');
  await expect.poll(() => crew.worker.get('/notices')).toEqual([]);

  await app.goOffline();
  await app.openToAnswer();
  for (const name of ['Mill', 'Shed']) await app.tap('answer.accept', app.group(name));
  await app.banner().click();
  await app.doubleTap(app.button(app.t('common.undo')).first());
  await settle(app.page);
  await expect(app.button(app.t('common.undo'))).toHaveCount(1);
  await app.tap('common.back');
  await app.tap('common.back');

  await app.openJob(HOUSE);
  await app.tap('supplies.add');
  for (const name of ['Soap', 'Towel', 'Sheet', 'Paper']) {
    await app.doubleTap(app.button(name));
    await settle(app.page);
    await app.tap('common.cancel', app.dialog());
  }
  await expect(app.banner()).toContainText(app.t('banner.queued', { count: 1 }));
});

test('a quick tap on another card counts, and so do quick taps on an arrow', async ({
  app,
  office,
  crew,
}) => {
  const [first, second] = await assignAll(crew);
  await crew.offer('Far', { startsIn: 14 * 24 * HOUR });
  await crew.signIn();
  const accept = (name) => app.button(app.t('answer.accept'), app.group(name));
  await accept('Barn').click({ trial: true });
  const spots = [await app.centreOf(accept('Loft')), await app.centreOf(accept('Barn'))];
  for (const spot of spots) await app.page.touchscreen.tap(...spot);
  for (const job of [first, second]) await officeSees(office, job, { status: 'accepted' });
  expect(historyOf(await office.job(first))).toEqual(['accepted applied']);
  await app.doubleTap(app.page.getByRole('button', { name: app.t('schedule.nextWeek') }));
  await expect(app.group('Far')).toBeVisible();
});

test('the banner moves nothing as it changes', async ({ app, crew }) => {
  await crew.signInToOffer();
  const place = () => app.group(HOUSE).boundingBox();
  const before = await place();
  await app.tap('answer.accept');
  await expect(app.banner()).toContainText(app.t('banner.queued', { count: 1 }));
  expect(await place()).toEqual(before);
  await expect(app.banner()).toContainText(app.t('banner.allSent'));
  await app.goOffline();
  expect(await place()).toEqual(before);
});

test('a newly picked day opens at its top', async ({ app, crew }) => {
  await assignAll(crew);
  await assignAll(crew, 25 * HOUR, ' 2');
  await crew.signIn();
  await app.group('Shed').scrollIntoViewIfNeeded();
  await app.page.getByRole('tab').nth(1).click();
  await expect(app.page.getByRole('tab').nth(1)).toHaveAttribute('aria-selected', 'true');
  await expect(app.group('Loft 2')).toBeInViewport({ ratio: 1 });
});
