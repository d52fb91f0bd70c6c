import type { InterviewInput, InterviewState, Received, Slot } from '@nahstelle/contract';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../platform/caller';
import { DAY, plus, type Instant } from '../platform/clock';
import type { Context } from '../platform/context';
import { ApiError, found, invalid } from '../platform/errors';
import { newId } from '../platform/ids';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { changeOne, type Change } from './change';
import { bookings, interviews, type InterviewRow } from './tables';
import { closeTasks, openTask } from './tasks';

/** Only an application's newest interview can be pending: proposing another ends the one before. */
function isPending({ state, chosenStart }: InterviewRow, now: Instant): boolean {
  return state === 'proposed' || (state === 'confirmed' && chosenStart !== null && chosenStart > now);
}

export async function pendingInterview(change: Change): Promise<InterviewRow | undefined> {
  const interview = await change.newestInterview();
  return interview && isPending(interview, change.now) ? interview : undefined;
}

export const chosenSlot = ({ slots, chosenStart }: InterviewRow): Slot | undefined =>
  slots.find(({ start }) => start === chosenStart);

export async function updateInterview({ tx }: Change, id: string, edits: Partial<InterviewRow>): Promise<InterviewRow> {
  return found(await tx.db.update(interviews).set(edits).where(eq(interviews.id, id)).returning());
}

/** Frees its time and closes its task. */
export async function endInterview(change: Change, { id }: InterviewRow, state: InterviewState): Promise<InterviewRow> {
  await change.tx.db.delete(bookings).where(eq(bookings.interviewId, id));
  await closeTasks(change, 'choose_slot');
  return updateInterview(change, id, { state, remindAt: null });
}

/** Ends an interview and says so in the timeline. */
export async function callOff(change: Change, interview: InterviewRow, note?: string): Promise<InterviewRow> {
  await change.record({ kind: 'interview_cancelled', note });
  return endInterview(change, interview, 'cancelled');
}

/** False if that person is already confirmed for an overlapping time. */
async function book({ tx }: Change, interviewId: string, userId: string | null, slot: Slot): Promise<boolean> {
  if (!userId) return false;
  const booking = { interviewId, userId, startsAt: slot.start, endsAt: slot.end };
  return (await tx.db.insert(bookings).values(booking).onConflictDoNothing().returning()).length > 0;
}

/** Without slots, the interview was arranged in another way and counts as confirmed. `path` prefixes field names. */
export async function openInterview(
  change: Change,
  input: InterviewInput,
  path: string,
  note?: string
): Promise<InterviewRow> {
  const past = input.slots.findIndex(({ start }) => start <= change.now);
  if (past >= 0) throw invalid(`${path}slots.${past}.start`, 'in_the_past');
  const slots = input.slots.toSorted((a, b) => a.start.localeCompare(b.start));
  const [first] = slots;
  if (first) {
    await openTask(change, { kind: 'choose_slot', dueAt: first.start });
    await change.record({ kind: 'slots_proposed', slots, note });
  }
  const state = first ? 'proposed' : 'confirmed';
  const row = { ...input, id: newId(), applicationId: change.application.id, slots, state } as const;
  return found(await change.tx.db.insert(interviews).values(row).returning());
}

export function proposeInterview(
  context: Context,
  recruiter: Actor,
  applicationId: string,
  { note, ...input }: Received<'proposeInterview', 'body'>
): Promise<InterviewRow> {
  return changeOne(context, recruiter, applicationId, async (change) => {
    if (change.application.status !== 'interview') throw new ApiError('illegal_move');
    await spend(change.tx, rates.additionsToApplication, applicationId);
    const pending = await pendingInterview(change);
    if (pending) await callOff(change, pending);
    const interview = await openInterview(change, input, '', note);
    const isArranged = interview.state === 'confirmed';
    if (isArranged) await change.record({ kind: 'slot_confirmed', note });
    change.companyAnswered();
    await change.tell('candidate', isArranged ? 'slot_confirmed' : 'slots_proposed');
    return interview;
  });
}

async function changePending(
  context: Context,
  actor: Actor,
  id: string,
  work: (change: Change, interview: InterviewRow) => Promise<InterviewRow>
): Promise<InterviewRow> {
  const { applicationId } = found(await context.db.select().from(interviews).where(eq(interviews.id, id)));
  return changeOne(context, actor, applicationId, async (change) => {
    const interview = await pendingInterview(change);
    if (interview?.id !== id) throw new ApiError('illegal_move');
    return work(change, interview);
  });
}

async function confirm(
  change: Change,
  { id, slots, state }: InterviewRow,
  start?: string,
  note?: string
): Promise<InterviewRow> {
  if (state !== 'proposed') throw new ApiError('illegal_move');
  const slot = slots.find((slot) => (start ? slot.start === start : slots.length === 1));
  if (!slot) throw invalid('start', 'choose');
  if (slot.start <= change.now) throw invalid('start', 'in_the_past');
  for (const userId of [change.application.recruiterId, change.application.candidateId]) {
    if (!(await book(change, id, userId, slot))) throw new ApiError('slot_taken');
  }
  await closeTasks(change, 'choose_slot');
  await change.record({ kind: 'slot_confirmed', slots: [slot], note });
  await change.tell('recruiter', 'slot_confirmed');
  const dayBefore = plus(slot.start, -DAY);
  const remindAt = dayBefore > change.now ? dayBefore : null;
  return updateInterview(change, id, { state: 'confirmed', chosenStart: slot.start, remindAt });
}

export function answerInterview(
  context: Context,
  candidate: Actor,
  id: string,
  { accept, start, note }: Received<'answerInterview', 'body'>
): Promise<InterviewRow> {
  return changePending(context, candidate, id, async (change, interview) => {
    if (accept) return confirm(change, interview, start, note);
    await change.record({ kind: 'slots_declined', note });
    await change.tell('recruiter', 'slots_declined');
    return endInterview(change, interview, 'declined');
  });
}

export function cancelInterview(context: Context, recruiter: Actor, id: string, note?: string): Promise<InterviewRow> {
  return changePending(context, recruiter, id, async (change, interview) => {
    await change.tell('candidate', 'interview_cancelled');
    return callOff(change, interview, note);
  });
}

/** Moves a confirmed interview to the application's new recruiter, or calls it off if they are not free. */
export async function rebook(change: Change, formerRecruiterId: string): Promise<void> {
  const interview = await pendingInterview(change);
  const slot = interview && chosenSlot(interview);
  if (!slot) return;
  await change.tx.db
    .delete(bookings)
    .where(and(eq(bookings.interviewId, interview.id), eq(bookings.userId, formerRecruiterId)));
  if (await book(change, interview.id, change.application.recruiterId, slot)) return;
  await callOff(change, interview);
  await change.tell('both', 'interview_cancelled');
}
