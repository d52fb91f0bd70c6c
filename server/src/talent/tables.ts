import { inquiryStates } from '@nahstelle/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { companies } from '../companies/tables';
import { instant, key } from '../platform/columns';
import { postings } from '../postings/tables';
import { users } from '../users/tables';

export const inquiries = pgTable(
  'inquiries',
  {
    id: key().primaryKey(),
    /** Null once the recruiter has left. The row then only keeps the company from asking again too soon. */
    recruiterId: key().references(() => users.id),
    companyId: key()
      .notNull()
      .references(() => companies.id),
    candidateId: key()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    postingId: key().references(() => postings.id),
    message: text().notNull(),
    state: text({ enum: inquiryStates }).notNull(),
    reason: text(),
    createdAt: instant().notNull(),
    answeredAt: instant(),
  },
  (t) => [
    uniqueIndex('inquiries_one_pending')
      .on(t.recruiterId, t.candidateId)
      .where(sql`state = 'pending'`),
    index('inquiries_expiring')
      .on(t.createdAt)
      .where(sql`state = 'pending'`),
    index().on(t.candidateId, t.createdAt, t.id),
    index().on(t.recruiterId, t.createdAt, t.id),
  ]
);
export type InquiryRow = typeof inquiries.$inferSelect;
