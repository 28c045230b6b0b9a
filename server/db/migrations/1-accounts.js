import { createTable, integer, key, optional, refersTo, text } from '../tables.js';

export default async function accounts(tx) {
  await createTable(
    tx,
    'companies',
    { id: key(), name: text, timeZone: text, currency: text, keyHash: text, logoId: optional() },
    { unique: [['keyHash']] },
  );
  await createTable(
    tx,
    'users',
    { id: key(), email: text, passwordHash: optional(), locale: text, changeCount: integer },
    { unique: [['email']] },
  );
  await createTable(
    tx,
    'memberships',
    {
      id: key(),
      userId: refersTo('users'),
      companyId: refersTo('companies'),
      displayName: text,
      role: text,
      maintenanceEnabled: integer,
      state: text,
      joinedAt: optional(),
    },
    { unique: [['userId', 'companyId']], indexes: [['companyId']] },
  );
  await createTable(
    tx,
    'links',
    {
      hash: key(),
      purpose: text,
      userId: refersTo('users'),
      companyId: optional(),
      expiresAt: text,
    },
    { indexes: [['userId']] },
  );
  await createTable(tx, 'sign_ins', {
    hash: key(),
    stage: text,
    userId: refersTo('users'),
    codeChallenge: text,
    state: text,
    redirectUri: text,
    locale: text,
    expiresAt: text,
  });
  await createTable(
    tx,
    'sessions',
    { hash: key(), userId: refersTo('users'), expiresAt: text },
    { indexes: [['userId']] },
  );
  await createTable(tx, 'guesses', { subject: key(), count: integer, expiresAt: text });
}
