// The agenda, tickets and invoices.
import { monthStart, shiftDay } from '../rules/days.js';
import { HOUR, JPEG } from '../server/test/support/company.js';
import { expect, test } from './support/fixtures.js';
import { look } from './support/look.js';

// Portuguese has the longer words.
test.use({ locale: 'pt-BR' });

const inMonth = (months, date) => shiftDay(monthStart(new Date().toISOString(), months), date - 1);

const openTicket = (worker, propertyId, title) =>
  worker.add('/tickets', { propertyId, title, description: 'Loose', priority: 'low' });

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
  await page.clock.install({ time: `${inMonth(1, 28)}T${new Date().toISOString().slice(11)}` });
  await app.signIn(worker);
  await app.tab('agenda').click();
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
  await app.signIn(worker);
  await app.tab('agenda').click();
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
  await app.signIn(worker);
  await app.tab('agenda').click();
  await app.tap('agenda.nextMonth');
  for (const day of [first, second]) await expect(app.day(day)).toHaveAccessibleName(/1 serviço$/);
  await app.day(second).click();
  await expect(app.text(app.t('errors.day_has_jobs'))).toBeInViewport({ ratio: 1 });
  await look(page, 'agenda');
  await app.button(app.t('agenda.seeJobs', { count: 1 })).click();
  await expect(app.group('Test House')).toBeVisible();
  expect(await office.get('/office/unavailability')).toEqual([]);
});

test('Mark done asks first, and yields to the office’s later reopening', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.assign(worker);
  const { id } = await openTicket(worker, office.property.id, 'Gate');
  await app.signIn(worker);
  await app.tab('maintenance').click();
  await page.getByRole('button', { name: 'Gate' }).click();
  await app.setOffline(true);
  await app.tap('ticket.markDone');
  await look(page, 'question');
  await app.tap('confirm.markDone.label');
  for (const status of ['done', 'open']) await office.patch(`/office/tickets/${id}`, { status });
  await app.setOffline(false);
  await expect(app.button(app.t('ticket.markDone'))).toBeVisible();
  await expect(app.text(app.t('errors.ticket_changed'))).toBeVisible();
  await look(page, 'refused');
  expect(await office.get('/office/tickets')).toMatchObject([{ status: 'open' }]);
});

test('two properties of one name are told apart, and a long title stays on its card', async ({
  app,
  page,
  office,
  worker,
}) => {
  const twin = await office.addProperty({ address: '2 Other Street' });
  for (const { id } of [office.property, twin]) {
    await office.assign(worker, { propertyId: id });
    await openTicket(worker, id, 'Vazamento'.repeat(id === twin.id ? 1 : 12));
  }
  await app.signIn(worker);
  await app.tab('maintenance').click();
  for (const address of ['1 Test Street', '2 Other Street'])
    await expect(app.text(address)).toBeVisible();
  await expect(app.text(app.t('maintenance.window'))).toBeVisible();
  await look(page, 'tickets', app.text(app.t('maintenance.window')));
  await app.tap('maintenance.add');
  await app.choose('2 Other Street');
  await look(page, 'choice');
});

test('her extras outlast a reassignment, and a rejection gives its reason', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await worker.step(await office.assign(worker, { startsIn: HOUR }), 'accepted');
  const ask = (description) =>
    worker.add('/extras', { jobId: job.id, description, amountCents: 2500 });
  await ask('Oven deep clean');
  const { id } = await ask('Windows outside');
  await office.change(job, { assigneeId: (await office.hire()).id });
  await app.signIn(worker);
  await app.tab('invoices').click();
  await app.button(app.t('extras.pending', { count: 2 })).click();
  await expect(app.text('Oven deep clean')).toBeVisible();
  await office.post(`/office/extras/${id}/reject`, { reason: 'Part of the job' });
  await expect(app.text('Part of the job')).toBeVisible();
  await look(page, 'extras');
});

test('a voided payment stays on the invoice, marked, and is not counted', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await office.underWay(worker, { payCents: 9000 });
  await worker.addPhoto(JPEG, 'job', job.id);
  await worker.step(job, 'completed');
  const [{ id }] = await office.get('/office/invoices');
  await office.post(`/office/invoices/${id}/issue`);
  await office.post(`/office/invoices/${id}/payments`, { amountCents: 1000 });
  const { payments } = await office.post(`/office/invoices/${id}/payments`, { amountCents: 4000 });
  await office.delete(
    `/office/invoices/${id}/payments/${payments.find((it) => it.amountCents === 4000).id}`,
  );
  await app.signIn(worker);
  await app.tab('invoices').click();
  await expect(app.text(app.t('invoice.window'))).toBeVisible();
  await look(page, 'invoices');
  await page.getByRole('button', { name: app.t('status.partially_paid') }).click();
  await expect(app.group(app.t('invoice.payments'))).toContainText(/Anulado: R\$\s40,00/);
  await expect(page.getByText(/^R\$\s80,00$/)).toBeVisible();
  await look(page, 'invoice', page.getByText('Anulado'));
});
