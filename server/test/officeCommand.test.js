import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JPEG } from './support/company.js';
import { officeCommands } from './support/officeCommand.js';
import { runCli } from './support/process.js';
import { testServer } from './support/server.js';

const server = await testServer();
const office = await server.company();
const { text, json } = officeCommands(server, office);
const short = ({ id }) => id.slice(0, 8);

test('the office assigns, moves, reassigns and cancels by the names that it knows', async () => {
  const invited = await json`workers add --email New@Test.example --name ${'Test Newcomer'}`;
  assert.match(invited.inviteUrl, /\/invite\//);
  await json`properties add --name ${'Casa São João'} --address ${'Rua 1'} --lat -23,5`;
  const job = await json`jobs assign --property ${' casa sao joao'} --worker new@test.example
    --start ${'2031-03-10 9:00'} --end 2031-03-10T14:00:00Z --pay ${'R$ 1.200,50'}`;
  assert.deepEqual([job.start, job.payCents], ['2031-03-10T12:00:00.000Z', 120050]);

  const moved =
    await json`jobs move ${job.id} --start ${'2031-03-11 09:00'} --end ${'2031-03-11 10:00'}`;
  assert.equal(moved.day, '2031-03-11');
  const later = await json`jobs move ${short(job)} --start 2pm`;
  assert.deepEqual(
    [later.start, later.end],
    ['2031-03-11T17:00:00.000Z', '2031-03-11T18:00:00.000Z'],
  );
  const worker = await office.hire();
  assert.equal(
    (await json`jobs reassign ${job.id} --worker ${worker.email}`).assigneeId,
    worker.id,
  );
  assert.match(
    await text`jobs unanswered --property JOAO`,
    /2031-03-11 14:00 +15:00 +Casa São João +Test Worker +R\$1,200.50/,
  );
  assert.equal((await json`jobs cancel ${job.id}`).status, 'cancelled');
  assert.equal((await json`workers revoke newcomer`).state, 'revoked');
});

test('a name or a prefix that fits several records lists them', async () => {
  const [north] = await Promise.all(
    ['Villa North', 'Villa South', 'Villa North II'].map((name) => office.addProperty({ name })),
  );
  await assert.rejects(text`properties show villa`, /more than one property:(\n .*Villa.*){3}$/);
  assert.equal((await json`properties show ${'villa north'}`).id, north.id);
  assert.equal((await json`properties show ${short(north)}`).id, north.id);

  const worker = await office.hire({ displayName: 'Test Busy' });
  const jobs = await Promise.all(Array.from({ length: 17 }, () => office.assign(worker)));
  const { id } = jobs.find((job) => jobs.some((it) => it !== job && it.id[0] === job.id[0]));
  await assert.rejects(
    text`jobs cancel ${id[0]}`,
    new RegExp(`more than one job:[^]*${id} .*Test House, Test Busy +pending`),
  );
});

test('lists show earlier days when asked for a status, and whose each photo is', async () => {
  const worker = await office.hire({ displayName: 'Test Late' });
  const job = await office.underWay(worker, { start: '2020-05-05T12:00:00Z' });
  await worker.addPhoto(JPEG, 'job', job.id);
  assert.match(await text`jobs list --status in_progress`, new RegExp(job.id));
  assert.doesNotMatch(await text`jobs list`, new RegExp(job.id));
  assert.match(
    await text`photos list --job ${short(job)}`,
    new RegExp(`${job.id} +Test House +Test Late`),
  );
});

test('a command says so when it changed nothing, and only then', async () => {
  const worker = await office.hire();
  const job = await office.underWay(worker, { payCents: 100 });
  await worker.addPhoto(JPEG, 'job', job.id);
  const [other, property] = [await office.assign(worker), await office.addProperty()];
  const extra = await worker.add('/extras', {
    jobId: job.id,
    description: 'Oven clean',
    amountCents: 5,
  });
  const item = await json`catalog add --name Mop --kind supply`;
  const line = await worker.add('/supply-lines', {
    jobId: job.id,
    itemId: item.id,
    action: 'torn',
  });
  const ticket = await worker.add('/tickets', {
    propertyId: job.propertyId,
    title: 'Tap',
    description: 'Drips',
    priority: 'low',
  });
  const { invoiceId } =
    await json`extras add --job ${job.id} --amount 1 --description ${'Bus fare'}`;

  for (const command of [
    () => text`jobs edit ${job.id} --pay 2`,
    () => text`jobs complete ${job.id}`,
    () => text`jobs move ${other.id} --start ${'2031-03-11 9h'}`,
    () => text`jobs cancel ${other.id}`,
    () => text`extras reject ${extra.id}`,
    () => text`extras reject ${extra.id} --reason No`,
    () => text`extras edit ${extra.id} --amount 3`,
    () => text`extras approve ${extra.id}`,
    () => text`invoices issue ${invoiceId}`,
    () => text`invoices reopen ${invoiceId}`,
    () => text`supplies set ${line.id} closed`,
    () => text`tickets set ${ticket.id} closed`,
    () => text`catalog edit ${item.id} --kind linen`,
    () => text`properties edit ${property.id} --access-code 4321`,
    () => text`workers edit ${worker.id} --no-maintenance`,
    () => text`workers revoke ${worker.id}`,
  ]) {
    assert.doesNotMatch(await command(), /Nothing changed/, String(command));
    assert.match(await command(), /Nothing changed/, String(command));
  }
});

test('a write whose reply is lost is sent again, and made once', async (t) => {
  const worker = await office.hire();
  const { fetch } = globalThis;
  let lost = 0;
  t.mock.method(globalThis, 'fetch', async (url, request) => {
    const reply = await fetch(url, request);
    if (request.method === 'POST' && lost++ === 0) throw new Error('The link dropped.');
    return reply;
  });
  await text`jobs assign --property ${office.property.id} --worker ${worker.id} --start ${'tomorrow 9h'} --end 11h`;
  assert.deepEqual([lost, (await json`jobs list --worker ${worker.id}`).length], [2, 1]);
});

test('a reason is shown as text, whatever it holds', async () => {
  const worker = await office.hire();
  const job = await office.assign(worker);
  await worker.step(job, 'declined', { declineReason: '<b>sick</b> \u001b[2J\u202e& "tired"' });
  for (const shown of [
    await text`jobs declined`,
    await text`jobs show ${job.id}`,
    await text`attention`,
  ])
    assert.ok(shown.includes('<b>sick</b> [2J\\u202e& "tired"'));
});

test('a mistake is named by its option, as it was typed', async () => {
  const worker = await office.hire();
  const { id } = await office.assign(worker);
  const { invoiceId } = await office.post('/office/extras', {
    jobId: id,
    description: 'Bus fare',
    amountCents: 1250,
  });
  await text`invoices issue ${invoiceId}`;
  const mistakes = [
    [() => text`jobs edit ${id} --worker nobody`, /No worker matches "nobody"/],
    [() => text`jobs cancel ${'no such'}`, /No job matches "no such"/],
    [() => text`jobs edit ${id} --pay 1.000`, /--pay "1.000": That could mean two amounts/],
    [
      () => text`jobs edit ${id} --pay 2000000`,
      /--pay "2000000": It must be from R\$0.00 to R\$1,000,000.00/,
    ],
    [() => text`jobs edit ${id} --type garden`, /--type "garden": It must be one of cleaning/],
    [
      () => text`jobs edit ${id} --start ${'2031-03-10 25:00'}`,
      /--start "2031-03-10 25:00": "25:00" was not understood/,
    ],
    [
      () => text`jobs edit ${id} --end ${'2020-03-10 9h'}`,
      /--end "2020-03-10 9h": It must be after the start/,
    ],
    [() => text`invoices pay ${invoiceId} 13,00`, /amount "13,00": Only R\$12.50 is still owed/],
    [
      () => text`invoices pay ${invoiceId} 1 --on tomorrow`,
      /--on "tomorrow": .* not in the future/,
    ],
    [() => text`invoices issue`, /Give one of an invoice, --worker and --all/],
  ];
  for (const [command, message] of mistakes) await assert.rejects(command(), message);

  const { code, stderr } = await runCli(['office', 'jobs', 'list', '--key', 'wrong'], {
    OFFICE_URL: server.url,
  });
  assert.equal(code, 1);
  assert.match(stderr, /^error: .*office key/);
});
