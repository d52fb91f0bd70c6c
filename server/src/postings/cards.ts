import type { PostingSummary } from '@nahstelle/contract';
import { eq, sql } from 'drizzle-orm';
import { companyRefColumns, toCompanyRef } from '../companies/refs';
import { companies, sites } from '../companies/tables';
import type { Db } from '../platform/database';
import { postings } from './tables';

const prepareCards = (db: Db) =>
  db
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
    .where(sql`${postings.id} = any(${sql.placeholder('ids')})`)
    .prepare('posting cards');

/** Every search ends here, and building and planning the query would take longer than running it. */
const prepared = new WeakMap<Db, ReturnType<typeof prepareCards>>();

/** The cards of these postings, in the order given, with one query. */
export async function postingCards(db: Db, ids: string[]): Promise<PostingSummary[]> {
  if (!ids.length) return [];
  const query = prepared.get(db) ?? prepareCards(db);
  prepared.set(db, query);
  const rows = await query.execute({ ids });
  const byId = new Map(rows.map((row) => [row.id, { ...row, company: toCompanyRef(row.company) }]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}
