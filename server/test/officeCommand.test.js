import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCli } from './support/process.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const run = (...args) =>
  runCli(['office', ...args], { OFFICE_URL: server.url, OFFICE_KEY: office.officeKey });
async function json(...args) {
  const { stdout, stderr } = await run(...args, '--json');
  assert.equal(stderr, '');
  return JSON.parse(stdout);
}

test('the office assigns, moves, reassigns and cancels by the names that it knows', async () => {
  const invited = await json(
    'workers',
    'add',
    '--email',
    'New@Test.example',
    '--name',
    'Test Newcomer',
  );
  assert.match(invited.inviteUrl, /\/invite\//);
  await json(
    'properties',
    'add',
    '--name',
    'Casa São João',
    '--address',
    'Rua 1',
    '--lat',
    '-23,5',
  );
  const job = await json(
    ...['jobs', 'assign', '--property', ' casa sao joao', '--worker', 'new@test.example'],
    ...['--start', '2031-03-10 9:00', '--end', '2031-03-10T14:00:00Z', '--pay', 'R$ 1.200,50'],
  );
  assert.deepEqual([job.start, job.payCents], ['2031-03-10T12:00:00.000Z', 120050]);

  const moved = await json(
    'jobs',
    'move',
    job.id,
    '--start',
    '2031-03-11 09:00',
    '--end',
    '2031-03-11 10:00',
  );
  assert.equal(moved.day, '2031-03-11');
  const worker = await office.hire();
  assert.equal(
    (await json('jobs', 'reassign', job.id, '--worker', worker.email)).assigneeId,
    worker.id,
  );
  assert.match(
    (await run('jobs', 'unanswered')).stdout,
    /2031-03-11 09:00 .* Casa São João .* Test Worker/,
  );
  assert.equal((await json('jobs', 'cancel', job.id)).status, 'cancelled');
  assert.equal((await json('workers', 'revoke', 'test newcomer')).state, 'revoked');
});

test('a reason is shown as text, whatever it holds', async () => {
  const worker = await office.hire();
  const job = await office.assign(worker);
  await worker.step(job, 'declined', { declineReason: '<b>sick</b> \u001b[2J\u202e& "tired"' });
  for (const args of [['declined'], ['show', job.id]]) {
    assert.ok((await run('jobs', ...args)).stdout.includes('<b>sick</b> [2J\\u202e& "tired"'));
  }
});

test('a mistake ends with its cause and a failing status', async () => {
  const edit = ['jobs', 'edit', 'unknown'];
  const mistakes = [
    [[...edit, '--worker', 'nobody'], /No worker matches "nobody"/],
    [[...edit, '--pay', '1.000'], /could mean two amounts/],
    [[...edit, '--start', 'tomorrow'], /The start must be a time/],
    [[...edit, '--start', '2031-03-10 25:00'], /There is no 2031-03-10 25:00 in America/],
    [['jobs', 'list', '--key', 'wrong'], /office key/],
  ];
  for (const [args, message] of mistakes) {
    const { code, stderr } = await run(...args);
    assert.equal(code, 1);
    assert.match(stderr, message);
  }
});
