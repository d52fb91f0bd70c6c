import { APP_NAME, appLinks, words, type ListedInterview, type Locale, type Page } from '@nahstelle/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import ical from 'ical-generator';
import { companyRefColumns, toCompanyRef } from '../companies/refs';
import { companies, sites } from '../companies/tables';
import type { Actor } from '../platform/caller';
import type { Context } from '../platform/context';
import { ApiError, found } from '../platform/errors';
import type { Download } from '../platform/handlers';
import { byTime, mapPage, toPage, type PageQuery } from '../platform/paging';
import { postings } from '../postings/tables';
import { stillOpen, visibleTo } from './access';
import { chosenSlot } from './change';
import { applications, interviews } from './tables';

const startsAt = sql`coalesce(${interviews.chosenStart}, (${interviews.slots} -> 0 ->> 'start')::timestamptz)`;

/** A confirmed interview is listed until it ends, a proposed one until its last slot starts. */
const isAhead = (now: string): SQL => sql`exists (
  select from jsonb_to_recordset(${interviews.slots}) as slot (start timestamptz, "end" timestamptz)
  where case ${interviews.state}
    when 'proposed' then slot.start > ${now}
    when 'confirmed' then slot.start = ${interviews.chosenStart} and slot."end" > ${now}
  end)`;

export async function listInterviews(
  { db, clock }: Context,
  actor: Actor,
  query: PageQuery
): Promise<Page<ListedInterview>> {
  const { after, order } = byTime('oldest', startsAt, interviews.id, query);
  const rows = await db
    .select({
      interview: interviews,
      postingTitle: applications.postingTitle,
      candidateName: applications.candidateName,
      company: companyRefColumns,
    })
    .from(interviews)
    .innerJoin(applications, eq(applications.id, interviews.applicationId))
    .innerJoin(companies, eq(companies.id, applications.companyId))
    .where(and(visibleTo(actor), stillOpen, isAhead(clock.now()), after))
    .orderBy(...order)
    .limit(query.limit + 1);
  const page = toPage(rows, query.limit, ({ interview }) => [
    interview.chosenStart ?? interview.slots[0]?.start,
    interview.id,
  ]);
  return mapPage(page, ({ interview, company, ...rest }) => ({
    ...interview,
    ...rest,
    company: toCompanyRef(company),
  }));
}

const heading: Record<Locale, string> = { en: 'Interview', de: 'Vorstellungsgespräch' };

/** Times are in UTC, which every calendar shows in its own zone. */
export async function calendarFile(
  { db, clock, settings }: Context,
  actor: Actor,
  id: string,
  locale: Locale
): Promise<Download> {
  const { interview, application, companyName, address } = found(
    await db
      .select({ interview: interviews, application: applications, companyName: companies.name, address: sites.address })
      .from(interviews)
      .innerJoin(applications, eq(applications.id, interviews.applicationId))
      .innerJoin(companies, eq(companies.id, applications.companyId))
      .innerJoin(postings, eq(postings.id, applications.postingId))
      .innerJoin(sites, eq(sites.id, postings.siteId))
      .where(and(eq(interviews.id, id), visibleTo(actor)))
  );
  const slot = chosenSlot(interview);
  if (interview.state !== 'confirmed' || !slot) throw new ApiError('illegal_move');
  const partner = actor.role === 'candidate' ? companyName : application.candidateName;
  const calendar = ical({ prodId: { company: APP_NAME, product: APP_NAME, language: locale } });
  calendar.createEvent({
    id: `${id}@${new URL(settings.publicUrl).hostname}`,
    ...slot,
    stamp: clock.now(),
    summary: `${heading[locale]}: ${[application.postingTitle, partner].filter(Boolean).join(', ')}`,
    description: words[locale].mode[interview.mode],
    location: interview.location ?? (interview.mode === 'onsite' ? address : null),
    url: settings.publicUrl + appLinks.application(application.id),
  });
  return { body: calendar.toString(), mime: 'text/calendar; charset=utf-8', fileName: `${heading[locale]}.ics` };
}
