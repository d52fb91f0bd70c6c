import * as z from 'zod';
import { timestamp } from './fields';

export const notice = z.object({
  id: z.string(),
  kind: z.string(),
  title: z.string().describe("One short line in the reader's language"),
  body: z.string().describe('Whom and which posting it concerns'),
  applicationId: z.string().nullable(),
  inquiryId: z.string().nullable(),
  conversationId: z.string().nullable(),
  createdAt: timestamp,
  read: z.boolean(),
});
export type Notice = z.infer<typeof notice>;

export const badges = z.object({
  applications: z.number().describe('Applications with unread notices'),
  messages: z.number().describe('Unread messages'),
  inquiries: z.number().describe("A candidate's pending inquiries, or a recruiter's unread answers"),
});
export type Badges = z.infer<typeof badges>;
