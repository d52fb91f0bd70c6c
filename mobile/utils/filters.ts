import {
  date,
  employmentTypes,
  euros,
  industries,
  languageSkill,
  limits,
  orBlank,
  qualifications,
  years,
  type Geo,
  type Profile,
  type SearchParams,
  type Sent,
} from '@nahstelle/contract';
import * as z from 'zod';

export const filtersSchema = z.object({
  types: z.array(z.enum(employmentTypes)),
  industries: z.array(z.enum(industries)),
  minExperience: orBlank(years),
  minSalary: orBlank(euros),
  includeUnknownSalary: z.boolean(),
  qualification: z.enum(qualifications).nullable(),
  languages: z.array(languageSkill.partial({ level: true })),
  radiusKm: z.number(),
  remote: z.boolean(),
  startFrom: orBlank(date),
});
export type Filters = z.output<typeof filtersSchema>;
export type LanguageWish = Filters['languages'][number];

export const noFilters: Filters = {
  types: [],
  industries: [],
  minExperience: null,
  minSalary: null,
  includeUnknownSalary: true,
  qualification: null,
  languages: [],
  radiusKm: limits.radiusDefaultKm,
  remote: false,
  startFrom: null,
};

export function countActiveFilters(filters: Filters): number {
  const names = Object.keys(noFilters) as (keyof Filters)[];
  return names.filter((name) => JSON.stringify(filters[name]) !== JSON.stringify(noFilters[name])).length;
}

export function filtersFromProfile(profile: Profile): Partial<Filters> {
  return {
    types: profile.desiredTypes,
    industries: profile.desiredIndustries,
    qualification: profile.qualification,
    minExperience: profile.experienceYears,
    languages: profile.languages,
  };
}

const commaList = (values: string[]): string | undefined => values.join(',') || undefined;

export function talentParams(filters: Filters, centre: Geo | undefined): Sent<'searchTalent', 'query'> {
  return {
    ...(centre && { ...centre, radiusKm: filters.radiusKm }),
    types: commaList(filters.types),
    industries: commaList(filters.industries),
    minExperience: filters.minExperience ?? undefined,
    qualification: filters.qualification ?? undefined,
    languages: commaList(filters.languages.map(({ code, level }) => (level ? `${code}:${level}` : code))),
  };
}

export function searchParams(filters: Filters, centre: Geo | undefined, q: string): SearchParams {
  return {
    ...talentParams(filters, centre),
    q: q.trim() || undefined,
    minSalary: filters.minSalary ?? undefined,
    includeUnknownSalary: filters.includeUnknownSalary ? undefined : false,
    remote: filters.remote || undefined,
    startFrom: filters.startFrom ?? undefined,
  };
}

export function toggled<T>(values: readonly T[], value: T): T[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
