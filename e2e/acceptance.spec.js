// The product's twelve acceptance checks, one test each, in both languages.
import { monthStart, shiftDay } from '../rules/days.js';
import { appIn } from './support/app.js';
import { expect, officeSees, test } from './support/fixtures.js';
import { openStartedJob } from './support/working.js';

const OTHER_LANGUAGE = {
  'en-US': ['pt', 'Português', /\d\d:\d\d – \d\d:\d\d/],
  'pt-BR': ['en', 'English', /\d:\d\d\s[AP]M –/],
};

const endingIn = (words) => new RegExp(`${words}$`);

/** The 15th of next month, which is always in the future and in one known place. */
async function openNextMonth({ app, worker }, prepare = () => {}) {
  const day = shiftDay(monthStart(new Date().toISOString(), 1), 14);
  await prepare(day);
  await app.signIn(worker);
  await app.tab('agenda').click();
  await app.tap('agenda.nextMonth');
  return day;
}

test('1. an email with no account is told so, and no app data is made', async ({ app, page }) => {
  await app.open();
  await app.field('email').fill('nobody@test.example');
  await app.tap('signIn.continue');
  await expect(app.text(app.t('errors.no_account'))).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['format']);
});

test('2. Accept shows Accepted, and the office has it within 10 s', async ({
  app,
  office,
  worker,
}) => {
  const job = await office.assign(worker);
  await app.signIn(worker);
  await app.tap('answer.accept');
  await expect(app.text(app.t('status.accepted'))).toBeVisible();
  await officeSees(office, job, { status: 'accepted' });
  await expect(app.text(app.t('delivery.sent'))).toBeVisible();
});

test('3. Decline with an empty reason is blocked with a reason error', async ({
  app,
  office,
  worker,
}) => {
  const job = await office.assign(worker);
  await app.signIn(worker);
  await app.decline('Test House', '');
  await expect(app.text(app.t('errors.reason_required'), app.dialog())).toBeVisible();
  expect(await office.job(job)).toMatchObject({ status: 'pending', history: [] });
});

test('4. three photos taken offline are queued, then uploaded with their Kitchen tag', async ({
  app,
  office,
  worker,
}) => {
  const job = await openStartedJob({ app, office, worker });
  await app.setOffline(true);
  await app.takeProof(3, app.t('areas.Kitchen'));
  await expect(
    app.page.getByText(app.t('banner.queued', { count: 3 })).filter({ visible: true }),
  ).toBeVisible();
  await app.setOffline(false);
  await expect(app.text(app.t('upload.uploaded'))).toHaveCount(3);
  await expect(app.text(app.t('areas.Kitchen'))).toHaveCount(3);
  expect((await office.get(`/office/photos?jobId=${job.id}`)).map(({ area }) => area)).toEqual(
    Array(3).fill('Kitchen'),
  );
});

test('5. Complete with no photo is refused', async ({ app, office, worker }) => {
  const job = await openStartedJob({ app, office, worker });
  await app.tap('job.complete');
  await expect(app.text(app.t('errors.photo_required'))).toBeVisible();
  expect((await office.job(job)).status).toBe('in_progress');
});

test('6. a free future day is blocked by a tap, and freed by another', async ({
  app,
  office,
  worker,
}) => {
  const date = await openNextMonth({ app, worker });
  const blocks = () => office.get('/office/unavailability');
  await app.day(date).click();
  await expect(app.day(date)).toHaveAccessibleName(endingIn(app.t('agenda.blocked')));
  await expect(app.day(date)).toHaveCSS('background-color', 'rgb(217, 221, 227)');
  await expect.poll(blocks).toMatchObject([{ date }]);
  await app.day(date).click();
  await expect(app.day(date)).not.toHaveAccessibleName(endingIn(app.t('agenda.blocked')));
  await expect.poll(blocks).toEqual([]);
});

test('7. a day with an accepted job cannot be blocked', async ({ app, office, worker }) => {
  const date = await openNextMonth({ app, worker }, async (day) =>
    worker.step(
      await office.assign(worker, { start: `${day}T${new Date().toISOString().slice(11)}` }),
      'accepted',
    ),
  );
  await expect(app.day(date)).toHaveAccessibleName(endingIn(app.t('agenda.jobs', { count: 1 })));
  await app.day(date).click();
  await expect(app.text(app.t('errors.day_has_jobs'))).toBeVisible();
  await expect(app.day(date)).toHaveAccessibleName(endingIn(app.t('agenda.jobs', { count: 1 })));
  expect(await office.get('/office/unavailability')).toEqual([]);
});

test('8. an approved extra of 2500 cents shows Approved, and is a line on the invoice', async ({
  app,
  page,
  office,
  worker,
}) => {
  await openStartedJob({ app, office, worker });
  await app.tap('extras.add');
  await app.field('description').fill('Oven deep clean');
  await page.getByLabel('BRL').fill('25');
  await app.tap('common.submit');
  await expect.poll(() => office.get('/office/extras')).toMatchObject([{ amountCents: 2500 }]);
  await office.post(`/office/extras/${(await office.get('/office/extras'))[0].id}/approve`);
  await expect(app.text(app.t('status.approved'), app.group(app.t('extras.title')))).toBeVisible();
  await app.tap('common.back');
  await app.tab('invoices').click();
  await page.getByRole('button', { name: app.t('status.draft') }).click();
  await expect(app.group(app.t('invoice.extras'))).toContainText(/Oven deep cleanR\$\s?25[.,]00/);
});

test('9. with maintenance off there is no Maintenance tab or section', async ({ app, office }) => {
  const worker = await office.hire({ maintenanceEnabled: false });
  await openStartedJob({ app, office, worker });
  await expect(app.group(app.t('incidents.title'))).toBeVisible();
  await expect(app.page.getByText(app.t('maintenance.title'))).toHaveCount(0);
  await office.patch(`/office/memberships/${worker.membershipId}`, { maintenanceEnabled: true });
  await expect(app.group(app.t('maintenance.title'))).toBeVisible();
  await app.tap('common.back');
  await expect(app.tab('maintenance')).toBeVisible();
});

test('10. switching company shows only the second company’s jobs', async ({
  app,
  office,
  addCompany,
}) => {
  const second = await addCompany({ name: 'Second Company' });
  const worker = await second.hireAlso(await office.hire());
  await office.assignAt(worker, 'First House');
  await second.assignAt(worker, 'Second House');
  await app.signIn(worker);
  await app.choose('Test Company');
  await expect(app.group('First House')).toBeVisible();
  await app.tab('profile').click();
  await app.choose('Second Company');
  await expect(app.group('Second House')).toBeVisible();
  await expect(app.page.getByText('First House')).toHaveCount(0);
});

test('11. the other language switches every label without a restart', async ({
  app,
  page,
  locale,
  server,
  office,
  worker,
}) => {
  const [language, name, time] = OTHER_LANGUAGE[locale];
  const switched = appIn(page, server.url, language);
  await office.assign(worker);
  await app.signIn(worker);
  await app.tab('profile').click();
  await app.choose(name);
  await expect(switched.button(switched.t('profile.signOut'))).toBeVisible();
  await switched.tab('schedule').click();
  for (const key of ['answer.accept', 'answer.decline', 'status.pending', 'tabs.profile']) {
    await expect(app.text(switched.t(key))).toBeVisible();
    await expect(page.getByText(app.t(key))).toHaveCount(0);
  }
  await expect(page.getByText(time)).toBeVisible();
});

test('12. an incident with no photo is blocked with a photo requirement', async ({
  app,
  office,
  worker,
}) => {
  await openStartedJob({ app, office, worker });
  await app.tap('incidents.add');
  await app.field('description').fill('Broken vase');
  await app.tap('common.submit');
  await expect(app.text(app.t('errors.photo_required'))).toBeVisible();
  await expect(app.field('description')).toHaveValue('Broken vase');
  expect(await office.get('/office/incidents')).toEqual([]);
});
