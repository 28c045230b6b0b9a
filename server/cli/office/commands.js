import { Option } from 'commander';
import { print } from '../output.js';
import { openDesk } from './desk.js';
import jobs from './jobs.js';
import pay from './pay.js';
import people from './people.js';
import properties from './properties.js';
import reports from './reports.js';
import supplies from './supplies.js';

const GROUPS = [...people, ...properties, ...jobs, ...reports, ...supplies, ...pay];

/**
 * `office <group> <command>`, from tables. A command has `about`, its `needs` and `takes` options,
 * and `run(desk, options, ...arguments)`; `columns(desk)` says how its result is shown.
 */
export function addOfficeCommands(program) {
  const office = program.command('office').description('the office’s side, through the office API');
  const url = new Option('--url <url>', 'the server')
    .env('OFFICE_URL')
    .default('http://127.0.0.1:3000');
  office
    .addOption(url)
    .addOption(new Option('--key <key>', 'the company’s office key').env('OFFICE_KEY'))
    .option('--json', 'print JSON')
    .configureHelp({ showGlobalOptions: true });

  for (const { name, about, commands, columns: usualColumns } of GROUPS) {
    const group = office.command(name).description(about);
    for (const [usage, entry] of Object.entries(commands)) {
      const { needs = {}, takes = {}, columns = usualColumns, printMore } = entry;
      const command = group.command(usage).description(entry.about);
      for (const option of Object.entries(needs)) command.requiredOption(...option);
      for (const option of Object.entries(takes)) command.option(...option);
      command.action(async () => {
        const shared = office.opts();
        const desk = await openDesk(shared);
        const result = await entry.run(desk, command.opts(), ...command.args);
        print(result, shared, columns(desk));
        if (!shared.json) printMore?.(result, desk);
      });
    }
  }
}
