import { sql } from 'kysely';
import { editOf, form, id, instant, oneOf, required, wholeNumber } from '../../../rules/fields.js';
import { JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields, rangeFields, withinDays } from '../../http/lists.js';
import { found } from '../../http/refusal.js';
import * as shape from '../../http/shapes.js';
import { noticeReceived, offerReceived } from '../../sync/positions.js';
import { workerName } from '../memberships/queries.js';
import { photosToCome } from '../photos/named.js';
import { historyOf, historyShape } from './history.js';
import { cancelJob, changeJob, completeJob, offerJob, reofferJob } from './offers.js';
import { inScheduleOrder, jobShape, jobsOf } from './queries.js';
import { warningsFor } from './warnings.js';

const termFields = {
  propertyId: required(id()),
  assigneeId: required(id()),
  type: required(oneOf(JOB_TYPES)),
  start: required(instant()),
  end: required(instant()),
  payCents: wholeNumber(0, 100_000_000),
};

const officeJobShape = shape.extended(jobShape, {
  assigneeName: shape.string,
  photosToCome: shape.integer,
  offerDelivered: shape.boolean,
});
const offerShape = shape.extended(officeJobShape, {
  warnings: shape.list(shape.record({ code: shape.string, message: shape.string })),
});

const noticeStateShape = shape.record({
  userId: shape.string,
  workerName: shape.string,
  kind: shape.string,
  updatedAt: shape.instant,
  delivered: shape.boolean,
  seenAt: shape.maybe(shape.instant),
});

const noticesAbout = ({ db }, jobId) =>
  db
    .selectFrom('notices')
    .selectAll()
    .select([workerName('notices', 'userId').as('workerName'), noticeReceived.as('delivered')])
    .where('jobId', '=', jobId)
    .orderBy('updatedAt')
    .execute();

// A job that she has answered has plainly reached her.
const offerDelivered = sql`case when jobs.status in ('pending', 'cancelled') then ${offerReceived} else 1 end`;

const officeJobs = ({ db, companyId }) =>
  jobsOf(db, companyId).select([
    workerName('jobs', 'assigneeId').as('assigneeName'),
    photosToCome('jobs', 'job'),
    offerDelivered.as('offerDelivered'),
  ]);

const officeJob = async (context, jobId) =>
  found(await officeJobs(context).where('jobs.id', '=', jobId).executeTakeFirst());

async function offered(context, jobId) {
  const job = await officeJob(context, jobId);
  return { ...job, warnings: await warningsFor(context, job) };
}

const acting = (verb, summary, act) => ({
  method: 'POST',
  path: `/office/jobs/:id/${verb}`,
  summary,
  reply: officeJobShape,
  async handle(context) {
    await act(context, context.params.id);
    return officeJob(context, context.params.id);
  },
});

export const office = [
  {
    method: 'POST',
    path: '/office/jobs',
    summary: 'Assign a job',
    body: form(termFields),
    status: 201,
    reply: offerShape,
    handle: async (context) => offered(context, await offerJob(context, context.body)),
  },
  {
    method: 'PATCH',
    path: '/office/jobs/:id',
    summary:
      'Change a job’s terms; anything but a raise offers it again. A completed job’s pay can be corrected',
    body: editOf(termFields),
    reply: offerShape,
    async handle(context) {
      await changeJob(context, context.params.id, context.body);
      return offered(context, context.params.id);
    },
  },
  acting(
    'reoffer',
    'Offer a declined, accepted or started job again, on the same terms',
    reofferJob,
  ),
  acting('complete', 'Complete a job in progress that has a proof photo', completeJob),
  acting('cancel', 'Cancel a job that is not completed', cancelJob),
  {
    method: 'GET',
    path: '/office/jobs',
    summary: 'List jobs in schedule order',
    query: form({
      status: oneOf(JOB_STATUSES),
      assigneeId: id(),
      propertyId: id(),
      ...rangeFields,
      ...pageFields,
    }),
    reply: shape.list(officeJobShape),
    handle({ query, ...context }) {
      const { status, assigneeId, propertyId } = query;
      const jobs = whereGiven(officeJobs(context), { status, assigneeId, propertyId });
      return paged(inScheduleOrder(withinDays(jobs, 'jobs.day', query)), query);
    },
  },
  {
    method: 'GET',
    path: '/office/jobs/:id',
    summary: 'A job with every step that was applied or refused, and its workers’ notices',
    reply: shape.extended(officeJobShape, {
      history: historyShape,
      notices: shape.list(noticeStateShape),
    }),
    handle: async (context) => ({
      ...(await officeJob(context, context.params.id)),
      history: await historyOf(context, context.params.id),
      notices: await noticesAbout(context, context.params.id),
    }),
  },
];
