import { and, eq, exists, or, sql } from 'drizzle-orm';
import { visibleTo } from '../applications/access';
import { applications } from '../applications/tables';
import { includes } from '../chat/conversations';
import { conversations, messages } from '../chat/tables';
import { documents } from '../documents/tables';
import type { Actor } from '../platform/caller';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { readStoredFile } from '../platform/files';
import type { Download } from '../platform/handlers';

/** A document's bytes, for its owner and for those who got it with an application or a message. */
export async function readDocumentFile(context: Context, actor: Actor, id: string): Promise<Download> {
  const { db } = context;
  const inApplication = db
    .select({ id: applications.id })
    .from(applications)
    .where(
      and(eq(applications.candidateId, documents.ownerId), sql`${applications.documentIds} ? ${id}`, visibleTo(actor))
    );
  const inChat = db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(eq(messages.documentId, id), includes(actor)));
  const mayRead = or(eq(documents.ownerId, actor.id), exists(inApplication), exists(inChat));
  const { mime, fileName } = found(
    await db
      .select()
      .from(documents)
      .where(and(eq(documents.id, id), mayRead))
  );
  return { body: await readStoredFile(context, id), mime, fileName };
}
