import { APP_NAME } from '@nahstelle/contract';
import type { Context } from '../platform/context';
import { logFailure } from '../platform/failures';
import { outboxFolder } from '../platform/mail';
import { checkFitToServe, readSettings, type Mode } from '../platform/settings';
import { databaseName, migrated, withDatabase } from './open';

/** The end of an npm script, or of `npx nahstelle`, that waits for this server. */
const AWAITED_BY_NPM = /^"?nahstelle"?$|(nahstelle|cli\.js) (demo|serve)$/;
const parent = process.ppid;

function askedToStop(): Promise<unknown> {
  return new Promise((stop) => {
    // The listeners stay: under npm, one Ctrl-C can arrive twice.
    process.on('SIGINT', stop).on('SIGTERM', stop);
    // npm hands SIGTERM to its shell, which ends without passing it on.
    if (AWAITED_BY_NPM.test(process.env.npm_lifecycle_script ?? ''))
      setInterval(() => process.ppid === parent || stop('orphaned'), 100).unref();
  });
}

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
  const stopped = askedToStop();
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
