import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applicationStatuses, roles, type ApplicationStatus } from '../enums';
import { isActive, isOpen, legalMoves, stages } from './moves';

test('any series of legal moves takes the stages in order, and ends in a final status within four moves', () => {
  const choices = fc.array(fc.tuple(fc.constantFrom(...roles, 'recruiter'), fc.nat(3)), { minLength: 4 });
  const holds = fc.property(choices, (choices) => {
    const history: ApplicationStatus[] = ['submitted'];
    for (const [role, dice] of choices) {
      const next = legalMoves(history.at(-1), role).at(dice ? 0 : -1);
      if (next) history.push(next);
    }
    const last = history.pop();
    expect(history).toEqual(stages.slice(0, history.length));
    expect(history.length === 4 ? ['hired', 'rejected', 'withdrawn'] : ['rejected', 'withdrawn']).toContain(last);
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
});

test.each(applicationStatuses)('from %s, each side can end an open application, and only in its own way', (status) => {
  expect(legalMoves(status, 'candidate')).toEqual(isOpen(status) ? ['withdrawn'] : []);
  expect(legalMoves(status, 'recruiter').filter((next) => !isActive(next))).toEqual(isOpen(status) ? ['rejected'] : []);
  expect(isActive(status)).toBe(isOpen(status) || status === 'hired');
});
