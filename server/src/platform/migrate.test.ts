import { expect, test } from 'vitest';
import { openTestDatabase } from '../testing/databases';
import { migrate, schemaVersion } from './migrate';

test('migrating again changes nothing, and a newer database is refused', async ({ onTestFinished }) => {
  const database = await openTestDatabase();
  onTestFinished(database.close);
  const version = await schemaVersion(database.db);
  await database.transaction(migrate);
  expect(await schemaVersion(database.db)).toBe(version);

  const onNewer = database.transaction(async (tx) => {
    await tx.execute(`insert into migrations values (${version + 1}, 'later')`);
    await migrate(tx);
  });
  await expect(onNewer).rejects.toThrow(`schema ${version + 1}; this release knows ${version}`);
});
