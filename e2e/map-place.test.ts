import type { Page } from '@playwright/test';
import { newCandidate, newRecruiter, publish } from '../server/src/testing/people';
import { desktop, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { drag, locatedAt, markers, restingBox } from './support/map';

const place = (page: Page) => page.getByRole('button', { name: /^Change place/ });

async function typePlace(page: Page, typed: string) {
  await page.getByLabel('Postcode or town').fill(typed);
  await page.getByLabel('Postcode or town').press('Enter');
}

test('check 1, fresh account: with location denied the map asks for a postcode, and centres on 50667', async ({
  server,
  open,
}) => {
  await publish(await newRecruiter(server));
  const page = await open('/map', { as: await newCandidate(server, { postcode: null }) });
  await expect(page.getByText('Location is off. Enter your postcode')).toBeVisible();
  await inspect(page, 'map-prompt');

  await typePlace(page, '50667');
  await expect(place(page)).toHaveText(/50667 Köln/);
  // The posting has no pin, so its marker stands at the postcode's centre.
  await expect(async () => {
    const marker = await restingBox(markers(page, 'Musterholz'));
    const circle = await restingBox(page.locator('.search-radius'));
    expect(marker.x + marker.width / 2).toBeCloseTo(390 / 2, -1);
    expect(marker.y + marker.height / 2).toBeCloseTo(circle.y + circle.height / 2, -1);
    expect(circle.width).toBeGreaterThan(280);
  }).toPass();
});

test('postcodes and towns are read as typed, and an unknown one moves nothing', async ({ open }) => {
  const page = await open('/map');
  await typePlace(page, '01097');
  await expect(place(page)).toHaveText(/Dresden/);

  await place(page).click();
  await typePlace(page, '1097');
  await expect(page.getByText('A postcode has five digits')).toBeVisible();
  await typePlace(page, '00000');
  await expect(page.getByRole('dialog')).toContainText(/unknown|not known/);
  await typePlace(page, 'Neustadt');
  await expect(page.getByText('Several towns have this name')).toBeVisible();
  await expect(page.getByRole('button', { name: /Neustadt/ }).nth(3)).toBeAttached();
  await page.keyboard.press('Escape');
  await expect(place(page)).toHaveText(/Dresden/);

  for (const [typed, shown] of [
    [' 50667 ', '50667 Köln'],
    ['koeln', 'Köln'],
    ['D-50667', '50667 Köln'],
    ['KOLN', 'Köln'],
    ['50667 Köln', '50667 Köln'],
    ['Bad Honnef', 'Bad Honnef'],
    ['Berlin', 'Berlin'],
  ]) {
    await place(page).click();
    await typePlace(page, typed);
    await expect(place(page)).toHaveAccessibleName(`Change place: ${shown}`);
  }
});

test("the device's position leaves it rounded, and one abroad gives way to the profile or the prompt", async ({
  server,
  open,
}) => {
  const at = (latitude: number, longitude: number) => ({
    permissions: ['geolocation'],
    geolocation: { latitude, longitude },
  });
  const page = await open('/map', at(50.7358765, 7.1006543));
  await expect(place(page)).toHaveText(/Bonn/);
  const asked = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join()
  );
  expect(asked).toContain('lat=50.736&lng=7.101');
  expect(asked).not.toContain('50.7358');

  const paris = at(48.86, 2.35);
  await expect((await open('/map', paris)).getByText('You seem to be outside Germany')).toBeVisible();
  const prague = at(50.08, 14.42);
  await expect((await open('/map', prague)).getByText('You seem to be outside Germany')).toBeVisible();
  await expect(place(await open('/map', { ...prague, as: await newCandidate(server) }))).toHaveText(/50667/);
});

test('after a pan, "Search this area" searches there, and "Back to my location" returns', async ({ server, open }) => {
  await publish(await newRecruiter(server));
  const page = await open('/map', { ...desktop, ...(await locatedAt(server)) });
  await restingBox(markers(page, 'Musterholz'));
  await drag(page, [1150, 400], [500, 400]);
  await page.getByRole('button', { name: 'Search this area' }).click();
  await expect(page.getByRole('heading', { name: '0 postings' })).toBeVisible();
  await expect(place(page)).not.toHaveText(/Köln/);

  await page.getByRole('button', { name: 'Back to my location' }).click();
  await expect(page.getByRole('heading', { name: '1 posting' })).toBeVisible();
  await expect(markers(page, 'Musterholz')).toBeInViewport();
});
