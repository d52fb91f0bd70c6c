import type { InterviewInput, InterviewState, Received } from '@nahstelle/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { Actor } from '../platform/caller';
import { DAY, plus } from '../platform/clock';
import type { Context } from '../platform/context';
import { ApiError, found, invalid } from '../platform/errors';
import { newId } from '../platform/ids';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import type { Change } from './change';
import { changeOne } from './store';
import { bookings, interviews, type InterviewRow } from './tables';
import { closeTasks, openTask } from './tasks';

/** The interview that is still to be answered or held. */
export function pendingInterview({ interview, now }: Change): InterviewRow | undefined {
  const isAhead = interview?.state === 'confirmed' && interview.chosenStart !== null && interview.chosenStart > now;
  return isAhead || interview?.state === 'proposed' ? interview : undefined;
}

/** Closes its task; saving it frees its time. */
export function endInterview(change: Change, interview: InterviewRow, state: InterviewState): InterviewRow {
  closeTasks(change, 'choose_slot');
  return change.touch(interview, { state, remindAt: null });
}

/** Ends an interview and says so in the timeline. */
export function callOff(change: Change, interview: InterviewRow, note?: string): InterviewRow {
  change.record({ kind: 'interview_cancelled', note });
  return endInterview(change, interview, 'cancelled');
}

type Booking = typeof bookings.$inferSelect;

/** Returns the bookings that were made: none for someone who is already confirmed for an overlapping time. */
async function book({ db }: Context, wanted: Booking[]): Promise<Booking[]> {
  return wanted.length ? db.insert(bookings).values(wanted).onConflictDoNothing().returning() : [];
}

/** Without slots, the interview was arranged in another way and counts as confirmed. `path` prefixes field names. */
export function openInterview(change: Change, input: InterviewInput, path: string, note?: string): InterviewRow {
  const past = input.slots.findIndex(({ start }) => start <= change.now);
  if (past >= 0) throw invalid(`${path}slots.${past}.start`, 'in_the_past');
  const slots = input.slots.toSorted((a, b) => a.start.localeCompare(b.start));
  const [first] = slots;
  if (first) {
    openTask(change, { kind: 'choose_slot', dueAt: first.start });
    change.record({ kind: 'slots_proposed', slots, note });
  }
  const interview = change.touch<InterviewRow>({
    id: newId(),
    applicationId: change.application.id,
    slots,
    mode: input.mode,
    location: input.location ?? null,
    state: first ? 'proposed' : 'confirmed',
    chosenStart: null,
    remindAt: null,
  });
  change.interviews.push(interview);
  change.set({ turnSince: change.now });
  return interview;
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
    const pending = pendingInterview(change);
    if (pending) callOff(change, pending);
    const interview = openInterview(change, input, '', note);
    const isArranged = interview.state === 'confirmed';
    if (isArranged) change.record({ kind: 'slot_confirmed', note });
    change.tell('candidate', isArranged ? 'slot_confirmed' : 'slots_proposed');
    return interview;
  });
}

async function changePending(
  context: Context,
  actor: Actor,
  id: string,
  work: (change: Change, interview: InterviewRow) => InterviewRow | Promise<InterviewRow>
): Promise<InterviewRow> {
  const { applicationId } = found(await context.db.select().from(interviews).where(eq(interviews.id, id)));
  return changeOne(context, actor, applicationId, (change) => {
    const interview = pendingInterview(change);
    if (interview?.id !== id) throw new ApiError('illegal_move');
    return work(change, interview);
  });
}

async function confirm(change: Change, interview: InterviewRow, start?: string, note?: string): Promise<InterviewRow> {
  const { id, slots, state } = interview;
  if (state !== 'proposed') throw new ApiError('illegal_move');
  const slot = slots.find((slot) => (start ? slot.start === start : slots.length === 1));
  if (!slot) throw invalid('start', 'choose');
  if (slot.start <= change.now) throw invalid('start', 'in_the_past');
  const time = { interviewId: id, startsAt: slot.start, endsAt: slot.end };
  const { recruiterId, candidateId } = change.application;
  const wanted = [recruiterId, candidateId].flatMap((userId) => (userId ? { ...time, userId } : []));
  if ((await book(change.tx, wanted)).length < wanted.length) throw new ApiError('slot_taken');
  closeTasks(change, 'choose_slot');
  change.record({ kind: 'slot_confirmed', slots: [slot], note });
  change.tell('recruiter', 'slot_confirmed');
  const dayBefore = plus(slot.start, -DAY);
  const remindAt = dayBefore > change.now ? dayBefore : null;
  return change.touch(interview, { state: 'confirmed', chosenStart: slot.start, remindAt });
}

export function answerInterview(
  context: Context,
  candidate: Actor,
  id: string,
  { accept, start, note }: Received<'answerInterview', 'body'>
): Promise<InterviewRow> {
  return changePending(context, candidate, id, async (change, interview) => {
    if (accept) return confirm(change, interview, start, note);
    change.record({ kind: 'slots_declined', note });
    change.tell('recruiter', 'slots_declined');
    return endInterview(change, interview, 'declined');
  });
}

export function cancelInterview(context: Context, recruiter: Actor, id: string, note?: string): Promise<InterviewRow> {
  return changePending(context, recruiter, id, (change, interview) => {
    change.tell('candidate', 'interview_cancelled');
    return callOff(change, interview, note);
  });
}

/** Gives one recruiter's coming interviews to another. Returns the ids of those for which the other is free. */
export async function moveBookings(tx: Context, fromId: string, toId: string): Promise<string[]> {
  const coming = and(eq(bookings.userId, fromId), gt(bookings.endsAt, tx.clock.now()));
  const freed = await tx.db.delete(bookings).where(coming).returning();
  const wanted = freed.map((booking) => ({ ...booking, userId: toId }));
  return (await book(tx, wanted)).map(({ interviewId }) => interviewId);
}
