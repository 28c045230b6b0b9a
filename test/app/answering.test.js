import { historyOf } from '../../server/test/support/company';
import { device } from './fakes/device';
import { connectBy } from './support/network';
import { addCompany, launch, officeSees, signedIn } from './support/phone';

test('an unknown email is told so, in Portuguese on a Portuguese phone', async () => {
  device.language = 'pt';
  // iOS keeps the keychain of an app that was deleted.
  device.keychain.set('session', { value: '{"token":"old","user":{"id":"old"}}' });
  const app = await launch();
  await app.signIn({ email: 'nobody@test.example' });
  await app.sees('Nenhuma conta encontrada — fale com a sua empresa.');
  expect([Object.keys(device.storage), device.keychain.size]).toEqual([['format'], 0]);
});

test('she signs in, is stopped from declining with no reason, and accepts', async () => {
  const { app, office, job } = await signedIn();
  expect(device.keychain.get('session').keychainAccessible).toBe('after first unlock');
  await app.tap('Decline');
  await app.tap('Decline', 'Decline this job?');
  await app.sees('Give a reason for declining.');
  await app.tap('Cancel');
  await app.tap(/Test House/);
  await app.tap('Accept', 'Job');
  await app.sees('Sent', 'Job');
  await officeSees(office, job, { status: 'accepted' });
});

test('offline answers outlive a restart, and the office’s cancellation wins', async () => {
  let barn;
  const { app, office, job } = await signedIn(
    async (it) => (barn = await it.office.assignAt(it.worker, 'Barn')),
  );
  connectBy('none');
  await app.tap('Accept', 'Test House');
  await app.tap('Decline', 'Barn');
  await app.choose('No transport');
  await app.tap('Decline', 'Decline this job?');
  await app.sees('No connection · 2 queued');

  const again = await launch();
  for (const card of ['Test House', 'Barn']) await again.sees('Not sent yet', card);
  await office.cancel(job);
  connectBy('cellular');
  await again.sees('Cancelled', 'Test House');
  await again.sees('The office cancelled this job.', 'Notice: Test House');
  await again.sees('Sent', 'Barn');
  expect(historyOf(await office.job(barn))).toEqual(['declined applied']);
});

test('she picks a company, switches it and the language, and signs out', async () => {
  const [first, second] = [await addCompany(), await addCompany({ name: 'Second Company' })];
  const worker = await second.hireAlso(await first.hire());
  await first.assignAt(worker, 'Loft');
  await second.assignAt(worker, 'Barn');
  const app = await launch();
  await app.signIn(worker);
  await app.choose(/Test Company/);
  await app.sees('Loft');
  await app.openTab('Profile');
  await app.choose(/Second Company/);
  await app.sees('Barn');
  await app.misses('Loft');
  await app.openTab('Profile');
  await app.choose('Português');
  await app.tap('Sair');
  await app.sees('Entrar');
  const hers = ['companies', 'cursor', 'settings'].map((name) => `${name}/${worker.id}`);
  const mayStay = [...hers, 'format', 'settings/nobody', 'told'];
  expect(Object.keys(device.storage).filter((key) => !mayStay.includes(key))).toEqual([]);
  expect(device.keychain.has('session')).toBe(false);
});

test('data from a newer release is refused untouched', async () => {
  Object.assign(device.storage, { format: '999', 'copy/x/list/y': 'kept' });
  const app = await launch();
  await app.sees(/saved by a newer version/);
  expect(device.storage).toEqual({ format: '999', 'copy/x/list/y': 'kept' });
});
