import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completeness, meetsLanguage, meetsQualification, missingToApply } from './profile';

test('completeness is the sum of its parts, and applying needs name, résumé and education', () => {
  const parts = fc.array(fc.boolean(), { minLength: 7, maxLength: 7 });
  const holds = fc.property(parts, ([first, last, postcode, resume, education, experience, languages]) => {
    const list = (isFilled) => (isFilled ? [{}, {}] : []);
    const profile = {
      ...{ firstName: first ? 'Lena' : '', lastName: last ? 'Beispiel' : '', postcode: postcode ? '50667' : null },
      ...{ education: list(education), experience: list(experience), languages: list(languages) },
    };
    const sum = 20 * +(first && last && postcode) + 30 * +resume + 20 * +education + 15 * +experience + 15 * +languages;
    expect(completeness(profile, resume)).toBe(sum);
    const missing = [!(first && last) && 'name', !resume && 'resume', !education && 'education'].filter(Boolean);
    expect(missingToApply(profile, resume)).toEqual(missing);
  });
  fc.assert(holds, { seed: 2, numRuns: 500 });
});

test('a requirement is met by its own level or a higher one, in that language', () => {
  const held = ['Realschule', 'Abitur', 'vocational'] as const;
  expect(held.map((level) => meetsQualification(level, 'Abitur'))).toEqual([false, true, true]);
  const meetsC2 = (code, level) => meetsLanguage([{ code, level }], { code: 'de', level: 'C2' });
  expect(['C1', 'C2', 'native'].map((level) => meetsC2('de', level))).toEqual([false, true, true]);
  expect(meetsC2('en', 'native')).toBe(false);
});
