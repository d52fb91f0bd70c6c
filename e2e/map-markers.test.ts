import { applyTo, newCandidate, newRecruiter, publish } from '../server/src/testing/people';
import { desktop, expect, german, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { tabTo } from './support/keyboard';
import { drag, locatedAt, markers, restingBox, sheetReady } from './support/map';

test('firms at one address: a cluster zooms to fit, and the one that cannot split lists its companies', async ({
  server,
  open,
}) => {
  const names = ['<b>Müller & Söhne</b>', 'Beispielbau KG', 'Probedruck GmbH'];
  for (const name of names) await publish(await newRecruiter(server, { name }), { title: `Lehre bei ${name}` });
  await publish(await newRecruiter(server), { address: 'Musterweg 1, 50672 Köln' });
  const page = await open('/map', await locatedAt(server));
  await sheetReady(page);
  const card = page.getByRole('button', { name: /^Lehre bei/ }).first();
  const unlit = await card.evaluate((element) => getComputedStyle(element).borderColor);
  await markers(page, 'Several companies, 4 postings').click();
  await expect(markers(page, 'Musterholz')).toBeInViewport();
  await expect(card).toHaveCSS('border-color', unlit);
  await markers(page, 'Several companies, 3 postings').click();

  await expect(page.getByRole('heading', { name: '3 companies here' })).toBeVisible();
  for (const name of names) await expect(page.getByText(name, { exact: true })).toBeInViewport();
  await inspect(page, 'map-stack');
  await page.getByText(names[0], { exact: true }).click();
  await expect(page.getByText(/^Lehre bei/)).toHaveText([`Lehre bei ${names[0]}`]);
});

test('one firm, several sites: each has a marker with its name as typed, and shows where I applied or saved', async ({
  server,
  open,
}) => {
  const recruiter = await newRecruiter(server, { name: '<b>Müller & Söhne</b>' });
  const candidate = await newCandidate(server);
  await applyTo(candidate, (await publish(recruiter)).id);
  const bonn = { title: 'Lehre in Bonn', address: 'Musterweg 1, 53117 Bonn' };
  await candidate.ok('savePosting', { id: (await publish(recruiter, bonn)).id });
  await publish(recruiter, bonn);
  const page = await open('/map', { ...german, as: candidate });
  await sheetReady(page);
  await expect(markers(page, '<b>Müller & Söhne</b>, 1 Stelle, Beworben')).toBeVisible();
  await expect(page.locator('b')).toHaveCount(0);
  await inspect(page, 'map');

  const marker = markers(page, /2 Stellen, (Gemerkt|Gespeichert)/);
  await marker.click();
  await expect(page.getByText('Lehre in Bonn').nth(1)).toBeInViewport();
  const { y, height } = await restingBox(marker);
  expect(y + height, 'the marker stays above the sheet').toBeLessThan(
    (await restingBox(page.getByText('2 passende Stellen hier'))).y - 50
  );
  await inspect(page, 'map-selection');
});

test('the list has the same total, pages, and sorts; going back restores list, sheet and camera', async ({
  server,
  open,
}) => {
  const recruiter = await newRecruiter(server);
  for (let number = 1; number <= 34; number++) {
    const site = { address: `Musterweg ${number}, 50667 Köln`, geo: { lat: 50.95 + number / 250, lng: 6.96 } };
    await publish(recruiter, { title: `Stelle ${number}.`, ...site });
  }
  const page = await open('/map', await locatedAt(server));
  const card = (number: number) => page.getByRole('button', { name: new RegExp(`^Stelle ${number}\\.`) });
  const total = page.getByRole('heading', { name: '34 postings' });
  await sheetReady(page);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  const { y: resting } = await restingBox(total);
  await drag(page, [195, resting - 20], [195, 90]);
  await expect(card(3)).toBeInViewport();
  const view = async () =>
    [await restingBox(total), await restingBox(page.locator('.search-centre'))].map(({ y }) => Math.round(y / 5));
  await expect.poll(async () => (await restingBox(total)).y).toBeLessThan(103);
  const before = await view();
  await card(2).click();
  await expect(page).toHaveURL(/postings/);
  await page.goBack();
  await expect.poll(view).toEqual(before);

  await page.getByRole('button', { name: 'List' }).click();
  await expect(total).toBeVisible();
  await inspect(page, 'map-list');
  await card(1).focus();
  for (let number = 2; number <= 34; number++) {
    await expect(card(number)).toBeAttached();
    await tabTo(card(number), 3);
  }
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/postings/);
  await page.goBack();
  await expect(card(34)).toBeInViewport();
  await page.getByRole('radio', { name: 'Newest first' }).click();
  await expect(card(1)).not.toBeInViewport();
  await expect(card(34)).toHaveCount(1);
  await expect(card(34)).toBeInViewport();
});

test('side by side, list and map highlight each other, and the keyboard reaches both', async ({ server, open }) => {
  await publish(await newRecruiter(server));
  const page = await open('/map', { ...desktop, ...(await locatedAt(server)) });
  const [marker, card] = [markers(page, 'Musterholz'), page.getByRole('button', { name: /^Ausbildung Tischler/ })];
  await restingBox(marker);
  await inspect(page, 'map');
  for (const [pointed, lit] of [
    [card, marker],
    [marker, card.locator('..')],
  ]) {
    await page.mouse.move(5, 5);
    await restingBox(lit);
    const plain = await lit.evaluate(({ outerHTML }) => outerHTML);
    await pointed.hover();
    await expect.poll(() => lit.evaluate(({ outerHTML }) => outerHTML)).not.toBe(plain);
  }

  for (const target of [marker, card]) {
    await tabTo(target, 30);
    await page.keyboard.press('Enter');
    if (target === marker) await expect(page.getByText('1 matching posting here')).toBeVisible();
  }
  await expect(page).toHaveURL(/postings/);
});
