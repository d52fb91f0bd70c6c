export const locales = ['de', 'en'] as const;
export type Locale = (typeof locales)[number];

export const roles = ['candidate', 'recruiter'] as const;
export type Role = (typeof roles)[number];

export const employmentTypes = ['apprenticeship', 'skilled', 'internship'] as const;
export type EmploymentType = (typeof employmentTypes)[number];

// prettier-ignore
export const industries = [
  'crafts', 'construction', 'manufacturing', 'automotive', 'it', 'energy', 'logistics', 'retail', 'hospitality',
  'health', 'social', 'finance', 'office', 'media', 'public', 'agriculture', 'science', 'other',
] as const;
export type Industry = (typeof industries)[number];

/** Lowest first. */
// prettier-ignore
export const qualifications = ['none', 'Hauptschule', 'Realschule', 'Abitur', 'vocational', 'bachelor', 'master'] as const;
export type Qualification = (typeof qualifications)[number];

/** Lowest first. */
export const languageLevels = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2', 'native'] as const;
export type LanguageLevel = (typeof languageLevels)[number];

/** ISO 639-1. New codes go at the end: the search index stores positions in this list. */
// prettier-ignore
export const languageCodes = [
  'de', 'en', 'tr', 'ar', 'ru', 'uk', 'pl', 'fr', 'es', 'it', 'ro', 'nl', 'pt', 'el', 'hr', 'sr', 'bs', 'sq', 'bg',
  'cs', 'hu', 'da', 'sv', 'fa', 'ku', 'hi', 'vi', 'zh', 'ja', 'ko',
] as const;
export type LanguageCode = (typeof languageCodes)[number];

export const documentKinds = ['cv', 'certificate', 'other'] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const postingStatuses = ['draft', 'published', 'paused', 'closed'] as const;
export type PostingStatus = (typeof postingStatuses)[number];

/** `exact` comes from imported addresses, `pinned` from a recruiter, `approximate` is a postcode's or town's centre. */
export const pointPrecisions = ['exact', 'pinned', 'approximate'] as const;

export const openStatuses = ['submitted', 'in_review', 'interview', 'offer'] as const;
export const finalStatuses = ['hired', 'rejected', 'withdrawn'] as const;
export const applicationStatuses = [...openStatuses, ...finalStatuses] as const;
export type ApplicationStatus = (typeof applicationStatuses)[number];

export const interviewModes = ['onsite', 'video', 'phone'] as const;
export type InterviewMode = (typeof interviewModes)[number];

export const interviewStates = ['proposed', 'confirmed', 'declined', 'cancelled'] as const;
export type InterviewState = (typeof interviewStates)[number];

export const inquiryStates = ['pending', 'accepted', 'declined', 'expired'] as const;
export type InquiryState = (typeof inquiryStates)[number];
