import { existsSync } from 'node:fs';
import pg from 'pg';
import { createContext, type Context } from '../platform/context';
import { embeddedFolder, openDatabase, type Database } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { unwrapped } from '../platform/failures';
import { migrate, schemaVersion } from '../platform/migrate';
import { readSettings, usesPostgres, type Settings } from '../platform/settings';

type Work = (context: Context) => Promise<void>;

/** Names the database, without its password. */
export function databaseName(settings: Settings): string {
  if (!usesPostgres(settings)) return settings.databaseUrl ?? embeddedFolder(settings);
  const { host, port, database } = new pg.Client(settings.databaseUrl);
  return `PostgreSQL at ${host}:${port}/${database}`;
}

async function requireConnection(settings: Settings, { pool }: Database): Promise<void> {
  try {
    await pool?.query('select');
  } catch (error) {
    const { message, code } = unwrapped(error);
    throw new OperatorError(
      code === 'ERR_INVALID_URL'
        ? 'DATABASE_URL: is not a URL. Percent-encode any special characters in the password.'
        : `Cannot connect to ${databaseName(settings)}: ${message || code}. Check DATABASE_URL.`
    );
  }
}

/** Opens the database as it is, for as long as `work` takes. */
export async function withDatabase(settings: Settings, work: Work): Promise<void> {
  const database = await openDatabase(settings);
  try {
    await requireConnection(settings, database);
    await work(createContext(settings, database));
  } finally {
    await database.close();
  }
}

/** With a setting forgotten, a command must not make itself an empty database and report success. */
export function withExistingDatabase(work: Work): Promise<void> {
  const settings = readSettings('serve');
  const none = new OperatorError(
    `There is no data in ${databaseName(settings)}. Set the same DATA_DIR and DATABASE_URL as for the server.`
  );
  if (!usesPostgres(settings) && !existsSync(embeddedFolder(settings))) throw none;
  return withDatabase(settings, async (context) => {
    if (!(await schemaVersion(context.db))) throw none;
    await work(context);
  });
}

/** Brings the database to this release's schema before `work`. */
export function migrated(work: Work): Work {
  return async (context) => {
    await context.database.transaction(migrate);
    await work(context);
  };
}
