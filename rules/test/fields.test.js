import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fields from '../fields.js';
import { cleanText } from '../text.js';

const { check, decimal, email, flag, form, id, listOf, oneOf, required, text, uuid } = fields;

function judged(rule, it) {
  const { value, problems } = check(form({ it: rule }), { it });
  return problems ? problems.map(({ code }) => code).join() : value.it;
}

// Out of their canonical order, so that normalising has to move every one.
const accents = (count) => `a${'\u0301'.repeat(count / 2)}${'\u0316'.repeat(count / 2)}`;

test('a pasted tab, or any control that separates, keeps two words apart', () => {
  for (const control of '\t\v\f\x1c\x1d\x1e\x1f\x85')
    assert.equal(cleanText(`${control}sick${control}child${control}`), 'sick child');
  assert.equal(judged(required(text({ max: 9 })), '\t\x85'), 'field_required');
});

test('text that is far too long is refused without being normalised', (t) => {
  const normalize = t.mock.method(String.prototype, 'normalize');
  for (const typed of [accents(20_000), 'e\u0301'.repeat(20_000)]) {
    assert.equal(judged(text({ max: 1000 }), typed), 'field_too_long');
    assert.equal(judged(listOf(text({ max: 60 }), 5), [typed]), 'field_too_long');
    assert.equal(judged(email(), `${typed}@test.example`), 'email_invalid');
  }
  assert.equal(normalize.mock.callCount(), 0);
});

test('a pile of accents within the limit is kept as typed, since sorting it is quadratic', () => {
  assert.equal(judged(text({ max: 1000 }), accents(998)), accents(998));
  assert.equal(cleanText(accents(30)), accents(30).normalize('NFC'));
});

test('text at its limit is taken however its accents were typed', () => {
  const typed = ` ${'ᾂ'.repeat(300).normalize('NFD')}\r\n`;
  assert.equal(judged(text({ max: 300 }), typed), 'ᾂ'.repeat(300));
});

test('no field takes a value of another type, and each names one broken rule', () => {
  const odd = [{ toString: 1 }, [['x']], {}];
  const refused = [
    [id(), ['', 'a b', 7, true]],
    [uuid(), ['', 7]],
    [flag(), ['true', 1]],
    [decimal(-90, 90), ['1', 91, -91, true]],
    [oneOf(['en', 'pt']), ['', 'de', 7]],
    [text({ max: 9 }), [7, true]],
    [listOf(id(), 2), ['a', [7], [{ toString: 1 }]]],
  ];
  for (const [rule, values] of refused) {
    for (const value of [...values, ...odd])
      assert.equal(judged(required(rule), value), 'field_invalid', JSON.stringify(value));
    assert.deepEqual([judged(rule, null), judged(required(rule), null)], [null, 'field_required']);
  }
  assert.equal(judged(listOf(id(), 2), [7, 7, 7]), 'field_too_many');
});

test('what people type is read into one spelling', () => {
  assert.equal(judged(oneOf(['en', 'pt']), ' PT '), 'pt');
  assert.equal(judged(email(), '\tJoa\u0303o@Mail.Test.Example '), 'joão@mail.test.example');
  assert.deepEqual(judged(listOf(text({ max: 9 }), 2), [' Sala ']), ['Sala']);
  for (const typed of ['a@b', 'a@.b', 'a@b.', 'a b@c.d', 'a@b@c.d'])
    assert.equal(judged(email(), typed), 'email_invalid');
});
