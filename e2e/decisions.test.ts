import { DAY } from '../server/src/platform/clock';
import { newColleague } from '../server/src/testing/mailbox';
import { advance, applyTo, newApplication, newCandidate, newRecruiter, publish } from '../server/src/testing/people';
import { desktop, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, dialog, part, press, text } from './support/controls';

test('check 8, withdraw: an offer becomes withdrawn, and the recruiter can no longer change it', async ({
  server,
  open,
}) => {
  const { recruiter, candidate, application } = await newApplication(server);
  const { id } = await advance(recruiter, application.id, 'offer');
  const path = `/applications/${id}`;
  const [page, review] = await Promise.all([open(path, { as: candidate }), open(path, { as: recruiter })]);
  const moves = button(review, /^(Hire|Reject|Give a task)$/);
  await expect(moves).toHaveCount(3);
  await press(page, 'Withdraw');
  await inspect(page, 'withdraw');
  await press(dialog(page), 'Withdraw');

  await expect(part(page, 'status')).toContainText('Withdrawn');
  await expect(part(review, 'status')).toContainText('Withdrawn');
  await expect(moves).toHaveCount(0);
  expect(await recruiter.outcome('moveApplication', { id, body: { status: 'hired' } })).toBe('409 illegal_move');
});

test('sent by accident: Reject, Invite and Offer show what the candidate will get, and ask', async ({
  server,
  open,
}) => {
  const { recruiter, candidate, application } = await newApplication(server);
  const { id } = await advance(recruiter, application.id, 'in_review');
  const page = await open(`/applications/${id}`, { as: recruiter });
  const status = async () => (await candidate.ok('getApplication', { id })).status;

  await press(page, 'Reject');
  await expect(part(page, 'preview')).toContainText(/Rejected by the company.*Thank you for your application/);
  await press(page, 'Cancel');
  await press(page, 'Invite');
  await expect(part(page, 'preview')).toContainText(/Slots proposed.*10:00–10:45.*Musterweg 1/);
  await press(page, 'Cancel');
  expect(await status()).toBe('in_review');

  await recruiter.ok('moveApplication', { id, body: { status: 'interview' } });
  await press(page, 'Make offer');
  await page.getByLabel('Pay in € a month').fill('1,100');
  await expect(part(page, 'preview')).toContainText(/Offer made.*€1,100/);
  await inspect(page, 'offer');
  expect(await status()).toBe('interview');
});

test('offer after rejection: the slower colleague is refused, and sees the new status', async ({ server, open }) => {
  const [admin, candidate] = await Promise.all([newRecruiter(server), newCandidate(server)]);
  const colleague = await newColleague(server, admin);
  const { id } = await applyTo(candidate, (await publish(colleague)).id);
  await advance(colleague, id, 'interview');
  const path = `/applications/${id}`;
  const [offering, rejecting] = await Promise.all([open(path, { as: admin }), open(path, { as: colleague })]);
  await press(offering, 'Make offer');
  await press(rejecting, 'Reject');
  await press(rejecting, 'Send rejection');
  await expect(part(rejecting, 'status')).toContainText('Rejected');

  await press(offering, 'Send offer');
  await expect(dialog(offering)).toContainText('Nothing was sent: the status has meanwhile changed to "Rejected".');
  await press(offering, 'Cancel');
  await expect(part(offering, 'status')).toContainText('Rejected');
  expect(await candidate.ok('getApplication', { id })).toMatchObject({ status: 'rejected', offer: null });
});

test('applicants never told: closing a posting tells them, and asks the recruiter to answer', async ({
  server,
  open,
}) => {
  const { recruiter, candidate, posting, application } = await newApplication(server);
  const [page, office] = await Promise.all([
    open(`/applications/${application.id}`, { as: candidate }),
    open('/', { as: recruiter, ...desktop }),
  ]);
  await expect(part(page, 'timeline')).toContainText('Application sent');
  await recruiter.ok('movePosting', { id: posting.id, body: { status: 'closed' } });

  await expect(part(page, 'timeline')).toContainText('Posting closed, this application stays open');
  await expect(part(page, 'status')).toContainText('Submitted');
  await part(office, 'notice').getByText('Posting closed: please answer this application').click();
  await expect(text(office, 'this application still needs your answer')).toBeVisible();
  await press(office, 'Reject');
  await office.getByRole('textbox', { name: 'Message' }).fill('The position is filled. Thank you!');
  await press(office, 'Send rejection');
  await expect(part(page, 'timeline')).toContainText('The position is filled. Thank you!');
});

test('after ten silent days, the candidate can remind the company once', async ({ server, open }) => {
  server.clock.advance(-12 * DAY);
  const { recruiter, candidate, application } = await newApplication(server);
  server.clock.advance(12 * DAY);
  const path = `/applications/${application.id}`;
  const [page, review] = await Promise.all([open(path, { as: candidate }), open(path, { as: recruiter })]);
  await expect(part(page, 'status')).toContainText(/Company's turn.*for 1\d days/);
  await press(page, 'Send a friendly reminder');
  await expect(text(page, /^You sent a reminder on/)).toBeVisible();
  await expect(button(page, 'Send a friendly reminder')).toBeHidden();
  await expect(text(review, /^You were reminded of this application/)).toBeVisible();
});
