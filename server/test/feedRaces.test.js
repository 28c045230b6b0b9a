import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { overNetwork } from '../client/transport.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/open.js';
import { staffOffice } from './support/company.js';
import { onPostgres, scratchSettings } from './support/database.js';
import { mirrorOf } from './support/mirror.js';
import { movesOf, picker } from './support/moves.js';
import { addCompanyByCli, spawnServer } from './support/process.js';

// Two processes share a PostgreSQL and take the requests in turn. SQLite has one.
const { env, remove } = await scratchSettings();
const servers = await Promise.all(
  Array.from({ length: onPostgres ? 2 : 1 }, () => spawnServer(env)),
);
const database = onPostgres && (await openDatabase(readConfig(env)));
after(() => Promise.all([database.close?.(), ...servers.map(({ stop }) => stop())]).then(remove));

const transports = servers.map(({ url }) => overNetwork(url));
let turn = 0;
async function transport(request) {
  const reply = await transports[turn++ % transports.length](request);
  // As behind one proxy, both processes give their pictures the same address.
  const json = String(reply.bytes).replaceAll(servers.at(-1).url, servers[0].url);
  return { ...reply, bytes: Buffer.from(json) };
}
const office = await staffOffice(transport, await addCompanyByCli(env));
const crew = [await office.hire(), await office.hire(), await office.hire()];
const [ana, bia, cris] = crew;
const phones = crew.map((worker) => mirrorOf(worker));
const now = () => new Date().toISOString();

if (onPostgres) {
  // Every write commits late, by a time of its own.
  await database.write((db) =>
    [
      sql`create function dawdle() returns trigger language plpgsql as $$ begin
        if current_setting('test.slept', true) is distinct from txid_current()::text then
          perform set_config('test.slept', txid_current()::text, true), pg_sleep(0.01 + random() * 0.02);
        end if;
        return null;
      end $$`,
      sql`create constraint trigger late after insert on changes
        deferrable initially deferred for each row execute function dawdle()`,
    ].reduce((last, statement) => last.then(() => statement.execute(db)), Promise.resolve()),
  );
}

/** Runs `work` while the phones keep polling, and then compares each with the lists. */
async function whilePolling(work) {
  let isOver = false;
  const polling = phones.map(async (phone) => {
    while (!isOver) await phone.poll();
  });
  await Promise.all([work().finally(() => (isOver = true)), ...polling]);
  for (const phone of phones) await phone.assertEqualsRest(now());
}

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, at) => work(at)));
const note = (worker, job) => worker.add('/notes', { jobId: job.id, text: 'Hello' });
const ticketAt = (worker, { propertyId }) =>
  worker.add('/tickets', { propertyId, title: 'Tap', description: 'Drips', priority: 'low' });

/** Each gives two calls: one changes a record, and the other changes who sees it. */
const PAIRS = {
  async 'a note beside a colleague’s Accept'(job) {
    const hers = await office.assign(bia, { propertyId: job.propertyId, start: job.start });
    return [() => note(ana, job), () => bia.step(hers, 'accepted')];
  },
  async 'a former assignee’s note beside a reassignment'(job) {
    await office.change(job, { assigneeId: bia.id });
    return [() => note(ana, job), () => office.change(job, { assigneeId: cris.id })];
  },
  async 'a former assignee’s incident beside a reassignment'(job) {
    await office.change(job, { assigneeId: bia.id });
    const incident = {
      jobId: job.id,
      category: 'other',
      description: 'Vase',
      photoIds: [randomUUID()],
    };
    return [
      () => ana.add('/incidents', incident),
      () => office.change(job, { assigneeId: cris.id }),
    ];
  },
  'a ticket beside a new job there': (job) => [
    () => ticketAt(ana, job),
    () => office.assign(bia, { propertyId: job.propertyId }),
  ],
  'a rename beside a new job there': ({ propertyId }) => [
    () => office.patch(`/office/properties/${propertyId}`, { name: 'Renamed' }),
    () => office.assign(bia, { propertyId }),
  ],
};

for (const [name, pairFor] of Object.entries(PAIRS)) {
  test(`${name} reaches whoever may see it`, () =>
    whilePolling(async () => {
      for (let round = 0; round < 6; round += 1) {
        const pair = await pairFor(await office.assignAt(ana, 'House'));
        await Promise.all(pair.map((call) => call()));
      }
    }));
}

test('no cursor skips a late commit, whatever happens at once', async () => {
  const properties = [office.property, await office.addProperty()];
  const pick = picker(13);
  const moves = Object.values(movesOf({ office, crew, properties, pick, now }));
  for (let round = 0; round < 3; round += 1) {
    await whilePolling(() =>
      times(8, async () => {
        for (let count = 0; count < 12; count += 1) await pick(moves)();
      }),
    );
  }
});

test('swapped assignees, renames and crossed backlogs all succeed, with no deadlock', async () => {
  // The random moves above race to turn this on and off.
  for (const { membershipId } of crew)
    await office.patch(`/office/memberships/${membershipId}`, { maintenanceEnabled: true });
  const jobs = [await office.assignAt(ana, 'One'), await office.assignAt(bia, 'Two')];
  const tickets = [];
  for (const [at, job] of jobs.entries()) {
    await office.assign(crew[1 - at], { propertyId: job.propertyId });
    await office.assign(crew[at], { propertyId: job.propertyId });
    tickets.push(await ticketAt(crew[at], job));
  }
  const writeTo = (path, more) => ({
    id: randomUUID(),
    companyId: office.id,
    method: 'POST',
    path,
    body: { id: randomUUID(), text: 'Hello', ...more },
  });
  async function backlog(worker, order) {
    const writes = order.flatMap((at) => [
      writeTo(`/tickets/${tickets[at].id}/comments`),
      writeTo('/notes', { jobId: jobs[at].id }),
    ]);
    const { results } = await worker.post('/batch', { writes });
    assert.ok(results.length === 4 && results.every(({ status }) => status < 500));
  }
  await whilePolling(async () => {
    for (let round = 0; round < 4; round += 1) {
      await Promise.all([
        times(8, (at) => office.change(jobs[at % 2], { assigneeId: crew[(at >> 1) % 2].id })),
        times(2, (at) =>
          office.patch(`/office/properties/${jobs[at].propertyId}`, { name: `House ${round}` }),
        ),
        office.patch(`/office/memberships/${ana.membershipId}`, {
          displayName: `Ana ${round}`,
          maintenanceEnabled: true,
        }),
        backlog(ana, [0, 1]),
        backlog(bia, [1, 0]),
      ]);
    }
  });
});

test(
  'none of these races deadlocked, not even once before a retry',
  { skip: !onPostgres },
  async () => {
    // A connection reports its counts when it ends, at the latest.
    await Promise.all(servers.map(({ stop }) => stop()));
    const { rows } = await sql`select deadlocks from pg_stat_database
    where datname = current_database()`.execute(database.read);
    assert.deepEqual(rows, [{ deadlocks: 0 }]);
  },
);
