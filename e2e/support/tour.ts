import { expect, type Page } from '@playwright/test';
import { SAMPLE_PASSWORD, sampleCandidate, sampleRecruiter } from '../../server/src/sample/accounts';
import { Client } from '../../server/src/testing/client';

/** For each sample account of a demo, the path of every screen that it has, by name. */
export async function sampleTours(url: string) {
  const signIn = async ({ email }: { email: string }) => {
    const { token, user } = await new Client(url).ok('signIn', { body: { email, password: SAMPLE_PASSWORD } });
    return Object.assign(new Client(url, token), user);
  };
  const [her, him] = [await signIn(sampleCandidate), await signIn(sampleRecruiter)];
  const [{ id, postingId, companyId }] = await her.all('listApplications');
  const [chat] = await her.all('listConversations');
  const shared = {
    home: '/',
    applications: '/applications',
    application: `/applications/${id}`,
    posting: `/postings/${postingId}`,
    chats: '/chats',
    chat: `/chats/${chat.id}`,
    inquiries: '/inquiries',
  };
  const [other] = (await her.ok('searchPostings', { query: { postcode: '10115' } })).items;
  const hers = {
    map: '/map',
    company: `/companies/${companyId}`,
    apply: `/postings/${other.id}/apply`,
    saved: '/saved',
    profile: '/profile',
  };
  const his = {
    team: '/company',
    postings: '/company/postings',
    editor: `/postings/${postingId}/edit`,
    talent: '/talent',
  };
  return [
    { person: her, paths: { ...shared, ...hers } as Record<string, string> },
    { person: him, paths: { ...shared, ...his } as Record<string, string> },
  ];
}

export async function loaded(page: Page): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('progressbar', { name: /^(Loading|Wird geladen)$/ })).toHaveCount(0, { timeout: 30_000 });
}
