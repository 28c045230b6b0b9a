import { editOf, form, id, instant, oneOf, required, wholeNumber } from '../../../rules/fields.js';
import { JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields, rangeFields, withinDays } from '../../http/lists.js';
import { found } from '../../http/refusal.js';
import * as shape from '../../http/shapes.js';
import { workerName } from '../memberships/queries.js';
import { photosToCome } from '../photos/named.js';
import { blockWarnings } from '../unavailability/queries.js';
import { cancelJob, changeJob, offerJob } from './offers.js';
import { historyOf, inScheduleOrder, jobShape, jobsOf } from './queries.js';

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
});
const offerShape = shape.extended(officeJobShape, {
  warnings: shape.list(shape.record({ code: shape.string, message: shape.string })),
});

const historyShape = shape.record({
  at: shape.instant,
  arrivedAt: shape.instant,
  status: shape.choice([...JOB_STATUSES, 'release_requested']),
  outcome: shape.string,
  userId: shape.maybe(shape.string),
  declineReason: shape.maybe(shape.string),
});

const officeJobs = ({ db, companyId }) =>
  jobsOf(db, companyId).select([
    workerName('jobs', 'assigneeId').as('assigneeName'),
    photosToCome('jobs', 'job'),
  ]);

const officeJob = async (context, jobId) =>
  found(await officeJobs(context).where('jobs.id', '=', jobId).executeTakeFirst());

async function offered(context, jobId) {
  const job = await officeJob(context, jobId);
  return { ...job, warnings: await blockWarnings(context, job) };
}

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
    summary: 'Change a job’s terms; anything but a raise offers it again',
    body: editOf(termFields),
    reply: offerShape,
    async handle(context) {
      await changeJob(context, context.params.id, context.body);
      return offered(context, context.params.id);
    },
  },
  {
    method: 'POST',
    path: '/office/jobs/:id/cancel',
    summary: 'Cancel a job that is not completed',
    reply: officeJobShape,
    async handle(context) {
      await cancelJob(context, context.params.id);
      return officeJob(context, context.params.id);
    },
  },
  {
    method: 'GET',
    path: '/office/jobs',
    summary: 'List jobs in schedule order',
    query: form({ status: oneOf(JOB_STATUSES), assigneeId: id(), ...rangeFields, ...pageFields }),
    reply: shape.list(officeJobShape),
    handle({ query, ...context }) {
      const { status, assigneeId } = query;
      const jobs = whereGiven(officeJobs(context), { status, assigneeId });
      return paged(inScheduleOrder(withinDays(jobs, 'jobs.day', query)), query);
    },
  },
  {
    method: 'GET',
    path: '/office/jobs/:id',
    summary: 'A job with every step that was applied or refused',
    reply: shape.extended(officeJobShape, { history: shape.list(historyShape) }),
    handle: async (context) => ({
      ...(await officeJob(context, context.params.id)),
      history: await historyOf(context.db, context.params.id),
    }),
  },
];
