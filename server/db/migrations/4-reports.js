import { createTable, integer, key, optional, refersTo, text } from '../tables.js';

export default async function reports(tx, { serialType }) {
  const own = { id: key(), companyId: refersTo('companies') };
  const onJob = { ...own, jobId: refersTo('jobs'), userId: refersTo('users'), createdAt: text };
  const indexes = [['jobId'], ['companyId', 'createdAt']];

  await createTable(
    tx,
    'catalog_items',
    { ...own, name: text, kind: text, imageId: optional(), retired: integer },
    { indexes: [['companyId']] },
  );
  await createTable(
    tx,
    'supply_lines',
    { ...onJob, itemId: refersTo('catalog_items'), action: text, quantity: integer, status: text },
    { indexes },
  );
  await createTable(
    tx,
    'incidents',
    { ...onJob, propertyId: refersTo('properties'), category: text, description: text },
    { indexes },
  );
  await createTable(
    tx,
    'extras',
    {
      ...onJob,
      description: text,
      amountCents: integer,
      currency: text,
      minutes: optional('bigint'),
      status: text,
      invoiceId: optional(),
      decidedAt: optional(),
    },
    { indexes: [...indexes, ['userId', 'companyId']] },
  );
  await createTable(
    tx,
    'tickets',
    {
      ...own,
      propertyId: refersTo('properties'),
      openedBy: refersTo('users'),
      title: text,
      description: text,
      priority: text,
      status: text,
      createdAt: text,
      updatedAt: text,
    },
    { indexes: [['propertyId'], ['openedBy', 'companyId'], ['companyId', 'createdAt']] },
  );
  await createTable(
    tx,
    'ticket_events',
    {
      position: key(serialType),
      id: text,
      companyId: refersTo('companies'),
      ticketId: refersTo('tickets'),
      authorId: optional(),
      status: optional(),
      text: optional(),
      at: text,
    },
    { unique: [['ticketId', 'id']] },
  );
  await createTable(
    tx,
    'unavailability',
    {
      id: text,
      userId: refersTo('users'),
      companyId: refersTo('companies'),
      date: text,
      reason: optional(),
    },
    { unique: [['userId', 'companyId', 'date']], indexes: [['companyId', 'date']] },
  );
}
