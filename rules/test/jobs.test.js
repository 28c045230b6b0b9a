import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { check } from '../fields.js';
import {
  declineForm,
  JOB_STATUSES,
  judgeRelease,
  judgeStep,
  lastDayOf,
  stepForm,
} from '../jobs.js';
import { cleanText } from '../text.js';

const REASONS = [
  [undefined, 'reason_required'],
  ['', 'reason_required'],
  ['     ', 'reason_required'],
  ['\u200b\u200b\u200b', 'reason_required'],
  ['\u0000\u0007\u001b', 'reason_required'],
  ['no', 'reason_too_short'],
  [' no ', 'reason_too_short'],
  ['👍👍', 'reason_too_short'],
  ['na\u0303', 'reason_too_short'],
  ['não', undefined],
  ['ill', undefined],
  ['a'.repeat(300), undefined],
  ['😀'.repeat(300), undefined],
  ['a'.repeat(301), 'reason_too_long'],
  [42, 'field_invalid'],
];

test('the form and the server judge each reason alike', () => {
  const step = { status: 'declined', updatedAt: '2030-01-01T00:00:00Z' };
  for (const [declineReason, code] of REASONS) {
    assert.equal(check(declineForm, { declineReason }).problems?.[0].code, code, declineReason);
    assert.equal(
      check(stepForm, { ...step, declineReason }).problems?.[0].code,
      code,
      declineReason,
    );
  }
});

test('only a Decline needs a reason, however its status is spelt', () => {
  const judged = (step) => check(stepForm, { updatedAt: '2030-01-01T00:00:00Z', ...step });
  assert.equal(judged({ status: ' Declined ' }).problems[0].code, 'reason_required');
  assert.equal(judged({ status: 'accepted', declineReason: 'no' }).value.declineReason, null);
  for (const status of [undefined, null, 7, ['declined']])
    assert.deepEqual(
      judged({ status }).problems.map(({ field }) => field),
      ['status'],
    );
});

test('a reason keeps its markup, line breaks and emoji, and loses what cannot be seen', () => {
  assert.equal(cleanText('<b>sick</b> & "tired"'), '<b>sick</b> & "tired"');
  assert.equal(cleanText('\ufeff na\u0303o\r\nposso\u0007 ❤️\u200b '), 'não\nposso ❤️');
});

test('cleaning text twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      assert.equal(cleanText(cleanText(typed)), cleanText(typed));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

const judge = (job, step, hasProof = true) =>
  judgeStep(
    { assigneeId: 'her', offerId: 'a', declineReason: 'ill', ...job },
    { offerId: 'a', declineReason: 'ill', ...step },
    { userId: 'her', hasProof },
  );

test('only four steps are legal', () => {
  const legal = JOB_STATUSES.flatMap((from) =>
    ['accepted', 'declined', 'in_progress', 'completed']
      .filter((to) => judge({ status: from }, { status: to }) === 'apply')
      .map((to) => `${from} > ${to}`),
  );
  assert.deepEqual(legal, [
    'pending > accepted',
    'pending > declined',
    'accepted > in_progress',
    'in_progress > completed',
  ]);
});

test('the first case that fits wins', () => {
  const stale = { status: 'accepted', offerId: 'old' };
  assert.equal(judge({ status: 'cancelled', assigneeId: 'other' }, stale), 'job_reassigned');
  assert.equal(judge({ status: 'cancelled' }, stale), 'job_cancelled');
  assert.equal(judge({ status: 'accepted' }, stale), 'job_changed');
  assert.equal(judge({ status: 'pending' }, { ...stale, offerId: undefined }), 'job_changed');
  assert.equal(judge({ status: 'accepted' }, { status: 'accepted' }), 'unchanged');
  assert.equal(judge({ status: 'declined' }, { status: 'declined' }), 'unchanged');
  const otherReason = { status: 'declined', declineReason: 'bus' };
  assert.equal(judge({ status: 'declined' }, otherReason), 'status_conflict');
  assert.equal(judge({ status: 'in_progress' }, { status: 'completed' }, false), 'photo_required');
});

test('a raise carries every step over but a Decline', () => {
  const raised = { status: 'pending', offerId: 'a_second' };
  for (const offerId of ['a', 'a_first']) {
    assert.equal(judge(raised, { status: 'accepted', offerId }), 'apply');
    assert.equal(judge(raised, { status: 'declined', offerId }), 'job_changed');
  }
  assert.equal(judge(raised, { status: 'declined', offerId: 'a_second' }), 'apply');
});

test('only an accepted job can be given back, on the terms that she saw', () => {
  const job = { assigneeId: 'her', status: 'accepted', offerId: 'a_raised' };
  const ask = (changed, request) =>
    judgeRelease(
      { ...job, ...changed },
      { offerId: 'a', reason: 'ill', ...request },
      { userId: 'her' },
    );
  assert.equal(ask(), 'apply');
  assert.equal(ask({ releaseReason: 'ill' }), 'unchanged');
  assert.equal(ask({}, { offerId: 'old' }), 'job_changed');
  assert.equal(ask({ status: 'cancelled' }), 'job_cancelled');
  assert.equal(ask({ assigneeId: 'other' }), 'job_reassigned');
  assert.equal(ask({ status: 'in_progress' }), 'status_conflict');
  assert.equal(ask({ releaseReason: 'ill' }, { reason: undefined }), 'apply');
  assert.equal(ask({ status: 'in_progress' }, { reason: undefined }), 'unchanged');
});

test('a job touches the company’s days up to its end, but not a day that only begins then', () => {
  const lastDay = (end) => lastDayOf({ end }, 'America/Sao_Paulo');
  assert.equal(lastDay('2030-01-02T03:00:00.000Z'), '2030-01-01');
  assert.equal(lastDay('2030-01-02T03:01:00.000Z'), '2030-01-02');
});
