import { HOUR } from '../server/test/support/company.js';
import { expect, SLOW_LINK, test } from './support/fixtures.js';
import { look } from './support/inspection.js';
import {
  drawnSize,
  openOutbox,
  openStartedJob,
  openTab,
  queueTicket,
  restartOnJob,
  testOnJob,
  write,
} from './support/working.js';

const setMaintenance = (office, worker, maintenanceEnabled) =>
  office.patch(`/office/memberships/${worker.membershipId}`, { maintenanceEnabled });

test('a refused form scrolls to its first error, at every tap', async ({
  app,
  page,
  office,
  worker,
}) => {
  for (const name of ['Loft', 'Villa', 'Chalet']) await office.assignAt(worker, name);
  await openStartedJob({ app, office, worker });
  await app.tap('incidents.add');
  for (let count = 0; count < 3; count += 1) await app.attachPhoto();
  for (let tap = 0; tap < 2; tap += 1) {
    await page.mouse.wheel(0, 2000);
    await app.tap('common.submit');
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  }
  await look(page, 'incident');

  await app.open();
  await app.tab('maintenance').click();
  await app.tap('maintenance.add');
  await app.field('title').fill('Leaking tap');
  await app.field('description').fill('In the kitchen');
  await app.attachPhoto();
  await app.tap('common.submit');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await look(page, 'ticket');
});

test('a supply line outlives a restart and a Cancel, and says that it was added', async ({
  app,
  page,
  office,
  worker,
}) => {
  for (let count = 1; count <= 9; count += 1)
    await office.post('/office/catalog-items', { name: `Towel ${count}`, kind: 'linen' });
  await openStartedJob({ app, office, worker });
  await app.tap('supplies.add');
  await app.button('Towel 1').click();
  await app.field('quantity').fill('3');
  await restartOnJob(app);
  const unfinished = app.t('form.unfinished');
  await expect(app.group(app.t('supplies.title'))).toContainText(unfinished);
  await app.tap('supplies.add');
  await look(page, 'catalogue');
  await app.button(`Towel 1 ${unfinished}`).click();
  await app.tap('common.cancel');
  await look(page, 'question');
  await app.tap('confirm.leave.stay');
  await app.tap('common.submit');
  await expect(app.text(app.t('supplies.added', { quantity: 3, name: 'Towel 1' }))).toBeInViewport({
    ratio: 1,
  });
  await page.screenshot({ path: test.info().outputPath('added.png') });
  await app.button('Towel 1').click();
  await expect(app.field('quantity')).toHaveValue('1');
});

testOnJob(
  'an incident’s words and photo outlive a restart, and go once it is sent or left',
  async ({ app, page, office }) => {
    async function restartOnForm() {
      await restartOnJob(app);
      await app.tap('incidents.add');
    }
    await app.tap('incidents.add');
    await app.field('description').fill('Broken vase');
    await app.attachPhoto();
    await restartOnJob(app);
    await expect(app.text(app.t('form.unfinished'))).toBeVisible();
    await look(page, 'unfinished', app.button(app.t('incidents.add')));
    await restartOnForm();
    await expect(app.field('description')).toHaveValue('Broken vase');
    await expect
      .poll(async () => (await drawnSize(page.getByAltText(app.t('photos.one'))))[0])
      .toBeGreaterThan(0);
    await look(page, 'restored');
    await app.tap('common.submit');
    await expect.poll(() => office.get('/office/photos')).toHaveLength(1);

    await restartOnForm();
    await expect(app.field('description')).toHaveValue('');
    await app.field('description').fill('Never mind');
    await app.tap('common.back');
    await app.tap('confirm.leave.label', app.dialog());
    await restartOnForm();
    await expect(app.field('description')).toHaveValue('');
    expect(await office.get('/office/incidents')).toMatchObject([{ description: 'Broken vase' }]);
  },
);

test('a half-typed note outlives a restart and a reassignment', async ({
  app,
  page,
  office,
  worker,
}) => {
  const job = await worker.step(await office.assign(worker), 'accepted');
  await app.signIn(worker);
  await app.openJob('Test House');
  await app.tap('notes.add');
  await app.field('text').fill('The key sticks');
  await office.change(job, { assigneeId: (await office.hire()).id });
  await expect(app.dialog()).toContainText(app.t('notes.jobGone'));
  await expect(app.field('text')).toHaveValue('The key sticks');
  await look(page, 'reassigned');

  await office.change(job, { assigneeId: worker.id });
  await restartOnJob(app);
  await app.tap('notes.add');
  await expect(app.field('text')).toHaveValue('The key sticks');
  await office.change(job, { assigneeId: (await office.hire()).id });
  await expect(app.dialog()).toContainText(app.t('notes.jobGone'));
  await app.tap('common.save');
  await expect.poll(() => office.get('/office/notes')).toMatchObject([{ text: 'The key sticks' }]);
});

test('an edit that runs into minute 16 goes as a new note, also after a restart', async ({
  app,
  page,
  office,
  worker,
}) => {
  await page.clock.install();
  await openStartedJob({ app, office, worker });
  await write(app, 'notes.add', 'first');
  const texts = async () => (await office.get('/office/notes')).map(({ text }) => text).sort();
  await expect.poll(texts).toEqual(['first']);
  await app.tap('common.edit');
  await app.field('text').fill('second');
  await page.clock.fastForward(HOUR / 4 + 60_000);
  await expect(app.dialog()).toContainText(app.t('notes.tooLate'));
  await restartOnJob(app);
  await look(page, 'unfinished', app.button(app.t('common.edit')));
  await app.tap('common.edit');
  await expect(app.dialog()).toContainText(app.t('notes.tooLate'));
  await look(page, 'late');
  await app.tap('notes.saveAsNew');
  await expect.poll(texts).toEqual(['first', 'second']);
  await expect(app.text(app.t('form.unfinishedEdit'))).toHaveCount(0);
});

testOnJob(
  'Cancel asks before it drops a note, and not when there is nothing to lose',
  async ({ app, page }) => {
    await app.tap('notes.add');
    await app.tap('common.cancel');
    await app.tap('notes.add');
    await app.field('text').fill('The key sticks');
    await app.tap('common.cancel');
    await look(page, 'question');
    await app.tap('confirm.leave.stay');
    await restartOnJob(app);
    await app.tap('notes.add');
    await expect(app.field('text')).toHaveValue('The key sticks');
    await app.tap('common.cancel');
    await app.tap('confirm.leave.label');
    await app.tap('notes.add');
    await expect(app.field('text')).toHaveValue('');
  },
);

testOnJob(
  'a ticket begun on a job is found from the tab, and is not filed for a property that has gone',
  async ({ app, page, office, worker, job }) => {
    await office.assignAt(worker, 'Villa');
    await app.tap('maintenance.add');
    await app.field('title').fill('Leaking tap');
    await app.field('description').fill('In the kitchen');
    await app.open();
    await app.tab('maintenance').click();
    const draft = app.button(app.t('maintenance.resume', { name: 'Test House' }));
    await look(page, 'draft', draft);
    await draft.click();
    await expect(app.field('title')).toHaveValue('Leaking tap');

    await office.cancel(job);
    await expect(page.getByRole('radio', { name: 'Test House' })).toHaveCount(0);
    await app.tap('common.submit');
    await expect(app.text(app.t('errors.property_gone'))).toBeInViewport();
    await look(page, 'gone');
    await app.choose('Villa');
    await app.tap('common.submit');
    await expect
      .poll(() => office.get('/office/tickets'))
      .toMatchObject([{ propertyName: 'Villa' }]);
  },
);

test('the thread holds the notes of the team and of the office', async ({
  app,
  page,
  office,
  worker,
}) => {
  const colleague = await office.hire({ displayName: 'Test Colleague' });
  const theirs = await office.underWay(colleague);
  await colleague.add('/notes', { jobId: theirs.id, text: 'I have the key' });
  const job = await openStartedJob({ app, office, worker });
  const thread = app.group(app.t('notes.title'));
  await expect(thread).toContainText(/Test Colleague.*I have the key/);
  await office.post('/office/notes', { jobId: job.id, text: 'Guests at three' });
  await expect(thread).toContainText(
    new RegExp(`I have the key.*${app.t('common.office')}.*Guests at three`),
  );
  await expect(app.button(app.t('common.edit'))).toHaveCount(0);
  await look(page, 'thread', app.button(app.t('notes.add')));
});

for (const [opener, control] of [
  ['photos.add', 'camera.shoot'],
  ['supplies.add', 'supplies.noCatalog'],
  ['incidents.add', 'common.submit'],
]) {
  test(`a cancellation closes the page behind ${opener}`, async ({ app, page, office, worker }) => {
    const job = await openStartedJob({ app, office, worker });
    await app.tap(opener);
    await expect(app.text(app.t(control))).toBeVisible();
    await office.cancel(job);
    await expect(app.text(app.t(control))).toHaveCount(0);
    await expect(app.text(app.t('errors.job_cancelled'))).toBeVisible();
    await look(page, 'cancelled');
  });
}

test('with maintenance turned off, a ticket says so and a form keeps her words', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.assign(worker);
  await worker.add('/tickets', {
    propertyId: office.property.id,
    title: 'Gate',
    description: 'Loose',
    priority: 'low',
  });
  await openTab(app, worker, 'maintenance');
  await page.getByRole('button', { name: 'Gate' }).click();
  await setMaintenance(office, worker, false);
  await expect(app.text(app.t('maintenance.off'))).toBeVisible();
  await app.tap('common.back');

  await setMaintenance(office, worker, true);
  await app.tab('maintenance').click();
  await app.tap('maintenance.add');
  await app.field('title').fill('Leaking tap');
  await setMaintenance(office, worker, false);
  await expect(app.text(app.t('maintenance.off'))).toBeInViewport();
  await look(page, 'off');
  await app.tap('common.back');
  await setMaintenance(office, worker, true);
  await app.tab('maintenance').click();
  await app.tap('maintenance.add');
  await expect(app.field('title')).toHaveValue('Leaking tap');
});

test('a ticket refused while maintenance was off is sent again, with its photo', async ({
  app,
  office,
  worker,
}) => {
  await office.assign(worker);
  await openTab(app, worker, 'maintenance');
  await queueTicket(app, 'Leaking tap');
  await setMaintenance(office, worker, false);
  await openOutbox(app);
  await app.setOffline(false);
  await expect(app.text(app.t('errors.feature_disabled'))).toBeVisible();
  await setMaintenance(office, worker, true);
  await app.tap('common.sendAgain');
  await expect
    .poll(() => office.get('/office/tickets'))
    .toMatchObject([{ title: 'Leaking tap', photosToCome: 0 }]);
});

test.describe('on a slow link', () => {
  test.use(SLOW_LINK);

  test('double taps take one photo, open one picture and send one incident', async ({
    app,
    office,
    worker,
  }) => {
    await openStartedJob({ app, office, worker });
    const twice = (key, values) => app.doubleTap(app.button(app.t(key, values)));
    await twice('incidents.add');
    await app.field('description').fill('Broken vase');
    await twice('camera.title');
    await twice('camera.shoot');
    await twice('photos.enlarge', { label: app.t('photos.one') });
    await app.doubleTap(app.button(app.t('common.back'), app.dialog()));
    await expect(app.button(app.t('common.remove'))).toHaveCount(1);
    await twice('common.submit');
    await expect(app.text(app.t('upload.uploaded'))).toBeVisible({ timeout: 30_000 });
    expect(await office.get('/office/incidents')).toHaveLength(1);
    expect(await office.get('/office/photos')).toHaveLength(1);
  });
});
