import { limits, type DocumentKind, type Page } from '@nahstelle/contract';
import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import { transact, type Context } from '../platform/context';
import { ApiError, found, invalid } from '../platform/errors';
import { discardFiles, storeFile } from '../platform/files';
import type { UploadedFile } from '../platform/handlers';
import { fileType, withoutMetadata, type FileType } from '../platform/images';
import { byTime, toPage, type PageQuery } from '../platform/paging';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { lockUser } from '../users/lock';
import { documents, type DocumentRow } from './tables';

const listedOf = (ownerId: string): SQL | undefined => and(eq(documents.ownerId, ownerId), documents.listed);

/** A saved file opens by its extension, so that must match the bytes. */
function withExtension(name: string, { ext }: FileType): string {
  return name
    .toLowerCase()
    .replace(/\.jpeg$/, '.jpg')
    .endsWith(`.${ext}`)
    ? name
    : `${name}.${ext}`;
}

export async function uploadDocument(
  context: Context,
  ownerId: string,
  kind: DocumentKind,
  file: UploadedFile
): Promise<DocumentRow> {
  await spend(context, rates.uploads, ownerId);
  const type = await fileType(file.bytes);
  const bytes = type.ext === 'pdf' ? file.bytes : await withoutMetadata(file.bytes);
  return storeFile(context, bytes, async (tx, id) => {
    await lockUser(tx, ownerId);
    if ((await tx.db.$count(documents, listedOf(ownerId))) >= limits.documents)
      throw new ApiError('too_many_documents');
    const fileName = withExtension(file.name, type);
    const row = { id, ownerId, kind, fileName, mime: type.mime, sizeBytes: bytes.length, uploadedAt: tx.clock.now() };
    return found(await tx.db.insert(documents).values(row).returning());
  });
}

export async function listDocuments({ db }: Context, ownerId: string, query: PageQuery): Promise<Page<DocumentRow>> {
  const { after, order } = byTime('newest', documents.uploadedAt, documents.id, query);
  const rows = await db
    .select()
    .from(documents)
    .where(and(listedOf(ownerId), after))
    .orderBy(...order)
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (row) => [row.uploadedAt, row.id]);
}

/** In the order given. */
export async function documentsById({ db }: Context, ids: string[]): Promise<DocumentRow[]> {
  const rows = ids.length ? await db.select().from(documents).where(inArray(documents.id, ids)) : [];
  return ids.flatMap((id) => rows.find((row) => row.id === id) ?? []);
}

export async function hasResume({ db }: Context, ownerId: string): Promise<boolean> {
  return (await db.$count(documents, and(listedOf(ownerId), eq(documents.kind, 'cv')))) > 0;
}

/** Checks that the sender owns these documents, and keeps them from now on for whoever gets them. */
export async function markSent(tx: Context, ownerId: string, ids: string[], field: string): Promise<DocumentRow[]> {
  if (!ids.length) return [];
  const rows = await tx.db
    .update(documents)
    .set({ sent: true })
    .where(and(listedOf(ownerId), inArray(documents.id, ids)))
    .returning();
  if (rows.length !== ids.length) throw invalid(field, 'unknown_document');
  return rows;
}

export async function eraseDocuments(tx: Context, condition: SQL | undefined): Promise<void> {
  const erased = await tx.db.delete(documents).where(condition).returning({ id: documents.id });
  await discardFiles(
    tx,
    erased.map(({ id }) => id)
  );
}

export function removeDocument(context: Context, ownerId: string, id: string): Promise<void> {
  return transact(context, async (tx) => {
    found(
      await tx.db
        .update(documents)
        .set({ listed: false })
        .where(and(listedOf(ownerId), eq(documents.id, id)))
        .returning()
    );
    await eraseDocuments(tx, and(eq(documents.id, id), not(documents.sent)));
  });
}
