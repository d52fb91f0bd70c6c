import { appLinks, message as messageSchema, type Message, type MessageInput, type Page } from '@nahstelle/contract';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { companyWrote } from '../applications/response-time';
import { applications } from '../applications/tables';
import { companies } from '../companies/tables';
import { markSent } from '../documents/documents';
import { documents } from '../documents/tables';
import { noticeAsMail, wantsMail, wordNotice } from '../notices/notices';
import type { Actor } from '../platform/caller';
import { MINUTE } from '../platform/clock';
import { announce, transact, type Context } from '../platform/context';
import { ApiError, found } from '../platform/errors';
import { newId } from '../platform/ids';
import { queueMail, type MailKind } from '../platform/outbox';
import { readCursor, toPage, type PageQuery } from '../platform/paging';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { findUser } from '../users/mail';
import { announceChat, includes, oneOf, participantsOf, readConversation, unreadBy } from './conversations';
import { conversations, messages, type ConversationRow } from './tables';

/** A message that is read within this time needs no mail. */
const MAIL_DELAY = 10 * MINUTE;

export async function chatOf({ db }: Context, actor: Actor, id: string): Promise<ConversationRow> {
  return found(await db.select().from(conversations).where(oneOf(actor, id)));
}

async function findMessages(
  { db }: Context,
  condition: SQL | undefined,
  limit: number
): Promise<(Message & { position: number })[]> {
  const rows = await db
    .select({ message: messages, document: documents })
    .from(messages)
    .leftJoin(documents, eq(documents.id, messages.documentId))
    .where(condition)
    .orderBy(desc(messages.position))
    .limit(limit);
  return rows.map(({ message, document }) => ({ ...message, document }));
}

export async function listMessages(
  context: Context,
  actor: Actor,
  id: string,
  { cursor, limit }: PageQuery
): Promise<Page<Message>> {
  await chatOf(context, actor, id);
  const after = cursor ? lt(messages.position, readCursor(cursor, z.tuple([z.int()]))[0]) : undefined;
  const rows = await findMessages(context, and(eq(messages.conversationId, id), after), limit + 1);
  return toPage(rows, limit, ({ position }) => [position]);
}

/** One mail for a run of unread messages, queued with the first. It does not quote them. */
export const unreadMessageMail: MailKind = {
  name: 'unread message',
  async write(context, messageId, userId) {
    const user = await findUser(context, userId);
    if (!user || !wantsMail(user)) return undefined;
    const [row] = await context.db
      .select({ id: conversations.id })
      .from(messages)
      .innerJoin(conversations, and(unreadBy(user.role), includes(user)))
      .where(eq(messages.id, messageId));
    if (!row) return undefined;
    const { partnerName, postingTitle, participantIds } = await readConversation(context, user, row.id);
    const mail = noticeAsMail(
      context,
      user,
      wordNotice(user, 'message', partnerName, postingTitle),
      appLinks.conversation(row.id)
    );
    return { ...mail, about: participantIds.find((id) => id !== user.id) };
  },
};

async function tellReader(
  tx: Context,
  readerId: string | undefined,
  { id, conversationId, sentAt }: Message
): Promise<void> {
  const reader = await findUser(tx, readerId ?? null);
  if (!reader) return;
  const { partnerName, postingTitle, unread } = await readConversation(tx, reader, conversationId);
  const links = { applicationId: null, inquiryId: null, conversationId };
  const words = wordNotice(reader, 'message', partnerName, postingTitle);
  await announce(tx, [reader.id], 'notice', { id, ...words, ...links, createdAt: sentAt, read: false });
  if (unread[reader.id] === 1 && wantsMail(reader)) {
    await queueMail(tx, unreadMessageMail, id, { userId: reader.id, delay: MAIL_DELAY });
  }
}

/** A recruiter's message also changes the application, which is always locked before its chat. */
async function lockApplicationOf({ db }: Context, sender: Actor, conversationId: string): Promise<void> {
  await db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(conversations, eq(conversations.applicationId, applications.id))
    .where(oneOf(sender, conversationId))
    .for('no key update', { of: applications });
}

/** Stores a message, once for each `clientId`, and after the commit hands it to both sides. */
export function sendMessage(context: Context, sender: Actor, input: MessageInput): Promise<Message> {
  const { conversationId, documentId, clientId } = input;
  return transact(context, async (tx) => {
    const { db, clock } = tx;
    if (sender.role === 'recruiter') await lockApplicationOf(tx, sender, conversationId);
    const { chat, suspendedAt } = found(
      await db
        .select({ chat: conversations, suspendedAt: companies.suspendedAt })
        .from(conversations)
        .innerJoin(companies, eq(companies.id, conversations.companyId))
        .where(oneOf(sender, conversationId))
        .for('no key update', { of: conversations })
    );

    const sameBefore =
      clientId &&
      and(
        eq(messages.senderId, sender.id),
        eq(messages.conversationId, conversationId),
        eq(messages.clientId, clientId)
      );
    const [stored] = sameBefore ? await findMessages(tx, sameBefore, 1) : [];
    if (stored) return messageSchema.parse(stored);

    if (chat.ended || suspendedAt) throw new ApiError('chat_ended');
    await spend(tx, rates.messages, sender.id);
    const [document = null] = await markSent(tx, sender.id, documentId ? [documentId] : [], 'documentId');
    const row = found(
      await db
        .insert(messages)
        .values({ ...input, id: newId(), senderId: sender.id, sentAt: clock.now() })
        .returning()
    );
    await db.update(conversations).set({ lastMessageAt: row.sentAt }).where(eq(conversations.id, conversationId));
    const message = messageSchema.parse({ ...row, document });

    await announce(tx, participantsOf(chat), 'message:new', message);
    await announceChat(tx, chat);
    await tellReader(
      tx,
      participantsOf(chat).find((id) => id !== sender.id),
      message
    );
    if (sender.role === 'recruiter' && chat.applicationId) await companyWrote(tx, sender, chat.applicationId);
    return message;
  });
}

export async function markRead(context: Context, reader: Actor, conversationId: string): Promise<void> {
  const chat = await chatOf(context, reader, conversationId);
  const readAt = context.clock.now();
  const marked = await context.db
    .update(messages)
    .set({ readAt })
    .from(conversations)
    .where(and(oneOf(reader, conversationId), unreadBy(reader.role)))
    .returning({ id: messages.id });
  if (!marked.length) return;
  await announce(context, participantsOf(chat), 'message:read', { conversationId, userId: reader.id, readAt });
  await announceChat(context, chat);
}
