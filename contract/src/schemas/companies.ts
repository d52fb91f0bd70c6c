import * as z from 'zod';
import { employmentTypes, industries, pointPrecisions } from '../enums';
import { limits } from '../limits';
import { recruiter } from './accounts';
import { filledText, geo, id, orBlank, text, timestamp, token, website } from './fields';

export const companyRef = z.object({
  id: z.string(),
  name: z.string(),
  logoPath: z.string().nullable().describe('A path on this server, starting with /api/; it changes with the logo'),
});
export type CompanyRef = z.infer<typeof companyRef>;

export const site = z.object({
  id: z.string(),
  address: z.string(),
  geo,
  precision: z.enum(pointPrecisions),
  openPostings: z.number(),
});
export type Site = z.infer<typeof site>;

export const responseDays = z
  .number()
  .nullable()
  .describe('Median days to the first real answer; null below five applications');

export const company = companyRef.extend({
  industry: z.enum(industries),
  description: z.string(),
  website: z.string().nullable(),
  adminIds: z.array(z.string()).describe('Empty for anyone outside the company'),
  sites: z.array(site).describe('Sites with published postings'),
  openPostings: z.record(z.enum(employmentTypes), z.number()),
  responseDays,
});
export type Company = z.infer<typeof company>;

const companyFields = z.object({
  name: filledText(limits.name),
  industry: z.enum(industries),
  description: text(limits.description),
  website: orBlank(website).optional(),
});

const jobTitle = text(limits.name);
export const companyInput = companyFields.extend({ jobTitle: jobTitle.optional() });
export const companyChange = companyFields.partial();

export const member = recruiter.extend({
  displayName: z.string(),
  email: z.string(),
  postings: z.number().describe('Postings in their care that are not closed'),
});
export type Member = z.infer<typeof member>;

export const invitation = z.object({ id: z.string(), email: z.string(), expiresAt: timestamp });
export type Invitation = z.infer<typeof invitation>;

export const team = z.object({
  members: z.array(member),
  invitations: z.array(invitation).describe('Empty for recruiters who are not admins'),
});
export type Team = z.infer<typeof team>;

export const memberChange = z.object({ isAdmin: z.boolean(), jobTitle }).partial();
export const successorInput = z.object({ successorId: id });
export const joinInput = z.object({ token, jobTitle: jobTitle.optional() });
