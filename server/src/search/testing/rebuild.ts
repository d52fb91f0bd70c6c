import { sql } from 'drizzle-orm';
import { rows, type Db } from '../../platform/database';

/** Drops the indexes of these tables that no constraint needs. Returns the statements that create them again. */
export async function dropIndexes(db: Db, tables: string[]): Promise<string[]> {
  const indexes = await rows<{ name: string; definition: string }>(
    db,
    sql`select indexrelid::regclass::text as name, pg_get_indexdef(indexrelid) as definition from pg_index
        where indrelid::regclass::text in ${tables} and indexrelid not in (select conindid from pg_constraint)`
  );
  for (const { name } of indexes) await db.execute(`drop index ${name}`);
  return indexes.map(({ definition }) => definition);
}

/** Fills the search tables anew, in the transaction of a bulk load that ran with the triggers off. */
export async function rebuildSearch(db: Db): Promise<void> {
  // Building an index at the end is several times faster than keeping it up row by row.
  const indexes = await dropIndexes(db, ['search_postings', 'search_sites']);
  await db.execute(sql`truncate search_postings, search_sites`);
  await db.execute(sql`insert into search_postings select * from search_posting_rows`);
  await db.execute(sql`insert into search_sites select * from search_site_rows`);
  for (const definition of indexes) await db.execute(definition);
}
