import { isOpen } from '@nahstelle/contract';
import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { refuseIfSuspended } from '../companies/standing';
import { dropNotices } from '../notices/notices';
import type { Actor, Member } from '../platform/caller';
import type { Context } from '../platform/context';
import { say, type Wording } from '../users/mail';
import { users } from '../users/tables';
import { stillOpen } from './access';
import type { Change } from './change';
import { callOff, moveBookings, pendingInterview } from './interviews';
import { conclude } from './moves';
import { changeAll } from './store';
import { applications, events, interviews, privateNotes, tasks } from './tables';

const openAt = (companyId: string): SQL | undefined => and(eq(applications.companyId, companyId), stillOpen);

function dropInterview(change: Change): void {
  const interview = pendingInterview(change);
  if (!interview) return;
  callOff(change, interview);
  change.tell('both', 'interview_cancelled');
}

/** Open applications stay and are told. With a note, those that `member` can see and that have no offer are rejected. */
export async function postingClosed(
  tx: Context,
  member: Member,
  postingId: string,
  rejectionNote?: string
): Promise<void> {
  if (rejectionNote) await refuseIfSuspended(tx, member);
  const asked = new Set<string | null>();
  await changeAll(tx, member, and(eq(applications.postingId, postingId), stillOpen), (change) => {
    const { status, recruiterId } = change.application;
    change.record({ kind: 'posting_closed' });
    const isOwn = member.membership.isAdmin || recruiterId === member.id;
    if (rejectionNote && isOwn && status !== 'offer') return conclude(change, 'rejected', rejectionNote);
    change.tell('candidate', 'posting_closed');
    change.tell('recruiter', 'answer_needed', asked.has(recruiterId));
    asked.add(recruiterId);
  });
}

/** Gives one recruiter's open applications to another. Returns their ids. */
export async function handOverApplications(tx: Context, actor: Actor, fromId: string, toId: string): Promise<string[]> {
  let rebooked: string[] | undefined;
  const ids = await changeAll(
    tx,
    actor,
    and(eq(applications.recruiterId, fromId), stillOpen),
    async (change, index) => {
      change.set({ recruiterId: toId });
      change.record({ kind: 'contact_changed', newContactId: toId });
      change.tell('candidate', 'contact_changed');
      change.tell('recruiter', 'handed_over', index > 0);
      // Not before the applications are locked, since a candidate may be choosing a slot.
      rebooked ??= await moveBookings(tx, fromId, toId);
      const interview = pendingInterview(change);
      if (interview?.state === 'confirmed' && !rebooked.includes(interview.id)) dropInterview(change);
      return change.application.id;
    }
  );
  await dropNotices(tx, fromId, ids);
  return ids;
}

/** Nobody is to go to an interview with a company that the operator has suspended. */
export async function dropInterviewsOf(tx: Context, companyId: string): Promise<void> {
  await changeAll(tx, null, openAt(companyId), dropInterview);
}

const companyLeft: Wording = [
  'The company no longer looks after applications here, so this one has been closed. This says nothing about you.',
  'Das Unternehmen betreut hier keine Bewerbungen mehr, deshalb wurde diese beendet. Das liegt nicht an dir.',
];

/** For a company whose only recruiter leaves. */
export async function rejectAllOf(tx: Context, member: Member): Promise<void> {
  const open = openAt(member.membership.companyId);
  const readers = await tx.db
    .select({ applicationId: applications.id, locale: users.locale, role: users.role })
    .from(applications)
    .innerJoin(users, eq(users.id, applications.candidateId))
    .where(open);
  const notes = new Map(readers.map((reader) => [reader.applicationId, say(reader, companyLeft)]));
  await changeAll(tx, member, open, (change) => conclude(change, 'rejected', notes.get(change.application.id)));
}

/** A recruiter who has left no longer sees their closed applications; the admins still do. */
export async function releaseApplicationsOf({ db }: Context, recruiterId: string): Promise<void> {
  await db.update(applications).set({ recruiterId: null }).where(eq(applications.recruiterId, recruiterId));
}

/** What a recruiter wrote to candidates goes with their account, as their chat messages do. */
export async function eraseNotesBy({ db }: Context, recruiterId: string): Promise<void> {
  await db
    .update(events)
    .set({ note: null })
    .where(and(eq(events.byUserId, recruiterId), isNotNull(events.note)));
}

/** Withdraws what is open, and leaves each company a nameless row with its status history. */
export async function eraseApplicant(tx: Context, candidate: Actor): Promise<void> {
  const { db } = tx;
  const ids = await changeAll(tx, candidate, eq(applications.candidateId, candidate.id), (change) => {
    const { id, status, offer } = change.application;
    change.set({
      candidateId: null,
      candidateName: null,
      lastProfile: null,
      coverLetter: '',
      documentIds: [],
      offer: offer && { ...offer, note: null },
    });
    if (isOpen(status)) conclude(change, 'withdrawn');
    return id;
  });
  await db.update(events).set({ note: null, taskTitle: null }).where(inArray(events.applicationId, ids));
  await db.update(interviews).set({ location: null }).where(inArray(interviews.applicationId, ids));
  await db.delete(tasks).where(inArray(tasks.applicationId, ids));
  await db.delete(privateNotes).where(inArray(privateNotes.applicationId, ids));
}
