import { eq } from 'drizzle-orm';
import { handOverApplications, rejectAllOf, releaseApplicationsOf } from '../applications/upheavals';
import { handOverChats, leaveChats } from '../chat/conversations';
import { invitations, recruiters } from '../companies/tables';
import { announceToTeam, lockTeam, memberToChange, type RecruiterRow } from '../companies/team';
import { dropNotices } from '../notices/notices';
import type { Member } from '../platform/caller';
import { transact, type Context } from '../platform/context';
import { ApiError, invalid } from '../platform/errors';
import { postings } from '../postings/tables';
import { releaseInquiriesOf } from '../talent/inquiries';
import { lockWorkOf } from './lock-work';

function chooseSuccessor(team: RecruiterRow[], leaverId: string, wishedId?: string): string {
  const others = team.filter(({ userId }) => userId !== leaverId);
  const successor = others.find(({ userId, isAdmin }) => (wishedId ? userId === wishedId : isAdmin));
  if (!successor) throw invalid('successorId', 'not_a_colleague');
  return successor.userId;
}

/** Postings first: an application that is just arriving holds its posting, and is then among those handed over. */
async function moveWork(tx: Context, actor: Member, fromId: string, toId: string): Promise<void> {
  await tx.db.update(postings).set({ contactRecruiterId: toId }).where(eq(postings.contactRecruiterId, fromId));
  await handOverChats(tx, await handOverApplications(tx, actor, fromId, toId), fromId, toId);
}

async function windUp(tx: Context, member: Member): Promise<void> {
  const { companyId } = member.membership;
  await tx.db
    .update(postings)
    .set({ status: 'closed', contactRecruiterId: null })
    .where(eq(postings.companyId, companyId));
  await tx.db.delete(invitations).where(eq(invitations.companyId, companyId));
  await rejectAllOf(tx, member);
}

export function handOver(context: Context, admin: Member, fromId: string, toId: string): Promise<void> {
  const { companyId } = admin.membership;
  return transact(context, async (tx) => {
    const team = await lockTeam(tx, companyId);
    memberToChange(team, admin, fromId);
    await moveWork(tx, admin, fromId, chooseSuccessor(team, fromId, toId));
    await announceToTeam(tx, companyId);
  });
}

/** Takes a recruiter out of the company, and leaves no posting or application stranded. */
export function removeMember(context: Context, actor: Member, userId: string, successorId?: string): Promise<void> {
  const { companyId } = actor.membership;
  return transact(context, async (tx) => {
    const team = await lockTeam(tx, companyId);
    const leaver = memberToChange(team, actor, userId);
    await lockWorkOf(tx, { id: userId, role: 'recruiter' });
    // From here on, nothing new can name them as its contact.
    await tx.db.select().from(recruiters).where(eq(recruiters.userId, userId)).for('update');

    if (team.length === 1) await windUp(tx, actor);
    else if (!team.some((row) => row.isAdmin && row !== leaver)) throw new ApiError('last_admin');
    else await moveWork(tx, actor, userId, chooseSuccessor(team, userId, successorId));

    await releaseApplicationsOf(tx, userId);
    await releaseInquiriesOf(tx, userId);
    await leaveChats(tx, { id: userId, role: 'recruiter' });
    await dropNotices(tx, userId);
    await announceToTeam(tx, companyId);
    await tx.db.delete(recruiters).where(eq(recruiters.userId, userId));
  });
}
