import * as z from 'zod';
import {
  applicationStatuses,
  employmentTypes,
  industries,
  pointPrecisions,
  postingStatuses,
  qualifications,
} from '../enums';
import { limits } from '../limits';
import { companyRef, responseDays } from './companies';
import * as field from './fields';

/** What a card in a list shows. */
export const postingSummary = z.object({
  id: z.string(),
  title: z.string(),
  type: z.enum(employmentTypes),
  industry: z.enum(industries),
  status: z.enum(postingStatuses),
  companyId: z.string(),
  company: companyRef,
  siteId: z.string(),
  place: z.string(),
  geo: field.geo,
  salaryMin: z.number().nullable(),
  salaryMax: z.number().nullable(),
  remotePossible: z.boolean(),
  startDate: z.string().nullable(),
  publishedAt: field.timestamp.nullable(),
  distanceKm: z.number().optional(),
});
export type PostingSummary = z.infer<typeof postingSummary>;

export const contact = z.object({ name: z.string(), jobTitle: z.string() });
export type Contact = z.infer<typeof contact>;

export const posting = postingSummary.extend({
  description: z.string(),
  minExperienceYears: z.number(),
  requiredQualification: z.enum(qualifications),
  languages: z.array(field.languageSkill),
  address: z.string(),
  geohash: z.string(),
  precision: z.enum(pointPrecisions),
  contactRecruiterId: z.string().nullable().describe('Null for guests'),
  contact: contact.nullable().describe('Null for guests'),
  responseDays,
  version: z.number().describe('Grows with each edit of the fields; a change of status leaves it'),
  myApplication: z
    .object({ id: z.string(), status: z.enum(applicationStatuses) })
    .nullable()
    .describe("The calling candidate's newest application to this posting"),
});
export type Posting = z.infer<typeof posting>;

export const ownPosting = postingSummary.extend({
  contact: contact.nullable(),
  applications: z.number(),
  openApplications: z.number(),
});
export type OwnPosting = z.infer<typeof ownPosting>;

const postingFields = z.object({
  title: field.filledText(limits.title),
  type: z.enum(employmentTypes),
  industry: z.enum(industries),
  description: field.filledText(limits.description),
  address: field.filledText(limits.address),
  geo: field.geo.optional().describe('A pin set by the recruiter; the site keeps it'),
  contactRecruiterId: field.id.optional(),
  minExperienceYears: field.years.optional(),
  salaryMin: field.orBlank(field.euros).optional(),
  salaryMax: field.orBlank(field.euros).optional(),
  requiredQualification: z.enum(qualifications).optional(),
  languages: field.languageSkills.optional(),
  remotePossible: z.boolean().optional(),
  startDate: field.orBlank(field.date).optional(),
});

function checkSalaryOrder(
  { salaryMin, salaryMax }: { salaryMin?: number | null; salaryMax?: number | null },
  context: z.RefinementCtx
): void {
  if ((salaryMin ?? 0) <= (salaryMax ?? Infinity)) return;
  for (const name of ['salaryMin', 'salaryMax']) {
    context.addIssue({ code: 'custom', message: 'salary_order', path: [name] });
  }
}

export const postingInput = postingFields.superRefine(checkSalaryOrder);
export type PostingInput = z.output<typeof postingInput>;

/** Replaces every field: an optional one that is left out returns to its default. The contact and the pin stay. */
export const postingChange = postingFields
  .extend({ version: z.int32().describe('The version that was edited; 409 edit_conflict if there is a newer one') })
  .superRefine(checkSalaryOrder);

export const postingMove = z.object({
  status: z.enum(postingStatuses),
  rejectionNote: field
    .filledText(limits.note)
    .optional()
    .describe('When closing: also rejects, with this note, the open applications that have no offer'),
});

export const postingMarks = z.object({
  savedPostingIds: z.array(z.string()),
  savedSiteIds: z.array(z.string()),
  appliedPostingIds: z.array(z.string()),
  appliedSiteIds: z.array(z.string()),
});
export type PostingMarks = z.infer<typeof postingMarks>;
