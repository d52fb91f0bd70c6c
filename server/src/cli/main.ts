#!/usr/bin/env node
import { APP_NAME } from '@nahstelle/contract';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { settingsHelp } from '../platform/settings';
import { backUpTo, importAddressFile, restoreFrom } from './data';
import { explain } from './explain';
import { approve, showCompanies, showReports, suspend } from './moderation';
import { columns } from './print';
import { serve } from './serve';

const program = new Command('nahstelle')
  .description(`${APP_NAME}'s server and browser app, and the operator's commands.`)
  .version(version)
  .showHelpAfterError('(add --help for the usage)')
  .addHelpText(
    'after',
    `
Settings are environment variables. Give every command the same ones as the server.
${columns(Object.entries(settingsHelp), '  ')}

The embedded database serves one process at a time, so stop the server before another command.
On PostgreSQL, commands run beside the server. The exit code is 0 on success, else 1.`
  );

program
  .command('demo')
  .summary('run the app with made-up data, to try it')
  .description('Run the server and the browser app with made-up companies and accounts. Refuses a public address.')
  .action(() => serve('demo'));
program
  .command('serve')
  .summary('run the app for real use')
  .description('Run the server and the browser app, after upgrading the database. SIGTERM lets requests finish.')
  .action(() => serve('serve'));

const companies = program.command('companies').description('list, approve and suspend companies');
companies
  .command('list', { isDefault: true })
  .description('list companies with their ids, states and admins')
  .option('--waiting', 'only those that wait for approval')
  .action(({ waiting = false }) => showCompanies(waiting));
companies
  .command('approve')
  .description('let a company publish and use Talent Search; also lifts a suspension')
  .argument('<id>', "the company's id")
  .action(approve);
companies
  .command('suspend')
  .description('take a company out of search, Talent Search and chat, until it is approved again')
  .argument('<id>', "the company's id")
  .action(suspend);

program
  .command('reports')
  .description('list what candidates have reported, or show one report in full')
  .argument('[id]', "a report's id")
  .action(showReports);
program
  .command('addresses')
  .description('import house-level points for addresses')
  .command('import')
  .description('add the addresses of a file; importing it again changes nothing')
  .argument('<file>', 'an OpenAddresses CSV file')
  .action(importAddressFile);
program
  .command('backup')
  .summary('write the database and all files to one archive')
  .description('Write the database and all files, as they are at one moment, to one archive. It is not encrypted.')
  .argument('<file>', 'a .tar.gz file that does not exist yet')
  .action(backUpTo);
program
  .command('restore')
  .summary('load a backup into an empty database')
  .description('Load a backup into an empty database, embedded or PostgreSQL, whole or not at all.')
  .argument('<file>', 'a file written by "backup"')
  .action(restoreFrom);

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', () => undefined);
try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
