import { mkdtempSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inject } from 'vitest';
import { openDatabase, openEmbedded, type Database } from '../platform/database';
import { createPostgresDatabase, onPostgres } from './postgres-databases';

/** A new folder that is deleted after the run. */
export const scratchFolder = (): string => mkdtempSync(join(inject('scratchRoot'), 'folder-'));

/** An empty, migrated database: PostgreSQL if TEST_DATABASE_URL is set, else the embedded one in memory. */
export async function openTestDatabase(): Promise<Database & { url: string }> {
  const template = inject('databaseTemplate');
  if (!onPostgres)
    return { ...(await openEmbedded({ loadDataDir: new Blob([readFileSync(template)]) })), url: 'memory' };
  const url = await createPostgresDatabase(template);
  return { ...(await openDatabase({ databaseUrl: url, dataDir: '', databaseConnections: 10 })), url };
}
