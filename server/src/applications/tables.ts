import {
  applicationStatuses,
  eventKinds,
  interviewModes,
  interviewStates,
  taskKinds,
  turns,
  type Offer,
  type SharedProfile,
  type Slot,
  type Step,
} from '@nahstelle/contract';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { recruiters } from '../companies/tables';
import { instant, key } from '../platform/columns';
import { postings } from '../postings/tables';
import { users } from '../users/tables';

/** A candidate has at most one active application to a posting. */
export const isActive = sql`status not in ('rejected', 'withdrawn')`;

export const applications = pgTable(
  'applications',
  {
    id: key().primaryKey(),
    postingId: key()
      .notNull()
      .references(() => postings.id),
    companyId: key().notNull(),
    /** Null once the account is deleted. */
    candidateId: key().references(() => users.id),
    /** Null for a closed application whose recruiter has left. */
    recruiterId: key(),
    // These four stay as they were sent; a task's document joins the list.
    postingTitle: text().notNull(),
    candidateName: text(),
    coverLetter: text().notNull(),
    documentIds: jsonb().$type<string[]>().notNull(),
    status: text({ enum: applicationStatuses }).notNull(),
    /** `overdue` once both sides have been told that its date has passed. */
    offer: jsonb().$type<Offer & { overdue?: true }>(),
    /** The profile as it was when the application closed. */
    lastProfile: jsonb().$type<SharedProfile>(),
    // These four follow from the rest, and are stored so that lists can filter and sort by them.
    step: text().$type<Step>().notNull(),
    turn: text({ enum: turns }).notNull(),
    turnSince: instant().notNull(),
    /** The next time at which something happens by itself: a reminder, or a slot or an offer lapsing. */
    dueAt: instant(),
    seen: boolean().notNull().default(false),
    /** Whether the candidate has used this status's one reminder. */
    reminded: boolean().notNull().default(false),
    firstAnswerAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    foreignKey({
      name: 'applications_recruiter',
      columns: [t.companyId, t.recruiterId],
      foreignColumns: [recruiters.companyId, recruiters.userId],
    }),
    uniqueIndex('applications_one_active').on(t.candidateId, t.postingId).where(isActive),
    index().on(t.candidateId, t.createdAt, t.id),
    index().on(t.recruiterId, t.createdAt, t.id),
    index().on(t.companyId, t.createdAt, t.id),
    index().on(t.postingId, t.createdAt, t.id),
    index('applications_waiting')
      .on(t.companyId, t.turnSince, t.id)
      .where(sql`turn = 'company'`),
    index('applications_due')
      .on(t.dueAt)
      .where(sql`due_at is not null`),
  ]
);
export type ApplicationRow = typeof applications.$inferSelect;

/** The timeline. Its `status` events are the status history. */
export const events = pgTable(
  'application_events',
  {
    id: key().primaryKey(),
    position: bigserial({ mode: 'number' }),
    applicationId: key()
      .notNull()
      .references(() => applications.id),
    kind: text({ enum: eventKinds }).notNull(),
    at: instant().notNull(),
    byUserId: key().references(() => users.id, { onDelete: 'set null' }),
    status: text({ enum: applicationStatuses }),
    note: text(),
    taskTitle: text(),
    newContactId: key().references(() => users.id, { onDelete: 'set null' }),
    slots: jsonb().$type<Slot[]>(),
  },
  (t) => [
    index().on(t.applicationId, t.position),
    index().on(t.byUserId),
    index('application_events_new_contact')
      .on(t.newContactId)
      .where(sql`new_contact_id is not null`),
  ]
);
export type EventRow = typeof events.$inferSelect;

export const interviews = pgTable(
  'interviews',
  {
    id: key().primaryKey(),
    position: bigserial({ mode: 'number' }),
    applicationId: key()
      .notNull()
      .references(() => applications.id),
    /** Earliest first. */
    slots: jsonb().$type<Slot[]>().notNull(),
    chosenStart: instant(),
    mode: text({ enum: interviewModes }).notNull(),
    location: text(),
    state: text({ enum: interviewStates }).notNull(),
    /** When the reminder is due; null once it is sent. */
    remindAt: instant(),
  },
  (t) => [index().on(t.applicationId, t.position)]
);
export type InterviewRow = Omit<typeof interviews.$inferSelect, 'position'>;

/** Who is confirmed for which time. A constraint in its migration keeps one person's rows from overlapping. */
export const bookings = pgTable(
  'bookings',
  {
    interviewId: key()
      .notNull()
      .references(() => interviews.id),
    userId: key()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.interviewId, t.userId] })]
);

export const tasks = pgTable(
  'tasks',
  {
    id: key().primaryKey(),
    position: bigserial({ mode: 'number' }),
    applicationId: key()
      .notNull()
      .references(() => applications.id),
    candidateId: key()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: taskKinds }).notNull(),
    /** Null for a system task, whose title follows from its kind. */
    title: text(),
    dueAt: instant(),
    needsDocument: boolean().notNull().default(false),
    documentId: key(),
    done: boolean().notNull().default(false),
  },
  (t) => [index().on(t.applicationId), index().on(t.candidateId, t.done)]
);
export type TaskRow = Omit<typeof tasks.$inferSelect, 'position'>;

export const privateNotes = pgTable(
  'private_notes',
  {
    id: key().primaryKey(),
    applicationId: key()
      .notNull()
      .references(() => applications.id),
    authorId: key().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    at: instant().notNull(),
  },
  (t) => [index().on(t.applicationId), index().on(t.authorId)]
);
