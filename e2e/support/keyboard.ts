import { expect, type Locator } from '@playwright/test';

/** Presses Tab until `target` has the focus, at most this often. */
export async function tabTo(target: Locator, presses: number): Promise<void> {
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  while (presses-- && !(await hasFocus())) await target.page().keyboard.press('Tab');
  await expect(target).toBeFocused();
}
