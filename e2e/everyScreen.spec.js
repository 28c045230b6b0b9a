// Visits every screen on the demo's data, and leaves a picture of each in test-results/.
import { officeCaller } from '../server/client/caller.js';
import { overNetwork } from '../server/client/transport.js';
import { DEMO_PASSWORD, DEMO_WORKERS, seedDemo } from '../server/demo/seed.js';
import { MIDDAY_ZONE } from '../server/test/support/company.js';
import { appIn } from './support/app.js';
import { expect, test, withServer } from './support/fixtures.js';
import { faultsOf } from './support/inspection.js';

const account = (who) => ({ ...DEMO_WORKERS[who], password: DEMO_PASSWORD });

async function beforeSignIn({ app, page, office, look }) {
  const { inviteUrl } = await office.post('/office/workers', {
    email: 'new@demo.example',
    displayName: 'Demo Newcomer',
    role: 'cleaner',
  });
  await page.goto(inviteUrl);
  await look('invite');
  await page.locator('[name=password]').fill('short');
  await page.getByRole('button').click();
  await look('invite-error');
  await page.locator('[name=password]').fill(DEMO_PASSWORD);
  await page.getByRole('button').click();
  await look('invite-done');
  await page.goto(inviteUrl);
  await look('dead-link');

  await app.open();
  await app.tap('signIn.continue');
  await look('sign-in');
  const hosted = await app.startSignIn(DEMO_WORKERS.cleaner.email);
  await hosted.setViewportSize(page.viewportSize());
  await look('password', hosted);
  await hosted.close();
  await app.signIn(account('cleaner'));
}

async function answering({ app, page, office, look }) {
  const [job] = await office.get('/office/jobs?status=pending');
  const setPay = (payCents) => office.patch(`/office/jobs/${job.id}`, { payCents });
  await app.group('Casa das Acácias').waitFor();
  await look('schedule');
  await app.openJob('Garden Studio');
  await app.tap('release.open');
  await look('release');
  await app.choose(app.t('answer.ill'));
  await app.tap('release.send');
  await app.button(app.t('release.takeBack')).waitFor();
  await look('release-sent');
  await app.tap('common.back');
  await app.decline('Casa das Acácias', 'x');
  await look('decline');
  await setPay(9500);
  await app.text(app.t('notice.changed'), app.dialog()).waitFor();
  await look('decline-changed');
  await app.setOffline(true);
  await app.choose(app.t('answer.ill'));
  await app.tap('answer.decline', app.dialog());
  await look('schedule-offline');
  await app.banner().click();
  await look('outbox');
  await app.tap('common.back');
  await setPay(9000);
  await app.setOffline(false);
  await page.getByTestId('toast').filter({ visible: true }).waitFor();
  await look('toast');
  await app.banner().click();
  await look('notice');
  await app.tap('common.back');
  await app.openToAnswer();
  await look('to-answer');
  await app.tap('common.back');
  const accepted = await office.get('/office/jobs?status=accepted');
  await office.post('/office/jobs/cancel', { jobIds: accepted.map(({ id }) => id) });
  await app.banner().click();
  await app.text(app.t('notice.cancelled')).first().waitFor();
  await look('notices');
  await app.tap('common.back');
  await look('schedule-notices');
}

async function working({ app, look }) {
  await app.openJob('Harbour Loft');
  await look('job');
  for (const section of ['notes', 'extras']) {
    await app.button(app.t(`${section}.add`)).scrollIntoViewIfNeeded();
    await look(`job-${section}`);
  }
  await app.tap('photos.add');
  await app.tap('camera.shoot');
  await app.text(app.t('photos.taken', { count: 1 })).waitFor();
  await look('camera');
  await app.tap('common.back');
  await app
    .text(app.t('upload.uploaded'), app.group(app.t('photos.title')))
    .scrollIntoViewIfNeeded();
  await look('job-photos');
  await app.tap('job.complete');
  await look('complete');
  await app.tap('common.cancel');
  await app.tap('supplies.add');
  await look('supplies');
  await app.button('Bath towel').click();
  await app.choose(app.t('supplyAction.torn'));
  await look('supply-dialog');
  await app.tap('common.cancel');
  await look('leave-form');
  await app.tap('confirm.leave.label');
  await app.tap('common.back');
  for (const form of ['extras', 'incidents']) {
    await app.tap(`${form}.add`);
    await app.tap('common.submit');
    await look(`${form}-form`);
    await app.tap('common.back');
  }
  await app.tap('common.back');
}

async function otherTabs({ app, page, look }) {
  for (const tab of ['agenda', 'invoices']) {
    await app.tab(tab).click();
    await look(tab);
  }
  await page.getByRole('button', { name: app.t('status.partially_paid') }).click();
  await look('invoice');
  await app.tap('common.back');
  await app.tab('profile').click();
  await app.button(app.t('profile.signOut')).scrollIntoViewIfNeeded();
  await look('profile-end');
  await app.tap('profile.signOut');

  await app.signIn(account('technician'));
  await page.getByRole('radio', { name: 'Demo Holiday Lets' }).waitFor();
  await look('company-picker');
  await app.choose('Demo Cleaning Co.');
  await look('other-company');
  for (const tab of ['profile', 'maintenance']) {
    await app.tab(tab).click();
    await look(tab);
  }
  await app.tap('maintenance.add');
  await look('ticket-form');
  await app.tap('common.back');
  await page.getByRole('button', { name: 'Gate does not latch' }).click();
  await look('ticket');
}

const USUAL = { viewport: { width: 360, height: 640 }, textScale: 1 };
const CRAMPED = { viewport: { width: 320, height: 568 }, textScale: 1.5 };

for (const locale of ['en-US', 'pt-BR']) {
  for (const { viewport, textScale } of [USUAL, CRAMPED]) {
    test.describe(`${locale}, ${viewport.width} wide, text at ${textScale}`, () => {
      test.use({ locale, viewport });

      test('every screen is accessible and whole', async ({ page }, testInfo) => {
        test.slow();
        const faults = [];
        let count = 0;
        async function look(screen, target = page) {
          await expect(target.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
          faults.push(...(await faultsOf(target, textScale)).map((fault) => `${screen}: ${fault}`));
          await target.screenshot({
            path: testInfo.outputPath(`${(count += 1) + 10}-${screen}.png`),
          });
        }
        const prepare = (config) => seedDemo(config, MIDDAY_ZONE);
        await withServer({ prepare }, async ({ url, prepared: officeKey }) => {
          const office = officeCaller(overNetwork(url), officeKey);
          const tour = { page, office, look, app: appIn(page, url, locale.slice(0, 2)) };
          for (const part of [beforeSignIn, answering, working, otherTabs]) await part(tour);
        });
        expect(faults).toEqual([]);
      });
    });
  }
}
