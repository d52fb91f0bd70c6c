import { employmentTypes, id, type Company, type Page, type Site, type Team } from '@nahstelle/contract';
import { and, count, eq, gt, ne } from 'drizzle-orm';
import * as z from 'zod';
import { responseDays } from '../applications/response-time';
import { openInvitations } from '../companies/invitations';
import { toCompanyRef } from '../companies/refs';
import { companies, recruiters, sites, type SiteRow } from '../companies/tables';
import { adminIdsOf } from '../companies/team';
import type { Actor, Member } from '../platform/caller';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { mapPage, readCursor, toPage, type PageQuery } from '../platform/paging';
import { postings } from '../postings/tables';
import { users } from '../users/tables';

const openAtSite = and(eq(postings.siteId, sites.id), eq(postings.status, 'published'));

function toSite({ site, openPostings }: { site: SiteRow; openPostings: number }): Site {
  return { ...site, geo: { lat: site.lat, lng: site.lng }, openPostings };
}

export async function readCompany(context: Context, actor: Actor | undefined, id: string): Promise<Company> {
  const { db } = context;
  const company = found(await db.select().from(companies).where(eq(companies.id, id)));
  const [openSites, byType, days, adminIds] = await Promise.all([
    db
      .select({ site: sites, openPostings: count() })
      .from(sites)
      .innerJoin(postings, openAtSite)
      .where(eq(sites.companyId, id))
      .groupBy(sites.id)
      .orderBy(sites.place, sites.address),
    db
      .select({ type: postings.type, open: count() })
      .from(postings)
      .where(and(eq(postings.companyId, id), eq(postings.status, 'published')))
      .groupBy(postings.type),
    responseDays(context, id),
    actor?.membership?.companyId === id ? adminIdsOf(context, id) : [],
  ]);
  const openPostings = Object.fromEntries(
    employmentTypes.map((type) => [type, byType.find((row) => row.type === type)?.open ?? 0])
  );
  return {
    ...company,
    ...toCompanyRef(company),
    adminIds,
    sites: openSites.map(toSite),
    openPostings: openPostings as Company['openPostings'],
    responseDays: days,
  };
}

export async function listSites(
  { db }: Context,
  { membership }: Member,
  { cursor, limit }: PageQuery
): Promise<Page<Site>> {
  const after = cursor ? gt(sites.id, readCursor(cursor, z.tuple([id]))[0]) : undefined;
  const rows = await db
    .select({ site: sites, openPostings: count(postings.id) })
    .from(sites)
    .leftJoin(postings, openAtSite)
    .where(and(eq(sites.companyId, membership.companyId), after))
    .groupBy(sites.id)
    .orderBy(sites.id)
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ site }) => [site.id]),
    toSite
  );
}

export async function readTeam(context: Context, { id, membership: { companyId } }: Member): Promise<Team> {
  const { db } = context;
  const inTheirCare = and(eq(postings.contactRecruiterId, recruiters.userId), ne(postings.status, 'closed'));
  const rows = await db
    .select({
      recruiter: recruiters,
      displayName: users.displayName,
      email: users.email,
      postings: db.$count(postings, inTheirCare),
    })
    .from(recruiters)
    .innerJoin(users, eq(users.id, recruiters.userId))
    .where(eq(recruiters.companyId, companyId))
    .orderBy(recruiters.joinedAt);
  const members = rows.map(({ recruiter, ...rest }) => ({ ...recruiter, ...rest }));
  const isAdmin = members.some((member) => member.userId === id && member.isAdmin);
  return { members, invitations: isAdmin ? await openInvitations(context, companyId) : [] };
}
