import type { SearchQuery } from '@nahstelle/contract';
import { sql, type SQL } from 'drizzle-orm';
import { rows, type Db } from '../platform/database';
import { geohashCell, resolveCentre, type Box } from '../places';
import { intersection, liesIn, type Area } from './area';
import { cover } from './cover';
import { facetFilters, keyFilters } from './filters';

/** What markers, list and count all look for. */
export interface Search {
  area: Area;
  facets: SQL[];
  keys: SQL[];
}

/** Less than a geohash can tell apart, more than a coordinate's rounding. */
const HAIR_DEGREES = 1e-13;

function pointsWithPrefix(geohash: string): Box {
  const cell = geohashCell(geohash);
  return { ...cell, east: cell.east - HAIR_DEGREES, north: cell.north - HAIR_DEGREES };
}

export function readSearch(query: SearchQuery, viewport?: Box): Search {
  const centre = resolveCentre(query);
  const prefix = query.geohash === undefined ? undefined : pointsWithPrefix(query.geohash);
  const box = prefix && viewport ? intersection(prefix, viewport) : (prefix ?? viewport);
  return {
    area: { circle: centre && { centre, radiusKm: query.radiusKm }, box },
    facets: facetFilters(query),
    keys: keyFilters(query),
  };
}

const allOf = (conditions: SQL[]): SQL => (conditions.length ? sql.join(conditions, sql` and `) : sql`true`);

/** The whole search as one condition on `search_postings`, for a scan that some other index leads. */
export const isMatch = ({ area, facets, keys }: Search): SQL => allOf([...keys, ...facets, ...liesIn(area)]);

/** The geohash prefixes, then the exact check where a prefix is on the area's edge. */
function scanByGeohash({ area, facets }: Search, table: SQL, columns: SQL, ending: SQL): SQL {
  const ranges = cover(area);
  const list = (name: 'first' | 'last' | 'inside'): unknown => sql.param(ranges.map((range) => range[name]));
  return sql`
    select found.*
    from unnest(${list('first')}::bigint[], ${list('last')}::bigint[], ${list('inside')}::boolean[])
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

/**
 * Selects `count`, the number of matching postings, for each group in each part of the area; a site is always in one
 * part. With no filter the sites' own counts answer. `columns` may use `cell`, `lat`, `lng` and `site_id`.
 */
export function scanCounts(search: Search, columns: SQL[] = [], groupBy: SQL = sql`()`): SQL {
  const isFiltered = search.facets.length + search.keys.length > 0;
  const count = isFiltered ? sql`count(*)::int as count` : sql`sum(postings)::int as count`;
  const [selected, ending] = [sql.join([...columns, count], sql`, `), sql`group by ${groupBy}`];
  return isFiltered
    ? scanPostings(search, selected, ending)
    : scanByGeohash(search, sql`search_sites`, selected, ending);
}

export async function countMatches(db: Db, search: Search): Promise<number> {
  const [row] = await rows<{ total: number | null }>(
    db,
    sql`select sum(count)::int as total from (${scanCounts(search)}) parts`
  );
  return row?.total ?? 0;
}
