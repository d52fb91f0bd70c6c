import { expect, test } from 'vitest';
import { applicationIn, invited, noticeKinds, slotsIn, story } from '../applications/testing/scenes';
import { mailed, newColleague, TOKEN } from '../testing/mailbox';
import { newRecruiter } from '../testing/people';
import { testServer } from '../testing/server';
import { chatAbout, connect, write } from '../testing/socket';

const server = await testServer();

async function newTeam() {
  const admin = await newRecruiter(server);
  return { admin, colleague: await newColleague(server, admin) };
}

test("a removed recruiter's postings, open applications and chats go to an admin, and they keep nothing", async () => {
  const { admin, colleague: leaver } = await newTeam();
  const { id, candidate, posting, read } = await applicationIn(server, 'in_review', { recruiter: leaver });
  const closed = await applicationIn(server, 'rejected', { recruiter: leaver, candidate });
  const [chat, closedChat] = [await chatAbout(candidate, id), await chatAbout(candidate, closed.id)];
  await write(leaver, chat, 'Vorher');
  const socket = await connect(leaver);
  await socket.emitWithAck('join', chat);
  await admin.ok('removeMember', { id: leaver.id });

  expect(await admin.ok('getPosting', { id: posting.id })).toMatchObject({
    status: 'published',
    contactRecruiterId: admin.id,
  });
  const after = await read();
  expect(after).toMatchObject({ status: 'in_review', recruiterId: admin.id, canChat: true });
  expect(after.timeline.at(-1)).toMatchObject({ kind: 'contact_changed', subject: admin.displayName });
  expect(await noticeKinds(admin)).toEqual(['handed_over']);
  await write(candidate, chat, 'Nachher');
  expect(await admin.all('listMessages', { id: chat })).toMatchObject([{ text: 'Nachher' }, { text: 'Vorher' }]);
  expect((await admin.ok('getBadges')).messages).toBe(1);
  expect((await write(candidate, closedChat)).error.code).toBe('chat_ended');
  expect(await admin.ok('getApplication', { id: closed.id })).toMatchObject({ recruiterId: null, contact: null });

  await socket.caughtUp();
  expect(socket.heard('message:new').filter(({ text }) => text === 'Nachher')).toEqual([]);
  for (const list of ['listApplications', 'listConversations', 'listNotices'] as const) {
    expect(await leaver.all(list), list).toEqual([]);
  }
  expect(await leaver.outcome('getDocumentFile', { id: candidate.resumeId })).toBe('404 not_found');
  await leaver.ok('createCompany', { body: { name: 'Neu GmbH', industry: 'it', description: '' } });
  expect(await leaver.all('listApplications')).toEqual([]);
});

test('a hand-over keeps confirmed interviews, but calls off those for which the successor is not free', async () => {
  const { admin, colleague } = await newTeam();
  const [busy, free] = slotsIn(server, 2, 3);
  const own = await invited(server, { slots: [busy] }, { recruiter: admin });
  const clashing = await invited(server, { slots: [busy] }, { recruiter: colleague });
  const fitting = await invited(server, { slots: [free] }, clashing);
  for (const { choose } of [own, clashing, fitting]) expect(await choose()).toBe('200');

  const { members } = await admin.ok('handOver', { id: colleague.id, body: { successorId: admin.id } });
  expect(members.map(({ postings }) => postings)).toEqual([3, 0]);
  expect((await fitting.read()).step).toBe('attend_interview');
  expect(story(await clashing.read()).slice(-2)).toEqual(['contact_changed', 'interview_cancelled']);
  expect(await noticeKinds(clashing.candidate)).toContain('interview_cancelled');
  const withAdmin = await invited(server, { slots: [free] }, own);
  const withColleague = await invited(server, { slots: [free] }, { ...own, recruiter: colleague });
  expect([await withAdmin.choose(), await withColleague.choose()]).toEqual(['409 slot_taken', '200']);
});

test('the last admin hands over first, to a colleague', async () => {
  const { admin, colleague } = await newTeam();
  const { read } = await applicationIn(server, 'submitted', { recruiter: admin });
  const leave = (successorId?) => admin.outcome('removeMember', { id: admin.id, query: { successorId } });
  expect(await leave(colleague.id)).toBe('409 last_admin');
  expect(await admin.outcome('deleteAccount')).toBe('409 last_admin');
  expect(await colleague.outcome('removeMember', { id: admin.id })).toBe('403 forbidden');

  await admin.ok('changeMember', { id: colleague.id, body: { isAdmin: true } });
  const third = await newColleague(server, admin);
  expect(await leave(admin.id)).toBe('400 invalid_input');
  expect(await leave((await newRecruiter(server)).id)).toBe('400 invalid_input');
  expect(await leave(third.id)).toBe('204');
  expect((await read()).recruiterId).toBe(third.id);
});

test("a company's only recruiter leaves: postings close, and applicants are told in their language", async () => {
  const { recruiter, candidate, posting, read } = await invited(server);
  await candidate.ok('changeAccount', { body: { locale: 'de' } });
  await recruiter.ok('invite', { body: { email: 'late@example.org' } });
  const token = await mailed(server, 'late@example.org', TOKEN);
  await recruiter.ok('removeMember', { id: recruiter.id });

  expect(await candidate.ok('getPosting', { id: posting.id })).toMatchObject({ status: 'closed', contact: null });
  const after = await read();
  expect(after).toMatchObject({ status: 'rejected', canChat: false, interviews: [{ state: 'cancelled' }] });
  expect(after.timeline.at(-1).note).toContain('Das liegt nicht an dir.');
  expect(await server.guest.outcome('previewInvitation', { body: { token } })).toBe('400 link_invalid');
});

test('two admins who leave at once strand nothing', async () => {
  const { admin, colleague } = await newTeam();
  await admin.ok('changeMember', { id: colleague.id, body: { isAdmin: true } });
  const { read } = await applicationIn(server, 'submitted', { recruiter: admin });
  await Promise.all([admin, colleague].map((leaver) => leaver.ok('removeMember', { id: leaver.id })));
  expect(await read()).toMatchObject({ status: 'rejected', postingStatus: 'closed' });
});
