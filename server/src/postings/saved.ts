import { limits, type Page, type PostingSummary } from '@nahstelle/contract';
import { and, eq } from 'drizzle-orm';
import { transact, type Context } from '../platform/context';
import { ApiError, found } from '../platform/errors';
import { byTime, toPage, type PageQuery } from '../platform/paging';
import { lockUser } from '../users/lock';
import { postingCards } from './cards';
import { wasPublished } from './postings';
import { postings, savedPostings } from './tables';

export function savePosting(context: Context, userId: string, postingId: string): Promise<void> {
  return transact(context, async (tx) => {
    const { db, clock } = tx;
    await lockUser(tx, userId);
    found(
      await db
        .select({ id: postings.id })
        .from(postings)
        .where(and(eq(postings.id, postingId), wasPublished))
    );
    await db.insert(savedPostings).values({ userId, postingId, savedAt: clock.now() }).onConflictDoNothing();
    if ((await db.$count(savedPostings, eq(savedPostings.userId, userId))) > limits.savedPostings) {
      throw new ApiError('too_many_saved');
    }
  });
}

export async function unsavePosting({ db }: Context, userId: string, postingId: string): Promise<void> {
  await db.delete(savedPostings).where(and(eq(savedPostings.userId, userId), eq(savedPostings.postingId, postingId)));
}

export async function listSaved({ db }: Context, userId: string, query: PageQuery): Promise<Page<PostingSummary>> {
  const { after, order } = byTime('newest', savedPostings.savedAt, savedPostings.postingId, query);
  const rows = await db
    .select()
    .from(savedPostings)
    .where(and(eq(savedPostings.userId, userId), after))
    .orderBy(...order)
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.savedAt, row.postingId]);
  return {
    items: await postingCards(
      db,
      items.map(({ postingId }) => postingId)
    ),
    nextCursor,
  };
}
