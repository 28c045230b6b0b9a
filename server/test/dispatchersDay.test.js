// Runs the day in docs/office.md as it is written there, with the workers acting between its blocks.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR, JPEG } from './support/company.js';
import { officeCommands } from './support/officeCommand.js';
import { testServer } from './support/server.js';

const server = await testServer();
const instant = (time) => Date.parse(`2031-01-${time}-03:00`);
const setClock = (time) => server.advance(instant(time) - server.clock());
setClock('29T09:00');
const office = await server.company({ locale: 'pt-BR' });
const { run } = officeCommands(server, office);

const crew = {};
/** From each made-up id in the doc to the real one. */
const ids = {};
const properties = {};

async function offer(docId, name, property, time) {
  properties[property] ??= await office.addProperty({ name: property });
  const [start, end] = [0, 2 * HOUR].map((ms) => new Date(instant(time) + ms).toISOString());
  const terms = { propertyId: properties[property].id, start, end, payCents: 12000 };
  const job = await office.assign(crew[name], terms);
  ids[docId] = job.id;
  return job;
}

async function doJob(name, docId) {
  const worker = crew[name];
  let job = await worker.get(`/jobs/${ids[docId]}`);
  if (job.status === 'pending') job = await worker.step(job, 'accepted');
  job = await worker.step(job, 'in_progress');
  await worker.addPhoto(JPEG, 'job', job.id);
  await worker.step(job, 'completed');
}

async function morning() {
  for (const displayName of ['Ana', 'Bia', 'Carla', 'Dora', 'Eva'])
    crew[displayName] = await office.hire({ displayName });
  const { Ana, Bia, Carla, Dora } = crew;
  await Ana.step(await offer('3c9f', 'Ana', 'Harbour Loft', '31T09:00'), 'accepted');
  await Bia.step(await offer('e161', 'Bia', 'Casa Azul', '30T09:00'), 'accepted');
  await offer('562c', 'Bia', 'Garden Studio', '31T12:00');
  const declined = await offer('7a62', 'Carla', 'Casa Azul', '31T14:00');
  await Carla.step(declined, 'declined', { declineReason: 'No transport' });
  const late = await offer('b80e', 'Dora', 'Harbour Loft', '31T15:00');
  const { updatedAt } = await Dora.step(late, 'accepted');
  await Dora.post(`/jobs/${late.id}/release-request`, { reason: 'Tired', updatedAt });
  setClock('31T09:20');
}

async function work() {
  const [notice] = await crew.Dora.get('/notices');
  assert.equal(notice.releaseRefusal, 'Sorry, nobody else is free.');
  setClock('31T18:00');
  await doJob('Eva', '3c9f');
  await doJob('Eva', '562c');
  await doJob('Bia', '7a62');
  await doJob('Dora', 'b80e');
  const extra = { jobId: ids['3c9f'], description: 'Taxi fare', amountCents: 2500 };
  ids.d6cc = (await crew.Eva.add('/extras', extra)).id;
  ids['10ad'] = (await crew.Eva.get('/invoices'))[0].id;
}

/** What happens before each block of commands. */
const SCENES = [morning, () => {}, () => {}, work];

const withRealIds = (text) => text.replace(/\b[\da-f]{4}\b/g, (id) => ids[id]?.slice(0, 8) ?? id);
const wordsOf = (line) => line.match(/"[^"]*"|\S+/g).map((word) => word.replaceAll('"', ''));

/** The doc's lines in order, each a whole line but for its `…`, however it is spaced. */
function patternOf(lines) {
  const asPattern = (line) =>
    line
      .replace(/[$.()]/g, '\\$&')
      .replace(/ +/g, ' +')
      .replaceAll('…', '.*');
  return new RegExp(lines.map((line) => `^${asPattern(line)}$`).join('[^]*'), 'm');
}

test('the dispatcher’s day in the docs ends in covered jobs and right invoices', async () => {
  const blocks = [...readFileSync('docs/office.md', 'utf8').matchAll(/```console\n([^`]*)```/g)];
  assert.equal(blocks.length, SCENES.length);
  for (const [at, [, block]] of blocks.entries()) {
    await SCENES[at]();
    for (const entry of withRealIds(block).split('$ office ').slice(1)) {
      const [command, ...lines] = entry.trim().split('\n');
      const { stdout } = await run(...wordsOf(command));
      assert.match(stdout, patternOf(lines));
      assert.doesNotMatch(stdout, /Nothing changed|Warning:|left out/);
    }
  }

  const jobs = await office.get('/office/jobs');
  assert.deepEqual(
    jobs.map(({ assigneeName, status }) => `${assigneeName} ${status}`),
    ['Bia', 'Eva', 'Eva', 'Bia', 'Dora'].map((name) => `${name} completed`),
  );
  const invoices = await office.get('/office/invoices');
  assert.deepEqual(invoices.map((it) => [it.workerName, it.totalCents, it.status]).sort(), [
    ['Bia', 12000 + 16000, 'issued'],
    ['Dora', 12000, 'issued'],
    ['Eva', 12000 + 12000 + 2500, 'paid'],
  ]);
});
