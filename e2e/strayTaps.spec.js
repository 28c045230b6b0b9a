// No tap lands on the wrong thing.
import { HOUR, historyOf } from '../server/test/support/company.js';
import { expect, officeSees, SLOW_LINK, test } from './support/fixtures.js';

const NAMES = ['Loft', 'Barn', 'Mill', 'Shed'];

async function assignAll({ office, worker }, startsIn = HOUR) {
  const jobs = [];
  for (const [at, name] of NAMES.entries())
    jobs.push(await office.assignAt(worker, name, { startsIn: startsIn + 2 * at * HOUR }));
  return jobs;
}

/** Time enough for a stray tap to have been stored and drawn. */
const settle = (page) => page.waitForTimeout(700);

const centreOf = async (control) => {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
};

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
    page,
    office,
    worker,
  }) => {
    await assignAll({ office, worker });
    await app.signIn(worker);
    await app.tap('answer.decline', app.group('Loft'));
    await app.choose(app.t('answer.ill'));
    const button = app.button(app.t(key), app.dialog());
    const spot = await centreOf(button);
    await slideUnder(app.button(app.t('answer.accept'), app.group('Mill')), spot);
    await app.doubleTap(button);
    await settle(page);
    await expect(app.dialog()).toHaveCount(0);
    await expect(app.text(app.t('status.pending'), app.group('Mill'))).toBeVisible();
  });
}

test('a double tap undoes one answer, dismisses one notice and sends no supplies', async ({
  app,
  page,
  office,
  worker,
}) => {
  const [first, second] = await assignAll({ office, worker }, 24 * HOUR);
  for (const job of [first, second]) await office.cancel(await worker.step(job, 'accepted'));
  for (const name of ['Soap', 'Towel', 'Sheet', 'Paper'])
    await office.post('/office/catalog-items', { name, kind: 'supply' });
  await office.underWay(worker);
  await app.signIn(worker);
  await app
    .banner()
    .filter({ hasText: app.t('banner.notices', { count: 2 }) })
    .click();
  await app.doubleTap(app.button(app.t('notice.gotIt'), app.notice('Loft')));
  await settle(page);
  await expect(app.notice('Loft')).toHaveCount(0);
  await app.tap('notice.gotIt', app.notice('Barn'));
  await app.tap('common.back');
  await expect.poll(() => worker.get('/notices')).toEqual([]);

  await app.goOffline();
  await app.openToAnswer();
  for (const name of ['Mill', 'Shed']) await app.tap('answer.accept', app.group(name));
  await app.banner().click();
  await app.doubleTap(app.button(app.t('common.undo')).first());
  await settle(page);
  await expect(app.button(app.t('common.undo'))).toHaveCount(1);
  await app.tap('common.back');
  await app.tap('common.back');

  await app.openJob('Test House');
  await app.tap('supplies.add');
  for (const name of ['Soap', 'Towel', 'Sheet', 'Paper']) {
    await app.doubleTap(app.button(name));
    await settle(page);
    await app.tap('common.cancel', app.dialog());
  }
  await expect(app.banner()).toContainText(app.t('banner.queued', { count: 1 }));
});

test('a quick tap on another card counts, and so do quick taps on an arrow', async ({
  app,
  page,
  office,
  worker,
}) => {
  const [first, second] = await assignAll({ office, worker });
  await office.assignAt(worker, 'Far', { startsIn: 14 * 24 * HOUR });
  await app.signIn(worker);
  const accept = (name) => app.button(app.t('answer.accept'), app.group(name));
  await accept('Barn').click({ trial: true });
  const spots = [await centreOf(accept('Loft')), await centreOf(accept('Barn'))];
  for (const spot of spots) await page.touchscreen.tap(...spot);
  for (const job of [first, second]) await officeSees(office, job, { status: 'accepted' });
  expect(historyOf(await office.job(first))).toEqual(['accepted applied']);
  await app.doubleTap(page.getByRole('button', { name: app.t('schedule.nextWeek') }));
  await expect(app.group('Far')).toBeVisible();
});

test('the banner moves nothing as it changes', async ({ app, office, worker }) => {
  await office.assign(worker);
  await app.signIn(worker);
  const place = () => app.group('Test House').boundingBox();
  const before = await place();
  await app.tap('answer.accept');
  await expect(app.banner()).toHaveText(app.t('banner.queued', { count: 1 }));
  expect(await place()).toEqual(before);
  await expect(app.banner()).toHaveText(app.t('banner.allSent'));
  await app.goOffline();
  expect(await place()).toEqual(before);
});

test('an Accept that the office has just moved or changed under her finger takes no tap', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.assignAt(worker, 'Barn', { startsIn: 5 * HOUR });
  await app.signIn(worker);
  await app.button(app.t('answer.accept')).click({ trial: true });
  const spot = await centreOf(app.button(app.t('answer.accept')));
  /** From inside the page, so that the tap follows the change by a frame however busy this machine is. */
  const tapOnceShown = (words) =>
    page.waitForFunction(
      ([text, x, y]) =>
        [...document.querySelectorAll('[role=group]')].some((it) =>
          it.textContent.includes(text),
        ) &&
        (document.elementFromPoint(x, y).click() ?? true),
      [words, ...spot],
    );
  const [job] = await Promise.all([
    office.assignAt(worker, 'Loft', { payCents: 18000 }),
    tapOnceShown('Loft'),
  ]);
  await app.button(app.t('answer.accept'), app.group('Loft')).click({ trial: true });
  await Promise.all([office.change(job, { payCents: 7700 }), tapOnceShown('77')]);
  await settle(page);
  await expect(app.text(app.t('status.pending'))).toHaveCount(2);
});

test('a tap aimed at a toast that has just gone opens its job, not what lay beneath', async ({
  app,
  page,
  office,
  worker,
}) => {
  await assignAll({ office, worker });
  await app.signIn(worker);
  await expect(app.group('Loft')).toBeVisible();
  await office.assignAt(worker, 'Far', { startsIn: 48 * HOUR });
  await page.getByRole('alert').evaluate(async (toast) => {
    const isShown = () => toast.isConnected && getComputedStyle(toast).opacity === '1';
    let box;
    while (isShown()) {
      box = toast.getBoundingClientRect();
      await new Promise(requestAnimationFrame);
    }
    document.elementFromPoint(box.x + box.width * 0.7, box.y + box.height / 2).click();
  });
  await expect(app.group(app.t('job.title'))).toContainText('Far');
});

test('a newly picked day opens at its top', async ({ app, page, office, worker }) => {
  await assignAll({ office, worker });
  await assignAll({ office, worker }, 25 * HOUR);
  await app.signIn(worker);
  await app.group('Shed').scrollIntoViewIfNeeded();
  await page.getByRole('tab').nth(1).click();
  await expect(page.getByRole('tab').nth(1)).toHaveAttribute('aria-selected', 'true');
  await expect(app.group('Loft')).toBeInViewport({ ratio: 1 });
});
