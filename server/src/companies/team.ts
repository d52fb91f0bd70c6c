import type { Contact, Received } from '@nahstelle/contract';
import { and, eq } from 'drizzle-orm';
import type { Actor, Member } from '../platform/caller';
import { announce, transact, type Context } from '../platform/context';
import { ApiError, found, invalid } from '../platform/errors';
import { users } from '../users/tables';
import { companies, recruiters } from './tables';

export type RecruiterRow = typeof recruiters.$inferSelect;

/** What to select for a `Contact`, with `users` and `recruiters` joined. */
export const contactColumns = { name: users.displayName, jobTitle: recruiters.jobTitle };

export const toContact = ({ name, jobTitle }: { name: string | null; jobTitle: string | null }): Contact | null =>
  name === null || jobTitle === null ? null : { name, jobTitle };

/** Longest-serving first. */
export function teamOf({ db }: Context, companyId: string): Promise<RecruiterRow[]> {
  return db.select().from(recruiters).where(eq(recruiters.companyId, companyId)).orderBy(recruiters.joinedAt);
}

export async function adminIdsOf({ db }: Context, companyId: string): Promise<string[]> {
  const admins = await db
    .select({ id: recruiters.userId })
    .from(recruiters)
    .where(and(eq(recruiters.companyId, companyId), recruiters.isAdmin));
  return admins.map(({ id }) => id);
}

/** Makes changes to one team take turns, so that two admins cannot each leave the company to the other. */
export async function lockTeam(tx: Context, companyId: string): Promise<RecruiterRow[]> {
  await tx.db.select({ id: companies.id }).from(companies).where(eq(companies.id, companyId)).for('no key update');
  return teamOf(tx, companyId);
}

/** The recruiter whom `actor` wants to change: themselves or, for an admin, any colleague. */
export function memberToChange(team: RecruiterRow[], actor: Actor, userId: string): RecruiterRow {
  const member = found(team.filter((row) => row.userId === userId));
  const isAdmin = team.some((row) => row.userId === actor.id && row.isAdmin);
  if (userId !== actor.id && !isAdmin) throw new ApiError('forbidden');
  return member;
}

export async function announceToTeam(context: Context, companyId: string): Promise<void> {
  const userIds = (await teamOf(context, companyId)).map(({ userId }) => userId);
  await announce(context, userIds, 'changed', { topic: 'account', id: companyId });
}

export async function requireColleague(
  { db }: Context,
  companyId: string,
  userId: string,
  field: string
): Promise<void> {
  const isColleague = await db.$count(
    recruiters,
    and(eq(recruiters.companyId, companyId), eq(recruiters.userId, userId))
  );
  if (!isColleague) throw invalid(field, 'not_a_colleague');
}

export async function joinCompany(
  tx: Context,
  recruiter: Pick<RecruiterRow, 'userId' | 'companyId' | 'isAdmin'> & { jobTitle?: string }
): Promise<void> {
  const row = { ...recruiter, jobTitle: recruiter.jobTitle ?? '', joinedAt: tx.clock.now() };
  found(await tx.db.insert(recruiters).values(row).onConflictDoNothing().returning(), 'already_member');
  await announceToTeam(tx, recruiter.companyId);
}

export function changeMember(
  context: Context,
  actor: Member,
  userId: string,
  change: Received<'changeMember', 'body'>
): Promise<void> {
  const { companyId } = actor.membership;
  return transact(context, async (tx) => {
    const team = await lockTeam(tx, companyId);
    const member = memberToChange(team, actor, userId);
    const { isAdmin = member.isAdmin, jobTitle = member.jobTitle } = change;
    if (isAdmin && !member.isAdmin && userId === actor.id) throw new ApiError('forbidden');
    if (!isAdmin && !team.some((row) => row.isAdmin && row !== member)) throw new ApiError('last_admin');
    await tx.db.update(recruiters).set({ isAdmin, jobTitle }).where(eq(recruiters.userId, userId));
    await announceToTeam(tx, companyId);
  });
}
