import { printTableBelow } from '../output.js';
import { pathOf } from './client.js';
import { findAmong } from './finders.js';

function showTerms(job, { showTime, showMoney }) {
  if (!job) return 'no such job of hers';
  const release = job.releaseReason && `asks to be released: ${job.releaseReason}`;
  const parts = [
    job.status,
    job.propertyName,
    showTime(job.start),
    showMoney(job.payCents),
    release,
  ];
  return parts.filter(Boolean).join(', ');
}

/** The `restored` rows of attention: what each phone knew and the server has lost. */
export function printLost(rows, office) {
  const lost = rows.flatMap(({ workerName, lost: { jobs, missing } }) => [
    ...jobs.map(({ jobId, had, now }) => [
      workerName,
      jobId,
      showTerms(had, office),
      showTerms(now, office),
    ]),
    ...missing.map(({ collection, count }) => [
      workerName,
      '',
      `${count} more in ${collection}`,
      '',
    ]),
  ]);
  printTableBelow(lost, { Worker: 0, Job: 1, 'Her phone had': 2, 'After the restore': 3 });
}

export default {
  name: 'restores',
  about: 'what phones reported after the server went back to a backup; `attention` lists it',
  columns: () => ({ Acknowledged: 'id' }),
  commands: {
    'acknowledge <report>': {
      about: 'take a report off `attention`, once you have put right what was lost',
      async run(office, input) {
        const reports = (await office.list('/office/attention'))
          .filter(({ cause }) => cause === 'restored')
          .map(({ recordId, workerName }) => ({ id: recordId, workerName }));
        const report = findAmong('open report', input.report, reports, (it) => it.workerName);
        return office.api.post(`${pathOf('restore-reports', report)}/acknowledge`);
      },
    },
  },
};
