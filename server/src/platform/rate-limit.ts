import type { ErrorCode } from '@nahstelle/contract';
import { eq, lt, sql } from 'drizzle-orm';
import { HOUR, plus, type Instant } from './clock';
import type { Context } from './context';
import { found } from './errors';
import { digest } from './ids';
import type { Job } from './jobs';
import { rateLimits } from './tables';

/** At most `max` uses in any span of `per` milliseconds. */
export interface Rate {
  name: string;
  max: number;
  per: number;
  /** Where the count starts, if not `per` ago. */
  since?: (now: Instant) => Instant;
  refusal?: ErrorCode;
}

/** Hashed, because a subject can be an e-mail or network address. */
const keyOf = (rate: Rate, subject: string): string => digest(`${rate.name} ${subject}`);

/** Counts one use by `subject`, or throws a 429. One statement decides, so all processes share the limit. */
export async function spend({ db, clock }: Context, rate: Rate, subject: string): Promise<void> {
  const now = clock.now();
  const since = rate.since?.(now) ?? plus(now, -rate.per);
  const expiresAt = plus(now, rate.per);
  const counted = await db
    .insert(rateLimits)
    .values({ key: keyOf(rate, subject), hits: [now], expiresAt })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: { hits: sql`(excluded.hits || ${rateLimits.hits})[1:${rate.max}]`, expiresAt },
      setWhere: sql`coalesce(${rateLimits.hits}[${rate.max}] < ${since}, true)`,
    })
    .returning({ key: rateLimits.key });
  found(counted, rate.refusal ?? 'rate_limited');
}

/** Takes back the latest use. */
export async function refund({ db }: Context, rate: Rate, subject: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ hits: sql`${rateLimits.hits}[2:]` })
    .where(eq(rateLimits.key, keyOf(rate, subject)));
}

export const forgetOldRates: Job = {
  name: 'forget old rates',
  every: HOUR,
  run: ({ db, clock }) => db.delete(rateLimits).where(lt(rateLimits.expiresAt, clock.now())),
};
