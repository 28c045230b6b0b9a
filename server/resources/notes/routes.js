import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { flag, form, id, instant as instantField, required } from '../../../rules/fields.js';
import { canChangeNote, EDIT_WINDOW_MS, noteForm } from '../../../rules/notes.js';
import { lookedUp } from '../../db/queries.js';
import { found, Refusal } from '../../http/refusal.js';
import { boolean, instant, maybe, record, shaped, string } from '../../http/shapes.js';
import { sendMessage } from '../../sync/journal.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { deleteRows, insertRow, updateRows } from '../../sync/rows.js';
import { later, tapTime } from '../../time.js';
import { referencedJob } from '../jobs/queries.js';
import { companyRecord, workerRecord } from '../lists.js';
import { workerName } from '../memberships/queries.js';
import { addingTo } from '../records/adding.js';
import { officeList, ofItsJob, recordList, workerList } from '../records/lists.js';

const JOBS_WORKER = lookedUp('jobs', 'assigneeId', 'notes.jobId');

const NOTES = recordList({
  collection: 'notes',
  fields: {
    propertyId: string,
    day: string,
    authorId: maybe(string),
    authorName: maybe(string),
    text: string,
    tappedAt: instant,
    editedAt: maybe(instant),
    team: boolean,
    // When she opened the office's note. The office is given that of the job's worker.
    readAt: maybe(instant),
  },
  columns: ({ userId }) => [
    'notes.userId as authorId',
    workerName('notes').as('authorName'),
    ofItsJob('notes', 'propertyId'),
    ofItsJob('notes', 'day'),
    sql`(select "readAt" from note_reads
      where "noteId" = notes.id and note_reads."userId" = ${userId ?? JOBS_WORKER})`.as('readAt'),
  ],
});

const announce = (context, note, { propertyName: title, day }) =>
  sendMessage(context, 'notes', note.id, { kind: 'note_added', title, day });

/**
 * The 15 minutes must hold on her clock and on the server's. The note was written no later than it
 * arrived. An edit dated before the note comes from a clock that was set back, so it counts as now.
 */
async function changeableNote(context) {
  const { userId, body, now } = context;
  const note = await companyRecord(context, NOTES);
  found(note.authorId === userId);
  const at = body.at ?? now;
  const madeAt = at < note.tappedAt ? now : tapTime(at, note.editedAt ?? note.createdAt, now);
  const isInTime = madeAt <= later(note.createdAt, EDIT_WINDOW_MS);
  if (!isInTime || !canChangeNote(note, { userId, now: Date.parse(at) }))
    throw new Refusal('note_locked');
  return note;
}

export const worker = [workerList(NOTES, 'The notes on her jobs and on her team’s')];

export const office = [
  officeList(NOTES, 'List notes, newest first'),
  {
    method: 'POST',
    path: '/office/notes',
    summary: 'Add a note for a job’s worker, or with `team` for all who work there that day',
    body: noteForm.shape({ jobId: required(id()), team: flag() }),
    status: 201,
    reply: NOTES.shape,
    async handle(context) {
      const { companyId, body, now } = context;
      const job = await referencedJob(context, body.jobId);
      const note = await insertRow(context, 'notes', {
        ...body,
        id: randomUUID(),
        companyId,
        team: Number(body.team ?? false),
        tappedAt: now,
        createdAt: now,
      });
      announce(context, note, job);
      return companyRecord(context, NOTES, note.id);
    },
  },
];

export const writes = [
  addingTo(NOTES, {
    summary: 'Add a note to a job',
    form: noteForm,
    event: 'note_added',
    more: ({ body, now }) => ({ tappedAt: body.at ?? now, team: 1 }),
    announce,
  }),
  {
    method: 'PATCH',
    path: '/notes/:id',
    summary: 'Edit her own note, within 15 minutes of writing it',
    body: noteForm.shape({ at: instantField() }),
    reply: NOTES.shape,
    async apply(context) {
      const { body, now } = context;
      const note = await changeableNote(context);
      const edit = {
        text: body.text,
        editedAt: tapTime(body.at, note.editedAt ?? note.createdAt, now),
      };
      await updateRows(context, 'notes', note.id, edit);
      const edited = shaped(NOTES.shape, { ...note, ...edit });
      await tellOffice(context, 'note_edited', edited);
      return edited;
    },
  },
  {
    method: 'DELETE',
    path: '/notes/:id',
    summary: 'Delete her own note, within 15 minutes of writing it',
    body: form({ at: instantField() }),
    isBodyOptional: true,
    reply: record({ id: string }),
    async apply(context) {
      const note = await changeableNote(context);
      await deleteRows(context, 'notes', note.id);
      await tellOffice(context, 'note_deleted', { id: note.id, jobId: note.jobId });
      return { id: note.id };
    },
  },
  {
    method: 'POST',
    path: '/notes/:id/read',
    summary: 'Say that she has opened the office’s note; doing so twice changes nothing',
    reply: NOTES.shape,
    async apply(context) {
      const { userId, now } = context;
      const note = await workerRecord(context, NOTES);
      if (note.authorId || note.readAt) return note;
      await insertRow(context, 'note_reads', { noteId: note.id, userId, readAt: now });
      const read = shaped(NOTES.shape, { ...note, readAt: now });
      await tellOffice(context, 'note_read', read);
      return read;
    },
  },
];
