import { applicationStatuses } from '@nahstelle/contract';
import { describe, expect, test } from 'vitest';
import { newColleague } from '../testing/mailbox';
import { advance, applyTo, newCandidate, newRecruiter, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { applicationIn, invited, noticeKinds, story } from './testing/scenes';

const server = await testServer();

describe('every pair of statuses', async () => {
  const people = { recruiter: await newRecruiter(server), candidate: await newCandidate(server) };
  const allowed = {
    recruiter: {
      submitted: ['in_review', 'rejected'],
      in_review: ['interview', 'rejected'],
      interview: ['offer', 'rejected'],
      offer: ['hired', 'rejected'],
    },
    candidate: { submitted: ['withdrawn'], in_review: ['withdrawn'], interview: ['withdrawn'], offer: ['withdrawn'] },
  };

  describe.each(['recruiter', 'candidate'] as const)('as %s', (role) => {
    test.each(applicationStatuses)('from %s', async (from) => {
      const actor = people[role];
      const legal = allowed[role][from] ?? [];
      const { id, read } = await applicationIn(server, from, people);
      const before = await read();
      for (const status of applicationStatuses.filter((status) => !legal.includes(status))) {
        expect(await actor.outcome('moveApplication', { id, body: { status } }), status).toBe('409 illegal_move');
      }
      expect(await read()).toEqual(before);

      for (const [index, status] of legal.entries()) {
        const fresh = index ? (await applicationIn(server, from, people)).id : id;
        const moved = await actor.ok('moveApplication', { id: fresh, body: { status } });
        expect(moved.status).toBe(status);
        expect(moved.statusHistory.slice(before.statusHistory.length)).toMatchObject([{ status, byUserId: actor.id }]);
        const { items } = await people[role === 'candidate' ? 'recruiter' : 'candidate'].ok('listNotices');
        expect(items[0]).toMatchObject({ kind: status, applicationId: fresh, read: false });
      }
    });
  });
});

test('a move from a status that the application has left is refused, though it would be legal now', async () => {
  const { id, recruiter, read } = await applicationIn(server, 'in_review');
  const reject = (from) => recruiter.outcome('moveApplication', { id, body: { status: 'rejected', from, note: 'Nö' } });
  expect(await reject('submitted')).toBe('409 illegal_move');
  expect(await reject('in_review')).toBe('200');
  expect((await read()).timeline.at(-1)).toMatchObject({ status: 'rejected', note: 'Nö' });
});

test('Stale reminder', async () => {
  const { id, candidate, recruiter, choose } = await invited(server);
  await recruiter.ok('addTask', { id, body: { title: 'Zeugnis schicken' } });
  expect(await candidate.all('listTasks')).toHaveLength(2);

  const withdrawn = await candidate.ok('moveApplication', { id, body: { status: 'withdrawn' } });
  expect(withdrawn).toMatchObject({ turn: 'nobody', interviews: [{ state: 'cancelled' }] });
  expect(await candidate.all('listTasks')).toEqual([]);
  expect(await candidate.all('listInterviews')).toEqual([]);
  expect(await recruiter.all('listInterviews')).toEqual([]);
  expect(await choose()).toBe('409 illegal_move');
});

test("rejecting several skips those that have moved on, and other companies'", async () => {
  const waiting = await applicationIn(server, 'submitted');
  const movedOn = await applicationIn(server, 'offer', waiting);
  const foreign = await applicationIn(server, 'submitted', { candidate: waiting.candidate });
  const applications = [waiting, movedOn, foreign].map(({ id }) => ({ id, from: 'submitted' }));
  expect(await waiting.recruiter.ok('rejectApplications', { body: { applications, note: 'Leider nein' } })).toEqual({
    rejectedIds: [waiting.id],
    skippedIds: [movedOn.id, foreign.id],
  });
  expect((await waiting.read()).timeline.at(-1)).toMatchObject({ status: 'rejected', note: 'Leider nein' });
  expect([(await movedOn.read()).status, (await foreign.read()).status]).toEqual(['offer', 'submitted']);
  // Nobody has to open a rejected application to get rid of its badge.
  expect(await waiting.recruiter.all('listApplications')).toMatchObject([
    { unread: true },
    { id: waiting.id, unread: false },
  ]);
});

test('only once hired may a candidate withdraw all other open applications', async () => {
  const { id, candidate, recruiter, read } = await applicationIn(server, 'offer');
  const other = await applicationIn(server, 'interview', { candidate });
  const rejected = await applicationIn(server, 'rejected', other);
  expect(await candidate.outcome('withdrawOthers', { id })).toBe('409 illegal_move');
  await recruiter.ok('moveApplication', { id, body: { status: 'hired' } });
  expect(await candidate.ok('withdrawOthers', { id })).toEqual({ withdrawn: 1 });
  const after = [await read(), await other.read(), await rejected.read()];
  expect(after.map(({ status }) => status)).toEqual(['hired', 'withdrawn', 'rejected']);
  expect(await noticeKinds(other.recruiter)).toContain('withdrawn');
});

test('Applicants never told', async () => {
  const { id, recruiter, candidate, posting, read } = await applicationIn(server, 'in_review');
  const second = await newCandidate(server);
  const secondId = (await applyTo(second, posting.id)).id;
  await recruiter.ok('movePosting', { id: posting.id, body: { status: 'closed' } });

  expect(await read()).toMatchObject({ status: 'in_review', postingStatus: 'closed' });
  expect(story(await read())).toEqual(['submitted', 'in_review', 'posting_closed']);
  expect(story(await second.ok('getApplication', { id: secondId }))).toEqual(['submitted', 'posting_closed']);
  expect(await noticeKinds(candidate)).toContain('posting_closed');
  const asked = (await recruiter.all('listNotices')).filter(({ kind }) => kind === 'answer_needed');
  expect(asked.map(({ applicationId }) => applicationId).sort()).toEqual([id, secondId].sort());
  expect(await recruiter.outcome('moveApplication', { id, body: { status: 'interview' } })).toBe('200');
});

test("closing with a note rejects the applications without an offer, but never a colleague's", async () => {
  const admin = await newRecruiter(server);
  const colleague = await newColleague(server, admin);
  const [first, second] = [await newCandidate(server), await newCandidate(server)];
  const body = { status: 'closed', rejectionNote: 'Die Stelle ist besetzt.' };

  const { id } = await publish(admin);
  const [plain, offered] = [await applyTo(first, id), await applyTo(second, id)];
  await advance(admin, offered.id, 'offer');
  await admin.ok('movePosting', { id, body });
  const { timeline } = await first.ok('getApplication', { id: plain.id });
  expect(timeline.at(-1)).toMatchObject({ status: 'rejected', note: body.rejectionNote });
  expect((await second.ok('getApplication', { id: offered.id })).status).toBe('offer');

  const ofAdmin = await applicationIn(server, 'submitted', { recruiter: admin, candidate: first });
  await colleague.ok('movePosting', { id: ofAdmin.posting.id, body });
  expect(story(await ofAdmin.read())).toEqual(['submitted', 'posting_closed']);
});
