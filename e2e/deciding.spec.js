// She sees what she is deciding on, and can change her mind.
import { historyOf, HOUR } from '../server/test/support/company.js';
import { HOUSE, test } from './support/crew.js';
import { expect, officeSees, SLOW_LINK } from './support/fixtures.js';
import { inspect } from './support/inspection.js';

const DAY = 24 * HOUR;
const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

test.use(SLOW_LINK);

test('offers of several days are answered in one list, one tap each, with their addresses', async ({
  app,
  office,
  crew,
}) => {
  const jobs = [
    await crew.offer('Loft', { startsIn: 9 * DAY, payCents: 18000 }),
    await crew.offer('Barn', { startsIn: 9 * DAY + HOUR / 2 }),
    await crew.offer('Mill', { startsIn: 20 * DAY }),
  ];
  await crew.signIn();
  await app.openToAnswer();
  await expect(app.group('Loft')).toContainText('2 Test Street');
  await inspect(app.page, 'to-answer');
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
  office,
  crew,
}) => {
  const [undone, kept, started] = [
    await crew.offer('Loft'),
    await crew.offer('Barn', { startsIn: 3 * HOUR }),
    await crew.offer('Mill', { startsIn: 5 * HOUR }),
  ];
  await crew.signIn();
  await app.tap('answer.accept', app.group('Loft'));
  await expect(app.text(app.t('delivery.unsent'), app.group('Loft'))).toBeVisible();
  await app.page.screenshot({ path: test.info().outputPath('held.png') });
  await app.tap('common.undo');
  await app.tap('answer.accept', app.group('Barn'));
  await expect(app.button(app.t('common.undo'), app.group('Barn'))).toBeVisible();
  await app.page.reload();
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
  office,
  crew,
}) => {
  const job = await crew.offer();
  await app.page.clock.install();
  await crew.signIn();
  await expect(app.text(app.t('status.pending'))).toBeVisible();
  await app.tap('answer.accept');
  await expect(app.button(app.t('common.undo'))).toBeVisible();
  // With the clock stopped, the hold cannot run out by itself.
  await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 1000));
  await app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await officeSees(office, job, { status: 'accepted' });
});

test('starting another day’s job asks first', async ({ app, office, crew }) => {
  const job = await crew.offer(HOUSE, { startsIn: 7 * DAY });
  await crew.signIn();
  await app.openToAnswer();
  await app.tap('answer.accept');
  await app.openJob(HOUSE);
  await app.tap('job.start');
  await expect(app.dialog()).toContainText(app.t('ask.start.title'));
  await inspect(app.page, 'start');
  await app.tap('common.cancel');
  await officeSees(office, job, { status: 'accepted' });
  await app.tap('job.start');
  await app.tap('ask.start.label');
  await officeSees(office, job, { status: 'in_progress' });
});

test('“I can’t make it” needs a reason, waits offline, and leaves the job hers', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.accepted();
  await crew.signIn();
  await app.openJob(HOUSE);
  await app.goOffline();
  await inspect(app.page, 'accepted');
  await app.tap('release.open');
  await app.tap('release.send');
  await expect(app.dialog()).toContainText(app.t('errors.reason_required_reason'));
  await app.choose(app.t('answer.ill'));
  await inspect(app.page, 'release');
  await app.tap('release.send');
  await expect(app.dialog()).toHaveCount(0);

  await app.restartOffline();
  const card = app.group(HOUSE);
  await expect(card).toContainText(app.t('release.stillYours'));
  await expect(card).toContainText(app.t('delivery.unsent'));
  await inspect(app.page, 'asked');
  await app.restoreApi();
  await officeSees(office, job, { status: 'accepted', releaseReason: app.t('answer.ill') });
  await expect(app.text(app.t('delivery.sent'), card)).toBeVisible();
  await office.cancel(job);
  await expect(card).not.toContainText(app.t('release.stillYours'));
});

test('she takes back “I can’t make it” with no signal, and a raise is no answer to it', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.accepted(HOUSE, { payCents: 10000 });
  await crew.worker.post(`/jobs/${job.id}/release-request`, {
    reason: 'ill',
    updatedAt: job.updatedAt,
  });
  await office.change(job, { payCents: 12000 });
  await crew.signIn();
  await expect(app.notice(HOUSE)).toContainText(app.t('notice.releaseWaiting'));
  await expect(app.notice(HOUSE)).not.toContainText(app.t('notice.stillYours'));
  await app.tap('notice.gotIt');
  await app.goOffline();
  await inspect(app.page, 'can-take-back');
  await app.tap('release.takeBack');
  await expect(app.group(HOUSE)).toContainText(
    `${app.t('writes.releaseWithdrawn')} · ${app.t('delivery.unsent')}`,
  );
  await expect(app.group(HOUSE)).not.toContainText(app.t('release.stillYours'));
  await app.setOffline(false);
  await officeSees(office, job, { status: 'accepted', releaseReason: null });
});

test('the Decline dialog shows a change at once, and keeps her text', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.signInToOffer({ payCents: 10000 });
  await app.tap('answer.decline');
  await app.field('declineReason').fill('Too far');
  await office.change(job, { payCents: 11000, end: new Date(Date.parse(job.end) + HOUR) });
  await expect(app.dialog()).toContainText(app.t('notice.changed'));
  await expect(app.dialog()).toContainText(/100.00.*110.00/);
  await inspect(app.page, 'changed-meanwhile');
  await app.tap('answer.decline', app.dialog());
  await officeSees(office, job, { status: 'declined', declineReason: 'Too far' });
});

test('the Decline dialog tells of a cancellation', async ({ app, office, crew }) => {
  const job = await crew.signInToOffer();
  await app.tap('answer.decline');
  await office.cancel(job);
  await expect(app.dialog()).toContainText(app.t('notice.cancelled'));
  await expect(app.button(app.t('answer.decline'), app.dialog())).toBeDisabled();
});

test('a Decline that crossed a raise asks her again, with her reason kept', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.signInToOffer({ payCents: 10000 });
  await app.goOffline();
  await app.decline(HOUSE, 'Pay too low');
  await office.change(job, { payCents: 20000 });
  await app.setOffline(false);
  await expect(app.notice(HOUSE)).toContainText(app.t('notice.raised'));
  await expect(app.notice(HOUSE)).toContainText(app.t('delivery.refused'));
  await inspect(app.page, 'raise-crossed');
  await app.tap('answer.decline', app.notice(HOUSE));
  await expect(app.field('declineReason')).toHaveValue('Pay too low');
});

test('another company’s offer is pointed out, and is one tap away', async ({
  app,
  crew,
  addCompany,
}) => {
  const other = await addCompany({ name: 'Other Company' });
  await other.assignAt(await crew.signInToBoth(other), 'Barn', { startsIn: 3 * DAY });
  const row = app.button(app.t('schedule.otherCompany', { name: 'Other Company', count: 1 }));
  await expect(row).toBeVisible();
  await app.openToAnswer();
  await inspect(app.page, 'other-company');
  await row.click();
  await expect(app.button(app.t('answer.accept'), app.group('Barn'))).toBeVisible();
});

test('To answer holds an offer of 70 days ago, and names another year', async ({ app, crew }) => {
  await crew.offer('Barn', { startsIn: -70 * DAY });
  const far = await crew.offer('Mill', { startsIn: 367 * DAY });
  await crew.signIn();
  await app.openToAnswer();
  await expect(app.group('Barn')).toContainText(app.t('schedule.overdue'));
  await expect(app.group('Mill')).toContainText(far.day.slice(0, 4));
});

test('an overnight job shows on both its days, and an unfinished one is pointed out today', async ({
  app,
  office,
  crew,
  locale,
}) => {
  const night = await office.underWay(crew.worker, {
    start: fromNow(-14 * HOUR),
    end: fromNow(HOUR),
  });
  await crew.accepted('Barn', { startsIn: -3 * DAY });
  await crew.signIn();
  const weekday = (day) =>
    new Date(day).toLocaleDateString(locale, { weekday: 'short', timeZone: 'UTC' });
  await expect(app.group(HOUSE)).toContainText(
    new RegExp(`${weekday(night.day)}.* – ${weekday(night.lastDay)}`, 'i'),
  );
  await inspect(app.page, 'overnight');
  await app.page.getByRole('button', { name: app.t('schedule.unfinished', { count: 1 }) }).click();
  await expect(app.group(app.t('job.title'))).toContainText('Barn');
  await app.tap('common.back');

  await crew.accepted('Mill', { startsIn: -5 * DAY });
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
  crew,
}) => {
  const job = await crew.signInToOffer();
  await app.tap('answer.decline');
  await app.field('declineReason').fill('Bus\tstrike');
  await app.choose(app.t('answer.ill'));
  await app.choose(app.t('answer.noTransport'));
  await app.tap('answer.decline', app.dialog());
  await officeSees(office, job, { declineReason: `Bus strike. ${app.t('answer.noTransport')}` });
});
