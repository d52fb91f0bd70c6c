import * as z from 'zod';
import { inquiryStates } from '../enums';
import { limits } from '../limits';
import { companyRef } from './companies';
import { filledText, id, pageQuery, text, timestamp } from './fields';
import { contact } from './postings';
import { documentRecord, profile, sharedProfile } from './profiles';
import { checkCentre, sharedFilters } from './search';

/** All that a company learns of a candidate before an inquiry is accepted. */
export const talent = profile
  .pick({ qualification: true, experienceYears: true, languages: true, desiredTypes: true, desiredIndustries: true })
  .extend({
    id: z.string().describe('Differs for each company'),
    initials: z.string(),
    postcodeArea: z.string().nullable().describe("The postcode's first two digits"),
  });
export type Talent = z.infer<typeof talent>;

export const talentQuery = sharedFilters.extend(pageQuery.shape).superRefine(checkCentre);

export const inquiry = z.object({
  id: z.string(),
  recruiterId: z.string(),
  companyId: z.string(),
  company: companyRef,
  contact,
  candidateId: z.string().describe('For a recruiter, the id from Talent Search'),
  initials: z.string(),
  postingId: z.string().nullable(),
  postingTitle: z.string().nullable(),
  message: z.string(),
  state: z.enum(inquiryStates),
  reason: z.string().nullable(),
  conversationId: z.string().nullable(),
  createdAt: timestamp,
  answeredAt: timestamp.nullable(),
  candidate: z
    .object({ profile: sharedProfile, documents: z.array(documentRecord) })
    .optional()
    .describe('For the recruiter, from acceptance until the chat is ended; the documents are those sent in the chat'),
});
export type Inquiry = z.infer<typeof inquiry>;

export const inquiryInput = z.object({
  candidateId: id,
  message: filledText(limits.message),
  postingId: id.optional(),
});
export const inquiryAnswer = z.object({ accept: z.boolean(), reason: text(limits.note).optional() });
