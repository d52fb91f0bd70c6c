import { isOpen, legalMoves, limits, type ApplicationStatus, type Received, type Reply } from '@nahstelle/contract';
import { and, eq, or } from 'drizzle-orm';
import { refuseIfSuspended } from '../companies/standing';
import type { Actor } from '../platform/caller';
import { dateOf, DAY, endOfDay, plus, type Instant } from '../platform/clock';
import type { Context } from '../platform/context';
import { ApiError, found, invalid } from '../platform/errors';
import { oneVisibleTo, stillOpen, visibleTo } from './access';
import type { Change } from './change';
import { callOff, endInterview, openInterview, pendingInterview } from './interviews';
import { changeAll, changeOne } from './store';
import { applications, type ApplicationRow } from './tables';
import { closeTasks, openTask } from './tasks';

type Move = Received<'moveApplication', 'body'>;

/** Enters a status, and clears away what it makes pointless. The caller has checked the move, and tells the other side. */
function enter(change: Change, status: ApplicationStatus, note?: string): void {
  const pending = pendingInterview(change);
  if (!isOpen(status)) {
    closeTasks(change);
    if (pending) endInterview(change, pending, 'cancelled');
  } else if (pending?.state === 'proposed') {
    callOff(change, pending);
  }
  change.set({ status, reminded: false, turnSince: change.now });
  if (status !== 'in_review' && status !== 'withdrawn') change.companyAnswered();
  change.record({ kind: 'status', status, note });
}

/** Enters a status and tells the other side. */
export function conclude(change: Change, status: 'rejected' | 'withdrawn', note?: string): void {
  enter(change, status, note);
  change.tell(status === 'withdrawn' ? 'recruiter' : 'candidate', status);
}

function makeOffer(change: Change, { salary, startDate, answerBy, note }: NonNullable<Move['offer']>): void {
  if (answerBy && answerBy < dateOf(change.now)) throw invalid('offer.answerBy', 'in_the_past');
  const offer = {
    salary: salary ?? null,
    startDate: startDate ?? null,
    answerBy: answerBy ?? null,
    note: note || null,
  };
  change.set({ offer: { ...offer, acceptedAt: null } });
  openTask(change, { kind: 'answer_offer', dueAt: answerBy ? endOfDay(answerBy) : null });
}

export function moveApplication(context: Context, actor: Actor, id: string, move: Move): Promise<void> {
  const { status, from, offer = {}, interview } = move;
  return changeOne(context, actor, id, (change) => {
    const current = change.application.status;
    if ((from && from !== current) || !legalMoves(current, actor.role).includes(status))
      throw new ApiError('illegal_move');

    const notes = new Set([move.note, status === 'offer' && offer.note].filter(Boolean));
    enter(change, status, [...notes].join('\n\n'));
    if (status === 'offer') makeOffer(change, offer);
    const hasSlots = status === 'interview' && interview && openInterview(change, interview, 'interview.').slots.length;
    change.tell(actor.role === 'candidate' ? 'recruiter' : 'candidate', hasSlots ? 'slots_proposed' : status);
  });
}

export async function rejectSeveral(
  context: Context,
  recruiter: Actor,
  { applications: chosen, note }: Received<'rejectApplications', 'body'>
): Promise<Reply<'rejectApplications'>> {
  await refuseIfSuspended(context, recruiter);
  const unmoved = or(...chosen.map(({ id, from }) => and(eq(applications.id, id), eq(applications.status, from))));
  const rejectedIds = await changeAll(context, recruiter, and(visibleTo(recruiter), stillOpen, unmoved), (change) => {
    conclude(change, 'rejected', note);
    return change.application.id;
  });
  return { rejectedIds, skippedIds: chosen.map(({ id }) => id).filter((id) => !rejectedIds.includes(id)) };
}

/** Returns how many were withdrawn. */
export async function withdrawOthers(context: Context, candidate: Actor, hiredId: string): Promise<number> {
  const { status } = found(await context.db.select().from(applications).where(oneVisibleTo(candidate, hiredId)));
  if (status !== 'hired') throw new ApiError('illegal_move');
  const others = and(visibleTo(candidate), stillOpen);
  return (await changeAll(context, candidate, others, (change) => conclude(change, 'withdrawn'))).length;
}

export function answerOffer(
  context: Context,
  candidate: Actor,
  id: string,
  { accept, note }: Received<'answerOffer', 'body'>
): Promise<void> {
  return changeOne(context, candidate, id, (change) => {
    const { status, offer } = change.application;
    if (status !== 'offer' || !offer || (accept && offer.acceptedAt)) throw new ApiError('illegal_move');
    if (accept) {
      change.set({ offer: { ...offer, acceptedAt: change.now } });
      closeTasks(change, 'answer_offer');
      change.record({ kind: 'offer_accepted', note });
    } else {
      enter(change, 'withdrawn', note);
    }
    change.tell('recruiter', accept ? 'offer_accepted' : 'offer_declined');
  });
}

export function canRemind({ turn, turnSince, reminded }: ApplicationRow, now: Instant): boolean {
  return turn === 'company' && !reminded && plus(turnSince, limits.silenceDays * DAY) <= now;
}

export function remind(context: Context, candidate: Actor, id: string): Promise<void> {
  return changeOne(context, candidate, id, (change) => {
    if (!canRemind(change.application, change.now)) throw new ApiError('reminder_unavailable');
    change.set({ reminded: true });
    change.record({ kind: 'reminder' });
    change.tell('recruiter', 'reminder');
  });
}
