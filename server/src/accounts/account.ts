import type { Account, Received, User } from '@nahstelle/contract';
import { eq } from 'drizzle-orm';
import { publishingBlock } from '../companies/standing';
import { companies, recruiters } from '../companies/tables';
import { announce, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { newId } from '../platform/ids';
import { profiles } from '../profiles/tables';
import { users, type UserRow } from '../users/tables';

export type NewUser = Pick<User, 'email' | 'role' | 'displayName' | 'locale'> &
  Partial<Pick<UserRow, 'passwordHash' | 'emailConfirmed' | 'emailEnabled'>>;

/** Creates a user, with an empty profile for a candidate. Undefined if the address is taken. */
export async function createUser(tx: Context, fields: NewUser): Promise<UserRow | undefined> {
  const [user] = await tx.db
    .insert(users)
    .values({ ...fields, id: newId(), createdAt: tx.clock.now() })
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (user?.role === 'candidate') await tx.db.insert(profiles).values({ userId: user.id });
  return user;
}

export async function readAccount({ db, settings }: Context, userId: string): Promise<Account> {
  const { user, recruiter, company } = found(
    await db
      .select({ user: users, recruiter: recruiters, company: companies })
      .from(users)
      .leftJoin(recruiters, eq(recruiters.userId, users.id))
      .leftJoin(companies, eq(companies.id, recruiters.companyId))
      .where(eq(users.id, userId)),
    'unauthenticated'
  );
  const publishingBlockedBy = company && publishingBlock(settings, user, company);
  return { user, recruiter, publishingBlockedBy, hasPassword: user.passwordHash !== null };
}

export async function changeAccount(
  context: Context,
  id: string,
  change: Received<'changeAccount', 'body'> & { emailConfirmed?: true }
): Promise<void> {
  if (Object.keys(change).length) await context.db.update(users).set(change).where(eq(users.id, id));
  await announce(context, [id], 'changed', { topic: 'account', id });
}
