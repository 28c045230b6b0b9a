import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDay, readEnd, readMoment, readStart } from '../cli/office/times.js';
import { AMERICAN, BRAZILIAN } from './support/typedPhrases.js';

// A Wednesday, at 22:30 in São Paulo: in UTC it is Thursday already.
const now = '2027-01-07T01:30:00.000Z';
const saoPaulo = { now, timeZone: 'America/Sao_Paulo' };
const newYork = { now, timeZone: 'America/New_York' };
const brazilian = { ...saoPaulo, locale: 'pt-BR' };
const at = (time) => new Date(time).toISOString();

test('every spelling with one meaning is read in the company’s time', () => {
  const spellings = {
    '2027-01-25T14:00-03:00': [
      '25/01/2027 14h',
      '2027-01-25 14h',
      ' 2027-01-25  14H00 ',
      '2027-01-25T14:00',
      '01/25/2027 2pm',
      '25.01.2027 14:00',
      '25/01 14h',
      '25/01/2027 às 14h',
      '25 de janeiro de 2027 as 14h',
      'Jan 25 2 PM',
      '2027-01-25T17:00:00Z',
      '2027-01-25T18:00+01:00',
    ],
    '2027-01-25T09:30-03:00': ['2027-01-25 9:30', '2027-01-25 9h30', '25 jan 9:30am'],
    '2027-03-03T09:00-03:00': ['03/03/2027 9h'],
    '2027-01-06T14:00-03:00': ['2pm', '14h', 'today 14:00', 'hoje 14h'],
    '2027-01-07T09:00-03:00': ['tomorrow 9am', 'amanhã às 9h', 'amanha 9:00'],
    '2027-01-08T09:00-03:00': ['friday 9am', 'sexta 9h'],
    '2027-01-11T12:00-03:00': ['monday noon'],
    '2027-01-07T00:30-03:00': ['in 2 hours'],
  };
  for (const [meant, forms] of Object.entries(spellings)) {
    for (const typed of forms) assert.equal(readStart(typed, saoPaulo), at(meant), typed);
  }
});

test('Brazilian days and hours are read as meant', () => {
  const job = at('2027-01-20T09:00-03:00');
  const spellings = {
    '2027-01-20T14:00': ['14h', '14hs', '14 horas', '14:00h', '2 da tarde', '2 horas da tarde'],
    '2027-01-20T14:30': ['14.30'],
    '2027-01-20T12:00': ['meio-dia'],
    '2027-01-04T09:00': ['04/01/2027'],
    '2027-01-08T09:00': ['08/01', '08/01/2027', 'sexta', 'depois de amanhã', 'sexta 08/01'],
    '2027-01-09T09:00': ['sáb'],
    '2027-01-13T09:00': ['quarta'],
    '2027-01-15T09:00': ['sexta dia 15'],
    '2027-01-25T09:00': ['dia 25'],
    '2027-02-05T09:00': ['dia 5'],
    '2027-01-01T09:00': ['last friday', 'sexta passada'],
    '2026-07-25T09:00': ['25 jul 2026'],
  };
  for (const [meant, forms] of Object.entries(spellings)) {
    for (const typed of forms)
      assert.equal(readStart(typed, brazilian, job), at(`${meant}-03:00`), typed);
  }
});

test('a date in figures is in the order of the company’s country', () => {
  const days = { 'pt-BR': '01-08', 'en-GB': '01-08', 'en-US': '08-01', 'pt-US': '08-01' };
  for (const [locale, day] of Object.entries(days))
    assert.equal(readDay('08/01/2027', { ...saoPaulo, locale }), `2027-${day}`, locale);
  assert.throws(() => readDay('01/25/2027', brazilian), /writes the day first/);
});

test('what has two meanings, or none, is refused with the cause', () => {
  const refusals = [
    ['06/01/2027 14h', /could mean 2027-01-06 or 2027-06-01.*company edit --locale/],
    ['tomorrow at 2', /could mean 02:00 or 14:00/],
    ['amanhã às 2 horas', /could mean 02:00 or 14:00/],
    ['next friday 9am', /this week or the next/],
    ['sexta meia-noite', /begin a day or end it/],
    ['sexta-feira 13 9h', /2027-01-13 is a Wednesday, not a Friday/],
    ['monday 21 9am', /2027-01-21 is a Thursday, not a Monday/],
    ['sexta 25/01 9h', /2027-01-25 is a Monday, not a Friday/],
    ['25 jul 9h', /2026-07-25, over a month ago/],
    ['2027-02-30 10:00', /no 2027-02-30/],
    ['2027-07-01 14:00 EST', /"est" was not understood/],
    ['soon 14:00', /"soon" was not understood/],
    ['tomorrow morning', /"morning" was not understood/],
    ['2027-13-01 9h', /was not understood/],
    ['dia 32 9h', /"32" was not understood/],
    [`14:00${' '.repeat(200)}x`, /at most 100 characters/],
    ...['tomorrow', '2027-01-25 25:00', '2027-01-25 9:00-11:00', '25 jan 14', '10.02', '9', ''].map(
      (typed) => [typed, /in America\/Sao_Paulo, such as "2027-01-07 14:00"/],
    ),
  ];
  for (const [typed, message] of refusals)
    assert.throws(() => readStart(typed, saoPaulo), message, typed);
});

test('everyday phrases are read rightly or refused, never misread', (t) => {
  const counts = { read: 0, refused: 0, meaningless: 0 };
  for (const [locale, phrases] of Object.entries({ 'pt-BR': BRAZILIAN, 'en-US': AMERICAN })) {
    const calendar = { now: at('2027-01-06T10:00Z'), timeZone: 'UTC', locale };
    const read = (typed) => readStart(typed, calendar, at('2027-01-20T07:45Z'));
    const { nothing, ...meanings } = phrases;
    for (const typed of nothing) assert.throws(() => read(typed), typed);
    counts.meaningless += nothing.length;
    for (const [meant, forms] of Object.entries(meanings)) {
      for (const typed of forms) {
        try {
          assert.equal(read(typed), at(`${meant}Z`), typed);
          counts.read += 1;
        } catch (error) {
          assert.match(error.message, /not understood|this week or the next/);
          counts.refused += 1;
        }
      }
    }
  }
  t.diagnostic(JSON.stringify(counts));
  assert.ok(counts.refused <= 9);
});

test('the hours around a change of the clocks name their cause', () => {
  assert.throws(
    () => readStart('2027-11-07 01:30', newYork),
    /happens twice .* 2027-11-07T01:30-04:00 .* 2027-11-07T01:30-05:00/,
  );
  assert.equal(readStart('2027-11-07T01:30-05:00', newYork), at('2027-11-07T06:30Z'));
  assert.throws(() => readStart('2027-03-14 02:30', newYork), /clocks go forward/);
  assert.equal(readStart('2027-07-01 14:00', newYork), at('2027-07-01T18:00Z'));
  assert.throws(() => readEnd('1:30', newYork, at('2027-11-06T22:00-04:00')), /happens twice/);
  assert.throws(() => readEnd('2:30', newYork, at('2027-03-14T00:30-05:00')), /go forward/);
  assert.equal(readEnd('1:30', newYork, at('2027-11-07T01:45-04:00')), at('2027-11-07T06:30Z'));
});

test('half a time takes its other half from the job', () => {
  const start = at('2027-01-25T22:00-03:00');
  assert.equal(readEnd('23:30', saoPaulo, start), at('2027-01-25T23:30-03:00'));
  assert.equal(readEnd('2h', saoPaulo, start), at('2027-01-26T02:00-03:00'));
  assert.equal(readEnd('meia-noite', saoPaulo, start), at('2027-01-26T00:00-03:00'));
  assert.equal(readEnd('terça 6h', saoPaulo, start), at('2027-01-26T06:00-03:00'));
  assert.equal(readStart('9h', saoPaulo, start), at('2027-01-25T09:00-03:00'));
  assert.equal(readStart('27/01', saoPaulo, start), at('2027-01-27T22:00-03:00'));
});

test('days, and when something was paid', () => {
  for (const typed of ['2026-12-31', '31/12', '31/12/2026', 'Dec 31'])
    assert.equal(readDay(typed, saoPaulo), '2026-12-31', typed);
  assert.throws(() => readDay('06/01/2027', saoPaulo), /could mean/);
  assert.throws(() => readDay('31/12 14h', saoPaulo), /no time, such as 2027-01-06/);
  assert.equal(readMoment('today', saoPaulo), now);
  assert.equal(readMoment('ontem', saoPaulo), at('2027-01-05T12:00-03:00'));
});
