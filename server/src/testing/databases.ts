import { mkdirSync, mkdtempSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { extract } from 'tar';
import { inject } from 'vitest';
import { createContext, type Context } from '../platform/context';
import { embeddedFolder, openDatabase, openEmbedded, type Database } from '../platform/database';
import { readSettings } from '../platform/settings';
import { createPostgresDatabase, onPostgres } from './postgres-databases';
import { runServer, type TestServer } from './running';

/** A new folder that is deleted after the run. */
export const scratchFolder = (): string => mkdtempSync(join(inject('scratchRoot'), 'folder-'));

/** Emptying an embedded database for the worker's next test file is much faster than starting another. */
const spare: Database[] = [];

async function emptyForReuse(database: Database): Promise<void> {
  // `saved` is a checkpoint's.
  await database.pglite!.exec('reset all; drop schema if exists saved cascade');
  await database.pglite!.exec(`do $$ begin execute (
    select 'truncate ' || string_agg(quote_ident(tablename), ', ') || ' restart identity'
    from pg_tables where schemaname = 'public' and tablename <> 'migrations'); end $$`);
  spare.push(database);
}

/** An empty, migrated database: PostgreSQL if TEST_DATABASE_URL is set, else the embedded one in memory. */
export async function openTestDatabase(): Promise<Database & { url: string }> {
  const template = inject('databaseTemplate');
  if (!onPostgres) {
    const database = spare.pop() ?? (await openEmbedded({ loadDataDir: new Blob([readFileSync(template)]) }));
    return { ...database, url: 'memory', close: () => emptyForReuse(database) };
  }
  const url = await createPostgresDatabase(template);
  return { ...(await openDatabase({ databaseUrl: url, dataDir: '', databaseConnections: 10 })), url };
}

/** The settings that say where data is kept. */
export type Storage = { DATA_DIR: string; DATABASE_URL?: string };

/** An empty, migrated database that outlasts a process: PostgreSQL as above, else the embedded one on disk. */
export async function newStorage(): Promise<Storage> {
  const dataDir = scratchFolder();
  const template = inject('databaseTemplate');
  if (onPostgres) return { DATA_DIR: dataDir, DATABASE_URL: await createPostgresDatabase(template) };
  mkdirSync(embeddedFolder({ dataDir }));
  await extract({ file: template, cwd: embeddedFolder({ dataDir }) });
  return { DATA_DIR: dataDir };
}

/** Opens a storage in this process, for as long as `work` takes. */
export async function inStorage<T>(storage: Storage, work: (context: Context) => PromiseLike<T>): Promise<T> {
  const settings = readSettings('serve', storage);
  const database = await openDatabase(settings);
  try {
    return await work(createContext(settings, database));
  } finally {
    await database.close();
  }
}

/** Runs the server in this process on a storage, for as long as `work` takes. */
export async function serveStorage<T>(storage: Storage, work: (server: TestServer) => Promise<T>): Promise<T> {
  const server = await runServer(await openDatabase(readSettings('serve', storage)), storage);
  return work(server).finally(server.stop);
}
