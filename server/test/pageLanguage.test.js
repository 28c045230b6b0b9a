import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSignIn } from '../client/worker.js';
import { PASSWORD } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const { anyone, transport } = server;
const office = await server.company();

const submit = (url, password) =>
  transport({
    method: 'POST',
    url: url.slice(server.config.publicUrl.length),
    headers: { 'content-type': 'application/x-www-form-urlencoded', 'accept-language': 'en' },
    body: String(new URLSearchParams({ password })),
  });

test('a language picked for the sign-in page becomes hers, but only with the right password', async () => {
  const worker = await office.hire();
  await worker.patch('/me', { locale: 'en' });
  async function localeAfterSignIn(...tries) {
    const { url, codeVerifier } = await startSignIn(transport, worker.email);
    let reply;
    for (const [query, password] of tries) reply = await submit(url + query, password);
    const code = new URL(reply.headers.location).searchParams.get('code');
    return (await anyone.post('/auth/token', { code, codeVerifier })).user.locale;
  }
  assert.equal(await localeAfterSignIn(['?lang=pt', 'not hers at all'], ['', PASSWORD]), 'en');
  assert.equal(await localeAfterSignIn(['?lang=pt', PASSWORD]), 'pt');
});

test('after a reset, her old password and the link’s page speak of it in her language', async () => {
  const worker = await office.hire();
  await worker.patch('/me', { locale: 'pt' });
  const { resetUrl } = await office.post(`/office/memberships/${worker.membershipId}/reset`);
  const { url } = await startSignIn(transport, worker.email);
  const refusal = String((await submit(url, PASSWORD)).bytes);
  assert.match(refusal, /A sua senha foi redefinida/);
  assert.doesNotMatch(refusal, /Senha incorreta|Esqueceu/);
  assert.match(String((await anyone.call('GET', resetUrl)).bytes), /Escolha uma nova senha/);
  assert.match(String((await submit(resetUrl, 'a new password')).bytes), /Tudo pronto/);
});
