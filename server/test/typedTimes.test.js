import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDay, readEnd, readMoment, readStart } from '../cli/office/times.js';

// A Wednesday, at 22:30 in São Paulo: in UTC it is Thursday already.
const now = '2027-01-07T01:30:00.000Z';
const saoPaulo = { now, timeZone: 'America/Sao_Paulo' };
const newYork = { now, timeZone: 'America/New_York' };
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

test('what has two meanings, or none, is refused with a local example', () => {
  const refusals = [
    ['06/01/2027 14h', /could mean 2027-01-06 or 2027-06-01/],
    ['tomorrow at 2', /could mean 02:00 or 14:00/],
    ['next friday 9am', /this week or the next/],
    ['2027-07-01 14:00 EST', /Leave the zone out/],
    ...['tomorrow', '2027-02-30 10:00', '2027-01-25 25:00', '2027-01-25 9:00-11:00', '9', '']
      .concat('soon 14:00', 'tomorrow morning', `14:00${' '.repeat(200)}x`)
      .map((typed) => [typed, /in America\/Sao_Paulo, such as "2027-01-07 14:00"/]),
  ];
  for (const [typed, message] of refusals)
    assert.throws(() => readStart(typed, saoPaulo), message, typed);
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
  assert.equal(readStart('9h', saoPaulo, start), at('2027-01-25T09:00-03:00'));
  assert.equal(readStart('27/01', saoPaulo, start), at('2027-01-27T22:00-03:00'));
});

test('days, and when something was paid', () => {
  for (const typed of ['2026-12-31', '31/12', '31/12/2026', 'Dec 31'])
    assert.equal(readDay(typed, saoPaulo), '2026-12-31', typed);
  assert.throws(() => readDay('06/01/2027', saoPaulo), /could mean/);
  assert.throws(() => readDay('december', saoPaulo), /such as 2027-01-06/);
  assert.equal(readMoment('today', saoPaulo), now);
  assert.equal(readMoment('ontem', saoPaulo), at('2027-01-05T12:00-03:00'));
});
