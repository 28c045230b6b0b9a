import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { signIn, startSignIn, submitPage } from '../client/worker.js';
import { PASSWORD } from './support/company.js';
import { runCli } from './support/process.js';
import { testServer } from './support/server.js';

const server = await testServer();
const { anyone, transport } = server;
const [office, rival] = [await server.company(), await server.company()];

const NEW_PASSWORD = 'brand new';
const open = (url) => anyone.call('GET', url);
const submit = (url, fields) => submitPage(transport, url, fields);

const LINKS = {
  async 'an invite'() {
    const { email, inviteUrl } = await office.invite();
    return { email, url: inviteUrl, fields: { password: NEW_PASSWORD } };
  },
  async 'a further company’s invite'() {
    const { email, inviteUrl } = await rival.invite({ email: (await office.hire()).email });
    return { email, url: inviteUrl, fields: { password: PASSWORD, newPassword: NEW_PASSWORD } };
  },
  async 'a reset link'() {
    const { email, membershipId } = await office.hire();
    const { resetUrl } = await office.post(`/office/memberships/${membershipId}/reset`);
    return { email, url: resetUrl, fields: { password: NEW_PASSWORD } };
  },
};

for (const [name, issue] of Object.entries(LINKS)) {
  test(`${name} says that all is set to every tap, and ends no later session`, async () => {
    const { email, url, fields } = await issue();
    const taps = await Promise.all([submit(url, fields), submit(url, fields), submit(url, fields)]);
    const { token } = await signIn(transport, email, NEW_PASSWORD);
    taps.push(await submit(url, fields));
    for (const { bytes } of taps) assert.match(String(bytes), /All set/);
    await anyone.get('/me/memberships', undefined, { authorization: `Bearer ${token}` });
    assert.equal((await open(url)).status, 410);
  });
}

test('two different passwords sent together: the one that was not saved is told', async () => {
  const { email, inviteUrl } = await office.invite();
  const passwords = ['first password', 'second password'];
  const replies = await Promise.all(passwords.map((password) => submit(inviteUrl, { password })));
  const statuses = replies.map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [200, 410]);
  assert.ok((await signIn(transport, email, passwords[statuses.indexOf(200)])).token);
});

test('the last of several taps on Sign in gives a code that works', async () => {
  const { url, codeVerifier } = await startSignIn(transport, (await office.hire()).email);
  const tap = () => submit(url, { password: PASSWORD });
  const taps = [...(await Promise.all([tap(), tap()])), await tap()];
  assert.deepEqual(
    taps.map(({ status }) => status),
    [303, 303, 303],
  );
  const code = new URL(taps[2].headers.location).searchParams.get('code');
  assert.ok((await anyone.post('/auth/token', { code, codeVerifier })).token);
});

test('a link works with what a chat leaves at its end', async () => {
  const { inviteUrl } = await office.invite();
  for (const tail of ['/', '.', ').', '%20', '/?lang=en'])
    assert.match(String((await open(inviteUrl + tail)).bytes), /New password/, tail);
  assert.equal((await submit(`${inviteUrl}/`, { password: PASSWORD })).status, 200);
});

test('a cut link and a refused form get a page, not JSON', async () => {
  const { inviteUrl } = await office.invite();
  const replies = await Promise.all([
    ...['/invite', '/reset/', inviteUrl.slice(0, -1), `/sign-in/${'a'.repeat(500)}`].map(open),
    submit(inviteUrl, { password: 'x'.repeat(20_000) }),
  ]);
  assert.deepEqual(
    replies.map(({ status, headers }) => `${status} ${headers['content-type'].split(';')[0]}`),
    [...Array(4).fill('410 text/html'), '413 text/html'],
  );
});

test('a page offers to show her password, by the only script that it allows', async () => {
  const { bytes, headers } = await open((await office.invite()).inviteUrl);
  assert.match(String(bytes), /type="checkbox"[^>]*>Show what I type/);
  const [, script] = /<script[^>]*>([^]*)<\/script>/.exec(bytes);
  const allowed = `script-src 'sha256-${hash('sha256', script, 'base64')}'`;
  assert.ok(headers['content-security-policy'].split(';').includes(allowed));
});

test('where only the operator can help, the pages say so and lead her back to the invite', async () => {
  const worker = await office.hire();
  await office.revoke(worker);
  const { inviteUrl } = await rival.invite({ email: worker.email });
  const forgot = await submit(inviteUrl, { password: 'not that one', newPassword: NEW_PASSWORD });
  assert.match(String(forgot.bytes), /Ask whoever runs this server/);
  assert.doesNotMatch(String(forgot.bytes), /ask your company/i);

  const reset = await runCli(['account', 'reset', '--email', worker.email, '--json'], server.env);
  const done = await submit(JSON.parse(reset.stdout).resetUrl, { password: PASSWORD });
  assert.match(String(done.bytes), /open its invite link/);
  await submit(inviteUrl, { password: PASSWORD, newPassword: NEW_PASSWORD });
  assert.ok((await signIn(transport, worker.email, NEW_PASSWORD)).token);
});
