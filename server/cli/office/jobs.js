import { JOB_STATUSES } from '../../../rules/jobs.js';
import { later } from '../../time.js';
import { printTableBelow } from '../output.js';
import { pathOf } from './client.js';
import { byStatus, moneyIn, showDelivery, PROPERTY, timeIn, TO_COME, WORKER } from './listing.js';

const start = { '--start <time>': 'such as "2030-01-31 9:00" or "friday 14h", in company time' };
const end = { '--end <time>': 'the same way; a time alone is the next one after the start' };
const more = {
  '--type <type>': 'cleaning or maintenance',
  '--pay <amount>': 'such as 120.00 or 120,00',
};
const days = { '--from <day>': 'first day, such as 2030-01-31', '--to <day>': 'last day' };
const filters = { ...WORKER, ...PROPERTY, ...days };

/** The time alone, if the job ends on the day that it starts. */
function endOf(job, { showTime }) {
  const [start, end] = [job.start, job.end].map(showTime);
  const clockAt = end.lastIndexOf(' ') + 1;
  return start.startsWith(end.slice(0, clockAt)) ? end.slice(clockAt) : end;
}

export const jobColumns = (office) => ({
  Id: 'id',
  Start: timeIn(office, 'start'),
  End: (job) => endOf(job, office),
  Property: 'propertyName',
  Worker: 'assigneeName',
  Pay: moneyIn(office, 'payCents'),
  Status: 'status',
});

const messagesOf = (list) => list?.map(({ message }) => message).join('\n');
const WARNING = { Warning: ({ warnings }) => messagesOf(warnings) };

const fullColumns = (office) => ({
  ...jobColumns(office),
  End: timeIn(office, 'end'),
  Reason: 'declineReason',
  'Asks to be released': 'releaseReason',
  Type: 'type',
  Started: timeIn(office, 'startedAt'),
  Completed: timeIn(office, 'completedAt'),
  ...TO_COME,
  'Completed on the office’s word': 'completionReason',
  ...WARNING,
});

const TERM_NAMES = { assigneeId: 'worker', propertyId: 'property', payCents: 'pay' };

function showChange({ term, from, to, fromName, toName }, office) {
  const show = { start: office.showTime, end: office.showTime, payCents: office.showMoney }[term];
  const [old, next] = show ? [from, to].map(show) : [fromName ?? from, toName ?? to];
  return `${TERM_NAMES[term] ?? term} ${old || 'none'} → ${next || 'none'}`;
}

const historyColumns = (office) => ({
  Tapped: timeIn(office, 'at'),
  Arrived: timeIn(office, 'arrivedAt'),
  By: ({ userName }) => userName ?? 'office',
  Step: 'status',
  Outcome: 'outcome',
  Details: ({ reason, changes }) =>
    reason ?? changes.map((change) => showChange(change, office)).join('; '),
});

const termsOf = (input) => ({
  propertyId: input.property?.id,
  assigneeId: input.worker?.id,
  type: input.type,
  start: input.start,
  end: input.end,
  payCents: input.pay,
});

/** A new start keeps the job's length, unless an end is given. */
function change({ api }, input) {
  const { job, start } = input;
  const end = start && later(start, Date.parse(job.end) - Date.parse(job.start));
  return api.patch(pathOf('jobs', job), termsOf({ end, ...input }));
}

const editing = {
  edits: 'job',
  hint: ({ id, status }) =>
    status === 'declined' && `To offer it to her again: office jobs reoffer ${id}`,
  run: change,
};

const acting = (verb, about) => ({
  about,
  edits: 'job',
  run: ({ api }, { job, ...body }) => api.post(`${pathOf('jobs', job)}/${verb}`, body),
});

/** One job is printed in full. Several are changed in one call, all or none, and listed. */
const forSeveral = (verb, runOne) => async (office, input) => {
  const jobIds = [...new Set(input.job.map(({ id }) => id))];
  if (input.job.length === 1) return runOne(office, { ...input, job: input.job[0] });
  try {
    return await office.api.post(`/office/jobs/${verb}`, { jobIds, assigneeId: input.worker?.id });
  } catch (error) {
    const { jobId, field, message } = error.body ?? {};
    throw jobId && !field ? new Error(`No job was changed. ${jobId}: ${message}`) : error;
  }
};

const oneOrSeveral = (office, result) =>
  Array.isArray(result) ? { ...jobColumns(office), ...WARNING } : fullColumns(office);

const fromToday = ({ today }, { from, to }) => ({ from: from ?? (to ? undefined : today), to });

const listJobs = (office, { worker, property, ...rest }) =>
  office.list('/office/jobs', { ...rest, assigneeId: worker?.id, propertyId: property?.id });

export default {
  name: 'jobs',
  about: 'assign jobs and see the answers; name one by the start of its id',
  columns: fullColumns,
  commands: {
    list: {
      about: 'list jobs, from today unless days or a status are given',
      takes: { ...byStatus(JOB_STATUSES), ...filters },
      columns: jobColumns,
      run: (office, input) =>
        listJobs(office, input.status ? input : { ...input, ...fromToday(office, input) }),
    },
    unanswered: {
      about: 'list who has not answered',
      takes: filters,
      columns: jobColumns,
      run: (office, input) => listJobs(office, { ...input, status: 'pending' }),
    },
    declined: {
      about: 'list who declined, and why',
      takes: filters,
      columns: (office) => ({ ...jobColumns(office), Reason: 'declineReason' }),
      run: (office, input) => listJobs(office, { ...input, status: 'declined' }),
    },
    'blocked-days': {
      about: 'list the days that workers have blocked, from today unless days are given',
      takes: days,
      columns: () => ({ Day: 'date', Worker: 'workerName', Reason: 'reason' }),
      run: (office, input) => office.list('/office/unavailability', fromToday(office, input)),
    },
    'show <job>': {
      about: 'show a job and its history',
      run: ({ api }, { job }) => api.get(pathOf('jobs', job)),
      columns: (office) => ({
        ...fullColumns(office),
        Offer: (job) => (job.status === 'pending' ? showDelivery(job.offerDelivered) : ''),
      }),
      printMore({ history, notices }, office) {
        printTableBelow(history, historyColumns(office));
        printTableBelow(notices, {
          'Notice to': 'workerName',
          Change: 'kind',
          Seen: ({ seenAt, delivered }) =>
            office.showTime(seenAt) ?? `no; ${showDelivery(delivered)}`,
        });
      },
    },
    assign: {
      about: 'offer a job to a worker',
      needs: { ...PROPERTY, ...WORKER, ...start, ...end },
      takes: more,
      run: ({ api }, input) => api.post('/office/jobs', termsOf({ type: 'cleaning', ...input })),
    },
    'move <job>': {
      ...editing,
      about: 'change the time, keeping the length unless an end is given; she answers again',
      needs: start,
      takes: end,
    },
    'candidates <job>': {
      about: 'list who could take a job, the free ones first',
      columns: () => ({
        Id: 'id',
        Worker: 'displayName',
        Role: 'role',
        Free: ({ free, hasIt }) => (free ? `yes${hasIt ? ', and has it now' : ''}` : 'no'),
        'Why not': ({ reasons }) => messagesOf(reasons),
      }),
      run: ({ api }, { job }) => api.get(`${pathOf('jobs', job)}/candidates`),
    },
    'reassign <job...>': {
      ...editing,
      about: 'give one or more jobs to someone else, all or none',
      needs: WORKER,
      columns: oneOrSeveral,
      run: forSeveral('reassign', change),
    },
    'edit <job>': {
      ...editing,
      about:
        'change any of the terms, keeping the length unless an end is given; once a job has started, only its pay',
      takes: { ...PROPERTY, ...WORKER, ...start, ...end, ...more },
    },
    'reoffer <job>': acting(
      'reoffer',
      'offer a job to her again on the same terms, also one completed or cancelled by mistake',
    ),
    'refuse-release <job>': {
      ...acting('release-refusal', 'turn down her "I can’t make it"; the job stays hers'),
      needs: { '--message <text>': 'she sees it' },
    },
    'complete <job>': {
      ...acting('complete', 'complete a job in progress that has a proof photo'),
      takes: { '--reason <text>': 'your word stands in for the photo, also if she never started' },
    },
    'cancel <job...>': {
      about: 'cancel one or more jobs that are not completed, all or none',
      edits: 'job',
      columns: oneOrSeveral,
      run: forSeveral('cancel', acting('cancel').run),
    },
  },
};
