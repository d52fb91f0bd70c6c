import { expect, german, test } from './support/fixtures';
import { overflowingTexts, smallTargets } from './support/layout';
import { loaded, sampleTours } from './support/tour';

test.use({ mode: 'demo' });

test('every screen of the sample accounts recovers from a failure, suits a thumb, and holds at 200% text', async ({
  server,
  open,
}) => {
  test.slow();
  for (const { person, paths } of await sampleTours(server.url)) {
    const page = await open('/', { ...german, viewport: { width: 360, height: 740 } });
    await expect(page.getByText(/erfunden/)).toBeVisible();
    await page.getByRole('button', { name: new RegExp(person.displayName.split(' ')[0]) }).click();
    await expect(page.getByRole('tab', { name: /^Bewerbungen/ })).toBeVisible();
    await page.addInitScript(() => sessionStorage.removeItem('cache'));

    for (const [name, path] of Object.entries(paths)) {
      const screen = `${person.role}'s ${name}`;
      await page.route(/\/api\/(?!account)/, (route) => route.fulfill({ status: 500 }));
      await page.goto(path);
      const retry = page.getByRole('button', { name: 'Noch einmal versuchen' });
      await expect.soft(retry.first(), screen).toBeVisible();
      await page.unrouteAll();
      await expect(async () => {
        await retry.evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
        await expect(retry).toHaveCount(0, { timeout: 1000 });
      }).toPass();
      await loaded(page);

      expect.soft(await smallTargets(page), screen).toEqual([]);
      await page.addStyleTag({ content: 'html { font-size: 200% }' });
      expect.soft(await overflowingTexts(page), screen).toEqual([]);
    }
  }
});
