import { sql } from 'kysely';
import {
  editOf,
  form,
  id,
  instant,
  listOf,
  oneOf,
  required,
  text,
  wholeNumber,
} from '../../../rules/fields.js';
import { JOB_STATUSES, JOB_TYPES } from '../../../rules/jobs.js';
import { rangeFields } from '../../http/lists.js';
import { Refusal } from '../../http/refusal.js';
import * as shape from '../../http/shapes.js';
import { isOnPhone } from '../../sync/delivery.js';
import { companyRecord, forOffice, officeListRoute } from '../lists.js';
import { workerName } from '../memberships/queries.js';
import { noticesAbout, noticeStateShape } from '../notices/queries.js';
import { photosToCome } from '../proof/named.js';
import { historyOf, historyShape } from './history.js';
import {
  cancelJob,
  changeJob,
  completeJob,
  offerJob,
  refuseRelease,
  reofferJob,
} from './offers.js';
import { companyJob, JOBS } from './queries.js';
import { warningsFor } from './warnings.js';

const JOBS_AT_ONCE = 200;
const officeText = text({ min: 3, max: 300 });

const termFields = {
  propertyId: required(id()),
  assigneeId: required(id()),
  type: required(oneOf(JOB_TYPES)),
  start: required(instant()),
  end: required(instant()),
  payCents: wholeNumber(0, 100_000_000),
};

// A job that she has answered has plainly reached her.
const offerDelivered = sql`case when jobs.status in ('pending', 'cancelled') then ${isOnPhone('jobs', 'jobs.assigneeId')} else 1 end`;

const OFFICE_JOBS = forOffice(JOBS, {
  fields: {
    assigneeName: shape.string,
    completionReason: shape.maybe(shape.string),
    photosToCome: shape.integer,
    offerDelivered: shape.boolean,
  },
  columns: [
    workerName('jobs', 'assigneeId').as('assigneeName'),
    photosToCome('jobs', 'job'),
    offerDelivered.as('offerDelivered'),
  ],
});
const offerShape = shape.extended(OFFICE_JOBS.shape, {
  warnings: shape.list(shape.record({ code: shape.string, message: shape.string })),
});

const officeJob = (context, jobId) => companyRecord(context, OFFICE_JOBS, jobId);

async function offered(context, jobId) {
  const job = await officeJob(context, jobId);
  return { ...job, warnings: await warningsFor(context, job) };
}

/** Runs `act(context, job, body)` on one job, and gives what `show` makes of the result. */
async function actOn(context, jobId, { act, show = officeJob }, body) {
  const { db, companyId } = context;
  await act(context, await companyJob(db, { companyId, id: jobId }), body);
  return show(context, jobId);
}

const onOneJob = (verb, { act, ...route }) => ({
  method: 'POST',
  path: `/office/jobs/:id/${verb}`,
  reply: OFFICE_JOBS.shape,
  ...route,
  handle: (context) => actOn(context, context.params.id, { act }, context.body),
});

/** A refusal undoes them all, and names the job at fault. */
const onSeveralJobs = (verb, { fields, act, show, ...route }) => ({
  method: 'POST',
  path: `/office/jobs/${verb}`,
  body: form({ jobIds: required(listOf(id(), JOBS_AT_ONCE)), ...fields }),
  ...route,
  async handle(context) {
    const { jobIds, ...body } = context.body;
    const jobs = [];
    for (const jobId of new Set(jobIds)) {
      try {
        jobs.push(await actOn(context, jobId, { act, show }, body));
      } catch (error) {
        if (error instanceof Refusal) error.body.jobId = jobId;
        throw error;
      }
    }
    return jobs;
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
    handle: async (context) => offered(context, (await offerJob(context, context.body)).id),
  },
  {
    method: 'PATCH',
    path: '/office/jobs/:id',
    summary:
      'Change a job’s terms; anything but a raise offers it again. A completed job’s pay can be corrected',
    body: editOf(termFields),
    reply: offerShape,
    handle: (context) =>
      actOn(context, context.params.id, { act: changeJob, show: offered }, context.body),
  },
  onOneJob('reoffer', {
    summary: 'Offer a job again on the same terms, unless it is on an issued invoice',
    act: reofferJob,
  }),
  onOneJob('complete', {
    summary: 'Complete a job in progress that has a proof photo or, with a reason, any open job',
    body: form({ reason: officeText }),
    isBodyOptional: true,
    act: completeJob,
  }),
  onOneJob('cancel', { summary: 'Cancel a job that is not completed', act: cancelJob }),
  onOneJob('release-refusal', {
    summary: 'Refuse her request to be released; the job stays hers',
    body: form({ message: required(officeText) }),
    act: refuseRelease,
  }),
  onSeveralJobs('cancel', {
    summary: 'Cancel several jobs, all or none',
    reply: shape.list(OFFICE_JOBS.shape),
    act: cancelJob,
  }),
  onSeveralJobs('reassign', {
    summary: 'Offer several jobs to another worker, all or none',
    fields: { assigneeId: termFields.assigneeId },
    reply: shape.list(offerShape),
    act: changeJob,
    show: offered,
  }),
  officeListRoute(OFFICE_JOBS, {
    summary: 'List jobs in schedule order',
    query: { status: oneOf(JOB_STATUSES), assigneeId: id(), propertyId: id(), ...rangeFields },
    dayColumn: 'day',
  }),
  {
    method: 'GET',
    path: '/office/jobs/:id',
    summary: 'A job with every step that was applied or refused, and its workers’ notices',
    reply: shape.extended(OFFICE_JOBS.shape, {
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
