import { limits, type Received } from '@nahstelle/contract';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { startConversation } from '../chat/conversations';
import { requireGoodStanding } from '../companies/standing';
import { notify } from '../notices/notices';
import type { Actor, Member } from '../platform/caller';
import { DAY, MINUTE, plus, type Instant } from '../platform/clock';
import { announce, transact, type Context } from '../platform/context';
import { ApiError, found, invalid } from '../platform/errors';
import { newId } from '../platform/ids';
import type { Job } from '../platform/jobs';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { postings } from '../postings/tables';
import { fullName, profileOf } from '../profiles/profiles';
import { profiles } from '../profiles/tables';
import { lockUser } from '../users/lock';
import { users } from '../users/tables';
import { candidateBehind, initialsOf } from './anonymity';
import { inquiries, type InquiryRow } from './tables';

export const isPending = sql`${inquiries.state} = 'pending'`;
const periodStart = ({ clock }: Context): Instant => plus(clock.now(), -limits.inquiryDays * DAY);

const announceInquiry = (context: Context, { id, candidateId, recruiterId }: InquiryRow): Promise<void> =>
  announce(context, [candidateId, recruiterId], 'changed', { topic: 'inquiry', id });

/** Ends the pending inquiries that meet `condition`. */
export async function expireWhere(context: Context, condition: SQL | undefined): Promise<void> {
  const expired = await context.db
    .update(inquiries)
    .set({ state: 'expired' })
    .where(and(isPending, condition))
    .returning();
  for (const inquiry of expired) await announceInquiry(context, inquiry);
}

const expireOld = (context: Context, candidateId?: string): Promise<void> =>
  expireWhere(
    context,
    and(
      lte(inquiries.createdAt, periodStart(context)),
      candidateId ? eq(inquiries.candidateId, candidateId) : undefined
    )
  );

export const expireInquiries: Job = { name: 'expire inquiries', every: MINUTE, run: (context) => expireOld(context) };

async function titleOf({ db }: Context, postingId: string | null | undefined, condition?: SQL): Promise<string | null> {
  if (!postingId) return null;
  const [posting] = await db
    .select({ title: postings.title })
    .from(postings)
    .where(and(eq(postings.id, postingId), condition));
  return posting?.title ?? null;
}

/** Returns the inquiry's id. */
export function sendInquiry(context: Context, member: Member, input: Received<'sendInquiry', 'body'>): Promise<string> {
  return transact(context, async (tx) => {
    const { db, clock } = tx;
    const { id: companyId, talentKey } = await requireGoodStanding(tx, member);
    const candidateId = candidateBehind(talentKey, input.candidateId) ?? '';
    const isOpen = and(eq(profiles.userId, candidateId), profiles.openToOpportunities);
    // The lock keeps an answer from slipping in between the check for a refusal and the new inquiry.
    found(
      await db
        .select({ id: users.id })
        .from(users)
        .innerJoin(profiles, eq(profiles.userId, users.id))
        .where(isOpen)
        .for('no key update', { of: users })
    );

    const postingTitle = await titleOf(
      tx,
      input.postingId,
      and(eq(postings.companyId, companyId), eq(postings.status, 'published'))
    );
    if (input.postingId && postingTitle === null) throw invalid('postingId', 'unknown_posting');
    const between = and(eq(inquiries.companyId, companyId), eq(inquiries.candidateId, candidateId));
    if (
      await db.$count(
        inquiries,
        and(between, eq(inquiries.state, 'declined'), gt(inquiries.answeredAt, periodStart(tx)))
      )
    ) {
      throw new ApiError('inquiry_declined');
    }
    await expireOld(tx, candidateId);

    const row = { ...input, id: newId(), candidateId, recruiterId: member.id, companyId, createdAt: clock.now() };
    const inserted = await db
      .insert(inquiries)
      .values({ ...row, state: 'pending' })
      .onConflictDoNothing()
      .returning();
    await announceInquiry(tx, found(inserted, 'inquiry_pending'));
    await spend(tx, rates.inquiries, member.id);
    const topic = { companyId, candidateId, postingTitle, inquiryId: row.id };
    await notify(tx, [{ ...topic, userId: candidateId, kind: 'inquiry_received' }]);
    return row.id;
  });
}

export function answerInquiry(
  context: Context,
  candidate: Actor,
  id: string,
  { accept, reason }: Received<'answerInquiry', 'body'>
): Promise<void> {
  return transact(context, async (tx) => {
    const { displayName } = await lockUser(tx, candidate.id);
    const own = and(eq(inquiries.id, id), eq(inquiries.candidateId, candidate.id));
    if (!(await tx.db.$count(inquiries, own))) throw new ApiError('not_found');
    const answered = await tx.db
      .update(inquiries)
      .set({
        state: accept ? 'accepted' : 'declined',
        reason: accept ? null : reason || null,
        answeredAt: tx.clock.now(),
      })
      .where(and(own, isPending, gt(inquiries.createdAt, periodStart(tx))))
      .returning();
    const inquiry = found(answered, 'illegal_move');

    const { candidateId, recruiterId, companyId } = inquiry;
    const topic = { candidateId, companyId, postingTitle: await titleOf(tx, inquiry.postingId), inquiryId: id };
    if (accept) await startConversation(tx, { ...topic, recruiterId });
    const profile = await profileOf(tx, candidateId);
    const candidateName = accept ? fullName(profile) || displayName : initialsOf({ ...profile, displayName });
    const kind = accept ? 'inquiry_accepted' : 'inquiry_declined';
    if (recruiterId) await notify(tx, [{ ...topic, userId: recruiterId, kind, candidateName }]);
    await announceInquiry(tx, inquiry);
  });
}

/** A candidate chose to answer one recruiter, so inquiries are never handed on. */
export async function releaseInquiriesOf(tx: Context, recruiterId: string): Promise<void> {
  const sent = eq(inquiries.recruiterId, recruiterId);
  await expireWhere(tx, sent);
  await tx.db.update(inquiries).set({ recruiterId: null, message: '' }).where(sent);
}
