// The search's rules once more, as plainly as they can be written, sharing no code with it.
import { distanceKm, languageLevels, qualifications } from '@nahstelle/contract';
import { encodeGeohash } from '../../places';
import type { Planted } from './plant';

const rank = (scale: readonly string[], value: string) => scale.indexOf(value);

const rules: Record<string, (posting: Planted, value: any, query: any) => boolean> = {
  // A micrometre's grace, since a point on the circle is inside however its distance is rounded.
  lat: ({ site }, _, query) => distanceKm(query, site) <= (query.radiusKm ?? 25) + 1e-9,
  bbox: ({ site: { lat, lng } }, [west, south, east, north]) =>
    lng >= west && lng <= east && lat >= south && lat <= north,
  geohash: ({ site }, prefix) => encodeGeohash(site, prefix.length) === prefix,
  q: ({ title, site }, q) =>
    q.split(' ').every((word: string) => `${title} ${site.company.name}`.toLowerCase().includes(word.toLowerCase())),
  types: ({ type }, types) => types.includes(type),
  industries: ({ industry }, industries) => industries.includes(industry),
  minExperience: (posting, years) => posting.min_experience_years <= years,
  minSalary: (posting, least) => (posting.salary_max ?? posting.salary_min ?? least) >= least,
  includeUnknownSalary: (posting, included) => included || (posting.salary_max ?? posting.salary_min) !== null,
  qualification: (posting, held) => rank(qualifications, posting.required_qualification) <= rank(qualifications, held),
  languages: ({ languages }, wishes: string[]) =>
    languages.every((need) =>
      wishes
        .map((wish) => wish.split(':'))
        .some(
          ([code, level]) =>
            code === need.code && (!level || rank(languageLevels, need.level) <= rank(languageLevels, level))
        )
    ),
  remote: (posting, wanted) => !wanted || posting.remote_possible,
  startFrom: (posting, day) => posting.start_date === null || posting.start_date >= day,
  companyId: ({ site }, id) => site.company.id === id,
  siteId: ({ site }, id) => site.id === id,
};

/** The postings that match a query whose lists are arrays. */
export function bruteForce(postings: Planted[], query: Record<string, unknown>): Planted[] {
  const used = Object.entries(rules).filter(([name]) => query[name] !== undefined);
  return postings.filter(
    (posting) => posting.status === 'published' && used.every(([name, rule]) => rule(posting, query[name], query))
  );
}
