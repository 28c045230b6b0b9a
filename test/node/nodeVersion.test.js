import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import semver from 'semver';

const read = (file) => readFileSync(file, 'utf8');

test('every package supports the oldest Node that the README promises', () => {
  const oldest = semver.minVersion(JSON.parse(read('package.json')).engines.node).version;
  assert.ok(read('README.md').includes(`Node ${oldest} or later`));
  const unsupported = Object.entries(JSON.parse(read('package-lock.json')).packages)
    .filter(([, { engines, optional }]) => !optional && engines?.node)
    .filter(([, { engines }]) => !semver.satisfies(oldest, engines.node));
  assert.deepEqual(
    unsupported.map(([name]) => name),
    [],
  );
});
