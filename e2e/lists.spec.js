// Tickets, extras and invoices.
import { HOUR, JPEG } from '../server/test/support/company.js';
import { expect, test } from './support/fixtures.js';
import { look } from './support/inspection.js';
import { openStartedJob, openTab } from './support/working.js';

const openTicket = (worker, propertyId, title) =>
  worker.add('/tickets', { propertyId, title, description: 'Loose', priority: 'low' });

test('Mark done asks first, and yields to the office’s later reopening, and can be sent again', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.assign(worker);
  const { id } = await openTicket(worker, office.property.id, 'Gate');
  await openTab(app, worker, 'maintenance');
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

  await app.tap('ticket.markDone');
  await app.tap('confirm.markDone.label');
  await expect.poll(() => office.get('/office/tickets')).toMatchObject([{ status: 'done' }]);
  await expect(app.text(app.t('errors.ticket_changed'))).toHaveCount(0);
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
  await openTab(app, worker, 'maintenance');
  for (const address of [office.property.address, '2 Other Street'])
    await expect(app.text(address)).toBeVisible();
  await expect(app.text(app.t('maintenance.window'))).toBeVisible();
  await look(page, 'tickets', app.text(app.t('maintenance.window')));
  await app.tap('maintenance.add');
  await app.choose('2 Other Street');
  await look(page, 'choice');
});

test('her extras outlast a reassignment, name their property, and show a rejection’s reason and a cut', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await worker.step(await office.assign(worker, { startsIn: HOUR }), 'accepted');
  const ask = (description) =>
    worker.add('/extras', { jobId: job.id, description, amountCents: 2500 });
  const oven = await ask('Oven deep clean');
  const { id } = await ask('Windows outside');
  await office.change(job, { assigneeId: (await office.hire()).id });
  await openTab(app, worker, 'invoices');
  await app.button(app.t('extras.pending', { count: 2 })).click();
  await expect(app.text('Oven deep clean')).toBeVisible();
  await office.post(`/office/extras/${id}/reject`, { reason: 'Part of the job' });
  await expect(app.text('Part of the job')).toBeVisible();
  await office.patch(`/office/extras/${oven.id}`, { amountCents: 1500 });
  await office.post(`/office/extras/${oven.id}/approve`);
  await expect(app.text(app.t('extras.requested')).locator('..')).toContainText(/25[.,]00/);
  await expect(page.getByText(/^Test House · /).filter({ visible: true })).toHaveCount(2);
  await look(page, 'extras');
});

test('a partly paid invoice says what is owed, and its payments have a date, also a voided one', async ({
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
  await openTab(app, worker, 'invoices');
  await expect(app.text(app.t('invoice.window'))).toBeVisible();
  await expect(app.text(app.t('invoice.owed')).locator('..')).toContainText(/80[.,]00/);
  await look(page, 'invoices');
  await page.getByRole('button', { name: app.t('status.partially_paid') }).click();
  const shown = app.group(app.t('invoice.payments'));
  await expect(shown).toContainText(new RegExp(app.t('invoice.voided', { amount: '.*40[.,]00' })));
  await expect(shown).toContainText(String(new Date().getFullYear()));
  await expect(shown).not.toContainText(/\d:\d\d/);
  await look(page, 'invoice', shown);
});

test('Invoices lists a job completed with no signal, and then while it has no pay', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await openStartedJob({ app, office, worker });
  await app.takeProof(1);
  await expect(app.text(app.t('upload.uploaded'))).toBeVisible();
  await app.goOffline();
  await app.tap('job.complete');
  await app.tap('common.back');
  await app.tab('invoices').click();
  const waiting = app.group(app.t('invoice.notYet'));
  await expect(waiting).toContainText(app.t('invoice.unsent'));
  await look(page, 'unsent');
  await app.setOffline(false);
  await expect(waiting).toContainText(app.t('invoice.noPay'));
  await look(page, 'no-pay');
  await office.change(job, { payCents: 9000 });
  await expect(page.getByRole('button', { name: app.t('status.draft') })).toBeVisible();
  await expect(waiting).toHaveCount(0);
});
