import { languageLevels, qualifications, type LanguageLevel, type Qualification } from '../enums';

interface ProfileFacts {
  firstName: string;
  lastName: string;
  postcode: string | null;
  education: unknown[];
  experience: unknown[];
  languages: unknown[];
}

export const completenessWeights = { basics: 20, resume: 30, education: 20, experience: 15, languages: 15 } as const;
export type ProfilePart = keyof typeof completenessWeights;

const hasName = (profile: ProfileFacts): boolean => Boolean(profile.firstName && profile.lastName);

export function missingParts(profile: ProfileFacts, hasResume: boolean): ProfilePart[] {
  const present: Record<ProfilePart, boolean> = {
    basics: hasName(profile) && Boolean(profile.postcode),
    resume: hasResume,
    education: profile.education.length > 0,
    experience: profile.experience.length > 0,
    languages: profile.languages.length > 0,
  };
  return (Object.keys(present) as ProfilePart[]).filter((part) => !present[part]);
}

export function completeness(profile: ProfileFacts, hasResume: boolean): number {
  return missingParts(profile, hasResume).reduce((sum, part) => sum - completenessWeights[part], 100);
}

export const applyNeeds = ['name', 'resume', 'education'] as const;
export type ApplyNeed = (typeof applyNeeds)[number];

export function missingToApply(profile: ProfileFacts, hasResume: boolean): ApplyNeed[] {
  const present = { name: hasName(profile), resume: hasResume, education: profile.education.length > 0 };
  return applyNeeds.filter((need) => !present[need]);
}

export function meetsQualification(held: Qualification, needed: Qualification): boolean {
  return qualifications.indexOf(held) >= qualifications.indexOf(needed);
}

export function meetsLanguage(
  spoken: { code: string; level: LanguageLevel }[],
  needed: { code: string; level: LanguageLevel }
): boolean {
  const rank = (level: LanguageLevel): number => languageLevels.indexOf(level);
  return spoken.some(({ code, level }) => code === needed.code && rank(level) >= rank(needed.level));
}
