import { isOpen } from '@nahstelle/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { dropNotices } from '../notices/notices';
import type { Actor, Member } from '../platform/caller';
import type { Context } from '../platform/context';
import { findUser, say, type Wording } from '../users/mail';
import { stillOpen } from './access';
import { changeAll } from './change';
import { rebook } from './interviews';
import { conclude } from './moves';
import { applications, events, interviews, privateNotes, tasks } from './tables';

/** Open applications stay and are told. With a note, those that `member` can see and that have no offer are rejected. */
export async function postingClosed(
  tx: Context,
  member: Member,
  postingId: string,
  rejectionNote?: string
): Promise<void> {
  const asked = new Set<string | null>();
  await changeAll(tx, member, and(eq(applications.postingId, postingId), stillOpen), async (change) => {
    const { status, recruiterId } = change.application;
    await change.record({ kind: 'posting_closed' });
    const isOwn = member.membership.isAdmin || recruiterId === member.id;
    if (rejectionNote && isOwn && status !== 'offer') return conclude(change, 'rejected', rejectionNote);
    await change.tell('candidate', 'posting_closed');
    await change.tell('recruiter', 'answer_needed', asked.has(recruiterId));
    asked.add(recruiterId);
  });
}

/** Gives one recruiter's open applications to another. Returns their ids. */
export function handOverApplications(tx: Context, actor: Actor, fromId: string, toId: string): Promise<string[]> {
  return changeAll(tx, actor, and(eq(applications.recruiterId, fromId), stillOpen), async (change, index) => {
    change.set({ recruiterId: toId });
    await dropNotices(tx, fromId, change.application.id);
    await change.record({ kind: 'contact_changed', newContactId: toId });
    await change.tell('candidate', 'contact_changed');
    await change.tell('recruiter', 'handed_over', index > 0);
    await rebook(change, fromId);
    return change.application.id;
  });
}

const companyLeft: Wording = [
  'The company no longer looks after applications here, so this one has been closed. This says nothing about you.',
  'Das Unternehmen betreut hier keine Bewerbungen mehr, deshalb wurde diese beendet. Das liegt nicht an dir.',
];

/** For a company whose only recruiter leaves. */
export async function rejectAllOf(tx: Context, member: Member): Promise<void> {
  await changeAll(
    tx,
    member,
    and(eq(applications.companyId, member.membership.companyId), stillOpen),
    async (change) => {
      const candidate = await findUser(tx, change.application.candidateId);
      await change.record({ kind: 'posting_closed' });
      await conclude(change, 'rejected', candidate && say(candidate, companyLeft));
    }
  );
}

/** A recruiter who has left no longer sees their closed applications; the admins still do. */
export async function releaseApplicationsOf({ db }: Context, recruiterId: string): Promise<void> {
  await db.update(applications).set({ recruiterId: null }).where(eq(applications.recruiterId, recruiterId));
}

/** Withdraws what is open, and leaves each company a nameless row with its status history. */
export async function eraseApplicant(tx: Context, candidate: Actor): Promise<void> {
  const { db } = tx;
  const ids = await changeAll(tx, candidate, eq(applications.candidateId, candidate.id), async (change) => {
    const { id, status, offer } = change.application;
    change.set({
      candidateId: null,
      candidateName: null,
      coverLetter: '',
      documentIds: [],
      offer: offer && { ...offer, note: null },
    });
    if (isOpen(status)) await conclude(change, 'withdrawn');
    return id;
  });
  await db.update(events).set({ note: null, taskTitle: null }).where(inArray(events.applicationId, ids));
  await db.update(interviews).set({ location: null }).where(inArray(interviews.applicationId, ids));
  await db.delete(tasks).where(inArray(tasks.applicationId, ids));
  await db.delete(privateNotes).where(inArray(privateNotes.applicationId, ids));
}
