import { shiftDay } from '../rules/days.js';
import { HOUR, JPEG } from '../server/test/support/company.js';
import { appIn } from './support/app.js';
import { expect, officeSees, test } from './support/fixtures.js';
import { look } from './support/inspection.js';
import { inMonth, openTab } from './support/working.js';

/** This time of day, which is about noon for the company, on another day. */
const noonOn = (day) => `${day}T${new Date().toISOString().slice(11)}`;

const withJobs = (app, count) => new RegExp(`${app.t('agenda.jobs', { count })}$`);

test('a past blocked day stays, and a refusal is in view however far she has scrolled', async ({
  app,
  page,
  office,
  worker,
}) => {
  const date = inMonth(1, 27);
  for (const day of [20, 21, 22, 23])
    await worker.add('/unavailability', { date: inMonth(1, day) });
  await worker.add('/unavailability', { date, reason: 'Dentist' });
  await page.clock.install({ time: noonOn(inMonth(1, 28)) });
  await openTab(app, worker, 'agenda');
  await expect(app.text('Dentist')).toBeVisible();
  await app.day(date).evaluate((it) => it.scrollIntoView());
  await app.day(date).click();
  await expect(app.text(app.t('errors.day_in_past'))).toBeInViewport({ ratio: 1 });
  await expect(app.text('Dentist')).toBeVisible();
  expect(await office.get(`/office/unavailability?from=${date}&to=${date}`)).toMatchObject([
    { reason: 'Dentist' },
  ]);
});

test('an earlier month’s blocks are fetched, and not called none meanwhile', async ({
  app,
  page,
  worker,
}) => {
  await openTab(app, worker, 'agenda');
  await expect(app.text(app.t('blockedDays.empty'))).toBeVisible();
  await app.setOffline(true);
  for (let turn = 0; turn < 4; turn += 1) await app.tap('agenda.previousMonth');
  await expect(app.text(app.t('list.offline'))).toBeVisible();
  // The server takes no block in the past, so its reply is given one.
  await page.route(`**/unavailability?from=${inMonth(-4, 1)}*`, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: [{ id: 'old', date: inMonth(-4, 9), reason: 'Holiday' }],
    }),
  );
  await app.setOffline(false);
  await expect(app.text('Holiday')).toBeVisible();
});

test('a night job is on both its days, blocks neither, and is reached from the agenda', async ({
  app,
  page,
  addCompany,
}) => {
  const office = await addCompany({ timeZone: 'UTC' });
  const worker = await office.hire();
  const [first, second] = [inMonth(1, 14), inMonth(1, 15)];
  await worker.step(
    await office.assign(worker, { start: `${first}T22:00:00Z`, end: `${second}T02:00:00Z` }),
    'accepted',
  );
  await openTab(app, worker, 'agenda');
  await app.tap('agenda.nextMonth');
  for (const day of [first, second])
    await expect(app.day(day)).toHaveAccessibleName(withJobs(app, 1));
  await app.day(second).click();
  await expect(app.text(app.t('errors.day_has_jobs'))).toBeInViewport({ ratio: 1 });
  await look(page, 'agenda');
  await app.button(app.t('agenda.seeJobs', { count: 1 })).click();
  await expect(app.group('Test House')).toBeVisible();
  expect(await office.get('/office/unavailability')).toEqual([]);
});

test('a day with an offer shows it and blocks only by its button, for a company that is named', async ({
  app,
  page,
  office,
  addCompany,
  worker,
}) => {
  const { day } = await office.assign(worker, { start: noonOn(inMonth(1, 27)) });
  await app.signIn(await (await addCompany({ name: 'Second Company' })).hireAlso(worker));
  await app.choose('Test Company');
  await app.tab('agenda').click();
  await app.tap('agenda.nextMonth');
  await expect(app.day(day)).toHaveAccessibleName(withJobs(app, 1));
  await app.day(day).click();
  await expect(page.getByText(/^Test House · /)).toBeInViewport({ ratio: 1 });
  await expect(app.text(app.t('blockedDays.empty'))).toBeVisible();
  await expect(app.text(app.t('agenda.forCompany', { name: 'Test Company' }))).toBeVisible();
  await look(page, 'offer');
  const blocks = () => office.get('/office/unavailability');
  await app.tap('agenda.block');
  await expect.poll(blocks).toMatchObject([{ date: day }]);
  await app.tap('agenda.free');
  await expect.poll(blocks).toEqual([]);
});

test('freeing a day that has a reason can be undone', async ({ app, page, office, worker }) => {
  const block = await worker.add('/unavailability', { date: inMonth(1, 10), reason: 'Dentist' });
  const blocks = () => office.get('/office/unavailability');
  await openTab(app, worker, 'agenda');
  await app.tap('agenda.nextMonth');
  await expect(app.text('Dentist')).toBeVisible();
  await app.day(block.date).click();
  await expect.poll(blocks).toEqual([]);
  await look(page, 'freed');
  await app.tap('common.undo');
  await expect.poll(blocks).toMatchObject([block]);
});

test('a waiting block is worded in her present language, and refused with its reason it is one notice', async ({
  app,
  page,
  server,
  office,
  worker,
}) => {
  const date = inMonth(1, 28);
  await openTab(app, worker, 'agenda');
  await app.tap('agenda.nextMonth');
  await app.goOffline();
  await app.day(date).click();
  await app.tap('agenda.addReason');
  await app.field('reason').fill('Dentist');
  await app.tap('common.save');
  await app.tab('profile').click();
  await app.choose('Português');
  const inPortuguese = appIn(page, server.url, 'pt');
  await inPortuguese.tap('outbox.title');
  await expect(page.getByText(/28 de \p{L}+\.? de \d{4}/u).filter({ visible: true })).toHaveCount(
    2,
  );
  await look(page, 'outbox');

  await worker.step(await office.assign(worker, { start: noonOn(date) }), 'accepted');
  await app.setOffline(false);
  await expect(app.text(inPortuguese.t('delivery.unsent'))).toHaveCount(0);
  await expect(page.getByText('Dentist').filter({ visible: true })).toHaveCount(1);
  await expect(app.text(inPortuguese.t('errors.day_has_jobs'))).toHaveCount(1);
  await look(page, 'refused');
});

test('an old month shows the night job that ends in it, and leaves the badge as it was', async ({
  app,
  addCompany,
}) => {
  const office = await addCompany({ timeZone: 'UTC' });
  const worker = await office.hire();
  const first = inMonth(-4, 1);
  const night = await office.underWay(worker, {
    start: `${shiftDay(first, -1)}T22:00:00Z`,
    end: `${first}T02:00:00Z`,
  });
  await worker.addPhoto(JPEG, 'job', night.id);
  await worker.step(night, 'completed');
  await office.assign(worker, { start: `${inMonth(-4, 9)}T12:00:00Z` });
  await office.assign(worker);
  await openTab(app, worker, 'agenda');
  await expect(app.text(app.t('blockedDays.empty'))).toBeVisible();
  const badge = await app.tab('schedule').getAttribute('aria-label');
  for (let turn = 0; turn < 4; turn += 1) await app.tap('agenda.previousMonth');
  await expect(app.text(app.t('blockedDays.empty'))).toBeVisible();
  await expect.soft(app.day(first)).toHaveAccessibleName(withJobs(app, 1));
  await expect(app.tab('schedule')).toHaveAccessibleName(badge);
});

test('accepting on a blocked day asks first, and lifts the block', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await office.assign(worker, { startsIn: 24 * HOUR });
  await worker.add('/unavailability', { date: job.day });
  await app.signIn(worker);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('blockedDays'));
  await page.getByRole('tab', { name: '1 job to answer' }).first().click();
  await app.button('Accept').click();
  await expect(app.dialog()).toContainText('You blocked this day');
  await app.button('Accept', app.dialog()).click();
  await officeSees(office, job, { status: 'accepted' });
  expect(await office.get('/office/unavailability')).toEqual([]);
});

// Lisbon's clocks go forward on 30 March 2031, and Auckland's go back on 6 April.
const AGENDAS = [
  ['America/Sao_Paulo', 'America/Sao_Paulo', '2031-03-15T23:30:00-03:00', '11:30 PM'],
  ['Europe/Lisbon', 'Europe/Lisbon', '2031-03-30T23:30:00+01:00', '11:30 PM'],
  ['Pacific/Auckland', 'Pacific/Auckland', '2031-04-06T00:30:00+13:00', '12:30 AM'],
  ['Pacific/Auckland', 'America/Sao_Paulo', '2031-03-15T23:30:00-03:00', '11:30 PM'],
  ['America/Sao_Paulo', 'Europe/Lisbon', '2031-03-31T00:30:00+01:00', '12:30 AM'],
];

for (const [timezoneId, timeZone, start, shownTime] of AGENDAS) {
  test.describe(`a phone in ${timezoneId} and a company in ${timeZone}`, () => {
    test.use({ timezoneId });
    test('the agenda and the schedule keep to the company’s days', async ({
      app,
      page,
      addCompany,
    }) => {
      const office = await addCompany({ timeZone });
      const worker = await office.hire();
      const today = start.slice(0, 10);
      await office.assign(worker, { start });
      await page.clock.install({ time: Date.parse(start) - 600_000 });
      await app.signIn(worker);
      await expect(app.group('Test House')).toContainText(
        new RegExp(`${shownTime.replace(' ', '\\s')} –`),
      );

      await app.tab('agenda').click();
      await expect(app.day(today)).toHaveAccessibleName(/1 job$/);
      await app.day(shiftDay(today, -1)).click();
      await expect(app.text('That day has passed.')).toBeVisible();
      await app.day(today).click();
      await app.tap('agenda.block');
      await app.button('Add a reason').click();
      await app.field('reason').fill('Dentist');
      await app.button('Save').click();
      await expect
        .poll(() => office.get('/office/unavailability'))
        .toMatchObject([{ date: today, reason: 'Dentist' }]);
    });
  });
}
