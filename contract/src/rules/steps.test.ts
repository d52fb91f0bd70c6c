import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applicationStatuses, interviewStates } from '../enums';
import { isOpen } from './moves';
import { nextStep, turnOfStep } from './steps';

const atHour = (hour) => new Date(Date.UTC(2027, 0, 1) + hour * 3_600_000);
const slot = (hour) => ({ start: atHour(hour).toISOString(), end: atHour(hour + 1).toISOString() });
const interviewAt = (state, hours) => ({
  state,
  slots: hours.map(slot),
  chosenStart: state === 'confirmed' && hours.length ? slot(hours[0]).start : null,
});

const facts = fc.record({
  status: fc.constantFrom(...applicationStatuses, 'interview', 'interview'),
  interview: fc.option(
    fc
      .tuple(fc.constantFrom(...interviewStates), fc.array(fc.nat(20), { maxLength: 5 }))
      .map((parts) => interviewAt(...parts)),
    { nil: undefined }
  ),
  offerAccepted: fc.boolean(),
  hasOpenRecruiterTask: fc.boolean(),
});

test("it is someone's turn exactly while an application is open", () => {
  const holds = fc.property(facts, fc.nat(22), (facts, hour) => {
    expect(turnOfStep[nextStep(facts, atHour(hour))] !== 'nobody').toBe(isOpen(facts.status));
  });
  fc.assert(holds, { seed: 3, numRuns: 500 });
});

test('time alone ends every wait for a slot or an interview, and changes no other step', () => {
  const holds = fc.property(facts, fc.nat(22), (facts, hour) => {
    const step = nextStep(facts, atHour(hour));
    const later = { choose_slot: 'propose_slots', attend_interview: facts.hasOpenRecruiterTask ? 'do_task' : 'decide' };
    expect(nextStep(facts, atHour(22))).toBe(later[step] ?? step);
  });
  fc.assert(holds, { seed: 4, numRuns: 500 });
});

test.each([
  ['proposed', [1, 5], 4.9, 'choose_slot'],
  ['proposed', [1, 5], 5, 'propose_slots'],
  ['confirmed', [1, 5], 1.9, 'attend_interview'],
  ['confirmed', [1, 5], 2, 'decide'],
  ['confirmed', [], 0, 'decide'],
  ['declined', [5], 0, 'propose_slots'],
  ['cancelled', [5], 0, 'propose_slots'],
])('an interview that is %s with slots at %j, at hour %d: %s', (state, hours, now, step) => {
  const rest = { offerAccepted: false, hasOpenRecruiterTask: false };
  expect(nextStep({ status: 'interview', interview: interviewAt(state, hours), ...rest }, atHour(now))).toBe(step);
});
