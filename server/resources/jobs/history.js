// A job's history as the office reads it: who took each step, and what each change was.
import { JOB_STATUSES } from '../../../rules/jobs.js';
import { prepared } from '../../db/queries.js';
import { anything, choice, instant, list, maybe, record, string } from '../../http/shapes.js';
import { membershipOf } from '../memberships/queries.js';

const OTHER_STEPS = [
  'release_requested',
  'release_withdrawn',
  'release_refused',
  'repriced',
  'readdressed',
];

export const historyShape = list(
  record({
    at: instant,
    arrivedAt: instant,
    status: choice([...JOB_STATUSES, ...OTHER_STEPS]),
    outcome: string,
    userId: maybe(string),
    userName: maybe(string),
    reason: maybe(string),
    // The same text as `reason`, for clients that know only this name.
    declineReason: maybe(string),
    changes: list(
      record({ term: string, from: anything, to: anything, fromName: string, toName: string }),
    ),
  }),
);

const TERMS = ['assigneeId', 'propertyId', 'address', 'type', 'start', 'end', 'payCents'];

async function nameOf(context, term, job) {
  if (term === 'assigneeId') return (await membershipOf(context, job.assigneeId)).displayName;
  return term === 'propertyId' ? job.propertyName : undefined;
}

const insertStep = prepared((db, step) => db.insertInto('job_history').values(step));

/** `step` is `{jobId, status, outcome, at, userId?, reason?, changes?}`. The office has no `userId`. */
export const addHistory = ({ db, now }, { reason, ...step }) =>
  insertStep(db, { ...step, declineReason: reason, arrivedAt: now });

export async function addOfficeStep(context, step, before, after) {
  const changes = [];
  const isMoved = before.propertyId !== after.propertyId;
  for (const term of TERMS.filter((name) => before[name] !== after[name])) {
    if (term === 'address' && isMoved) continue;
    const fromName = await nameOf(context, term, before);
    const toName = await nameOf(context, term, after);
    changes.push({ term, from: before[term], to: after[term], fromName, toName });
  }
  const entry = { jobId: after.id, outcome: 'applied', at: context.now };
  await addHistory(context, { ...step, ...entry, changes: JSON.stringify(changes) });
}

export async function historyOf({ db, companyId }, jobId) {
  const steps = await db
    .selectFrom('job_history')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'job_history.userId').on('companyId', '=', companyId),
    )
    .selectAll('job_history')
    .select(['displayName as userName', 'declineReason as reason'])
    .where('jobId', '=', jobId)
    .orderBy('position')
    .execute();
  return steps.map((step) => ({ ...step, changes: JSON.parse(step.changes) ?? [] }));
}
