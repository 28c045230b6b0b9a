export const succeeded = ({ status }) => status < 300;

/** How a write or a photo names a record that may so far exist only in the outbox. */
export const recordKey = (type, id) => `${type}/${id}`;

/**
 * The kind of write that adds a record of this `type`. Its payload is the request's body, with the
 * record's own `id`. `defaults` gives what the server will add, and `textForm` the field that she can edit.
 */
export const adding = ({ type, collection, request, textForm, defaults = () => ({}) }) => ({
  collection,
  recordId: ({ id }) => id,
  request,
  addsRecord: true,
  provides: ({ id }) => recordKey(type, id),
  isShownBy: (record) => Boolean(record),
  textForm: () => textForm,
  replay: (known, write, author) =>
    known ?? { ...write, createdAt: write.at, ...defaults(write, author) },
  settle: (cached, outcome) => cached ?? (succeeded(outcome) ? outcome.body : undefined),
});

export const removing = ({ collection, request }) => ({
  collection,
  recordId: ({ id }) => id,
  request,
  isRepeat: (shown) => !shown,
  replay: () => undefined,
  settle: (cached, outcome) => (succeeded(outcome) ? undefined : cached),
});
