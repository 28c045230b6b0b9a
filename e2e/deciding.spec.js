// She sees what she is deciding on, and can change her mind.
import { historyOf, HOUR } from '../server/test/support/company.js';
import { expect, officeSees, SLOW_LINK, test } from './support/fixtures.js';
import { inspect } from './support/inspection.js';

const DAY = 24 * HOUR;
const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

test.use(SLOW_LINK);

test('offers of several days are answered in one list, one tap each, with their addresses', async ({
  app,
  page,
  office,
  worker,
}) => {
  const jobs = [
    await office.assignAt(worker, 'Loft', { startsIn: 9 * DAY, payCents: 18000 }),
    await office.assignAt(worker, 'Barn', { startsIn: 9 * DAY + HOUR / 2 }),
    await office.assignAt(worker, 'Mill', { startsIn: 20 * DAY }),
  ];
  await app.signIn(worker);
  await app.openToAnswer();
  await expect(app.group('Loft')).toContainText('1 Test Street');
  await inspect(page, 'to-answer');
  await app.goOffline();
  for (const name of ['Loft', 'Barn', 'Mill']) await app.tap('answer.accept', app.group(name));
  await expect(app.button(app.t('common.undo'))).toHaveCount(3);
  await app.setOffline(false);
  for (const job of jobs) await officeSees(office, job, { status: 'accepted' });
  for (const name of ['Loft', 'Barn'])
    await expect(app.group(name)).toContainText(app.t('schedule.overlap'));
  await expect(app.group('Mill')).not.toContainText(app.t('schedule.overlap'));
  await app.tap('common.back');
  await app.openToAnswer();
  await expect(app.text(app.t('toAnswer.empty'))).toBeVisible();
});

test('online, an Accept is held for Undo, on disk, and her next step sends it', async ({
  app,
  page,
  office,
  worker,
}) => {
  const [undone, kept, started] = [
    await office.assignAt(worker, 'Loft'),
    await office.assignAt(worker, 'Barn', { startsIn: 3 * HOUR }),
    await office.assignAt(worker, 'Mill', { startsIn: 5 * HOUR }),
  ];
  await app.signIn(worker);
  await app.tap('answer.accept', app.group('Loft'));
  await expect(app.text(app.t('delivery.unsent'), app.group('Loft'))).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('held.png') });
  await app.tap('common.undo');
  await app.tap('answer.accept', app.group('Barn'));
  await expect(app.button(app.t('common.undo'), app.group('Barn'))).toBeVisible();
  await page.reload();
  await officeSees(office, kept, { status: 'accepted' });
  expect((await office.job(undone)).history).toEqual([]);

  await app.openJob('Mill');
  await app.tap('answer.accept', app.group(app.t('job.title')));
  await app.tap('job.start');
  await officeSees(office, started, { status: 'in_progress' });
  expect(historyOf(await office.job(started))).toEqual(['accepted applied', 'in_progress applied']);
});

test('a held Accept leaves at once when the app leaves the foreground', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await office.assign(worker);
  await page.clock.install();
  await app.signIn(worker);
  await expect(app.text(app.t('status.pending'))).toBeVisible();
  await app.tap('answer.accept');
  await expect(app.button(app.t('common.undo'))).toBeVisible();
  // With the clock stopped, the hold cannot run out by itself.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await officeSees(office, job, { status: 'accepted' });
});

test('starting another day’s job asks first', async ({ app, page, office, worker }) => {
  const job = await office.assign(worker, { startsIn: 7 * DAY });
  await app.signIn(worker);
  await app.openToAnswer();
  await app.tap('answer.accept');
  await app.openJob('Test House');
  await app.tap('job.start');
  await expect(app.dialog()).toContainText(app.t('ask.start.title'));
  await inspect(page, 'start');
  await app.tap('common.cancel');
  await officeSees(office, job, { status: 'accepted' });
  await app.tap('job.start');
  await app.tap('ask.start.label');
  await officeSees(office, job, { status: 'in_progress' });
});

test('“I can’t make it” needs a reason, waits offline, and leaves the job hers', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await worker.step(await office.assign(worker), 'accepted');
  await app.signIn(worker);
  await app.openJob('Test House');
  await app.goOffline();
  await inspect(page, 'accepted');
  await app.tap('release.open');
  await app.tap('release.send');
  await expect(app.dialog()).toContainText(app.t('errors.reason_required_reason'));
  await app.choose(app.t('answer.ill'));
  await inspect(page, 'release');
  await app.tap('release.send');
  await expect(app.dialog()).toHaveCount(0);

  await app.restartOffline();
  const card = app.group('Test House');
  await expect(card).toContainText(app.t('release.stillHers'));
  await expect(card).toContainText(app.t('delivery.unsent'));
  await inspect(page, 'asked');
  await app.restoreApi();
  await officeSees(office, job, { status: 'accepted', releaseReason: app.t('answer.ill') });
  await expect(app.text(app.t('delivery.sent'), card)).toBeVisible();
  await office.cancel(job);
  await expect(card).not.toContainText(app.t('release.stillHers'));
});

test('an overnight job shows on both its days, and an unfinished one is pointed out today', async ({
  app,
  page,
  locale,
  office,
  worker,
}) => {
  const night = await office.underWay(worker, { start: fromNow(-14 * HOUR), end: fromNow(HOUR) });
  await worker.step(await office.assignAt(worker, 'Barn', { startsIn: -3 * DAY }), 'accepted');
  await app.signIn(worker);
  const weekday = (day) =>
    new Date(day).toLocaleDateString(locale, { weekday: 'short', timeZone: 'UTC' });
  await expect(app.group('Test House')).toContainText(
    new RegExp(`${weekday(night.day)}.* – ${weekday(night.lastDay)}`, 'i'),
  );
  await inspect(page, 'overnight');
  await page.getByRole('button', { name: app.t('schedule.unfinished', { count: 1 }) }).click();
  await expect(app.group(app.t('job.title'))).toContainText('Barn');
  await app.tap('common.back');

  await worker.step(await office.assignAt(worker, 'Mill', { startsIn: -5 * DAY }), 'accepted');
  await app.button(app.t('schedule.unfinished', { count: 2 })).click();
  await expect(app.group('Mill')).toBeVisible();
  await app.tap('common.back');
  await app.tab('agenda').click();
  await app.day(night.lastDay).click();
  await expect(app.text(app.t('errors.day_has_jobs'))).toBeVisible();
});

test('a quick reason keeps what she typed, and a pasted tab keeps words apart', async ({
  app,
  office,
  worker,
}) => {
  const job = await office.assign(worker);
  await app.signIn(worker);
  await app.tap('answer.decline');
  await app.field('declineReason').fill('Bus\tstrike');
  await app.choose(app.t('answer.ill'));
  await app.choose(app.t('answer.noTransport'));
  await app.tap('answer.decline', app.dialog());
  await officeSees(office, job, { declineReason: `Bus strike. ${app.t('answer.noTransport')}` });
});
