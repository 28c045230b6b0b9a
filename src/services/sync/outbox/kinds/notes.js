import { noteForm } from '../../../../../rules/notes.js';
import { addNote, deleteNote, editNote } from '../../../api/notes.js';
import { adding, recordKey, removing, succeeded } from './shared.js';

const needs = ({ id }) => recordKey('note', id);

export const note = adding({
  type: 'note',
  collection: 'notes',
  request: addNote,
  textForm: noteForm,
  draft: ({ at }, { userId, displayName }) => ({
    authorId: userId,
    authorName: displayName,
    tappedAt: at,
  }),
});

export const noteEdit = {
  collection: 'notes',
  recordId: ({ id }) => id,
  request: editNote,
  needs,
  textForm: () => noteForm,
  replacesText: true,
  replay: (known, { text, at }) => known && { ...known, text, editedAt: at },
  settle: (cached, outcome) =>
    cached && succeeded(outcome) && !(cached.editedAt > outcome.body.editedAt)
      ? outcome.body
      : cached,
};

export const noteDelete = { ...removing({ collection: 'notes', request: deleteNote }), needs };
