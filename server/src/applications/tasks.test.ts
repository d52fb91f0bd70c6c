import { describe, expect, test } from 'vitest';
import { dateOf, DAY, plus } from '../platform/clock';
import { newRecruiter, PDF, upload } from '../testing/people';
import { testServer } from '../testing/server';
import { applicationIn, noticeKinds, story, wait } from './testing/scenes';

const server = await testServer();
const recruiter = await newRecruiter(server);
const inDays = (days) => plus(server.clock.now(), days * DAY);

describe('tasks', () => {
  test('open tasks are listed by due date, undated last, and stay when overdue', async () => {
    const { id, candidate } = await applicationIn(server, 'in_review', { recruiter });
    for (const [title, dueAt] of [['undated'], ['late', inDays(5)], ['soon', inDays(1)], ['undated', null]]) {
      await recruiter.ok('addTask', { id, body: { title, dueAt } });
    }
    await wait(server, 2 * DAY);
    const tasks = await candidate.all('listTasks', { query: { limit: 1 } });
    expect(tasks.map(({ title }) => title)).toEqual(['soon', 'late', 'undated', 'undated']);
    expect(tasks[0]).toMatchObject({ source: 'recruiter', done: false, companyName: 'Musterholz GmbH' });
  });

  test('a document that was asked for joins the application and its timeline', async () => {
    const { id, candidate, read } = await applicationIn(server, 'in_review', { recruiter });
    const task = await recruiter.ok('addTask', { id, body: { title: 'Zeugnis', needsDocument: true } });
    expect(await read()).toMatchObject({ step: 'do_task', turn: 'candidate' });
    const done = (documentId?) => ({ id: task.id, body: { done: true, documentId } });
    expect(await candidate.faults('completeTask', done())).toHaveProperty('documentId');
    expect(await candidate.faults('completeTask', done((await upload(recruiter)).id))).toHaveProperty('documentId');

    const certificate = await upload(candidate, { kind: 'certificate' });
    expect(await recruiter.outcome('getDocumentFile', { id: certificate.id })).toBe('404 not_found');
    expect(await candidate.ok('completeTask', done(certificate.id))).toMatchObject({ done: true });
    const after = await read();
    expect(after).toMatchObject({ turn: 'company', documentIds: [candidate.resumeId, certificate.id] });
    expect(after.timeline.at(-1)).toMatchObject({ kind: 'task_done', subject: 'Zeugnis' });
    expect(await recruiter.ok('getDocumentFile', { id: certificate.id })).toEqual(PDF);
    expect(await noticeKinds(recruiter)).toContain('task_done');
    expect(await candidate.outcome('completeTask', done(certificate.id))).toBe('409 illegal_move');
  });

  test('a task cannot be due in the past, or belong to a closed application', async () => {
    const { id } = await applicationIn(server, 'submitted', { recruiter });
    const body = { title: 'Zeugnis' };
    expect(await recruiter.faults('addTask', { id, body: { ...body, dueAt: inDays(-1) } })).toHaveProperty('dueAt');
    await recruiter.ok('moveApplication', { id, body: { status: 'rejected' } });
    expect(await recruiter.outcome('addTask', { id, body })).toBe('409 illegal_move');
  });
});

describe('offers', () => {
  async function offered(offer = {}) {
    const scene = await applicationIn(server, 'interview', { recruiter });
    await recruiter.ok('moveApplication', { id: scene.id, body: { status: 'offer', offer } });
    const answer = (body) => scene.candidate.outcome('answerOffer', { id: scene.id, body });
    return { ...scene, answer };
  }

  test('an offer carries its terms and gives a task that is due at the end of the German day', async () => {
    const terms = { startDate: '2027-08-01', answerBy: '2027-06-30', note: 'Wir freuen uns!' };
    const { candidate, read } = await offered({ ...terms, salary: '1.100 €' });
    expect((await read()).offer).toEqual({ ...terms, salary: 1100, acceptedAt: null });
    expect(await candidate.all('listTasks')).toMatchObject([
      { title: 'Answer offer', source: 'system', dueAt: '2027-06-30T21:59:59.999Z' },
    ]);
  });

  test('accepting leaves the status, and prompts the recruiter to confirm the hire', async () => {
    const { candidate, answer, read } = await offered();
    expect(await answer({ accept: true })).toBe('200');
    expect(await read()).toMatchObject({ status: 'offer', step: 'confirm_hire', turn: 'company' });
    expect(await candidate.all('listTasks')).toEqual([]);
    expect(await noticeKinds(recruiter)).toContain('offer_accepted');
    expect(await answer({ accept: true })).toBe('409 illegal_move');
  });

  test('declining withdraws', async () => {
    const { answer, read } = await offered();
    await answer({ accept: false, note: 'Ich habe etwas anderes.' });
    expect((await read()).timeline.at(-1)).toMatchObject({ status: 'withdrawn', note: 'Ich habe etwas anderes.' });
    expect(await noticeKinds(recruiter)).toContain('offer_declined');
    expect(await answer({ accept: true })).toBe('409 illegal_move');
  });

  test('when the date passes both are told once, and the offer stays open', async () => {
    const { candidate, answer, read } = await offered({ answerBy: dateOf(inDays(1)) });
    await wait(server, DAY);
    expect(story(await read())).not.toContain('offer_overdue');
    await wait(server, DAY);
    await wait(server, DAY);
    for (const side of [candidate, recruiter]) {
      expect((await noticeKinds(side)).filter((kind) => kind === 'offer_overdue')).toHaveLength(1);
    }
    expect(await answer({ accept: true })).toBe('200');
  });

  test('there is nothing to answer before an offer, and its date cannot be past', async () => {
    const { id, candidate } = await applicationIn(server, 'interview', { recruiter });
    const body = { status: 'offer', offer: { answerBy: dateOf(inDays(-1)) } };
    expect(await recruiter.faults('moveApplication', { id, body })).toEqual({
      'offer.answerBy': 'This is in the past.',
    });
    expect(await candidate.outcome('answerOffer', { id, body: { accept: false } })).toBe('409 illegal_move');
  });
});
