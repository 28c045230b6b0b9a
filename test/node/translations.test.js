import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { WORDS as APP_WORDS } from '../../locales/index.js';
import { WORDS } from '../../server/pages/words.js';
import { INVOICE_STATUSES } from '../../server/resources/invoices/queries.js';
import { KINDS } from '../../src/services/sync/outbox/kinds/index.js';
import { ROLES } from '../../rules/accounts.js';
import { EXTRA_STATUSES } from '../../rules/extras.js';
import { INCIDENT_CATEGORIES } from '../../rules/incidents.js';
import { JOB_STATUSES, JOB_TYPES } from '../../rules/jobs.js';
import { ACCESS_FIELDS, OTHER_AREA, STANDARD_AREAS } from '../../rules/properties.js';
import { SUPPLY_ACTIONS, SUPPLY_STATUSES } from '../../rules/supplies.js';
import { PRIORITIES, TICKET_STATUSES } from '../../rules/tickets.js';

const flat = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'object' ? flat(value, `${path}${key}.`) : [[path + key, value]],
  );
const load = (file) => new Map(flat(JSON.parse(readFileSync(`locales/${file}.json`))));
const codeIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file) && !file.includes('test'))
    .map((file) => readFileSync(`${folder}/${file}`, 'utf8'))
    .join('\n');
const captured = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);

const english = new Map(flat(APP_WORDS.en));
const portuguese = new Map(flat(APP_WORDS.pt));
const missing = (keys) =>
  keys.filter((key) => ![key, `${key}_one`, `${key}.title`].some((it) => portuguese.get(it)));

test('both languages have the same keys, in the app, the hosted pages and the permission texts', () => {
  assert.deepEqual([...portuguese.keys()].sort(), [...english.keys()].sort());
  assert.deepEqual(Object.keys(WORDS.pt), Object.keys(WORDS.en));
  assert.deepEqual([...load('native/pt').keys()], [...load('native/en').keys()]);
});

test('a translation uses the same values as its English', () => {
  // What a field expects is worded by the server, in English.
  const valuesOf = (text) =>
    captured(text, /{{(\w+)}}/g)
      .filter((name) => name !== 'expected')
      .sort();
  for (const [key, text] of english)
    assert.deepEqual(valuesOf(portuguese.get(key)), valuesOf(text), key);
});

test('every key and error code that the app names is translated', () => {
  const app = codeIn('src');
  const areas = [...new Set([...english.keys()].map((key) => key.split('.')[0]))].join('|');
  const keys = [
    ...captured(app, /\bt\(\s*'([^']+)'/g),
    ...captured(app, new RegExp(`'((?:${areas})\\.\\w+)'`, 'g')),
  ];
  const codes = captured(app + codeIn('rules'), /(?:code: |failure\()'([a-z_]+)'/g).map(
    (code) => `errors.${code}`,
  );
  assert.ok(keys.length > 100 && codes.length > 10);
  assert.deepEqual(missing([...keys, ...codes]), []);
});

test('every value that a record can hold is translated', () => {
  const values = {
    status: [
      ...JOB_STATUSES,
      ...EXTRA_STATUSES,
      ...SUPPLY_STATUSES,
      ...TICKET_STATUSES,
      ...INVOICE_STATUSES,
    ],
    jobType: JOB_TYPES,
    role: ROLES,
    category: INCIDENT_CATEGORIES,
    priority: PRIORITIES,
    supplyAction: SUPPLY_ACTIONS,
    access: ACCESS_FIELDS,
    areas: [...STANDARD_AREAS, OTHER_AREA],
    writes: [
      ...Object.keys(KINDS).filter((kind) => kind !== 'step'),
      'accepted',
      'declined',
      'in_progress',
      'completed',
    ],
  };
  assert.deepEqual(
    missing(
      Object.entries(values).flatMap(([area, names]) => names.map((name) => `${area}.${name}`)),
    ),
    [],
  );
});
