import {
  employmentTypes,
  industries,
  languageCodes,
  languageLevels,
  limits,
  qualifications,
  type SearchQuery,
} from '@nahstelle/contract';
import { sql, type SQL } from 'drizzle-orm';
import { wordPatterns } from '../places';

/** The range is for the index, which can check only ranges; the bit mask then drops what lies between the choices. */
function oneOf<T>(column: string, all: readonly T[], chosen: T[] = []): SQL[] {
  const positions = [...new Set(chosen.map((value) => all.indexOf(value)))];
  if (!positions.length || positions.length === all.length) return [];
  const [name, first, last] = [sql.identifier(column), Math.min(...positions), Math.max(...positions)];
  const mask = positions.reduce((bits, position) => bits | (1 << position), 0);
  const hasGaps = positions.length <= last - first;
  return [sql`${name} between ${first} and ${last}`, ...(hasGaps ? [sql`(${mask}::int >> ${name}) & 1 = 1`] : [])];
}

/** `languages` holds one byte for each need: with those that the candidate meets trimmed off, none may be left. */
function speaks(spoken: NonNullable<SearchQuery['languages']>): SQL {
  const met = spoken.flatMap(({ code, level = 'native' }) =>
    languageLevels
      .slice(0, languageLevels.indexOf(level) + 1)
      .map((_, rank) => languageCodes.indexOf(code) * languageLevels.length + rank)
  );
  return sql`btrim(languages, ${Buffer.from(met)}::bytea) = ''`;
}

/** Conditions on `search_postings` that its geohash index can answer alone. */
export function facetFilters(query: SearchQuery): SQL[] {
  const { minExperience, minSalary, qualification, languages, startFrom } = query;
  return [
    ...oneOf('type', employmentTypes, query.types),
    ...oneOf('industry', industries, query.industries),
    qualification !== undefined && sql`qualification <= ${qualifications.indexOf(qualification)}`,
    minExperience !== undefined && sql`experience <= ${Math.fround(minExperience)}`,
    // An unknown salary is stored as the highest number, and no start date as the latest day.
    minSalary !== undefined && sql`salary >= ${minSalary}`,
    !query.includeUnknownSalary && sql`salary <= ${limits.salary}`,
    startFrom !== undefined && sql`starts_on >= ${startFrom}`,
    query.remote === true && sql`remote`,
    languages !== undefined && languages.length > 0 && speaks(languages),
  ].filter((condition) => condition !== false);
}

/** Conditions on `search_postings` that have an index of their own. */
export function keyFilters({ q = '', companyId, siteId }: SearchQuery): SQL[] {
  return [
    ...wordPatterns(q).map((pattern) => sql`words like search_fold(${pattern})`),
    companyId !== undefined && sql`company_id = ${companyId}`,
    siteId !== undefined && sql`site_id = ${siteId}`,
  ].filter((condition) => condition !== false);
}
