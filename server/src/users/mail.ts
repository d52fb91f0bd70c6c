import { APP_NAME, type Locale, type Role } from '@nahstelle/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Mail } from '../platform/mail';
import { users, type UserRow } from './tables';

export interface Reader {
  locale: Locale;
  role: Role;
}

/** German says "du" to candidates and "Sie" to recruiters. The formal text is left out where it is the same. */
export type Wording = readonly [en: string, du: string, sie?: string];

export function say({ locale, role }: Reader, [en, du, sie = du]: Wording): string {
  if (locale === 'en') return en;
  return role === 'candidate' ? du : sie;
}

export async function findUser({ db }: Context, id: string | null): Promise<UserRow | undefined> {
  return id ? (await db.select().from(users).where(eq(users.id, id)))[0] : undefined;
}

/** Nobody is greeted by name before the address is confirmed: anyone could have typed both. */
export function mailTo(user: UserRow, subject: string, paragraphs: string[]): Mail {
  const name = user.emailConfirmed ? ` ${user.displayName}` : '';
  const greeting = say(user, [`Hello${name},`, `Hallo${name},`, `Guten Tag${name},`]);
  return { to: user.email, subject, paragraphs: [greeting, ...paragraphs, APP_NAME] };
}
