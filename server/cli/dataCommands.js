import { print, printTableBelow } from './output.js';

// The server's modules load only when a command needs them, which keeps `office` quick to start.
const operations = () => import('./operations.js');

function printPruned({ files, kept, deleted }) {
  const outcome = deleted
    ? 'Deleted them.'
    : 'Check that it is the right one, then add --yes to delete them.';
  const found = `Picture files that the database does not name: ${files.length} of ${files.length + kept}.`;
  console.log(files.length > 0 ? `${found} ${outcome}` : found);
  printTableBelow(files, { File: 'path', Bytes: 'bytes', Stored: 'storedAt' });
}

/** The operator's commands that move or remove stored data. */
export function addDataCommands(program) {
  program
    .command('prune')
    .description('list the picture files that the database does not name')
    .option('--yes', 'delete them')
    .option('--json', 'print JSON')
    .action(async (options) => {
      const result = await (await operations()).prune(options);
      return options.json ? print(result, options) : printPruned(result);
    });

  program
    .command('move')
    .description('copy a stopped server’s SQLite database into an empty PostgreSQL one')
    .requiredOption('--to <url>', 'a postgres:// address')
    .option('--json', 'print JSON')
    .action(async (options) => print(await (await operations()).move(options), options));
}
