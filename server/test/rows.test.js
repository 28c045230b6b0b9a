import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateRows } from '../sync/rows.js';
import { testServer } from './support/server.js';

test('a write whose condition lacks a value changes no row, and not every row', async () => {
  const server = await testServer();
  const office = await server.company();
  const item = await office.post('/office/catalog-items', { name: 'Towel', kind: 'linen' });
  const context = { companyId: office.id, now: server.app.now() };
  const where = { id: undefined, companyId: office.id };
  await server.app.database.write((db) =>
    updateRows({ db, ...context }, 'catalog_items', where, { name: 'Sheet' }),
  );
  assert.deepEqual(await office.get('/office/catalog-items'), [item]);
});
