import { expect, test } from 'vitest';
import { applicationIn } from '../applications/testing/scenes';
import { MINUTE } from '../platform/clock';
import { newColleague } from '../testing/mailbox';
import { newCandidate, newRecruiter, PDF, upload } from '../testing/people';
import { testServer } from '../testing/server';
import { chatAbout, connect, write } from '../testing/socket';

const server = await testServer();
const usualRecruiter = await newRecruiter(server);

async function newChat(people: object = { recruiter: usualRecruiter }) {
  const { id: applicationId, candidate, recruiter } = await applicationIn(server, 'submitted', people);
  return { applicationId, candidate, recruiter, id: await chatAbout(candidate, applicationId) };
}

test('a message is trimmed, stored and delivered, and unread until the other side reads it', async () => {
  const { id, applicationId, candidate, recruiter } = await newChat({});
  expect(await chatAbout(recruiter, applicationId)).toBe(id);
  const [hers, his] = [await connect(candidate), await connect(recruiter)];
  const { message } = await hers.emitWithAck('message:send', { conversationId: id, text: '  <b>Hallo</b> 👋\n' });
  expect(message).toMatchObject({ text: '<b>Hallo</b> 👋', senderId: candidate.id, readAt: null });
  expect(await recruiter.all('listMessages', { id })).toEqual([message]);
  await expect.poll(() => his.heard('message:new')).toEqual([message]);
  await expect.poll(() => his.heard('notice')).toMatchObject([{ title: 'New message', conversationId: id }]);

  await hers.emitWithAck('message:read', { conversationId: id });
  expect((await recruiter.ok('getConversation', { id })).unread).toEqual({ [recruiter.id]: 1, [candidate.id]: 0 });
  expect((await recruiter.ok('getBadges')).messages).toBe(1);
  await his.emitWithAck('message:read', { conversationId: id });
  await expect.poll(() => hers.heard('message:read')).toMatchObject([{ conversationId: id, userId: recruiter.id }]);
  expect((await recruiter.ok('getBadges')).messages).toBe(0);
  expect(await candidate.all('listMessages', { id })).toMatchObject([{ readAt: expect.any(String) }]);
});

test('typing reaches the other side once it has joined', async () => {
  const { id, candidate, recruiter } = await newChat();
  const [hers, his] = [await connect(candidate), await connect(recruiter)];
  expect(await his.emitWithAck('join', id)).toEqual({ ok: true });
  hers.emit('typing', { conversationId: id });
  await expect.poll(() => his.heard('typing')).toEqual([{ conversationId: id, userId: candidate.id }]);
});

test("only the candidate and the application's recruiter take part, not an admin", async () => {
  const admin = await newRecruiter(server);
  const { id, applicationId } = await newChat({ recruiter: await newColleague(server, admin) });
  expect((await admin.ok('getApplication', { id: applicationId })).canChat).toBe(false);
  expect(await admin.outcome('openConversation', { body: { applicationId } })).toBe('403 forbidden');
  for (const outsider of [admin, await newCandidate(server)]) {
    expect((await write(outsider, id)).error.code).toBe('not_found');
    expect(await outsider.outcome('listMessages', { id })).toBe('404 not_found');
  }
});

test('an empty or overlong message gets an error acknowledgement', async () => {
  const { id, candidate } = await newChat();
  expect(await write(candidate, id, ' \n ')).toMatchObject({
    ok: false,
    error: { fields: { text: 'Please fill this in.' } },
  });
  expect((await write(candidate, id, 'ä'.repeat(2001))).error.fields).toEqual({ text: 'At most 2000 characters.' });
  expect(await candidate.all('listMessages', { id })).toEqual([]);
  expect((await write(candidate, id, 'ä'.repeat(2000))).ok).toBe(true);
});

test('30 messages a minute are kept in their order, and the next is refused', async () => {
  const { id, candidate } = await newChat();
  const socket = await connect(candidate);
  const texts = Array.from({ length: 30 }, (_, index) => `Nachricht ${index}`);
  const start = server.clock.now();
  await Promise.all(texts.map((text) => socket.emitWithAck('message:send', { conversationId: id, text })));
  server.clock.set(start);
  expect((await write(candidate, id)).error.code).toBe('rate_limited');
  const stored = await candidate.all('listMessages', { id, query: { limit: 7 } });
  expect(stored.map(({ text }) => text)).toEqual(texts.toReversed());
  server.clock.advance(2 * MINUTE);
  expect((await write(candidate, id)).ok).toBe(true);
});

test('a message that is sent again is stored once', async () => {
  const { id, candidate } = await newChat();
  const acks = await Promise.all([1, 2, 3].map(() => write(candidate, id, 'Hallo', { clientId: 'one' })));
  const stored = await candidate.all('listMessages', { id });
  expect(stored).toHaveLength(1);
  expect(acks).toEqual(Array(3).fill({ ok: true, message: stored[0] }));
});

test("an attachment is the sender's own, and stays with the reader", async () => {
  const { id, candidate, recruiter } = await newChat();
  const contract = await upload(recruiter, { kind: 'other', name: 'Vertrag.pdf' });
  const attached = { documentId: contract.id };
  expect((await write(candidate, id, 'Her damit', attached)).error.fields).toHaveProperty('documentId');
  expect(await candidate.outcome('getDocumentFile', { id: contract.id })).toBe('404 not_found');
  expect((await write(recruiter, id, 'Anbei', attached)).message.document).toEqual(contract);
  await recruiter.ok('deleteDocument', { id: contract.id });
  expect(await candidate.ok('getDocumentFile', { id: contract.id })).toEqual(PDF);
});

test('chats are listed by their last message', async () => {
  const first = await newChat();
  const second = await newChat({ candidate: first.candidate });
  await write(first.recruiter, first.id, 'Zuletzt');
  expect(await first.candidate.all('listConversations', { query: { limit: 1 } })).toMatchObject([
    { id: first.id, lastText: 'Zuletzt', partnerName: first.recruiter.displayName },
    { id: second.id, lastText: null },
  ]);
});

test('a chat that the candidate has ended stays readable and cannot be opened anew', async () => {
  const { id, applicationId, candidate, recruiter } = await newChat();
  await write(recruiter, id);
  expect((await candidate.ok('endConversation', { id })).ended).toBe(true);
  expect(await chatAbout(recruiter, applicationId)).toBe(id);
  for (const side of [candidate, recruiter]) {
    expect((await write(side, id)).error.code).toBe('chat_ended');
    expect(await side.all('listMessages', { id })).toHaveLength(1);
  }
});
