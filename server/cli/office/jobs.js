import { printTable } from '../output.js';
import { pathOf } from './desk.js';

const times = {
  '--start <time>': 'such as "2030-01-31 09:00", in the company’s time zone',
  '--end <time>': 'the same way',
};
const who = { '--worker <worker>': 'email, name or id' };
const where = { '--property <property>': 'name or id' };
const more = {
  '--type <type>': 'cleaning or maintenance',
  '--pay <amount>': 'such as 120.00 or 120,00',
};
const days = { '--from <day>': 'first day, as 2030-01-31', '--to <day>': 'last day' };

const columns = (desk) => ({
  Id: 'id',
  Start: ({ start }) => desk.showTime(start),
  Property: 'propertyName',
  Worker: 'assigneeName',
  Status: 'status',
});

const fullColumns = (desk) => ({
  ...columns(desk),
  Reason: 'declineReason',
  End: ({ end }) => desk.showTime(end),
  Type: 'type',
  Pay: ({ payCents }) => desk.showMoney(payCents),
  Started: ({ startedAt }) => desk.showTime(startedAt),
  Completed: ({ completedAt }) => desk.showTime(completedAt),
  'Photos to come': ({ photosToCome }) => photosToCome || '',
  Warning: ({ warnings }) => warnings?.map(({ message }) => message).join(' '),
});

const termsOf = async (desk, options) => ({
  propertyId: (await desk.property(options.property))?.id,
  assigneeId: (await desk.worker(options.worker))?.id,
  type: options.type,
  start: desk.readTime(options.start),
  end: desk.readTime(options.end),
  payCents: desk.readMoney(options.pay),
});

const change = async (desk, options, job) =>
  desk.api.patch(pathOf('jobs', job), await termsOf(desk, options));

const fromToday = (desk, options) => ({ from: options.to ? undefined : desk.today, ...options });

const listJobs = async (desk, { worker, ...filters }) =>
  desk.list('/office/jobs', { ...filters, assigneeId: (await desk.worker(worker))?.id });

export default [
  {
    name: 'jobs',
    about: 'assign jobs and see the answers',
    columns: fullColumns,
    commands: {
      list: {
        about: 'list jobs, from today unless days are given',
        takes: { '--status <status>': 'only this status', ...who, ...days },
        columns,
        run: (desk, options) => listJobs(desk, fromToday(desk, options)),
      },
      unanswered: {
        about: 'list who has not answered',
        takes: { ...who, ...days },
        columns,
        run: (desk, options) => listJobs(desk, { ...options, status: 'pending' }),
      },
      declined: {
        about: 'list who declined, and why',
        takes: { ...who, ...days },
        columns: (desk) => ({ ...columns(desk), Reason: 'declineReason' }),
        run: (desk, options) => listJobs(desk, { ...options, status: 'declined' }),
      },
      'blocked-days': {
        about: 'list the days that workers have blocked, from today unless days are given',
        takes: days,
        columns: () => ({ Day: 'date', Worker: 'workerName', Reason: 'reason' }),
        run: (desk, options) => desk.list('/office/unavailability', fromToday(desk, options)),
      },
      'show <job>': {
        about: 'show a job and its history',
        run: ({ api }, _, job) => api.get(pathOf('jobs', job)),
        printMore: ({ history }, desk) =>
          printTable(history, {
            Tapped: ({ at }) => desk.showTime(at),
            Arrived: ({ arrivedAt }) => desk.showTime(arrivedAt),
            By: ({ userId }) => (userId ? 'worker' : 'office'),
            Status: 'status',
            Outcome: 'outcome',
            Reason: 'declineReason',
          }),
      },
      assign: {
        about: 'offer a job to a worker',
        needs: { ...where, ...who, ...times },
        takes: more,
        run: async (desk, options) =>
          desk.api.post('/office/jobs', await termsOf(desk, { type: 'cleaning', ...options })),
      },
      'move <job>': { about: 'change the time; she answers again', needs: times, run: change },
      'reassign <job>': { about: 'give the job to someone else', needs: who, run: change },
      'edit <job>': {
        about: 'change any of the terms',
        takes: { ...where, ...who, ...times, ...more },
        run: change,
      },
      'cancel <job>': {
        about: 'cancel a job that is not completed',
        run: ({ api }, _, job) => api.post(`${pathOf('jobs', job)}/cancel`),
      },
    },
  },
];
