import { APP_NAME, appLinks, type Invitation, type Locale, type Received, type Reply } from '@nahstelle/contract';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { Actor, Member } from '../platform/caller';
import { DAY, HOUR, plus } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { ApiError, fieldText, found } from '../platform/errors';
import { digest, newId, newToken } from '../platform/ids';
import type { Job } from '../platform/jobs';
import { queueMail, type MailKind } from '../platform/outbox';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { findUser, say, type Reader } from '../users/mail';
import { users } from '../users/tables';
import { companyRefColumns, toCompanyRef } from './refs';
import { refuseIfSuspended } from './standing';
import { companies, invitations, recruiters } from './tables';
import { announceToTeam, joinCompany, lockTeam } from './team';

const LIFE_DAYS = 14;

export const invitationMail: MailKind = {
  name: 'invitation',
  async write({ db, settings }, id) {
    const token = newToken();
    const [invitation] = await db
      .update(invitations)
      .set({ tokenHash: digest(token) })
      .from(companies)
      .where(and(eq(invitations.id, id), eq(companies.id, invitations.companyId)))
      .returning({ to: invitations.email, locale: invitations.locale, company: companies.name });
    if (!invitation) return undefined;
    const { to, locale, company } = invitation;
    const reader: Reader = { locale, role: 'recruiter' };
    return {
      to,
      subject: say(reader, [`Invitation from ${company}`, `Einladung von ${company}`]),
      paragraphs: [
        say(reader, [
          `${company} invites you to look after its postings and applications on ${APP_NAME}.`,
          `${company} lädt Sie ein, auf ${APP_NAME} Stellen und Bewerbungen zu betreuen.`,
        ]),
        settings.publicUrl + appLinks.invitation(token),
        say(reader, [
          `The link works once, for ${LIFE_DAYS} days.`,
          `Der Link gilt einmal und ${LIFE_DAYS} Tage lang.`,
        ]),
      ],
    };
  },
};

/** Inviting an address again replaces its earlier link. */
export function invite(context: Context, admin: Member, email: string, locale: Locale): Promise<Invitation> {
  const { companyId } = admin.membership;
  return transact(context, async (tx) => {
    // An invitation mails a name of the sender's choice to any address.
    await refuseIfSuspended(tx, admin);
    if (tx.settings.isPublic && !(await findUser(tx, admin.id))?.emailConfirmed)
      throw new ApiError('email_unconfirmed');
    await spend(tx, rates.invitations, companyId);
    const [colleague] = await tx.db
      .select({ id: users.id })
      .from(users)
      .innerJoin(recruiters, eq(recruiters.userId, users.id))
      .where(and(eq(users.email, email), eq(recruiters.companyId, companyId)));
    if (colleague) throw new ApiError('already_member', fieldText('email', 'already_colleague'));
    const fresh = { id: newId(), locale, tokenHash: null, expiresAt: plus(tx.clock.now(), LIFE_DAYS * DAY) };
    await tx.db
      .insert(invitations)
      .values({ ...fresh, companyId, email })
      .onConflictDoUpdate({ target: [invitations.companyId, invitations.email], set: fresh });
    await queueMail(tx, invitationMail, fresh.id);
    await announceToTeam(tx, companyId);
    return { ...fresh, email };
  });
}

export function openInvitations({ db, clock }: Context, companyId: string): Promise<Invitation[]> {
  return db
    .select()
    .from(invitations)
    .where(and(eq(invitations.companyId, companyId), gt(invitations.expiresAt, clock.now())))
    .orderBy(invitations.expiresAt);
}

export async function revokeInvitation(context: Context, { membership }: Member, id: string): Promise<void> {
  const own = and(eq(invitations.id, id), eq(invitations.companyId, membership.companyId));
  found(await context.db.delete(invitations).where(own).returning());
  await announceToTeam(context, membership.companyId);
}

const isValid = ({ clock }: Context, token: string): SQL | undefined =>
  and(eq(invitations.tokenHash, digest(token)), gt(invitations.expiresAt, clock.now()));

export async function previewInvitation(context: Context, token: string): Promise<Reply<'previewInvitation'>> {
  const { company, email } = found(
    await context.db
      .select({ company: companyRefColumns, email: invitations.email })
      .from(invitations)
      .innerJoin(companies, eq(companies.id, invitations.companyId))
      .where(isValid(context, token)),
    'link_invalid'
  );
  return { company: toCompanyRef(company), email };
}

export function acceptInvitation(
  context: Context,
  { id: userId }: Actor,
  { token, jobTitle }: Received<'acceptInvitation', 'body'>
): Promise<void> {
  return transact(context, async (tx) => {
    const { id: companyId } = (await previewInvitation(tx, token)).company;
    await lockTeam(tx, companyId);
    const { email } = found(await tx.db.delete(invitations).where(isValid(tx, token)).returning(), 'link_invalid');
    await joinCompany(tx, { userId, companyId, isAdmin: false, jobTitle });
    // The token came to this address, which proves as much as a code would.
    await tx.db
      .update(users)
      .set({ emailConfirmed: true })
      .where(and(eq(users.id, userId), eq(users.email, email)));
  });
}

export const expireInvitations: Job = {
  name: 'expire invitations',
  every: HOUR,
  run: ({ db, clock }) => db.delete(invitations).where(lte(invitations.expiresAt, clock.now())),
};
