import type { OwnPosting, Page, Posting, PostingMarks, Received } from '@nahstelle/contract';
import { and, desc, eq, inArray, or, type SQLWrapper } from 'drizzle-orm';
import { stillOpen } from '../applications/access';
import { responseDays } from '../applications/response-time';
import { applications, isActive } from '../applications/tables';
import { companyRefColumns, toCompanyRef } from '../companies/refs';
import { companies, recruiters, sites } from '../companies/tables';
import { contactColumns, toContact } from '../companies/team';
import { encodeGeohash } from '../places';
import type { Actor, Member } from '../platform/caller';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { byTime, toPage } from '../platform/paging';
import { postingCards } from '../postings/cards';
import { wasPublished } from '../postings/postings';
import { postings, savedPostings, type PostingRow } from '../postings/tables';
import { users } from '../users/tables';

async function newestApplication(
  { db }: Context,
  candidateId: string,
  postingId: string
): Promise<Posting['myApplication']> {
  const [newest = null] = await db
    .select({ id: applications.id, status: applications.status })
    .from(applications)
    .where(and(eq(applications.candidateId, candidateId), eq(applications.postingId, postingId)))
    .orderBy(desc(applications.createdAt))
    .limit(1);
  return newest;
}

export async function readPosting(context: Context, actor: Actor | undefined, id: string): Promise<Posting> {
  const isOwn = actor?.membership ? eq(postings.companyId, actor.membership.companyId) : undefined;
  const { posting, site, company, contact } = found(
    await context.db
      .select({ posting: postings, site: sites, company: companyRefColumns, contact: contactColumns })
      .from(postings)
      .innerJoin(sites, eq(sites.id, postings.siteId))
      .innerJoin(companies, eq(companies.id, postings.companyId))
      .leftJoin(recruiters, eq(recruiters.userId, postings.contactRecruiterId))
      .leftJoin(users, eq(users.id, recruiters.userId))
      .where(and(eq(postings.id, id), or(wasPublished, isOwn)))
  );
  const { address, place, precision, lat, lng } = site;
  return {
    ...posting,
    company: toCompanyRef(company),
    address,
    place,
    precision,
    geo: { lat, lng },
    geohash: encodeGeohash(site),
    contactRecruiterId: actor ? posting.contactRecruiterId : null,
    contact: actor ? toContact(contact) : null,
    responseDays: await responseDays(context, company.id),
    myApplication: actor?.role === 'candidate' ? await newestApplication(context, actor.id, id) : null,
  };
}

export async function listOwnPostings(
  { db }: Context,
  { membership }: Member,
  query: Received<'listOwnPostings', 'query'>
): Promise<Page<OwnPosting>> {
  const { after, order } = byTime('newest', postings.createdAt, postings.id, query);
  const inStatus = query.status?.length ? inArray(postings.status, query.status) : undefined;
  const toThis = eq(applications.postingId, postings.id);
  const rows = await db
    .select({
      id: postings.id,
      createdAt: postings.createdAt,
      contact: contactColumns,
      applications: db.$count(applications, toThis),
      openApplications: db.$count(applications, and(toThis, stillOpen)),
    })
    .from(postings)
    .leftJoin(recruiters, eq(recruiters.userId, postings.contactRecruiterId))
    .leftJoin(users, eq(users.id, recruiters.userId))
    .where(and(eq(postings.companyId, membership.companyId), inStatus, after))
    .orderBy(...order)
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  const cards = await postingCards(
    db,
    items.map(({ id }) => id)
  );
  const withCard = (row: (typeof rows)[number]): OwnPosting => ({
    ...found(cards.filter(({ id }) => id === row.id)),
    ...row,
    contact: toContact(row.contact),
  });
  return { items: items.map(withCard), nextCursor };
}

export async function postingMarks({ db }: Context, candidateId: string): Promise<PostingMarks> {
  const among = (ids: SQLWrapper): Promise<Pick<PostingRow, 'id' | 'siteId' | 'status'>[]> =>
    db
      .select({ id: postings.id, siteId: postings.siteId, status: postings.status })
      .from(postings)
      .where(inArray(postings.id, ids));
  const [saved, applied] = await Promise.all([
    among(db.select({ id: savedPostings.postingId }).from(savedPostings).where(eq(savedPostings.userId, candidateId))),
    among(
      db
        .select({ id: applications.postingId })
        .from(applications)
        .where(and(eq(applications.candidateId, candidateId), isActive))
    ),
  ]);
  const sitesOf = (marked: typeof saved): string[] => [...new Set(marked.map(({ siteId }) => siteId))];
  return {
    savedPostingIds: saved.map(({ id }) => id),
    // A marker's other postings are not the one that was saved.
    savedSiteIds: sitesOf(saved.filter(({ status }) => status === 'published')),
    appliedPostingIds: applied.map(({ id }) => id),
    appliedSiteIds: sitesOf(applied),
  };
}
