import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import { test } from 'node:test';
import { signIn, startSignIn, submitPage } from '../client/worker.js';
import { hashPassword, PASSWORD_COST } from '../resources/accounts/secrets.js';
import { MINUTE } from '../time.js';
import { PASSWORD } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const { transport } = server;
const office = await server.company();

const submit = async (...form) => (await submitPage(transport, ...form)).status;
const from = (address) => ({ 'x-forwarded-for': address });
const together = (count, work) => Promise.all(Array.from({ length: count }, (_, at) => work(at)));

test('guesses are limited per account, even when sent together', async () => {
  const { email } = await office.hire();
  const { url } = await startSignIn(transport, email);
  const statuses = await Promise.all(
    Array.from({ length: 15 }, () => submit(url, { password: 'wrong' })),
  );
  assert.equal(statuses.filter((status) => status === 422).length, 10);
  assert.equal(await submit(url, { password: PASSWORD }), 429);
  server.advance(15 * MINUTE);
  assert.equal(await submit(url, { password: PASSWORD }), 303);
});

test('behind a proxy, guesses are limited per client address', async () => {
  for (let account = 0; account < 10; account += 1) {
    const { url } = await startSignIn(transport, (await office.hire()).email);
    for (let guess = 0; guess < 10; guess += 1)
      await submit(url, { password: 'wrong' }, from('192.0.2.1'));
  }
  const { url } = await startSignIn(transport, (await office.hire()).email);
  assert.equal(await submit(url, { password: PASSWORD }, from('192.0.2.1')), 429);
  assert.equal(await submit(url, { password: PASSWORD }, from('192.0.2.9, 192.0.2.1')), 429);
  assert.equal(await submit(url, { password: PASSWORD }, from('192.0.2.2')), 303);
});

test('wrong guesses sent together at many accounts cannot pass the address’s limit', async () => {
  const pages = await together(15, async () => startSignIn(transport, (await office.hire()).email));
  const statuses = await together(135, (at) =>
    submit(pages[at % 15].url, { password: 'wrong password' }, from('192.0.2.3')),
  );
  assert.equal(statuses.filter((status) => status === 422).length, 100);
});

test('right passwords never count, however many arrive together', async () => {
  const { email } = await office.hire();
  const pages = await together(120, () => startSignIn(transport, email));
  const statuses = await together(120, (at) =>
    submit(pages[at].url, { password: PASSWORD }, from('192.0.2.4')),
  );
  assert.deepEqual([...new Set(statuses)], [303]);
  assert.ok((await signIn(transport, email, PASSWORD)).token);
});

test('files are read while passwords wait to be hashed', async () => {
  let hashed = 0;
  const hashing = together(8, () =>
    hashPassword(PASSWORD, PASSWORD_COST).then(() => (hashed += 1)),
  );
  await new Promise(setImmediate);
  await stat(server.config.dataDir);
  // Behind all eight in Node's four threads, the file would wait for five.
  assert.ok(hashed < 5, `${hashed} hashes came first`);
  await hashing;
});

test('nothing far too long is normalised, in a call or on a page', async (t) => {
  const worker = await office.hire();
  const pages = [
    (await startSignIn(transport, worker.email)).url,
    (await office.invite()).inviteUrl,
    (await (await server.company()).invite({ email: worker.email })).inviteUrl,
  ];
  const pile = `a${'\u0301'.repeat(10_000)}${'\u0316'.repeat(10_000)}`;
  const normalize = t.mock.method(String.prototype, 'normalize');
  const replies = [await server.anyone.call('POST', '/auth/start', { redirectUri: pile })];
  for (const url of pages) {
    replies.push(await server.anyone.call('POST', url, { password: pile, newPassword: pile }));
    replies.push(await server.anyone.call('POST', url, { password: pile, newPassword: PASSWORD }));
  }
  assert.deepEqual([...new Set(replies.map(({ status }) => status))], [422]);
  assert.ok(normalize.mock.calls.every((call) => call.this.length < pile.length));
});
