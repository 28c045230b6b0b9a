import { createTable, key, optional, refersTo, text } from '../tables.js';

export default async function work(tx) {
  await createTable(
    tx,
    'photos',
    {
      id: key(),
      companyId: refersTo('companies'),
      userId: refersTo('users'),
      parentType: text,
      parentId: text,
      jobId: optional(),
      area: optional(),
      phase: text,
      file: text,
      takenAt: text,
      createdAt: text,
    },
    { indexes: [['parentId'], ['jobId'], ['file'], ['companyId', 'createdAt']] },
  );
  await createTable(
    tx,
    'named_photos',
    { parentType: text, parentId: text, photoId: text },
    { unique: [['parentId', 'parentType', 'photoId']] },
  );
  await createTable(
    tx,
    'pictures',
    { id: key(), companyId: refersTo('companies'), propertyId: optional(), file: text },
    { indexes: [['file']] },
  );
  await createTable(
    tx,
    'notes',
    {
      id: key(),
      companyId: refersTo('companies'),
      jobId: refersTo('jobs'),
      userId: refersTo('users'),
      text,
      tappedAt: text,
      createdAt: text,
      editedAt: optional(),
    },
    { indexes: [['jobId'], ['companyId', 'createdAt']] },
  );
}
