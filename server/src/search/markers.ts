import { limits, type Geo, type Marker } from '@nahstelle/contract';
import { sql } from 'drizzle-orm';
import { logoPath } from '../companies/refs';
import { rows, type Db } from '../platform/database';
import { GERMANY } from '../places';
import { bounds, intersection, type Area } from './area';
import { CELL_BITS } from './cover';
import { scanCounts, type Search } from './matches';

interface SiteCount {
  siteId: string;
  count: number;
}

interface Group extends Geo {
  /** Null where the group has several sites. */
  siteId: string | null;
  count: number;
}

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

async function groupSites(db: Db, search: Search, bits: number): Promise<Group[]> {
  const prefix = sql`cell >> ${sql.raw(String(CELL_BITS - bits))}`;
  const parts = scanCounts(
    search,
    [sql`${prefix} as prefix, min(site_id), max(site_id), sum(lat) as lat, sum(lng) as lng, count(*) as points`],
    prefix
  );
  const groups = await rows<Group>(
    db,
    sql`
      select case when min(min) = max(max) then min(min) end as "siteId", sum(count)::int as count,
        sum(lat) / sum(points) as lat, sum(lng) / sum(points) as lng
      from (${parts}) parts group by prefix order by prefix`
  );
  // The grid is chosen for Germany; only sites far beyond it can overfill it.
  return groups.length > limits.markers ? groupSites(db, search, bits - 1) : groups;
}

/** Seven decimals are a centimetre; more would only make the reply larger. */
const rounded = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;

async function siteMarkers(db: Db, sites: SiteCount[]): Promise<Marker[]> {
  if (!sites.length) return [];
  const found = await rows<SiteCount & Geo & { companyId: string; name: string; logoId: string | null }>(
    db,
    sql`
      select s.lat, s.lng, found.count, s.id as "siteId", c.id as "companyId", c.name, c.logo_id as "logoId"
      from unnest(${sql.param(sites.map(({ siteId }) => siteId))}::text[], ${sql.param(sites.map(({ count }) => count))}::int[])
        as found (id, count)
      join sites s on s.id = found.id
      join companies c on c.id = s.company_id
      order by s.id`
  );
  return found.map(({ lat, lng, logoId, ...site }) => ({
    lat: rounded(lat),
    lng: rounded(lng),
    ...site,
    logoPath: logoPath(logoId) ?? undefined,
  }));
}

/** One marker for each site. Past the limit, one for each cell of a grid that stays put during a pan. */
export async function findMarkers(db: Db, search: Search): Promise<Marker[]> {
  const bySite = scanCounts(search, [sql`site_id as "siteId"`], sql`site_id`);
  const sites = await rows<SiteCount>(db, sql`select * from (${bySite}) sites limit ${limits.markers + 1}`);
  if (sites.length <= limits.markers) return siteMarkers(db, sites);

  const groups = await groupSites(db, search, groupingBits(search.area));
  const alone = groups.flatMap(({ siteId, count }) => (siteId === null ? [] : { siteId, count }));
  const several = groups.flatMap(({ siteId, lat, lng, count }) =>
    siteId === null ? { lat: rounded(lat), lng: rounded(lng), count } : []
  );
  return [...several, ...(await siteMarkers(db, alone))];
}
