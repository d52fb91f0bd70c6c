import { eq } from 'drizzle-orm';
import { endSessionsOf } from '../accounts/sessions';
import { eraseApplicant, eraseNotesBy } from '../applications/upheavals';
import { keptOnlyFor } from '../chat/attachments';
import { leaveChats } from '../chat/conversations';
import { invitations } from '../companies/tables';
import { lockTeam } from '../companies/team';
import { eraseDocuments } from '../documents/documents';
import { documents } from '../documents/tables';
import type { Actor } from '../platform/caller';
import { afterCommit, transact, type Context } from '../platform/context';
import { eraseMailOf } from '../platform/mail';
import { expireWhere } from '../talent/inquiries';
import { inquiries } from '../talent/tables';
import { lockUser } from '../users/lock';
import { users } from '../users/tables';
import { removeMember } from './leave-company';
import { lockWorkOf } from './lock-work';

/** Deletes an account at once. Profile, chats, messages, inquiries, notices and reports go with the user's row. */
export function deleteAccount(context: Context, actor: Actor): Promise<void> {
  const { id, role, membership } = actor;
  return transact(context, async (tx) => {
    if (membership) await lockTeam(tx, membership.companyId);
    await lockWorkOf(tx, actor);
    const user = await lockUser(tx, id, 'update');
    // First, so that the note with which an only recruiter's leaving rejects applications stays.
    if (role === 'recruiter') await eraseNotesBy(tx, id);
    if (membership) await removeMember(tx, { ...actor, membership }, id);
    if (role === 'candidate') {
      await eraseApplicant(tx, actor);
      await expireWhere(tx, eq(inquiries.candidateId, id));
      await leaveChats(tx, actor);
      await eraseDocuments(tx, keptOnlyFor(tx, id));
    }
    await eraseDocuments(tx, eq(documents.ownerId, id));
    await endSessionsOf(tx, id);
    await tx.db.delete(invitations).where(eq(invitations.email, user.email));
    await tx.db.delete(users).where(eq(users.id, id));
    await afterCommit(tx, ({ settings }) => eraseMailOf(settings, user));
  });
}
