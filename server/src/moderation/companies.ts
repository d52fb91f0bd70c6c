import { and, eq, isNull, sql } from 'drizzle-orm';
import { dropInterviewsOf } from '../applications/upheavals';
import { companies, recruiters, type CompanyRow } from '../companies/tables';
import { adminIdsOf } from '../companies/team';
import { transact, type Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { queueMail, type MailKind } from '../platform/outbox';
import { postings } from '../postings/tables';
import { expireWhere } from '../talent/inquiries';
import { inquiries } from '../talent/tables';
import { findUser, mailTo, say } from '../users/mail';
import { users } from '../users/tables';

export interface CompanyEntry {
  id: string;
  name: string;
  state: 'waiting' | 'approved' | 'suspended';
  website: string | null;
  admins: string | null;
}

export async function listCompanies({ db }: Context, onlyWaiting: boolean): Promise<CompanyEntry[]> {
  const admin = sql`${users.email} || case when ${users.emailConfirmed} then '' else ' (unconfirmed)' end`;
  const rows = await db
    .select({ company: companies, admins: sql<string | null>`string_agg(${admin}, ', ')` })
    .from(companies)
    .leftJoin(recruiters, and(eq(recruiters.companyId, companies.id), recruiters.isAdmin))
    .leftJoin(users, eq(users.id, recruiters.userId))
    .where(onlyWaiting ? and(isNull(companies.approvedAt), isNull(companies.suspendedAt)) : undefined)
    .groupBy(companies.id)
    .orderBy(companies.createdAt);
  return rows.map(({ company: { id, name, website, approvedAt, suspendedAt }, admins }) => {
    return { id, name, state: suspendedAt ? 'suspended' : approvedAt ? 'approved' : 'waiting', website, admins };
  });
}

export const approvedMail: MailKind = {
  name: 'company approved',
  async write(context, userId) {
    const user = await findUser(context, userId);
    if (!user) return undefined;
    return mailTo(user, say(user, ['Your company is approved', 'Ihr Unternehmen ist freigeschaltet']), [
      say(user, [
        'You can now publish postings and use Talent Search.',
        'Sie können jetzt Stellen veröffentlichen und die Talentsuche nutzen.',
      ]),
      context.settings.publicUrl,
    ]);
  },
};

async function setStanding(tx: Context, id: string, standing: Partial<CompanyRow>): Promise<string> {
  const [company] = await tx.db.update(companies).set(standing).where(eq(companies.id, id)).returning();
  if (!company) throw new OperatorError(`There is no company with the id ${id}. "companies list" shows the ids.`);
  return company.name;
}

/** Also lifts a suspension. Returns the company's name. */
export function approveCompany(context: Context, id: string): Promise<string> {
  return transact(context, async (tx) => {
    const name = await setStanding(tx, id, { approvedAt: tx.clock.now(), suspendedAt: null });
    for (const adminId of await adminIdsOf(tx, id)) await queueMail(tx, approvedMail, adminId);
    return name;
  });
}

/** Pauses its postings and ends its pending inquiries and interviews; it can reach no candidate. Returns its name. */
export function suspendCompany(context: Context, id: string): Promise<string> {
  return transact(context, async (tx) => {
    const name = await setStanding(tx, id, { suspendedAt: tx.clock.now() });
    await tx.db
      .update(postings)
      .set({ status: 'paused' })
      .where(and(eq(postings.companyId, id), eq(postings.status, 'published')));
    await expireWhere(tx, eq(inquiries.companyId, id));
    await dropInterviewsOf(tx, id);
    return name;
  });
}
