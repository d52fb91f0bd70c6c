import { appLinks, notice as noticeSchema, type Notice, type Page, type Received } from '@nahstelle/contract';
import { and, eq, isNotNull, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { companies } from '../companies/tables';
import { announce, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { newId } from '../platform/ids';
import type { Mail } from '../platform/mail';
import { queueMail, type MailKind } from '../platform/outbox';
import { byTime, mapPage, toPage, type PageQuery } from '../platform/paging';
import { mailTo, say, type Reader } from '../users/mail';
import { users, type UserRow } from '../users/tables';
import { notices, type NoticeRow } from './tables';
import { deletedAccount, howToUnsubscribe, noticeTitles, type NoticeKind } from './texts';

/** What a notice is about. */
export type Topic = Pick<NoticeRow, 'companyId' | 'candidateId' | 'candidateName' | 'postingTitle'> &
  Partial<Pick<NoticeRow, 'applicationId' | 'inquiryId'>>;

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

export const noticeMail: MailKind = {
  name: 'notice',
  async write(context, id) {
    const [row] = await context.db
      .select({ notice: notices, user: users, companyName: companies.name })
      .from(notices)
      .innerJoin(users, eq(users.id, notices.userId))
      .innerJoin(companies, eq(companies.id, notices.companyId))
      .where(eq(notices.id, id));
    if (!row || !wantsMail(row.user)) return undefined;
    const { notice, user, companyName } = row;
    const link = notice.applicationId ? appLinks.application(notice.applicationId) : appLinks.inquiries();
    return { ...noticeAsMail(context, user, toNotice(notice, companyName, user), link), about: notice.candidateId };
  },
};

/** Stores a notice in the caller's transaction; after the commit it reaches the reader's app and mailbox. */
export async function notify(
  tx: Context,
  userId: string | null,
  kind: NoticeKind,
  topic: Topic,
  quietly = false
): Promise<void> {
  if (!userId) return;
  const { companyId, candidateId, candidateName, postingTitle, applicationId = null, inquiryId = null } = topic;
  const subject = { companyId, candidateId, candidateName, postingTitle, applicationId, inquiryId };
  const row = { ...subject, id: newId(), userId, kind, createdAt: tx.clock.now(), read: false };
  await tx.db.insert(notices).values(row);
  if (quietly) return;
  const { user, companyName } = found(
    await tx.db
      .select({ user: users, companyName: companies.name })
      .from(users)
      .innerJoin(companies, eq(companies.id, companyId))
      .where(eq(users.id, userId))
  );
  const notice = noticeSchema.parse(toNotice(row, companyName, user));
  await announce(tx, [userId], 'notice', notice);
  if (wantsMail(user)) await queueMail(tx, noticeMail, row.id);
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

/** For a recruiter who can no longer open what the notices lead to. */
export async function dropNotices({ db }: Context, userId: string, applicationId?: string): Promise<void> {
  await db
    .delete(notices)
    .where(and(eq(notices.userId, userId), applicationId ? eq(notices.applicationId, applicationId) : undefined));
}
