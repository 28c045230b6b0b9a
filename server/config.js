import path from 'node:path';
import { field, form, invalid, text, wholeNumber } from '../rules/fields.js';
import { PASSWORD_COST } from './resources/accounts/secrets.js';
import { valid } from './http/refusal.js';

// For a query. With the 5 s wait for a connection, a 503 still comes within the phone's 20 s.
const DATABASE_TIMEOUT_MS = 10_000;
// For one read in a thread, and for decoding one picture.
const TASK_TIMEOUT_MS = 20_000;

const address = (expected, accepts) =>
  field(
    {},
    { fault: (value) => !(URL.canParse(value) && accepts(new URL(value))) && invalid(expected) },
  );

const settings = form({
  PORT: wholeNumber(0, 65535),
  HOST: text({ max: 255 }),
  PUBLIC_URL: address(
    'an http or https address with no path, such as https://crew.example.com',
    (url) => /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`,
  ),
  DATA_DIR: text({ max: 4096 }),
  DATABASE_URL: address('a postgres:// address', (url) => /^postgres(ql)?:$/.test(url.protocol)),
  TRUST_PROXY: text({ max: 1000 }),
});

/** The server's settings from its environment. A bad one throws a refusal that names it. */
export function readConfig(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const values = valid(settings, given);
  const config = {
    port: values.PORT ?? 3000,
    host: values.HOST ?? '127.0.0.1',
    fixedUrl: values.PUBLIC_URL && new URL(values.PUBLIC_URL).origin,
    dataDir: path.resolve(values.DATA_DIR ?? 'data'),
    databaseUrl: values.DATABASE_URL,
    databaseTimeoutMs: DATABASE_TIMEOUT_MS,
    taskTimeoutMs: TASK_TIMEOUT_MS,
    trustProxy: values.TRUST_PROXY ?? 'loopback',
    webDir: path.resolve(import.meta.dirname, '../dist/web'),
    passwordCost: PASSWORD_COST,
    logger: { level: 'warn' },
  };
  return Object.assign(config, addressesOf(config, config.port));
}

/** Where links point, and the origins that the browser build may sign in from. */
export function addressesOf({ fixedUrl, host }, port) {
  const own = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host.replace(/.*:.*/, '[$&]');
  const webOrigins = fixedUrl ? [fixedUrl] : [own, 'localhost'].map((it) => `http://${it}:${port}`);
  return { publicUrl: webOrigins[0], webOrigins };
}
