import { and, inArray, lte } from 'drizzle-orm';
import { SECOND } from '../platform/clock';
import type { Job } from '../platform/jobs';
import { chosenSlot, type Change } from './change';
import { endInterview } from './interviews';
import { changeAll } from './store';
import { applications, type InterviewRow } from './tables';

// A turn that time passes on counts from when it fell due, however late the worker comes.

function passSlots(change: Change, interview: InterviewRow): void {
  const next = interview.slots.find(({ start }) => start > change.now);
  const task = change.openTasks.find(({ kind }) => kind === 'choose_slot');
  if (next && task) return void change.touch(task, { dueAt: next.start });
  endInterview(change, interview, 'cancelled');
  change.set({ turnSince: interview.slots.at(-1)?.start ?? change.now });
  change.record({ kind: 'slots_lapsed' });
  change.tell('both', 'slots_lapsed');
}

function passInterview(change: Change, interview: InterviewRow): void {
  const { now, before } = change;
  const slot = chosenSlot(interview);
  if (!slot) return;
  if (interview.remindAt && interview.remindAt <= now) {
    change.touch(interview, { remindAt: null });
    if (slot.start > now) change.tell('both', 'interview_soon');
  }
  if (before.step === 'attend_interview' && slot.end <= now) change.set({ turnSince: slot.end });
}

function letTimePass(change: Change): void {
  const { now, interview, offerDeadline } = change;
  if (interview?.state === 'proposed') passSlots(change, interview);
  if (interview?.state === 'confirmed') passInterview(change, interview);
  const { offer } = change.application;
  if (offer && offerDeadline && offerDeadline <= now) {
    change.set({ offer: { ...offer, overdue: true } });
    change.record({ kind: 'offer_overdue' });
    change.tell('both', 'offer_overdue');
  }
}

/** Reminders, lapsed slots, interviews that are over, and offers past their date. */
export const advanceDueApplications: Job = {
  name: 'advance applications',
  every: 5 * SECOND,
  async run(context) {
    const isDue = lte(applications.dueAt, context.clock.now());
    const due = await context.db
      .select({ id: applications.id })
      .from(applications)
      .where(isDue)
      .orderBy(applications.dueAt)
      .limit(500);
    const ids = due.map(({ id }) => id);
    // Asked again under the lock, since another process may have been first.
    if (ids.length) await changeAll(context, null, and(inArray(applications.id, ids), isDue), letTimePass);
  },
};
