import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Actor } from '../platform/caller';
import type { Context } from '../platform/context';
import { rows } from '../platform/database';
import { oneVisibleTo, stillOpen } from './access';
import { changeAll } from './change';
import { applications } from './tables';

const AT_LEAST = 5;
/** The figure follows how a company answers now, and costs the same however long its history is. */
const NEWEST = 200;

/**
 * The median days to a company's first real answer. Those still waiting count with their wait so far; one withdrawn
 * before any answer does not count.
 */
export async function responseDays({ db, clock }: Context, companyId: string): Promise<number | null> {
  const { firstAnswerAt, createdAt, status } = applications;
  const [row] = await rows<{ days: number }>(
    db,
    sql`select round((percentile_cont(0.5) within group (order by seconds) / 86400)::numeric, 1)::float8 as days
        from (
          select greatest(0, extract(epoch from coalesce(${firstAnswerAt}, ${clock.now()}) - ${createdAt})) as seconds
          from ${applications}
          where ${applications.companyId} = ${companyId} and (${firstAnswerAt} is not null or ${status} <> 'withdrawn')
          order by ${createdAt} desc limit ${NEWEST}
        ) as waits
        having count(*) >= ${AT_LEAST}`
  );
  return row?.days ?? null;
}

/** A chat message from the company is a real answer, and ends its silence. */
export async function companyWrote(tx: Context, recruiter: Actor, id: string): Promise<void> {
  const isWaiting = or(isNull(applications.firstAnswerAt), eq(applications.turn, 'company'));
  await changeAll(tx, recruiter, and(oneVisibleTo(recruiter, id), stillOpen, isWaiting), async (change) =>
    change.companyAnswered()
  );
}
