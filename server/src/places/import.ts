import { sql } from 'drizzle-orm';
import type { Database, Db } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { readAddressFile, type SkipReason } from './address-file';
import type { AddressRow } from './tables';

export interface ImportResult {
  imported: number;
  skipped: Partial<Record<SkipReason, { rows: number; firstRow: number }>>;
}

const BATCH_ROWS = 10_000;

async function store(db: Db, batch: AddressRow[]): Promise<void> {
  // A file lists a house once for each of its flats; the first of those rows counts.
  await db.execute(sql`
    insert into addresses (street, cell, town, postcode, number, suffix, lat, lng)
    select distinct on (street, cell, town, postcode, number, suffix) street, cell, town, postcode, number, suffix, lat, lng
    from json_populate_recordset(null::addresses, ${JSON.stringify(batch)}::text::json) with ordinality
    order by street, cell, town, postcode, number, suffix, ordinality
    on conflict on constraint addresses_pkey do update set lat = excluded.lat, lng = excluded.lng
    where (addresses.lat, addresses.lng) <> (excluded.lat, excluded.lng)`);
}

/** Adds a file's addresses and moves those already known. A file that is refused changes nothing. */
export async function importAddresses(
  database: Database,
  path: string,
  onProgress: (imported: number) => void = () => {}
): Promise<ImportResult> {
  const result: ImportResult = { imported: 0, skipped: {} };
  await database.transaction(async (tx) => {
    const batch: AddressRow[] = [];
    const flush = async (): Promise<void> => {
      result.imported += batch.length;
      await store(tx, batch.splice(0));
      onProgress(result.imported);
    };
    for await (const row of readAddressFile(path)) {
      if ('skipped' in row) (result.skipped[row.skipped] ??= { rows: 0, firstRow: row.line }).rows++;
      else if (batch.push(row.address) === BATCH_ROWS) await flush();
    }
    if (batch.length) await flush();
  });
  if (!result.imported)
    throw new OperatorError(['The file has no usable address.', ...describeSkipped(result)].join(' '));
  await database.db.execute(sql`vacuum (analyze) addresses`);
  return result;
}

export function describeSkipped({ skipped }: ImportResult): string[] {
  return Object.entries(skipped).map(
    ([reason, { rows, firstRow }]) => `Skipped ${rows} with ${reason}, the first in row ${firstRow}.`
  );
}
