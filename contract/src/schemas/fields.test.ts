import { expect, test } from 'vitest';
import { issueText } from '../texts/faults';
import { decimal, euros, integer } from './fields';

test.each([
  ['4', 'At least 5.', decimal(5, 200)],
  ['200,5', 'At most 200.', decimal(5, 200)],
  ['weit', 'Please enter a number.', decimal(5, 200)],
  ['2,5', 'Please enter a whole number.', integer(1, 100)],
  ['0', 'At least 1.', integer(1, 100)],
  ['200.000 €', 'At most 100000.', euros],
])('the number %s is refused with its cause: %s', (typed, cause, schema) => {
  expect(issueText(schema.safeParse(typed).error.issues[0], 'en')).toBe(cause);
});
