import { sql } from 'drizzle-orm';
import { transact, type Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { users } from '../users/tables';
import { sampleData } from './tables';

const ELSEWHERE = 'Set another DATA_DIR or DATABASE_URL.';

/** Fills a new demo with its sample data. The sample accounts' password is public, so they never join real ones. */
export async function prepareFor(context: Context): Promise<void> {
  const isSample = (await context.db.$count(sampleData)) > 0;
  if (context.settings.mode === 'serve') {
    if (isSample) throw new OperatorError(`This database holds the demo's sample accounts. ${ELSEWHERE}`);
    return;
  }
  if (isSample) return;
  await transact(context, async (tx) => {
    // Another process may be seeding the same database.
    await tx.db.execute(sql`lock table ${sampleData}`);
    if (await tx.db.$count(sampleData)) return;
    if (await tx.db.$count(users)) throw new OperatorError(`This database holds real accounts. ${ELSEWHERE}`);
    console.error('Making up sample data…');
    await tx.db.insert(sampleData).values({ seededAt: tx.clock.now() });
    await (await import('./seed')).seed(tx);
  });
  await context.db.execute(sql`vacuum (analyze)`);
}
