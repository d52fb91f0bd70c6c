import type { Posting, Profile } from '@nahstelle/contract';

/** All that a draft may draw on. No birth year, address, e-mail or document is among it. */
export interface LetterFacts {
  candidate: Pick<
    Profile,
    | 'firstName'
    | 'lastName'
    | 'qualification'
    | 'experienceYears'
    | 'education'
    | 'experience'
    | 'languages'
    | 'desiredIndustries'
  >;
  posting: Pick<Posting, 'title' | 'type' | 'industry' | 'description' | 'place' | 'startDate' | 'languages'> & {
    company: string;
    contact: string | null;
  };
}

export function letterFacts(profile: Profile, posting: Posting): LetterFacts {
  const { firstName, lastName, qualification, experienceYears, education, experience, languages, desiredIndustries } =
    profile;
  const { title, type, industry, description, place, startDate, company, contact } = posting;
  return {
    candidate: {
      firstName,
      lastName,
      qualification,
      experienceYears,
      education,
      experience,
      languages,
      desiredIndustries,
    },
    posting: {
      title,
      type,
      industry,
      description,
      place,
      startDate,
      languages: posting.languages,
      company: company.name,
      contact: contact?.name ?? null,
    },
  };
}

const COMMON_WORDS = {
  de: /\b(und|der|die|das|wir|mit|für|du|sie|bei|ein|eine|ist|zum|zur|von|uns|dich|deine?|ihre?)\b/gi,
  en: /\b(and|the|we|with|for|you|your|our|are|is|of|to|at)\b/gi,
};

/** German, unless the text reads as English. */
export function languageOf({ title, description }: { title: string; description: string }): 'de' | 'en' {
  const hits = (words: RegExp): number => `${title} ${description}`.match(words)?.length ?? 0;
  return hits(COMMON_WORDS.en) > hits(COMMON_WORDS.de) ? 'en' : 'de';
}
