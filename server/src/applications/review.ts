import type { Application, PrivateNote } from '@nahstelle/contract';
import { and, desc, eq, lt, not, sql } from 'drizzle-orm';
import { adminIdsOf } from '../companies/team';
import type { Actor } from '../platform/caller';
import { announce, transact, type Context } from '../platform/context';
import { ApiError, found } from '../platform/errors';
import { newId } from '../platform/ids';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { profileOf } from '../profiles/profiles';
import { users } from '../users/tables';
import { oneVisibleTo } from './access';
import { changeAll } from './store';
import { applications, privateNotes, type ApplicationRow } from './tables';

/** Enters the company's first look in the timeline. */
export async function markSeen(context: Context, recruiter: Actor, id: string): Promise<void> {
  const unseen = and(oneVisibleTo(recruiter, id), not(applications.seen));
  await changeAll(context, recruiter, unseen, (change) => {
    change.set({ seen: true });
    change.record({ kind: 'seen' });
  });
}

function notesOf({ db }: Context, applicationId: string): Promise<PrivateNote[]> {
  const { id, text, at } = privateNotes;
  return db
    .select({ id, text, at, author: sql<string>`coalesce(${users.displayName}, '')` })
    .from(privateNotes)
    .leftJoin(users, eq(users.id, privateNotes.authorId))
    .where(eq(privateNotes.applicationId, applicationId))
    .orderBy(at);
}

/** The candidate's app hears nothing of it, not even that something changed. */
export function addPrivateNote(
  context: Context,
  recruiter: Actor,
  applicationId: string,
  text: string
): Promise<PrivateNote> {
  return transact(context, async (tx) => {
    const { db, clock } = tx;
    const { companyId, recruiterId, candidateId } = found(
      await db.select().from(applications).where(oneVisibleTo(recruiter, applicationId)).for('share')
    );
    // Nothing new is written about someone who has deleted their account.
    if (!candidateId) throw new ApiError('illegal_move');
    await spend(tx, rates.additionsToApplication, applicationId);
    const id = newId();
    await db.insert(privateNotes).values({ id, applicationId, authorId: recruiter.id, text, at: clock.now() });
    await announce(tx, [recruiterId, ...(await adminIdsOf(tx, companyId))], 'changed', {
      topic: 'application',
      id: applicationId,
    });
    return found((await notesOf(tx, applicationId)).filter((note) => note.id === id));
  });
}

/** What only the company sees. */
export async function reviewOf(context: Context, application: ApplicationRow): Promise<Application['review']> {
  const { id, candidateId, postingId, createdAt, lastProfile } = application;
  if (!candidateId) return { profile: null, notes: [], earlierAttempts: [] };
  const sameBefore = [
    eq(applications.candidateId, candidateId),
    eq(applications.postingId, postingId),
    lt(applications.createdAt, createdAt),
  ];
  const [profile, notes, earlierAttempts] = await Promise.all([
    lastProfile ?? profileOf(context, candidateId),
    notesOf(context, id),
    context.db
      .select({ id: applications.id, status: applications.status, createdAt: applications.createdAt })
      .from(applications)
      .where(and(...sameBefore))
      .orderBy(desc(applications.createdAt)),
  ]);
  return { profile, notes, earlierAttempts };
}
