import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { MIDDAY_ZONE } from './company.js';

export const CLI = path.resolve('server/cli/main.js');

/** Runs the command line, and gives `{code, stdout, stderr}` however it ends. */
export const runCli = (args, env = {}, cli = CLI) =>
  new Promise((resolve) => {
    const options = { env: { ...process.env, ...env }, timeout: 60_000, maxBuffer: 2 ** 28 };
    execFile(process.execPath, [cli, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

export async function addCompanyByCli(
  env,
  { name = 'Test Company', timeZone = MIDDAY_ZONE, currency = 'BRL' } = {},
  cli,
) {
  const options = ['--name', name, '--time-zone', timeZone, '--currency', currency, '--json'];
  const { stdout, stderr } = await runCli(['company', 'add', ...options], env, cli);
  if (stderr) throw new Error(stderr);
  return JSON.parse(stdout);
}

/** Starts a program that prints its address when it is ready. */
export async function spawnListener(command, args, env) {
  const child = spawn(command, args, { env: { ...process.env, ...env } });
  const exited = once(child, 'exit');
  const reap = () => child.kill('SIGKILL');
  process.once('exit', reap);
  child.once('exit', () => process.off('exit', reap));
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /Serving at (\S+)/.exec(output);
      if (address) resolve(address[1]);
    });
    exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, pid: child.pid, stop, output: () => output };
}

/** `cleaning-crew-field serve`, in a process of its own. */
export const spawnServer = (env, cli = CLI) => spawnListener(process.execPath, [cli, 'serve'], env);
