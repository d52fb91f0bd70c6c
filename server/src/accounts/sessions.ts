import { and, eq, gt, lte, ne, sql, type SQL } from 'drizzle-orm';
import { recruiters } from '../companies/tables';
import type { Authenticate } from '../platform/caller';
import { DAY, MINUTE, plus, type Instant } from '../platform/clock';
import { afterCommit, type Context } from '../platform/context';
import { rows } from '../platform/database';
import { found } from '../platform/errors';
import { digest, newToken } from '../platform/ids';
import type { Job } from '../platform/jobs';
import { users } from '../users/tables';
import { sessions } from './tables';

const IDLE_LIFE = 30 * DAY;
const LONGEST_LIFE = 180 * DAY;

/** Returns the token; only its hash is stored. */
export async function openSession({ db, clock }: Context, userId: string, resetUntil?: Instant): Promise<string> {
  const token = newToken();
  const createdAt = clock.now();
  await db
    .insert(sessions)
    .values({ id: digest(token), userId, resetUntil, createdAt, expiresAt: plus(createdAt, IDLE_LIFE) });
  return token;
}

async function endWhere(context: Context, condition: SQL | undefined): Promise<void> {
  const ended = await context.db.delete(sessions).where(condition).returning({ id: sessions.id });
  await afterCommit(context, ({ realtime }) => realtime.disconnect(ended.map(({ id }) => id)));
}

export const endSession = (context: Context, id: string): Promise<void> => endWhere(context, eq(sessions.id, id));

export function endSessionsOf(context: Context, userId: string, exceptId = ''): Promise<void> {
  return endWhere(context, and(eq(sessions.userId, userId), ne(sessions.id, exceptId)));
}

/** One prepared query for each request, and one write a day to keep a session in use alive. */
export function sessionAuthenticator({ db, clock }: Context): Authenticate {
  const lookUp = db
    .select({
      id: users.id,
      role: users.role,
      locale: users.locale,
      membership: { companyId: recruiters.companyId, isAdmin: recruiters.isAdmin },
      session: { createdAt: sessions.createdAt, expiresAt: sessions.expiresAt },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(recruiters, eq(recruiters.userId, users.id))
    .where(and(eq(sessions.id, sql.placeholder('id')), gt(sessions.expiresAt, sql.placeholder('now'))))
    .prepare('authenticate');

  return async (token) => {
    const sessionId = digest(token);
    const now = clock.now();
    const { session, ...caller } = found(await lookUp.execute({ id: sessionId, now }), 'unauthenticated');
    const expiresAt = plus(now, IDLE_LIFE);
    if (expiresAt > plus(session.expiresAt, DAY) && expiresAt < plus(session.createdAt, LONGEST_LIFE)) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, sessionId));
    }
    return { ...caller, sessionId };
  };
}

/** Also closes any socket that missed its session's end, say while the database was restarting. */
export const expireSessions: Job = {
  name: 'expire sessions',
  every: MINUTE,
  async run({ db, clock, realtime }) {
    await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
    const orphans = await rows<{ id: string }>(
      db,
      sql`select id from unnest(${sql.param(realtime.connectedSessions())}::text[]) as connected (id)
          where not exists (select from ${sessions} where ${sessions.id} = connected.id)`
    );
    realtime.disconnect(orphans.map(({ id }) => id));
  },
};
