import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { companies } from '../companies/tables';
import { instant, key } from '../platform/columns';
import { users } from '../users/tables';

export const reports = pgTable(
  'reports',
  {
    id: key().primaryKey(),
    reporterId: key()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    companyId: key()
      .notNull()
      .references(() => companies.id),
    conversationId: key(),
    postingId: key(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.reporterId)]
);
