import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database';

const BATCH = 5000;

/** Inserts plain rows, whose keys are the table's column names, much faster than the query builder does. */
export async function insertRows(db: Db, table: string, all: Iterable<object>): Promise<void> {
  const name = sql.identifier(table);
  const batch: object[] = [];
  const flush = async (): Promise<void> => {
    const columns = sql.join(Object.keys(batch[0] ?? {}).map(sql.identifier), sql`, `);
    const json = JSON.stringify(batch.splice(0));
    await db.execute(
      sql`insert into ${name} (${columns}) select ${columns} from json_populate_recordset(null::${name}, ${json}::text::json)`
    );
  };
  for (const row of all) if (batch.push(row) === BATCH) await flush();
  if (batch.length) await flush();
}
