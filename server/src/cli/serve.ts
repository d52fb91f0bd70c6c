import { APP_NAME } from '@nahstelle/contract';
import type { Context } from '../platform/context';
import { logFailure } from '../platform/failures';
import { outboxFolder } from '../platform/mail';
import { checkFitToServe, readSettings, type Mode } from '../platform/settings';
import { databaseName, migrated, withDatabase } from './open';

async function runUntilStopped(context: Context): Promise<void> {
  const { settings, log } = context;
  // Loaded here, since the other commands need none of it.
  const [{ prepareFor }, { startServer }] = await Promise.all([import('../sample/prepare'), import('../server')]);
  await prepareFor(context);
  const server = await startServer(context);
  // Node would print the error's message, which can quote what people wrote.
  process.on('uncaughtException', (error) => {
    logFailure(log, error, 'uncaught');
    process.exit(1);
  });
  // The listeners stay: under npm, one Ctrl-C arrives twice.
  const stopped = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  server.startJobs();

  console.log(`Database: ${databaseName(settings)}`);
  if (!settings.smtpUrl) console.log(`Mail is not sent, but written to ${outboxFolder(settings)}`);
  console.log(`${APP_NAME} is ready at ${server.url}`);
  await stopped;
  await server.close();
}

export async function serve(mode: Mode): Promise<void> {
  const settings = readSettings(mode);
  checkFitToServe(settings);
  await withDatabase(settings, migrated(runUntilStopped));
}
