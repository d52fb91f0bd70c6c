import type { Received } from '@nahstelle/contract';
import { and, desc, eq } from 'drizzle-orm';
import { chatOf } from '../chat/messages';
import { messages } from '../chat/tables';
import { companies } from '../companies/tables';
import type { Actor } from '../platform/caller';
import { transact, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { newId } from '../platform/ids';
import { queueMail, type MailKind } from '../platform/outbox';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { wasPublished } from '../postings/postings';
import { postings } from '../postings/tables';
import { users } from '../users/tables';
import { reports } from './tables';

export const reportMail: MailKind = {
  name: 'report',
  write: async ({ settings }, id) => ({
    to: settings.operatorEmail,
    subject: 'A candidate has reported a chat or a posting',
    paragraphs: [`There is a new report at ${settings.publicUrl}.`, `To read it: nahstelle reports ${id}`],
  }),
};

/** Returns the report's id. */
export function fileReport(context: Context, reporter: Actor, input: Received<'report', 'body'>): Promise<string> {
  const { conversationId, postingId = '' } = input;
  return transact(context, async (tx) => {
    const { companyId } = conversationId
      ? await chatOf(tx, reporter, conversationId)
      : found(
          await tx.db
            .select()
            .from(postings)
            .where(and(eq(postings.id, postingId), wasPublished))
        );
    await spend(tx, rates.reports, reporter.id);
    const id = newId();
    await tx.db.insert(reports).values({ ...input, id, reporterId: reporter.id, companyId, createdAt: tx.clock.now() });
    await queueMail(tx, reportMail, id);
    return id;
  });
}

export type Report = typeof reports.$inferSelect & { company: string; reporter: string };

/** Newest first: all of them, or the one with this id. */
export async function findReports({ db }: Context, id?: string): Promise<Report[]> {
  const rows = await db
    .select({ report: reports, company: companies.name, reporter: users.email })
    .from(reports)
    .innerJoin(companies, eq(companies.id, reports.companyId))
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(id ? eq(reports.id, id) : undefined)
    .orderBy(desc(reports.createdAt));
  return rows.map(({ report, ...names }) => ({ ...report, ...names }));
}

/** The chat that a report is about, oldest first. */
export function reportedMessages(
  { db }: Context,
  { conversationId }: Report
): Promise<{ sentAt: string; from: string; text: string }[]> {
  return db
    .select({ sentAt: messages.sentAt, from: users.email, text: messages.text })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(eq(messages.conversationId, conversationId ?? ''))
    .orderBy(messages.position);
}
