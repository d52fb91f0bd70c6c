import { employmentTypes, industries, postingStatuses, qualifications, type LanguageSkill } from '@nahstelle/contract';
import {
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { recruiters, sites } from '../companies/tables';
import { instant, key } from '../platform/columns';
import { users } from '../users/tables';

export const postings = pgTable(
  'postings',
  {
    id: key().primaryKey(),
    companyId: key().notNull(),
    siteId: key().notNull(),
    /** Null only for a closed posting of a company that everyone has left. */
    contactRecruiterId: key(),
    title: text().notNull(),
    type: text({ enum: employmentTypes }).notNull(),
    industry: text({ enum: industries }).notNull(),
    description: text().notNull(),
    minExperienceYears: doublePrecision().notNull().default(0),
    salaryMin: integer(),
    salaryMax: integer(),
    requiredQualification: text({ enum: qualifications }).notNull().default('none'),
    languages: jsonb().$type<LanguageSkill[]>().notNull().default([]),
    remotePossible: boolean().notNull().default(false),
    startDate: date(),
    status: text({ enum: postingStatuses }).notNull().default('draft'),
    /** When it was first published. */
    publishedAt: instant(),
    createdAt: instant().notNull(),
    version: integer().notNull().default(1),
  },
  (t) => [
    // A posting's site and contact belong to its company.
    foreignKey({
      name: 'postings_site',
      columns: [t.companyId, t.siteId],
      foreignColumns: [sites.companyId, sites.id],
    }),
    foreignKey({
      name: 'postings_contact',
      columns: [t.companyId, t.contactRecruiterId],
      foreignColumns: [recruiters.companyId, recruiters.userId],
    }),
    index().on(t.companyId, t.createdAt, t.id),
    index().on(t.siteId, t.status),
    index().on(t.contactRecruiterId),
  ]
);
export type PostingRow = typeof postings.$inferSelect;

export const savedPostings = pgTable(
  'saved_postings',
  {
    userId: key()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    postingId: key()
      .notNull()
      .references(() => postings.id),
    savedAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.postingId] })]
);
