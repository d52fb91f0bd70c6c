import * as z from 'zod';
import { limits } from '../limits';
import { companyRef } from './companies';
import { fault, filledText, id, text, timestamp } from './fields';
import { documentRecord } from './profiles';

export const conversation = z.object({
  id: z.string(),
  participantIds: z.array(z.string()),
  applicationId: z.string().nullable(),
  inquiryId: z.string().nullable(),
  lastMessageAt: timestamp,
  unread: z.record(z.string(), z.number()),
  partnerName: z.string(),
  company: companyRef,
  postingTitle: z.string().nullable(),
  lastText: z.string().nullable(),
  ended: z.boolean(),
});
export type Conversation = z.infer<typeof conversation>;

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string().nullable(),
  text: z.string(),
  documentId: z.string().nullable(),
  document: documentRecord.nullable(),
  sentAt: timestamp,
  readAt: timestamp.nullable(),
});
export type Message = z.infer<typeof message>;

export const messageInput = z.object({
  conversationId: id,
  text: filledText(limits.message),
  documentId: id.optional(),
  clientId: id.optional().describe('Sending the same clientId again stores nothing new and acknowledges the first'),
});
export type MessageInput = z.input<typeof messageInput>;

export const reportInput = z
  .object({ conversationId: id.optional(), postingId: id.optional(), reason: text(limits.note).default('') })
  .refine((report) => !report.conversationId !== !report.postingId, { ...fault('required'), path: ['postingId'] });
