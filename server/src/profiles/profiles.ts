import { completeness, limits, type Profile, type Received } from '@nahstelle/contract';
import { eq } from 'drizzle-orm';
import { hasResume } from '../documents/documents';
import { findPostcode, requirePostcode } from '../places';
import { dateOf } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { found, invalid } from '../platform/errors';
import { profiles, type ProfileRow } from './tables';

export async function profileOf({ db }: Context, userId: string): Promise<ProfileRow> {
  return found(await db.select().from(profiles).where(eq(profiles.userId, userId)));
}

export const fullName = ({ firstName, lastName }: Pick<ProfileRow, 'firstName' | 'lastName'>): string =>
  `${firstName} ${lastName}`.trim();

export async function readProfile(context: Context, userId: string): Promise<Profile> {
  const profile = await profileOf(context, userId);
  const geo = findPostcode(profile.postcode ?? '')?.geo ?? null;
  return { ...profile, geo, completeness: completeness(profile, await hasResume(context, userId)) };
}

export async function changeProfile(
  context: Context,
  userId: string,
  change: Received<'changeProfile', 'body'>
): Promise<void> {
  if (change.postcode) requirePostcode(change.postcode);
  const thisYear = Number(dateOf(context.clock.now()).slice(0, 4));
  if ((change.birthYear ?? 0) > thisYear) throw invalid('birthYear', 'in_the_future');
  if (!Object.keys(change).length) return;
  await transact(context, async (tx) => {
    const saved = found(await tx.db.update(profiles).set(change).where(eq(profiles.userId, userId)).returning());
    if (!saved.openToOpportunities || thisYear - (saved.birthYear ?? 0) >= limits.talentMinAge) return;
    if (change.openToOpportunities) throw invalid('openToOpportunities', 'too_young');
    // Refusing a true birth year would leave a child in Talent Search.
    await tx.db.update(profiles).set({ openToOpportunities: false }).where(eq(profiles.userId, userId));
  });
}
