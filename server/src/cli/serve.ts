import { APP_NAME } from '@nahstelle/contract';
import { createContext } from '../platform/context';
import { openDatabase } from '../platform/database';
import { migrate } from '../platform/migrate';
import { checkFitToServe, readSettings, type Mode } from '../platform/settings';
import { prepareFor } from '../sample/prepare';
import { startServer } from '../server';

export async function serve(mode: Mode): Promise<void> {
  const settings = readSettings(mode);
  checkFitToServe(settings);
  const database = await openDatabase(settings);
  await database.transaction(migrate);
  const context = createContext(settings, database);
  await prepareFor(context);
  const server = await startServer(context);
  server.startJobs();
  console.log(`${APP_NAME} is ready at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close().then(database.close));
}
