// The owner of a twelve-cleaner company runs the two weeks around New Year by commands alone. The
// workers use their own API, as their phones do. What is owed is added up here, in `ledger`.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../../rules/days.js';
import { signIn, submitPage, workerCaller } from '../client/worker.js';
import { JPEG, PASSWORD } from './support/company.js';
import { officeCommands } from './support/officeCommand.js';
import { testServer } from './support/server.js';

const server = await testServer();
const setClock = (day, time) => server.advance(Date.parse(`${day}T${time}-03:00`) - server.clock());
setClock('2030-12-23', '08:00');
const company = await server.company();
const { text, json } = officeCommands(server, company);

const DAYS = Array.from({ length: 14 }, (_, at) => shiftDay('2030-12-24', at));
const LETTERS = [...'ABCDEFGHIJKL'];
const short = ({ id }) => id.slice(0, 7);
const typed = (cents) => (cents / 100).toFixed(2).replace('.', ',');
const causes = async () => (await json`attention`).map(({ cause }) => cause).sort();

const crew = {};
const ledger = [];
const earn = (letter, day, cents) => ledger.push({ letter, month: day.slice(0, 7), cents });
const owed = (letter, month) =>
  ledger
    .filter((it) => it.letter === letter && it.month === month)
    .reduce((sum, { cents }) => sum + cents, 0);

async function step(letter, { id }, ...statuses) {
  const phone = crew[letter];
  for (const status of statuses) {
    if (status === 'completed') await phone.addPhoto(JPEG, 'job', id);
    await phone.step(await phone.get(`/jobs/${id}`), status, { declineReason: 'No transport' });
  }
}
const gotIt = async (phone) => phone.post(`/notices/${(await phone.get('/notices'))[0].id}/seen`);
const work = (letter, job) => step(letter, job, 'accepted', 'in_progress', 'completed');
const ask = (letter, job, amountCents) =>
  crew[letter].add('/extras', { jobId: job.id, description: 'Oven clean', amountCents });
const offer = (letter, day, pay) =>
  json`jobs assign --worker ${`cleaner ${letter}`} --property praia --start ${`${day} 14h`} --end 16:00 --pay ${pay}`;
const invoiceOf = async (letter, status) =>
  (await json`invoices list --worker ${`cleaner ${letter}`} --status ${status}`)[0];

/** What goes wrong on each day, and how it is put right. */
const MISTAKES = {
  async '2030-12-24'(day) {
    const job = await offer('A', day, '100');
    await step('A', job, 'declined');
    assert.match(await text`attention`, /Test Cleaner A +Declined: No transport/);
    assert.match(
      await text`jobs reassign ${short(job)} --worker ${'cleaner a'}`,
      /Nothing changed.*jobs reoffer/,
    );
    assert.equal((await json`jobs reoffer ${short(job)}`).status, 'pending');
    await work('A', job);
    earn('A', day, 10000);
  },

  async '2030-12-25'(day) {
    const job = await offer('B', day, '100');
    await step('B', job, 'declined');
    await text`jobs edit ${short(job)} --worker ${'cleaner c'} --pay 130,50`;
    await work('C', job);
    earn('C', day, 13050);
    const history = await text`jobs show ${short(job)}`;
    assert.match(history, /Test Cleaner B +declined +applied +No transport/);
    assert.match(history, /office .*worker Test Cleaner B → Test Cleaner C/);
    assert.match(history, /pay R\$100.00 → R\$130.50/);
  },

  async '2030-12-26'(day) {
    const job =
      await json`jobs assign --worker ${'cleaner d'} --property praia --start 2pm --end 4pm`;
    assert.deepEqual(
      job.warnings.map(({ code }) => code),
      ['no_pay'],
    );
    await work('D', job);
    assert.deepEqual(await causes(), ['no_pay']);
    await text`jobs edit ${short(job)} --pay 950`;
    await text`jobs edit ${short(job)} --pay 95`;
    earn('D', day, 9500);
  },

  async '2030-12-27'(day) {
    const job = await offer('E', day, '80');
    await step('E', job, 'accepted', 'in_progress');
    assert.equal((await json`jobs reoffer ${short(job)}`).startedAt, null);
    assert.deepEqual(await causes(), ['change_unseen', 'unanswered']);
    await step('E', job, 'accepted', 'in_progress');
    setClock(day, '21:00');
    assert.deepEqual(await causes(), ['left_in_progress']);
    await assert.rejects(text`jobs complete ${short(job)}`, /no proof photo/);
    await crew.E.addPhoto(JPEG, 'job', job.id);
    await text`jobs complete ${short(job)}`;
    await gotIt(crew.E);
    earn('E', day, 8000);
  },

  async '2030-12-28'(day) {
    const job = await offer('F', day, '70');
    await work('F', job);
    const [wrong, right] = [await ask('F', job, 4000), await ask('F', job, 25000)];
    await text`extras approve ${short(wrong)}`;
    await text`extras reject ${short(right)}`;
    await text`extras reject ${short(wrong)} --reason ${'Part of the job'}`;
    await text`extras approve ${short(right)}`;
    await text`extras edit ${short(right)} --amount 25`;
    assert.equal(
      (await crew.F.get('/extras')).find(({ id }) => id === wrong.id).rejectionReason,
      'Part of the job',
    );
    earn('F', day, 7000 + 2500);
  },

  async '2030-12-29'(day) {
    const job = await offer('G', day, '90');
    await step('G', job, 'accepted');
    await crew.G.add('/notes', { jobId: job.id, text: 'Nobody is here' });
    await text`notes add ${short(job)} ${'The guests stayed on. We will pay your fare.'}`;
    assert.match(await text`notes list --job ${short(job)}`, /office +The guests stayed on/);
    await text`jobs cancel ${short(job)}`;
    assert.deepEqual(await causes(), ['change_unseen']);
    assert.match(await text`jobs show ${short(job)}`, /Cleaner G +cancelled +no; not on her phone/);
    await gotIt(crew.G);
    await text`extras add --job ${short(job)} --amount 18,40 --description ${'Bus fare'}`;
    earn('G', day, 1840);
  },

  async '2030-12-30'(day) {
    const job = await offer('H', day, '110');
    await step('H', job, 'accepted');
    const { updatedAt } = await crew.H.get(`/jobs/${job.id}`);
    await crew.H.post(`/jobs/${job.id}/release-request`, { reason: 'Fever', updatedAt });
    assert.match(await text`attention`, /Asks to be released: Fever/);
    await text`jobs reassign ${short(job)} --worker ${'cleaner i'}`;
    await gotIt(crew.H);
    await work('I', job);
    earn('I', day, 11000);
  },

  async '2030-12-31'() {
    const job = await offer('J', '2030-12-31', '60');
    await assert.rejects(text`jobs move ${short(job)} --start ${'02/01/2031 17h'}`, /could mean/);
    const moved = await json`jobs move ${short(job)} --start ${'2 jan 17h'}`;
    assert.equal(moved.end, '2031-01-02T22:00:00.000Z');
  },

  async '2031-01-02'(day) {
    await work('J', (await json`jobs unanswered`)[0]);
    earn('J', day, 6000);
    const issued = await json`invoices issue --all --last-day 31/12/2030`;
    assert.equal(issued.length, LETTERS.length);
    assert.match(await text`invoices issue --all --last-day 31/12/2030`, /Nothing changed/);
  },

  async '2031-01-03'() {
    const [hers, other] = [await invoiceOf('A', 'issued'), await invoiceOf('B', 'issued')];
    const line = hers.lines.find(({ day }) => day === '2030-12-24');
    const { payments } = await json`invoices pay ${short(hers)} ${typed(100)}`;
    await assert.rejects(text`jobs edit ${line.refId} --pay 1`, /issued invoice/);
    await assert.rejects(text`invoices reopen ${short(hers)}`, /Void/);
    await text`invoices void-payment ${short(hers)} ${short(payments[0])}`;
    await text`invoices pay ${short(other)} ${typed(100)}`;
    await text`invoices reopen ${short(hers)}`;
    await text`jobs edit ${line.refId} --pay ${typed(line.amountCents + 1500)}`;
    earn('A', line.day, 1500);
    await text`invoices issue --worker ${'cleaner a'} --last-day 2030-12-31`;
    assert.match(await text`invoices history --worker ${'cleaner a'}`, /payment voided/);
  },

  async '2031-01-06'() {
    const job = await offer('L', '2031-01-09', '50');
    assert.match(await text`workers revoke ${'cleaner l'}`, new RegExp(`still holds[^]*${job.id}`));
    assert.deepEqual(await causes(), ['worker_revoked']);
    await assert.rejects(offer('L', '2031-01-10', '50'), /"cleaner L": She no longer works/);
    await text`jobs reassign ${short(job)} --worker ${'cleaner k'}`;
  },
};

test('two weeks by commands alone end in invoices that equal the ledger', async () => {
  await text`properties add --name ${'Casa da Praia'} --address ${'Rua 1'}`;
  for (const letter of LETTERS) {
    const email = `${letter}@test.example`;
    const { inviteUrl } =
      await json`workers add --email ${email} --name ${`Test Cleaner ${letter}`}`;
    await submitPage(server.transport, inviteUrl, { password: PASSWORD });
    const { token } = await signIn(server.transport, email, PASSWORD);
    crew[letter] = workerCaller(server.transport, token, company.id);
  }

  for (const [number, day] of DAYS.entries()) {
    setClock(day, '07:00');
    // Each cleaner works every third morning.
    for (const [at, letter] of LETTERS.entries()) {
      if ((at + number) % 3 !== 0) continue;
      const cents = 8000 + 137 * at + 11 * number;
      const job =
        await json`jobs assign --worker ${`cleaner ${letter}`} --property praia --start 9h --end 12h --pay ${typed(cents)}`;
      await work(letter, job);
      earn(letter, day, cents);
    }
    await MISTAKES[day]?.(day);
    assert.deepEqual(await causes(), [], day);
  }

  for (const invoice of await json`invoices list --status issued`)
    await text`invoices pay ${short(invoice)} ${typed(invoice.totalCents)} --on yesterday`;
  const partly = await invoiceOf('B', 'partially_paid');
  await text`invoices pay ${short(partly)} ${typed(partly.totalCents - 100)}`;

  const summary = (invoices) =>
    invoices
      .map((it) => [
        it.periodStart.slice(0, 7),
        it.periodEnd.slice(0, 7),
        it.status,
        it.totalCents,
        it.paidCents,
      ])
      .sort();
  for (const letter of LETTERS) {
    const [december, january] = [owed(letter, '2030-12'), owed(letter, '2031-01')];
    const expected = [
      ['2030-12', '2030-12', 'paid', december, december],
      ['2031-01', '2031-01', 'draft', january, 0],
    ];
    assert.deepEqual(
      summary(await json`invoices list --worker ${`cleaner ${letter}`}`),
      expected,
      letter,
    );
    if (letter !== 'L') assert.deepEqual(summary(await crew[letter].get('/invoices')), expected);
  }
});
