import { showDelivery, timeIn } from './listing.js';
import { printLost } from './restores.js';

const reassign = (id) => `jobs reassign ${id} --worker WORKER`;
const complete = (id) => `jobs complete ${id} --reason TEXT`;

/** A job can be covered until its day is over. After that it was either done or not. */
const coverOrSettle = (id, { group }) =>
  group === 'cover' ? reassign(id) : `${complete(id)}, or jobs cancel`;

/** For each cause, its words and the command that resolves it. */
const CAUSES = {
  restored: {
    words: ({ lost: { jobs, missing } }) =>
      `The server was restored: ${jobs.length + missing.length > 0 ? 'see below what was lost' : 'ask her to check her answers'}`,
    command: (id) => `restores acknowledge ${id}`,
  },
  declined: {
    words: ({ reason }) => `Declined: ${reason}`,
    command: (id, { group }) => (group === 'cover' ? reassign(id) : `jobs cancel ${id}`),
  },
  release_requested: {
    words: ({ reason }) => `Asks to be released: ${reason}`,
    command: (id) => `${reassign(id)}, or jobs refuse-release`,
  },
  unanswered: {
    words: (row) => `Not answered; ${showDelivery(row.delivered)}`,
    command: reassign,
  },
  overdue: {
    words: (row) => `Not answered, and overdue; ${showDelivery(row.delivered)}`,
    command: coverOrSettle,
  },
  not_started: { words: () => 'Accepted, but not started', command: coverOrSettle },
  wrong_day: {
    words: ({ status }) => `Begun before its day; now ${status.replace('_', ' ')}`,
    command: (id) => `jobs reoffer ${id}`,
  },
  change_unseen: {
    words: ({ noticeKind, delivered }) =>
      `Has not seen the notice (${noticeKind.replace('_', ' ')}); ${showDelivery(delivered)}`,
    command: (id) => `jobs show ${id}, and ring her`,
  },
  worker_revoked: { words: () => 'She no longer works here', command: coverOrSettle },
  day_blocked: {
    words: ({ reason }) => `She has blocked the day${reason ? `: ${reason}` : ''}`,
    command: (id) => `${reassign(id)}, or jobs move`,
  },
  incident: {
    words: ({ reason }) => `Incident: ${reason}`,
    command: (id) => `incidents acknowledge ${id}`,
  },
  urgent_ticket: {
    words: ({ reason }) => `Urgent ticket: ${reason}`,
    command: (id) => `tickets set ${id} in_progress`,
  },
  left_in_progress: {
    words: () => 'Still in progress after its end',
    command: (id) => `jobs complete ${id}, with --reason if it has no photo`,
  },
  no_proof: {
    words: ({ photosToCome }) =>
      `Completed, with no proof photo${photosToCome ? ` (${photosToCome} to come)` : ''}`,
    command: complete,
  },
  no_pay: {
    words: () => 'Completed, with no pay',
    command: (id) => `jobs edit ${id} --pay AMOUNT`,
  },
  extra_pending: {
    words: ({ reason, amountCents }, office) => `Asks ${office.showMoney(amountCents)}: ${reason}`,
    command: (id) => `extras approve ${id}, or extras reject`,
  },
};

/** A table's column is as wide as its longest cell, and a report can be a page long. */
const WORDS_SHOWN = 70;

function wordsOf(row, office) {
  const letters = [...CAUSES[row.cause].words(row, office)];
  return letters.slice(0, WORDS_SHOWN).join('') + (letters.length > WORDS_SHOWN ? '…' : '');
}

export default {
  about: 'list what needs a decision: jobs to cover, then reports, then bookkeeping',
  takes: { '--limit <count>': 'how many (default all)' },
  columns: (office) => ({
    When: timeIn(office, 'at'),
    Property: 'propertyName',
    Worker: 'workerName',
    Cause: (row) => wordsOf(row, office),
    Command: 'command',
  }),
  async run(office, { limit }) {
    const rows = await office.list('/office/attention', { limit });
    return rows.map((row) => ({ ...row, command: CAUSES[row.cause].command(row.recordId, row) }));
  },
  printMore(rows, office) {
    printLost(
      rows.filter(({ lost }) => lost),
      office,
    );
    if (rows.some(({ command }) => command.startsWith('jobs reassign')))
      console.log('\nTo see who is free for a job: office jobs candidates JOB');
  },
};
