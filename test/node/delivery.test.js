import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliveryOf } from '../../src/stores/selectors/delivery.js';

const step = (status, seq) => ({
  slot: String(seq),
  seq,
  kind: 'step',
  companyId: 'company',
  handedOver: 1,
  payload: { jobId: 'job', status, updatedAt: '1' },
});

/** What the card says when the office has the job as `confirmed` and her waiting steps make it `shown`. */
function lineOf({ confirmed, shown, waiting }) {
  const job = { id: 'job', companyId: 'company', offeredAt: '1', updatedAt: '2' };
  const jobs = { confirmed: new Map([[job.id, { ...job, status: confirmed }]]) };
  const lists = { company: { jobs, catalog: { byId: new Map() } } };
  const { action, state } = deliveryOf(
    { ...job, status: shown },
    { items: waiting.map(step), lists },
  );
  return `${action} ${state}`;
}

test('a card says Sent only when the office has the status that it shows', () => {
  const waiting = ['in_progress', 'accepted'];
  assert.equal(
    lineOf({ confirmed: 'accepted', shown: 'in_progress', waiting }),
    'in_progress unconfirmed',
  );
});

test('steps whose replies were lost are Sent once the office’s copy shows the last', () => {
  const waiting = ['accepted', 'in_progress'];
  assert.equal(
    lineOf({ confirmed: 'in_progress', shown: 'in_progress', waiting }),
    'in_progress sent',
  );
});
