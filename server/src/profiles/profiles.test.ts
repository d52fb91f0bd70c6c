import { expect, test } from 'vitest';
import { newCandidate, signUp, upload } from '../testing/people';
import { testServer } from '../testing/server';

const server = await testServer();

test('completeness grows by 20, 30, 20, 15 and 15, and fields left out keep their values', async () => {
  const candidate = await signUp(server, 'candidate');
  const after = async (body) => (await candidate.ok('changeProfile', { body })).completeness;
  expect(await after({ firstName: 'Lena', lastName: 'Beispiel' })).toBe(0);
  expect(await after({ postcode: '50667' })).toBe(20);
  await upload(candidate, { kind: 'certificate' });
  expect(await after({})).toBe(20);
  const resume = await upload(candidate);
  expect(await after({})).toBe(50);
  expect(await after({ education: [{ school: 'Musterschule', degree: '', from: '2020-08', to: null }] })).toBe(70);
  expect(await after({ experience: [{ employer: 'Muster AG', title: 'Aushilfe', from: '2025-01' }] })).toBe(85);
  expect(await after({ languages: [{ code: 'de', level: 'native' }] })).toBe(100);
  await candidate.ok('deleteDocument', { id: resume.id });
  expect(await after({ completeness: 100 })).toBe(70);
});

test('Postcode as typed, and Leading zero: in a profile', async () => {
  const candidate = await newCandidate(server);
  const save = (postcode) => candidate.ok('changeProfile', { body: { postcode } });
  for (const typed of [' 50667 ', 'D-50667', '50667 Köln']) expect((await save(typed)).postcode).toBe('50667');
  expect((await save('01097')).geo).toEqual({ lat: expect.closeTo(51.07, 1), lng: expect.closeTo(13.74, 1) });
  const refusal = async (postcode) => (await candidate.faults('changeProfile', { body: { postcode } })).postcode;
  expect(await refusal('1097')).toBe('A postcode has five digits.');
  expect(await refusal('00000')).toBe('This postcode is unknown.');
  expect((await candidate.ok('getProfile')).postcode).toBe('01097');
  expect(await save('')).toMatchObject({ postcode: null, geo: null });
});

test('months and years are read as typed, and a profile can be sent back as it came', async () => {
  const candidate = await newCandidate(server, {
    birthYear: '2008',
    experienceYears: '1,5',
    education: [{ school: 'Musterschule', from: '8/2019', to: '06.2025' }],
    desiredTypes: ['skilled', 'skilled'],
  });
  const profile = await candidate.ok('getProfile');
  expect(profile).toMatchObject({
    birthYear: 2008,
    experienceYears: 1.5,
    education: [{ from: '2019-08', to: '2025-06' }],
    desiredTypes: ['skilled'],
  });
  expect(await candidate.ok('changeProfile', { body: profile })).toEqual(profile);
});

test('a bad entry is named, and nothing of the change is saved', async () => {
  const candidate = await newCandidate(server);
  const german = { code: 'de', level: 'B2' };
  const body = {
    firstName: 'Mia',
    education: [{ school: 'S', from: '2024-08', to: '2020-07' }],
    languages: [german, german],
  };
  expect(await candidate.faults('changeProfile', { body })).toEqual({
    'education.0.to': 'The end is before the start.',
    languages: 'This is listed twice.',
  });
  expect(await candidate.faults('changeProfile', { body: { birthYear: 2028 } })).toHaveProperty('birthYear');
  expect((await candidate.ok('getProfile')).firstName).toBe('Lena');
});

test('nobody whose birth year says under 16 is open to opportunities', async () => {
  const candidate = await newCandidate(server, { birthYear: 2011, openToOpportunities: true });
  expect(await candidate.ok('changeProfile', { body: { birthYear: 2012 } })).toMatchObject({
    birthYear: 2012,
    openToOpportunities: false,
  });
  expect(await candidate.faults('changeProfile', { body: { openToOpportunities: true } })).toEqual({
    openToOpportunities: 'This is possible from the age of 16.',
  });
  expect((await candidate.ok('getProfile')).openToOpportunities).toBe(false);
});
