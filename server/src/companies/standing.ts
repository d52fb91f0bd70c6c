import type { Account } from '@nahstelle/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Actor, Member } from '../platform/caller';
import type { Context } from '../platform/context';
import { ApiError, found } from '../platform/errors';
import type { Settings } from '../platform/settings';
import { users } from '../users/tables';
import { companies, type CompanyRow } from './tables';

/** What keeps a recruiter from publishing and from Talent Search. */
export function publishingBlock(
  { isPublic }: Settings,
  user: { emailConfirmed: boolean },
  company: CompanyRow
): Account['publishingBlockedBy'] {
  if (company.suspendedAt) return 'suspension';
  if (!isPublic) return null;
  if (!user.emailConfirmed) return 'email';
  return company.approvedAt ? null : 'approval';
}

/** The member's company, if it may reach candidates. In a transaction, no suspension can slip in before the commit. */
export async function requireGoodStanding(context: Context, { id, membership }: Member): Promise<CompanyRow> {
  const query = context.db
    .select({ company: companies, emailConfirmed: users.emailConfirmed })
    .from(companies)
    .innerJoin(users, eq(users.id, id))
    .where(eq(companies.id, membership.companyId));
  const row = found(await (context.effects ? query.for('share', { of: companies }) : query));
  const block = publishingBlock(context.settings, row, row.company);
  if (block) throw new ApiError(block === 'suspension' ? 'company_suspended' : 'approval_pending');
  return row.company;
}

/** A suspended company writes to nobody, so a task or a note cannot stand in for the chat. */
export async function refuseIfSuspended({ db }: Context, { membership }: Actor): Promise<void> {
  if (!membership) return;
  const isSuspended = and(eq(companies.id, membership.companyId), isNotNull(companies.suspendedAt));
  if (await db.$count(companies, isSuspended)) throw new ApiError('company_suspended');
}
