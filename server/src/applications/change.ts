import { nextStep, turnOfStep, type Slot } from '@nahstelle/contract';
import type { NewNotice } from '../notices/notices';
import type { NoticeKind } from '../notices/texts';
import type { Actor } from '../platform/caller';
import { endOfDay, type Instant } from '../platform/clock';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import type { ApplicationRow, events, InterviewRow, TaskRow } from './tables';

type NewEvent = typeof events.$inferInsert;

export const chosenSlot = ({ slots, chosenStart }: InterviewRow): Slot | undefined =>
  slots.find(({ start }) => start === chosenStart);

/**
 * One locked application, changed in memory. `changeAll` then writes its row, timeline, tasks, interviews and notices
 * together.
 */
export class Change {
  readonly edits: Partial<ApplicationRow> = {};
  readonly events: NewEvent[] = [];
  readonly notices: NewNotice[] = [];
  /** The tasks and interviews that are new or edited. */
  readonly touched = new Set<TaskRow | InterviewRow>();
  readonly now: Instant;

  constructor(
    readonly tx: Context,
    readonly before: ApplicationRow,
    /** Null when no user is the cause. */
    readonly actor: Actor | null,
    /** The tasks that were open, and any new ones. */
    readonly tasks: TaskRow[] = [],
    /** The newest interview, and any new one. */
    readonly interviews: InterviewRow[] = []
  ) {
    this.now = tx.clock.now();
  }

  get application(): ApplicationRow {
    return { ...this.before, ...this.edits };
  }

  /** Only the newest interview can be pending: proposing another ends the one before. */
  get interview(): InterviewRow | undefined {
    return this.interviews.at(-1);
  }

  get openTasks(): TaskRow[] {
    return this.tasks.filter(({ done }) => !done);
  }

  /** When the answer to the offer is due, unless it has come or both sides have been told that it has not. */
  get offerDeadline(): Instant | undefined {
    const { status, offer } = this.application;
    if (status !== 'offer' || !offer?.answerBy || offer.acceptedAt || offer.overdue) return undefined;
    return endOfDay(offer.answerBy);
  }

  set(edits: Partial<ApplicationRow>): void {
    Object.assign(this.edits, edits);
  }

  touch<T extends TaskRow | InterviewRow>(row: T, edits: Partial<T> = {}): T {
    this.touched.add(row);
    return Object.assign(row, edits);
  }

  /** The company has really answered: the wait for its first answer is over, and any wait for it starts anew. */
  companyAnswered(): void {
    this.set({ firstAnswerAt: this.before.firstAnswerAt ?? this.now });
    if (this.before.turn === 'company') this.set({ turnSince: this.now });
  }

  record({ note, ...event }: Omit<NewEvent, 'id' | 'position' | 'applicationId' | 'at' | 'byUserId'>): void {
    const origin = { id: newId(), applicationId: this.before.id, at: this.now, byUserId: this.actor?.id };
    this.events.push({ ...event, ...origin, note: note || null });
  }

  tell(side: 'candidate' | 'recruiter' | 'both', kind: NoticeKind, quiet = false): void {
    const { id, companyId, candidateId, recruiterId, candidateName, postingTitle } = this.application;
    const notice = { kind, quiet, applicationId: id, companyId, candidateId, candidateName, postingTitle };
    if (side !== 'recruiter' && candidateId) this.notices.push({ ...notice, userId: candidateId });
    if (side !== 'candidate' && recruiterId) this.notices.push({ ...notice, userId: recruiterId });
  }

  /** Works out what comes next, whose turn that is, and when something will happen by itself. */
  settle(): void {
    const { interview, openTasks, now } = this;
    const { status, offer } = this.application;
    const hasOpenRecruiterTask = openTasks.some(({ kind }) => kind === 'custom');
    const facts = { status, interview, offerAccepted: Boolean(offer?.acceptedAt), hasOpenRecruiterTask };
    const step = nextStep(facts, new Date(now));
    const dueTimes = [
      openTasks.find(({ kind }) => kind === 'choose_slot')?.dueAt,
      interview?.remindAt,
      interview && step === 'attend_interview' ? chosenSlot(interview)?.end : null,
      this.offerDeadline,
    ];
    this.set({ step, turn: turnOfStep[step], dueAt: dueTimes.filter(Boolean).sort()[0] ?? null });
    if (step !== this.before.step) this.edits.turnSince ??= now;
  }
}
