import type { Page } from '@playwright/test';
import type { Person } from '../../server/src/testing/people';

/** Stores a session as signing in does, for the next page that this tab opens. */
export async function signInAs(page: Page, { token, id, role }: Pick<Person, 'token' | 'id' | 'role'>): Promise<void> {
  await page.goto('/api/health');
  await page.evaluate((saved) => sessionStorage.setItem('session', saved), JSON.stringify({ token, userId: id, role }));
}
