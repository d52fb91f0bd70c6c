import * as z from 'zod';
import { applicationStatuses, postingStatuses } from '../enums';
import { limits } from '../limits';
import { turnOfStep, turns, type Step } from '../rules/steps';
import { companyRef } from './companies';
import * as field from './fields';
import { interview, interviewInput, slot } from './interviews';
import { contact } from './postings';
import { documentRecord, sharedProfile } from './profiles';
import { task } from './tasks';

const status = z.enum(applicationStatuses);
const note = field.text(limits.note).optional();

export const offer = z.object({
  salary: z.number().nullable(),
  startDate: z.string().nullable(),
  answerBy: z.string().nullable(),
  note: z.string().nullable(),
  acceptedAt: field.timestamp.nullable(),
});
export type Offer = z.infer<typeof offer>;

export const offerInput = z.object({
  salary: field.orBlank(field.euros).optional().describe('Gross euros a month'),
  startDate: field.orBlank(field.date).optional(),
  answerBy: field.orBlank(field.date).optional(),
  note,
});

// prettier-ignore
export const eventKinds = [
  'status', 'seen', 'slots_proposed', 'slot_confirmed', 'slots_declined', 'slots_lapsed', 'interview_cancelled',
  'task_added', 'task_done', 'offer_accepted', 'offer_overdue', 'reminder', 'posting_closed', 'contact_changed',
] as const;
export type EventKind = (typeof eventKinds)[number];

export const timelineEvent = z.object({
  id: z.string(),
  kind: z.enum(eventKinds),
  at: field.timestamp,
  status: status.optional().describe('For a status move'),
  note: z.string().optional().describe('What the actor wrote to the other side'),
  subject: z.string().optional().describe("The task's title, or the new contact's name"),
  slots: z.array(slot).optional().describe('The slots proposed, or the one confirmed'),
});
export type TimelineEvent = z.infer<typeof timelineEvent>;

export const applicationSummary = z.object({
  id: z.string(),
  postingId: z.string(),
  postingTitle: z.string().describe('As it was when the application was sent'),
  place: z.string().describe("The town of the posting's site"),
  candidateId: z.string().nullable().describe('Null once the account is deleted'),
  candidateName: z.string().nullable(),
  recruiterId: z.string().nullable(),
  companyId: z.string(),
  company: companyRef,
  coverLetter: z.string(),
  documentIds: z.array(z.string()),
  status,
  statusHistory: z.array(z.object({ status, at: field.timestamp, byUserId: z.string().nullable() })),
  step: z.enum(Object.keys(turnOfStep) as Step[]),
  turn: z.enum(turns),
  turnSince: field.timestamp,
  unread: z.boolean().describe('The caller has unread notices about it'),
  createdAt: field.timestamp,
});
export type ApplicationSummary = z.infer<typeof applicationSummary>;

export const privateNote = z.object({ id: z.string(), text: z.string(), author: z.string(), at: field.timestamp });
export type PrivateNote = z.infer<typeof privateNote>;

export const application = applicationSummary.extend({
  postingStatus: z.enum(postingStatuses),
  siteAddress: z.string(),
  contact: contact.nullable(),
  documents: z.array(documentRecord),
  interviews: z.array(interview).describe('Oldest first'),
  tasks: z.array(task),
  offer: offer.nullable(),
  timeline: z.array(timelineEvent).describe('Oldest first'),
  canRemind: z.boolean(),
  canChat: z.boolean(),
  review: z
    .object({
      profile: sharedProfile.nullable(),
      notes: z.array(privateNote),
      earlierAttempts: z.array(z.object({ id: z.string(), status, createdAt: field.timestamp })),
    })
    .optional()
    .describe('Only for the company'),
});
export type Application = z.infer<typeof application>;

export const applicationInput = z.object({
  postingId: field.id,
  coverLetter: field.text(limits.coverLetter),
  documentIds: z.array(field.id).max(limits.documents),
});

export const applicationMove = z.object({
  status,
  from: status.optional().describe('409 if the application has moved on'),
  note,
  offer: offerInput.optional(),
  interview: interviewInput.optional(),
});
export type ApplicationMove = z.input<typeof applicationMove>;

export const applicationFilters = z.object({
  postingId: field.id.optional(),
  companyId: field.id.optional(),
  q: field.text(limits.query).optional().describe("Words in the candidate's name or the posting's title"),
  waiting: field.flag.optional().describe("Only those where it is the caller's turn, longest first; else newest first"),
});

export const applicationsQuery = applicationFilters.extend({
  ...field.pageQuery.shape,
  status: field.commaList(status).optional(),
});

export const applicationCounts = z.object({ byStatus: z.record(status, z.number()), waiting: z.number() });
export type ApplicationCounts = z.infer<typeof applicationCounts>;

export const bulkRejection = z.object({
  applications: z
    .array(z.object({ id: field.id, from: status }))
    .min(1)
    .max(limits.bulkReject),
  note,
});

export const noteInput = z.object({ note });
export const offerAnswer = z.object({ accept: z.boolean(), note });
export const privateNoteInput = z.object({ text: field.filledText(limits.note) });
