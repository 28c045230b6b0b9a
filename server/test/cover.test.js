import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { JPEG } from './support/company.js';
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

test('several jobs are reassigned or cancelled in one command, all or none', async () => {
  const { office, Ana, Bia, json, text } = await crewOf('Ana', 'Bia');
  const [first, second] = [await office.assign(Ana, { start }), await office.assign(Ana)];
  const done = await office.assign(Ana);
  await text`jobs complete ${done.id} --reason ${'Done without the app'}`;
  const jobs = async () =>
    (await Promise.all([first, second].map(office.job))).map(
      (it) => `${it.assigneeName} ${it.status}`,
    );

  const refusal = new RegExp(`No job was changed. ${done.id}: .*completed`);
  await assert.rejects(text`jobs reassign ${first.id} ${done.id} --worker bia`, refusal);
  await assert.rejects(text`jobs cancel ${first.id} ${done.id}`, refusal);
  await assert.rejects(text`jobs cancel ${first.id} nothing`, /No job matches "nothing"/);
  assert.deepEqual(await jobs(), ['Ana pending', 'Ana pending']);

  const moved = await json`jobs reassign ${first.id} ${second.id} ${first.id} --worker bia`;
  assert.deepEqual(
    moved.map(({ assigneeId }) => assigneeId),
    [Bia.id, Bia.id],
  );
  assert.doesNotMatch(await text`jobs cancel ${first.id} ${second.id}`, /Nothing changed/);
  assert.match(await text`jobs cancel ${first.id} ${second.id}`, /Nothing changed/);
  assert.deepEqual(await jobs(), ['Bia cancelled', 'Bia cancelled']);
  assert.equal((await json`jobs reoffer ${first.id}`).status, 'pending');
});

test('a note is for her alone unless it is for the team, and shows when she has read it', async () => {
  const { office, Ana, Bia, json, text } = await crewOf('Ana', 'Bia');
  const [job] = [await office.underWay(Ana), await office.underWay(Bia)];
  const own = await json`notes add ${job.id} ${'About your pay'}`;
  await text`notes add ${job.id} ${'Not before 16:00'} --team`;
  assert.deepEqual(
    (await Bia.get('/notes')).map((note) => note.text),
    ['Not before 16:00'],
  );
  await Ana.post(`/notes/${own.id}/read`);
  const shown = await text`notes list`;
  assert.match(shown, /Not before 16:00 +the team +not yet/);
  assert.match(shown, /About your pay +her +\w{3} \d{4}-/);
});

test('issuing lists what it left out, also for a worker with no draft, and attention keeps it', async () => {
  const { office, Ana, Bia, run, json, text } = await crewOf('Ana', 'Bia');
  const past = { startsIn: -3 * DAY, payCents: 12000 };
  const billed = await office.underWay(Ana, past);
  await Ana.addPhoto(JPEG, 'job', billed.id);
  await Ana.step(billed, 'completed');
  const asked = { jobId: billed.id, description: 'Oven clean', amountCents: 2500 };
  const [extra, forgotten] = [await Ana.add('/extras', asked), await office.assign(Bia, past)];
  const later = await office.assign(Ana, { start });

  const shown = await text`invoices issue --all`;
  assert.match(shown, new RegExp(`left out[^]*${forgotten.id} .*Bia .*job is pending`));
  assert.match(shown, new RegExp(`${extra.id} .*Ana .*pending extra of R\\$25.00: Oven clean`));
  assert.doesNotMatch(shown, new RegExp(later.id));
  const { stderr } = await run('invoices', 'issue', '--worker', 'bia', '--json');
  assert.deepEqual(stderr.match(/\b[\da-f-]{36}/g), [forgotten.id]);

  const commands = async () => (await json`attention`).map(({ command }) => command);
  assert.deepEqual(await commands(), [
    `jobs complete ${forgotten.id} --reason TEXT, or jobs cancel`,
    `extras approve ${extra.id}, or extras reject`,
  ]);
  await text`jobs complete ${forgotten.id} --reason ${'Done without the app'}`;
  await text`extras approve ${extra.id}`;
  assert.deepEqual(await commands(), []);
  assert.doesNotMatch(await text`invoices issue --all`, /left out/);
});

test('incidents and a phone’s report of a restore stay until they are acknowledged', async () => {
  const { office, Ana, json, text } = await crewOf('Ana');
  const job = await office.underWay(Ana);
  const report = () =>
    Ana.add('/incidents', {
      jobId: job.id,
      category: 'other',
      description: 'Broken',
      photoIds: [randomUUID()],
    });
  const [incident] = [await report(), await report(), await report()];
  const restore = await Ana.add('/restore-reports', {
    jobs: [{ jobId: job.id, had: { ...job, status: 'cancelled' }, now: job }],
    missing: [{ collection: 'notes', count: 2 }],
  });
  const shown = await text`attention`;
  assert.match(
    shown,
    new RegExp(`Ana +The server was restored.*restores acknowledge ${restore.id}`),
  );
  assert.match(
    shown,
    new RegExp(`${job.id} +cancelled, Test House.* in_progress, [^]*2 more in notes`),
  );

  await text`restores acknowledge ${restore.id.slice(0, 6)}`;
  await assert.rejects(text`incidents acknowledge`, /either incidents or --all/);
  await text`incidents acknowledge ${incident.id.slice(0, 6)}`;
  assert.match(await text`incidents acknowledge ${incident.id}`, /Nothing changed/);
  assert.equal((await json`incidents acknowledge --all`).length, 2);
  assert.deepEqual(await json`attention`, []);
});

test('an email is corrected, a duplicate property refused, and a leaver’s door codes listed', async () => {
  const { office, Ana, text } = await crewOf('Ana');
  await office.invite({ displayName: 'Bia' });
  assert.match(
    await text`workers edit bia --email ${`${randomUUID()}@fixed.example`}`,
    /@fixed.example[^]*Invite link: http/,
  );
  await assert.rejects(text`workers edit ana --email other@test.example`, /invite/);

  const add = (name) => text`properties add --name ${name} --address ${'Rua 1'} --access-code 42`;
  await add('Casa Azul');
  await assert.rejects(add('casa azul'), /already/);
  const { id } = (await office.get('/office/properties')).find(({ name }) => name === 'Casa Azul');
  await office.underWay(Ana, { propertyId: id });
  assert.match(await text`workers revoke ana`, /door codes[^]*Casa Azul\n[^]*still holds/);
});
