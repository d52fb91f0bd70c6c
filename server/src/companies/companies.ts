import { randomBytes } from 'node:crypto';
import type { Received } from '@nahstelle/contract';
import { eq } from 'drizzle-orm';
import type { Actor, Member } from '../platform/caller';
import { transact, type Context } from '../platform/context';
import { ApiError, found } from '../platform/errors';
import { discardFiles, readStoredFile, storeFile } from '../platform/files';
import type { Download } from '../platform/handlers';
import { newId } from '../platform/ids';
import { squareLogo } from '../platform/images';
import { queueMail, type MailKind } from '../platform/outbox';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { companies } from './tables';
import { announceToTeam, joinCompany } from './team';

export const approvalRequestMail: MailKind = {
  name: 'approval request',
  async write({ db, settings }, id) {
    const [company] = await db.select().from(companies).where(eq(companies.id, id));
    if (!company || company.approvedAt) return undefined;
    return {
      to: settings.operatorEmail,
      subject: `A company waits for approval: ${company.name}`,
      paragraphs: [
        `${company.name} has signed up at ${settings.publicUrl}.`,
        'To see who is behind it: nahstelle companies list --waiting',
        `To approve it: nahstelle companies approve ${id}`,
      ],
    };
  },
};

/** Returns the company's id. */
export function createCompany(
  context: Context,
  founder: Actor,
  { jobTitle, ...fields }: Received<'createCompany', 'body'>
): Promise<string> {
  return transact(context, async (tx) => {
    await spend(tx, rates.companies, founder.id);
    const id = newId();
    const talentKey = randomBytes(16).toString('hex');
    await tx.db.insert(companies).values({ ...fields, id, talentKey, createdAt: tx.clock.now() });
    await joinCompany(tx, { userId: founder.id, companyId: id, isAdmin: true, jobTitle });
    if (tx.settings.isPublic) await queueMail(tx, approvalRequestMail, id);
    return id;
  });
}

function requireOwn({ membership }: Member, companyId: string): void {
  if (membership.companyId !== companyId) throw new ApiError('not_found');
}

export async function changeCompany(
  context: Context,
  admin: Member,
  id: string,
  change: Received<'changeCompany', 'body'>
): Promise<void> {
  requireOwn(admin, id);
  if (Object.keys(change).length) await context.db.update(companies).set(change).where(eq(companies.id, id));
  await announceToTeam(context, id);
}

/** Each logo gets a new id, so its address can be cached for ever. */
export async function replaceLogo(context: Context, admin: Member, id: string, image: Buffer): Promise<void> {
  requireOwn(admin, id);
  await spend(context, rates.uploads, admin.id);
  await storeFile(context, await squareLogo(image), async (tx, logoId) => {
    const old = found(await tx.db.select().from(companies).where(eq(companies.id, id)).for('update'));
    await tx.db.update(companies).set({ logoId }).where(eq(companies.id, id));
    await discardFiles(tx, old.logoId ? [old.logoId] : []);
    await announceToTeam(tx, id);
  });
}

export async function readLogo(context: Context, logoId: string): Promise<Download> {
  // Logos and private documents share the file store.
  found(await context.db.select({ id: companies.id }).from(companies).where(eq(companies.logoId, logoId)));
  return { body: await readStoredFile(context, logoId), mime: 'image/png' };
}
