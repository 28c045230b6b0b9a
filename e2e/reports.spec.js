import { expect, test } from './support/fixtures.js';
import {
  drawnSize,
  openStartedJob,
  openTab,
  pickFromLibrary,
  picture,
  queueTicket,
  testOnJob,
  write,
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

testOnJob(
  'an amount that could mean two things is asked again, and a library photo is shrunk',
  async ({ app, page, office }) => {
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
  },
);

test('a ticket is opened, commented on and marked done offline, with before and after photos', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.assign(worker);
  await openTab(app, worker, 'maintenance');
  await expect(app.text('No tickets here.')).toBeVisible();
  await queueTicket(app, 'Leaking tap');
  await page.getByRole('button', { name: 'Leaking tap' }).click();
  await app.attachPhoto();
  await write(app, 'timeline.add', 'New washer');
  await app.button('Mark done').click();
  await app.button('Yes, it is done').click();
  await expect(app.banner()).toContainText(app.t('banner.queued', { count: 5 }));

  await app.restartOffline();
  await app.restoreApi();
  await expect
    .poll(async () => (await office.get('/office/photos')).map(({ phase }) => phase).sort())
    .toEqual(['after', 'before']);
  const [{ timeline }] = await office.get('/office/tickets');
  expect(timeline.map((it) => it.status ?? it.text)).toEqual(['open', 'New washer', 'done']);
});
