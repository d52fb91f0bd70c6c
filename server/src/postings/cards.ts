import type { PostingSummary } from '@nahstelle/contract';
import { eq, inArray } from 'drizzle-orm';
import { companyRefColumns, toCompanyRef } from '../companies/refs';
import { companies, sites } from '../companies/tables';
import type { Db } from '../platform/database';
import { postings } from './tables';

/** The cards of these postings, in the order given, with one query. */
export async function postingCards(db: Db, ids: string[]): Promise<PostingSummary[]> {
  if (!ids.length) return [];
  const rows = await db
    .select({
      id: postings.id,
      title: postings.title,
      type: postings.type,
      industry: postings.industry,
      status: postings.status,
      companyId: postings.companyId,
      company: companyRefColumns,
      siteId: postings.siteId,
      place: sites.place,
      geo: { lat: sites.lat, lng: sites.lng },
      salaryMin: postings.salaryMin,
      salaryMax: postings.salaryMax,
      remotePossible: postings.remotePossible,
      startDate: postings.startDate,
      publishedAt: postings.publishedAt,
    })
    .from(postings)
    .innerJoin(sites, eq(sites.id, postings.siteId))
    .innerJoin(companies, eq(companies.id, postings.companyId))
    .where(inArray(postings.id, ids));
  const byId = new Map(rows.map((row) => [row.id, { ...row, company: toCompanyRef(row.company) }]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}
