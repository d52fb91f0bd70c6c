import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, key } from '../platform/columns';
import { users } from '../users/tables';
import type { NoticeKind } from './texts';

/** A notice is put into words when it is read, in the reader's language of that moment. */
export const notices = pgTable(
  'notices',
  {
    id: key().primaryKey(),
    userId: key()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<NoticeKind>().notNull(),
    companyId: key().notNull(),
    /** Deleting a candidate deletes the notices that name them. */
    candidateId: key().references(() => users.id, { onDelete: 'cascade' }),
    candidateName: text(),
    postingTitle: text(),
    applicationId: key(),
    inquiryId: key(),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
  },
  (t) => [
    index().on(t.userId, t.createdAt, t.id),
    index('notices_unread')
      .on(t.userId, t.applicationId)
      .where(sql`not read`),
    index().on(t.candidateId),
  ]
);
export type NoticeRow = typeof notices.$inferSelect;
