import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { simpleParser } from 'mailparser';
import { expect, test } from 'vitest';
import { applicationIn, invited } from '../applications/testing/scenes';
import { MINUTE } from '../platform/clock';
import { rows } from '../platform/database';
import { confirmAddress, newColleague } from '../testing/mailbox';
import { applyTo, newCandidate, newRecruiter, PASSWORD, PDF, publish, signUp, upload } from '../testing/people';
import { testServer } from '../testing/server';
import { chatAbout, connect, write } from '../testing/socket';

const server = await testServer();

/** The tables, and the folders of the data directory, in which something matches. */
async function placesOf(trace: RegExp): Promise<string[]> {
  const places = new Set<string>();
  const tables = await rows<any>(server.db, sql`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of tables) {
    const content = await rows(server.db, sql`select whole::text from ${sql.identifier(tablename)} as whole`);
    if (trace.test(JSON.stringify(content))) places.add(tablename);
  }
  for (const folder of readdirSync(server.dataDir)) {
    for (const name of readdirSync(join(server.dataDir, folder))) {
      const bytes = readFileSync(join(server.dataDir, folder, name));
      const content = name.endsWith('.eml') ? JSON.stringify(await simpleParser(bytes)) : bytes;
      if (trace.test(`${name} ${content}`)) places.add(`${folder}/`);
    }
  }
  return [...places].sort();
}

const fileAbout = (owner, name) =>
  upload(owner, { kind: 'other', name: `${name}.pdf`, bytes: Buffer.concat([PDF, Buffer.from(name)]) });

async function inquire(recruiter, message) {
  const [{ id: candidateId }] = await recruiter.all('searchTalent');
  return (await recruiter.ok('sendInquiry', { body: { candidateId, message } })).id;
}

test('after a candidate is deleted, no table or file holds a trace of them', async () => {
  // Everything written by or about her carries her name.
  const name = 'Zaunkoenig';
  const candidate = await newCandidate(server, { firstName: 'Xenia', lastName: name, openToOpportunities: true });
  const [recruiter, other] = [await newRecruiter(server), await newRecruiter(server)];
  for (const person of [candidate, recruiter]) await confirmAddress(server, person);
  const [certificate, contract] = [await fileAbout(candidate, name), await fileAbout(recruiter, name)];

  const { id, posting, interview, choose } = await invited(server, { location: name }, { candidate, recruiter });
  await choose();
  const task = await recruiter.ok('addTask', { id, body: { title: name } });
  await candidate.ok('completeTask', { id: task.id, body: { done: true, documentId: certificate.id } });
  await recruiter.ok('addPrivateNote', { id, body: { text: name } });
  await recruiter.ok('moveApplication', { id, body: { status: 'offer', offer: { note: name } } });
  const closed = await applyTo(candidate, (await publish(other)).id, { coverLetter: name });
  await other.ok('moveApplication', { id: closed.id, body: { status: 'rejected', note: name } });
  const chat = await chatAbout(candidate, id);
  await write(candidate, chat, name);
  await write(recruiter, chat, name, { documentId: contract.id });
  await candidate.ok('deleteDocument', { id: certificate.id });
  await recruiter.ok('deleteDocument', { id: contract.id });
  await candidate.ok('answerInquiry', { id: await inquire(other, name), body: { accept: false, reason: name } });
  await candidate.ok('answerInquiry', { id: await inquire(recruiter, name), body: { accept: true } });
  await candidate.ok('savePosting', { id: posting.id });
  await candidate.ok('report', { body: { conversationId: chat, reason: name } });
  await server.guest.ok('requestLink', { body: { email: candidate.email } });
  server.clock.advance(10 * MINUTE);
  await server.runJobs();
  await recruiter.ok('cancelInterview', { id: interview.id, body: { note: name } });

  const trace = new RegExp([name, 'Xenia', candidate.email, candidate.id, candidate.resumeId].join('|'));
  // prettier-ignore
  expect(await placesOf(trace)).toEqual([
    'application_events', 'applications', 'conversations', 'documents', 'files/', 'inquiries', 'interviews',
    'mailed_secrets', 'messages', 'notices', 'outbox/', 'private_notes', 'profiles', 'reports', 'saved_postings',
    'sessions', 'tasks', 'users',
  ]);
  const socket = await connect(candidate);
  await candidate.ok('deleteAccount');
  expect(await placesOf(trace)).toEqual([]);
  await server.runJobs();
  expect(await placesOf(trace)).toEqual([]);

  await expect.poll(() => socket.connected).toBe(false);
  expect(await candidate.outcome('getAccount')).toBe('401 unauthenticated');
  const { email } = candidate;
  expect(await server.guest.outcome('signIn', { body: { email, password: PASSWORD } })).toBe('401 wrong_credentials');
  expect(await (await signUp(server, 'candidate', { email })).all('listApplications')).toEqual([]);

  const row = await recruiter.ok('getApplication', { id });
  expect(row).toMatchObject({ candidateName: null, coverLetter: '', documents: [], review: { profile: null } });
  expect(row.statusHistory.map(({ status }) => status).join()).toBe('submitted,in_review,interview,offer,withdrawn');
  expect(await recruiter.all('listNotices')).toMatchObject([
    { kind: 'withdrawn', body: expect.stringMatching(/^Deleted/) },
  ]);
  expect((await other.ok('getApplication', { id: closed.id })).status).toBe('rejected');
});

test('after a recruiter is deleted, no table or file holds a trace of them, and their work goes on', async () => {
  const name = 'Wiedehopf';
  const admin = await newRecruiter(server);
  const recruiter = await newColleague(server, admin, { displayName: name });
  const candidate = await newCandidate(server, { openToOpportunities: true });
  await confirmAddress(server, candidate);
  const { id, read } = await applicationIn(server, 'submitted', { recruiter: admin, candidate });
  await admin.ok('handOver', { id: admin.id, body: { successorId: recruiter.id } });
  await recruiter.ok('moveApplication', { id, body: { status: 'in_review', note: `Viele Grüße, ${name}` } });
  await recruiter.ok('addPrivateNote', { id, body: { text: 'Guter Eindruck' } });
  await write(recruiter, await chatAbout(recruiter, id), name, { documentId: (await fileAbout(recruiter, name)).id });
  await inquire(recruiter, name);
  server.clock.advance(10 * MINUTE);
  await server.runJobs();

  const trace = new RegExp([name, recruiter.email, recruiter.id].join('|'));
  expect(await placesOf(trace)).toEqual(
    expect.arrayContaining(['files/', 'inquiries', 'messages', 'outbox/', 'users'])
  );
  await recruiter.ok('deleteAccount');
  expect(await placesOf(trace)).toEqual([]);
  expect(await read()).toMatchObject({ status: 'in_review', recruiterId: admin.id });
  expect((await admin.ok('getApplication', { id })).review.notes).toMatchObject([
    { text: 'Guter Eindruck', author: '' },
  ]);
  expect(await candidate.ok('getBadges')).toMatchObject({ messages: 0, inquiries: 0 });
});

test('an account with nothing in it can be deleted', async () => {
  for (const role of ['candidate', 'recruiter'] as const) {
    expect(await (await signUp(server, role)).outcome('deleteAccount')).toBe('204');
  }
});
