import { postingMoves, type PostingInput, type PostingStatus } from '@nahstelle/contract';
import { and, eq, sql } from 'drizzle-orm';
import { saveSite } from '../companies/sites';
import { requireGoodStanding } from '../companies/standing';
import { requireColleague } from '../companies/team';
import type { Member } from '../platform/caller';
import { transact, type Context } from '../platform/context';
import { ApiError, found } from '../platform/errors';
import { newId } from '../platform/ids';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { postings, type PostingRow } from './tables';

const defaults = {
  minExperienceYears: 0,
  salaryMin: null,
  salaryMax: null,
  requiredQualification: 'none',
  languages: [],
  remotePossible: false,
  startDate: null,
} satisfies Partial<PostingRow>;

type Content = Omit<PostingRow, 'id' | 'status' | 'publishedAt' | 'createdAt' | 'version'>;

async function contentOf(
  tx: Context,
  companyId: string,
  input: PostingInput,
  contact: string | null
): Promise<Content> {
  const { address, geo, contactRecruiterId, ...fields } = input;
  if (contactRecruiterId) await requireColleague(tx, companyId, contactRecruiterId, 'contactRecruiterId');
  const siteId = await saveSite(tx, companyId, address, geo);
  return { ...defaults, ...fields, companyId, siteId, contactRecruiterId: contactRecruiterId ?? contact };
}

async function insertDraft({ db, clock }: Context, content: Content): Promise<string> {
  const id = newId();
  await db
    .insert(postings)
    .values({ ...content, id, status: 'draft', publishedAt: null, createdAt: clock.now(), version: 1 });
  return id;
}

async function lockOwnPosting(tx: Context, { membership }: Member, id: string): Promise<PostingRow> {
  const own = and(eq(postings.id, id), eq(postings.companyId, membership.companyId));
  return found(await tx.db.select().from(postings).where(own).for('no key update'));
}

/** Returns the draft's id. */
export async function createPosting(context: Context, member: Member, input: PostingInput): Promise<string> {
  await spend(context, rates.postingSaves, member.id);
  return transact(context, async (tx) =>
    insertDraft(tx, await contentOf(tx, member.membership.companyId, input, member.id))
  );
}

export async function duplicatePosting(context: Context, member: Member, id: string): Promise<string> {
  await spend(context, rates.postingSaves, member.id);
  return transact(context, async (tx) => insertDraft(tx, await lockOwnPosting(tx, member, id)));
}

export async function changePosting(
  context: Context,
  member: Member,
  id: string,
  { version, ...input }: PostingInput & { version: number }
): Promise<void> {
  await spend(context, rates.postingSaves, member.id);
  await transact(context, async (tx) => {
    const posting = await lockOwnPosting(tx, member, id);
    if (posting.status === 'closed') throw new ApiError('illegal_move');
    if (posting.version !== version) throw new ApiError('edit_conflict');
    const content = await contentOf(tx, posting.companyId, input, posting.contactRecruiterId);
    await tx.db
      .update(postings)
      .set({ ...content, version: version + 1 })
      .where(eq(postings.id, id));
  });
}

export async function setPostingStatus(tx: Context, member: Member, id: string, status: PostingStatus): Promise<void> {
  if (status === 'published') await requireGoodStanding(tx, member);
  const posting = await lockOwnPosting(tx, member, id);
  if (!postingMoves[posting.status].includes(status)) throw new ApiError('illegal_move');
  const publishedAt = posting.publishedAt ?? (status === 'published' ? tx.clock.now() : null);
  await tx.db.update(postings).set({ status, publishedAt }).where(eq(postings.id, id));
}

/** A posting that was never published does not exist for anyone outside its company. */
export const wasPublished = sql`${postings.publishedAt} is not null`;
