import { limits } from '@nahstelle/contract';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Actor } from '../platform/caller';
import type { Context } from '../platform/context';
import { rows } from '../platform/database';
import { oneVisibleTo, stillOpen } from './access';
import { changeAll } from './store';
import { applications } from './tables';

const AT_LEAST = 5;
/** The figure follows how a company answers now, and costs the same however long its history is. */
const NEWEST = 200;

/**
 * The median days to a company's first real answer. Those still waiting count with their wait so far. One withdrawn
 * before any answer counts only if the candidate gave up after a long silence.
 */
export async function responseDays({ db, clock }: Context, companyId: string): Promise<number | null> {
  const { firstAnswerAt, createdAt, status, turnSince } = applications;
  const isDropped = sql`(${firstAnswerAt} is null and ${status} = 'withdrawn')`;
  const wait = sql`coalesce(${firstAnswerAt}, case when ${isDropped} then ${turnSince} end, ${clock.now()}) - ${createdAt}`;
  const [row] = await rows<{ days: number }>(
    db,
    sql`select round((percentile_cont(0.5) within group (order by seconds) / 86400)::numeric, 1)::float8 as days
        from (
          select greatest(0, extract(epoch from ${wait})) as seconds
          from ${applications}
          where ${applications.companyId} = ${companyId}
            and (not ${isDropped} or ${wait} >= make_interval(days => ${limits.silenceDays}))
          order by ${createdAt} desc limit ${NEWEST}
        ) as waits
        having count(*) >= ${AT_LEAST}`
  );
  return row?.days ?? null;
}

/** A chat message from the company is a real answer, and ends its silence. */
export async function companyWrote(tx: Context, recruiter: Actor, id: string): Promise<void> {
  const isWaiting = or(isNull(applications.firstAnswerAt), eq(applications.turn, 'company'));
  await changeAll(tx, recruiter, and(oneVisibleTo(recruiter, id), stillOpen, isWaiting), (change) =>
    change.companyAnswered()
  );
}
