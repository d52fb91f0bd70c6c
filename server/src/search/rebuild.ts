import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database';

/** Fills the search tables anew. For a bulk load that ran with the triggers off; nothing else needs it. */
export async function rebuildSearch(db: Db): Promise<void> {
  await db.execute(sql`truncate search_postings, search_sites`);
  await db.execute(sql`insert into search_postings select * from search_posting_rows`);
  await db.execute(sql`insert into search_sites select * from search_site_rows`);
}
