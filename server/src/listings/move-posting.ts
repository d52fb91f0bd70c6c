import type { Received } from '@nahstelle/contract';
import { postingClosed } from '../applications/upheavals';
import type { Member } from '../platform/caller';
import { transact, type Context } from '../platform/context';
import { setPostingStatus } from '../postings/postings';

/** Publishes, pauses or closes a posting. Closing tells its applicants, in the same transaction. */
export function movePosting(
  context: Context,
  member: Member,
  id: string,
  move: Received<'movePosting', 'body'>
): Promise<void> {
  return transact(context, async (tx) => {
    await setPostingStatus(tx, member, id, move.status);
    if (move.status === 'closed') await postingClosed(tx, member, id, move.rejectionNote);
  });
}
