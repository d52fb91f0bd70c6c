import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startLetterService } from '../testing/letter-service';
import { newCandidate, newRecruiter, publish } from '../testing/people';
import { testServer } from '../testing/server';

const service = await startLetterService();
afterAll(service.close);
beforeEach(() => void (service.behaviour = 'write'));
const server = await testServer({ LETTER_SERVICE_URL: service.url, LOG_LEVEL: 'silent' });
const posting = await publish(await newRecruiter(server));
const drafting = { body: { postingId: posting.id } };

test('without a model server, the built-in composer writes from the profile', async () => {
  const { settings } = server.context;
  const { letterService } = settings;
  settings.letterService = undefined;
  onTestFinished(() => void (settings.letterService = letterService));
  const { text } = await (await newCandidate(server)).ok('draftLetter', drafting);
  for (const fact of [posting.title, 'Musterholz GmbH', 'Martin Mustermeister', 'Muster-Realschule', 'Lena Beispiel']) {
    expect(text).toContain(fact);
  }
});

test('a model server gets profile fields and posting text, and no birth year, address or document', async () => {
  const candidate = await newCandidate(server, { birthYear: 1987 });
  expect((await candidate.ok('draftLetter', drafting)).text).toContain(`"${posting.title}"`);
  const sent = JSON.stringify(service.requests.at(-1));
  expect(sent).toMatch(/in German.*Muster-Realschule.*Türen und Treppen/);
  expect(sent).not.toMatch(new RegExp(`1987|50667|PDF|Lebenslauf|${candidate.email}|${candidate.id}`));
});

test('an error, a 429, half a letter or no answer in time is "Drafting unavailable"', async () => {
  const candidate = await newCandidate(server);
  const expectUnavailable = async () =>
    expect(await candidate.call('draftLetter', drafting)).toMatchObject({
      status: 503,
      body: { error: { message: 'Drafting unavailable, write your own' } },
    });
  for (service.behaviour of [500, 429, 200, 'break off'] as const) await expectUnavailable();

  service.behaviour = 'hang';
  const soon = AbortSignal.timeout(50);
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(soon);
  onTestFinished(() => timeout.mockRestore());
  await expectUnavailable();
  expect(timeout.mock.calls[0][0]).toBeLessThan(15_000);
});

test('a candidate has ten drafts in a German day, and failed ones do not count', async () => {
  const candidate = await newCandidate(server);
  const draft = () => candidate.outcome('draftLetter', drafting);
  server.clock.set('2027-01-11T22:30:00.000Z');
  service.behaviour = 500;
  await draft();
  service.behaviour = 'write';
  const outcomes = await Promise.all(Array.from({ length: 12 }, draft));
  expect(outcomes.sort()).toEqual([...Array(10).fill('200'), '429 draft_limit', '429 draft_limit']);
  server.clock.set('2027-01-11T23:00:00.000Z');
  expect(await draft()).toBe('200');
});
