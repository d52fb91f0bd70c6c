import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, key } from '../platform/columns';
import { users } from '../users/tables';

export const sessions = pgTable(
  'sessions',
  {
    /** The token's hash. */
    id: key().primaryKey(),
    userId: key()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Until then, a session opened by an e-mail link may set a password without the old one. */
    resetUntil: instant(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.userId), index().on(t.expiresAt)]
);

/** The newest sign-in link and confirmation code mailed to a user. */
export const mailedSecrets = pgTable(
  'mailed_secrets',
  {
    userId: key()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: ['link', 'code'] }).notNull(),
    hash: key().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.purpose] }), index().on(t.hash)]
);
