import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readAmount } from '../money.js';

const read = (typed) => readAmount(typed, 'BRL');

test('amounts are read as people type them', () => {
  const amounts = {
    25: 2500,
    '25,5': 2550,
    '25.50': 2550,
    '25,50': 2550,
    'R$ 25,50': 2550,
    ' r$25 ': 2500,
    '25,50 €': 2550,
    'brl 19.99': 1999,
    ',50': 50,
    '1.000,00': 100000,
    '1,000.00': 100000,
    '1\u00a0000,00': 100000,
  };
  for (const [typed, cents] of Object.entries(amounts))
    assert.deepEqual(read(typed), { cents }, typed);
});

test('an amount that could mean two things, or nothing, is never guessed', () => {
  for (const typed of ['1.000', '1,000', 'R$ 25,500'])
    assert.equal(read(typed).code, 'amount_ambiguous');
  for (const typed of [
    '',
    ',',
    'R$',
    '-5',
    '25k',
    '25 mil',
    '1e3',
    '2 5',
    '1.2.3',
    '0,005',
    '1,00,0',
  ]) {
    assert.equal(read(typed).code, 'amount_unreadable', typed);
  }
});

test('whatever either language prints reads back the same', () => {
  const formats = ['en', 'pt-BR'].map(
    (it) => new Intl.NumberFormat(it, { style: 'currency', currency: 'BRL' }),
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e9 }), fc.constantFrom(...formats), (cents, format) => {
      assert.deepEqual(read(format.format(cents / 100)), { cents });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
