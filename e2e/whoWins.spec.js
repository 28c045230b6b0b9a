// Each row of "Who wins" in docs/sync.md, as she sees it.
import { historyOf, HOUR } from '../server/test/support/company.js';
import { submitPage } from '../server/client/worker.js';
import { overNetwork } from '../server/client/transport.js';
import { HOUSE, test } from './support/crew.js';
import { expect, officeSees, SLOW_LINK } from './support/fixtures.js';

/** She answers with no signal, `meanwhile` happens, and the signal returns. */
async function answerOffline(app, meanwhile, answer = () => app.tap('answer.accept')) {
  await expect(app.group(HOUSE)).toBeVisible();
  await app.goOffline();
  await answer();
  await expect(app.text(app.t('delivery.unsent'))).toBeVisible();
  await meanwhile();
  await app.setOffline(false);
}

async function saysNotDelivered(app, cause) {
  await expect(app.notice(HOUSE)).toContainText(app.t('delivery.refused'));
  await expect(app.notice(HOUSE)).toContainText(cause);
}

const showsChip = (app, status) =>
  expect(app.text(app.t(`status.${status}`), app.group(HOUSE))).toBeVisible();

/** Changes her next write on its way, as an older or faulty app might have sent it. */
const alterNextWrite = (page, change) =>
  page.route('**/status', (route) => route.continue(change(route.request())), { times: 1 });

test.use(SLOW_LINK);

test('row 1: an ended session returns to Sign-in with the number unsent', async ({
  app,
  office,
  crew,
  server,
}) => {
  const job = await crew.signInToOffer();
  await answerOffline(app, async () => {
    const { resetUrl } = await office.post(`/office/memberships/${crew.worker.membershipId}/reset`);
    await submitPage(overNetwork(server.url), resetUrl, { password: 'a new password' });
  });
  await expect(app.text(app.t('signIn.unsent', { count: 1 }))).toBeVisible();
  await app.signIn({ ...crew.worker, password: 'a new password' });
  await expect(app.text(app.t('delivery.sent'))).toBeVisible();
  expect(historyOf(await office.job(job))).toEqual(['accepted applied']);
});

test('row 2: a revoked company goes, and a notice lists its waiting items', async ({
  app,
  office,
  crew,
  addCompany,
}) => {
  const other = await addCompany({ name: 'Other Company' });
  await crew.offer();
  const there = await crew.signInToBoth(other);
  await answerOffline(app, () => office.revoke(crew.worker));
  const notice = app.notice(app.t('notice.companyLost', { name: 'Test Company' }));
  await expect(notice).toContainText(app.t('writes.accepted') + HOUSE);
  await expect(app.text('Other Company')).toBeVisible();

  await app.page.reload();
  await app.tap('common.dismiss', notice);
  await expect(notice).toHaveCount(0);
  await other.revoke(there);
  await expect(app.field('email')).toBeVisible();
});

test('row 3: a repeated write shows nothing new', async ({ app, office, crew }) => {
  const job = await crew.signInToOffer();
  await app.page.route('**/status', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await answerOffline(app, () => {});
  await expect(app.text(app.t('delivery.sent'))).toBeVisible();
  expect(historyOf(await office.job(job))).toEqual(['accepted applied']);
});

test('row 4: a refused reason is not delivered, and her text is kept for editing', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.signInToOffer();
  await alterNextWrite(app.page, (request) => ({
    postData: { ...request.postDataJSON(), declineReason: 'x' },
  }));
  await answerOffline(
    app,
    () => {},
    () => app.decline(HOUSE, 'my own words'),
  );
  await saysNotDelivered(app, app.t('errors.reason_too_short', { min: 3 }));
  await app.tap('common.edit', app.notice(HOUSE));
  await expect(app.field('declineReason')).toHaveValue('my own words');
  await app.tap('common.save');
  await officeSees(office, job, { declineReason: 'my own words' });
  await expect(app.notice(HOUSE)).toHaveCount(0);
});

test('row 5: an unknown job is not delivered', async ({ app, crew }) => {
  const job = await crew.signInToOffer();
  await alterNextWrite(app.page, (request) => ({ url: request.url().replace(job.id, 'unknown') }));
  await answerOffline(app, () => {});
  await saysNotDelivered(app, app.t('errors.not_found'));
  await showsChip(app, 'pending');
});

test('row 6: a job given to someone else goes, and a notice says why', async ({
  app,
  office,
  crew,
}) => {
  const [job, colleague] = [await crew.signInToOffer(), await office.invite()];
  await answerOffline(app, () => office.change(job, { assigneeId: colleague.id }));
  await saysNotDelivered(app, app.t('notice.reassigned'));
  await expect(app.text(app.t('schedule.empty'))).toBeVisible();
});

test('row 7: a cancelled job is read-only, with a notice that outlives a restart', async ({
  app,
  office,
  crew,
}) => {
  const job = await crew.signInToOffer();
  await answerOffline(app, () => office.cancel(job));
  await saysNotDelivered(app, app.t('notice.cancelled'));
  await app.page.reload();
  await showsChip(app, 'cancelled');
  await expect(app.group(HOUSE).getByRole('button')).toHaveCount(1);
  await app.tap('common.dismiss');
  await expect(app.notice(HOUSE)).toHaveCount(0);
});

test('row 8: a changed job shows its new terms and asks again', async ({ app, office, crew }) => {
  const job = await crew.signInToOffer({ payCents: 20000 });
  const end = new Date(Date.parse(job.end) + HOUR);
  await answerOffline(app, () => office.change(job, { end, payCents: 12345 }));
  await saysNotDelivered(app, app.t('notice.changed'));
  await app.tap('steady.seeChange');
  for (const card of [app.notice(HOUSE), app.group(HOUSE)])
    await expect(card).toContainText(/200.00.*123.45/);
  await app.tap('answer.accept', app.notice(HOUSE));
  await expect(app.text(app.t('delivery.sent'), app.group(HOUSE))).toBeVisible();
  await expect(app.notice(HOUSE)).toHaveCount(0);
  expect(historyOf(await office.job(job)).slice(1)).toEqual([
    'accepted job_changed',
    'accepted applied',
  ]);
});

test('rows 9 and 10: the answer that her other phone also gave is simply sent', async ({
  app,
  crew,
}) => {
  const job = await crew.signInToOffer();
  await answerOffline(app, () => crew.worker.step(job, 'accepted'));
  await expect(app.text(app.t('delivery.sent'))).toBeVisible();
  await expect(app.notice(HOUSE)).toHaveCount(0);
});

test('row 11: her other phone answered first, and its answer stands', async ({ app, crew }) => {
  const job = await crew.signInToOffer();
  await answerOffline(app, () =>
    crew.worker.step(job, 'declined', { declineReason: 'other phone' }),
  );
  await saysNotDelivered(app, app.t('delivery.conflict', { status: app.t('status.declined') }));
  await showsChip(app, 'declined');
});
