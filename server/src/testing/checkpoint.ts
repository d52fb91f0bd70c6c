import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { listTables } from '../backup/rows';
import { rows, type Db } from '../platform/database';
import { filesFolder } from '../platform/files';

/** Every row of every table, and every file, in a form that compares across databases. */
export async function everything({ db, dataDir }: { db: Db; dataDir: string }) {
  const selects = (await listTables(db)).map((table) => `select '${table} ' || t::text as row from ${table} t`);
  const stored = await db.transaction(async (tx) => {
    await tx.execute(sql`set local time zone 'UTC'`);
    return rows<{ row: string }>(tx, sql.raw(selects.join(' union all ')));
  });
  const folder = filesFolder({ dataDir });
  const files = (existsSync(folder) ? readdirSync(folder) : []).map(
    (id) => `file ${id} ${readFileSync(join(folder, id), 'base64')}`
  );
  return [...stored.map(({ row }) => row), ...files].sort();
}

/** Remembers a running server's data, so that each of many calls can start from the same records. */
export async function checkpoint({ db, dataDir }: { db: Db; dataDir: string }) {
  const run = (statements: string[]) =>
    db.execute(sql.raw(`do $$ begin set local session_replication_role = replica; ${statements.join(';')}; end $$`));
  await run([
    'create schema saved',
    'create table saved.changes (name text)',
    `create function saved.note() returns trigger language plpgsql
     as 'begin insert into saved.changes values (tg_table_name); return null; end'`,
    ...(await listTables(db)).flatMap((table) => [
      `create table saved.${table} as table ${table}`,
      `create trigger note after insert or update or delete on ${table} for each row execute function saved.note()`,
    ]),
  ]);
  const folder = filesFolder({ dataDir });
  cpSync(folder, `${folder}.saved`, { recursive: true });
  const changedTables = async () =>
    (await rows<{ name: string }>(db, sql`select distinct name from saved.changes`)).map(({ name }) => name);

  return {
    /** The tables that have changed since, rate limits aside. */
    changed: async () => (await changedTables()).filter((name) => name !== 'rate_limits'),
    async rewind() {
      const tables = await changedTables();
      const refills = tables.map((table) => `delete from ${table}; insert into ${table} table saved.${table}`);
      await run([...refills, 'delete from saved.changes']);
      if (tables.includes('loose_files')) cpSync(`${folder}.saved`, folder, { recursive: true, force: false });
    },
  };
}
