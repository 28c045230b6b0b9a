// The product's twelve acceptance checks, one test each.
import { monthStart, shiftDay } from '../rules/days.js';
import { expect, officeSees, test } from './support/fixtures.js';

async function openStartedJob({ app, office, worker }) {
  const job = await office.underWay(worker);
  await app.signIn(worker);
  await app.openJob('Test House');
  return job;
}

/** The 15th of next month, which is always in the future and in one known place. */
async function openNextMonth({ app, worker }, prepare = () => {}) {
  const day = shiftDay(monthStart(new Date().toISOString(), 1), 14);
  await prepare(day);
  await app.signIn(worker);
  await app.tab('agenda').click();
  await app.button('Next month').click();
  return day;
}

test('1. an email with no account is told so, and no app data is made', async ({ app, page }) => {
  await app.open();
  await app.field('email').fill('nobody@test.example');
  await app.tap('signIn.continue');
  await expect(app.text('No account found — ask your company.')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['format']);
});

test('2. Accept shows Accepted, and the office has it within 10 s', async ({
  app,
  office,
  worker,
}) => {
  const job = await office.assign(worker);
  await app.signIn(worker);
  await app.button('Accept').click();
  await expect(app.text('Accepted')).toBeVisible();
  await officeSees(office, job, { status: 'accepted' });
  await expect(app.text('Sent')).toBeVisible();
});

test('3. Decline with an empty reason is blocked with a reason error', async ({
  app,
  office,
  worker,
}) => {
  const job = await office.assign(worker);
  await app.signIn(worker);
  await app.decline('Test House', '');
  await expect(app.text('Give a reason for declining.', app.dialog())).toBeVisible();
  expect(await office.job(job)).toMatchObject({ status: 'pending', history: [] });
});

test('4. three photos taken offline are queued, then uploaded with their Kitchen tag', async ({
  app,
  office,
  worker,
}) => {
  const job = await openStartedJob({ app, office, worker });
  await app.setOffline(true);
  await app.takeProof(3, 'Kitchen');
  await expect(app.text('No connection · 3 queued')).toBeVisible();
  await app.setOffline(false);
  await expect(app.text('Uploaded')).toHaveCount(3);
  await expect(app.text('Kitchen')).toHaveCount(3);
  expect((await office.get(`/office/photos?jobId=${job.id}`)).map(({ area }) => area)).toEqual(
    Array(3).fill('Kitchen'),
  );
});

test('5. Complete with no photo is refused', async ({ app, office, worker }) => {
  const job = await openStartedJob({ app, office, worker });
  await app.button('Complete').click();
  await expect(app.text('Add at least one photo.')).toBeVisible();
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
  await expect(app.day(date)).toHaveAccessibleName(/blocked$/);
  await expect(app.day(date)).toHaveCSS('background-color', 'rgb(217, 221, 227)');
  await expect.poll(blocks).toMatchObject([{ date }]);
  await app.day(date).click();
  await expect(app.day(date)).not.toHaveAccessibleName(/blocked/);
  await expect.poll(blocks).toEqual([]);
});

test('7. a day with an accepted job cannot be blocked', async ({ app, office, worker }) => {
  const date = await openNextMonth({ app, worker }, async (day) =>
    worker.step(
      await office.assign(worker, { start: `${day}T${new Date().toISOString().slice(11)}` }),
      'accepted',
    ),
  );
  await expect(app.day(date)).toHaveAccessibleName(/1 job$/);
  await app.day(date).click();
  await expect(app.text('You have jobs that day.')).toBeVisible();
  await expect(app.day(date)).toHaveAccessibleName(/1 job$/);
  expect(await office.get('/office/unavailability')).toEqual([]);
});

test('8. an approved extra of 2500 cents shows Approved, and is a line on the invoice', async ({
  app,
  page,
  office,
  worker,
}) => {
  await openStartedJob({ app, office, worker });
  await app.button('Request extra pay').click();
  await app.field('description').fill('Oven deep clean');
  await page.getByLabel('Amount (BRL)').fill('25');
  await app.button('Submit').click();
  await expect.poll(() => office.get('/office/extras')).toMatchObject([{ amountCents: 2500 }]);
  await office.post(`/office/extras/${(await office.get('/office/extras'))[0].id}/approve`);
  await expect(app.text('Approved', app.group('Extras'))).toBeVisible();
  await app.button('Back').click();
  await app.tab('invoices').click();
  await page.getByRole('button', { name: 'Draft' }).click();
  await expect(app.group('Approved extras')).toContainText('Oven deep cleanR$25.00');
});

test('9. with maintenance off there is no Maintenance tab or section', async ({ app, office }) => {
  const worker = await office.hire({ maintenanceEnabled: false });
  await openStartedJob({ app, office, worker });
  await expect(app.group('Incidents')).toBeVisible();
  await expect(app.page.getByText('Maintenance')).toHaveCount(0);
  await office.patch(`/office/memberships/${worker.membershipId}`, { maintenanceEnabled: true });
  await expect(app.group('Maintenance')).toBeVisible();
  await app.button('Back').click();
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
  await app.choose('Second Company 1 job to answer');
  await expect(app.group('Second House')).toBeVisible();
  await expect(app.page.getByText('First House')).toHaveCount(0);
});

test('11. Portuguese switches every label without a restart', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.assign(worker);
  await app.signIn(worker);
  await app.tab('profile').click();
  await app.choose('Português');
  await expect(app.button('Sair')).toBeVisible();
  await page.getByRole('tab', { name: 'Escala' }).click();
  for (const words of ['Aceitar', 'Recusar', 'Pendente', 'Limpeza'])
    await expect(app.text(words)).toBeVisible();
  await expect(page.getByText(/^\d\d:\d\d – \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText(/Accept|Schedule|Profile|Pending/)).toHaveCount(0);
});

test('12. an incident with no photo is blocked with a photo requirement', async ({
  app,
  office,
  worker,
}) => {
  await openStartedJob({ app, office, worker });
  await app.button('Report an incident').click();
  await app.field('description').fill('Broken vase');
  await app.button('Submit').click();
  await expect(app.text('Add at least one photo.')).toBeVisible();
  await expect(app.field('description')).toHaveValue('Broken vase');
  expect(await office.get('/office/incidents')).toEqual([]);
});
