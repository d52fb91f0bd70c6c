import { expect, test } from 'vitest';
import { newColleague } from '../testing/mailbox';
import { newCandidate, newRecruiter, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { chatAbout, write } from '../testing/socket';
import { applicationIn, invited, noticeKinds, slotsIn, story } from './testing/scenes';

const server = await testServer();
const admin = await newRecruiter(server);
const recruiter = await newColleague(server, admin);
const [candidate, rival] = [await newCandidate(server), await newCandidate(server)];

const ROUNDS = [1, 2];
const move = (actor, id, status, from?) => () => actor.outcome('moveApplication', { id, body: { status, from } });
const send = (sender, postingId) => () =>
  sender.outcome('apply', { body: { postingId, coverLetter: '', documentIds: [] } });

/** Starts both at once; which goes first changes with the round. */
async function race(round, one, other) {
  return round % 2 ? Promise.all([one(), other()]) : (await Promise.all([other(), one()])).reverse();
}

test('twenty simultaneous submissions make one application', async () => {
  const owner = await newRecruiter(server);
  const { id } = await publish(owner);
  const outcomes = await Promise.all(Array.from({ length: 20 }, send(candidate, id)));
  expect(outcomes.sort()).toEqual(['201', ...Array(19).fill('409 already_applied')]);
  expect(await owner.all('listApplications')).toHaveLength(1);
  expect(await noticeKinds(owner)).toEqual(['submitted']);
});

test.each(ROUNDS)('withdraw against hire has one winner (%i)', async (round) => {
  const { id, read } = await applicationIn(server, 'offer', { recruiter, candidate });
  const outcomes = await race(round, move(candidate, id, 'withdrawn'), move(recruiter, id, 'hired'));
  expect(outcomes.toSorted()).toEqual(['200', '409 illegal_move']);
  const winner = outcomes[0] === '200' ? 'withdrawn' : 'hired';
  expect(story(await read())).toEqual(['submitted', 'in_review', 'interview', 'offer', winner]);
});

test.each(ROUNDS)('Offer after rejection (%i)', async (round) => {
  const { id, read } = await applicationIn(server, 'interview', { recruiter, candidate });
  const outcomes = await race(
    round,
    move(recruiter, id, 'rejected', 'interview'),
    move(admin, id, 'offer', 'interview')
  );
  expect(outcomes.toSorted()).toEqual(['200', '409 illegal_move']);
  const [status, loser] = outcomes[0] === '200' ? (['rejected', admin] as const) : (['offer', recruiter] as const);
  const after = await read();
  expect(story(after)).toEqual(['submitted', 'in_review', 'interview', status]);
  expect(after.tasks).toHaveLength(status === 'offer' ? 1 : 0);
  expect((await loser.ok('getApplication', { id })).status).toBe(status);
});

test.each(ROUNDS)(
  "two candidates for one recruiter's slot: one gets it, the other chooses again (%i)",
  async (round) => {
    const slots = slotsIn(server, round, round + 0.5);
    const scenes = [
      await invited(server, { slots }, { recruiter, candidate }),
      await invited(server, { slots }, { recruiter, candidate: rival }),
    ];
    const outcomes = await race(round, scenes[0].choose, scenes[1].choose);
    expect(outcomes.toSorted()).toEqual(['200', '409 slot_taken']);
    const loser = scenes[outcomes.indexOf('409 slot_taken')];
    expect(await loser.read()).toMatchObject({ step: 'choose_slot', tasks: [{ done: false }] });
    expect(await loser.choose(1)).toBe('200');
  }
);

test.each(ROUNDS)('an application that arrives as the posting closes is refused or told (%i)', async (round) => {
  const { id } = await publish(recruiter);
  const close = () => recruiter.ok('movePosting', { id, body: { status: 'closed' } });
  const [outcome] = await race(round, send(candidate, id), close);
  const [sent] = await candidate.all('listApplications', { query: { postingId: id } });
  expect([
    ['201', ['submitted', 'posting_closed']],
    ['409 posting_unavailable', undefined],
  ]).toContainEqual([outcome, sent && story(await candidate.ok('getApplication', { id: sent.id }))]);
});

test.each(ROUNDS)('a recruiter and a candidate who leave amid all kinds of work strand nothing (%i)', async (round) => {
  const leaver = await newColleague(server, admin);
  const leaving = await invited(server, {}, { recruiter: leaver });
  const { id, posting } = leaving;
  const chat = await chatAbout(leaver, id);
  const [left, deleted, applied, ...others] = await Promise.all([
    round % 2 ? admin.outcome('removeMember', { id: leaver.id }) : leaver.outcome('deleteAccount'),
    leaving.candidate.outcome('deleteAccount'),
    send(rival, posting.id)(),
    leaving.choose(),
    leaver.outcome('addTask', { id, body: { title: 'Zeugnis' } }),
    move(admin, id, 'offer')(),
    write(leaver, chat).then(
      ({ error }) => error?.code,
      () => 'signed out'
    ),
  ]);
  expect([left, deleted, applied]).toEqual(['204', '204', '201']);
  expect(others.join()).not.toContain('internal');
  expect(await admin.all('listApplications', { query: { postingId: posting.id } })).toMatchObject([
    { status: 'submitted', recruiterId: admin.id },
    { status: 'withdrawn', candidateName: null },
  ]);
  expect(await admin.ok('getApplication', { id })).toMatchObject({ tasks: [], interviews: [{ state: 'cancelled' }] });
});
