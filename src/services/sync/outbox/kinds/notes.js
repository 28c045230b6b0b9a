import { noteForm } from '../../../../../rules/notes.js';
import { adding, removing, succeeded, tapOf } from './shared.js';

const NOTES = { collection: 'notes', path: '/notes' };

export const note = adding({
  ...NOTES,
  form: noteForm,
  text: 'text',
  draft: (item) => ({
    authorId: item.userId,
    authorName: item.membership.displayName,
    tappedAt: tapOf(item),
  }),
});

export const noteEdit = {
  collection: 'notes',
  recordId: ({ id }) => id,
  request: ({ id, text }, item) => ({
    method: 'PATCH',
    path: `/notes/${id}`,
    body: { text, at: tapOf(item) },
  }),
  textForm: () => noteForm,
  replay: (known, { text }, item) => known && { ...known, text, editedAt: tapOf(item) },
  settle: (cached, outcome) =>
    cached && succeeded(outcome) && !(cached.editedAt > outcome.body.editedAt)
      ? outcome.body
      : cached,
};

export const noteDelete = removing(NOTES);
