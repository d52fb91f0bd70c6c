// `offset 0` keeps the planner from merging a subquery into the query around it, and so fixes the order of the scans.
import { sql, type Param, type SQL } from 'drizzle-orm';
import { rows, type Database } from '../platform/database';
import { found } from '../platform/errors';
import { liesIn, reachKm, type Area } from './area';
import { cover, prefixesOf } from './cover';
import { preparedRows } from './prepared';
import type { Search } from './search';

export const allOf = (conditions: SQL[]): SQL => (conditions.length ? sql.join(conditions, sql` and `) : sql`true`);

/** Past this many, prefixes cost the trigram index more than they save it. */
const TEXT_PREFIXES = 40;

/** The trigram index also holds three prefixes of each posting's geohash, and so skips what is far away. */
function nearby(area: Area): SQL[] {
  const ranges = cover(area, TEXT_PREFIXES);
  const prefixes = [20, 18, 16].map((bits) => prefixesOf(ranges, bits, TEXT_PREFIXES)).find(Boolean);
  return prefixes ? [sql`array[cell >> 30, cell >> 32, cell >> 34] && ${sql.param(prefixes)}::bigint[]`] : [];
}

/** The whole search as one condition on `search_postings`, for a scan that some other index leads. */
export function isMatch({ area, facets, keys }: Search): SQL {
  return allOf([...keys, ...(keys.length ? nearby(area) : []), ...facets, ...liesIn(area)]);
}

/** One field of all the ranges, as an array parameter. */
export const listOf = <R>(ranges: R[], name: keyof R): Param => sql.param(ranges.map((range) => range[name]));

/** The geohash prefixes, then the exact check where a prefix is on the area's edge. */
function scanByGeohash({ area, facets, industries }: Search, table: SQL, columns: SQL, ending: SQL): SQL {
  // A finer edge means fewer rows to check, but more ranges to look up, and each once for every industry.
  const ranges = cover(area, Math.min(16 + reachKm(area) * 0.6, 150) / Math.sqrt(1 + industries));
  return sql`
    select found.*
    from unnest(${listOf(ranges, 'first')}::bigint[], ${listOf(ranges, 'last')}::bigint[], ${listOf(ranges, 'inside')}::boolean[])
      as range (first, last, inside)
    cross join lateral (
      select ${columns} from ${table}
      where cell between range.first and range.last and ${allOf(facets)} and (range.inside or ${allOf(liesIn(area))})
      ${ending}
    ) found`;
}

/** Selects `columns` of the matching postings. `ending` may apply to one part of the area at a time. */
export function scanPostings(search: Search, columns: SQL, ending: SQL = sql`offset 0`): SQL {
  return search.keys.length
    ? sql`select ${columns} from search_postings where ${isMatch(search)} ${ending}`
    : scanByGeohash(search, sql`search_postings`, columns, ending);
}

/** Whether the counts that are kept for the sites can answer, with no look at their postings. */
export const isUnfiltered = ({ facets, keys }: Search): boolean => facets.length + keys.length === 0;

/** Selects each site with matches once, with their `count`. */
export function scanSites(search: Search): SQL {
  const site = sql`cell, site_id, lat, lng`;
  return isUnfiltered(search)
    ? scanByGeohash(search, sql`search_sites`, sql`${site}, postings as count`, sql`offset 0`)
    : scanPostings(search, sql`${site}, count(*)::int`, sql`group by ${site}`);
}

/** Selects one row with the `total` of matches. */
export function selectTotal(search: Search): SQL {
  const parts = isUnfiltered(search)
    ? scanByGeohash(search, sql`search_sites`, sql`sum(postings) as count`, sql``)
    : scanPostings(search, sql`count(*)`);
  return sql`select coalesce(sum(count), 0)::int as total from (${parts}) parts`;
}

/** A geohash scan has one good plan whatever its values, and is prepared. Keys need a plan of their own. */
export function rowsFor<T>(database: Database, search: Search, query: SQL): Promise<T[]> {
  return search.keys.length ? rows<T>(database.db, query) : preparedRows<T>(database, query);
}

export async function countMatches(database: Database, search: Search): Promise<number> {
  return found(await rowsFor<{ total: number }>(database, search, selectTotal(search))).total;
}
