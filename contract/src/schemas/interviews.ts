import * as z from 'zod';
import { interviewModes, interviewStates } from '../enums';
import { limits } from '../limits';
import { companyRef } from './companies';
import { fault, instant, orBlank, text, timestamp } from './fields';

export const slot = z.object({ start: timestamp, end: timestamp });
export type Slot = z.infer<typeof slot>;

export const interview = z.object({
  id: z.string(),
  applicationId: z.string(),
  slots: z.array(slot),
  chosenStart: timestamp.nullable(),
  mode: z.enum(interviewModes),
  location: z.string().nullable().describe('A place, a link or a phone number'),
  state: z.enum(interviewStates),
});
export type Interview = z.infer<typeof interview>;

export const listedInterview = interview.extend({
  postingTitle: z.string(),
  company: companyRef,
  candidateName: z.string().nullable(),
});
export type ListedInterview = z.infer<typeof listedInterview>;

const LONGEST_SLOT_MS = 24 * 60 * 60 * 1000;

const slotInput = z
  .object({ start: instant, end: instant })
  .refine(({ start, end }) => start < end, { ...fault('ends_before_start'), path: ['end'] })
  .refine(({ start, end }) => !(Date.parse(end) - Date.parse(start) > LONGEST_SLOT_MS), {
    ...fault('slot_too_long'),
    path: ['end'],
  });

export const interviewInput = z.object({
  slots: z
    .array(slotInput)
    .max(limits.slots)
    .refine((slots) => new Set(slots.map(({ start }) => start)).size === slots.length, fault('duplicate'))
    .describe('Future slots; none if the interview was arranged in another way'),
  mode: z.enum(interviewModes),
  location: orBlank(text(limits.url)).optional(),
});
export type InterviewInput = z.output<typeof interviewInput>;

export const interviewAnswer = z.object({
  accept: z.boolean(),
  start: instant.optional(),
  note: text(limits.note).optional(),
});
