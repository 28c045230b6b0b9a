import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { form, id, instant as instantField, required } from '../../../rules/fields.js';
import { canChangeNote, EDIT_WINDOW_MS, noteForm } from '../../../rules/notes.js';
import { withinDays } from '../../http/lists.js';
import { found, Refusal } from '../../http/refusal.js';
import { instant, maybe, record, shaped, string } from '../../http/shapes.js';
import { later } from '../../time.js';
import { restate } from '../../sync/journal.js';
import { recordNote } from '../changes/record.js';
import { referencedJob } from '../jobs/references.js';
import { workerName } from '../memberships/queries.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { addingTo } from '../records/adding.js';
import { feedOf, officeList, recordShape, shownRecord, workerList } from '../records/lists.js';
import { jobIdsOfHerNotes } from '../sight.js';
import { tapTime } from '../../sync/tapTime.js';

const ofItsJob = (column) =>
  sql`(select ${sql.ref(column)} from jobs where jobs.id = notes."jobId")`.as(column);

const NOTES = {
  table: 'notes',
  path: '/notes',
  columns: [
    'userId as authorId',
    workerName('notes', 'userId').as('authorName'),
    ofItsJob('propertyId'),
    ofItsJob('day'),
  ],
  shape: recordShape({
    propertyId: string,
    day: string,
    authorId: maybe(string),
    authorName: maybe(string),
    text: string,
    tappedAt: instant,
    editedAt: maybe(instant),
  }),
  hers: (notes, context, days) =>
    notes.where(
      'jobId',
      'in',
      jobIdsOfHerNotes(context, (jobs) => withinDays(jobs, 'granting.day', days)),
    ),
};

export const notesFeed = feedOf(NOTES);

/** Records a note that was just added, with its message for those who read it. */
function recordNewNote(context, note, job) {
  recordNote(context, note, { kind: 'note_added', title: job.propertyName, day: job.day });
}

/**
 * The 15 minutes must hold on her clock and on the server's. The note was written no later than it
 * arrived. An edit dated before the note comes from a clock that was set back, so it counts as now.
 */
async function changeableNote(context) {
  const { userId, params, body, now } = context;
  // A note that is gone or locked may be what her phone still shows otherwise.
  restate(context, 'notes', params.id);
  const note = await shownRecord(context, NOTES, params.id);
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
    summary: 'Add the office’s note to a job’s thread',
    body: noteForm.shape({ jobId: required(id()) }),
    status: 201,
    reply: NOTES.shape,
    async handle(context) {
      const { db, companyId, body, now } = context;
      const job = await referencedJob(context, body.jobId);
      const note = { ...body, id: randomUUID(), companyId, tappedAt: now, createdAt: now };
      await db.insertInto('notes').values(note).execute();
      recordNewNote(context, note, job);
      return shownRecord(context, NOTES, note.id);
    },
  },
];

export const writes = [
  addingTo(NOTES, {
    summary: 'Add a note to a job',
    form: noteForm,
    event: 'note_added',
    more: ({ body, now }) => ({ tappedAt: body.at ?? now }),
    recordChange: recordNewNote,
  }),
  {
    method: 'PATCH',
    path: '/notes/:id',
    summary: 'Edit her own note, within 15 minutes of writing it',
    body: noteForm.shape({ at: instantField() }),
    reply: NOTES.shape,
    async apply(context) {
      const { db, body, now } = context;
      const note = await changeableNote(context);
      const edit = {
        text: body.text,
        editedAt: tapTime(body.at, note.editedAt ?? note.createdAt, now),
      };
      await db.updateTable('notes').set(edit).where('id', '=', note.id).execute();
      recordNote(context, note);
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
      await context.db.deleteFrom('notes').where('id', '=', note.id).execute();
      recordNote(context, note);
      await tellOffice(context, 'note_deleted', { id: note.id, jobId: note.jobId });
      return { id: note.id };
    },
  },
];
