import type { Locale, Received, Session } from '@nahstelle/contract';
import { eq } from 'drizzle-orm';
import type { Caller } from '../platform/caller';
import { HOUR, MINUTE, plus } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { ApiError, fieldText, found, invalid } from '../platform/errors';
import { queueMail } from '../platform/outbox';
import { refund, spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { lockUser } from '../users/lock';
import { users } from '../users/tables';
import { changeAccount, createUser } from './account';
import { hashNewPassword, isPassword } from './passwords';
import { codeMail, codeSecret, linkMail, redeem } from './secrets';
import { endSessionsOf, openSession } from './sessions';
import { sessions } from './tables';

/** How long after an e-mail link a new password needs no old one. */
const RESET_TIME = 30 * MINUTE;

export async function signUp(
  context: Context,
  { password, ...fields }: Received<'signUp', 'body'> & { locale: Locale },
  subscriber: string
): Promise<Session> {
  await spend(context, { name: 'sign-up', max: context.settings.signupsPerHour, per: HOUR }, subscriber);
  const passwordHash = await hashNewPassword(password);
  return transact(context, async (tx) => {
    const user = await createUser(tx, { ...fields, passwordHash });
    if (!user) throw new ApiError('email_taken', fieldText('email', 'email_taken'));
    await queueMail(tx, codeMail, user.id);
    return { token: await openSession(tx, user.id), user };
  });
}

/** An attempt is counted before it is checked, so that parallel guesses cannot slip past the limit. */
export async function signIn(
  context: Context,
  { email, password }: Received<'signIn', 'body'>,
  subscriber: string
): Promise<Session> {
  await spend(context, rates.failedSignInsOfNetwork, subscriber);
  await spend(context, rates.failedSignInsOfAccount, email);
  const [known] = await context.db.select().from(users).where(eq(users.email, email));
  if (!(await isPassword(password, known?.passwordHash)) || !known) throw new ApiError('wrong_credentials');
  await refund(context, rates.failedSignInsOfNetwork, subscriber);
  await refund(context, rates.failedSignInsOfAccount, email);
  return transact(context, async (tx) => {
    const user = await lockUser(tx, known.id);
    // The password was changed while the old one was being checked.
    if (user.passwordHash !== known.passwordHash) throw new ApiError('wrong_credentials');
    return { token: await openSession(tx, user.id), user };
  });
}

/** Does the same work for an unknown address; the outbox worker then finds nobody to write to. */
export async function requestLink(context: Context, email: string, subscriber: string): Promise<void> {
  await spend(context, rates.linksFromNetwork, subscriber);
  await spend(context, rates.linksToAccount, email);
  const [user] = await context.db.select({ id: users.id }).from(users).where(eq(users.email, email));
  await queueMail(context, linkMail, user?.id ?? '');
}

export function redeemLink(context: Context, token: string): Promise<Session> {
  return transact(context, async (tx) => {
    const userId = await redeem(tx, 'link', token);
    if (!userId) throw new ApiError('link_invalid');
    const user = await lockUser(tx, userId);
    // Whoever signed up with this address may not have been its owner.
    if (!user.emailConfirmed) {
      await tx.db.update(users).set({ emailConfirmed: true, passwordHash: null }).where(eq(users.id, userId));
      await endSessionsOf(tx, userId);
    }
    const resetUntil = plus(tx.clock.now(), RESET_TIME);
    return { token: await openSession(tx, userId, resetUntil), user: { ...user, emailConfirmed: true } };
  });
}

export async function confirmEmail(context: Context, userId: string, code: string): Promise<void> {
  await spend(context, rates.codeAttempts, userId);
  await transact(context, async (tx) => {
    if (!(await redeem(tx, 'code', codeSecret(userId, code)))) throw invalid('code', 'wrong_code');
    await changeAccount(tx, userId, { emailConfirmed: true });
  });
}

export async function resendCode(context: Context, userId: string): Promise<void> {
  await spend(context, rates.codeMails, userId);
  await queueMail(context, codeMail, userId);
}

export async function setPassword(
  context: Context,
  { id, sessionId }: Caller,
  { password, currentPassword }: Received<'setPassword', 'body'>
): Promise<void> {
  const { email, stored, resetUntil } = found(
    await context.db
      .select({ email: users.email, stored: users.passwordHash, resetUntil: sessions.resetUntil })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.id, sessionId)),
    'unauthenticated'
  );
  if (stored && !(resetUntil && resetUntil > context.clock.now())) {
    if (!currentPassword) throw invalid('currentPassword', 'required');
    await spend(context, rates.failedSignInsOfAccount, email);
    if (!(await isPassword(currentPassword, stored))) throw invalid('currentPassword', 'wrong_password');
    await refund(context, rates.failedSignInsOfAccount, email);
  }
  const passwordHash = await hashNewPassword(password);
  await transact(context, async (tx) => {
    await tx.db.update(users).set({ passwordHash }).where(eq(users.id, id));
    await tx.db.update(sessions).set({ resetUntil: null }).where(eq(sessions.id, sessionId));
    await endSessionsOf(tx, id, sessionId);
  });
}
