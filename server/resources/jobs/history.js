// A job's history as the office reads it: who took each step, and what each change was.
import { JOB_STATUSES } from '../../../rules/jobs.js';
import { anything, choice, instant, list, maybe, record, string } from '../../http/shapes.js';

export const historyShape = list(
  record({
    at: instant,
    arrivedAt: instant,
    status: choice([...JOB_STATUSES, 'release_requested', 'repriced']),
    outcome: string,
    userId: maybe(string),
    userName: maybe(string),
    declineReason: maybe(string),
    changes: list(
      record({ term: string, from: anything, to: anything, fromName: string, toName: string }),
    ),
  }),
);

const TERMS = ['assigneeId', 'propertyId', 'type', 'start', 'end', 'payCents'];

async function nameOf({ db, companyId }, term, job) {
  if (term === 'propertyId') return job.propertyName;
  if (term !== 'assigneeId') return undefined;
  const { displayName } = await db
    .selectFrom('memberships')
    .select('displayName')
    .where('userId', '=', job.assigneeId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return displayName;
}

export async function addOfficeStep(context, status, before, after) {
  const { db, now } = context;
  const changes = [];
  for (const term of TERMS.filter((name) => before[name] !== after[name])) {
    const [fromName, toName] = [
      await nameOf(context, term, before),
      await nameOf(context, term, after),
    ];
    changes.push({ term, from: before[term], to: after[term], fromName, toName });
  }
  const step = { jobId: after.id, status, outcome: 'applied', at: now, arrivedAt: now };
  await db
    .insertInto('job_history')
    .values({ ...step, changes: JSON.stringify(changes) })
    .execute();
}

export async function historyOf({ db, companyId }, jobId) {
  const steps = await db
    .selectFrom('job_history')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'job_history.userId').on('companyId', '=', companyId),
    )
    .selectAll('job_history')
    .select('displayName as userName')
    .where('jobId', '=', jobId)
    .orderBy('position')
    .execute();
  return steps.map((step) => ({ ...step, changes: JSON.parse(step.changes) ?? [] }));
}
