import { readFile } from 'node:fs/promises';
import { DAY } from '../server/src/platform/clock';
import { advance, newApplication } from '../server/src/testing/people';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { dialog, openTab, part, press, text } from './support/controls';
import { dayIn, invite } from './support/interviews';

test('check 6, status update: an invitation with two slots reaches Home within 10 s', async ({ server, open }) => {
  const { recruiter, candidate, application } = await newApplication(server);
  const [home, review] = await Promise.all([
    open('/', { as: candidate }),
    open(`/applications/${application.id}`, { as: recruiter }),
  ]);
  await expect(text(home, 'Nothing to do right now.')).toBeVisible();
  for (const name of ['Start review', 'Invite', 'Add a slot']) await press(review, name);
  await inspect(review, 'invite');
  await press(review, 'Send invitation');

  await expect(part(home, 'task').first()).toContainText('Choose interview slot', { timeout: 10_000 });
  await expect(part(review, 'status')).toContainText("Candidate's turn");
  await press(home.getByRole('alert'), /^Interview invitation/);
  await expect(part(home, 'status')).toContainText(/Your turn.*since today.*Interview/);
  await expect(home.getByRole('radio')).toHaveCount(2);

  await press(review, 'Cancel interview');
  await inspect(review, 'cancel-interview');
  await press(review, 'Cancel');
  await press(home, 'None of these suits me');
  await home.getByLabel('When would suit you?').fill('Fridays');
  await inspect(home, 'decline-slots');
  await press(home, 'Decline slots');
  await expect(part(review, 'status')).toContainText(/Your turn.*Please propose new ones/);
  await expect(part(review, 'timeline')).toContainText('Fridays');
});

test('check 7, slot choice: by keyboard alone, the interview is confirmed and the task done', async ({
  server,
  open,
}) => {
  const { recruiter, candidate, application } = await newApplication(server);
  const { id } = await invite(recruiter, application.id);
  const [page, dashboard] = await Promise.all([open('/', { as: candidate }), open('/', { as: recruiter })]);
  await expect(text(dashboard, 'Not chosen yet')).toBeVisible();
  await part(page, 'task').press('Enter');
  await page.getByRole('radio').press('Space');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(part(page, 'status')).toContainText('Your interview is confirmed.');
  await expect(text(dashboard, /^Confirmed · /)).toBeVisible();
  await press(page, 'Back');
  await expect(text(page, 'Nothing to do right now.')).toBeVisible();
  await expect(text(page, 'Your next interview')).toBeVisible();
  expect(await candidate.ok('getApplication', { id })).toMatchObject({
    interviews: [{ state: 'confirmed' }],
    tasks: [{ done: true }],
  });
});

test('stale reminder: withdrawing with a slot still to choose clears task and interview', async ({ server, open }) => {
  const { recruiter, candidate, application } = await newApplication(server);
  await invite(recruiter, application.id);
  const page = await open('/', { as: candidate });
  await expect(part(page, 'task')).toHaveCount(1);
  await openTab(page, 'Applications');
  await page.getByRole('tab', { name: 'Interviews' }).click();
  await expect(text(page, '1 slot proposed')).toBeVisible();
  await inspect(page, 'interviews');
  await press(page, /^1 slot proposed/);
  await press(page, 'Withdraw');
  await press(dialog(page), 'Withdraw');
  await expect(part(page, 'status')).toContainText('Withdrawn');
  await expect(page.getByRole('radio')).toHaveCount(0);

  await press(page, 'Back');
  await expect(text(page, 'No interviews are coming up.')).toBeVisible();
  await openTab(page, 'Home');
  await expect(text(page, 'Nothing to do right now.')).toBeVisible();
});

test('clock change: 10:00 in Berlin on 28 March 2027 is 09:00 BST in London', async ({ server, open }) => {
  const now = '2027-03-22T09:00:00.000Z';
  server.clock.set(now);
  const { recruiter, candidate, application } = await newApplication(server);
  const { id } = await advance(recruiter, application.id, 'in_review');
  const [berlin, london] = await Promise.all([
    open('/api/health', { as: recruiter }),
    open('/api/health', { as: candidate, timezoneId: 'Europe/London' }),
  ]);
  for (const page of [berlin, london]) {
    await page.clock.setSystemTime(now);
    await page.goto(`/applications/${id}`);
  }
  await press(berlin, 'Invite');
  await berlin.getByLabel('Day 1').fill('2027-03-28');
  await berlin.getByLabel('Time 1').fill('10:00');
  await press(berlin, 'Send invitation');

  await london.getByRole('radio', { name: /28 Mar, 09:00–09:45 BST/ }).click();
  await press(london, 'Confirm slot');
  const [download] = await Promise.all([london.waitForEvent('download'), press(london, 'Add to calendar')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270328T080000Z');
  const { interviews } = await candidate.ok('getApplication', { id });
  expect(interviews).toMatchObject([{ chosenStart: '2027-03-28T08:00:00.000Z' }]);
});

test('no dead ends: lapsed slots pass the turn, and an offer past its date can still be accepted', async ({
  server,
  open,
}) => {
  const {
    recruiter,
    candidate,
    application: { id },
  } = await newApplication(server);
  await invite(recruiter, id);
  const [hers, his] = [
    await open(`/applications/${id}`, { as: candidate }),
    await open(`/applications/${id}`, { as: recruiter }),
  ];
  await expect(text(hers, 'Confirm slot')).toBeVisible();
  server.clock.advance(4 * DAY);
  await server.runJobs();
  await expect(text(hers, /^All slots have passed$/)).toBeVisible();
  await expect(text(hers, 'Confirm slot')).toBeHidden();
  await expect(part(his, 'status')).toContainText('No slot is set. Please propose new ones.');

  await recruiter.ok('moveApplication', { id, body: { status: 'offer', offer: { answerBy: dayIn(6) } } });
  server.clock.advance(4 * DAY);
  await server.runJobs();
  await expect(text(hers, /^The answer date has passed, and the offer stays open$/)).toBeVisible();
  await press(hers, 'Accept offer');
  await press(dialog(hers), 'Accept');
  await expect(part(his, 'status')).toContainText('has accepted');
});
