import { applicationStatuses, employmentTypes } from '@nahstelle/contract';
import { afterAll, expect, test } from 'vitest';
import { companies } from '../companies/tables';
import { listTowns } from '../places';
import { Client } from '../testing/client';
import { openTestDatabase, scratchFolder } from '../testing/databases';
import { signUp } from '../testing/people';
import { runServer } from '../testing/running';
import { testServer } from '../testing/server';
import { prepareFor } from './prepare';

const real = await testServer();
const demo = await runServer(await openTestDatabase(), { DATA_DIR: scratchFolder() }, { mode: 'demo' });
afterAll(demo.stop);

const count = async (query = {}) => (await demo.guest.ok('countPostings', { query })).total;

test('the demo has about 400 companies and 2,000 postings of every type, most around Cologne', async () => {
  expect(await demo.db.$count(companies)).toBeCloseTo(400, -2);
  expect(await count()).toBeCloseTo(2000, -2.5);
  expect(await count({ postcode: '50667' })).toBeGreaterThan(500);
  for (const types of employmentTypes) expect(await count({ types })).toBeGreaterThan(300);
});

test('every large city has postings', async () => {
  for (const { name, geo } of listTowns().filter(({ population }) => population >= 100_000)) {
    expect(await count(geo), name).toBeGreaterThan(0);
  }
});

test('both sample accounts sign in, and have applications in every status', async () => {
  const { sampleAccounts } = await demo.guest.ok('getServerInfo');
  expect(sampleAccounts.map(({ role }) => role)).toEqual(['candidate', 'recruiter']);
  for (const body of sampleAccounts) {
    const user = new Client(demo.url, (await demo.guest.ok('signIn', { body })).token);
    const statuses = (await user.all('listApplications')).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set(applicationStatuses));
  }
});

test('a second start adds nothing', async () => {
  const before = await count();
  await prepareFor(demo.context);
  expect(await count()).toBe(before);
});

test('sample accounts never join real ones', async () => {
  expect((await real.guest.ok('getServerInfo')).sampleAccounts).toEqual([]);
  await signUp(real, 'candidate');
  await expect(prepareFor({ ...real.context, settings: demo.context.settings })).rejects.toThrow('real accounts');
  await expect(prepareFor({ ...demo.context, settings: real.context.settings })).rejects.toThrow('sample accounts');
});
