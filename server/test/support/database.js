import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

const ADMIN_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(ADMIN_URL);

async function administer(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for a server of its own: a new folder, and a new database when testing on PostgreSQL. */
export async function scratchSettings(adminUrl = ADMIN_URL) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'crew-'));
  const name = `crew_${randomUUID().replaceAll('-', '')}`;
  const env = { DATA_DIR: dataDir, PORT: '0', DATABASE_URL: '' };
  if (adminUrl) {
    await administer(adminUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(adminUrl), { pathname: name }).href;
  }
  async function remove() {
    if (adminUrl) await administer(adminUrl, `drop database ${name} with (force)`);
    await rm(dataDir, { recursive: true, force: true });
  }
  return { env, remove };
}
