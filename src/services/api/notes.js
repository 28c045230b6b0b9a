export const listNotes = ({ from, to }) => ({ path: '/notes', query: { from, to } });

export const addNote = (body) => ({ method: 'POST', path: '/notes', body });

export const editNote = ({ id, text, at }) => ({
  method: 'PATCH',
  path: `/notes/${id}`,
  body: { text, at },
});

export const deleteNote = ({ id, at }) => ({
  method: 'DELETE',
  path: `/notes/${id}`,
  body: { at },
});

export const markNoteRead = ({ id }) => ({ method: 'POST', path: `/notes/${id}/read`, body: {} });
