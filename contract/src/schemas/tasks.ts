import * as z from 'zod';
import { limits } from '../limits';
import { filledText, id, instant, orBlank, timestamp } from './fields';

export const taskKinds = ['custom', 'choose_slot', 'answer_offer'] as const;
export type TaskKind = (typeof taskKinds)[number];

export const task = z.object({
  id: z.string(),
  candidateId: z.string().nullable(),
  applicationId: z.string().nullable(),
  title: z.string().describe("A system task's title is in the language of the request"),
  dueAt: timestamp.nullable(),
  done: z.boolean(),
  source: z.enum(['recruiter', 'system']),
  kind: z.enum(taskKinds),
  needsDocument: z.boolean(),
  documentId: z.string().nullable(),
  companyName: z.string(),
});
export type Task = z.infer<typeof task>;

export const taskInput = z.object({
  title: filledText(limits.title),
  dueAt: orBlank(instant).optional(),
  needsDocument: z.boolean().optional(),
});

export const taskChange = z.object({ done: z.literal(true), documentId: id.optional() });
