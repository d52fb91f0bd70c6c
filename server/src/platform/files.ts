import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import { HOUR, MINUTE, plus } from './clock';
import { afterCommit, transact, type Context } from './context';
import { rows } from './database';
import { ApiError } from './errors';
import { newId } from './ids';
import type { Job } from './jobs';
import type { Settings } from './settings';
import { looseFiles } from './tables';

export const filesFolder = ({ dataDir }: Pick<Settings, 'dataDir'>): string => join(dataDir, 'files');

/** On disk before it returns. Records get their files through `storeFile`. */
export async function writeStoredFile(settings: Settings, id: string, bytes: Uint8Array): Promise<void> {
  const folder = filesFolder(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(join(folder, id), bytes, { mode: 0o600, flag: 'wx', flush: true });
}

export async function listStoredFiles(settings: Settings): Promise<Set<string>> {
  const folder = filesFolder(settings);
  const entries = existsSync(folder) ? await readdir(folder, { withFileTypes: true }) : [];
  return new Set(entries.flatMap((entry) => (entry.isFile() ? entry.name : [])));
}

const KEEP_LOCK = sql`hashtext('keep files')`;

/** While `work` runs, no process deletes a file. Those discarded meanwhile stay loose until the next sweep. */
export function keepingFiles<T>({ database }: Context, work: () => Promise<T>): Promise<T> {
  // The embedded database has no other process, and no second connection to hold a lock with.
  if (!database.pool) return work();
  return database.transaction(async (holder) => {
    await holder.execute(sql`set local idle_in_transaction_session_timeout = 0`);
    await holder.execute(sql`select pg_advisory_xact_lock(${KEEP_LOCK})`);
    return work();
  });
}

async function erase({ db, settings }: Context, ids: string[]): Promise<void> {
  const [lock] = await rows<{ free: boolean }>(db, sql`select pg_try_advisory_xact_lock_shared(${KEEP_LOCK}) as free`);
  if (!lock?.free) return;
  for (const id of ids) await rm(join(filesFolder(settings), id), { force: true });
  await db.delete(looseFiles).where(inArray(looseFiles.id, ids));
}

/**
 * Writes a file, then lets `record` store what points at it, in a transaction. So there is never a record without
 * its file; and a file without its record stays listed as loose until it is swept away.
 */
export async function storeFile<T>(
  context: Context,
  bytes: Uint8Array,
  record: (tx: Context, fileId: string) => Promise<T>
): Promise<T> {
  const id = newId();
  await context.db.insert(looseFiles).values({ id, dueAt: plus(context.clock.now(), HOUR) });
  await writeStoredFile(context.settings, id, bytes);
  try {
    return await transact(context, async (tx) => {
      await tx.db.delete(looseFiles).where(eq(looseFiles.id, id));
      return record(tx, id);
    });
  } catch (error) {
    // Only a refusal is sure not to have committed.
    if (error instanceof ApiError) await erase(context, [id]);
    throw error;
  }
}

export async function readStoredFile({ settings }: Context, id: string): Promise<Readable> {
  return (await open(join(filesFolder(settings), id))).createReadStream();
}

/** Deletes files once the transaction that drops their records has committed. */
export async function discardFiles(tx: Context, ids: string[]): Promise<void> {
  if (!ids.length) return;
  await tx.db.insert(looseFiles).values(ids.map((id) => ({ id, dueAt: tx.clock.now() })));
  await afterCommit(tx, (context) => erase(context, ids));
}

export const sweepLooseFiles: Job = {
  name: 'sweep loose files',
  every: 10 * MINUTE,
  async run(context) {
    const due = await context.db
      .select()
      .from(looseFiles)
      .where(lte(looseFiles.dueAt, context.clock.now()))
      .limit(1000);
    await erase(
      context,
      due.map(({ id }) => id)
    );
  },
};
