import { answering, expect, test } from './support/fixtures.js';
import { inspect } from './support/inspection.js';

// The first reply holds only her companies and today's jobs. These requests bring the rest.
const LISTS = /\/me\/changes\?.*fill=/;

test('a list that has not arrived says loading, failed or offline, and never that it is empty', async ({
  app,
  page,
  worker,
}) => {
  const held = [];
  await page.route(LISTS, (route) => held.push(route));
  await app.signIn(worker);
  await page.getByRole('tab').nth(1).click();
  const everyTabSays = async (words) => {
    for (const tab of ['schedule', 'agenda', 'maintenance', 'invoices']) {
      await app.tab(tab).click();
      await expect(app.text(app.t(words))).toBeVisible();
    }
    await inspect(page, words);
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

test('a browser that cannot fetch the rest of the app says so, and Retry fetches it', async ({
  app,
  page,
  worker,
}) => {
  const script = /SignedInScreens/;
  await page.route(script, (route) => route.abort());
  await app.signIn(worker);
  await expect(app.text(app.t('cannotStart.notFetched'))).toBeVisible();
  await inspect(page, 'not-fetched');
  await page.unroute(script);
  await app.tap('common.retry');
  await expect(app.tab('schedule')).toBeVisible();
});
