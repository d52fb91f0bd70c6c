import { lte } from 'drizzle-orm';
import { afterAll } from 'vitest';
import { SettableClock } from '../platform/clock';
import { createContext, type Context } from '../platform/context';
import { readSettings } from '../platform/settings';
import { outbox } from '../platform/tables';
import { startServer } from '../server';
import { Client } from './client';
import { openTestDatabase, scratchFolder } from './databases';

/** A Monday. */
export const TEST_START = '2027-01-11T09:00:00.000Z';

export type TestServer = Awaited<ReturnType<typeof testServer>>;

/**
 * The real server on a free port and an empty database, until the end of the test file. Await it at the file's top.
 * Timed work and mail run only in `runJobs`.
 */
export async function testServer(env: NodeJS.ProcessEnv = {}, parts: Partial<Context> = {}, webRoot = scratchFolder()) {
  const database = await openTestDatabase();
  const clock = new SettableClock();
  clock.set(TEST_START);
  const settings = readSettings('serve', {
    PORT: '0',
    DATA_DIR: scratchFolder(),
    DATABASE_URL: database.url,
    LOG_LEVEL: 'error',
    ...env,
  });
  const server = await startServer(createContext(settings, database, { clock, ...parts }), webRoot);
  afterAll(async () => {
    await server.close();
    await database.close();
  });

  const { url, context, jobs } = server;
  async function runJobs(): Promise<void> {
    for (const job of jobs) await job.run(context);
    while (await database.db.$count(outbox, lte(outbox.dueAt, clock.now()))) await jobs.at(-1)!.run(context);
  }
  return { url, context, db: database.db, clock, guest: new Client(url), runJobs };
}
