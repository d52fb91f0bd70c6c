import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { applications } from '../applications/tables';
import { companies } from '../companies/tables';
import { documents } from '../documents/tables';
import { instant, key } from '../platform/columns';
import { users } from '../users/tables';

export const conversations = pgTable(
  'conversations',
  {
    id: key().primaryKey(),
    candidateId: key()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null once the recruiter has left without a successor for this chat, which ends it. */
    recruiterId: key().references(() => users.id),
    companyId: key()
      .notNull()
      .references(() => companies.id),
    applicationId: key()
      .unique()
      .references(() => applications.id),
    inquiryId: key().unique(),
    postingTitle: text(),
    lastMessageAt: instant().notNull(),
    ended: boolean().notNull().default(false),
  },
  (t) => [index().on(t.candidateId, t.lastMessageAt, t.id), index().on(t.recruiterId, t.lastMessageAt, t.id)]
);
export type ConversationRow = typeof conversations.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: key().primaryKey(),
    position: bigserial({ mode: 'number' }),
    conversationId: key()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    senderId: key()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    clientId: key(),
    text: text().notNull(),
    documentId: key().references(() => documents.id, { onDelete: 'set null' }),
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (t) => [
    index().on(t.conversationId, t.position),
    index('messages_unread')
      .on(t.conversationId)
      .where(sql`read_at is null`),
    uniqueIndex('messages_once').on(t.senderId, t.conversationId, t.clientId),
    index('messages_document')
      .on(t.documentId)
      .where(sql`document_id is not null`),
  ]
);
export type MessageRow = typeof messages.$inferSelect;
