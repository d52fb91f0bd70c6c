import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../platform/clock';
import { advance, applyTo, newCandidate, newRecruiter, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { chatAbout, write } from '../testing/socket';
import { applicationIn, noticeKinds, story } from './testing/scenes';

const server = await testServer();

const writeInChat = async (sender, applicationId) => write(sender, await chatAbout(sender, applicationId));

describe('reminders', () => {
  test('after 10 silent days a candidate may send one reminder for each status', async () => {
    const { id, candidate, recruiter, read } = await applicationIn(server, 'submitted');
    const remind = () => candidate.outcome('remind', { id });
    server.clock.advance(10 * DAY - HOUR);
    await recruiter.ok('getApplication', { id });
    expect([(await read()).canRemind, await remind()]).toEqual([false, '409 reminder_unavailable']);
    server.clock.advance(HOUR);
    expect([(await read()).canRemind, await remind()]).toEqual([true, '200']);
    expect([(await read()).canRemind, await remind()]).toEqual([false, '409 reminder_unavailable']);
    expect(await noticeKinds(recruiter)).toEqual(['reminder', 'submitted']);

    await advance(recruiter, id, 'in_review');
    expect(await remind()).toBe('409 reminder_unavailable');
    server.clock.advance(10 * DAY);
    expect(await remind()).toBe('200');
    expect(story(await read())).toEqual(['submitted', 'seen', 'reminder', 'in_review', 'reminder']);
  });

  test("a company is not silent when it has written, or when it is the candidate's turn", async () => {
    const answered = await applicationIn(server, 'in_review');
    const asked = await applicationIn(server, 'in_review', answered);
    const offered = await applicationIn(server, 'offer', answered);
    server.clock.advance(11 * DAY);
    await writeInChat(answered.recruiter, answered.id);
    await writeInChat(asked.candidate, asked.id);
    const after = [await answered.read(), await asked.read(), await offered.read()];
    expect(after.map(({ canRemind }) => canRemind)).toEqual([false, true, false]);
  });
});

describe('response time', () => {
  async function company(applications) {
    const people = { recruiter: await newRecruiter(server), candidate: await newCandidate(server) };
    const scenes = [];
    while (scenes.length < applications) scenes.push(await applicationIn(server, 'submitted', people));
    const days = async () => (await server.guest.ok('getCompany', { id: people.recruiter.companyId })).responseDays;
    return { ...people, ids: scenes.map(({ id }) => id), postingId: scenes[0].posting.id, days };
  }

  test('is the median days to a task, message, interview or decision, counting those still waiting', async () => {
    const { recruiter, ids, postingId, days } = await company(7);
    for (const id of ids.slice(0, 4)) await advance(recruiter, id, 'in_review');
    server.clock.advance(2 * DAY);
    expect(await days()).toBe(2);

    await recruiter.ok('addTask', { id: ids[0], body: { title: 'Zeugnis' } });
    await writeInChat(recruiter, ids[1]);
    await recruiter.ok('moveApplication', { id: ids[2], body: { status: 'interview' } });
    server.clock.advance(3 * DAY);
    expect(await days()).toBe(5);
    await recruiter.ok('moveApplication', { id: ids[3], body: { status: 'rejected' } });
    server.clock.advance(9 * DAY);
    await recruiter.ok('moveApplication', { id: ids[0], body: { status: 'rejected' } });
    expect(await days()).toBe(5);
    expect((await server.guest.ok('getPosting', { id: postingId })).responseDays).toBe(5);
  });

  test('needs five applications; one withdrawn at once does not count, one given up on does', async () => {
    const { candidate, recruiter, ids, days } = await company(5);
    const withdraw = (id) => candidate.ok('moveApplication', { id, body: { status: 'withdrawn' } });
    await withdraw(ids[0]);
    expect(await days()).toBeNull();
    await applicationIn(server, 'submitted', { candidate, recruiter });
    server.clock.advance(12 * DAY);
    for (const id of ids.slice(1)) await withdraw(id);
    server.clock.advance(5 * DAY);
    expect(await days()).toBe(12);
  });
});

test('the pipeline is counted, filtered, searched and paged, and what waits comes longest first', async () => {
  const recruiter = await newRecruiter(server);
  const [baker, cook] = [await publish(recruiter, { title: 'Bäcker/in' }), await publish(recruiter, { title: 'Koch' })];
  const [lena, joerg] = [await newCandidate(server), await newCandidate(server, { firstName: 'Jörg' })];
  const [first, second, third] = [
    (await applyTo(lena, baker.id)).id,
    (await applyTo(joerg, baker.id)).id,
    (await applyTo(joerg, cook.id)).id,
  ];
  await advance(recruiter, second, 'offer');
  await advance(recruiter, first, 'in_review');
  const listed = async (query, reader: any = recruiter) =>
    (await reader.all('listApplications', { query: { limit: 1, ...query } })).map(({ id }) => id);

  expect(await listed({})).toEqual([third, second, first]);
  expect(await listed({ waiting: true })).toEqual([third, first]);
  expect(await listed({ waiting: true }, joerg)).toEqual([second]);
  expect(await listed({ status: 'offer,in_review' })).toEqual([second, first]);
  expect(await listed({ postingId: cook.id })).toEqual([third]);
  expect(await listed({ q: 'JOERG baecker' })).toEqual([second]);
  expect(await listed({ q: '%' })).toEqual([]);
  expect(await recruiter.ok('countApplications', { query: { postingId: baker.id } })).toEqual({
    byStatus: { submitted: 0, in_review: 1, interview: 0, offer: 1, hired: 0, rejected: 0, withdrawn: 0 },
    waiting: 1,
  });
});
