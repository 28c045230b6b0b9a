import { writeFile } from 'node:fs/promises';
import { TICKET_STATUSES } from '../../../rules/tickets.js';
import { bodyOf } from '../../client/caller.js';
import { printTable } from '../output.js';
import { pathOf } from './desk.js';
import { BY_JOB, byStatus, newest, TO_COME, whoAndWhere } from './listing.js';

const notes = {
  name: 'notes',
  about: 'what workers wrote on jobs',
  columns: (desk) => ({ ...whoAndWhere(desk), Note: 'text' }),
  commands: { list: newest('notes', BY_JOB) },
};

const incidents = {
  name: 'incidents',
  about: 'damage, missing items and anything unusual',
  columns: (desk) => ({
    ...whoAndWhere(desk),
    Category: 'category',
    Description: 'description',
    ...TO_COME,
  }),
  commands: { list: newest('incidents', BY_JOB) },
};

const photos = {
  name: 'photos',
  about: 'the photos that have arrived',
  columns: (desk) => ({
    Id: 'id',
    Taken: ({ takenAt }) => desk.showTime(takenAt),
    Of: 'parentType',
    Area: 'area',
    Phase: 'phase',
  }),
  commands: {
    list: newest('photos', {
      ...BY_JOB,
      '--parent-id <id>': 'only this incident’s, ticket’s, supply line’s or extra’s',
    }),
    'save <photo> <file>': {
      about: 'download a photo to a new file',
      columns: () => ({ Saved: 'file' }),
      async run({ api }, _, photo, file) {
        const reply = await api.call('GET', `/photos/${encodeURIComponent(photo.trim())}`);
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
      run: ({ api }, _, ticket) => api.get(pathOf('tickets', ticket)),
      printMore: ({ timeline }, desk) =>
        printTable(timeline, {
          When: ({ at }) => desk.showTime(at),
          By: ({ authorName }) => authorName ?? 'office',
          Status: 'status',
          Comment: 'text',
        }),
    },
    'set <ticket> <status>': {
      about: `move a ticket to ${TICKET_STATUSES.join(', ')}`,
      run: ({ api }, _, ticket, status) => api.patch(pathOf('tickets', ticket), { status }),
    },
    'comment <ticket> <text>': {
      about: 'comment as the office',
      run: ({ api }, _, ticket, text) =>
        api.post(`${pathOf('tickets', ticket)}/comments`, { text }),
    },
  },
};

export default [notes, photos, incidents, tickets];
