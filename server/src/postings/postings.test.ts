import { distanceKm, postingStatuses } from '@nahstelle/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { newColleague } from '../testing/mailbox';
import { applyTo, newCandidate, newRecruiter, postingFields, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { postings } from './tables';

const server = await testServer();
const { guest } = server;
const [recruiter, stranger, candidate] = [
  await newRecruiter(server),
  await newRecruiter(server),
  await newCandidate(server),
];

const withFields = (fields = {}) => ({ body: { ...postingFields, ...fields } });
const draft = (fields?, author = recruiter) => author.ok('createPosting', withFields(fields));
const setStatus = (id, status, actor = recruiter) => actor.outcome('movePosting', { id, body: { status } });
const markersOf = async ({ companyId }) => (await guest.ok('getMarkers', { query: { companyId } })).markers;

describe('postings', () => {
  test('a new posting is a draft with its author as contact, which no outsider sees, even once closed', async () => {
    const { id, ...posting } = await draft({ status: 'published', companyId: stranger.companyId });
    expect(posting).toMatchObject({
      status: 'draft',
      publishedAt: null,
      company: { id: recruiter.companyId },
      contactRecruiterId: recruiter.id,
      geohash: expect.stringMatching(/^u1hc/),
      precision: 'approximate',
    });
    const outsiders = () => Promise.all([guest, candidate, stranger].map((one) => one.outcome('getPosting', { id })));
    expect(await outsiders()).toEqual(Array(3).fill('404 not_found'));
    expect(await candidate.outcome('savePosting', { id })).toBe('404 not_found');
    expect(await candidate.outcome('draftLetter', { body: { postingId: id } })).toBe('404 not_found');
    await setStatus(id, 'closed');
    expect(await outsiders()).toEqual(Array(3).fill('404 not_found'));
  });

  test("guests see a posting without its contact person's name", async () => {
    const { id } = await publish(recruiter);
    expect((await candidate.ok('getPosting', { id })).contact).toEqual({
      name: recruiter.displayName,
      jobTitle: 'Meister',
    });
    expect(await guest.ok('getPosting', { id })).toMatchObject({ contact: null, contactRecruiterId: null });
  });

  test.each([
    ['draft', [], ['published', 'closed']],
    ['published', ['published'], ['paused', 'closed']],
    ['paused', ['published', 'paused'], ['published', 'closed']],
    ['closed', ['closed'], []],
  ])('the moves from %s', async (_, way, legal: string[]) => {
    for (const status of postingStatuses) {
      const { id } = await draft();
      for (const step of way) await setStatus(id, step);
      expect(await setStatus(id, status), status).toBe(legal.includes(status) ? '200' : '409 illegal_move');
    }
  });

  test('search, markers and the company page follow the status at once', async () => {
    const owner = await newRecruiter(server);
    const { companyId } = owner;
    const { id } = await draft({}, owner);
    for (const [status, count] of [
      ['published', 1],
      ['paused', 0],
      ['published', 1],
      ['closed', 0],
    ]) {
      await setStatus(id, status, owner);
      const { total } = await guest.ok('searchPostings', { query: { companyId } });
      const { sites, openPostings } = await guest.ok('getCompany', { id: companyId });
      const counts = [total, (await markersOf(owner)).length, sites.length, openPostings.apprenticeship];
      expect(counts, status).toEqual(Array(4).fill(count));
    }
  });

  test("a save over a colleague's newer edit is refused", async () => {
    const colleague = await newColleague(server, recruiter);
    const { id, version } = await publish(recruiter);
    const save = (editor) => editor.outcome('changePosting', { id, ...withFields({ title: editor.id, version }) });
    const outcomes = await Promise.all([save(recruiter), save(colleague)]);
    expect(outcomes.toSorted()).toEqual(['200', '409 edit_conflict']);
    expect(await recruiter.ok('getPosting', { id })).toMatchObject({
      title: [recruiter, colleague][outcomes.indexOf('200')].id,
      contactRecruiterId: recruiter.id,
      version: 2,
    });
  });

  test('a closed posting cannot be edited, but duplicated', async () => {
    const original = await publish(recruiter, { salaryMin: 900, languages: [{ code: 'de', level: 'B2' }] });
    const { id } = original;
    await setStatus(id, 'closed');
    expect(await recruiter.outcome('changePosting', { id, ...withFields({ version: 1 }) })).toBe('409 illegal_move');
    const copy = await recruiter.ok('duplicatePosting', { id });
    expect(copy).toEqual({ ...original, id: expect.not.stringMatching(id), status: 'draft', publishedAt: null });
  });

  test('years of experience are kept to two decimals', async () => {
    expect((await publish(recruiter, { minExperienceYears: 1e-60 })).minExperienceYears).toBe(0);
  });

  test('Pay as typed', async () => {
    for (const typed of ['1.100', '1100,00', '1.100 €', '1,100', 1100]) {
      expect(await draft({ salaryMin: typed, salaryMax: '' })).toMatchObject({ salaryMin: 1100, salaryMax: null });
    }
    expect(await recruiter.faults('createPosting', withFields({ salaryMin: '1.100', salaryMax: '950' }))).toEqual({
      salaryMin: 'The minimum is above the maximum.',
      salaryMax: 'The minimum is above the maximum.',
    });
  });

  test("the database holds a posting's site and contact to its company", async () => {
    const [own, foreign] = [await draft(), await draft({}, stranger)];
    expect(await recruiter.faults('createPosting', withFields({ contactRecruiterId: stranger.id }))).toEqual({
      contactRecruiterId: 'This person is not in the team.',
    });
    for (const [change, constraint] of [
      [{ siteId: foreign.siteId }, 'postings_site'],
      [{ contactRecruiterId: stranger.id }, 'postings_contact'],
      [{ companyId: stranger.companyId, contactRecruiterId: stranger.id }, 'postings_site'],
    ] as const) {
      const update = server.db.update(postings).set(change).where(eq(postings.id, own.id));
      await expect(update).rejects.toMatchObject({ cause: { constraint } });
    }
  });

  test("the dashboard lists the company's postings with status and applications", async () => {
    const owner = await newRecruiter(server);
    const [open, unfinished] = [await publish(owner), await draft({}, owner)];
    const { id } = await applyTo(candidate, open.id);
    await candidate.ok('moveApplication', { id, body: { status: 'withdrawn' } });
    await applyTo(candidate, open.id);
    expect(await owner.all('listOwnPostings', { query: { limit: 1 } })).toMatchObject([
      { id: unfinished.id, status: 'draft', applications: 0, openApplications: 0 },
      { id: open.id, status: 'published', applications: 2, openApplications: 1 },
    ]);
    expect(await owner.all('listOwnPostings', { query: { status: 'draft' } })).toHaveLength(1);
    expect((await owner.ok('getTeam')).members).toMatchObject([{ postings: 2 }]);
  });

  test('saved postings show which have closed, and mark their sites as applications do', async () => {
    const saver = await newCandidate(server);
    const [first, second] = [await publish(recruiter), await publish(stranger)];
    for (const { id } of [first, second, first]) await saver.ok('savePosting', { id });
    await setStatus(first.id, 'closed');
    expect(await saver.all('listSavedPostings', { query: { limit: 1 } })).toMatchObject([
      { id: second.id, status: 'published' },
      { id: first.id, status: 'closed' },
    ]);
    await saver.ok('unsavePosting', { id: second.id });
    await applyTo(saver, second.id);
    expect(await saver.ok('getPostingMarks')).toEqual({
      savedPostingIds: [first.id],
      savedSiteIds: [],
      appliedPostingIds: [second.id],
      appliedSiteIds: [second.siteId],
    });
    await saver.ok('savePosting', { id: second.id });
    expect((await saver.ok('getPostingMarks')).savedSiteIds).toEqual([second.siteId]);
  });
});

describe('sites', () => {
  test('Address as typed', async () => {
    const owner = await newRecruiter(server);
    const spellings = [
      'Venloer Str. 12a, 50672 Köln',
      'Venloer Straße 12 a 50672 Koeln',
      '50672 Köln, Venloer Strasse 12A',
      'Venloer Str. 12a, 50672 Köln, Deutschland',
    ];
    await Promise.all(spellings.map((address) => publish(owner, { address })));
    expect(await owner.all('listSites')).toMatchObject([{ openPostings: 4 }]);
    expect(await markersOf(owner)).toMatchObject([{ count: 4 }]);
  });

  test('Pin in the wrong region', async () => {
    const owner = await newRecruiter(server);
    expect(await owner.faults('createPosting', withFields({ address: 'Hauptstr. 5, 80331 Köln' }))).toEqual({
      address: '80331 is München, not Köln.',
    });
    expect([await owner.all('listSites'), await owner.all('listOwnPostings')]).toEqual([[], []]);
    expect((await draft({ address: 'Hauptstr. 5, 50823 Köln-Ehrenfeld' })).place).toBe('Köln');
  });

  test('One firm, several sites', async () => {
    const owner = await newRecruiter(server);
    await publish(owner);
    await publish(owner, { address: 'Markt 2, 53111 Bonn', type: 'skilled' });
    expect((await markersOf(owner)).map(({ companyId }) => companyId)).toEqual([owner.companyId, owner.companyId]);
    expect(await guest.ok('getCompany', { id: owner.companyId })).toMatchObject({
      sites: [{ address: 'Markt 2, 53111 Bonn' }, { address: 'Musterweg 1, 50667 Köln' }],
      openPostings: { apprenticeship: 1, skilled: 1, internship: 0 },
    });
    expect(await owner.all('listSites', { query: { limit: 1 } })).toHaveLength(2);
  });

  test("a pin within 25 km moves the site with all its postings, and no other company's", async () => {
    const owner = await newRecruiter(server);
    const first = await publish(owner);
    const north = (km) => ({ ...first.geo, lat: first.geo.lat + km / 111.2 });
    expect(await owner.faults('createPosting', withFields({ geo: north(25.1) }))).toEqual({
      geo: 'The pin is more than 25 km from the address.',
    });
    expect((await draft({ geo: first.geo }, owner)).precision).toBe('approximate');

    const pinned = { geo: north(24.9), precision: 'pinned' };
    await draft({ geo: pinned.geo }, owner);
    expect(await guest.ok('getPosting', { id: first.id })).toMatchObject(pinned);
    expect(await draft({}, owner)).toMatchObject(pinned);
    expect(await owner.ok('locateAddress', withFields())).toMatchObject(pinned);
    expect(distanceKm((await markersOf(owner))[0], pinned.geo)).toBeLessThan(0.02);
    expect((await draft()).geo).toEqual(first.geo);
  });
});
