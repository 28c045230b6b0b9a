// Stories for the simulation's checks that its 200 runs in `npm test` are too few to draw.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { play } from '../../simulation/play.js';
import { openServer } from '../../simulation/server.js';

const STORIES = {
  'the copy of an Accept goes, though the app was killed just after it stored the new offer': [
    { move: 'calm', phone: 0 },
    { move: 'killAtWrite', phone: 2, writes: 1, before: false },
    { move: 'reoffer', pick: 0 },
    { move: 'revokeOrInvite', office: 1, worker: 1 },
    { move: 'signal', phone: 0, online: false },
    { move: 'unblock', phone: 0, pick: 0 },
    { move: 'report', phone: 0, pick: 0, text: 'First words', kind: 'ticket' },
  ],
  'a slow reply does not undo a Start that arrived before its job was fetched': [
    { move: 'tap', phone: 0, pick: 0, answer: 'yes' },
    { move: 'calm', phone: 0 },
    { move: 'daysPass', days: 4 },
    { move: 'expireSession', worker: 0 },
    { move: 'tap', phone: 0, pick: 0, answer: 'yes' },
    { move: 'wait', ms: 4100 },
    { move: 'signal', phone: 0, online: false },
    { move: 'markDone', phone: 0, pick: 0 },
    { move: 'signal', phone: 0, online: true },
    { move: 'slowFeed', phone: 0 },
    { move: 'wait', ms: 21_000 },
  ],
  'an answer to a card that a restore has not replaced yet is not blamed on the office': [
    { move: 'backUpOrRestore' },
    { move: 'editHouse', pick: 0, field: 'address' },
    { move: 'backUpOrRestore' },
    { move: 'wait', ms: 45 },
    { move: 'signal', phone: 0, online: false },
    { move: 'report', phone: 0, pick: 0, text: 'First words', kind: 'ticket' },
    { move: 'tap', phone: 0, pick: 0, answer: 'yes' },
    { move: 'undo', phone: 0, pick: 0 },
    { move: 'signal', phone: 0, online: true },
    { move: 'tap', phone: 1, pick: 0, answer: 'yes' },
  ],
  'nor is an answer that is sent again after a restore and a kill': [
    { move: 'backUpOrRestore' },
    { move: 'cancel', pick: 0 },
    { move: 'backUpOrRestore' },
    { move: 'calm', phone: 0 },
    { move: 'reassign', pick: 3, andBack: true },
    { move: 'tap', phone: 0, pick: 0, answer: 'yes' },
    { move: 'report', phone: 0, pick: 0, text: 'Other words', kind: 'incident' },
    { move: 'tap', phone: 0, pick: 1, answer: 'yes' },
    { move: 'tap', phone: 0, pick: 2, answer: 'yes' },
    { move: 'signal', phone: 0, online: true },
    { move: 'wait', ms: 8000 },
    { move: 'killAtWrite', phone: 0, writes: 7, before: false },
    { move: 'reassign', pick: 0, andBack: true },
    { move: 'backUpOrRestore' },
    { move: 'wait', ms: 200 },
  ],
};

for (const [name, story] of Object.entries(STORIES)) {
  test(name, async (t) => {
    const server = await openServer();
    t.after(server.close);
    assert.deepEqual((await play(server, story)).broken, []);
  });
}
