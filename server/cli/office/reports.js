import { writeFile } from 'node:fs/promises';
import { TICKET_STATUSES } from '../../../rules/tickets.js';
import { bodyOf } from '../../client/caller.js';
import { printTableBelow } from '../output.js';
import { pathOf } from './client.js';
import { BY_JOB, byStatus, newest, timeIn, TO_COME, whoAndWhere } from './listing.js';

const notes = {
  name: 'notes',
  about: 'what workers and the office wrote on jobs',
  columns: (office) => ({
    ...whoAndWhere(office),
    Worker: ({ authorName }) => authorName ?? 'the office',
    Note: 'text',
    For: ({ team }) => (team ? 'the team' : 'her'),
    Read: ({ authorId, readAt }) => (authorId ? '' : (office.showTime(readAt) ?? 'not yet')),
  }),
  commands: {
    list: newest('notes', BY_JOB),
    'add <job> <text>': {
      about: 'answer her, or leave instructions, in the job’s thread',
      takes: { '--team': 'show it to her colleagues at that property too' },
      run: ({ api }, { job, ...note }) => api.post('/office/notes', { jobId: job.id, ...note }),
    },
  },
};

const acknowledged = (office) => ({ Acknowledged: timeIn(office, 'acknowledgedAt') });

async function acknowledgeIncidents({ api, list }, { incident, all }) {
  if (incident.length > 0 === Boolean(all)) throw new Error('Give either incidents or --all.');
  const waiting = all ? await list('/office/attention') : [];
  const ids = [
    ...incident.map(({ id }) => id),
    ...waiting.filter(({ cause }) => cause === 'incident').map(({ recordId }) => recordId),
  ];
  const done = [];
  for (const id of ids) done.push(await api.post(`${pathOf('incidents', { id })}/acknowledge`));
  return done;
}

const incidents = {
  name: 'incidents',
  about: 'damage, missing items and anything unusual',
  columns: (office) => ({
    ...whoAndWhere(office),
    Category: 'category',
    Description: 'description',
    ...acknowledged(office),
    ...TO_COME,
  }),
  commands: {
    list: newest('incidents', BY_JOB),
    'acknowledge [incident...]': {
      about: 'take incidents off `attention`',
      takes: { '--all': 'every one that is there' },
      edits: 'incident',
      columns: (office) => ({ Id: 'id', Description: 'description', ...acknowledged(office) }),
      run: acknowledgeIncidents,
    },
  },
};

const photos = {
  name: 'photos',
  about: 'the photos that have arrived',
  columns: (office) => ({
    Id: 'id',
    Taken: timeIn(office, 'takenAt'),
    Job: 'jobId',
    Property: 'propertyName',
    Worker: 'workerName',
    Of: 'parentType',
    Area: 'area',
    Phase: ({ parentType, phase, isProof }) =>
      parentType === 'job' && phase === 'proof' && !isProof ? 'does not count' : phase,
  }),
  commands: {
    list: newest('photos', {
      ...BY_JOB,
      '--parent-id <id>': 'only this incident’s, ticket’s, supply line’s or extra’s',
    }),
    'save <photo> <file>': {
      about: 'download a photo to a new file',
      columns: () => ({ Saved: 'file' }),
      async run({ api }, { photo, file }) {
        const reply = await api.call('GET', `/photos/${photo.id}`);
        await writeFile(file, reply.status === 200 ? reply.bytes : bodyOf(reply), { flag: 'wx' });
        return { file };
      },
    },
  },
};

const ticketColumns = {
  Id: 'id',
  Property: 'propertyName',
  Title: 'title',
  Priority: 'priority',
  Status: 'status',
  ...TO_COME,
};

const tickets = {
  name: 'tickets',
  about: 'maintenance tickets',
  columns: () => ticketColumns,
  commands: {
    list: newest('tickets', byStatus(TICKET_STATUSES)),
    'show <ticket>': {
      about: 'show a ticket and its timeline',
      columns: () => ({ ...ticketColumns, Description: 'description' }),
      run: ({ api }, { ticket }) => api.get(pathOf('tickets', ticket)),
      printMore: ({ timeline }, office) =>
        printTableBelow(timeline, {
          When: timeIn(office, 'at'),
          By: ({ authorName }) => authorName ?? 'office',
          Status: 'status',
          Comment: 'text',
        }),
    },
    'set <ticket> <status>': {
      about: `move a ticket to ${TICKET_STATUSES.join(', ')}`,
      edits: 'ticket',
      run: ({ api }, { ticket, status }) => api.patch(pathOf('tickets', ticket), { status }),
    },
    'comment <ticket> <text>': {
      about: 'comment as the office',
      run: ({ api }, { ticket, text }) =>
        api.post(`${pathOf('tickets', ticket)}/comments`, { text }),
    },
  },
};

export default [notes, photos, incidents, tickets];
