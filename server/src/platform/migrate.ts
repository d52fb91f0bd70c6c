import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { paths } from '../paths';
import { rows, type Db } from './database';
import { OperatorError } from './errors';

/** The number of migrations that a database has had. */
export async function schemaVersion(db: Db): Promise<number> {
  const [row] = await rows<{ version: number }>(db, sql`select count(*)::int as version from migrations`);
  return row?.version ?? 0;
}

/**
 * Brings the schema to `version`, by default the newest. Run it in a transaction: processes that start together then
 * take turns. Drizzle's own migrator takes no lock, and cannot stop at the version of a backup.
 */
export async function migrate(tx: Db, version?: number): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder: paths.migrations });
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
  await tx.execute(sql`create table if not exists migrations (version int primary key, hash text not null)`);
  const current = await schemaVersion(tx);
  const needed = Math.max(current, version ?? 0);
  if (needed > known.length) {
    throw new OperatorError(
      `This data is from a newer release (schema ${needed}; this release knows ${known.length}). ` +
        'Nothing was changed. Upgrade the program.'
    );
  }
  for (const [index, { sql: statements, hash }] of known.slice(current, version).entries()) {
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into migrations values (${current + index + 1}, ${hash})`);
  }
}
