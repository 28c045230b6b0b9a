/** When she tapped. It is stored with the item, so every retry sends the same body. */
export const tapOf = ({ createdAt }) => new Date(createdAt).toISOString();

export const succeeded = ({ status }) => status < 300;

/**
 * The kind of write that adds a record. Its payload is the request's body, with the record's own
 * `id`. `draft` gives what the server will add, and `text` names the form's field that she can edit.
 */
export const adding = ({ collection, path, form, text, draft = () => ({}) }) => ({
  collection,
  recordId: ({ id }) => id,
  request: (payload, item) => ({ method: 'POST', path, body: { ...payload, at: tapOf(item) } }),
  textForm: () => text && form.pick([text]),
  replay: (known, payload, item) => known ?? { ...payload, createdAt: tapOf(item), ...draft(item) },
  settle: (cached, outcome) => cached ?? (succeeded(outcome) ? outcome.body : undefined),
});

export const removing = ({ collection, path }) => ({
  collection,
  recordId: ({ id }) => id,
  request: ({ id }, item) => ({
    method: 'DELETE',
    path: `${path}/${id}`,
    body: { at: tapOf(item) },
  }),
  isRepeat: (shown) => !shown,
  replay: () => undefined,
  settle: (cached, outcome) => (succeeded(outcome) ? undefined : cached),
});
