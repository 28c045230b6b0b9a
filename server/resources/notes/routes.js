import { form, instant as instantField } from '../../../rules/fields.js';
import { canChangeNote, noteForm } from '../../../rules/notes.js';
import { found, Refusal } from '../../http/refusal.js';
import { instant, maybe, record, string } from '../../http/shapes.js';
import { workerName } from '../memberships/queries.js';
import { addingTo } from '../records/adding.js';
import { officeList, recordShape, shownRecord, workerList } from '../records/lists.js';
import { tapTime } from '../writes/tapTime.js';

const NOTES = {
  table: 'notes',
  path: '/notes',
  columns: ['userId as authorId', workerName('notes', 'userId').as('authorName')],
  shape: recordShape({
    authorId: string,
    authorName: string,
    text: string,
    tappedAt: instant,
    editedAt: maybe(instant),
  }),
};

async function changeableNote(context) {
  const { userId, params, body, now } = context;
  const note = await shownRecord(context, NOTES, params.id);
  found(note.authorId === userId);
  if (!canChangeNote(note, { userId, now: Date.parse(body.at ?? now) }))
    throw new Refusal('note_locked');
  return note;
}

export const worker = [workerList(NOTES, 'The notes on her jobs')];
export const office = [officeList(NOTES, 'List notes, newest first')];

export const writes = [
  addingTo(NOTES, {
    summary: 'Add a note to a job',
    form: noteForm,
    more: ({ body, now }) => ({ tappedAt: body.at ?? now }),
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
      return { ...note, ...edit };
    },
  },
  {
    method: 'DELETE',
    path: '/notes/:id',
    summary: 'Delete her own note, within 15 minutes of writing it',
    body: form({ at: instantField() }),
    reply: record({ id: string }),
    async apply(context) {
      const { id } = await changeableNote(context);
      await context.db.deleteFrom('notes').where('id', '=', id).execute();
      return { id };
    },
  },
];
