// The screens below the open one stay in the page, hidden, so everything here looks only at what shows.
import type { FileChooser, Locator, Page } from '@playwright/test';
import { PASSWORD } from '../../server/src/testing/people';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: string) => scope.getByRole('textbox', { name, exact: true });
export const shown = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** Like `shown`, for part of a text. */
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });
export const part = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
export const dialog = (page: Page) => page.getByRole('dialog');

export const press = (scope: Scope, name: string | RegExp) => button(scope, name).click();
export const openTab = (page: Page, name: string) => page.getByRole('navigation').getByRole('tab', { name }).click();

export async function fillIn(scope: Scope, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await field(scope, name).fill(value);
}

/** Fills in the open dialog, sends it, and waits until it has closed. */
export async function sendDialog(page: Page, action: string, values: Record<string, string> = {}): Promise<void> {
  await fillIn(dialog(page), values);
  await button(dialog(page), action).click();
  await dialog(page).waitFor({ state: 'detached' });
}

export async function pickFile(page: Page, name: string, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).click()]);
  await chooser.setFiles(file);
}

export async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await fillIn(page, { 'E-mail': email, Password: password });
  await field(page, 'Password').press('Enter');
}
