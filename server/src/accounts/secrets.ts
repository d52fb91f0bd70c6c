import { randomInt } from 'node:crypto';
import { APP_NAME, appLinks } from '@nahstelle/contract';
import { and, eq, gt } from 'drizzle-orm';
import { DAY, MINUTE, plus } from '../platform/clock';
import type { Context } from '../platform/context';
import { digest, newToken } from '../platform/ids';
import type { MailKind } from '../platform/outbox';
import { findUser, mailTo, say } from '../users/mail';
import { mailedSecrets } from './tables';

const LIFE = { link: 10 * MINUTE, code: DAY };
type Purpose = keyof typeof LIFE;

/** Six digits are not unique, so a code is only ever hashed together with its user. */
export const codeSecret = (userId: string, code: string): string => `${userId} ${code}`;

async function remember({ db, clock }: Context, userId: string, purpose: Purpose, secret: string): Promise<void> {
  const latest = { hash: digest(secret), expiresAt: plus(clock.now(), LIFE[purpose]) };
  await db
    .insert(mailedSecrets)
    .values({ userId, purpose, ...latest })
    .onConflictDoUpdate({ target: [mailedSecrets.userId, mailedSecrets.purpose], set: latest });
}

/** Uses a secret up, and says whose it was. */
export async function redeem({ db, clock }: Context, purpose: Purpose, secret: string): Promise<string | undefined> {
  const { hash, expiresAt } = mailedSecrets;
  const [row] = await db
    .delete(mailedSecrets)
    .where(and(eq(hash, digest(secret)), eq(mailedSecrets.purpose, purpose), gt(expiresAt, clock.now())))
    .returning();
  return row?.userId;
}

export const codeMail: MailKind = {
  name: 'confirmation code',
  async write(context, userId) {
    const user = await findUser(context, userId);
    if (!user || user.emailConfirmed) return undefined;
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await remember(context, user.id, 'code', codeSecret(user.id, code));
    return mailTo(user, say(user, ['Your confirmation code', 'Dein Bestätigungscode', 'Ihr Bestätigungscode']), [
      say(user, [
        'Enter this code in the app to confirm your address:',
        'gib diesen Code in der App ein, um deine Adresse zu bestätigen:',
        'geben Sie diesen Code in der App ein, um Ihre Adresse zu bestätigen:',
      ]),
      code,
      say(user, [
        'It is valid for 24 hours. If you did not sign up, ignore this mail.',
        'Er gilt 24 Stunden. Wenn du dich nicht registriert hast, ignoriere diese Mail.',
        'Er gilt 24 Stunden. Wenn Sie sich nicht registriert haben, ignorieren Sie diese Mail.',
      ]),
    ]);
  },
};

export const linkMail: MailKind = {
  name: 'sign-in link',
  async write(context, userId) {
    const user = await findUser(context, userId);
    if (!user) return undefined;
    const token = newToken();
    await remember(context, user.id, 'link', token);
    return mailTo(user, say(user, [`Sign in to ${APP_NAME}`, `Bei ${APP_NAME} anmelden`]), [
      say(user, [
        'This link signs you in. You can then set a new password.',
        'dieser Link meldet dich an. Danach kannst du ein neues Passwort festlegen.',
        'dieser Link meldet Sie an. Danach können Sie ein neues Passwort festlegen.',
      ]),
      context.settings.publicUrl + appLinks.signIn(token),
      say(user, [
        'It works once, for 10 minutes. If you did not ask for it, ignore this mail.',
        'Er gilt einmal und 10 Minuten lang. Wenn du ihn nicht angefordert hast, ignoriere diese Mail.',
        'Er gilt einmal und 10 Minuten lang. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese Mail.',
      ]),
    ]);
  },
};
