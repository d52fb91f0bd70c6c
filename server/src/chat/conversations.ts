import type { Conversation, Page } from '@nahstelle/contract';
import { and, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { oneVisibleTo } from '../applications/access';
import { applications } from '../applications/tables';
import { mayChat } from '../applications/views';
import { companyRefColumns, toCompanyRef } from '../companies/refs';
import { companies } from '../companies/tables';
import type { Actor } from '../platform/caller';
import { announce, transact, type Context } from '../platform/context';
import { ApiError, found } from '../platform/errors';
import { newId } from '../platform/ids';
import { byTime, toPage, type PageQuery } from '../platform/paging';
import { fullName } from '../profiles/profiles';
import { profiles } from '../profiles/tables';
import { users } from '../users/tables';
import { conversations, messages, type ConversationRow } from './tables';

type Side = Pick<Actor, 'id' | 'role'>;

export const includes = ({ id, role }: Side): SQL =>
  eq(role === 'candidate' ? conversations.candidateId : conversations.recruiterId, id);

export const oneOf = (side: Side, id: string): SQL | undefined => and(eq(conversations.id, id), includes(side));

/** The messages that one side has not read. After a hand-over, the company's side has had several senders. */
export function unreadBy(role: Actor['role']): SQL | undefined {
  const fromOtherSide = (role === 'candidate' ? ne : eq)(messages.senderId, conversations.candidateId);
  return and(eq(messages.conversationId, conversations.id), isNull(messages.readAt), fromOtherSide);
}

export const unreadCount = (role: Actor['role']): SQL<number> =>
  sql`(select count(*)::int from ${messages} where ${unreadBy(role)})`;

export const participantsOf = ({ candidateId, recruiterId }: ConversationRow): string[] =>
  recruiterId ? [candidateId, recruiterId] : [candidateId];

export const announceChat = (context: Context, chat: ConversationRow): Promise<void> =>
  announce(context, participantsOf(chat), 'changed', { topic: 'conversation', id: chat.id });

const recruiter = alias(users, 'recruiter');

async function findConversations(
  { db }: Context,
  side: Side,
  condition: SQL | undefined,
  { order, limit }: { order: SQL[]; limit: number } = { order: [], limit: 1 }
): Promise<Conversation[]> {
  const rows = await db
    .select({
      chat: conversations,
      company: companyRefColumns,
      suspendedAt: companies.suspendedAt,
      candidate: { firstName: profiles.firstName, lastName: profiles.lastName, displayName: users.displayName },
      recruiterName: recruiter.displayName,
      candidateUnread: unreadCount('candidate'),
      recruiterUnread: unreadCount('recruiter'),
      lastText: sql<string | null>`(select ${messages.text} from ${messages}
        where ${messages.conversationId} = ${conversations.id} order by ${messages.position} desc limit 1)`,
    })
    .from(conversations)
    .innerJoin(companies, eq(companies.id, conversations.companyId))
    .innerJoin(users, eq(users.id, conversations.candidateId))
    .innerJoin(profiles, eq(profiles.userId, conversations.candidateId))
    .leftJoin(recruiter, eq(recruiter.id, conversations.recruiterId))
    .where(and(includes(side), condition))
    .orderBy(...order)
    .limit(limit);
  return rows.map(({ chat, company, candidate, ...row }) => ({
    ...chat,
    participantIds: participantsOf(chat),
    unread: {
      [chat.candidateId]: row.candidateUnread,
      ...(chat.recruiterId && { [chat.recruiterId]: row.recruiterUnread }),
    },
    partnerName:
      side.role === 'candidate' ? (row.recruiterName ?? company.name) : fullName(candidate) || candidate.displayName,
    company: toCompanyRef(company),
    lastText: row.lastText,
    ended: chat.ended || row.suspendedAt !== null,
  }));
}

export async function readConversation(context: Context, side: Side, id: string): Promise<Conversation> {
  return found(await findConversations(context, side, eq(conversations.id, id)));
}

export async function listConversations(context: Context, side: Side, query: PageQuery): Promise<Page<Conversation>> {
  const { after, order } = byTime('newest', conversations.lastMessageAt, conversations.id, query);
  const rows = await findConversations(context, side, after, { order, limit: query.limit + 1 });
  return toPage(rows, query.limit, (row) => [row.lastMessageAt, row.id]);
}

type Origin = Pick<ConversationRow, 'candidateId' | 'recruiterId' | 'companyId' | 'postingTitle'> &
  ({ applicationId: string } | { inquiryId: string });

/** Does nothing if the application or inquiry already has its chat. */
export async function startConversation(tx: Context, origin: Origin): Promise<void> {
  const row = { ...origin, id: newId(), lastMessageAt: tx.clock.now() };
  const [started] = await tx.db.insert(conversations).values(row).onConflictDoNothing().returning();
  if (started) await announceChat(tx, started);
}

export function openApplicationChat(context: Context, actor: Actor, applicationId: string): Promise<Conversation> {
  return transact(context, async (tx) => {
    const application = found(
      await tx.db.select().from(applications).where(oneVisibleTo(actor, applicationId)).for('share')
    );
    const { candidateId, recruiterId, companyId, postingTitle } = application;
    if (!candidateId || !recruiterId) throw new ApiError('chat_ended');
    if (!mayChat(application, actor)) throw new ApiError('forbidden');
    await startConversation(tx, { candidateId, recruiterId, companyId, postingTitle, applicationId });
    return found(await findConversations(tx, actor, eq(conversations.applicationId, applicationId)));
  });
}

/** Changes chats, and tells those who are in them now and anyone who was. Returns them. */
async function changeChats(
  context: Context,
  condition: SQL | undefined,
  edits: Partial<ConversationRow>,
  formerId: string | null = null
): Promise<ConversationRow[]> {
  const changed = await context.db.update(conversations).set(edits).where(condition).returning();
  for (const chat of changed) {
    await announce(context, [...participantsOf(chat), formerId], 'changed', { topic: 'conversation', id: chat.id });
  }
  return changed;
}

export async function endConversation(context: Context, candidate: Actor, id: string): Promise<void> {
  found(await changeChats(context, oneOf(candidate, id), { ended: true }));
}

export async function handOverChats(
  tx: Context,
  applicationIds: string[],
  fromId: string,
  toId: string
): Promise<void> {
  await changeChats(tx, inArray(conversations.applicationId, applicationIds), { recruiterId: toId }, fromId);
}

/** Ends all of someone's chats. A recruiter is taken out of them; a candidate's go with the account. */
export async function leaveChats(tx: Context, side: Side): Promise<void> {
  await changeChats(
    tx,
    includes(side),
    side.role === 'recruiter' ? { ended: true, recruiterId: null } : { ended: true },
    side.id
  );
}
