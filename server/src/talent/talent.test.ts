import { beforeEach, describe, expect, test } from 'vitest';
import { DAY } from '../platform/clock';
import { profiles } from '../profiles/tables';
import { newColleague } from '../testing/mailbox';
import { newCandidate, newRecruiter, postingFields, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { connect, write } from '../testing/socket';

const server = await testServer();
beforeEach(async () => void (await server.db.update(profiles).set({ openToOpportunities: false })));

const newTalent = (profile = {}) => newCandidate(server, { openToOpportunities: true, birthYear: 1987, ...profile });
const tellsWho = ({ id, email, resumeId }) =>
  new RegExp(`Lena|Beispiel|50667|Realschule|1987|${id}|${email}|${resumeId}`);

describe('Talent Search', () => {
  test('shows a profile only while it is open, and of it only what is allowed', async () => {
    const [recruiter, candidate] = [await newRecruiter(server), await newTalent({ openToOpportunities: false })];
    expect(await recruiter.all('searchTalent')).toEqual([]);
    await candidate.ok('changeProfile', { body: { openToOpportunities: true } });
    const reply = await recruiter.ok('searchTalent', { query: { postcode: '50667' } });
    expect(reply).toEqual({
      nextCursor: null,
      items: [
        {
          id: expect.not.stringContaining(candidate.id),
          initials: 'L. B.',
          postcodeArea: '50',
          qualification: 'none',
          experienceYears: 0,
          languages: [],
          desiredTypes: [],
          desiredIndustries: [],
        },
      ],
    });
  });

  test("ids and cursors are one company's own, and of no use to another", async () => {
    const [first, other] = [await newRecruiter(server), await newRecruiter(server)];
    const talents = [await newTalent(), await newTalent()];
    const idsFor = async (recruiter) =>
      (await recruiter.all('searchTalent', { query: { limit: 1 } })).map(({ id }) => id);
    const ids = await idsFor(first);
    expect(await idsFor(await newColleague(server, first))).toEqual(ids);
    expect(new Set([...ids, ...(await idsFor(other))]).size).toBe(4);

    const { nextCursor: cursor } = await first.ok('searchTalent', { query: { limit: 1 } });
    expect(JSON.parse(Buffer.from(cursor, 'base64url').toString())).toEqual([ids[0]]);
    expect(await other.faults('searchTalent', { query: { cursor } })).toHaveProperty('cursor');
    for (const candidateId of [ids[0], talents[0].id]) {
      expect(await other.outcome('sendInquiry', { body: { candidateId, message: 'Hallo' } })).toBe('404 not_found');
    }
  });

  test('filters mean "at least", the radius goes by two-digit areas, and what is not shown filters nothing', async () => {
    const recruiter = await newRecruiter(server);
    const speaks = (levels) => Object.entries(levels).map(([code, level]) => ({ code, level }));
    await newTalent({
      firstName: 'A',
      qualification: 'Realschule',
      languages: speaks({ de: 'B1' }),
      desiredTypes: ['apprenticeship'],
    });
    await newTalent({
      firstName: 'B',
      postcode: '50126',
      experienceYears: 3,
      qualification: 'vocational',
      languages: speaks({ de: 'native', en: 'A2' }),
    });
    await newTalent({ firstName: 'C', postcode: '80331', desiredTypes: ['skilled'], desiredIndustries: ['it'] });
    await newTalent({ firstName: 'D', postcode: null });

    for (const [query, expected] of [
      [{}, 'ABCD'],
      [{ postcode: '50667', radiusKm: 5 }, 'AB'],
      [{ postcode: '50126', radiusKm: 5 }, 'AB'],
      [{ lat: 48.137, lng: 11.575 }, 'C'],
      [{ lat: 0, lng: 0 }, ''],
      [{ minExperience: 3 }, 'B'],
      [{ minExperience: 3.5 }, ''],
      [{ qualification: 'Realschule' }, 'AB'],
      [{ qualification: 'Abitur' }, 'B'],
      [{ languages: 'de:B1' }, 'AB'],
      [{ languages: 'de:C2' }, 'B'],
      [{ languages: 'de,en' }, 'B'],
      [{ types: 'apprenticeship,skilled' }, 'AC'],
      [{ industries: 'it,crafts' }, 'C'],
      [{ q: 'Niemand', geohash: 'u1hc', minSalary: 9000, remote: true }, 'ABCD'],
    ] as const) {
      const found = (await recruiter.all('searchTalent', { query })).map(({ initials }) => initials[0]);
      expect(found.sort().join(''), JSON.stringify(query)).toBe(expected);
    }
  });
});

describe('inquiries', () => {
  async function asked() {
    const [recruiter, candidate] = [await newRecruiter(server), await newTalent()];
    const [{ id: candidateId }] = await recruiter.all('searchTalent');
    const body = { candidateId, message: 'Wir suchen Verstärkung.' };
    const inquiry = await recruiter.ok('sendInquiry', { body });
    return {
      recruiter,
      candidate,
      inquiry,
      ask: (sender = recruiter, fields = {}) => sender.outcome('sendInquiry', { body: { ...body, ...fields } }),
      answer: (body) => candidate.call('answerInquiry', { id: inquiry.id, body }),
    };
  }

  /** A session ends after 30 idle days, so these people look in halfway. */
  async function passDays(days, people) {
    server.clock.advance((days / 2) * DAY);
    for (const person of people) await person.ok('getAccount');
    server.clock.advance((days / 2) * DAY);
  }

  test('a pending or declined inquiry tells the recruiter nothing more of the candidate', async () => {
    const { recruiter, candidate, inquiry, answer } = await asked();
    expect(inquiry).toEqual({
      id: expect.any(String),
      state: 'pending',
      candidateId: (await recruiter.all('searchTalent'))[0].id,
      initials: 'L. B.',
      recruiterId: recruiter.id,
      contact: { name: recruiter.displayName, jobTitle: 'Meister' },
      companyId: recruiter.companyId,
      company: { id: recruiter.companyId, name: 'Musterholz GmbH', logoPath: null },
      message: 'Wir suchen Verstärkung.',
      createdAt: expect.any(String),
      ...{ postingId: null, postingTitle: null, reason: null, conversationId: null, answeredAt: null },
    });
    expect(await recruiter.all('listInquiries')).toEqual([inquiry]);
    expect((await candidate.ok('getBadges')).inquiries).toBe(1);

    const socket = await connect(recruiter);
    await answer({ accept: false, reason: 'Zu weit weg' });
    expect(await recruiter.all('listInquiries')).toEqual([
      { ...inquiry, state: 'declined', reason: 'Zu weit weg', answeredAt: expect.any(String) },
    ]);
    await expect.poll(() => socket.heard('notice')).toMatchObject([{ title: 'Inquiry declined', body: 'L. B.' }]);
    const learnt = [socket.heard('notice'), socket.heard('changed'), await recruiter.all('listNotices')];
    expect(JSON.stringify(learnt)).not.toMatch(tellsWho(candidate));
    expect(await recruiter.all('listConversations')).toEqual([]);
    expect((await answer({ accept: true })).status).toBe(409);
  });

  test('accepting opens a chat and shows the profile to that recruiter alone, until the chat is ended', async () => {
    const { recruiter, candidate, answer } = await asked();
    const colleague = await newColleague(server, recruiter);
    await recruiter.ok('changeMember', { id: colleague.id, body: { isAdmin: true } });
    const { conversationId } = (await answer({ accept: true })).body;
    expect(await recruiter.outcome('getDocumentFile', { id: candidate.resumeId })).toBe('404 not_found');
    await write(candidate, conversationId, 'Gern!', { documentId: candidate.resumeId });

    const [{ candidate: shown }] = await recruiter.all('listInquiries');
    expect(shown).toMatchObject({ profile: { lastName: 'Beispiel' }, documents: [{ id: candidate.resumeId }] });
    expect(shown.profile).not.toHaveProperty('birthYear');
    expect(await recruiter.all('listConversations')).toMatchObject([
      { partnerName: 'Lena Beispiel', lastText: 'Gern!' },
    ]);
    expect(await recruiter.ok('getBadges')).toEqual({ applications: 0, messages: 1, inquiries: 1 });
    await recruiter.ok('readNotices', { body: { inquiries: true } });
    expect((await recruiter.ok('getBadges')).inquiries).toBe(0);
    expect([await colleague.all('listInquiries'), await colleague.all('listConversations')]).toEqual([[], []]);

    await candidate.ok('endConversation', { id: conversationId });
    expect(JSON.stringify(await recruiter.all('listInquiries'))).not.toMatch(tellsWho(candidate));
  });

  test('a recruiter has one pending inquiry for each candidate, which expires after 30 days', async () => {
    const { recruiter, candidate, ask, answer } = await asked();
    const colleague = await newColleague(server, recruiter);
    expect((await Promise.all([ask(colleague), ask(colleague)])).sort()).toEqual(['201', '409 inquiry_pending']);
    await passDays(29, [recruiter, candidate]);
    expect(await ask()).toBe('409 inquiry_pending');

    server.clock.advance(DAY);
    expect((await answer({ accept: true })).status).toBe(409);
    await server.runJobs();
    expect(await candidate.all('listInquiries', { query: { limit: 1 } })).toMatchObject(
      Array(2).fill({ state: 'expired' })
    );
    expect((await candidate.ok('getBadges')).inquiries).toBe(0);
    expect(await ask()).toBe('201');
  });

  test('after a refusal the whole company waits 30 days', async () => {
    const { recruiter, ask, answer } = await asked();
    const colleague = await newColleague(server, recruiter);
    await answer({ accept: false });
    await passDays(29, [recruiter, colleague]);
    expect([await ask(), await ask(colleague)]).toEqual(Array(2).fill('409 inquiry_declined'));
    server.clock.advance(DAY);
    expect(await ask()).toBe('201');
  });

  test("an inquiry names only one of the company's published postings, and needs a profile that is still open", async () => {
    const { recruiter, candidate, ask } = await asked();
    const colleague = await newColleague(server, recruiter);
    const draft = await recruiter.ok('createPosting', { body: postingFields });
    for (const { id } of [draft, await publish(await newRecruiter(server))]) {
      expect(await ask(colleague, { postingId: id })).toBe('400 invalid_input');
    }
    expect(await ask(colleague, { postingId: (await publish(recruiter)).id })).toBe('201');
    expect((await candidate.all('listInquiries'))[0].postingTitle).toBe(postingFields.title);
    await candidate.ok('changeProfile', { body: { openToOpportunities: false } });
    expect(await ask()).toBe('404 not_found');
  });
});
