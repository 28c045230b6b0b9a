import { appIn } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { look } from './support/inspection.js';
import { openTab, testOnJob, write } from './support/working.js';

test('an invited worker who opens the app first is pointed to her link', async ({
  app,
  page,
  office,
}) => {
  const { email } = await office.invite();
  await app.open();
  await app.field('email').fill(email);
  await app.tap('signIn.continue');
  await expect(app.text(app.t('errors.no_account'))).toBeVisible();
  await expect(app.text(app.t('signIn.invited'))).toBeVisible();
  await look(page, 'invited');
});

testOnJob(
  'after a revoke the sign-in screen gives one cause and a count, and a re-hire sends it all',
  async ({ app, page, office, worker }) => {
    await app.setOffline(true);
    await app.takeProof(1);
    await write(app, 'notes.add', 'A private matter');
    await office.revoke(worker);
    await app.setOffline(false);
    await expect(app.text(app.t('signIn.ended.membership_revoked'))).toBeVisible();
    await expect(app.text(app.t('signIn.undelivered', { count: 2 }))).toBeVisible();
    await expect(page.getByText(/A private matter|Test House|Test Company/)).toHaveCount(0);
    await look(page, 'revoked');
    await app.field('email').fill(worker.email);
    await app.tap('signIn.continue');
    await expect(page.getByRole('alert')).toHaveText([app.t('errors.access_ended')]);
    await expect(app.text(app.t('signIn.invited'))).toHaveCount(0);
    await look(page, 'tried');

    await app.signIn(await office.hire({ email: worker.email }));
    await expect.poll(() => office.get('/office/photos')).toHaveLength(1);
    await expect.poll(() => office.get('/office/notes')).toHaveLength(1);
  },
);

test('language and Wi-Fi-only are hers, not the phone’s', async ({
  app,
  page,
  server,
  office,
  worker,
}) => {
  const inPortuguese = appIn(page, server.url, 'pt');
  await openTab(app, worker, 'profile');
  await page.getByRole('switch').click();
  await app.choose('Português');
  await inPortuguese.tap('profile.signOut');

  await inPortuguese.signIn(await office.hire());
  await app.tab('profile').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await app.tap('profile.signOut');

  await app.signIn(worker);
  await inPortuguese.tab('profile').click();
  await expect(page.getByRole('switch')).toBeChecked();
});

test('a language chosen with no signal outlives a restart, and follows her to another phone', async ({
  app,
  page,
  browser,
  server,
  worker,
}) => {
  await openTab(app, worker, 'profile');
  await app.setOffline(true);
  await app.choose('Português');
  await app.restartOffline();
  await expect(page.getByRole('tab', { name: 'Escala' })).toBeVisible();
  const told = page.waitForResponse(`${server.url}/me`);
  await app.restoreApi();
  await told;

  const other = await browser.newPage({ locale: 'en-US' });
  await appIn(other, server.url).signIn(worker);
  await expect(other.getByRole('tab', { name: 'Escala' })).toBeVisible();
  await other.close();
});

test('the first release’s settings go to whoever is signed in at the upgrade, and to nobody else', async ({
  app,
  page,
  office,
  worker,
  server,
}) => {
  await app.signIn(worker);
  await expect(app.tab('profile')).toBeVisible();
  await page.evaluate((userId) => {
    localStorage.removeItem(`settings/${userId}`);
    localStorage.settings = JSON.stringify({ language: 'pt', wifiOnly: true });
  }, worker.user.id);
  await app.open();
  const inPortuguese = appIn(page, server.url, 'pt');
  await inPortuguese.tab('profile').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await inPortuguese.tap('profile.signOut');
  await inPortuguese.signIn(await office.hire());
  await app.tab('profile').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a sign-out with no signal ends the session on the server later', async ({
  app,
  page,
  server,
  worker,
}) => {
  const granted = page.waitForResponse(`${server.url}/auth/token`);
  await app.signIn(worker);
  const headers = { authorization: `Bearer ${(await (await granted).json()).token}` };
  await app.tab('profile').click();
  await app.setOffline(true);
  await app.tap('profile.signOut');
  await expect(app.field('email')).toBeVisible();
  await app.setOffline(false);
  const status = async () => (await fetch(`${server.url}/me/memberships`, { headers })).status;
  await expect.poll(status, { timeout: 30_000 }).toBe(401);
});

test('revoked while signed out, she is told which company, and of her photo', async ({
  app,
  page,
  office,
  addCompany,
}) => {
  const first = await office.hire();
  await office.underWay(first);
  const worker = await (await addCompany({ name: 'Second Company' })).hireAlso(first);
  await app.signIn(worker);
  await app.choose('Test Company');
  await app.openJob('Test House');
  await app.setOffline(true);
  await app.takeProof(1);
  await app.tap('common.back');
  await app.tab('profile').click();
  await app.tap('profile.signOut');
  await app.tap('profile.signOut', app.dialog());
  await office.revoke(first);
  await app.setOffline(false);
  await app.signIn(worker);
  const notice = page.getByRole('group', { name: /Test Company/ });
  await expect(notice).toContainText('You no longer work for Test Company.');
  await expect(notice).toContainText('1 photo');
  await look(page, 'lost');
});

test('a language picked before signing in holds, and a reset is told in it after a restart', async ({
  app,
  page,
  server,
  office,
  worker,
}) => {
  await worker.patch('/me', { locale: 'en' });
  const inPortuguese = appIn(page, server.url, 'pt');
  await app.open();
  await app.choose('Português');
  await inPortuguese.signIn(worker);
  await expect(inPortuguese.tab('schedule')).toBeVisible();

  await office.post(`/office/memberships/${worker.membershipId}/reset`);
  const ended = app.text(inPortuguese.t('signIn.ended.unauthenticated'));
  await expect(ended).toBeVisible();
  await app.open();
  await expect(ended).toBeVisible();
  const hosted = await inPortuguese.startSignIn(worker.email);
  await hosted.setViewportSize(page.viewportSize());
  await hosted.locator('[name=password]').fill(worker.password);
  await hosted.getByRole('button').click();
  await expect(hosted.getByRole('alert')).toContainText('A sua senha foi redefinida');
  await look(hosted, 'reset');
});

test('a proxy’s 500 at sign-in is not blamed on her signal', async ({ app, page, worker }) => {
  await page.route('**/auth/start', (route) => route.fulfill({ status: 500, body: 'Oops' }));
  await app.open();
  await app.field('email').fill(worker.email);
  await app.tap('signIn.continue');
  await expect(page.getByRole('alert')).toHaveText([app.t('errors.server_error')]);
});

test('the picker says which of her companies she has lost', async ({
  app,
  page,
  office,
  addCompany,
  worker,
}) => {
  const second = await (await addCompany({ name: 'Second Company' })).hireAlso(worker);
  await app.signIn(await (await addCompany({ name: 'Third Company' })).hireAlso(second));
  await app.choose('Test Company');
  await app.tab('schedule').waitFor();
  await office.revoke(worker);
  await expect(page.getByRole('radio')).toHaveCount(2);
  const picker = page.getByRole('radiogroup').locator('..');
  await expect(picker).toContainText(app.t('notice.companyLost', { name: 'Test Company' }));
  await look(page, 'picker');
});
