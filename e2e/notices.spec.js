// She never misses what the office does to her work.
import { HOUR } from '../server/test/support/company.js';
import { HOUSE, test } from './support/crew.js';
import { expect, officeSees, SLOW_LINK } from './support/fixtures.js';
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

test.use(SLOW_LINK);

test('changes made while the app was closed wait as notices, until she has seen them', async ({
  app,
  office,
  crew,
  locale,
}) => {
  const today = await crew.accepted('Solar');
  const friday = await crew.accepted('Barn', { startsIn: 2 * DAY });
  await crew.signIn('Solar');
  await app.page.goto('about:blank');
  await office.cancel(today);
  await office.change(friday, { assigneeId: (await office.invite()).id });
  await app.open();
  for (const name of ['Solar', 'Barn']) await expect(app.notice(name)).toBeVisible();

  await app.restartOffline();
  await app.page.getByRole('button', { name: app.t('notice.reassigned') }).click();
  await expect(app.notice('Barn')).toContainText(dayIn(locale, friday));
  await expect(app.notice('Barn')).toContainText('Test Company');
  await inspect(app.page, 'notices');
  await app.tap('notice.gotIt', app.notice('Barn'));
  await expect(app.notice('Barn')).toHaveCount(0);

  await app.restartOffline();
  await expect(app.notice('Solar')).toContainText(app.t('notice.cancelled'));
  await expect(app.notice('Barn')).toHaveCount(0);
  await app.restoreApi();
  await expect.poll(() => crew.worker.get('/notices')).toMatchObject([{ jobId: today.id }]);
});

test('a pay cut shows both terms, and she answers from the notice, with Undo', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.accepted('Solar', { startsIn: 2 * DAY, payCents: 18000 });
  await crew.signIn();
  await expect(app.text(app.t('schedule.empty'))).toBeVisible();
  await office.change(job, { payCents: 9000 });
  const notice = app.notice('Solar');
  await expect(notice).toContainText(
    new RegExp(`${app.t('notice.was')} R\\$\\s?180.00, ${app.t('notice.now')} R\\$\\s?90.00`),
  );
  await inspect(app.page, 'pay-cut');
  await app.tap('answer.accept', notice);
  await app.tap('common.undo');
  await app.tap('answer.accept', notice);
  await officeSees(office, job, { status: 'accepted', payCents: 9000 });
  await expect(app.text(`${app.t('writes.accepted')} · ${app.t('delivery.sent')}`)).toBeVisible();
  expect(await crew.worker.get('/notices')).toEqual([]);
});

test('a raise keeps her Accept and her door code, and a declined job can be offered again', async ({
  app,
  office,
  crew,
}) => {
  const { id: propertyId } = await office.addProperty({ name: 'Solar', accessCode: '4711' });
  const job = await crew.accepted(HOUSE, { propertyId, payCents: 18000 });
  const declined = await crew.worker.step(
    await crew.offer('Barn', { startsIn: DAY, payCents: 5000 }),
    'declined',
    { declineReason: 'too little' },
  );
  await crew.signIn('Solar');
  await office.change(job, { payCents: 19000 });
  await expect(app.notice('Solar')).toContainText(app.t('notice.raised'));
  await expect(app.text(app.t('status.accepted'), app.group('Solar'))).toBeVisible();
  await inspect(app.page, 'raise');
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

test('several notices leave the day’s first job in view', async ({ app, office, crew }) => {
  for (const [at, name] of ['Barn', 'Mill', 'Loft', 'Shed'].entries())
    await office.cancel(await crew.accepted(name, { startsIn: (at + 1) * DAY }));
  await crew.offer('Solar');
  await crew.signIn();
  await expect(app.button(app.t('notice.more', { count: 2 }))).toBeVisible();
  await expect(app.button(app.t('answer.accept'))).toBeInViewport({ ratio: 1 });
  await inspect(app.page, 'several');
});

test('a refused “I can’t make it” is a notice with the office’s message', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.accepted();
  await crew.worker.post(`/jobs/${job.id}/release-request`, {
    reason: 'ill',
    updatedAt: job.updatedAt,
  });
  await office.post(`/office/jobs/${job.id}/release-refusal`, { message: 'Nobody else is free' });
  await crew.signIn();
  await expect(app.notice(HOUSE)).toContainText(app.t('notice.releaseRefused'));
  await expect(app.notice(HOUSE)).toContainText('Nobody else is free');
  await inspect(app.page, 'release-refused');
  await app.tap('notice.gotIt');
  await app.openJob(HOUSE);
  await expect(app.button(app.t('release.open'))).toBeVisible();
});

test('her card marks an office note until she has opened the job', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.accepted();
  await crew.signIn(HOUSE);
  await office.post('/office/notes', { jobId: job.id, text: 'Do not enter before 16:00' });
  const mark = app.text(app.t('schedule.unreadNotes', { count: 1 }), app.group(HOUSE));
  await expect(mark).toBeVisible();
  await inspect(app.page, 'unread-note');
  await app.openJob(HOUSE);
  await app.tap('common.back');
  await expect(app.group(HOUSE)).toBeVisible();
  await expect(mark).toHaveCount(0);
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
