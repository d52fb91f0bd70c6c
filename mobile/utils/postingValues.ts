import { postingInput, type Industry, type Posting, type Sent, type Site } from '@nahstelle/contract';
import type { TextKey } from '@/locales';

/** What the Posting Editor's fields hold. */
export type PostingValues = Sent<'createPosting', 'body'>;

export const postingLabels = {
  title: 'editor.title',
  type: 'posting.type',
  description: 'posting.description',
  address: 'editor.address',
  salaryMin: 'editor.salaryMin',
  salaryMax: 'editor.salaryMax',
  startDate: 'posting.start',
  remotePossible: 'filters.remote',
  requiredQualification: 'filters.qualification_talent',
  minExperienceYears: 'filters.experience_talent',
  languages: 'profile.languages',
  contactRecruiterId: 'posting.contact',
  industry: 'company.industry',
} as const satisfies Record<Exclude<keyof PostingValues, 'geo'>, TextKey>;
export type PostingField = keyof typeof postingLabels;

export function valuesOf(posting: Posting): PostingValues {
  return postingInput.parse({
    ...posting,
    geo: undefined,
    contactRecruiterId: posting.contactRecruiterId ?? undefined,
  });
}

export function blankValues(industry: Industry, sites: Site[], userId: string | undefined): PostingValues {
  return {
    title: '',
    type: 'apprenticeship',
    industry,
    description: '',
    address: sites.length === 1 ? (sites[0]?.address ?? '') : '',
    contactRecruiterId: userId,
    salaryMin: null,
    salaryMax: null,
    startDate: null,
    remotePossible: false,
    requiredQualification: 'none',
    minExperienceYears: 0,
    languages: [],
  };
}

/** The labels of the fields in which two versions of a posting differ. */
export function changedLabels(before: Posting, after: Posting): TextKey[] {
  return (Object.keys(postingLabels) as PostingField[])
    .filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]))
    .map((name) => postingLabels[name]);
}
