import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { JPEG } from './support/company.js';
import { officeCommands } from './support/officeCommand.js';
import { testServer } from './support/server.js';

const server = await testServer();

async function newOffice(more) {
  const office = await server.company(more);
  return { office, ...officeCommands(server, office) };
}

test('a name is found whole or by whole words, and never by part of a word', async () => {
  const { office, text, json } = await newOffice();
  await office.invite({ displayName: 'Juliana Reis', email: 'ana.j@test.example' });
  for (const name of ['Apto 101, Bloco 10', 'Casa Campeche 1', 'Casa Campeche 10'])
    await office.addProperty({ name });
  const assign = (worker, property) =>
    json`jobs assign --worker ${worker} --property ${property} --start ${'amanhã 9h'} --end 11h`;

  await assert.rejects(assign('Ana', 'Campeche 1'), /No worker matches "Ana"[^]*Juliana Reis/);
  await office.invite({ displayName: 'Ána Paula Souza' });
  await assert.rejects(assign('Ana', 'Apto 10'), /No property matches "Apto 10".*\n.*Apto 101/);
  await assert.rejects(assign('Ana', 'Campeche'), /more than one property/);
  await assert.rejects(assign(' ', 'Campeche 1'), /No worker matches/);
  assert.deepEqual(await json`jobs list`, []);

  for (const worker of ['Ana', 'ana souza']) {
    const { assigneeName, propertyName } = await assign(worker, 'campeche 1');
    assert.deepEqual([assigneeName, propertyName], ['Ána Paula Souza', 'Casa Campeche 1']);
  }
  await text`catalog add --name Pillowcase --kind linen`;
  await assert.rejects(text`catalog remove pillow`, /No catalogue item matches[^]*Pillowcase/);
});

test('a short word is not taken for the start of an id', async () => {
  const { office, json } = await newOffice();
  const { id } = office.property;
  await assert.rejects(json`properties show ${id.slice(0, 4)}`, /No property matches/);
  assert.equal((await json`properties show ${id.slice(0, 6).toUpperCase()}`).id, id);
});

test('a company says how it writes dates, and a command prints back what it read', async () => {
  const { office, text, json } = await newOffice();
  await office.invite({ displayName: 'Ana Souza' });
  const assign = () =>
    text`jobs assign --worker ana --property house --start ${'10/01/2031 14hs'} --end 16h`;
  await assert.rejects(assign(), /office company edit --locale/);
  await assert.rejects(text`company edit --locale pt`, /--locale "pt": .* such as pt-BR/);
  assert.equal((await json`company edit --locale pt_br`).locale, 'pt-BR');
  assert.match(
    await assign(),
    /^Read --worker "ana" as Ana Souza, --property "house" as Test House, --start "10\/01\/2031 14hs" as Fri 2031-01-10 14:00, --end "16h" as Fri 2031-01-10 16:00/,
  );
  assert.match(await text`jobs list --from 10/01/2031`, /as Fri 2031-01-10/);

  const american = await newOffice({ locale: 'en-us' });
  assert.match(await american.text`jobs list --from 10/01/2031`, /as Wed 2031-10-01/);
});

test('an option given twice is refused', async () => {
  const { office, text, json } = await newOffice();
  const [first, second] = [await office.invite(), await office.invite()];
  for (const command of [
    () =>
      text`jobs assign --worker ${first.id} --worker ${second.id} --property house --start 9h --end 10h`,
    () => text`workers edit ${first.id} --maintenance --no-maintenance`,
    () => text`jobs list --key other`,
  ])
    await assert.rejects(command(), /--[\w-]+ was given twice/);
  assert.deepEqual(await json`jobs list`, []);
});

test('a new start keeps the job’s length, in edit as in move', async () => {
  const { office, json } = await newOffice();
  const [start, end] = ['2031-03-10T09:00:00-03:00', '2031-03-10T11:30:00-03:00'];
  const { id } = await office.assign(await office.invite(), { start, end });
  assert.equal((await json`jobs edit ${id} --start 6:30`).end, '2031-03-10T12:00:00.000Z');
  assert.equal((await json`jobs edit ${id} --start 7h --end 8h`).end, '2031-03-10T11:00:00.000Z');
});

test('an option that takes an id takes its start, and refuses one that names nothing', async () => {
  const { office, json } = await newOffice();
  const worker = await office.hire();
  const job = await office.underWay(worker);
  const id = randomUUID();
  const report = { jobId: job.id, category: 'damage', description: 'Cracked', photoIds: [id] };
  const incident = await worker.add('/incidents', report);
  await worker.addPhoto(JPEG, 'incident', incident.id, { id });
  const extra = { jobId: job.id, description: 'Bus fare', amountCents: 500 };
  const { invoiceId } = await office.post('/office/extras', extra);

  for (const [whole, list] of [
    [incident.id, (typed) => json`photos list --parent-id ${typed}`],
    [job.id, (typed) => json`incidents list --job ${typed}`],
    [invoiceId, (typed) => json`invoices history --invoice ${typed}`],
  ]) {
    assert.equal((await list(whole.slice(0, 6).toUpperCase())).length, 1, String(list));
    await assert.rejects(list(randomUUID()), /No \w+ matches/);
  }
});
