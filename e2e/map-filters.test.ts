import type { Page } from '@playwright/test';
import { newCandidate, newRecruiter, publish } from '../server/src/testing/people';
import { desktop, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { locatedAt, markers, sheetReady } from './support/map';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const expectTotal = (page: Page, total: string) =>
  expect(page.getByRole('heading', { name: total, exact: true })).toBeVisible();

test('check 2, type and radius filter: of postings 10, 30 and 80 km away, 25 km leaves the first', async ({
  server,
  open,
}) => {
  const recruiter = await newRecruiter(server);
  const located = await locatedAt(server);
  const { latitude, longitude } = located.geolocation;
  for (const km of [10, 30, 80]) {
    const geo = { lat: latitude + km / 111.195, lng: longitude };
    const { postcode } = await server.guest.ok('getNearestPlace', { query: geo });
    await publish(recruiter, { title: `Lehre in ${km} Kilometern`, address: `Musterweg 1, ${postcode}`, geo });
  }
  const page = await open('/map', located);
  await sheetReady(page);
  await button(page, /^Filters/).click();
  await page.getByRole('radio', { name: '100 km' }).click();
  await button(page, 'Apply (3)').click();
  await expectTotal(page, '3 postings');

  await button(page, /^Filters/).click();
  await page.getByRole('radio', { name: '25 km' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Apprenticeship' }).click();
  await inspect(page, 'filters');
  await button(page, 'Apply (1)').click();
  await expectTotal(page, '1 posting');
  await expect(page.getByText(/^Lehre in/)).toHaveText(['Lehre in 10 Kilometern']);
  await expect(markers(page)).toHaveAccessibleName('Musterholz GmbH, 1 posting');

  await page.reload();
  await expect(button(page, 'Filters, 1 active')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Apprenticeship' })).toBeChecked();
});

test('text is found as typed, and an empty search offers the change that finds something', async ({ server, open }) => {
  const recruiter = await newRecruiter(server);
  await publish(recruiter, { title: 'Bäcker/in' });
  await publish(recruiter, { title: 'Softwareentwickler', type: 'skilled', address: 'Musterweg 1, 40213 Düsseldorf' });
  const page = await open('/map', { ...desktop, ...(await locatedAt(server)) });
  await page.getByLabel('Job or company').fill('entwickler');
  await expectTotal(page, '0 postings');
  await expect(button(page, '1 without the search text')).toBeVisible();
  await inspect(page, 'map-empty');
  await button(page, '1 within 50 km').click();
  await expect(page.getByText('Softwareentwickler')).toBeVisible();

  await page.getByLabel('Job or company').fill('baecker');
  await expect(page.getByText('Bäcker/in')).toBeVisible();
  await expectTotal(page, '1 posting');
});

test('"Use my profile" fills the filters, bad pay is named, and Reset clears them', async ({ server, open }) => {
  const recruiter = await newRecruiter(server);
  await publish(recruiter, { requiredQualification: 'Hauptschule', salaryMin: 1000 });
  await publish(recruiter, { requiredQualification: 'Abitur', salaryMin: 1200 });
  const page = await open('/map', { as: await newCandidate(server, { qualification: 'Realschule' }) });
  await expectTotal(page, '2 postings');
  await button(page, /^Filters/).click();
  await button(page, 'Use my profile').click();
  await expect(button(page, 'Apply (1)')).toBeVisible();

  const pay = page.getByLabel('Minimum pay');
  await pay.fill('1.100 €');
  await expect(button(page, 'Apply (0)')).toBeVisible();
  await pay.fill('viel');
  await button(page, /^Apply/).click();
  await expect(pay).toHaveAttribute('aria-invalid', 'true');
  await button(page, 'Reset').click();
  await expect(button(page, 'Apply (2)')).toBeVisible();
  await expect(pay).toHaveValue('');
});

test('a slow reply to an older search never replaces a newer one, and markers stay meanwhile', async ({
  server,
  open,
}) => {
  const recruiter = await newRecruiter(server);
  for (const type of ['apprenticeship', 'skilled', 'internship']) await publish(recruiter, { type });
  const page = await open('/map', { ...desktop, ...(await locatedAt(server)) });
  await expect(markers(page)).toHaveAccessibleName(/3 postings/);
  const held: (() => Promise<void>)[] = [];
  await page.route(/types=internship(&|$)/, (route) => void held.push(() => route.continue()));
  await page.getByRole('checkbox', { name: 'Internship' }).click();
  await expect.poll(() => held.length).toBe(2);
  await expect(markers(page)).toHaveAccessibleName(/3 postings/);

  await page.getByRole('checkbox', { name: 'Apprenticeship', exact: true }).click();
  await expectTotal(page, '2 postings');
  await Promise.all(held.map((release) => release()));
  await page.evaluate(() => fetch('/api/health'));
  await expectTotal(page, '2 postings');
  await expect(markers(page)).toHaveAccessibleName(/2 postings/);
});

test('offline, the last results stay readable, marked with their age', async ({ server, open }) => {
  await publish(await newRecruiter(server));
  const page = await open('/map', { ...desktop, ...(await locatedAt(server)) });
  await expectTotal(page, '1 posting');
  await expect(markers(page)).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Internship' }).click();
  await expect(page.getByText(/^Offline\. This is from \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText('Ausbildung Tischler/in')).toBeVisible();
  await expect(markers(page)).toBeVisible();
  await inspect(page, 'map-offline');

  await page.context().setOffline(false);
  await expectTotal(page, '0 postings');
});
