import { afterAll } from 'vitest';
import type { Context } from '../platform/context';
import { openTestDatabase, scratchFolder } from './databases';
import { runServer } from './running';

/** A Monday. */
export const TEST_START = '2027-01-11T09:00:00.000Z';

/**
 * The real server on a free port and an empty database, until the end of the test file. Await it at the file's top.
 * Timed work and mail run only in `runJobs`.
 */
export async function testServer(env: NodeJS.ProcessEnv = {}, parts: Partial<Context> = {}, webRoot = scratchFolder()) {
  const database = await openTestDatabase();
  const server = await runServer(
    database,
    { DATA_DIR: scratchFolder(), DATABASE_URL: database.url, ...env },
    { parts, webRoot }
  );
  server.clock.set(TEST_START);
  afterAll(server.stop);
  return server;
}
