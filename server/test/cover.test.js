import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { officeCommands } from './support/officeCommand.js';
import { testServer } from './support/server.js';

const server = await testServer();
const start = new Date(server.clock() + 7 * DAY).toISOString();

async function crewOf(...names) {
  const office = await server.company();
  const crew = {};
  for (const displayName of names) crew[displayName] = await office.hire({ displayName });
  return { office, ...crew, ...officeCommands(server, office) };
}

test('candidates are the active workers, the free ones first, with why the rest are not', async () => {
  const { office, Asked, Blocked, Busy, Declined, Left, json, text } = await crewOf(
    ...['Asked', 'Blocked', 'Busy', 'Declined', 'Left', 'Spare'],
  );
  await office.invite({ displayName: 'Invited' });
  await office.revoke(Left);
  const { id, day, updatedAt } = await Asked.step(
    await office.assign(Asked, { start }),
    'accepted',
  );
  await Asked.post(`/jobs/${id}/release-request`, { reason: 'Fever', updatedAt });
  const offered = await office.change({ id }, { assigneeId: Declined.id });
  await Declined.step(offered, 'declined', { declineReason: 'Too far' });
  await Blocked.add('/unavailability', { date: day, reason: 'Dentist' });
  const clash = await office.assignAt(Busy, 'Other House', { start });

  const candidates = async () =>
    (await json`jobs candidates ${id}`).map(({ displayName, free, reasons }) =>
      [displayName, free, ...reasons.map(({ code }) => code)].join(' '),
    );
  assert.deepEqual(await candidates(), [
    'Spare true',
    'Asked false release_requested',
    'Blocked false day_blocked',
    'Busy false overlap',
    'Declined false declined',
  ]);
  assert.match(await text`jobs candidates ${id}`, new RegExp(`Other House \\(${clash.id}\\)`));

  await text`jobs move ${id} --start ${'in 10 days'}`;
  assert.deepEqual(
    await candidates(),
    ['Asked', 'Blocked', 'Busy', 'Spare', 'Declined'].map((name) => `${name} true`),
  );
});

test('two cleaners in one flat at one time are saved, with a warning', async () => {
  const { office, Ana, Bia, text } = await crewOf('Ana', 'Bia');
  const first = await office.assign(Ana, { start, payCents: 1 });
  const second = await office.assignAt(Bia, 'Other House', { start, payCents: 1 });
  assert.deepEqual(second.warnings, []);
  assert.match(
    await text`jobs edit ${second.id} --property ${'test house'}`,
    new RegExp(`Warning: Ana is also booked at Test House at that time \\(${first.id}\\)`),
  );
  await office.cancel(first);
  assert.deepEqual((await office.change(second, { payCents: 2 })).warnings, []);
});
