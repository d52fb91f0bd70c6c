import { missingToApply, type Received } from '@nahstelle/contract';
import { eq } from 'drizzle-orm';
import { hasResume, markSent } from '../documents/documents';
import type { Actor } from '../platform/caller';
import { transact, type Context } from '../platform/context';
import { ApiError, found } from '../platform/errors';
import { newId } from '../platform/ids';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { postings } from '../postings/tables';
import { fullName, profileOf } from '../profiles/profiles';
import { Change } from './change';
import { save } from './store';
import { applications, isActive } from './tables';

/** Returns the application's id. */
export function apply(context: Context, candidate: Actor, input: Received<'apply', 'body'>): Promise<string> {
  return transact(context, async (tx) => {
    const { db, clock } = tx;
    // Until this commits, the posting can neither close nor change hands.
    const posting = found(await db.select().from(postings).where(eq(postings.id, input.postingId)).for('share'));
    if (posting.status !== 'published') throw new ApiError(posting.publishedAt ? 'posting_unavailable' : 'not_found');
    const profile = await profileOf(tx, candidate.id);

    const documentIds = [...new Set(input.documentIds)];
    const now = clock.now();
    const inserted = await db
      .insert(applications)
      .values({
        id: newId(),
        postingId: posting.id,
        companyId: posting.companyId,
        recruiterId: posting.contactRecruiterId,
        postingTitle: posting.title,
        candidateId: candidate.id,
        candidateName: fullName(profile),
        coverLetter: input.coverLetter,
        documentIds,
        status: 'submitted',
        step: 'start_review',
        turn: 'company',
        turnSince: now,
        createdAt: now,
      })
      .onConflictDoNothing({ target: [applications.candidateId, applications.postingId], where: isActive })
      .returning();
    const change = new Change(tx, found(inserted, 'already_applied'), candidate);

    if (missingToApply(profile, await hasResume(tx, candidate.id)).length) throw new ApiError('profile_incomplete');
    await markSent(tx, candidate.id, documentIds, 'documentIds');
    await spend(tx, rates.applications, candidate.id);
    change.record({ kind: 'status', status: 'submitted' });
    change.tell('recruiter', 'submitted');
    await save(tx, [change]);
    return change.application.id;
  });
}
