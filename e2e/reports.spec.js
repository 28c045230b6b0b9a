import { shiftDay } from '../rules/days.js';
import { HOUR } from '../server/test/support/company.js';
import { expect, officeSees, test } from './support/fixtures.js';
import {
  drawnSize,
  openStartedJob,
  pickFromLibrary,
  picture,
  queueTicket,
} from './support/working.js';

test('a supply request is checked, and a report carries its photo', async ({
  app,
  office,
  worker,
}) => {
  await office.post('/office/catalog-items', { name: 'Towel', kind: 'linen' });
  await openStartedJob({ app, office, worker });
  await app.button('Request or report').click();
  await app.button('Towel').click();
  await app.field('quantity').fill('21');
  await app.button('Submit').click();
  const fromServer = await worker.call('POST', '/supply-lines', {
    itemId: 'x',
    action: 'request',
    quantity: 21,
  });
  await expect(app.text(fromServer.body.message)).toBeVisible();
  await app.field('quantity').fill(' 2 ');
  await app.choose('Torn');
  await app.attachPhoto();
  await app.button('Submit').click();
  await expect(app.group('Supplies')).toContainText('2 × TowelTornOpen');
  await expect.poll(() => office.get('/office/photos')).toMatchObject([{ parentType: 'supply' }]);
  await office.patch(`/office/supply-lines/${(await office.get('/office/supply-lines'))[0].id}`, {
    status: 'fulfilled',
  });
  await expect(app.text('Fulfilled')).toBeVisible();
});

test('an amount that could mean two things is asked again, and a library photo is shrunk', async ({
  app,
  page,
  office,
  worker,
}) => {
  await openStartedJob({ app, office, worker });
  await app.button('Request extra pay').click();
  await app.field('description').fill('Whole attic');
  await page.getByLabel('Amount (BRL)').fill('1.000');
  await app.button('Submit').click();
  await expect(page.getByText('That could mean two amounts.')).toBeVisible();
  await app.button('Back').click();
  await app.button('Cancel', app.dialog()).click();
  await page.getByLabel('Amount (BRL)').fill('R$ 1.000,00');

  await pickFromLibrary(app, await picture(1500, 3000));
  await expect(app.button('Remove')).toBeVisible();
  await app.button('Submit').click();
  await expect(app.text('Uploaded')).toBeVisible();
  expect(await office.get('/office/extras')).toMatchObject([
    { amountCents: 100000, photosToCome: 0 },
  ]);
  await app.button('Enlarge: Photo').click();
  await expect.poll(() => drawnSize(app.dialog().getByAltText('Photo'))).toEqual([1024, 2048]);
});

test('a ticket is opened, commented on and marked done offline, with before and after photos', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.assign(worker);
  await app.signIn(worker);
  await app.tab('maintenance').click();
  await expect(app.text('No tickets here.')).toBeVisible();
  await queueTicket(app, 'Leaking tap');
  await page.getByRole('button', { name: 'Leaking tap' }).click();
  await app.attachPhoto();
  await app.button('Add a comment').click();
  await app.field('text').fill('New washer');
  await app.button('Save').click();
  await app.button('Mark done').click();
  await app.button('Yes, it is done').click();
  await expect(app.text('No connection · 5 queued')).toBeVisible();

  await app.restartOffline();
  await app.restoreApi();
  await expect
    .poll(async () => (await office.get('/office/photos')).map(({ phase }) => phase).sort())
    .toEqual(['after', 'before']);
  const [{ timeline }] = await office.get('/office/tickets');
  expect(timeline.map((it) => it.status ?? it.text)).toEqual(['open', 'New washer', 'done']);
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
      await app.button('Add a reason').click();
      await app.field('reason').fill('Dentist');
      await app.button('Save').click();
      await expect
        .poll(() => office.get('/office/unavailability'))
        .toMatchObject([{ date: today, reason: 'Dentist' }]);
    });
  });
}
