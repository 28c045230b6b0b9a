// Finds each call in the server's source that records a change.
import { readdirSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Linter } from 'eslint';

const ROOT = 'server/resources';
// Every recording ends in the journal, so a call inside it stands for many kinds of change.
const JOURNAL = `${ROOT}/changes/journal.js`;
const RECORDER =
  'CallExpression[arguments.0.name="context"] > Identifier.callee[name=/^(record[A-Z]|restate$|rows?For$)/]';

const callsIn = (source) =>
  new Linter().verify(source, { rules: { 'no-restricted-syntax': ['error', RECORDER] } });

/**
 * Gives the `sites` of those calls, and by URL the `sources` of their modules, in which each call
 * goes through `globalThis.recordingAt(site, recorder)`.
 */
export function findRecordings() {
  const [sites, sources] = [[], {}];
  const files = readdirSync(ROOT, { recursive: true }).map((name) => `${ROOT}/${name}`);
  for (const file of files.filter((it) => it.endsWith('.js') && it !== JOURNAL)) {
    const source = readFileSync(file, 'utf8');
    const lines = source.split('\n');
    for (const { line, column, endColumn } of callsIn(source).reverse()) {
      const text = lines[line - 1];
      const recorder = text.slice(column - 1, endColumn - 1);
      const site = `${file}:${line} ${recorder}`;
      const wrapped = `recordingAt(${JSON.stringify(site)}, ${recorder})`;
      lines[line - 1] = text.slice(0, column - 1) + wrapped + text.slice(endColumn - 1);
      sites.push(site);
    }
    sources[pathToFileURL(file)] = lines.join('\n');
  }
  return { sites, sources };
}
