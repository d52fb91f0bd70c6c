import { industries, locales, pointPrecisions } from '@nahstelle/contract';
import { boolean, doublePrecision, index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant, key } from '../platform/columns';
import { users } from '../users/tables';

export const companies = pgTable('companies', {
  id: key().primaryKey(),
  name: text().notNull(),
  industry: text({ enum: industries }).notNull(),
  description: text().notNull(),
  website: text(),
  logoId: key().unique(),
  /** Turns a candidate's id into the one that this company sees in Talent Search. */
  talentKey: text().notNull(),
  approvedAt: instant(),
  suspendedAt: instant(),
  createdAt: instant().notNull(),
});
export type CompanyRow = typeof companies.$inferSelect;

export const recruiters = pgTable(
  'recruiters',
  {
    userId: key()
      .primaryKey()
      .references(() => users.id),
    companyId: key()
      .notNull()
      .references(() => companies.id),
    jobTitle: text().notNull(),
    isAdmin: boolean().notNull(),
    joinedAt: instant().notNull(),
  },
  (t) => [unique('recruiters_of_company').on(t.companyId, t.userId)]
);

export const invitations = pgTable(
  'invitations',
  {
    id: key().primaryKey(),
    companyId: key()
      .notNull()
      .references(() => companies.id),
    email: key().notNull(),
    locale: text({ enum: locales }).notNull(),
    /** Set when the mail leaves. */
    tokenHash: key().unique(),
    expiresAt: instant().notNull(),
  },
  (t) => [unique('invitations_once').on(t.companyId, t.email), index().on(t.email), index().on(t.expiresAt)]
);

/** One address of one company. Its postings share its point. */
export const sites = pgTable(
  'sites',
  {
    id: key().primaryKey(),
    companyId: key()
      .notNull()
      .references(() => companies.id),
    /** The same for every spelling of the address. */
    key: key().notNull(),
    address: text().notNull(),
    place: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    precision: text({ enum: pointPrecisions }).notNull(),
  },
  (t) => [unique('sites_once').on(t.companyId, t.key), unique('sites_of_company').on(t.companyId, t.id)]
);
export type SiteRow = typeof sites.$inferSelect;
