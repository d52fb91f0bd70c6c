import { eq, inArray, lte, sql } from 'drizzle-orm';
import { HOUR, MINUTE, plus, SECOND } from './clock';
import { afterCommit, type Context } from './context';
import { logFailure } from './failures';
import { newId } from './ids';
import type { Job } from './jobs';
import type { Mail, SendMail } from './mail';
import { outbox } from './tables';

type Entry = typeof outbox.$inferSelect;

/** One kind of mail. It is written when it leaves, and not at all if there is no longer a reason to. */
export interface MailKind {
  name: string;
  write(context: Context, recordId: string, userId: string | null): Promise<Mail | undefined>;
}

/** Queues a mail for each record, as part of the caller's transaction. */
export async function queueMail(
  context: Context,
  kind: MailKind,
  recordIds: string | string[],
  { userId, delay = 0 }: { userId?: string; delay?: number } = {}
): Promise<void> {
  const dueAt = plus(context.clock.now(), delay);
  const entries = [recordIds].flat().map((recordId) => ({ id: newId(), kind: kind.name, recordId, userId, dueAt }));
  if (!entries.length) return;
  await context.db.insert(outbox).values(entries);
  if (!delay) await afterCommit(context, ({ wakeMailer }) => wakeMailer());
}

const BATCH = 5;
/** How long a claimed row is left to its process. If that dies, another takes over. */
const LEASE = 5 * MINUTE;
/** About three days. */
const MAX_ATTEMPTS = 80;

function claim({ db, clock }: Context): Promise<Entry[]> {
  const due = db
    .$with('due')
    .as(
      db
        .select({ id: outbox.id })
        .from(outbox)
        .where(lte(outbox.dueAt, clock.now()))
        .orderBy(outbox.dueAt)
        .limit(BATCH)
        .for('update', { skipLocked: true })
    );
  return db
    .with(due)
    .update(outbox)
    .set({ dueAt: plus(clock.now(), LEASE), attempts: sql`${outbox.attempts} + 1` })
    .where(inArray(outbox.id, db.select().from(due)))
    .returning();
}

/** The mail server has said for good that it will not take this recipient. */
function isUndeliverable(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 550;
}

/** The worker that sends what is due, and tries again at growing intervals. */
export function outboxJob(kinds: MailKind[], send: SendMail): Job {
  async function deliver(context: Context, { id, kind, recordId, userId, attempts }: Entry): Promise<void> {
    try {
      const mail = await kinds.find(({ name }) => name === kind)?.write(context, recordId, userId);
      if (mail) await send(mail);
    } catch (error) {
      logFailure(context.log, error, `mail: ${kind}`);
      if (attempts < MAX_ATTEMPTS && !isUndeliverable(error)) {
        const dueAt = plus(context.clock.now(), Math.min(HOUR, SECOND * 2 ** attempts));
        await context.db.update(outbox).set({ dueAt }).where(eq(outbox.id, id));
        return;
      }
    }
    await context.db.delete(outbox).where(eq(outbox.id, id));
  }

  return {
    name: 'send mail',
    every: 2 * SECOND,
    async run(context) {
      const batch = await claim(context);
      await Promise.all(batch.map((entry) => deliver(context, entry)));
      if (batch.length === BATCH) context.wakeMailer();
    },
  };
}
