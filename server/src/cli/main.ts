#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from '../platform/errors';
import { serve } from './serve';

const program = new Command('nahstelle');
program
  .command('demo')
  .description('Run the server and the browser app with sample data')
  .action(() => serve('demo'));
program
  .command('serve')
  .description('Run the server and the browser app')
  .action(() => serve('serve'));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
