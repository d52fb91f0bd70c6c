import type { Locator, Page } from '@playwright/test';
import { DAY, MINUTE, dateOf, hourOn, plus } from '../../server/src/platform/clock';
import type { Client } from '../../server/src/testing/client';
import { advance } from '../../server/src/testing/people';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const press = (scope: Page | Locator, name: string | RegExp) => button(scope, name).click();
export const dialog = (page: Page) => page.getByRole('dialog');
export const openTab = (page: Page, name: string) => page.getByRole('navigation').getByRole('tab', { name }).click();

/** Covered screens stay in the page, so these two leave them out. */
export const part = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

export const dayIn = (days: number) => dateOf(plus(new Date().toISOString(), days * DAY));

/** Takes a submitted application to an invitation with one slot, three days from now. */
export async function invite(recruiter: Client, id: string) {
  const start = hourOn(dayIn(3), 10);
  const interview = { mode: 'onsite', slots: [{ start, end: plus(start, 45 * MINUTE) }] };
  await advance(recruiter, id, 'in_review');
  return recruiter.ok('moveApplication', { id, body: { status: 'interview', interview } });
}
