// Rows travel as JSON that the database writes and reads itself, and tables are found in its catalogue. So this works
// on both drivers and on any version of the schema.
import { sql, type SQL } from 'drizzle-orm';
import { rows, type Db } from '../platform/database';

const BATCH_ROWS = 2000;

export const tableList = (names: string[]): SQL => sql.join(names.map(sql.identifier), sql`, `);

/** Without the record of migrations, events in transit, and what belongs to extensions. */
export async function listTables(db: Db): Promise<string[]> {
  const tables = await rows<{ name: string }>(
    db,
    sql`select relname as name from pg_class
        where relkind = 'r' and relnamespace = quote_ident(current_schema())::regnamespace
          and relname not in ('migrations', 'socket_io_attachments')
          and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
        order by relname`
  );
  return tables.map(({ name }) => name);
}

export async function countRows(db: Db, tables: string[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const table of tables) counts[table] = await db.$count(sql`${sql.identifier(table)}`);
  return counts;
}

/** A table's rows, as JSON arrays. */
export async function* readRows(tx: Db, table: string): AsyncGenerator<string> {
  await tx.execute(sql`declare dump cursor for select row_to_json(t.*)::text as json from ${sql.identifier(table)} t`);
  for (;;) {
    const batch = await rows<{ json: string }>(tx, sql.raw(`fetch ${BATCH_ROWS} from dump`));
    if (!batch.length) break;
    yield `[${batch.map(({ json }) => json).join(',\n')}]`;
  }
  await tx.execute(sql`close dump`);
}

export async function insertRows(tx: Db, table: string, json: string): Promise<void> {
  const name = sql.identifier(table);
  await tx.execute(sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${json}::text::json)`);
}

async function runAll(tx: Db, statements: { statement: string }[]): Promise<void> {
  for (const { statement } of statements) await tx.execute(sql.raw(statement));
}

/** Lets `load` fill the tables in any order, with no trigger firing. Foreign keys are checked afterwards. */
export async function bulkLoad(tx: Db, tables: string[], load: () => Promise<void>): Promise<void> {
  const ours = sql`${sql.param(tables)}::text[]::regclass[]`;
  const statements = (query: SQL): Promise<{ statement: string }[]> => rows(tx, query);
  const foreignKeys = sql`from pg_constraint where contype = 'f' and conrelid = any (${ours})`;
  const loosen = await statements(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as statement ${foreignKeys}
    union all select format('alter table %s disable trigger user', name) from unnest(${ours}) name`);
  const tighten = await statements(sql`
    select format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
      as statement ${foreignKeys}
    union all select format('alter table %s enable trigger user', name) from unnest(${ours}) name
    union all select format('select setval(%L, max(%I)) from %s', sequence, attname, attrelid::regclass)
      from pg_attribute, pg_get_serial_sequence(attrelid::regclass::text, attname) sequence
      where attrelid = any (${ours}) and atthasdef and sequence is not null`);

  await runAll(tx, loosen);
  await load();
  await runAll(tx, tighten);
}
