import { NoopLogger } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { slotsIn } from '../applications/testing/scenes';
import { newColleague } from '../testing/mailbox';
import { advance, applyTo, newCandidate, newRecruiter, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { chatAbout, write } from '../testing/socket';
import { users } from '../users/tables';

const server = await testServer();

async function queriesOf(request: () => Promise<unknown>): Promise<number> {
  const logged = vi.spyOn(NoopLogger.prototype, 'logQuery');
  await request();
  const { length } = logged.mock.calls;
  logged.mockRestore();
  return length;
}

/** The number of queries of each route that reads or changes a list, for a company with `size` of everything. */
async function queriesWith(size: number) {
  const recruiter = await newRecruiter(server);
  const colleague = await newColleague(server, recruiter);
  const posting = await publish(recruiter);
  const candidates = [];
  const ids = [];
  while (candidates.length < size) {
    const candidate = await newCandidate(server, { openToOpportunities: true });
    candidates.push(candidate);
    const { id } = await applyTo(candidate, posting.id);
    ids.push(id);
    await advance(recruiter, id, 'interview');
    const body = { slots: slotsIn(server, ids.length), mode: 'video' };
    const interview = await recruiter.ok('proposeInterview', { id, body });
    await candidate.ok('answerInterview', { id: interview.id, body: { accept: true } });
    await recruiter.ok('addTask', { id: ids[0], body: { title: 'Zeugnis' } });
    await write(recruiter, await chatAbout(recruiter, ids[0]));
    const other = await publish(recruiter, { address: `Markt ${ids.length}, 53111 Bonn` });
    await candidates[0].ok('savePosting', { id: other.id });
  }
  for (const { id } of await recruiter.all('searchTalent')) {
    await recruiter.ok('sendInquiry', { body: { candidateId: id, message: 'Hallo' } });
  }
  for (const candidate of candidates) {
    await candidate.ok('answerInquiry', { id: (await candidate.all('listInquiries'))[0].id, body: { accept: true } });
  }
  await server.db.update(users).set({ emailConfirmed: true });

  const lists = 'Applications Interviews Notices Conversations Inquiries OwnPostings Sites'.split(' ');
  const counts = {};
  for (const [caller, route, input] of [
    ...lists.map((name) => [recruiter, `list${name}`]),
    ...['searchTalent', 'countApplications', 'getBadges', 'getTeam'].map((route) => [recruiter, route]),
    ...['listTasks', 'listSavedPostings', 'getPostingMarks'].map((route) => [candidates[0], route]),
    [recruiter, 'getCompany', { id: recruiter.companyId }],
    [candidates[0], 'getApplication', { id: ids[0] }],
    [recruiter, 'listMessages', { id: await chatAbout(recruiter, ids[0]) }],
    [recruiter, 'handOver', { id: recruiter.id, body: { successorId: colleague.id } }],
    [recruiter, 'removeMember', { id: colleague.id }],
    [recruiter, 'movePosting', { id: posting.id, body: { status: 'closed' } }],
    [recruiter, 'rejectApplications', { body: { applications: ids.map((id) => ({ id, from: 'interview' })) } }],
  ]) {
    counts[route] = await queriesOf(() => caller.ok(route, input));
  }
  return counts;
}

test('no route needs more queries for a longer list', async () => {
  const few = await queriesWith(1);
  expect(Object.values(few)).not.toContain(0);
  expect(await queriesWith(3)).toEqual(few);
});
