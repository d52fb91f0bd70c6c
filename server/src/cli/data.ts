import { backUp } from '../backup/back-up';
import type { Manifest } from '../backup/manifest';
import { inspectBackup, restore } from '../backup/restore';
import { describeSkipped, importAddresses } from '../places/import';
import { OperatorError } from '../platform/errors';
import { filesFolder } from '../platform/files';
import { readSettings, type Settings } from '../platform/settings';
import { databaseName, migrated, withDatabase, withExistingDatabase } from './open';
import { counted } from './print';

const PROGRESS_EVERY = 100_000;

function lastingSettings(): Settings {
  const settings = readSettings('serve');
  if (settings.databaseUrl === 'memory') throw new OperatorError('DATABASE_URL is "memory", which would keep nothing.');
  return settings;
}

export function importAddressFile(file: string): Promise<void> {
  const addresses = (count: number): string => counted(count, 'address', 'addresses');
  return withDatabase(
    lastingSettings(),
    migrated(async ({ database, settings }) => {
      let shown = 0;
      const result = await importAddresses(database, file, (count) => {
        if (count >= shown + PROGRESS_EVERY) console.error(`${addresses((shown = count))}…`);
      });
      console.log(`Imported ${addresses(result.imported)} into ${databaseName(settings)}.`);
      for (const line of describeSkipped(result)) console.log(line);
    })
  );
}

function contents({ rows, files }: Manifest): string {
  const total = Object.values(rows).reduce((sum, count) => sum + count, 0);
  return `${counted(total, 'row')} and ${counted(files.length, 'file')}`;
}

export function backUpTo(file: string): Promise<void> {
  return withExistingDatabase(async (context) => {
    const { manifest, missing } = await backUp(context, file);
    console.log(`Wrote ${contents(manifest)} from ${databaseName(context.settings)} to ${file}.`);
    if (!missing.length) return;
    const lost = `${counted(missing.length, 'file')} that should be in ${filesFolder(context.settings)}`;
    throw new OperatorError(`The backup lacks ${lost}, such as ${missing[0]}.`);
  });
}

export async function restoreFrom(file: string): Promise<void> {
  const settings = lastingSettings();
  // A file that is refused leaves not even an empty database behind.
  await inspectBackup(file);
  await withDatabase(settings, async (context) => {
    const manifest = await restore(context, file);
    console.log(`Restored ${contents(manifest)}, as of ${manifest.createdAt}, into ${databaseName(settings)}.`);
  });
}
