// A company's times and days come from the server's offsets, whatever rules the phone has.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { tzOffset } from '@date-fns/tz';
import { companyDayOf, offsetAt } from '../../rules/offsets.js';
import { utcOffsetsOf } from '../../server/resources/memberships/offsets.js';
import { HOUR } from '../../server/test/support/company.js';
import { openServer } from '../../simulation/server.js';
import { createStage } from '../../simulation/stage.js';
import { createFormat } from '../../src/helpers/format.js';

const server = await openServer();
after(server.close);

async function phoneOfCompanyIn(timeZone, now = '2030-01-30T12:00:00Z') {
  const stage = createStage(server);
  stage.timeline.skip(Date.parse(now) - stage.timeline.now());
  const worker = await (await stage.addCompany('Test Company', timeZone)).hire();
  const phone = await stage.addPhone();
  await stage.signIn(phone, worker);
  await stage.timeline.advance(1000);
  return { stage, worker, membership: () => phone.services().snapshot().memberships[0] };
}

/** São Paulo still has its summer time, and no other zone but UTC is known. */
function useOldRules(t) {
  const { DateTimeFormat } = Intl;
  const zones = { UTC: 'UTC', 'America/Sao_Paulo': 'Etc/GMT+2' };
  t.mock.method(Intl, 'DateTimeFormat', function (locale, options) {
    return new DateTimeFormat(locale, { ...options, timeZone: zones[options.timeZone] ?? '?' });
  });
}

const moveTo2030 = (t) => t.mock.method(Date, 'now', () => Date.parse('2030-01-01T12:00:00Z'));

const spanOf = (company, start, end) =>
  createFormat('pt', company).dayAndSpan({ start, end }).replace(/\s/g, ' ');

test('a phone with Brazil’s old summer time shows São Paulo’s real time and day', async (t) => {
  const company = (await phoneOfCompanyIn('America/Sao_Paulo')).membership();
  useOldRules(t);
  moveTo2030(t);
  process.env.TZ = 'Etc/GMT+2';
  assert.equal(
    spanOf(company, '2030-01-31T02:15:00Z', '2030-01-31T02:45:00Z'),
    'Qua., 30 de jan., 23:15 – 23:45 GMT-3',
  );
  assert.equal(companyDayOf('2030-01-31T02:15:00Z', company), '2030-01-30');
});

test('a zone that the phone does not know is right across a change of its clocks', async (t) => {
  const company = (await phoneOfCompanyIn('America/Ciudad_Juarez')).membership();
  useOldRules(t);
  moveTo2030(t);
  const night = ['2030-03-10T08:59:00Z', '2030-03-10T09:00:00Z'];
  process.env.TZ = 'America/Denver';
  assert.equal(spanOf(company, ...night), 'Dom., 10 de mar., 1:59 – 3:00');
  process.env.TZ = 'America/Phoenix';
  assert.equal(spanOf(company, ...night), 'Dom., 10 de mar., 1:59 – 3:00 GMT-6');
  assert.deepEqual(
    ['2030-03-10T06:30:00Z', '2030-03-11T06:30:00Z'].map((it) => companyDayOf(it, company)),
    ['2030-03-09', '2030-03-11'],
  );
});

test('a day names its year when that is not this year on the company’s clock', (t) => {
  moveTo2030(t);
  process.env.TZ = 'Etc/GMT+3';
  const company = { utcOffsets: [{ from: null, minutes: -180 }] };
  assert.equal(
    spanOf(company, '2030-01-01T01:00:00Z', '2030-01-01T04:00:00Z'),
    'Seg., 31 de dez. de 2029, 22:00 – ter., 1 de jan., 1:00',
  );
  assert.equal(createFormat('en', company).longDay('2031-01-02'), 'Thursday, January 2, 2031');
});

test('a time names an offset of part of an hour, and one of none', () => {
  process.env.TZ = 'Asia/Tokyo';
  const endingOf = (minutes) =>
    createFormat('en', { utcOffsets: [{ from: null, minutes }] })
      .moment('2030-01-30T12:00:00Z')
      .split(' ')
      .at(-1);
  assert.deepEqual([345, -210, 0].map(endingOf), ['GMT+5:45', 'GMT-3:30', 'GMT']);
});

test('the offsets change at the very moment that the clocks do', () => {
  const now = '2030-01-30T12:00:00Z';
  for (const zone of ['America/St_Johns', 'Australia/Lord_Howe', 'Africa/Casablanca', 'UTC']) {
    const offsets = utcOffsetsOf(zone, now);
    const edges = offsets.slice(1).flatMap(({ from }) => [Date.parse(from) - 1, Date.parse(from)]);
    const weeks = Array.from({ length: 500 }, (_, at) => Date.parse(now) + (at - 250) * 168 * HOUR);
    for (const ms of [...edges, ...weeks])
      assert.equal(offsetAt(ms, offsets), tzOffset(zone, new Date(ms)), `${zone} ${ms}`);
  }
});

test('the phone gets a new year’s offsets within a day, with no change by the office', async () => {
  const { stage, worker, membership } = await phoneOfCompanyIn(
    'Europe/Lisbon',
    '2030-12-31T12:00:00Z',
  );
  const lastChange = () => membership().utcOffsets.at(-1).from;
  assert.equal(lastChange(), '2035-10-28T01:00:00.000Z');
  stage.timeline.skip(24 * HOUR);
  await stage.timeline.advance(120_000);
  assert.equal(lastChange(), '2036-10-26T01:00:00.000Z');
  assert.deepEqual([membership()], await worker.get('/me/memberships'));
});
