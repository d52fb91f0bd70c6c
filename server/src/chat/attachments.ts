import { and, eq, inArray, ne, not, notExists, type SQL, type SQLWrapper } from 'drizzle-orm';
import { documents, type DocumentRow } from '../documents/tables';
import type { Context } from '../platform/context';
import { conversations, messages } from './tables';

export function sentInChats(
  { db }: Context,
  ids: string[]
): Promise<{ conversationId: string; document: DocumentRow }[]> {
  return db
    .selectDistinct({ conversationId: messages.conversationId, document: documents })
    .from(messages)
    .innerJoin(documents, eq(documents.id, messages.documentId))
    .where(inArray(messages.conversationId, ids))
    .orderBy(documents.uploadedAt);
}

/** The documents that their owners have removed, and that only this candidate's chats still hold. */
export function keptOnlyFor({ db }: Context, candidateId: string): SQL | undefined {
  const attached = (condition: SQL | undefined): SQLWrapper =>
    db
      .select({ id: messages.documentId })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(condition);
  return and(
    not(documents.listed),
    inArray(documents.id, attached(eq(conversations.candidateId, candidateId))),
    notExists(attached(and(eq(messages.documentId, documents.id), ne(conversations.candidateId, candidateId))))
  );
}
