import * as z from 'zod';
import { documentKinds, employmentTypes, industries, qualifications } from '../enums';
import { limits } from '../limits';
import * as field from './fields';

const period = { from: field.month, to: field.orBlank(field.month).default(null) };
const inOrder = ({ from, to }: { from: string; to: string | null }): boolean => to === null || from <= to;
const orderFault = { ...field.fault('ends_before_start'), path: ['to'] };

export const educationInput = z
  .object({ school: field.filledText(limits.name), degree: field.text(limits.name).default(''), ...period })
  .refine(inOrder, orderFault);

export const experienceInput = z
  .object({
    employer: field.filledText(limits.name),
    title: field.filledText(limits.name),
    text: field.text(limits.note).default(''),
    ...period,
  })
  .refine(inOrder, orderFault);

const distinct = <T>(items: T[]): T[] => [...new Set(items)];

export const profileInput = z
  .object({
    firstName: field.text(limits.name),
    lastName: field.text(limits.name),
    postcode: field.orBlank(field.postcode),
    birthYear: field.orBlank(field.integer(1900, 2100)),
    qualification: z.enum(qualifications),
    experienceYears: field.years,
    education: z.array(educationInput).max(limits.profileEntries),
    experience: z.array(experienceInput).max(limits.profileEntries),
    languages: field.languageSkills,
    desiredTypes: z.array(z.enum(employmentTypes)).max(employmentTypes.length).overwrite(distinct),
    desiredIndustries: z.array(z.enum(industries)).max(industries.length).overwrite(distinct),
    openToOpportunities: z.boolean(),
  })
  .partial();

const storedPeriod = { from: z.string(), to: z.string().nullable() };

export const profile = z.object({
  userId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  postcode: z.string().nullable(),
  geo: field.geo.nullable(),
  birthYear: z.number().nullable(),
  qualification: z.enum(qualifications),
  experienceYears: z.number(),
  education: z.array(z.object({ school: z.string(), degree: z.string(), ...storedPeriod })),
  experience: z.array(z.object({ employer: z.string(), title: z.string(), text: z.string(), ...storedPeriod })),
  languages: z.array(field.languageSkill),
  desiredTypes: z.array(z.enum(employmentTypes)),
  desiredIndustries: z.array(z.enum(industries)),
  openToOpportunities: z.boolean(),
  completeness: z.number(),
});
export type Profile = z.infer<typeof profile>;

/** What a company sees of someone who applied or accepted its inquiry. Never the birth year. */
export const sharedProfile = profile.pick({
  firstName: true,
  lastName: true,
  postcode: true,
  qualification: true,
  experienceYears: true,
  education: true,
  experience: true,
  languages: true,
});
export type SharedProfile = z.infer<typeof sharedProfile>;

export const documentRecord = z.object({
  id: z.string(),
  ownerId: z.string(),
  kind: z.enum(documentKinds),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  uploadedAt: field.timestamp,
});
export type DocumentRecord = z.infer<typeof documentRecord>;
