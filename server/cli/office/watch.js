import { setTimeout as sleep } from 'node:timers/promises';
import { oneLine, plain } from '../output.js';
import { Unreachable } from './client.js';

const PAUSE_MS = 500;

function detailOf({ kind, record, refusal }, { showMoney }) {
  if (refusal) return `her "${refusal.step}" was refused (${refusal.code})`;
  if (kind === 'extra_requested')
    return `${showMoney(record.amountCents)}, ${record.description} (${record.id})`;
  if (kind === 'supply_line_added')
    return `${record.action}: ${record.quantity} × ${record.itemName}`;
  if (kind === 'restored') return 'her phone found the server restored: see office attention';
  if (kind.startsWith('day_')) return [record.date, record.reason].filter(Boolean).join(', ');
  const said = ['declineReason', 'releaseReason', 'text', 'title', 'description', 'area'];
  return said.map((field) => record[field]).find(Boolean);
}

function describe(event, office) {
  const { at, workerName, kind, jobId, jobStart, propertyName } = event;
  const job = jobId && `${propertyName}, ${office.showTime(jobStart)} (${jobId})`;
  const parts = [
    workerName,
    kind.replaceAll('_', ' '),
    job ?? event.record.propertyName,
    detailOf(event, office),
  ];
  return oneLine([office.showTime(at), ...parts].filter(Boolean).join('   '));
}

/** Waits out a restart or a lost link. Any other refusal, such as of the cursor, ends the command. */
async function nextPage({ api }, cursor) {
  for (let isFirstTry = true; ; isFirstTry = false) {
    try {
      return await api.get(`/office/changes?${new URLSearchParams({ after: cursor })}`);
    } catch (error) {
      if (!(error instanceof Unreachable || error.status >= 500)) throw error;
      if (isFirstTry) console.error(`${plain(error.message)} Trying again.`);
      await sleep(PAUSE_MS);
    }
  }
}

export default {
  about: 'print what workers do, as it happens; with --json, one event a line',
  takes: { '--after <cursor>': 'go on after this event’s cursor (default now)' },
  async run(office, { after }, { json }) {
    let cursor = after ?? (await office.api.get('/office/changes')).cursor;
    if (!json) console.error(`Watching after cursor ${plain(cursor)}. Ctrl-C ends it.`);
    for (;;) {
      const page = await nextPage(office, cursor);
      for (const event of page.events)
        console.log(json ? plain(JSON.stringify(event)) : describe(event, office));
      cursor = page.cursor;
    }
  },
};
