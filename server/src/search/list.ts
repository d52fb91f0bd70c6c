import { id, type Page, type SearchSort } from '@nahstelle/contract';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { rows, type Db } from '../platform/database';
import { byTime, readCursor, toPage, type PageQuery } from '../platform/paging';
import { distanceFrom, type Circle } from './area';
import { isMatch, scanPostings, type Search } from './matches';

interface Listed {
  id: string;
  /** What the list is sorted by. */
  rank: number | string;
}

const distanceAndId = z.tuple([z.number().min(0).max(1000), id]);

/** Sorting up to this many matches costs less than any way around it. */
const FEW = 1500;
const GROWTH = 3;

/** Looks in a small circle first, and widens it until the page is full: nothing outside can be nearer. */
async function nearest(db: Db, search: Search, circle: Circle, total: number, page: PageQuery): Promise<Listed[]> {
  const [lastKm, lastId] = page.cursor ? readCursor(page.cursor, distanceAndId) : [0, ''];
  const wanted = page.limit + 1;
  const columns = sql`posting_id as id, ${distanceFrom(circle.centre)} as rank`;
  const evenlySpreadKm = circle.radiusKm * Math.sqrt(wanted / total);
  for (let reach = total <= FEW || search.keys.length ? Infinity : evenlySpreadKm; ; reach *= GROWTH) {
    const radiusKm = Math.min(Math.hypot(lastKm, reach), circle.radiusKm);
    const within = scanPostings({ ...search, area: { ...search.area, circle: { ...circle, radiusKm } } }, columns);
    const found = await rows<Listed>(
      db,
      sql`select * from (${within}) matches where (rank, id) > (${lastKm}, ${lastId}) order by rank, id limit ${wanted}`
    );
    if (found.length === wanted || radiusKm === circle.radiusKm) return found;
  }
}

/** With many matches, going back through all postings by date fills a page sooner than sorting the matches does. */
async function newest(db: Db, search: Search, total: number, page: PageQuery): Promise<Listed[]> {
  const { after = sql`true`, order } = byTime('newest', sql`published_at`, sql`posting_id`, page);
  const matches: SQL =
    total <= FEW
      ? scanPostings(search, sql`posting_id, published_at`)
      : sql`select posting_id, published_at from search_postings where ${isMatch(search)}`;
  return rows<Listed>(
    db,
    sql`
      select posting_id as id, to_json(published_at) #>> '{}' as rank from (${matches}) matches
      where ${after} order by ${sql.join(order, sql`, `)} limit ${page.limit + 1}`
  );
}

/** One page of the search's `total` matches. Without a centre there is no distance, so the order is by date. */
export async function findPage(
  db: Db,
  search: Search,
  total: number,
  query: PageQuery & { sort?: SearchSort }
): Promise<Page<Listed>> {
  const { circle } = search.area;
  const found = await (circle && query.sort !== 'newest'
    ? nearest(db, search, circle, total, query)
    : newest(db, search, total, query));
  return toPage(found, query.limit, ({ rank, id }) => [rank, id]);
}
