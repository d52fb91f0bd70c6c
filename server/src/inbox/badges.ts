import type { Badges } from '@nahstelle/contract';
import { and, countDistinct, eq, sql } from 'drizzle-orm';
import { includes, unreadCount } from '../chat/conversations';
import { conversations } from '../chat/tables';
import { unreadOf } from '../notices/notices';
import { notices } from '../notices/tables';
import type { Actor } from '../platform/caller';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { isPending } from '../talent/inquiries';
import { inquiries } from '../talent/tables';

export async function countBadges({ db }: Context, actor: Actor): Promise<Badges> {
  // Chat by chat: given a join, the planner may start from everyone's unread messages.
  const unreadMessages = sql`(select coalesce(sum(${unreadCount(actor.role)}), 0) from ${conversations} where ${includes(actor)})`;
  const pendingInquiries = db.$count(inquiries, and(eq(inquiries.candidateId, actor.id), isPending));
  return found(
    await db
      .select({
        applications: countDistinct(notices.applicationId),
        messages: sql`${unreadMessages}`.mapWith(Number),
        inquiries: actor.role === 'candidate' ? pendingInquiries : countDistinct(notices.inquiryId),
      })
      .from(notices)
      .where(unreadOf(actor.id))
  );
}
