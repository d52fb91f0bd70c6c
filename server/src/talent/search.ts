import { languageLevels, qualifications, type Page, type Received, type Talent } from '@nahstelle/contract';
import { and, eq, gt, gte, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';
import { requireGoodStanding } from '../companies/standing';
import { postcodeAreasWithin, resolveCentre } from '../places';
import type { Member } from '../platform/caller';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';
import { profiles } from '../profiles/tables';
import { users } from '../users/tables';
import { aliasOf, candidateBehind, initialsOf } from './anonymity';

type Query = Received<'searchTalent', 'query'>;

const postcodeArea = sql<string | null>`left(${profiles.postcode}, 2)`;
const holdsAny = (list: SQLWrapper, items: unknown[] = []): SQL | undefined =>
  or(...items.map((item) => sql`${list} @> ${JSON.stringify([item])}::text::jsonb`));
const from = <T>(scale: readonly T[], lowest: T | undefined): T[] => scale.slice(lowest ? scale.indexOf(lowest) : 0);

/** Only what a result shows is filtered by, so no series of searches reveals more than one does. */
function filters(query: Query): (SQL | undefined)[] {
  const { radiusKm, types, industries, minExperience, qualification, languages = [] } = query;
  const centre = resolveCentre(query);
  return [
    centre && inArray(postcodeArea, postcodeAreasWithin(centre, radiusKm)),
    holdsAny(profiles.desiredTypes, types),
    holdsAny(profiles.desiredIndustries, industries),
    minExperience ? gte(profiles.experienceYears, minExperience) : undefined,
    qualification && inArray(profiles.qualification, from(qualifications, qualification)),
    ...languages.map(({ code, level }) =>
      holdsAny(
        profiles.languages,
        from(languageLevels, level).map((level) => ({ code, level }))
      )
    ),
  ];
}

/** In the order of the candidates' random ids, which says nothing about them. */
export async function searchTalent(context: Context, member: Member, query: Query): Promise<Page<Talent>> {
  const { talentKey } = await requireGoodStanding(context, member);
  const lastId = z
    .string()
    .transform((alias) => candidateBehind(talentKey, alias))
    .pipe(z.string());
  const after = query.cursor ? gt(profiles.userId, readCursor(query.cursor, z.tuple([lastId]))[0]) : undefined;
  const { userId, firstName, lastName, qualification, experienceYears, languages, desiredTypes, desiredIndustries } =
    profiles;
  const rows = await context.db
    .select({
      userId,
      names: { firstName, lastName, displayName: users.displayName },
      shown: { qualification, experienceYears, languages, desiredTypes, desiredIndustries, postcodeArea },
    })
    .from(profiles)
    .innerJoin(users, eq(users.id, userId))
    .where(and(profiles.openToOpportunities, ...filters(query), after))
    .orderBy(userId)
    .limit(query.limit + 1);
  const talents = rows.map((row) => ({
    ...row.shown,
    id: aliasOf(talentKey, row.userId),
    initials: initialsOf(row.names),
  }));
  return toPage(talents, query.limit, ({ id }) => [id]);
}
