import {
  applicationStatuses,
  type Application,
  type ApplicationCounts,
  type ApplicationSummary,
  type Locale,
  type Page,
  type Received,
  type TimelineEvent,
} from '@nahstelle/contract';
import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { companyRefColumns, toCompanyRef } from '../companies/refs';
import { companies, recruiters, sites } from '../companies/tables';
import { contactColumns, toContact } from '../companies/team';
import { documentsById } from '../documents/documents';
import { hasUnreadNotices } from '../notices/notices';
import { containsWords } from '../places';
import type { Actor } from '../platform/caller';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { byTime, mapPage, toPage } from '../platform/paging';
import { postings } from '../postings/tables';
import { users } from '../users/tables';
import { oneVisibleTo, visibleTo } from './access';
import { canRemind } from './moves';
import { reviewOf } from './review';
import { applications, events, interviews, tasks, type ApplicationRow, type EventRow } from './tables';
import { findTasks } from './tasks';

const summaryColumns = (actor: Actor) =>
  ({
    application: applications,
    company: companyRefColumns,
    place: sites.place,
    unread: hasUnreadNotices(actor.id, applications.id),
  }) as const;

interface SummaryRow {
  application: ApplicationRow;
  company: Parameters<typeof toCompanyRef>[0];
  place: string;
  unread: boolean;
}

function toSummary({ application, company, place, unread }: SummaryRow, history: EventRow[]): ApplicationSummary {
  const statusHistory = history.flatMap(({ applicationId, status, at, byUserId }) =>
    status && applicationId === application.id ? { status, at, byUserId } : []
  );
  return { ...application, company: toCompanyRef(company), place, unread, statusHistory };
}

const isTurnOf = ({ role }: Actor): SQL =>
  role === 'candidate' ? sql`${applications.turn} = 'candidate'` : sql`${applications.turn} = 'company'`;

function matches(
  actor: Actor,
  { postingId, companyId, q, waiting }: Received<'countApplications', 'query'>
): SQL | undefined {
  return and(
    visibleTo(actor),
    postingId ? eq(applications.postingId, postingId) : undefined,
    companyId ? eq(applications.companyId, companyId) : undefined,
    waiting ? isTurnOf(actor) : undefined,
    q ? containsWords(sql`concat_ws(' ', ${applications.candidateName}, ${applications.postingTitle})`, q) : undefined
  );
}

export async function listApplications(
  { db }: Context,
  actor: Actor,
  query: Received<'listApplications', 'query'>
): Promise<Page<ApplicationSummary>> {
  const { status, waiting, limit } = query;
  const time = waiting ? 'turnSince' : 'createdAt';
  const { after, order } = byTime(waiting ? 'oldest' : 'newest', applications[time], applications.id, query);
  const inStatus = status?.length ? inArray(applications.status, status) : undefined;
  const rows = await db
    .select(summaryColumns(actor))
    .from(applications)
    .innerJoin(companies, eq(companies.id, applications.companyId))
    .innerJoin(postings, eq(postings.id, applications.postingId))
    .innerJoin(sites, eq(sites.id, postings.siteId))
    .where(and(matches(actor, query), inStatus, after))
    .orderBy(...order)
    .limit(limit + 1);
  const ids = rows.map(({ application }) => application.id);
  const moves = and(inArray(events.applicationId, ids), eq(events.kind, 'status'));
  const history = await db.select().from(events).where(moves).orderBy(events.position);
  const page = toPage(rows, limit, ({ application }) => [application[time], application.id]);
  return mapPage(page, (row) => toSummary(row, history));
}

export async function countApplications(
  { db }: Context,
  actor: Actor,
  filters: Received<'countApplications', 'query'>
): Promise<ApplicationCounts> {
  const groups = await db
    .select({ status: applications.status, all: count(), waiting: count(sql`nullif(${isTurnOf(actor)}, false)`) })
    .from(applications)
    .where(matches(actor, filters))
    .groupBy(applications.status);
  const counts = applicationStatuses.map((status) => [
    status,
    groups.find((group) => group.status === status)?.all ?? 0,
  ]);
  return { byStatus: Object.fromEntries(counts), waiting: groups.reduce((sum, { waiting }) => sum + waiting, 0) };
}

function toTimelineEvent({ event, contactName }: { event: EventRow; contactName: string | null }): TimelineEvent {
  const { id, kind, at, status, note, taskTitle, slots } = event;
  const subject = taskTitle ?? contactName ?? undefined;
  return { id, kind, at, status: status ?? undefined, note: note ?? undefined, subject, slots: slots ?? undefined };
}

/** A chat is between the candidate and the application's own recruiter, not the admins. */
export function mayChat({ candidateId, recruiterId }: ApplicationRow, actor: Actor): boolean {
  return candidateId !== null && recruiterId !== null && [candidateId, recruiterId].includes(actor.id);
}

export async function readApplication(
  context: Context,
  actor: Actor,
  id: string,
  locale: Locale
): Promise<Application> {
  const { db, clock } = context;
  const row = found(
    await db
      .select({
        ...summaryColumns(actor),
        suspendedAt: companies.suspendedAt,
        postingStatus: postings.status,
        siteAddress: sites.address,
        contact: contactColumns,
      })
      .from(applications)
      .innerJoin(companies, eq(companies.id, applications.companyId))
      .innerJoin(postings, eq(postings.id, applications.postingId))
      .innerJoin(sites, eq(sites.id, postings.siteId))
      .leftJoin(recruiters, eq(recruiters.userId, applications.recruiterId))
      .leftJoin(users, eq(users.id, recruiters.userId))
      .where(oneVisibleTo(actor, id))
  );
  const { application, postingStatus, siteAddress } = row;
  const isCandidate = actor.role === 'candidate';
  const [timeline, interviewRows, taskRows, documents, review] = await Promise.all([
    db
      .select({ event: events, contactName: users.displayName })
      .from(events)
      .leftJoin(users, eq(users.id, events.newContactId))
      .where(eq(events.applicationId, id))
      .orderBy(events.position),
    db.select().from(interviews).where(eq(interviews.applicationId, id)).orderBy(interviews.position),
    findTasks(context, locale, eq(tasks.applicationId, id)),
    documentsById(context, application.documentIds),
    isCandidate ? undefined : reviewOf(context, application),
  ]);
  return {
    ...toSummary(
      row,
      timeline.map(({ event }) => event)
    ),
    postingStatus,
    siteAddress,
    contact: toContact(row.contact),
    documents,
    interviews: interviewRows,
    tasks: taskRows,
    offer: application.offer,
    timeline: timeline.map(toTimelineEvent),
    canRemind: isCandidate && canRemind(application, clock.now()),
    canChat: mayChat(application, actor) && !row.suspendedAt,
    review,
  };
}
