import { HOUR } from '../server/test/support/company.js';
import { isApi } from './support/app.js';
import { answering, expect, officeSees, test } from './support/fixtures.js';
import { inspect } from './support/inspection.js';

const says = (app, key, values) =>
  expect(app.banner()).toContainText(app.t(`banner.${key}`, values));

let job;

test.beforeEach(async ({ app, office, worker }) => {
  job = await office.assign(worker);
  await app.signIn(worker);
});

test('the banner tells no signal from no server, and when she last heard from the office', async ({
  app,
  page,
}) => {
  await says(app, 'synced', { when: '' });
  await inspect(page, 'idle');
  await app.goOffline();

  const serverIs = async (handler) => {
    await app.setOffline(true);
    await page.route(isApi, handler);
    await app.setOffline(false);
  };
  await serverIs((route) => route.abort());
  await says(app, 'noReply');
  await serverIs(answering(426, { code: 'app_too_old' }));
  await says(app, 'appTooOld');
  await serverIs((route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await says(app, 'noServer');

  const today = new Date().toLocaleDateString(test.info().project.use.locale, {
    weekday: 'short',
    timeZone: await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone),
  });
  await expect(app.banner()).not.toContainText(today);
  await page.clock.setSystemTime(Date.now() + 24 * HOUR);
  await says(app, 'synced', { when: today });
  await inspect(page, 'next-day');
});

test('every screen’s banner counts what waits from its first frame, and not what the office has', async ({
  app,
  page,
  office,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/\/status$|\/batch$/, async (route) => {
    await released;
    // The office gets it, and the reply is lost.
    await route.fetch();
    await route.abort();
  });
  await app.tap('answer.accept');
  await says(app, 'queued', { count: 1 });

  await page.evaluate(() => {
    window.said = new Set();
    const note = () =>
      document
        .querySelectorAll('[data-testid=banner]')
        .forEach((it) => window.said.add(it.textContent));
    new MutationObserver(note).observe(document.body, { subtree: true, childList: true });
  });
  await app.tab('profile').click();
  await app.text(app.t('notifications.missed.browser')).scrollIntoViewIfNeeded();
  await inspect(page, 'profile');
  const said = await page.evaluate(() => [...window.said]);
  expect(said.length).toBeGreaterThan(0);
  for (const text of said) expect(text).toContain(app.t('banner.queued', { count: 1 }));

  release();
  await officeSees(office, job, { status: 'accepted' });
  await says(app, 'nothingQueued');
});
