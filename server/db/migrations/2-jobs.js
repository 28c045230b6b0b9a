import { createTable, integer, key, optional, refersTo, text } from '../tables.js';

export default async function jobs(tx, { serialType }) {
  await createTable(
    tx,
    'properties',
    {
      id: key(),
      companyId: refersTo('companies'),
      name: text,
      address: text,
      lat: optional('double precision'),
      lng: optional('double precision'),
      housePhotoIds: text,
      areas: text,
      accessCode: optional(),
      keyLocation: optional(),
      wifiName: optional(),
      wifiPassword: optional(),
      accessVersion: integer,
    },
    { indexes: [['companyId', 'name']] },
  );
  await createTable(
    tx,
    'jobs',
    {
      id: key(),
      companyId: refersTo('companies'),
      propertyId: refersTo('properties'),
      // A copy, kept true by the property's own edit: looking it up took a third of a list's time.
      propertyName: text,
      assigneeId: refersTo('users'),
      type: text,
      day: text,
      start: text,
      end: text,
      payCents: optional('bigint'),
      status: text,
      declineReason: optional(),
      startedAt: optional(),
      completedAt: optional(),
      createdAt: text,
      offeredAt: text,
      updatedAt: text,
    },
    {
      indexes: [
        ['assigneeId', 'companyId', 'day', 'start', 'id'],
        ['companyId', 'day', 'start'],
        ['companyId', 'status', 'day', 'start'],
        ['assigneeId', 'companyId', 'propertyId'],
      ],
    },
  );
  await createTable(
    tx,
    'former_assignees',
    { jobId: refersTo('jobs'), userId: refersTo('users') },
    { unique: [['jobId', 'userId']] },
  );
  await createTable(
    tx,
    'job_history',
    {
      position: key(serialType),
      jobId: text,
      userId: optional(),
      status: text,
      outcome: text,
      declineReason: optional(),
      at: text,
      arrivedAt: text,
    },
    { indexes: [['jobId']] },
  );
  await createTable(
    tx,
    'outcomes',
    { userId: text, id: text, fingerprint: text, status: integer, body: text, expiresAt: text },
    { unique: [['userId', 'id']] },
  );
  await createTable(
    tx,
    'changes',
    {
      userId: refersTo('users'),
      position: integer,
      companyId: text,
      kind: text,
      title: optional(),
      expiresAt: text,
    },
    { unique: [['userId', 'position']] },
  );
}
