import { appLinks, notice as noticeSchema, type Notice, type Page, type Received } from '@nahstelle/contract';
import { and, eq, inArray, isNotNull, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { companies } from '../companies/tables';
import { announce, type Context } from '../platform/context';
import { newId } from '../platform/ids';
import type { Mail } from '../platform/mail';
import { queueMail, type MailKind } from '../platform/outbox';
import { byTime, mapPage, toPage, type PageQuery } from '../platform/paging';
import { mailTo, say, type Reader } from '../users/mail';
import { users, type UserRow } from '../users/tables';
import { notices, type NoticeRow } from './tables';
import { deletedAccount, howToUnsubscribe, noticeTitles, type NoticeKind } from './texts';

/** A `quiet` one is stored without a toast or a mail, as all but the first of a batch to one reader are. */
export type NewNotice = Omit<typeof notices.$inferInsert, 'id' | 'createdAt' | 'read'> & { quiet?: boolean };

export function wordNotice(
  reader: Reader,
  kind: NoticeKind,
  sender: string | null,
  postingTitle: string | null
): Pick<Notice, 'kind' | 'title' | 'body'> {
  const body = [sender ?? say(reader, deletedAccount), postingTitle].filter(Boolean).join(' · ');
  return { kind, title: say(reader, noticeTitles[kind]), body };
}

function toNotice(row: NoticeRow, companyName: string, reader: Reader): Notice {
  const sender = reader.role === 'candidate' ? companyName : row.candidateName;
  return { ...row, ...wordNotice(reader, row.kind, sender, row.postingTitle), conversationId: null };
}

export const wantsMail = (user: UserRow): boolean => user.emailConfirmed && user.emailEnabled;

export function noticeAsMail(
  { settings }: Context,
  user: UserRow,
  notice: Pick<Notice, 'title' | 'body'>,
  link: string
): Mail {
  const { title, body } = notice;
  return mailTo(user, `${title} – ${body}`, [
    `${title}\n${body}`,
    settings.publicUrl + link,
    say(user, howToUnsubscribe),
  ]);
}

function withReaders(
  { db }: Context,
  ids: string[]
): Promise<{ notice: NoticeRow; user: UserRow; companyName: string }[]> {
  return db
    .select({ notice: notices, user: users, companyName: companies.name })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .innerJoin(companies, eq(companies.id, notices.companyId))
    .where(inArray(notices.id, ids));
}

export const noticeMail: MailKind = {
  name: 'notice',
  async write(context, id) {
    const [row] = await withReaders(context, [id]);
    if (!row || !wantsMail(row.user)) return undefined;
    const { notice, user, companyName } = row;
    const link = notice.applicationId ? appLinks.application(notice.applicationId) : appLinks.inquiries();
    return { ...noticeAsMail(context, user, toNotice(notice, companyName, user), link), about: notice.candidateId };
  },
};

/** Stores notices in the caller's transaction; after the commit they reach their readers' apps and mailboxes. */
export async function notify(tx: Context, news: NewNotice[]): Promise<void> {
  if (!news.length) return;
  const rows = news.map((notice) => ({ ...notice, id: newId(), createdAt: tx.clock.now() }));
  await tx.db.insert(notices).values(rows);
  const loudIds = rows.flatMap(({ id, quiet }) => (quiet ? [] : id));
  const loud = await withReaders(tx, loudIds);
  for (const { notice, user, companyName } of loud) {
    await announce(tx, [user.id], 'notice', noticeSchema.parse(toNotice(notice, companyName, user)));
  }
  const mailedIds = loud.flatMap(({ notice, user }) => (wantsMail(user) ? notice.id : []));
  await queueMail(tx, noticeMail, mailedIds);
}

export async function listNotices(
  { db }: Context,
  reader: Reader & { id: string },
  query: PageQuery
): Promise<Page<Notice>> {
  const { after, order } = byTime('newest', notices.createdAt, notices.id, query);
  const rows = await db
    .select({ notice: notices, companyName: companies.name })
    .from(notices)
    .innerJoin(companies, eq(companies.id, notices.companyId))
    .where(and(eq(notices.userId, reader.id), after))
    .orderBy(...order)
    .limit(query.limit + 1);
  const page = toPage(rows, query.limit, ({ notice }) => [notice.createdAt, notice.id]);
  return mapPage(page, ({ notice, companyName }) => toNotice(notice, companyName, reader));
}

export const unreadOf = (userId: string): SQL | undefined => and(eq(notices.userId, userId), not(notices.read));

export const hasUnreadNotices = (userId: string, applicationId: SQLWrapper): SQL<boolean> =>
  sql`exists (select from ${notices} where ${and(unreadOf(userId), eq(notices.applicationId, applicationId))})`;

export async function readNotices(
  { db }: Context,
  userId: string,
  { applicationId, inquiries }: Received<'readNotices', 'body'>
): Promise<void> {
  const chosen = or(
    applicationId ? eq(notices.applicationId, applicationId) : undefined,
    inquiries && isNotNull(notices.inquiryId)
  );
  if (chosen)
    await db
      .update(notices)
      .set({ read: true })
      .where(and(unreadOf(userId), chosen));
}

/** For applications that the company has dealt with, perhaps without opening them. */
export async function readForCompany(
  { db }: Context,
  dealtWith: { id: string; recruiterId: string | null }[]
): Promise<void> {
  if (!dealtWith.length) return;
  const [ids, userIds] = [dealtWith.map(({ id }) => id), dealtWith.flatMap(({ recruiterId }) => recruiterId ?? [])];
  await db
    .update(notices)
    .set({ read: true })
    .where(and(inArray(notices.userId, [...new Set(userIds)]), inArray(notices.applicationId, ids), not(notices.read)));
}

/** For a recruiter who can no longer open what the notices lead to. */
export async function dropNotices({ db }: Context, userId: string, applicationIds?: string[]): Promise<void> {
  await db
    .delete(notices)
    .where(and(eq(notices.userId, userId), applicationIds && inArray(notices.applicationId, applicationIds)));
}
