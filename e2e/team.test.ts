import sharp from 'sharp';
import { approveCompany } from '../server/src/moderation/companies';
import { CODE, mailed, newColleague, TOKEN } from '../server/src/testing/mailbox';
import { newApplication, newRecruiter, PASSWORD, publish } from '../server/src/testing/people';
import { desktop, expect, test } from './support/fixtures';
import { button, dialog, field, fillIn, pickFile, sendDialog, shown } from './support/controls';
import { inspect } from './support/inspect';

test('an invited recruiter publishes and removes the first, and nothing is stranded', async ({ server, open }) => {
  const { recruiter, candidate, application } = await newApplication(server);
  const martin = await open('/company', { as: recruiter, ...desktop });
  await button(martin, 'Invite').click();
  await field(martin, 'E-mail').fill(' Petra@Example.org ');
  await inspect(martin, 'invite-dialog');
  await sendDialog(martin, 'Send invitation');

  const link = `/invitation#token=${await mailed(server, 'petra@example.org', TOKEN)}`;
  const petra = await open(link);
  await fillIn(petra, { 'First and last name': 'Petra Probe', Password: PASSWORD });
  await button(petra, 'Create account').click();
  await field(petra, 'Your role (optional)').fill('Personal');
  await inspect(petra, 'invitation');
  await button(petra, 'Join the team').click();
  await button(petra, 'New posting').click();
  await fillIn(petra, { Title: 'Bürokraft', Description: 'Angebote und Rechnungen.' });
  await button(petra, 'Publish').click();
  await expect(shown(petra, 'On the map, taking applications.')).toBeVisible();

  await button(martin, 'Edit: Petra Probe').click();
  await dialog(martin).getByRole('switch', { name: 'Admin' }).click();
  await inspect(martin, 'member-dialog');
  await sendDialog(martin, 'Save');
  await inspect(martin, 'own-company');

  await petra.goto(link);
  await expect(shown(petra, /^This invitation has expired or was already used/)).toBeVisible();
  await button(petra, 'Go to Home').click();
  await petra.getByRole('tab', { name: 'Company' }).click();
  await button(petra, 'Remove: Martin Mustermeister').click();
  await expect(dialog(petra).getByRole('radio', { name: 'Petra Probe' })).toBeChecked();
  await inspect(petra, 'remove-dialog');
  await sendDialog(petra, 'Remove');
  await expect(button(martin, 'Create company')).toBeVisible();

  await expect(shown(petra, 'Personal · 2 postings')).toBeVisible();
  await petra.getByRole('tab', { name: 'Applications' }).click();
  await expect(petra.getByRole('main').getByRole('button', { name: 'Lena Beispiel' })).toBeVisible();
  const { contactRecruiterId, contact } = await candidate.ok('getPosting', { id: application.postingId });
  expect(contact.name).toBe('Petra Probe');
  expect((await candidate.ok('getApplication', { id: application.id })).recruiterId).toBe(contactRecruiterId);
});

test('a new name, shown as typed, and a new logo reach the postings at once', async ({ server, open }) => {
  const recruiter = await newRecruiter(server);
  const { id, title } = await publish(recruiter);
  const name = '<b>Müller & Söhne</b>';
  const page = await open(`/postings/${id}`, { as: recruiter, ...desktop });
  await expect(button(page, 'Company: Musterholz GmbH')).toBeVisible();
  await page.getByRole('tab', { name: 'Company' }).click();
  await button(page, 'Edit company').click();
  await field(page, 'Company name').fill(name);
  await inspect(page, 'company-dialog');
  await sendDialog(page, 'Save');
  const logo = sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } });
  await pickFile(page, 'Upload logo', { name: 'logo.png', mimeType: 'image/png', buffer: await logo.png().toBuffer() });
  await expect(button(page, 'Change logo')).toBeVisible();

  await button(page, 'Your postings').click();
  await shown(page, title).click();
  await expect(shown(page, name)).toBeVisible();
  await expect(page.locator('img[src*="/api/logos/"]:visible')).toHaveCount(1);
});

test('an admin revokes an invitation and hands over; when the colleague leaves, the work comes back', async ({
  server,
  open,
}) => {
  const { recruiter, candidate, application } = await newApplication(server);
  const colleague = await newColleague(server, recruiter);
  await recruiter.ok('invite', { body: { email: 'irrtum@example.org' } });
  const contact = async () => (await candidate.ok('getApplication', { id: application.id })).recruiterId;

  const his = await open('/company', { as: recruiter });
  await button(his, 'Revoke: irrtum@example.org').click();
  await expect(shown(his, 'irrtum@example.org')).toBeHidden();
  await button(his, 'Hand over: Martin Mustermeister').click();
  await sendDialog(his, 'Hand over');
  expect(await contact()).toBe(colleague.id);

  const hers = await open('/company', { as: colleague });
  await button(hers, 'Leave: Petra Probe').click();
  await sendDialog(hers, 'Leave');
  await expect(hers.getByRole('tab', { name: 'Company' })).toBeHidden();
  await expect(shown(his, 'Petra Probe')).toBeHidden();
  expect(await contact()).toBe(recruiter.id);
});

test.describe('on a public server', () => {
  test.use({ env: { PUBLIC_URL: 'https://jobs.example.org' } });

  test('a new company is told that it waits for approval, until it has it', async ({ server, open }) => {
    const recruiter = await newRecruiter(server);
    await recruiter.ok('confirmEmail', { body: { code: await mailed(server, recruiter.email, CODE) } });
    const page = await open('/', { as: recruiter });
    const notice = shown(page, /once the operator has approved your company/);
    await expect(notice).toBeVisible();
    await approveCompany(server.context, recruiter.companyId);
    // The operator's command has no sockets, so the news comes by mail.
    await mailed(server, recruiter.email, /can now publish/);
    await page.reload();
    await expect(button(page, 'New posting').first()).toBeVisible();
    await expect(notice).toBeHidden();
  });
});
