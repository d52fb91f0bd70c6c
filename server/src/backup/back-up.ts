import { existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { companies } from '../companies/tables';
import { documents } from '../documents/tables';
import type { Context } from '../platform/context';
import { rows } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { filesFolder, keepingFiles, listStoredFiles } from '../platform/files';
import { requireKnownSchema, schemaVersion } from '../platform/migrate';
import { writeArchive, type Entry } from './archive';
import { FORMAT, manifestEntry, type Manifest } from './manifest';
import { countRows, listTables, readRows, tableList } from './rows';

export interface Backup {
  manifest: Manifest;
  /** Files that have a record, but are not in the folder. */
  missing: string[];
}

async function survey({ db, settings, clock }: Context): Promise<Backup> {
  const tables = await listTables(db);
  // Holds off a migration, and nothing else.
  await db.execute(sql`lock table ${tableList(tables)} in access share mode`);
  const schema = await schemaVersion(db);
  requireKnownSchema(schema);

  const recorded = await rows<{ id: string }>(
    db,
    sql`select ${documents.id} from ${documents}
        union select ${companies.logoId} from ${companies} where ${companies.logoId} is not null`
  );
  const stored = await listStoredFiles(settings);
  const files = recorded.flatMap(({ id }) => (stored.has(id) ? id : []));
  const missing = recorded.flatMap(({ id }) => (stored.has(id) ? [] : id));
  if (missing.length && !files.length) {
    throw new OperatorError(`None of this database's files is in ${filesFolder(settings)}. Set the server's DATA_DIR.`);
  }
  const manifest = { format: FORMAT, schema, createdAt: clock.now(), rows: await countRows(db, tables), files };
  return { manifest, missing };
}

async function* entries({ db, settings }: Context, manifest: Manifest): AsyncGenerator<Entry> {
  yield manifestEntry(manifest);
  for (const table of Object.keys(manifest.rows)) {
    let part = 0;
    for await (const json of readRows(db, table))
      yield { path: `tables/${table}/${++part}.json`, bytes: Buffer.from(json) };
  }
  for (const id of manifest.files)
    yield { path: `files/${id}`, bytes: await readFile(join(filesFolder(settings), id)) };
}

/** Writes the database and its files as they are at one moment, while servers go on using both. */
export async function backUp(context: Context, file: string): Promise<Backup> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  const partial = `${file}.partial`;
  try {
    const backup = await keepingFiles(context, () =>
      context.database.transaction(async (db) => {
        await db.execute(sql`set transaction isolation level repeatable read, read only`);
        await db.execute(sql`set local idle_in_transaction_session_timeout = 0`);
        const snapshot = { ...context, db };
        const surveyed = await survey(snapshot);
        await writeArchive(partial, entries(snapshot, surveyed.manifest));
        return surveyed;
      })
    );
    await rename(partial, file);
    return backup;
  } finally {
    await rm(partial, { force: true });
  }
}
