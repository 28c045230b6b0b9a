import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRetryingTask } from '../../src/services/tasks/retryingTask.js';

test('a task runs again by itself only if it returns a number', async () => {
  const delays = [];
  const clock = { setTimeout: (_, ms) => delays.push(ms), clearTimeout() {} };
  for (const result of [undefined, null, true, {}, 0, 500])
    await createRetryingTask(clock, () => result, assert.fail).run();
  assert.deepEqual(delays, [0, 500]);
});
