import { mock } from 'node:test';
import { Command } from 'commander';
import { addOfficeCommands } from '../../cli/office/commands.js';
import { refuseRepeatedOptions } from '../../cli/office/repeats.js';

/**
 * The `office` commands, from the typed words to what they print, against a server's real address.
 * They run in this process, one at a time, which saves starting Node for each.
 */
export function officeCommands({ url }, { officeKey }) {
  async function run(...words) {
    const printed = { stdout: '', stderr: '' };
    const mocks = [
      mock.method(console, 'log', (line) => (printed.stdout += `${line}\n`)),
      mock.method(console, 'error', (line) => (printed.stderr += `${line}\n`)),
    ];
    try {
      const program = new Command().exitOverride().configureOutput({ writeErr() {} });
      addOfficeCommands(program);
      refuseRepeatedOptions(program);
      const line = ['office', '--url', url, '--key', officeKey, ...words];
      await program.parseAsync(line, { from: 'user' });
      return printed;
    } finally {
      mocks.forEach((it) => it.mock.restore());
    }
  }

  /** As a tag, it splits at spaces like a shell, and keeps each `${value}` whole. */
  const wordsOf = (texts, values) =>
    texts.flatMap((text, at) => [
      ...text.split(/\s+/).filter(Boolean),
      ...values.slice(at, at + 1),
    ]);

  return {
    run,
    text: async (texts, ...values) => (await run(...wordsOf(texts, values))).stdout,
    json: async (texts, ...values) =>
      JSON.parse((await run(...wordsOf(texts, values), '--json')).stdout),
  };
}
