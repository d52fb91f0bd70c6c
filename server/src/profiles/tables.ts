import { qualifications, type Profile } from '@nahstelle/contract';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { key } from '../platform/columns';
import { users } from '../users/tables';

export const profiles = pgTable(
  'profiles',
  {
    userId: key()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    firstName: text().notNull().default(''),
    lastName: text().notNull().default(''),
    postcode: key(),
    birthYear: integer(),
    qualification: text({ enum: qualifications }).notNull().default('none'),
    experienceYears: doublePrecision().notNull().default(0),
    education: jsonb().$type<Profile['education']>().notNull().default([]),
    experience: jsonb().$type<Profile['experience']>().notNull().default([]),
    languages: jsonb().$type<Profile['languages']>().notNull().default([]),
    desiredTypes: jsonb().$type<Profile['desiredTypes']>().notNull().default([]),
    desiredIndustries: jsonb().$type<Profile['desiredIndustries']>().notNull().default([]),
    openToOpportunities: boolean().notNull().default(false),
  },
  (t) => [
    index('profiles_open')
      .on(t.userId)
      .where(sql`open_to_opportunities`),
    index('profiles_open_by_area')
      .on(sql`left(postcode, 2)`, t.userId)
      .where(sql`open_to_opportunities`),
  ]
);
export type ProfileRow = typeof profiles.$inferSelect;
