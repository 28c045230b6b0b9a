import { historyOf, HOUR } from '../server/test/support/company.js';
import { appIn } from './support/app.js';
import { HOUSE, test } from './support/crew.js';
import { expect, officeSees } from './support/fixtures.js';
import { watchOtherCards } from './support/redraws.js';

test('answers given offline outlive a reload, and the office’s cancellation wins', async ({
  app,
  office,
  crew,
}) => {
  const [accepted, declined] = [await crew.offer('Loft'), await crew.offer('Barn')];
  await crew.signIn('Barn');
  await app.setOffline(true);
  await app.tap('answer.accept', app.group('Loft'));
  await app.decline('Barn', '<b>sick</b> & "tired"');
  await expect(app.banner()).toContainText(app.t('banner.queued', { count: 2 }));

  await app.restartOffline();
  for (const [name, chip] of [
    ['Loft', 'Accepted'],
    ['Barn', 'Declined'],
  ]) {
    await expect(app.text(chip, app.group(name))).toBeVisible();
    await expect(app.text('Not sent yet', app.group(name))).toBeVisible();
  }
  await office.cancel(accepted);
  await app.restoreApi();

  await expect(app.text('Cancelled', app.group('Loft'))).toBeVisible();
  await expect(app.notice('Loft')).toContainText('The office cancelled this job.');
  await expect(app.group('Barn')).toContainText('<b>sick</b> & "tired"Sent');
  const seen = await office.job(declined);
  expect([seen.declineReason, historyOf(seen)]).toEqual([
    '<b>sick</b> & "tired"',
    ['declined applied'],
  ]);
});

test('an answer redraws its own card and the counts, and no other card', async ({ app, crew }) => {
  await crew.offer('Loft');
  await crew.offer('Barn', { startsIn: 3 * HOUR });
  await crew.signIn();
  const counted = (count) =>
    app.page.getByRole('tab', { name: app.t('schedule.unanswered', { count }) });
  await expect(counted(2)).toHaveCount(2);

  // Leaving the other card would redraw it, as no longer hovered over.
  await app.button('Accept', app.group('Loft')).hover();
  const countRedrawn = await watchOtherCards(app.page, 'Loft');
  await app.tap('answer.accept', app.group('Loft'));
  await expect(app.text('Sent', app.group('Loft'))).toBeVisible();
  await expect(counted(1)).toHaveCount(2);
  expect(await countRedrawn()).toBe(0);
});

test('a double tap on Accept is one answer, to that job alone', async ({ app, office, crew }) => {
  const [first, second] = [
    await crew.offer('Loft'),
    await crew.offer('Barn', { startsIn: 3 * HOUR }),
  ];
  await crew.signIn('Barn');
  await app.goOffline();
  await app.doubleTap(app.button('Accept', app.group('Loft')));
  await expect(app.text('Not sent yet')).toBeVisible();
  await app.setOffline(false);
  await expect(app.text('Sent')).toBeVisible();
  expect([historyOf(await office.job(first)), (await office.job(second)).status]).toEqual([
    ['accepted applied'],
    'pending',
  ]);
});

test('the decline dialog has editable quick reasons and a counter, and keeps a text that is too long', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.signInToOffer();
  await app.decline(HOUSE, 'a'.repeat(301));
  await expect(app.dialog()).toContainText('The reason can have at most 300 characters.301/300');
  await expect(app.field('declineReason')).toHaveValue('a'.repeat(301));
  await app.field('declineReason').fill(' 👍👍 ');
  await expect(app.dialog()).toContainText('The reason needs at least 3 characters.2/300');
  await app.field('declineReason').clear();
  await app.choose('No transport');
  await app.field('declineReason').press('End');
  await app.field('declineReason').pressSequentially(' today');
  await app.tap('answer.decline', app.dialog());
  await officeSees(office, job, { declineReason: 'No transport today' });
});

test('an answer that has not left can be undone or edited; one that has cannot', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.signInToOffer();
  await app.goOffline();
  await app.button('Accept').click();
  await app.button('Undo').click();
  await app.decline(HOUSE, 'first thought');
  await app.button('Edit').click();
  await app.field('declineReason').fill('second thought');
  await app.button('Save').click();

  await app.page.route('**/status', (route) => route.abort());
  await app.setOffline(false);
  await expect(app.text('The office may already have it.')).toBeVisible();
  await expect(app.button('Undo')).toHaveCount(0);
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(app.text('Sent')).toBeVisible();
  const seen = await office.job(job);
  expect([seen.declineReason, historyOf(seen)]).toEqual(['second thought', ['declined applied']]);
});

test('cards tell of an overlap and, by themselves, of an overdue answer; days and tab count them', async ({
  app,
  crew,
}) => {
  await crew.accepted('Loft');
  await crew.offer('Barn', { startsIn: 1.5 * HOUR });
  await crew.offer('Mill', { startsIn: 8 * 24 * HOUR });
  await app.page.clock.install();
  await crew.signIn();
  await expect(app.group('Barn')).toContainText('Overlaps a job that you accepted');
  await expect(app.tab('schedule')).toHaveAccessibleName('Schedule, 2 jobs to answer');
  await expect(app.page.getByRole('tab', { selected: true }).first()).toHaveAccessibleName(
    /, 1 job to answer$/,
  );
  await expect(app.text('Overdue response')).toHaveCount(0);
  await app.page.clock.fastForward(2 * HOUR);
  await expect(app.text('Overdue response', app.group('Barn'))).toBeVisible();
  await app.button('Next week, 1 job to answer').click();
  await expect(app.text('No jobs for this day.')).toBeVisible();
});

test('when the phone cannot store an answer, she is told and nothing changes', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.signInToOffer();
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await app.decline(HOUSE, 'my reason');
  await expect(app.text(app.t('errors.not_saved'))).toBeVisible();
  await expect(app.field('declineReason')).toHaveValue('my reason');
  await expect(app.text('Pending')).toBeVisible();
  expect((await office.job(job)).history).toEqual([]);
});

test('a fault of the app’s own is not blamed on a full disk', async ({ app, crew }) => {
  await crew.signInToOffer();
  await app.page.evaluate(() => (crypto.randomUUID = undefined));
  await app.tap('answer.accept');
  await expect(app.text(app.t('errors.unknown'))).toBeVisible();
});

test('a second tab waits for the first, so that one outbox has one sender', async ({
  app,
  crew,
  context,
  server,
}) => {
  await crew.signIn();
  await expect(app.tab('schedule')).toBeVisible();
  const second = appIn(await context.newPage(), server.url);
  await second.open();
  await expect(second.text(app.t('cannotStart.otherTab'))).toBeVisible();
  await app.page.close();
  await expect(second.tab('schedule')).toBeVisible();
});
