import { nextStep, turnOfStep } from '@nahstelle/contract';
import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import { adminIdsOf } from '../companies/team';
import { notify } from '../notices/notices';
import type { NoticeKind } from '../notices/texts';
import type { Actor } from '../platform/caller';
import { endOfDay, type Instant } from '../platform/clock';
import { announce, transact, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { newId } from '../platform/ids';
import { oneVisibleTo } from './access';
import { applications, events, interviews, tasks, type ApplicationRow, type InterviewRow } from './tables';

type NewEvent = Omit<typeof events.$inferInsert, 'id' | 'position' | 'applicationId' | 'at' | 'byUserId'>;

/**
 * One application, locked for one transaction. Everything that changes an application goes through here, so its row,
 * timeline, tasks, interviews and notices are written together and one after another.
 */
export class Change {
  private edits: Partial<ApplicationRow> = {};

  constructor(
    readonly tx: Context,
    private readonly stored: ApplicationRow,
    /** Null when time passing is the cause. */
    readonly actor: Actor | null
  ) {}

  get application(): ApplicationRow {
    return { ...this.stored, ...this.edits };
  }

  get now(): Instant {
    return this.tx.clock.now();
  }

  set(edits: Partial<ApplicationRow>): void {
    Object.assign(this.edits, edits);
  }

  /** The company has really answered: the wait for its first answer is over, and any wait starts anew. */
  companyAnswered(): void {
    this.set({ firstAnswerAt: this.application.firstAnswerAt ?? this.now, turnSince: this.now });
  }

  async record({ note, ...event }: NewEvent): Promise<void> {
    const origin = { id: newId(), applicationId: this.stored.id, at: this.now, byUserId: this.actor?.id };
    await this.tx.db.insert(events).values({ ...event, ...origin, note: note || null });
  }

  /** `quietly` stores the notice without a toast or a mail, for all but the first of a batch. */
  async tell(side: 'candidate' | 'recruiter' | 'both', kind: NoticeKind, quietly = false): Promise<void> {
    const topic = { ...this.application, applicationId: this.stored.id };
    if (side !== 'recruiter') await notify(this.tx, topic.candidateId, kind, topic, quietly);
    if (side !== 'candidate') await notify(this.tx, topic.recruiterId, kind, topic, quietly);
  }

  async newestInterview(): Promise<InterviewRow | undefined> {
    const ofThis = eq(interviews.applicationId, this.stored.id);
    return (await this.tx.db.select().from(interviews).where(ofThis).orderBy(desc(interviews.position)).limit(1))[0];
  }

  /** When the answer to the offer is due, unless it has come or both sides have been told that it has not. */
  async offerDeadline(): Promise<Instant | undefined> {
    const { id, status, offer } = this.application;
    if (status !== 'offer' || !offer?.answerBy || offer.acceptedAt) return undefined;
    const told = await this.tx.db.$count(events, and(eq(events.applicationId, id), eq(events.kind, 'offer_overdue')));
    return told ? undefined : endOfDay(offer.answerBy);
  }

  /** Works out what comes next, writes the row, and tells the apps of all who can see it, or could before. */
  async save(): Promise<void> {
    const { db } = this.tx;
    const { id, status, offer, companyId, recruiterId } = this.application;
    const now = this.now;
    const interview = await this.newestInterview();
    const openTasks = await db.$count(
      tasks,
      and(eq(tasks.applicationId, id), eq(tasks.kind, 'custom'), not(tasks.done))
    );
    const facts = { status, interview, offerAccepted: Boolean(offer?.acceptedAt), hasOpenRecruiterTask: openTasks > 0 };
    const step = nextStep(facts, new Date(now));
    // If time alone moved things on, that was when they fell due, however late the worker comes.
    if (step !== this.stored.step) this.set({ turnSince: this.actor ? now : (this.stored.dueAt ?? now) });
    const [dueAt = null] = [...interviewDueTimes(interview, now), await this.offerDeadline()].filter(Boolean).sort();

    await db
      .update(applications)
      .set({ ...this.edits, step, turn: turnOfStep[step], dueAt })
      .where(eq(applications.id, id));
    const viewers = [
      this.stored.candidateId,
      this.stored.recruiterId,
      recruiterId,
      ...(await adminIdsOf(this.tx, companyId)),
    ];
    await announce(this.tx, viewers, 'changed', { topic: 'application', id });
  }
}

function interviewDueTimes(interview: InterviewRow | undefined, now: Instant): (Instant | null | undefined)[] {
  if (interview?.state === 'proposed') return [interview.slots.at(-1)?.start];
  if (interview?.state !== 'confirmed') return [];
  const chosen = interview.slots.find(({ start, end }) => start === interview.chosenStart && end > now);
  return [interview.remindAt, chosen?.end];
}

/** Changes each application that meets `condition`. They are locked in one order, so batches cannot deadlock. */
export function changeAll<T>(
  context: Context,
  actor: Actor | null,
  condition: SQL | undefined,
  work: (change: Change, index: number) => Promise<T>
): Promise<T[]> {
  return transact(context, async (tx) => {
    const rows = await tx.db
      .select()
      .from(applications)
      .where(condition ?? sql`false`)
      .orderBy(applications.id)
      .for('no key update');
    const results: T[] = [];
    for (const [index, row] of rows.entries()) {
      const change = new Change(tx, row, actor);
      results.push(await work(change, index));
      await change.save();
    }
    return results;
  });
}

/** Changes one application that `actor` can see, or throws a 404. */
export async function changeOne<T>(
  context: Context,
  actor: Actor,
  id: string,
  work: (change: Change) => Promise<T>
): Promise<T> {
  const results = await changeAll(context, actor, oneVisibleTo(actor, id), async (change) => ({
    result: await work(change),
  }));
  return found(results).result;
}
