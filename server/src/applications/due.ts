import { and, eq, lte } from 'drizzle-orm';
import { SECOND } from '../platform/clock';
import type { Job } from '../platform/jobs';
import { changeAll, type Change } from './change';
import { endInterview, updateInterview } from './interviews';
import { applications } from './tables';

async function letTimePass(change: Change): Promise<void> {
  const { now } = change;
  const interview = await change.newestInterview();
  if (interview?.state === 'proposed' && interview.slots.every(({ start }) => start <= now)) {
    await endInterview(change, interview, 'cancelled');
    await change.record({ kind: 'slots_lapsed' });
    await change.tell('both', 'slots_lapsed');
  }
  if (interview?.remindAt && interview.remindAt <= now) {
    await updateInterview(change, interview.id, { remindAt: null });
    if (interview.chosenStart && interview.chosenStart > now) await change.tell('both', 'interview_soon');
  }
  const deadline = await change.offerDeadline();
  if (deadline && deadline <= now) {
    await change.record({ kind: 'offer_overdue' });
    await change.tell('both', 'offer_overdue');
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
    // Asked again under the lock, since another process may have been first.
    for (const { id } of due) await changeAll(context, null, and(eq(applications.id, id), isDue), letTimePass);
  },
};
