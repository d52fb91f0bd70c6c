import { documentKinds } from '@nahstelle/contract';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, key } from '../platform/columns';
import { users } from '../users/tables';

export const documents = pgTable(
  'documents',
  {
    /** Also the file's name in the store. */
    id: key().primaryKey(),
    ownerId: key()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: documentKinds }).notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedAt: instant().notNull(),
    /** An application or a message holds it, so it outlives its place in the owner's list. */
    sent: boolean().notNull().default(false),
    listed: boolean().notNull().default(true),
  },
  (t) => [index().on(t.ownerId)]
);
export type DocumentRow = typeof documents.$inferSelect;
