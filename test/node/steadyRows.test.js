import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentRows, withNewRows } from '../../src/helpers/steadyRows.js';

/** What is drawn after the list has been each of these in turn. A letter is a row, and a gone one is in brackets. */
function drawn(...versions) {
  const lists = versions.map((letters) => [...letters].map((key) => ({ key })));
  const rows = currentRows(lists.reduce(withNewRows), lists.at(-1));
  return rows.map(({ key, isGone }) => (isGone ? `(${key})` : key)).join(' ');
}

test('a row keeps its place when it leaves, comes back or sorts elsewhere', () => {
  assert.equal(drawn('abc', 'bc'), '(a) b c');
  assert.equal(drawn('abc', 'bc', 'cba'), 'a b c');
});

test('a new row goes last, under one heading if it belongs earlier', () => {
  assert.equal(drawn('', 'ab', 'abc'), 'a b c');
  assert.equal(drawn('bd', 'bcd', 'abcd'), 'b d arrivals c a');
  assert.equal(drawn('b', 'abc'), 'b arrivals a c');
});
