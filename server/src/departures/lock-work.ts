import { eq, type SQL } from 'drizzle-orm';
import { applications } from '../applications/tables';
import { includes } from '../chat/conversations';
import { conversations } from '../chat/tables';
import type { Actor } from '../platform/caller';
import type { Context } from '../platform/context';
import { postings } from '../postings/tables';

/**
 * Every transaction locks in one order: company, postings, applications, chats, and last the people whom its new rows
 * point at. So a departure locks someone's work before their own row, or it would deadlock with that work.
 */
export async function lockWorkOf({ db }: Context, person: Pick<Actor, 'id' | 'role'>): Promise<void> {
  const lock = (table: typeof postings | typeof applications | typeof conversations, theirs: SQL): Promise<unknown> =>
    db.select({ id: table.id }).from(table).where(theirs).orderBy(table.id).for('no key update');
  await lock(postings, eq(postings.contactRecruiterId, person.id));
  await lock(applications, eq(applications[`${person.role}Id`], person.id));
  await lock(conversations, includes(person));
}
