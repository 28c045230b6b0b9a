import { expect, inBothLanguages, test } from './support/fixtures.js';
import { faultsOf } from './support/inspection.js';

const LISTS = /\/(jobs|tickets|invoices)\?/;

/** Answers a request as our own server would. */
const answering = (status, json) => (route) =>
  route.fulfill({ status, headers: { 'x-crew-field': new Date().toISOString() }, json });

async function look(page, name) {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  expect(await faultsOf(page)).toEqual([]);
}

inBothLanguages(() => {
  test('a list that has not arrived says loading, failed or offline, and never that it is empty', async ({
    app,
    page,
    worker,
  }) => {
    const held = [];
    await page.route(LISTS, (route) => held.push(route));
    await app.signIn(worker);
    const everyTabSays = async (words) => {
      for (const tab of ['schedule', 'agenda', 'maintenance', 'invoices']) {
        await app.tab(tab).click();
        await expect(app.text(app.t(words))).toBeVisible();
      }
      await look(page, words);
    };
    await everyTabSays('list.loading');

    const fail = answering(500, {});
    await page.route(LISTS, fail);
    await Promise.all(held.map(fail));
    await everyTabSays('list.failed');

    await app.setOffline(true);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await everyTabSays('list.offline');
    await app.setOffline(false);
    await expect(app.text(app.t('invoice.none'))).toBeVisible();
  });

  test('a refused photo says why, and can be sent again or discarded', async ({
    app,
    page,
    office,
    worker,
  }) => {
    const job = await office.underWay(worker);
    const isUpload = ({ pathname, search }) => pathname === '/photos' && !search;
    await page.route(isUpload, answering(404, { code: 'not_found' }));
    await app.signIn(worker);
    await app.openJob('Test House');
    await app.takeProof(2);
    const refused = app.text(app.t('upload.failed'));
    await expect(refused).toHaveCount(2);
    await app.button(app.t('common.discard')).last().scrollIntoViewIfNeeded();
    await look(page, 'refused');

    await app.button(app.t('common.discard')).first().click();
    await app.button(app.t('ask.discardPhoto.label'), app.dialog()).click({ trial: true });
    await page.screenshot({ path: test.info().outputPath('question.png'), animations: 'disabled' });
    await app.tap('ask.discardPhoto.label', app.dialog());
    await expect(refused).toHaveCount(1);

    await page.unroute(isUpload);
    await app.tap('common.retry');
    await expect(app.text(app.t('upload.uploaded'))).toBeVisible();
    expect(await office.get(`/office/photos?jobId=${job.id}`)).toHaveLength(1);
  });
});

test('with a keyboard taking half the screen, the reason, its error and the buttons stay in view', async ({
  app,
  page,
  office,
  worker,
}) => {
  await office.assign(worker);
  await app.signIn(worker);
  await app.tap('answer.decline');
  await page.setViewportSize({ width: 360, height: 340 });
  await app.tap('answer.decline', app.dialog());
  for (const part of [
    app.field('declineReason'),
    app.text('Give a reason for declining.'),
    app.button('Cancel'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 0.95 });
  }
});
