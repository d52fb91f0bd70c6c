import { newCandidate } from '../server/src/testing/people';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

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
