import { onHerPhone, timeIn } from './listing.js';

const CAUSES = {
  declined: ({ reason }) => `Declined: ${reason}`,
  release_requested: ({ reason }) => `Asks to be released: ${reason}`,
  unanswered: (row) => `Not answered; ${onHerPhone(row.delivered)}`,
  overdue: (row) => `Not answered, and overdue; ${onHerPhone(row.delivered)}`,
  change_unseen: (row) =>
    `Has not seen that it was ${row.noticeKind}; ${onHerPhone(row.delivered)}`,
  left_in_progress: () => 'Still in progress after its end',
  no_proof: ({ photosToCome }) =>
    `Completed, with no proof photo${photosToCome ? ` (${photosToCome} to come)` : ''}`,
  no_pay: () => 'Completed, with no pay',
  worker_revoked: () => 'She no longer works here',
  day_blocked: ({ reason }) => `She has blocked the day${reason ? `: ${reason}` : ''}`,
};

export default {
  about: 'list what needs a decision now, soonest first',
  takes: { '--limit <count>': 'how many (default all)' },
  columns: (office) => ({
    Job: 'jobId',
    Start: timeIn(office, 'start'),
    Property: 'propertyName',
    Worker: 'workerName',
    Cause: (row) => CAUSES[row.cause](row),
  }),
  run: (office, { limit }) => office.list('/office/attention', { limit }),
};
