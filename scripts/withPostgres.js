// Runs a command with TEST_DATABASE_URL set, on a throwaway PostgreSQL unless one is already given.
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const output = (...command) => String(execFileSync(...command)).trim();

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function startCluster() {
  const bin = output('pg_config', ['--bindir']);
  const folder = mkdtempSync(path.join(tmpdir(), 'crew-postgres-'));
  // PostgreSQL refuses to run as root.
  const [uid, gid] =
    process.getuid?.() === 0
      ? ['-u', '-g'].map((flag) => Number(output('id', [flag, 'postgres'])))
      : [];
  if (uid) chownSync(folder, uid, gid);
  const run = (tool, ...args) =>
    execFileSync(path.join(bin, tool), ['-D', path.join(folder, 'data'), ...args], {
      uid,
      gid,
      cwd: folder,
    });

  const port = await freePort();
  run('initdb', '--username=crew', '--auth=trust', '--encoding=UTF8', '--no-sync');
  const options = `-p ${port} -k ${folder} -h 127.0.0.1 -c max_connections=300`;
  run('pg_ctl', 'start', '--wait', '--log', path.join(folder, 'log'), '--options', options);
  process.on('exit', () => {
    run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(folder, { recursive: true });
  });
  // The command gets the signal too; this process stays to stop the cluster.
  process.on('SIGINT', () => {});
  return `postgres://crew@127.0.0.1:${port}/postgres`;
}

const [command, ...args] = process.argv.slice(2);
const env = {
  ...process.env,
  TEST_DATABASE_URL: process.env.TEST_DATABASE_URL ?? (await startCluster()),
};
process.exitCode = spawnSync(command, args, { stdio: 'inherit', env }).status ?? 1;
