import { newApplication, newCandidate, newRecruiter } from '../server/src/testing/people';
import { desktop, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { openTab, part, press, text } from './support/controls';

test('check 9, search visibility: a candidate appears once the toggle is on, by initials only', async ({
  server,
  open,
}) => {
  const [recruiter, candidate] = await Promise.all([newRecruiter(server), newCandidate(server)]);
  const [search, profile] = await Promise.all([
    open('/talent', { as: recruiter }),
    open('/profile', { as: candidate }),
  ]);
  await expect(text(search, 'Nobody matches.')).toBeVisible();
  await openTab(search, 'Chats');
  await profile.getByRole('switch', { name: 'Open to Opportunities' }).click();
  await expect.poll(async () => (await candidate.ok('getProfile')).openToOpportunities).toBe(true);

  await openTab(search, 'Talent');
  await expect(part(search, 'talent')).toContainText(/L\. B\..*Postcode area 50/);
  await expect(search.locator('body')).not.toContainText(/Lena|Beispiel|50667|Muster-Realschule/);
  await inspect(search, 'talent');
});

test('check 10, inquiry reply: accepting opens a chat, and a message reaches the recruiter', async ({
  server,
  open,
}) => {
  const [recruiter, candidate] = await Promise.all([
    newRecruiter(server),
    newCandidate(server, { openToOpportunities: true }),
  ]);
  const office = await open('/talent', { as: recruiter, ...desktop });
  await press(office, /^Send Inquiry/);
  await office.getByRole('textbox', { name: 'Message' }).fill('Would you like to visit our workshop?');
  await inspect(office, 'inquiry');
  await press(office, 'Send Inquiry');
  await expect(part(office, 'talent')).toContainText('Waiting for an answer');
  await openTab(office, 'Chats');

  const page = await open('/', { as: candidate });
  await press(page, '1 new inquiry');
  await expect(text(page, 'Would you like to visit our workshop?')).toBeVisible();
  await inspect(page, 'inquiries');
  await press(page, 'Accept');
  await page.getByRole('textbox', { name: 'Message' }).fill('Yes, gladly!');
  await press(page, 'Send');

  await expect(text(office, 'Yes, gladly!')).toBeVisible();
  await inspect(office, 'chats');
  await office.getByRole('button', { name: /^Lena Beispiel.*1 unread message/ }).press('Enter');
  await expect(part(page, 'message').last()).toContainText(/Yes, gladly!.*Read/);
  await office.getByRole('textbox', { name: 'Message' }).fill('See you on Monday.');
  await office.keyboard.press('Enter');
  await expect(text(page, 'See you on Monday.')).toBeVisible();
  await press(page, 'About this chat');
  await inspect(page, 'chat-menu');
  await press(page, 'Report');
  await inspect(page, 'report-chat');
  for (const name of ['Cancel', 'About this chat', 'End chat']) await press(page, name);
  await inspect(page, 'end-chat');
  await press(page, 'End chat');
  await expect(text(office, 'This chat has ended.')).toBeVisible();
});

test('check 11, offline send: the notice shows, and the message is not sent, then or later', async ({
  server,
  open,
}) => {
  const { recruiter, candidate, application } = await newApplication(server);
  const page = await open(`/applications/${application.id}`, { as: candidate });
  const field = page.getByRole('textbox', { name: 'Message' });
  await press(page, 'Chat');
  await field.fill('Before');
  await press(page, 'Send');
  await expect(field).toHaveValue('');

  await page.context().setOffline(true);
  await field.fill('In the tunnel');
  await press(page, 'Send');
  await expect(text(page, 'Offline – try again')).toBeVisible();
  await expect(field).toHaveValue('In the tunnel');
  await inspect(page, 'chat');

  await page.context().setOffline(false);
  await field.fill('After');
  await expect(async () => {
    await press(page, 'Send');
    await expect(field).toHaveValue('', { timeout: 1000 });
  }).toPass();
  const [{ id }] = await recruiter.all('listConversations');
  expect(await recruiter.all('listMessages', { id })).toMatchObject([{ text: 'After' }, { text: 'Before' }]);
});
