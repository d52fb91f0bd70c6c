import type { SearchQuery } from '@nahstelle/contract';
import type { SQL } from 'drizzle-orm';
import { geohashCell, resolveCentre, type Box } from '../places';
import { intersection, reachKm, type Area } from './area';
import { facetFilters, idFilters, trigramFilters, wordFilters } from './filters';

/** What markers, list and count all look for. */
export interface Search {
  area: Area;
  /** Conditions that a scan by geohash checks on its way. */
  facets: SQL[];
  /** Conditions with an index of their own, which then leads the scan. */
  keys: SQL[];
  /** How many were chosen; 0 for all. */
  industries: number;
  /** Few postings are likely to match. */
  isNarrow: boolean;
}

/** Up to here, reading the words of every posting in the area is faster than asking the trigram index. */
const SMALL_AREA_KM = 40;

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
  const area = { circle: centre && { centre, radiusKm: query.radiusKm }, box };
  const isSmall = reachKm(area) <= SMALL_AREA_KM;
  const words = wordFilters(query.q);
  const keys = [...idFilters(query), ...(isSmall ? [] : trigramFilters(query.q))];
  const industries = query.industries?.length ?? 0;
  const isNarrow = keys.length > 0 || (isSmall && words.length + industries > 0);
  return { area, facets: [...facetFilters(query), ...words], keys, industries, isNarrow };
}
