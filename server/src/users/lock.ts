import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { users, type UserRow } from './tables';

/** Makes one user's transactions take turns. `update` also holds off any new row that points at the user. */
export async function lockUser(
  tx: Context,
  id: string,
  strength: 'update' | 'no key update' = 'no key update'
): Promise<UserRow> {
  return found(await tx.db.select().from(users).where(eq(users.id, id)).for(strength), 'unauthenticated');
}
