import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { filesFolder, listStoredFiles, writeStoredFile } from '../platform/files';
import { migrate, schemaVersion } from '../platform/migrate';
import { damaged, readArchive } from './archive';
import { readManifest, type Manifest } from './manifest';
import { bulkLoad, countRows, insertRows, listTables, tableList } from './rows';

/** Says what a backup holds, or why this release cannot restore it. Needs no database. */
export async function inspectBackup(file: string): Promise<Manifest> {
  for await (const first of readArchive(file)) return readManifest(file, first);
  throw damaged(file, 'it is empty');
}

/** Gives the database the backup's schema. It may be new, or one on which a server was started but never used. */
async function prepareTables(tx: Db, { schema }: Manifest): Promise<string[]> {
  await migrate(tx, schema);
  const tables = await listTables(tx);
  const inUse = async (): Promise<boolean> => Object.values(await countRows(tx, tables)).some(Boolean);
  // The first look spares a live server the lock.
  if ((await schemaVersion(tx)) === schema && !(await inUse())) {
    await tx.execute(sql`lock table ${tableList(tables)}`);
    if (!(await inUse())) return tables;
  }
  throw new OperatorError('The database is not empty, so nothing was restored. Set a new DATABASE_URL or DATA_DIR.');
}

/**
 * Restores a backup whole or not at all, then brings it to this release's schema. Files of this same backup may be
 * there already: after a restore that was interrupted, or when only the database moves.
 */
export async function restore({ database, settings }: Context, file: string): Promise<Manifest> {
  const manifest = await inspectBackup(file);
  const folder = filesFolder(settings);
  const awaited = new Set(manifest.files);
  const present = await listStoredFiles(settings);
  if ([...present].some((id) => !awaited.has(id))) {
    throw new OperatorError(`${folder} holds other files, so nothing was restored. Set a new DATA_DIR.`);
  }

  async function restoreFile(id: string, bytes: Buffer): Promise<void> {
    if (present.has(id)) {
      const found = await readFile(join(folder, id));
      if (found.equals(bytes)) return;
      const isCutShort = found.equals(bytes.subarray(0, found.length));
      if (!isCutShort) throw new OperatorError(`${join(folder, id)} differs from the backup's. Set a new DATA_DIR.`);
      await rm(join(folder, id));
    }
    await writeStoredFile(settings, id, bytes);
  }

  async function load(tx: Db): Promise<void> {
    const tables = await prepareTables(tx, manifest);
    await bulkLoad(tx, tables, async () => {
      for await (const { path, bytes } of readArchive(file)) {
        const [kind, name = ''] = path.split('/');
        if (kind === 'tables' && tables.includes(name)) await insertRows(tx, name, bytes.toString());
        if (kind === 'files' && awaited.delete(name)) await restoreFile(name, bytes);
      }
      const counts = await countRows(tx, tables);
      const [lacking] = [...tables.filter((table) => counts[table] !== (manifest.rows[table] ?? 0)), ...awaited];
      if (lacking) throw damaged(file, `${lacking} is incomplete`);
    });
    await migrate(tx);
  }

  await database.transaction((tx) =>
    load(tx).catch(async (error: unknown) => {
      const written = manifest.files.filter((id) => !awaited.has(id) && !present.has(id));
      for (const id of written) await rm(join(folder, id), { force: true });
      throw error;
    })
  );
  await database.db.execute(sql`vacuum (analyze)`);
  return manifest;
}
