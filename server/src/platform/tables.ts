import { bigserial, index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { bytes, instant, key } from './columns';

/** Mail that is still to be sent. A row holds ids only; the text is written when it leaves. */
export const outbox = pgTable(
  'outbox',
  {
    id: key().primaryKey(),
    kind: text().notNull(),
    recordId: key().notNull(),
    userId: key(),
    dueAt: instant().notNull(),
    attempts: integer().notNull().default(0),
  },
  (t) => [index().on(t.dueAt)]
);

export const rateLimits = pgTable(
  'rate_limits',
  {
    key: key().primaryKey(),
    /** Newest first. */
    hits: instant().array().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.expiresAt)]
);

/** Files that no record points at. Each is deleted when it is due, so a crash leaves none behind for good. */
export const looseFiles = pgTable('loose_files', { id: key().primaryKey(), dueAt: instant().notNull() });

/** Used by Socket.IO's PostgreSQL adapter for events too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
