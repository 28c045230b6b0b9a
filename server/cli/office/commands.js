import { isDeepStrictEqual } from 'node:util';
import { Option } from 'commander';
import { oneLine, plain, print } from '../output.js';
import attention from './attention.js';
import { connect } from './client.js';
import extras from './extras.js';
import invoices from './invoices.js';
import { asTyped, readBack, readInput, typedInto } from './input.js';
import jobs from './jobs.js';
import people from './people.js';
import properties from './properties.js';
import reports from './reports.js';
import restores from './restores.js';
import supplies from './supplies.js';
import watch from './watch.js';

const GROUPS = [
  ...people,
  ...properties,
  jobs,
  ...reports,
  ...supplies,
  extras,
  invoices,
  restores,
];

const isAsBefore = (before, after) =>
  Object.keys(before).every(
    (name) => !(name in after) || isDeepStrictEqual(before[name], after[name]),
  );

async function perform(entry, command, settings) {
  const office = await connect(settings);
  const given = typedInto(command);
  const input = await readInput(given, office);
  const reading = !settings.json && readBack(given, input, office);
  if (reading) console.log(oneLine(reading));
  let result;
  try {
    result = await entry.run(office, input, settings);
  } catch (error) {
    throw asTyped(error, given, office);
  }
  print(result, settings, entry.columns(office, result));
  if (!settings.json) entry.printMore?.(result, office);

  const [edited, results] = [[input[entry.edits] ?? []].flat(), [result].flat()];
  const changedNothing =
    edited.length > 0 && edited.every((before) => results.some((it) => isAsBefore(before, it)));
  const remark = changedNothing
    ? `Nothing changed: it was already so. ${entry.hint?.(result) || ''}`.trim()
    : await entry.remark?.(result, input, office);
  // Scripts read JSON from standard output, so words for people go beside it.
  if (remark) (settings.json ? console.error : console.log)(plain(remark));
}

/**
 * `office <group> <command>`, from tables. A command has:
 * - `about`, and the options that it `needs` and `takes`;
 * - `run(office, input)`, where `input` holds its options and arguments as input.js reads them;
 * - `columns(office, result)`, or its group's, and perhaps `printMore` and a closing `remark`;
 * - `edits`: the input to compare with the result, so as to say when nothing changed, with a `hint`.
 */
export function addOfficeCommands(program) {
  const root = program.command('office').description('the office’s side, through the office API');
  const url = new Option('--url <url>', 'the server')
    .env('OFFICE_URL')
    .default('http://127.0.0.1:3000');
  root
    .addOption(url)
    .addOption(new Option('--key <key>', 'the company’s office key').env('OFFICE_KEY'))
    .option('--json', 'print JSON')
    .configureHelp({ showGlobalOptions: true });

  function add(parent, usage, entry) {
    const command = parent.command(usage).description(entry.about);
    for (const option of Object.entries(entry.needs ?? {})) command.requiredOption(...option);
    for (const option of Object.entries(entry.takes ?? {})) command.option(...option);
    command.action(() => perform(entry, command, root.opts()));
  }

  add(root, 'attention', attention);
  add(root, 'watch', watch);
  for (const { name, about, commands, columns } of GROUPS) {
    const group = root.command(name).description(about);
    for (const [usage, entry] of Object.entries(commands)) add(group, usage, { columns, ...entry });
  }
}
