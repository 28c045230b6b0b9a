import { COMPANY_COLUMNS } from './office/people.js';
import { print, printTableBelow } from './output.js';

// The server's modules load only when a command needs them, which keeps `office` quick to start.
const operations = () => import('./operations.js');

function printPruned(result, options) {
  if (options.json) return print(result, options);
  const { files, kept, deleted } = result;
  const outcome = deleted
    ? 'Deleted them.'
    : 'Check that it is the right one, then add --yes to delete them.';
  const found = `Picture files that the database does not name: ${files.length} of ${files.length + kept}.`;
  console.log(files.length > 0 ? `${found} ${outcome}` : found);
  printTableBelow(files, { File: 'path', Bytes: 'bytes', Stored: 'storedAt' });
}

/** Adds a command that runs this export of operations.js, and shows its result. */
const add = (parent, name, operation, show = print) =>
  parent
    .command(name)
    .option('--json', 'print JSON')
    .action(async (options) => show(await (await operations())[operation](options), options));

/** The commands of whoever runs the server. They read the same settings as `serve`. */
export function addOperatorCommands(program) {
  program
    .command('serve')
    .description(
      'serve the API and the app; reads PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL and TRUST_PROXY',
    )
    .action(async () => (await operations()).serve());
  add(program, 'backup', 'backup')
    .description('copy the SQLite database and the photos, also while serving')
    .requiredOption('--to <folder>', 'a new folder, which can be served as DATA_DIR');

  const company = program.command('company').description('manage this server’s companies');
  add(company, 'add', 'createCompany')
    .description('add a company and print its office key')
    .requiredOption('--name <name>', 'the name that workers see')
    .requiredOption('--time-zone <zone>', 'such as America/Sao_Paulo')
    .requiredOption('--currency <code>', 'such as BRL')
    .option('--locale <locale>', 'such as pt-BR: its country says whether 08/01 is in January');
  const printCompanies = (companies, options) => print(companies, options, COMPANY_COLUMNS);
  add(company, 'list', 'listCompanies', printCompanies).description('list the companies');
  add(company, 'new-key', 'newOfficeKey')
    .description('replace a lost or leaked office key')
    .requiredOption('--id <id>', 'the company’s id');

  const account = program.command('account').description('manage workers’ accounts');
  add(account, 'reset', 'resetAccount')
    .description('lock an account and print a link that sets a new password')
    .requiredOption('--email <email>', 'the account’s email');

  add(program, 'prune', 'prune', printPruned)
    .description('list the picture files that the database does not name')
    .option('--yes', 'delete them');
  add(program, 'move', 'move')
    .description('copy a stopped server’s SQLite database into an empty PostgreSQL one')
    .requiredOption('--to <url>', 'a postgres:// address');
}
