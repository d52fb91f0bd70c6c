import type { SearchHint, SearchQuery } from '@nahstelle/contract';
import type { Database } from '../platform/database';
import { countMatches } from './matches';
import { readSearch, type Search } from './search';

const RADII_KM = [10, 25, 50, 100, 200];

/** Each filter, and what a search without it has in its place. */
const withoutFilter: Record<Exclude<SearchHint['change'], 'radiusKm'>, Partial<SearchQuery>> = {
  q: { q: undefined },
  types: { types: undefined },
  industries: { industries: undefined },
  minExperience: { minExperience: undefined },
  minSalary: { minSalary: undefined, includeUnknownSalary: true },
  qualification: { qualification: undefined },
  languages: { languages: undefined },
  remote: { remote: undefined },
  startFrom: { startFrom: undefined },
};

const conditionCount = ({ facets, keys }: Search): number => facets.length + keys.length;

async function widerRadius(database: Database, query: SearchQuery): Promise<SearchHint[]> {
  for (const radiusKm of RADII_KM.filter((radius) => radius > query.radiusKm)) {
    const total = await countMatches(database, readSearch({ ...query, radiusKm }));
    if (total) return [{ change: 'radiusKm', radiusKm, total }];
  }
  return [];
}

/** For a search that finds nothing: the smallest radius that finds something, then each filter whose removal does. */
export async function findHints(database: Database, query: SearchQuery): Promise<SearchHint[]> {
  const search = readSearch(query);
  if (await countMatches(database, search)) return [];
  const hints = search.area.circle ? await widerRadius(database, query) : [];
  for (const [change, dropped] of Object.entries(withoutFilter)) {
    const looser = readSearch({ ...query, ...dropped });
    const total = conditionCount(looser) < conditionCount(search) ? await countMatches(database, looser) : 0;
    if (total) hints.push({ change: change as SearchHint['change'], total });
  }
  return hints;
}
