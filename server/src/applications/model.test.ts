import { turnOfStep } from '@nahstelle/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '../testing/server';
import { actions, Model, passTime } from './testing/model';
import { applicationIn, story } from './testing/scenes';

const server = await testServer();

async function expectAgreement(model: Model) {
  const { read, candidate, recruiter } = model.scene;
  const application = await read();
  const { status, statusHistory, interviews, tasks, timeline, turn, turnSince } = application;
  const kinds = (tasks) => tasks.flatMap(({ kind, done }) => (done ? [] : kind)).sort();
  const times = timeline.map(({ at }) => at);

  expect([status, statusHistory.map((move) => move.status)]).toEqual([model.status, model.history]);
  expect(timeline.flatMap((event) => event.status ?? [])).toEqual(model.history);
  expect(times).toEqual(times.toSorted());
  expect(interviews).toMatchObject(model.interviews);
  expect(await recruiter.all('listInterviews')).toMatchObject(model.pending ? [model.pending] : []);
  expect([kinds(tasks), kinds(await candidate.all('listTasks'))]).toEqual([model.openTaskKinds, model.openTaskKinds]);
  expect(story(application).filter((kind) => kind === 'offer_overdue')).toHaveLength(Number(model.offer.overdue));
  // No dead end: while it is open it is someone's turn, and the candidate's only with a task to do.
  expect(turn === 'nobody').toBe(!model.isOpen);
  if (turn === 'candidate') expect(model.openTaskKinds).not.toEqual([]);
  if (turn === 'both') expect(model.pending?.state).toBe('confirmed');
  if (model.openTaskKinds.some((kind) => kind !== 'custom')) expect(turn).toBe('candidate');
  expect(turnSince >= application.createdAt && turnSince <= model.now).toBe(true);
  return application;
}

test('after each of many random actions, history, tasks and interviews agree with the status', async () => {
  const weights = {
    choose: 8,
    forward: 5,
    wait: 6,
    answerOffer: 4,
    completeTask: 4,
    remind: 4,
    decline: 3,
    cancel: 3,
    propose: 3,
    addTask: 1,
    end: 1,
  };
  const name = fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
  const series = fc.array(fc.tuple(fc.tuple(name, name, name), fc.nat(11)), { minLength: 18, maxLength: 18 });
  const reached = new Set<string>();

  const holds = fc.asyncProperty(series, async (steps) => {
    const model = new Model(server, await applicationIn(server, 'submitted'));
    let application = await expectAgreement(model);
    let afterTheEnd = 0;
    for (const [names, dice] of steps) {
      if (!model.isOpen && ++afterTheEnd > 3) break;
      // The first of three that is allowed, so that most steps get somewhere and some are refused.
      const name = names.find((name) => name === 'wait' || actions[name](model, dice, application).allowed) ?? names[0];
      if (name === 'wait') {
        await passTime(model, dice);
      } else {
        const { call, allowed, effect } = actions[name](model, dice, application);
        const [side, route, id, body] = call;
        if (!id) continue;
        const reply = await model.scene[side].call(route, { id, body });
        expect(allowed ? [200, 201] : [400, 409], name).toContain(reply.status);
        if (allowed) effect(reply.body);
      }
      application = await expectAgreement(model);
      for (const seen of [application.step, ...story(application)]) reached.add(seen);
    }
  });
  await fc.assert(holds, { seed: 1, numRuns: 12, unbiased: true, endOnFailure: true });

  // The seed is one whose series reach every step and each of these events.
  const events = ['slots_lapsed', 'slots_declined', 'interview_cancelled', 'task_done', 'offer_overdue', 'reminder'];
  expect([...Object.keys(turnOfStep), ...events].filter((wanted) => !reached.has(wanted))).toEqual([]);
});
