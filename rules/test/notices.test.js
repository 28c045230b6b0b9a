import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { JOB_STATUSES } from '../jobs.js';
import { describeNotice } from '../notices.js';

const KNOWN = {
  offerId: 'a',
  status: 'accepted',
  propertyId: 'house',
  propertyName: 'House',
  address: '1 Old Street',
  type: 'cleaning',
  start: 'Monday 9',
  end: 'Monday 11',
  payCents: 100,
};
const MOVED = { offerId: 'b', status: 'pending', start: 'Tuesday 14', end: 'Tuesday 16' };
const RAISED = { offerId: 'a_1', payCents: 200 };
const refusedWith = (code) => ({
  known: { status: 'pending' },
  refused: { step: 'accepted', code },
});

/** `job` and `known` are given by how they differ from the terms that she accepted. */
const describe = (job, { known, ...more } = {}) =>
  describeNotice({ known: { ...KNOWN, ...known }, job: job && { ...KNOWN, ...job }, ...more });
const linesOf = (notice) => notice?.lines.map(({ type, term }) => term ?? type).join(' ');

const CASES = {
  'nothing has changed': [{}, undefined],
  'a rename': [{ propertyName: 'New name' }, undefined],
  'no pay becomes zero': [{ payCents: 0 }, undefined, { known: { payCents: null } }],
  'she has completed it': [{ status: 'completed', completedBy: 'worker' }, undefined],
  'a move': [MOVED, 'changed time answerAgain'],
  'a cut': [{ offerId: 'b', status: 'pending', payCents: 50 }, 'changed pay answerAgain'],
  'the same terms again': [{ offerId: 'b', status: 'pending' }, 'reoffered answerAgain'],
  'a raise': [RAISED, 'raised pay stillYours'],
  'a raise while she asks to be released': [
    { ...RAISED, releaseReason: 'ill' },
    'raised pay releaseWaiting',
  ],
  'a raise that her Decline did not see': [
    { ...RAISED, status: 'pending' },
    'raised pay answerAgain refused',
    refusedWith('job_changed'),
  ],
  'a new address': [{ address: '2 New Street' }, 'addressChanged address stillYours'],
  'a cut after she completed it': [
    { status: 'completed', completedBy: 'worker', payCents: 50 },
    'payCorrected pay',
  ],
  'a cut after the office completed it': [
    { status: 'completed', completedBy: 'office', payCents: 50 },
    'completed pay',
  ],
  'a completed job offered again': [
    { offerId: 'b', status: 'pending' },
    'reopened answerAgain',
    { known: { status: 'completed' } },
  ],
  'a refused release': [{}, 'releaseRefused stillYours', { releaseRefusal: 'We need you' }],
  'a refused release, and then a cancel': [
    { status: 'cancelled' },
    'cancelled',
    { releaseRefusal: 'No' },
  ],
  'refused for a move, then cancelled': [
    { ...MOVED, status: 'cancelled' },
    'cancelled refused',
    refusedWith('job_changed'),
  ],
  'refused for a move, then reassigned': [null, 'reassigned refused', refusedWith('job_changed')],
  'refused as reassigned, then given back': [
    { offerId: 'b', status: 'pending' },
    'reoffered answerAgain refused',
    refusedWith('job_reassigned'),
  ],
  'refused, with her jobs not yet fetched': [
    undefined,
    'cancelled refused',
    refusedWith('job_cancelled'),
  ],
  'refused for her own mistake': [
    { status: 'pending' },
    'undelivered refused',
    refusedWith('reason_too_short'),
  ],
  'a job that the office does not know': [null, 'undelivered refused', refusedWith('not_found')],
  'a job that the office did not know, then gave her and cancelled': [
    { status: 'cancelled' },
    'cancelled refused',
    refusedWith('not_found'),
  ],
  'a restore that lost her Accept and a raise': [
    { status: 'pending', payCents: 50 },
    'restored status pay answerAgain',
    { isRestored: true },
  ],
  'a restore that lost the job': [null, 'restored missing', { isRestored: true }],
};

for (const [name, [job, lines, more]] of Object.entries(CASES))
  test(`${name}: ${lines ?? 'no notice'}`, () => assert.equal(linesOf(describe(job, more)), lines));

test('a job that is moved and then cancelled is named as she knew it', () => {
  assert.deepEqual(describe({ ...MOVED, propertyId: 'flat', status: 'cancelled' }).terms, KNOWN);
});

test('a conflict says which status the office has', () => {
  const { lines } = describe({ status: 'declined' }, refusedWith('status_conflict'));
  assert.equal(lines.at(-1).status, 'declined');
});

test('a change of pay on a job that she keeps is always shown, and is "raised" only if it rose', () => {
  const pay = fc.constantFrom(null, 0, 50, 100);
  const status = fc.constantFrom(...JOB_STATUSES.filter((it) => it !== 'cancelled'));
  const completedBy = fc.constantFrom('worker', 'office');
  const terms = (offerId) =>
    fc.record({ offerId: fc.constant(offerId), payCents: pay, status, completedBy });
  fc.assert(
    fc.property(terms('a'), terms('b'), (known, job) => {
      const notice = describe(job, { known });
      const rise = (job.payCents ?? 0) - (known.payCents ?? 0);
      assert.equal(Boolean(notice?.lines.some(({ term }) => term === 'pay')), rise !== 0);
      assert.ok(notice?.kind !== 'raised' || rise > 0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
