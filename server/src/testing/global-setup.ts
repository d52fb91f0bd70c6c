import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { openDatabase } from '../platform/database';
import { migrate } from '../platform/migrate';
import { createPostgresDatabase, onPostgres } from './postgres-databases';
import { emptySnapshot } from './running';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated database to copy: its name on PostgreSQL, else the path of a snapshot. */
    databaseTemplate: string;
    /** Deleted after the run. */
    scratchRoot: string;
  }
}

async function postgresTemplate(): Promise<string> {
  const databaseUrl = await createPostgresDatabase();
  const database = await openDatabase({ databaseUrl, dataDir: '', databaseConnections: 1 });
  await database.transaction(migrate).finally(database.close);
  return new URL(databaseUrl).pathname.slice(1);
}

async function snapshot(file: string): Promise<string> {
  writeFileSync(file, Buffer.from(await (await emptySnapshot()).arrayBuffer()));
  return file;
}

export default async function setUp(project: TestProject): Promise<() => void> {
  const root = mkdtempSync(join(tmpdir(), 'nahstelle-test-'));
  project.provide('scratchRoot', root);
  project.provide('databaseTemplate', await (onPostgres ? postgresTemplate() : snapshot(join(root, 'snapshot.tar'))));
  return () => rmSync(root, { recursive: true, force: true });
}
