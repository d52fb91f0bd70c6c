import { locales, roles } from '@nahstelle/contract';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, key } from '../platform/columns';

export const users = pgTable('users', {
  id: key().primaryKey(),
  role: text({ enum: roles }).notNull(),
  email: key().notNull().unique(),
  displayName: text().notNull(),
  locale: text({ enum: locales }).notNull(),
  passwordHash: text(),
  pushEnabled: boolean().notNull().default(true),
  emailEnabled: boolean().notNull().default(true),
  emailConfirmed: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;
