import { limits, type Geo, type Marker } from '@nahstelle/contract';
import { sql, type SQL } from 'drizzle-orm';
import { logoPath } from '../companies/refs';
import type { Database } from '../platform/database';
import { GERMANY } from '../places';
import { bounds, intersection, type Area } from './area';
import { CELL_BITS } from './cover';
import { isUnfiltered, rowsFor, scanSites } from './matches';
import type { Search } from './search';

export type MarkerRow = Geo & { count: number } & (
    { siteId: string; companyId: string; name: string; logoId: string | null } | { siteId: null }
  );

/** The longest geohash prefix, in bits, of which the area holds no more than there may be markers. */
export function groupingBits(area: Area): number {
  const { west, south, east, north } = intersection(bounds(area), GERMANY);
  const cellsAlong = (from: number, to: number, size: number): number =>
    Math.floor(to / size) - Math.floor(from / size) + 1;
  const cells = (bits: number): number =>
    cellsAlong(west, east, 360 / 2 ** Math.ceil(bits / 2)) * cellsAlong(south, north, 180 / 2 ** Math.floor(bits / 2));
  let bits = 0;
  while (bits < CELL_BITS && cells(bits + 1) <= limits.markers) bits++;
  return bits;
}

/** Seven decimals are a centimetre; more would only make the reply larger. */
const rounded = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;

export function toMarker(row: MarkerRow): Marker {
  const group = { lat: rounded(row.lat), lng: rounded(row.lng), count: row.count };
  if (row.siteId === null) return group;
  const { siteId, companyId, name, logoId } = row;
  return Object.assign(group, { siteId, companyId, name, logoPath: logoPath(logoId) ?? undefined });
}

/**
 * One marker for each of `sites`; past the limit, one for each cell of a grid that stays put during a pan. Sites that
 * are `stored` with their counts are read a second time faster than they are copied.
 */
export function selectMarkers(sites: SQL, gridBits: number, { stored }: { stored: boolean }): SQL {
  const most = sql.raw(String(limits.markers));
  return sql`
    with found as ${stored ? sql`not materialized` : sql`materialized`} (${sites}),
      first as materialized (select * from found limit ${most} + 1)
    select lat, lng, count, site_id as "siteId", company.*
    from (
      select site_id, lat, lng, count from first where (select count(*) from first) <= ${most}
      union all
      select * from (
        select case count(*) when 1 then min(site_id) end, sum(lat) / count(*), sum(lng) / count(*), sum(count)::int
        from found group by cell >> ${CELL_BITS - gridBits}::int offset 0
      ) grouped where (select count(*) from first) > ${most}
    ) marks
    left join lateral (
      select company_id as "companyId", name, logo_id as "logoId"
      from search_sites where site_id = marks.site_id offset 0
    ) company on true
    order by lat, lng, site_id`;
}

export async function findMarkers(
  database: Database,
  search: Search,
  gridBits: number = groupingBits(search.area)
): Promise<Marker[]> {
  const query = selectMarkers(scanSites(search), gridBits, { stored: isUnfiltered(search) });
  const marks = await rowsFor<MarkerRow>(database, search, query);
  // The grid is chosen for Germany; only sites far beyond it can overfill it.
  return marks.length > limits.markers ? findMarkers(database, search, gridBits - 1) : marks.map(toMarker);
}
