import { employmentTypes, industries, languageCodes, languageLevels, qualifications } from '@nahstelle/contract';
import { sql } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { suspendCompany } from '../moderation/companies';
import { rows } from '../platform/database';
import { fileForm, newRecruiter, postingFields, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { png } from '../testing/world';
import { rebuildSearch } from './testing/rebuild';
import { plant, postingAt } from './testing/plant';

const server = await testServer();
const { guest, db, context } = server;

const markers = async (query) => (await guest.ok('getMarkers', { query })).markers;

/** The number of matches, on which list and markers must agree. */
async function total(query) {
  const list = await guest.ok('searchPostings', { query: { ...query, limit: 100 } });
  expect([list.items.length, (await guest.ok('getMarkers', { query })).total]).toEqual([list.total, list.total]);
  return list.total;
}

const edit = (recruiter, { id, version }, fields) =>
  recruiter.ok('changePosting', { id, body: { ...postingFields, ...fields, version } });

afterEach(async () => {
  const index = async () => [
    await rows(db, sql`select * from search_postings order by posting_id`),
    await rows(db, sql`select * from search_sites order by site_id`),
  ];
  const followed = await index();
  await rebuildSearch(db);
  expect(followed).toEqual(await index());
});

test('only published postings are found, from the moment that the status changes', async () => {
  const recruiter = await newRecruiter(server);
  const { id } = await recruiter.ok('createPosting', { body: { ...postingFields, address: '01097 Dresden' } });
  expect(await total({ postcode: '01097' })).toBe(0);
  for (const status of ['published', 'paused', 'published', 'closed']) {
    await recruiter.ok('movePosting', { id, body: { status } });
    expect(await total({ postcode: '01097' }), status).toBe(Number(status === 'published'));
  }
  expect(await markers({ postcode: '01097' })).toEqual([]);
});

test('an edit changes what finds the posting, and where', async () => {
  const recruiter = await newRecruiter(server);
  const posting = await publish(recruiter, { address: '24103 Kiel' });
  await edit(recruiter, posting, { title: 'Bootsbauer/in', type: 'skilled', address: '18055 Rostock' });
  expect(await total({ postcode: '24103' })).toBe(0);
  expect(await total({ postcode: '18055', q: 'tischler' })).toBe(0);
  expect(await total({ postcode: '18055', q: 'boot', types: 'skilled' })).toBe(1);
});

test('a pin moves every posting of its site', async () => {
  const recruiter = await newRecruiter(server);
  const address = 'Musterweg 1, 80331 München';
  await publish(recruiter, { address });
  const geo = { lat: 48.25, lng: 11.65 };
  await publish(recruiter, { address, geo });
  expect(await total({ postcode: '80331', radiusKm: 5 })).toBe(0);
  expect(await markers({ ...geo, radiusKm: 5, types: 'apprenticeship' })).toMatchObject([{ ...geo, count: 2 }]);
});

test('a company is found by its new name only, and not at all once suspended', async () => {
  const recruiter = await newRecruiter(server, { name: 'Altname KG' });
  await publish(recruiter, { address: '79098 Freiburg' });
  await recruiter.ok('changeCompany', { id: recruiter.companyId, body: { name: 'Neuname KG' } });
  expect(await total({ q: 'altname' })).toBe(0);
  expect(await markers({ q: 'neuname' })).toMatchObject([{ name: 'Neuname KG', count: 1 }]);
  await suspendCompany(context, recruiter.companyId);
  expect(await total({ postcode: '79098' })).toBe(0);
});

test('a marker shows a new logo at once', async () => {
  const recruiter = await newRecruiter(server);
  const { siteId } = await publish(recruiter, { address: '28195 Bremen' });
  const { logoPath } = await recruiter.ok('uploadLogo', {
    id: recruiter.companyId,
    body: fileForm(await png(), 'logo.png'),
  });
  expect(await markers({ siteId })).toMatchObject([{ logoPath }]);
});

test('publishing, pausing, moving the pin and renaming at the same time leave the index right', async () => {
  const recruiter = await newRecruiter(server);
  const { companyId } = recruiter;
  const earlier = await Promise.all(Array.from({ length: 12 }, () => publish(recruiter)));
  await Promise.all(
    earlier.flatMap((posting, index) => [
      publish(recruiter),
      index % 2
        ? recruiter.ok('movePosting', { id: posting.id, body: { status: 'paused' } })
        : edit(recruiter, posting, { geo: { lat: 50.9 + index / 1000, lng: 6.9 } }),
      recruiter.ok('changeCompany', { id: companyId, body: { name: `Wechselhaft ${index}.` } }),
    ])
  );
  const { name, sites } = await guest.ok('getCompany', { id: companyId });
  expect(await markers({ postcode: '50667' })).toMatchObject([{ ...sites[0].geo, count: 18 }]);
  expect(await total({ q: name })).toBe(18);
});

test('the index knows every type, industry, qualification, language and level of the contract', async () => {
  const site = { id: 'site', lat: 52.5, lng: 13.4, company: { id: 'company', name: 'Vielfalt AG' } };
  const postings = languageCodes.map((code, index) => {
    const inTurn = (values) => values[index % values.length];
    return postingAt(code, site, {
      type: inTurn(employmentTypes),
      industry: inTurn(industries),
      required_qualification: inTurn(qualifications),
      languages: [{ code, level: inTurn(languageLevels) }],
    });
  });
  await plant(context.database, postings);
  for (const { id, type, industry, required_qualification, languages } of postings) {
    const wishes = { types: type, industries: industry, qualification: required_qualification };
    const query = { ...wishes, siteId: site.id, languages: `${id}:${languages[0].level}` };
    expect((await guest.ok('searchPostings', { query })).items).toMatchObject([{ id }]);
  }
});
