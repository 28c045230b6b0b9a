import { noteForm } from '../../../../../rules/notes.js';
import { addNote, deleteNote, editNote, markNoteRead } from '../../../api/notes.js';
import { adding, recordKey, removing, succeeded } from './shared.js';

const needs = ({ id }) => recordKey('note', id);

export const note = adding({
  type: 'note',
  collection: 'notes',
  request: addNote,
  textForm: noteForm,
  defaults: ({ at }, { userId, displayName }) => ({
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
  replaces: ['noteEdit'],
  replay: (known, { text, at }) => known && { ...known, text, editedAt: at },
  settle: (cached, outcome) =>
    cached && succeeded(outcome) && !(cached.editedAt > outcome.body.editedAt)
      ? outcome.body
      : cached,
};

export const noteDelete = {
  ...removing({ collection: 'notes', request: deleteNote }),
  needs,
  replaces: ['noteEdit'],
};

/** She has opened a note from the office: `{id, jobId}`. */
export const noteRead = {
  collection: 'notes',
  recordId: ({ id }) => id,
  request: markNoteRead,
  isSilent: true,
  isRepeat: (shown) => Boolean(shown?.readAt),
  replay: (known, { at }) => known && { ...known, readAt: known.readAt ?? at },
  settle: (cached, outcome) =>
    cached && succeeded(outcome) ? { ...cached, readAt: outcome.body.readAt } : cached,
};
