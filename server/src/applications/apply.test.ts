import { expect, test } from 'vitest';
import { newColleague } from '../testing/mailbox';
import { applyTo, newCandidate, newRecruiter, PDF, postingFields, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { connect } from '../testing/socket';
import { applicationIn, noticeKinds, story } from './testing/scenes';

const server = await testServer();
const recruiter = await newRecruiter(server);
const posting = await publish(recruiter);
const sending = (postingId, fields = {}) => ({ body: { postingId, coverLetter: 'Hallo', documentIds: [], ...fields } });

test('an application goes to the contact person, and is seen by them and the admins only', async () => {
  const [contact, bystander] = [await newColleague(server, recruiter), await newColleague(server, recruiter)];
  const candidate = await newCandidate(server);
  const sent = await applyTo(candidate, (await publish(recruiter, { contactRecruiterId: contact.id })).id);
  expect(sent).toMatchObject({
    status: 'submitted',
    turn: 'company',
    recruiterId: contact.id,
    companyId: recruiter.companyId,
    contact: { name: 'Petra Probe' },
    statusHistory: [{ status: 'submitted', byUserId: candidate.id }],
  });
  expect(await noticeKinds(contact)).toEqual(['submitted']);
  const outcomes = [contact, recruiter, bystander].map((one) => one.outcome('getApplication', { id: sent.id }));
  expect(await Promise.all(outcomes)).toEqual(['200', '200', '404 not_found']);
  expect(await bystander.all('listApplications')).toEqual([]);
});

test('applying needs a name, a résumé and an education entry, and a refusal stores nothing', async () => {
  const withoutResume = await newCandidate(server);
  await withoutResume.ok('deleteDocument', { id: withoutResume.resumeId });
  const others = [await newCandidate(server, { lastName: '' }), await newCandidate(server, { education: [] })];
  for (const candidate of [withoutResume, ...others]) {
    expect(await candidate.outcome('apply', sending(posting.id))).toBe('400 profile_incomplete');
    expect(await candidate.all('listApplications')).toEqual([]);
  }
});

test("a letter past 4,000 characters, or someone else's document, is refused by name", async () => {
  const [candidate, other] = [await newCandidate(server), await newCandidate(server)];
  expect(await candidate.faults('apply', sending(posting.id, { coverLetter: 'ä'.repeat(4001) }))).toEqual({
    coverLetter: 'At most 4000 characters.',
  });
  expect(await candidate.faults('apply', sending(posting.id, { documentIds: [other.resumeId] }))).toEqual({
    documentIds: 'This document does not exist.',
  });
  expect(await candidate.outcome('apply', sending(posting.id, { coverLetter: 'ä'.repeat(4000) }))).toBe('201');
});

test('only a rejected or withdrawn application allows another, and the recruiter sees the earlier one', async () => {
  const candidate = await newCandidate(server);
  for (const status of ['submitted', 'offer', 'hired'] as const) {
    const { posting } = await applicationIn(server, status, { recruiter, candidate });
    const { body } = await candidate.call('apply', sending(posting.id));
    expect(body.error).toEqual({ code: 'already_applied', message: 'You already applied' });
  }
  for (const status of ['rejected', 'withdrawn'] as const) {
    const first = await applicationIn(server, status, { recruiter, candidate });
    const { id } = await applyTo(candidate, first.posting.id);
    const { review } = await recruiter.ok('getApplication', { id });
    expect(review.earlierAttempts).toMatchObject([{ id: first.id, status }]);
    const { myApplication } = await candidate.ok('getPosting', { id: first.posting.id });
    expect(myApplication).toEqual({ id, status: 'submitted' });
  }
});

test('Closed while applying', async () => {
  const candidate = await newCandidate(server);
  const { id } = await publish(recruiter);
  for (const status of ['paused', 'closed']) {
    await recruiter.ok('movePosting', { id, body: { status } });
    expect(await candidate.call('apply', sending(id))).toMatchObject({
      status: 409,
      body: { error: { code: 'posting_unavailable', message: expect.stringContaining('paused or closed') } },
    });
  }
  const draft = await recruiter.ok('createPosting', { body: postingFields });
  expect(await candidate.outcome('apply', sending(draft.id))).toBe('404 not_found');
});

test('an application keeps the title and the documents as they were sent', async () => {
  const { id, candidate, posting } = await applicationIn(server, 'submitted', { recruiter });
  await recruiter.ok('changePosting', { id: posting.id, body: { ...postingFields, title: 'Anders', version: 1 } });
  await candidate.ok('deleteDocument', { id: candidate.resumeId });
  expect(await recruiter.ok('getApplication', { id })).toMatchObject({
    postingTitle: postingFields.title,
    documents: [{ id: candidate.resumeId, fileName: 'Lebenslauf.pdf' }],
  });
  expect(await recruiter.ok('getDocumentFile', { id: candidate.resumeId })).toEqual(PDF);
});

test("the company's first look enters the timeline once, and leaves the status", async () => {
  const { id, read } = await applicationIn(server, 'submitted', { recruiter });
  const before = await read();
  await recruiter.all('listApplications');
  expect(story(await read())).toEqual(['submitted']);
  await Promise.all([1, 2, 3].map(() => recruiter.ok('getApplication', { id })));
  const after = await read();
  expect(story(after)).toEqual(['submitted', 'seen']);
  expect(after).toMatchObject({ statusHistory: before.statusHistory, turnSince: before.turnSince });
});

test('the company never sees the birth year, nor changes to the profile after the application has closed', async () => {
  const candidate = await newCandidate(server, { birthYear: 1987 });
  const { id } = await applicationIn(server, 'submitted', { recruiter, candidate });
  const seen = async () => (await recruiter.ok('getApplication', { id })).review.profile;
  await candidate.ok('changeProfile', { body: { postcode: '53111' } });
  expect((await seen()).postcode).toBe('53111');
  expect(JSON.stringify(await seen())).not.toMatch(/1987|birth|openTo/);

  await candidate.ok('moveApplication', { id, body: { status: 'withdrawn' } });
  await candidate.ok('changeProfile', { body: { postcode: '80331' } });
  expect((await seen()).postcode).toBe('53111');
  expect(JSON.stringify(await seen())).not.toMatch(/1987|birth|openTo/);
});

test('a private note never reaches the candidate, not even as an event', async () => {
  const { id, candidate, read } = await applicationIn(server, 'submitted', { recruiter });
  const socket = await connect(candidate);
  const before = await read();
  const note = await recruiter.ok('addPrivateNote', { id, body: { text: 'Wirkt unpünktlich' } });
  expect(note).toMatchObject({ text: 'Wirkt unpünktlich', author: recruiter.displayName });
  expect(await read()).toEqual(before);
  expect(before).not.toHaveProperty('review');

  const { review } = await recruiter.ok('moveApplication', { id, body: { status: 'in_review' } });
  expect(review.notes).toEqual([note]);
  await socket.caughtUp();
  expect(socket.heard('changed')).toEqual([{ topic: 'application', id }]);
});
