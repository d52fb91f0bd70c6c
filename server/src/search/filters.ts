import {
  employmentTypes,
  industries,
  languageCodes,
  languageLevels,
  limits,
  qualifications,
  type EmploymentType,
  type Industry,
  type SearchQuery,
} from '@nahstelle/contract';
import { sql, type SQL } from 'drizzle-orm';
import { foldedWords, holding } from '../places';

/** The index checks the range, which it does fastest; the list then drops what lies between the choices. */
function ofTypes(chosen: EmploymentType[] = []): SQL[] {
  if (!chosen.length || employmentTypes.every((type) => chosen.includes(type))) return [];
  const positions = chosen.map((type) => employmentTypes.indexOf(type));
  const others = [...employmentTypes.keys()].filter((position) => !positions.includes(position));
  return [
    sql`type between ${Math.min(...positions)} and ${Math.max(...positions)}`,
    sql`type <> all(${sql.param(others)}::smallint[])`,
  ];
}

/**
 * An index that starts with the industry reads only the chosen ones. The subquery hides their number from the planner,
 * which would otherwise think it worth planning anew for every search.
 */
function inIndustries(chosen: Industry[] = []): SQL[] {
  const positions = chosen.map((industry) => industries.indexOf(industry));
  return positions.length ? [sql`industry = any((select ${sql.param(positions)}::smallint[])::smallint[])`] : [];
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

/** Conditions on `search_postings` that its geohash indexes can answer alone. */
export function facetFilters(query: SearchQuery): SQL[] {
  const { minExperience, minSalary, qualification, languages, startFrom } = query;
  return [
    ...ofTypes(query.types),
    ...inIndustries(query.industries),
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

/** Not with LIKE, which the planner would always take to the trigram index. */
export const wordFilters = (q: string = ''): SQL[] => foldedWords(q).map((word) => sql`strpos(words, ${word}) > 0`);

/**
 * Lets the trigram index find the postings that may have the words. It is asked only for trigrams that do not overlap,
 * which is half the work for few more rows. A word such as `IT` has none, and would make it read everything.
 */
export function trigramFilters(q: string = ''): SQL[] {
  return foldedWords(q).flatMap((word) => {
    const pieces = word.match(/[a-z\d]{3,5}(?![a-z\d])|[a-z\d]{3}/g);
    return pieces ? sql`words like ${holding(...pieces)}` : [];
  });
}

export function idFilters({ companyId, siteId }: SearchQuery): SQL[] {
  return [
    companyId !== undefined && sql`company_id = ${companyId}`,
    siteId !== undefined && sql`site_id = ${siteId}`,
  ].filter((condition) => condition !== false);
}
