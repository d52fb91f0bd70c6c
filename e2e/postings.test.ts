import { applyTo, newCandidate, newRecruiter, PASSWORD, publish } from '../server/src/testing/people';
import { expect, test } from './support/fixtures';
import { button, dialog, field, fillIn, sendDialog, shown, signIn } from './support/controls';
import { inspect } from './support/inspect';
import { sheetReady } from './support/map';

test('marker, posting, company, another posting, and back', async ({ server, open }) => {
  const recruiter = await newRecruiter(server, { website: 'musterholz.example' });
  const candidate = await newCandidate(server, { qualification: 'Realschule' });
  const languages = [{ code: 'en', level: 'B1' }];
  const first = await publish(recruiter, { address: 'Musterweg 1, 50823 Köln', salaryMin: 900, languages });
  const second = await publish(recruiter, { title: 'Geselle/in', type: 'skilled', address: 'Markt 1, 52062 Aachen' });
  const application = await applyTo(candidate, second.id);
  const page = await open('/map', { as: candidate });

  // The posting opens with what its card knew, before the server has answered.
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(`**/api/postings/${first.id}`, (route) => answered.then(() => route.continue()));
  await button(page, 'Musterholz GmbH, 1 posting').click();
  await expect(shown(page, '1 matching posting here')).toBeVisible();
  await sheetReady(page);
  await shown(page, first.title).last().click();
  await expect(page.getByRole('heading', { name: first.title })).toBeVisible();
  await expect(shown(page, 'from €900')).toBeVisible();
  await expect(shown(page, first.description)).toBeHidden();
  answer();
  for (const text of [first.description, 'Martin Mustermeister', 'Meister', /^2\.\d\skm away$/, 'Not in profile'])
    await expect(shown(page, text)).toBeVisible();
  await inspect(page, 'posting');

  await button(page, 'Update my skills').click();
  await dialog(page).getByRole('checkbox', { name: 'English' }).click();
  await inspect(page, 'skills-dialog');
  await sendDialog(page, 'Save');
  await expect(shown(page, 'You have it')).toHaveCount(3);

  await button(page, 'Company: Musterholz GmbH').click();
  for (const text of ['musterholz.example', 'Your applications here', 'Apprenticeship (1)', second.address])
    await expect(shown(page, text)).toBeVisible();
  await inspect(page, 'company');
  await button(page, /^Geselle\/in.*Aachen/).click();
  await button(page, 'My application: Submitted').click();
  await expect(page).toHaveURL(`/applications/${application.id}`);

  for (const path of [`/postings/${second.id}`, `/companies/${first.companyId}`, `/postings/${first.id}`, '/map']) {
    await button(page, 'Back').click();
    await expect(page).toHaveURL(path);
  }
  await expect(shown(page, '1 matching posting here')).toBeVisible();
});

test('a guest saves by signing in, shares, and later sees that the posting has closed', async ({ server, open }) => {
  const [recruiter, candidate] = [await newRecruiter(server), await newCandidate(server)];
  const posting = await publish(recruiter);
  const other = await publish(recruiter, { title: 'Praktikum Werkstatt' });
  const page = await open(`/postings/${posting.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(shown(page, 'Shown after signing in')).toBeVisible();
  await button(page, 'Save').click();
  await signIn(page, candidate.email);
  await expect(button(page, 'Saved')).toBeVisible();
  await expect(shown(page, 'Martin Mustermeister')).toBeVisible();

  await button(page, 'Share').click();
  await shown(page, 'Link copied').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/postings/${posting.id}`);

  await recruiter.ok('movePosting', { id: posting.id, body: { status: 'closed' } });
  await page.goto('/saved');
  await expect(shown(page, 'Closed')).toBeVisible();
  await inspect(page, 'saved');
  await shown(page, posting.title).click();
  await expect(shown(page, 'This posting is closed.')).toBeVisible();
  await expect(button(page, 'Apply')).toBeHidden();
  await page.getByRole('checkbox', { name: `Save: ${other.title}` }).click();
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await page.getByRole('checkbox', { name: `Save: ${posting.title}` }).click();
  await expect(shown(page, posting.title)).toBeHidden();
  expect((await candidate.ok('getPostingMarks')).savedPostingIds).toEqual([other.id]);
});

test('a guest who applies signs up on the spot, by keyboard, and carries on', async ({ server, open }) => {
  const posting = await publish(await newRecruiter(server));
  const page = await open(`/postings/${posting.id}`);
  await button(page, 'Apply').press('Enter');
  await fillIn(page, { 'E-mail': 'lena@example.org', Password: 'short' });
  await page.getByRole('tab', { name: 'I am new here' }).press('Space');
  await field(page, 'First and last name').fill('Lena Beispiel');
  await page.keyboard.press('Enter');
  await expect(field(page, 'E-mail')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toHaveAccessibleDescription('At least 8 characters.');
  await inspect(page, 'sign-up');
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Résumé missing')).toBeVisible();
});
