import { distanceKm, id, type Geo, type Reply, type SearchSort } from '@nahstelle/contract';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Database, Db } from '../platform/database';
import { found } from '../platform/errors';
import { byTime, readCursor, toPage, type PageQuery } from '../platform/paging';
import { postingCards } from '../postings/cards';
import { distanceFrom, liesIn, ROUNDING_KM, type Circle } from './area';
import { cover } from './cover';
import { allOf, isMatch, listOf, rowsFor, scanPostings, selectTotal } from './matches';
import type { Search } from './search';

interface Order {
  /** `id`, and the `rank` that the list is sorted by. */
  columns: SQL;
  /** The page, and one more, out of rows with those columns. */
  pageOf(matches: SQL): SQL;
  /** The same page without reading every match. It may use the column `total`. */
  shortcut(): SQL;
}

const distanceAndId = z.tuple([z.number().min(0).max(1000), id]);

const RINGS_KM = [1.5, 6, 26, 80, Infinity];
/** Every posting in a ring's cells has its distance taken anyway, so a rough cover will do. */
const RING_EDGE_CELLS = 6;

/** Reads ring after ring around the centre, and stops at the one that fills the page: nothing outside can be nearer. */
function nearest({ area: { box }, facets }: Search, { centre, radiusKm }: Circle, { cursor, limit }: PageQuery): Order {
  const [lastKm, lastId] = cursor ? readCursor(cursor, distanceAndId) : [0, ''];
  const columns = sql`posting_id as id, ${distanceFrom(centre)} as rank`;
  const pageOf = (matches: SQL): SQL =>
    sql`select * from (${matches}) matches where (rank, id) > (${lastKm}, ${lastId}) order by rank, id limit ${limit + 1}`;

  function shortcut(): SQL {
    const radii = [...new Set(RINGS_KM.map((km) => Math.min(Math.hypot(lastKm, km), radiusKm + ROUNDING_KM)))];
    const ranges = radii.flatMap((km) =>
      cover({ box, circle: { centre, radiusKm: km } }, RING_EDGE_CELLS).map(({ first, last }) => ({ first, last, km }))
    );
    const inRing = sql`
      select found.*
      from (
        select * from unnest(${listOf(ranges, 'first')}::bigint[], ${listOf(ranges, 'last')}::bigint[], ${listOf(ranges, 'km')}::float8[])
          as range (first, last, km)
        where km = ring.up_to offset 0
      ) range
      cross join lateral (
        select ${columns} from search_postings
        where cell between range.first and range.last and ${allOf([...facets, ...liesIn({ box })])} offset 0
      ) found
      where rank > ring.beyond and rank <= ring.up_to`;
    return sql`
      select page.*
      from unnest(${sql.param([-1, ...radii.slice(0, -1)])}::float8[], ${sql.param(radii)}::float8[]) as ring (beyond, up_to)
      cross join lateral (${pageOf(inRing)}) page
      limit least(total, ${limit + 1})`;
  }
  return { columns, pageOf, shortcut };
}

/** Past this many matches, going back through all postings by date fills a page sooner than sorting the matches does. */
const FEW = 1500;

function newest(search: Search, page: PageQuery): Order {
  const { after = sql`true`, order } = byTime('newest', sql`rank`, sql`id`, page);
  const columns = sql`posting_id as id, published_at as rank`;
  const pageOf = (matches: SQL): SQL =>
    sql`select * from (${matches}) matches where ${after} order by ${sql.join(order, sql`, `)} limit ${page.limit + 1}`;
  const shortcut = (): SQL => sql`
    select * from (${pageOf(scanPostings(search, columns))}) sorted where total <= ${FEW}
    union all
    select * from (${pageOf(sql`select ${columns} from search_postings where ${isMatch(search)}`)}) walked where total > ${FEW}`;
  return { columns, pageOf, shortcut };
}

/** Selects the `total` and the page. A narrow search's matches are counted and sorted in one pass. */
function selectPage(search: Search, { columns, pageOf, shortcut }: Order): SQL {
  const asList = (page: SQL): SQL => sql`(select coalesce(json_agg(listed), '[]') from (${page}) listed) as listed`;
  if (!search.isNarrow) return sql`select total, ${asList(shortcut())} from (${selectTotal(search)}) counted`;
  return sql`
    with found as materialized (${scanPostings(search, columns)})
    select (select count(*)::int from found) as total, ${asList(pageOf(sql`table found`))}`;
}

/** The number of matches, and the first of them in order: a page's worth and one more. */
export interface Ranking {
  total: number;
  listed: { id: string; rank: number | string }[];
}

export async function toCardPage(
  db: Db,
  { total, listed }: Ranking,
  limit: number,
  centre?: Geo
): Promise<Reply<'searchPostings'>> {
  const { items, nextCursor } = toPage(listed, limit, ({ rank, id }) => [rank, id]);
  const cards = await postingCards(
    db,
    items.map(({ id }) => id)
  );
  for (const card of cards) card.distanceKm = centre && distanceKm(centre, card.geo);
  return { items: cards, nextCursor, total };
}

/** Without a centre there is no distance, so the order is by date. */
export async function listMatches(
  database: Database,
  search: Search,
  query: PageQuery & { sort?: SearchSort }
): Promise<Reply<'searchPostings'>> {
  const { circle } = search.area;
  const order = circle && query.sort !== 'newest' ? nearest(search, circle, query) : newest(search, query);
  const ranking = found(await rowsFor<Ranking>(database, search, selectPage(search, order)));
  return toCardPage(database.db, ranking, query.limit, circle?.centre);
}
