import { expect, test } from 'vitest';
import { applicationIn, invited, noticeKinds } from '../applications/testing/scenes';
import { confirmAddress, mailsTo } from '../testing/mailbox';
import { newCandidate, newRecruiter, postingFields } from '../testing/people';
import { testServer } from '../testing/server';
import { chatAbout, write } from '../testing/socket';
import { approveCompany, listCompanies, suspendCompany } from './companies';
import { findReports, reportedMessages } from './reports';

const OPERATOR = 'operator@example.org';
const server = await testServer({ PUBLIC_URL: 'https://nahstelle.example', OPERATOR_EMAIL: OPERATOR });
const { context, guest } = server;

const blockOf = async (recruiter) => (await recruiter.ok('getAccount')).publishingBlockedBy;
const publishing = (id) => ({ id, body: { status: 'published' } });
const inviting = { body: { email: 'colleague@example.org' } };

async function approvedRecruiter() {
  const recruiter = await newRecruiter(server);
  await confirmAddress(server, recruiter);
  await approveCompany(context, recruiter.companyId);
  return recruiter;
}

test("in public, publishing and Talent Search wait for a confirmed address and the operator's approval", async () => {
  const recruiter = await newRecruiter(server);
  const { companyId } = recruiter;
  const { id } = await recruiter.ok('createPosting', { body: postingFields });
  const attempts = async () => [
    await blockOf(recruiter),
    await recruiter.outcome('movePosting', publishing(id)),
    await recruiter.outcome('searchTalent'),
  ];
  expect(await attempts()).toEqual(['email', '403 approval_pending', '403 approval_pending']);
  expect(await recruiter.outcome('invite', inviting)).toBe('403 email_unconfirmed');
  await confirmAddress(server, recruiter);
  expect(await attempts()).toEqual(['approval', '403 approval_pending', '403 approval_pending']);
  expect(await recruiter.outcome('invite', inviting)).toBe('201');
  expect((await mailsTo(server, OPERATOR)).at(-1).text).toContain(`nahstelle companies approve ${companyId}`);
  expect(await listCompanies(context, true)).toMatchObject([{ id: companyId, admins: recruiter.email }]);

  await approveCompany(context, companyId);
  expect(await attempts()).toEqual([null, '200', '200']);
  expect((await mailsTo(server, recruiter.email)).at(-1).subject).toBe('Your company is approved');
});

test('a suspended company leaves the search and reaches no candidate, until it is approved again', async () => {
  const recruiter = await approvedRecruiter();
  const { companyId } = recruiter;
  const candidate = await newCandidate(server, { openToOpportunities: true });
  const { id, posting, choose, read } = await invited(server, {}, { recruiter, candidate });
  await choose();
  const chat = await chatAbout(recruiter, id);
  const inquiring = { body: { candidateId: (await recruiter.all('searchTalent'))[0].id, message: 'Hallo' } };
  await recruiter.ok('sendInquiry', inquiring);
  await suspendCompany(context, companyId);

  expect(await blockOf(recruiter)).toBe('suspension');
  expect(await guest.all('searchPostings', { query: { companyId } })).toEqual([]);
  expect(await candidate.all('listInquiries')).toMatchObject([{ state: 'expired' }]);
  expect(await read()).toMatchObject({ canChat: false, interviews: [{ state: 'cancelled' }] });
  expect(await noticeKinds(candidate)).toContain('interview_cancelled');
  expect((await write(recruiter, chat)).error.code).toBe('chat_ended');
  const note = 'Schreib mir privat';
  for (const [route, input] of [
    ['movePosting', publishing(posting.id)],
    ['movePosting', { id: posting.id, body: { status: 'closed', rejectionNote: note } }],
    ['searchTalent', {}],
    ['sendInquiry', inquiring],
    ['invite', inviting],
    ['addTask', { id, body: { title: note } }],
    ['moveApplication', { id, body: { status: 'offer', note } }],
    ['rejectApplications', { body: { applications: [{ id, from: 'interview' }], note } }],
  ] as const) {
    expect(await recruiter.outcome(route, input), route).toBe('403 company_suspended');
  }
  expect(await candidate.outcome('moveApplication', { id, body: { status: 'withdrawn' } })).toBe('200');

  await approveCompany(context, companyId);
  expect(await recruiter.outcome('movePosting', publishing(posting.id))).toBe('200');
  expect((await write(recruiter, chat)).ok).toBe(true);
});

test('a candidate reports a posting or their own chat, and the operator is told and can read it', async () => {
  const { id, recruiter, candidate, posting } = await applicationIn(server, 'submitted', {
    recruiter: await approvedRecruiter(),
  });
  const conversationId = await chatAbout(recruiter, id);
  await write(recruiter, conversationId, 'Unpassend');
  expect(await (await newCandidate(server)).outcome('report', { body: { conversationId } })).toBe('404 not_found');
  expect(await candidate.outcome('report', { body: { reason: 'Was denn?' } })).toBe('400 invalid_input');
  await candidate.ok('report', { body: { postingId: posting.id } });
  const report = await candidate.ok('report', { body: { conversationId, reason: 'Aufdringlich' } });

  const reports = await findReports(context);
  expect(reports).toMatchObject([
    { id: report.id, reason: 'Aufdringlich', companyId: recruiter.companyId, reporter: candidate.email },
    { postingId: posting.id },
  ]);
  expect(await reportedMessages(context, reports[0])).toMatchObject([{ from: recruiter.email, text: 'Unpassend' }]);
  expect((await mailsTo(server, OPERATOR)).map(({ text }) => text).join()).toContain(`nahstelle reports ${report.id}`);
  expect(await noticeKinds(recruiter)).toEqual(['submitted']);
});
