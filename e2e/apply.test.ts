import { startLetterService } from '../server/src/testing/letter-service';
import { newCandidate, newRecruiter, publish } from '../server/src/testing/people';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, dialog, part, press, text } from './support/controls';

async function readyToApply(server: { url: string }) {
  const [recruiter, candidate] = await Promise.all([newRecruiter(server), newCandidate(server)]);
  const posting = await publish(recruiter);
  return { recruiter, candidate, posting, path: `/postings/${posting.id}/apply` };
}

const withFailingDrafts = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  env: async ({}, use) => {
    const service = await startLetterService();
    service.behaviour = 500;
    await use({ LETTER_SERVICE_URL: service.url, LOG_LEVEL: 'silent' });
    await service.close();
  },
});

test('check 3, apply blocked: step 1 says "Résumé missing" and has no way to submit', async ({ server, open }) => {
  const { candidate, posting } = await readyToApply(server);
  await candidate.ok('deleteDocument', { id: candidate.resumeId });
  const page = await open(`/postings/${posting.id}`, { as: candidate });
  await press(page, 'Apply');
  await expect(page.getByRole('img', { name: 'Step 1 of 4' })).toBeVisible();
  await expect(text(page, 'Résumé missing')).toBeVisible();
  await expect(button(page, /Next|Send/)).toHaveCount(0);
});

test('check 4, letter drafting: Generate names the posting, and asks before it replaces a text', async ({
  server,
  open,
}) => {
  const { candidate, posting, path } = await readyToApply(server);
  const page = await open(path, { as: candidate });
  const letter = page.getByRole('textbox', { name: 'Cover letter' });
  await press(page, 'Next');
  await press(page, 'Generate');
  await expect(letter).toHaveValue(new RegExp(posting.title));

  await letter.fill('My own words.');
  await press(page, 'Generate');
  await press(dialog(page), 'Cancel');
  await page.reload();
  await press(page, 'Next');
  await expect(letter).toHaveValue('My own words.');
});

withFailingDrafts('check 4, letter drafting: a failing service leaves the editor empty', async ({ server, open }) => {
  const { candidate, path } = await readyToApply(server);
  const page = await open(path, { as: candidate });
  await press(page, 'Next');
  await press(page, 'Generate');
  await expect(text(page, 'Drafting unavailable, write your own')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Cover letter' })).toHaveValue('');
});

test('check 5, duplicate blocked: a second attempt shows "You already applied"', async ({ server, open }) => {
  const { recruiter, candidate, path } = await readyToApply(server);
  const [page, dashboard] = await Promise.all([open(path, { as: candidate }), open('/', { as: recruiter })]);
  await expect(text(dashboard, 'Nothing is waiting for you.')).toBeVisible();
  for (const name of ['Next', 'Next', 'Next', 'Send application']) await press(page, name);
  await expect(part(page, 'status')).toContainText('Your application has arrived.');
  await expect(part(dashboard, 'applicant')).toContainText('Lena Beispiel');

  await page.goto(path);
  await expect(text(page, 'You already applied')).toBeVisible();
  await press(page, 'View application');
  await expect(part(page, 'status')).toContainText('Submitted');
  expect(await recruiter.all('listApplications')).toHaveLength(1);
});

test('closed while applying: sending is refused with the reason, and the letter is kept', async ({ server, open }) => {
  const { recruiter, candidate, posting, path } = await readyToApply(server);
  const page = await open(path, { as: candidate });
  await press(page, 'Next');
  await page.getByRole('textbox', { name: 'Cover letter' }).fill('I like wood.');
  await recruiter.ok('movePosting', { id: posting.id, body: { status: 'paused' } });
  for (const name of ['Next', 'Next', 'Send application']) await press(page, name);
  await expect(page.getByRole('alert')).toContainText('This posting is paused or closed');
  await inspect(page, 'apply-refused');
  expect(await candidate.all('listApplications')).toEqual([]);

  await recruiter.ok('movePosting', { id: posting.id, body: { status: 'published' } });
  await press(page, 'Send application');
  await expect(part(page, 'status')).toContainText('Submitted');
  expect(await candidate.all('listApplications')).toMatchObject([{ coverLetter: 'I like wood.' }]);
});
