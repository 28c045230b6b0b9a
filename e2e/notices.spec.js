// She never misses what the office does to her work.
import { HOUR } from '../server/test/support/company.js';
import { expect, officeSees, SLOW_LINK, test } from './support/fixtures.js';
import { inspect } from './support/inspection.js';

const DAY = 24 * HOUR;

const dayIn = (locale, { day }) =>
  new RegExp(
    new Date(day).toLocaleDateString(locale, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
    }),
    'i',
  );

const accepted = async ({ office, worker }, name, more) =>
  worker.step(await office.assignAt(worker, name, more), 'accepted');

const toastIn = (page, words) => page.getByRole('alert').filter({ hasText: words });

test.use(SLOW_LINK);

test('changes made while the app was closed wait as notices, until she has seen them', async ({
  app,
  page,
  locale,
  office,
  worker,
}) => {
  const today = await accepted({ office, worker }, 'Solar');
  const friday = await accepted({ office, worker }, 'Barn', { startsIn: 2 * DAY });
  await app.signIn(worker);
  await expect(app.group('Solar')).toBeVisible();
  await page.goto('about:blank');
  await office.cancel(today);
  await office.change(friday, { assigneeId: (await office.invite()).id });
  await app.open();
  await expect(page.getByRole('button', { name: app.t('notice.cancelled') })).toContainText(
    'Solar',
  );

  await app.restartOffline();
  await page.getByRole('button', { name: app.t('notice.reassigned') }).click();
  await expect(app.notice('Barn')).toContainText(dayIn(locale, friday));
  await expect(app.notice('Barn')).toContainText('Test Company');
  await inspect(page, 'notices');
  await app.tap('notice.gotIt', app.notice('Barn'));
  await expect(app.notice('Barn')).toHaveCount(0);

  await app.restartOffline();
  await expect(app.notice('Solar')).toContainText(app.t('notice.cancelled'));
  await expect(app.notice('Barn')).toHaveCount(0);
  await app.restoreApi();
  await expect.poll(() => worker.get('/notices')).toMatchObject([{ jobId: today.id }]);
});

test('a pay cut shows both terms, and she answers from the notice, with Undo', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await accepted({ office, worker }, 'Solar', { startsIn: 2 * DAY, payCents: 18000 });
  await app.signIn(worker);
  await expect(app.text(app.t('schedule.empty'))).toBeVisible();
  await office.change(job, { payCents: 9000 });
  const notice = app.notice('Solar');
  await expect(notice).toContainText(
    new RegExp(`${app.t('notice.was')} R\\$\\s?180.00, ${app.t('notice.now')} R\\$\\s?90.00`),
  );
  await inspect(page, 'pay-cut');
  await app.tap('answer.accept', notice);
  await app.tap('common.undo', notice);
  await app.tap('answer.accept', notice);
  await officeSees(office, job, { status: 'accepted', payCents: 9000 });
  await expect(notice).toHaveCount(0);
  expect(await worker.get('/notices')).toEqual([]);
});

test('a raise keeps her Accept and her door code, and a declined job can be offered again', async ({
  app,
  page,
  office,
  worker,
}) => {
  const { id: propertyId } = await office.addProperty({ name: 'Solar', accessCode: '4711' });
  const job = await worker.step(
    await office.assign(worker, { propertyId, payCents: 18000 }),
    'accepted',
  );
  const declined = await worker.step(
    await office.assignAt(worker, 'Barn', { startsIn: DAY, payCents: 5000 }),
    'declined',
    { declineReason: 'too little' },
  );
  await app.signIn(worker);
  await expect(app.group('Solar')).toBeVisible();
  await office.change(job, { payCents: 19000 });
  await expect(app.notice('Solar')).toContainText(app.t('notice.raised'));
  await expect(app.text(app.t('status.accepted'), app.group('Solar'))).toBeVisible();
  await inspect(page, 'raise');
  await app.tap('notice.gotIt');
  await app.openJob('Solar');
  await expect(app.text('4711')).toBeVisible();
  await app.tap('common.back');

  await office.change(declined, { payCents: 7000 });
  await expect(app.notice('Barn')).toContainText(/50.00.*70.00/);
  await app.tap('answer.decline', app.notice('Barn'));
  await app.choose(app.t('answer.noTransport'));
  await app.tap('answer.decline', app.dialog());
  await officeSees(office, declined, { declineReason: app.t('answer.noTransport') });
  await expect(app.notice('Barn')).toHaveCount(0);
});

test('several notices leave the day’s first job in view', async ({ app, page, office, worker }) => {
  for (const [at, name] of ['Barn', 'Mill', 'Loft', 'Shed'].entries())
    await office.cancel(await accepted({ office, worker }, name, { startsIn: (at + 1) * DAY }));
  await office.assignAt(worker, 'Solar');
  await app.signIn(worker);
  await expect(app.button(app.t('notice.more', { count: 2 }))).toBeVisible();
  await expect(app.button(app.t('answer.accept'))).toBeInViewport({ ratio: 1 });
  await inspect(page, 'several');
});

test('messages take turns, name day and company, and open their record in its company', async ({
  app,
  page,
  locale,
  office,
  addCompany,
}) => {
  const other = await addCompany({ name: 'Other Company' });
  const first = await office.hire();
  const worker = await other.hireAlso(first);
  await app.signIn(worker);
  await app.choose('Test Company');
  await expect(app.text(app.t('schedule.empty'))).toBeVisible();
  const near = await office.assignAt(first, 'Solar', { startsIn: 3 * DAY });
  await other.assignAt(worker, 'Barn', { startsIn: 9 * DAY });
  await expect(toastIn(page, 'Solar')).toContainText(dayIn(locale, near));
  await expect(
    page.getByRole('tab', { name: app.t('schedule.unanswered', { count: 1 }) }),
  ).toHaveCount(2);
  await expect(toastIn(page, 'Solar')).toContainText('Test Company');
  await inspect(page, 'message');

  await expect(toastIn(page, 'Barn')).toContainText('Other Company');
  await toastIn(page, 'Barn').getByRole('button', { name: 'Barn' }).click();
  await expect(app.group(app.t('job.title'))).toContainText('Barn');
  await app.tap('common.back');
  await expect(app.text('Other Company')).toBeVisible();
});

test('a message waits while a dialog is open', async ({ app, page, office, worker }) => {
  await office.assignAt(worker, 'Solar');
  await app.signIn(worker);
  await app.tap('answer.decline');
  await office.assignAt(worker, 'Barn', { startsIn: 3 * HOUR });
  await expect(app.group('Barn')).toBeVisible();
  await expect(toastIn(page, 'Barn')).toHaveCount(0);
  await app.tap('common.cancel');
  await expect(toastIn(page, 'Barn')).toBeVisible();
});

test.describe('on a phone in another zone', () => {
  test.use({ timezoneId: 'Asia/Kathmandu' });

  test('times name the company’s zone, also once she has lost that company', async ({
    app,
    locale,
    addCompany,
  }) => {
    const office = await addCompany({ name: 'Lost Company', timeZone: 'America/Sao_Paulo' });
    const first = await office.hire();
    const worker = await (await addCompany()).hireAlso(first);
    const day = new Date(Date.now() + 2 * DAY).toISOString().slice(0, 10);
    await office.assign(first, { start: `${day}T16:00:00Z` });
    const [start, end] =
      locale === 'en-US'
        ? [/1:00\sPM GMT-3/, /1:00\sPM – 2:00\sPM GMT-3/]
        : [/13:00 GMT-3/, /13:00 – 14:00 GMT-3/];
    await app.signIn(worker);
    await app.choose('Lost Company');
    await app.openToAnswer();
    await expect(app.group('Test House')).toContainText(end);
    await app.goOffline();
    await app.tap('answer.accept');
    await office.revoke(first);
    await app.setOffline(false);
    const notice = app.notice(app.t('notice.companyLost', { name: 'Lost Company' }));
    await expect(notice).toContainText(start);
    await expect(notice).toContainText(app.t('delivery.refused'));
    await inspect(app.page, 'lost-company');
  });
});
