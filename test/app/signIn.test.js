import { device } from './fakes/device';
import { connectBy } from './support/network';
import { addCompany, eventually, kill, launch } from './support/phone';
import { openLink, returnToApp, submitSignInPage } from './support/system';

/** She is on the hosted page, and has not typed her password yet. */
async function onSignInPage() {
  const office = await addCompany();
  const worker = await office.hire();
  await office.assign(worker);
  const app = await launch();
  await app.signIn({ email: worker.email });
  await eventually(() => expect(device.signInPage).toBeDefined());
  return { app, worker };
}

const codesTraded = () => device.requests.filter(({ url }) => url.endsWith('/auth/token')).length;

test('the page’s link signs her in, and its code is traded once', async () => {
  const { app, worker } = await onSignInPage();
  openLink(await submitSignInPage(worker.password));
  await app.sees('Test House');
  expect([codesTraded(), device.keychain.has('pending-sign-in')]).toEqual([1, false]);
});

test('she looks at the app in the middle of signing in, and then finishes the page', async () => {
  const { app, worker } = await onSignInPage();
  returnToApp();
  const link = await submitSignInPage(worker.password);
  await eventually(() => app.screen.getByRole('button', { name: 'Sign in', disabled: false }));
  openLink(link);
  await app.sees('Test House');
});

test('the system ends the app while she is on the page, and the link launches it signed in', async () => {
  const { worker } = await onSignInPage();
  await kill();
  const link = await submitSignInPage(worker.password);
  openLink(link);
  const app = await launch();
  await app.sees('Test House');

  // Android hands an app the link that launched it again, when she reopens it from Recents.
  await app.openTab('Profile');
  await app.tap('Sign out');
  await app.sees('Sign in');
  await kill();
  openLink(link);
  const again = await launch();
  await again.sees('Sign in');
  expect([codesTraded(), again.screen.queryByText(/expired/)]).toEqual([1, null]);
});

test('a link that cannot be finished says why, and she can sign in again', async () => {
  const { worker } = await onSignInPage();
  await kill();
  openLink(await submitSignInPage(worker.password));
  connectBy('none');
  const app = await launch();
  await app.sees(/The server cannot be reached/);
  connectBy('wifi');
  await app.signIn(worker);
  await app.sees('Test House');
});

test('the link of another sign-in is refused, and her own still works', async () => {
  const { app, worker } = await onSignInPage();
  const link = await submitSignInPage(worker.password);
  openLink(link.replace(/state=[^&]+/, 'state=another'));
  await app.sees('That sign-in has expired. Try again.');
  expect(codesTraded()).toBe(0);
  openLink(link);
  await app.sees('Test House');
});
