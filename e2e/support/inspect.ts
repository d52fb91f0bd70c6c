import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** What the app's own texts never contain: a missing translation or value, an enum's name. */
const RAW_TEXT = /\[missing|%\{|\bundefined\b|\bNaN\b|\b[a-z]+_[a-z]+\b/;

/**
 * Checks what the page shows now, in both themes: axe finds nothing, and no raw key shows.
 * With SCREENSHOTS set to a folder, it also saves a picture of each theme there.
 */
export async function inspect(page: Page, name: string): Promise<void> {
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .map((animation) => Number.isFinite(animation.effect?.getComputedTiming().endTime) && animation.finished)
    )
  );
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    const folder = process.env.SCREENSHOTS;
    if (folder)
      await page.screenshot({ path: join(folder, `${name}-${page.viewportSize()?.width}-${colorScheme}.png`) });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const found = violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`
    );
    expect.soft(found, `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(RAW_TEXT);
}
