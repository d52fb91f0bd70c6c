import { newCandidate, newRecruiter, publish } from '../server/src/testing/people';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { markers } from './support/map';

test('a link survives a reload, and a 401 ends the session', async ({ server, open }) => {
  const candidate = await newCandidate(server);
  const page = await open('/profile', { as: candidate });
  await page.reload();
  await expect(page.getByText('Muster-Realschule')).toBeVisible();
  await inspect(page, 'profile');

  await candidate.ok('signOut');
  await expect(page.getByText('Muster-Realschule')).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]))).not.toContain(candidate.token);
});

test('map, results and posting work on the first script alone, and a screen whose script failed loads once online', async ({
  server,
  open,
}) => {
  await publish(await newRecruiter(server));
  const page = await open('/api/health', { as: await newCandidate(server) });
  await page.route(/\/js\/web\/(?!index-)/, (route) => route.abort());
  await page.goto('/map');
  await markers(page, 'Musterholz').click();
  await expect(page.getByText('1 matching posting here')).toBeVisible();
  await page.getByRole('button', { name: /^Ausbildung Tischler/ }).click();
  await expect(page.getByText('Du baust mit uns Möbel')).toBeVisible();

  await page.goto('/profile');
  await expect(page.getByText('Offline – try again')).toBeVisible();
  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('Muster-Realschule')).toBeVisible();
});
