import { lte } from 'drizzle-orm';
import { SettableClock } from '../platform/clock';
import { createContext, type Context } from '../platform/context';
import { openEmbedded, type Database } from '../platform/database';
import { migrate } from '../platform/migrate';
import { readSettings, type Mode } from '../platform/settings';
import { outbox } from '../platform/tables';
import { prepareFor } from '../sample/prepare';
import { startServer } from '../server';
import { Client } from './client';

/** An empty, migrated embedded database, from which others start several times faster. */
export async function emptySnapshot(): Promise<Blob> {
  const database = await openEmbedded();
  await database.transaction(migrate);
  return database.pglite!.dumpDataDir('none').finally(database.close);
}

export type TestServer = Awaited<ReturnType<typeof runServer>>;

/** The real server in this process, on a free port, with a clock that can be set. Closing it closes `database` too. */
export async function runServer(
  database: Database,
  env: NodeJS.ProcessEnv,
  { parts, webRoot, mode = 'serve' }: { parts?: Partial<Context>; webRoot?: string; mode?: Mode } = {}
) {
  const clock = new SettableClock();
  const settings = readSettings(mode, { PORT: '0', LOG_LEVEL: 'error', ...env });
  const base = createContext(settings, database, { clock, ...parts });
  await prepareFor(base);
  const { url, context, jobs, startJobs, close } = await startServer(base, webRoot);

  async function runJobs(): Promise<void> {
    for (const job of jobs) await job.run(context);
    while (await database.db.$count(outbox, lte(outbox.dueAt, clock.now()))) await jobs.at(-1)!.run(context);
  }
  const { dataDir } = settings;
  const stop = (): Promise<void> => close().then(database.close);
  return { url, dataDir, context, db: database.db, clock, guest: new Client(url), runJobs, startJobs, stop };
}

/** A database for a second server, whose end leaves it open. */
export const borrowed = (database: Database): Database => ({ ...database, close: async () => undefined });
