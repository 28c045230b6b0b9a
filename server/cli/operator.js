import { print } from './output.js';

// The server's modules load only when a command needs them, which keeps `office` quick to start.
const operations = () => import('./operations.js');

/** The commands of whoever runs the server. They read the same settings as `serve`. */
export function addOperatorCommands(program) {
  const command = (parent, name, description, operation, columns) =>
    parent
      .command(name)
      .description(description)
      .option('--json', 'print JSON')
      .action(async (options) =>
        print(await (await operations())[operation](options), options, columns),
      );

  program
    .command('serve')
    .description(
      'serve the API and the app; reads PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL and TRUST_PROXY',
    )
    .action(async () => (await operations()).serve());

  command(
    program,
    'backup',
    'copy the SQLite database and the photos, also while serving',
    'backup',
  ).requiredOption('--to <folder>', 'a new folder, which can be served as DATA_DIR');

  const company = program.command('company').description('manage this server’s companies');
  command(company, 'add', 'add a company and print its office key', 'createCompany')
    .requiredOption('--name <name>', 'the name that workers see')
    .requiredOption('--time-zone <zone>', 'such as America/Sao_Paulo')
    .requiredOption('--currency <code>', 'such as BRL')
    .option('--locale <locale>', 'such as pt-BR: its country says whether 08/01 is in January');
  command(company, 'list', 'list the companies', 'listCompanies', {
    Id: 'id',
    Name: 'name',
    'Time zone': 'timeZone',
    Currency: 'currency',
    Locale: 'locale',
  });
  command(company, 'new-key', 'replace a lost or leaked office key', 'newOfficeKey').requiredOption(
    '--id <id>',
    'the company’s id',
  );

  const account = program.command('account').description('manage workers’ accounts');
  command(
    account,
    'reset',
    'lock an account and print a link that sets a new password',
    'resetAccount',
  ).requiredOption('--email <email>', 'the account’s email');
}
