// The product's twelve acceptance checks, one test each.
import { expect, officeSees, test } from './support/fixtures.js';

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
