import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APP_REDIRECT_URI } from '../../rules/accounts.js';
import { digest } from '../resources/accounts/secrets.js';
import { signIn, startSignIn, submitPage, workerCaller } from '../client/worker.js';
import { DAY, MINUTE } from '../time.js';
import { assertRefused } from './support/assertions.js';
import { PASSWORD } from './support/company.js';
import { eventually } from './support/eventually.js';
import { runCli } from './support/process.js';
import { testServer } from './support/server.js';

const server = await testServer();
const { anyone, transport } = server;
const office = await server.company();
const rival = await server.company({ name: 'Rival <b>Company</b>' });

const start = (more) =>
  anyone.call('POST', '/auth/start', {
    codeChallenge: digest('verifier'),
    state: 'a b&c',
    redirectUri: APP_REDIRECT_URI,
    ...more,
  });
const open = async (url, headers) =>
  String((await anyone.call('GET', url, undefined, headers)).bytes);
const submit = async (...form) => (await submitPage(transport, ...form)).status;
const companiesOf = async (worker) =>
  (await worker.get('/me/memberships')).map((it) => it.companyId);

const reset = (company, { membershipId }) =>
  company.call('POST', `/office/memberships/${membershipId}/reset`);
const assertSignedOut = (worker) =>
  assertRefused(worker.call('GET', '/me/memberships'), 401, 'unauthenticated');

async function codeFor(email) {
  const { url, codeVerifier } = await startSignIn(transport, email);
  const { headers } = await submitPage(transport, url, { password: PASSWORD });
  return { code: new URL(headers.location).searchParams.get('code'), codeVerifier };
}

test('an unknown email, or one that has not joined, has no account', async () => {
  await assertRefused(start({ email: 'nobody@test.example' }), 404, 'no_account');
  await assertRefused(start({ email: (await office.invite()).email }), 404, 'no_account');
});

test('sign-in ignores the email’s case and spaces, and returns the state as it was sent', async () => {
  const { email } = await office.hire();
  const { body } = await start({ email: `  ${email.toUpperCase()} `, locale: 'pt' });
  assert.match(await open(body.url), /<html lang="pt-BR">[^]*Senha/);
  const { headers } = await submitPage(transport, body.url, { password: PASSWORD });
  assert.ok(headers.location.startsWith(`${APP_REDIRECT_URI}?code=`));
  assert.equal(new URL(headers.location).searchParams.get('state'), 'a b&c');
});

test('a code goes only to our own app', async () => {
  const { email } = await office.hire();
  assert.equal((await start({ email, redirectUri: `${server.url}/` })).status, 200);
  for (const redirectUri of [
    'https://other.example/',
    `${server.url}.other.example`,
    `${APP_REDIRECT_URI}/x`,
  ]) {
    await assertRefused(start({ email, redirectUri }), 422, 'field_invalid', 'redirectUri');
  }
});

test('a code needs its verifier, and lasts one use and a minute', async () => {
  const { email, id } = await office.hire();
  const trade = (grant) => anyone.call('POST', '/auth/token', grant);

  const stolen = await codeFor(email);
  await assertRefused(trade({ ...stolen, codeVerifier: 'x'.repeat(43) }), 422, 'sign_in_failed');
  await assertRefused(trade(stolen), 422, 'sign_in_failed');

  const used = await codeFor(email);
  assert.deepEqual((await trade(used)).body.user, {
    id,
    email,
    displayName: 'Test Worker',
    locale: 'en',
  });
  await assertRefused(trade(used), 422, 'sign_in_failed');

  const late = await codeFor(email);
  server.advance(MINUTE + 1);
  await assertRefused(trade(late), 422, 'sign_in_failed');
});

test('a session lasts 90 days from its last use, or until sign-out', async () => {
  const [busy, idle] = [await office.hire(), await office.hire()];
  for (let round = 0; round < 2; round += 1) {
    server.advance(89 * DAY);
    assert.deepEqual(await companiesOf(busy), [office.id]);
  }
  await assertRefused(idle.call('GET', '/me/memberships'), 401, 'unauthenticated');
  await busy.post('/auth/sign-out');
  await assertRefused(busy.call('GET', '/me/memberships'), 401, 'unauthenticated');
});

test('an invite works once, for seven days, with a password of 8 to 128 characters', async () => {
  const { inviteUrl } = await rival.invite();
  assert.match(await open(inviteUrl), /Rival &lt;b&gt;Company/);
  assert.match(await open(inviteUrl, { 'accept-language': 'pt-PT' }), /Nova senha/);
  assert.equal(await submit(inviteUrl, { password: '1234567' }), 422);
  assert.equal(await submit(inviteUrl, { password: 'x'.repeat(129) }), 422);
  assert.equal(await submit(inviteUrl, { password: PASSWORD }), 200);
  assert.equal(await submit(inviteUrl, { password: 'another password' }), 410);
  server.advance(10 * MINUTE);
  assert.equal(await submit(inviteUrl, { password: PASSWORD }), 410);

  const old = await office.invite();
  server.advance(7 * DAY + 1);
  assert.equal(await submit(old.inviteUrl, { password: PASSWORD }), 410);
});

test('a password works however its accents were typed', async () => {
  const { email } = await office.hire({}, { password: 'coração ok' });
  assert.ok((await signIn(transport, email, 'coração ok'.normalize('NFD'))).token);
});

test('a company gains nothing by inviting another company’s worker', async () => {
  const worker = await office.hire({ displayName: 'Her Name' });
  const invite = await rival.invite({ email: worker.email, displayName: 'Guess' });
  assert.equal(invite.displayName, 'Guess');
  assert.equal(
    await submit(invite.inviteUrl, { password: 'a guess!', newPassword: 'taken over' }),
    422,
  );
  assert.deepEqual(await companiesOf(worker), [office.id]);
  await assertRefused(reset(rival, invite), 409, 'reset_not_allowed');
});

test('joining a further company takes a new password, and ends her sessions', async () => {
  const worker = await office.hire();
  const { inviteUrl } = await rival.invite({ email: worker.email });
  assert.equal(await submit(inviteUrl, { password: PASSWORD }), 422);
  assert.equal(await submit(inviteUrl, { password: PASSWORD, newPassword: PASSWORD }), 422);

  const again = await rival.hireAlso(worker);
  assert.deepEqual((await companiesOf(again)).sort(), [office.id, rival.id].sort());
  await assertSignedOut(worker);
});

test('a company’s reset ends her sessions, sign-ins and password before the link is opened', async () => {
  const worker = await office.hire();
  const job = await office.underWay(worker);
  const grant = await codeFor(worker.email);
  const { resetUrl } = (await reset(office, worker)).body;

  await assertRefused(worker.call('GET', `/jobs/${job.id}/access`), 401, 'unauthenticated');
  await assertRefused(anyone.call('POST', '/auth/token', grant), 422, 'sign_in_failed');
  await assert.rejects(signIn(transport, worker.email, PASSWORD), /422/);
  assert.equal(await submit(resetUrl, { password: 'brand new' }), 200);
  assert.ok((await signIn(transport, worker.email, 'brand new')).token);
});

test('a reset ends the lost phone’s wait for changes, with nothing but a 401', async () => {
  const worker = await office.hire();
  const { cursor } = await worker.get('/me/changes');
  const waiting = worker.call('GET', `/me/changes?after=${cursor}`);
  await eventually(() => assert.equal(server.database.wakeUps.listenerCount(worker.id), 1));
  await reset(office, worker);
  await assertRefused(waiting, 401, 'unauthenticated');
});

test('no session survives a reset that arrives with its sign-in', async () => {
  for (let round = 0; round < 15; round += 1) {
    const worker = await office.hire();
    const grant = await codeFor(worker.email);
    const [{ body }] = await Promise.all([
      anyone.call('POST', '/auth/token', grant),
      reset(office, worker),
    ]);
    await assertSignedOut(workerCaller(transport, body.token, office.id));
  }
});

test('a newer reset link replaces the older one', async () => {
  const worker = await office.hire();
  const [older, newer] = [await reset(office, worker), await reset(office, worker)];
  assert.equal(await submit(older.body.resetUrl, { password: 'brand new' }), 410);
  assert.equal(await submit(newer.body.resetUrl, { password: 'brand new' }), 200);
});

test('one company cannot end her session with another', async () => {
  const worker = await rival.hireAlso(await office.hire());
  await assertRefused(reset(rival, worker), 409, 'reset_not_allowed');
  await rival.revoke(worker);
  await assertRefused(reset(rival, worker), 409, 'reset_not_allowed');
  const { inviteUrl } = await rival.invite({ email: worker.email });
  await assertRefused(reset(rival, worker), 409, 'reset_not_allowed');
  assert.equal(await submit(inviteUrl, { password: 'a guess!', newPassword: 'taken over' }), 422);
  assert.deepEqual(await companiesOf(worker), [office.id]);
});

test('a returning worker of one company joins without her forgotten password', async () => {
  const worker = await office.hire();
  await office.revoke(worker);
  await assertRefused(reset(office, worker), 409, 'reset_not_allowed');
  const { inviteUrl } = await office.invite({ email: worker.email });
  assert.doesNotMatch(await open(inviteUrl), /Current password/);
  assert.equal(await submit(inviteUrl, { password: 'brand new' }), 200);
  assert.ok((await signIn(transport, worker.email, 'brand new')).token);
});

test('a reset link lets a returning worker in too, and uses her invite up', async () => {
  const worker = await office.hire();
  await office.revoke(worker);
  const { inviteUrl } = await office.invite({ email: worker.email });
  const { resetUrl } = (await reset(office, worker)).body;
  assert.equal(await submit(resetUrl, { password: 'brand new' }), 200);
  assert.equal(await submit(inviteUrl, { password: 'another one' }), 410);
  assert.ok((await signIn(transport, worker.email, 'brand new')).token);
});

test('a revoked worker loses her link, and inviting her again revives no session', async () => {
  const invited = await office.invite();
  await office.revoke(invited);
  assert.equal(await submit(invited.inviteUrl, { password: PASSWORD }), 410);

  const worker = await office.hire();
  const twice = office.call('POST', '/office/workers', {
    email: worker.email,
    displayName: 'Again',
    role: 'cleaner',
  });
  await assertRefused(twice, 409, 'already_member', 'email');
  await office.revoke(worker);
  assert.deepEqual(await companiesOf(worker), []);
  await assertRefused(worker.call('GET', '/properties'), 403, 'membership_revoked');
  assert.deepEqual(await companiesOf(await office.hire({ email: worker.email })), [office.id]);
  await assertSignedOut(worker);
});

test('her first sign-in takes the phone’s language, and later ones keep her choice', async () => {
  const worker = await office.hire();
  async function localeOnPhoneIn(locale) {
    const codeVerifier = 'v'.repeat(43);
    const { body } = await start({
      email: worker.email,
      locale,
      codeChallenge: digest(codeVerifier),
    });
    const { headers } = await submitPage(transport, body.url, { password: PASSWORD });
    const code = new URL(headers.location).searchParams.get('code');
    return (await anyone.post('/auth/token', { code, codeVerifier })).user.locale;
  }
  assert.deepEqual([await localeOnPhoneIn('pt'), await localeOnPhoneIn('en')], ['pt', 'pt']);
  assert.equal((await worker.patch('/me', { locale: 'en' })).locale, 'en');
  assert.equal(await localeOnPhoneIn('pt'), 'en');
  await assertRefused(
    worker.call('PATCH', '/me', { locale: 'de' }),
    422,
    'field_invalid',
    'locale',
  );
});

test('no token, key or password is stored as it is', async () => {
  const worker = await office.hire();
  const { inviteUrl } = await office.invite();
  const tables = ['companies', 'users', 'sessions', 'links'];
  const rows = await Promise.all(
    tables.map((it) => server.database.read.selectFrom(it).selectAll().execute()),
  );
  for (const secret of [worker.token, office.officeKey, PASSWORD, inviteUrl.split('/').pop()]) {
    assert.ok(!JSON.stringify(rows).includes(secret));
  }
});

test('the operator’s reset takes a claimed account back', async () => {
  const fresh = await testServer();
  const claimed = await (await fresh.company()).hire();
  const { stdout } = await runCli(
    ['account', 'reset', '--email', claimed.email, '--json'],
    fresh.env,
  );
  await assertRefused(claimed.call('GET', '/me/memberships'), 401, 'unauthenticated');
  await assert.rejects(signIn(fresh.transport, claimed.email, PASSWORD), /422/);
  await submitPage(fresh.transport, JSON.parse(stdout).resetUrl, { password: 'hers again' });
  assert.ok((await signIn(fresh.transport, claimed.email, 'hers again')).token);
});
