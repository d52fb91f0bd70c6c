import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { paths } from '../paths';
import { rows, type Db } from './database';
import { OperatorError } from './errors';

const knownMigrations = (): MigrationMeta[] => readMigrationFiles({ migrationsFolder: paths.migrations });

/** The number of migrations that a database has had: 0 for a new one. */
export async function schemaVersion(db: Db): Promise<number> {
  const isOurs = (await rows(db, sql`select where to_regclass('migrations') is not null`)).length;
  return isOurs ? db.$count(sql`migrations`) : 0;
}

export function fromNewerRelease(what: string, found: number, known: number): OperatorError {
  return new OperatorError(
    `This data is from a newer release (${what} ${found}; this release knows ${known}). ` +
      'Nothing was changed. Upgrade the program.'
  );
}

export function requireKnownSchema(version: number): void {
  const { length } = knownMigrations();
  if (version > length) throw fromNewerRelease('schema', version, length);
}

/** In any other encoding, the server would start and then fail on the first umlaut or emoji. */
async function requireUtf8(db: Db): Promise<void> {
  if ((await rows(db, sql`select where current_setting('server_encoding') = 'UTF8'`)).length) return;
  throw new OperatorError('The database must use UTF8. Create it with: createdb --encoding=UTF8 --template=template0');
}

/**
 * Brings the schema to `version`, by default the newest. Run it in a transaction: processes that start together then
 * take turns. Drizzle's own migrator takes no lock, and cannot stop at the version of a backup.
 */
export async function migrate(tx: Db, version?: number): Promise<void> {
  await requireUtf8(tx);
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
  await tx.execute(sql`create table if not exists migrations (version int primary key, hash text not null)`);
  const current = await schemaVersion(tx);
  requireKnownSchema(current);
  for (const [index, { sql: statements, hash }] of knownMigrations().slice(current, version).entries()) {
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into migrations values (${current + index + 1}, ${hash})`);
  }
}
