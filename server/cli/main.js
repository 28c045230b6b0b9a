#!/usr/bin/env node
import { Command } from 'commander';
import { manifest } from '../manifest.js';
import { addOfficeCommands } from './office/commands.js';
import { refuseRepeatedOptions } from './office/repeats.js';
import { addOperatorCommands } from './operator.js';
import { plain } from './output.js';

const program = new Command('cleaning-crew-field')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help to see the options.');
addOperatorCommands(program);
addOfficeCommands(program);
refuseRepeatedOptions(program);

// A reader such as `head` may close the pipe before the table ends.
process.stdout.on('error', () => process.exit());

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${plain(error.body?.message ?? error.message)}`);
  process.exitCode = 1;
}
